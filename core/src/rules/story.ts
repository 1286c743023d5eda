import type { Stop } from '../model/stop';

export interface Chapter {
  /** From 1. A stop without a chapter takes no number. */
  number: number;
  stopId: string;
  stopName: string;
  text: string;
}

/** `stops` must be in trail order. */
export function listChapters(stops: Pick<Stop, 'id' | 'name' | 'chapterText'>[]): Chapter[] {
  return stops
    .flatMap(({ id, name, chapterText }) =>
      chapterText ? [{ stopId: id, stopName: name, text: chapterText }] : [],
    )
    .map((chapter, index) => ({ ...chapter, number: index + 1 }));
}

/** An unread chapter is folded while an earlier one is unread, so that it spoils nothing. */
export function isChapterFolded(
  chapter: Chapter,
  chapters: Chapter[],
  readStopIds: string[],
): boolean {
  const isUnread = ({ stopId }: Chapter): boolean => !readStopIds.includes(stopId);
  return isUnread(chapter) && chapters.slice(0, chapter.number - 1).some(isUnread);
}
