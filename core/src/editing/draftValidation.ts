import type { z } from 'zod';
import { draftInputSchema } from '../model/draft';
import type { DraftInput } from '../model/draft';
import type { GuideLine } from '../model/guide';
import { toStop } from './draftContent';
import type { DraftContent } from './draftContent';

/** The part of the editor that holds a value which the server would refuse. */
export type InvalidSection =
  | { section: 'details' | 'word' }
  | { section: 'stop'; stopId: string }
  | { section: 'guideLine'; lineId: string };

export function applyLineTexts(content: DraftContent, serverLines: GuideLine[]): GuideLine[] {
  return serverLines.map(line =>
    line.id in content.lineTexts ? { ...line, text: content.lineTexts[line.id] } : line,
  );
}

export function isLineEdited({ lineTexts }: DraftContent, serverLine: GuideLine): boolean {
  const text: string | undefined = lineTexts[serverLine.id];
  return text !== undefined && text.trim().normalize('NFC') !== serverLine.text;
}

/** Builds the body of `PUT /trails/:id`. It omits `guideLines` unless one of them was edited. */
export function parseDraftContent(
  content: DraftContent,
  serverLines: GuideLine[],
): z.ZodSafeParseResult<DraftInput> {
  const hasEditedLine = serverLines.some(line => isLineEdited(content, line));
  return draftInputSchema.safeParse({
    ...content,
    magicWord: content.magicWord.trim() || null,
    treatText: content.treatText.trim() || null,
    stops: content.stops.map(toStop),
    guideLines: hasEditedLine ? applyLineTexts(content, serverLines) : undefined,
  });
}

/** Each section appears once, however many of its fields are invalid. */
export function findInvalidSections(
  content: DraftContent,
  serverLines: GuideLine[],
): InvalidSection[] {
  function locateIssue({ path: [field, index] }: z.core.$ZodIssue): InvalidSection {
    if (typeof index !== 'number') {
      return { section: field === 'magicWord' || field === 'treatText' ? 'word' : 'details' };
    }
    return field === 'stops'
      ? { section: 'stop', stopId: content.stops[index].id }
      : { section: 'guideLine', lineId: serverLines[index].id };
  }

  const sections = parseDraftContent(content, serverLines).error?.issues.map(locateIssue) ?? [];
  return [...new Map(sections.map(section => [JSON.stringify(section), section])).values()];
}
