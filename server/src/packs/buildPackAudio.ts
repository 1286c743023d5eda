import { listStockLines } from '@glimmerlane/core/directions/stockLines';
import type { TrailDraft } from '@glimmerlane/core/model/draft';
import { RequestError } from '@glimmerlane/core/model/errors';
import { GUIDES } from '@glimmerlane/core/model/guide';
import type { Guide, GuideLine } from '@glimmerlane/core/model/guide';
import type { AudioClip, ChapterClip, PackFile, StockLine } from '@glimmerlane/core/model/pack';
import pLimit from 'p-limit';
import type { SpeechService } from '../speech/createSpeechService';
import { storePackFile } from './packFileStore';

export interface AudioServices {
  speech: SpeechService;
  mediaDirectory: string;
}

export type StoredFile = Omit<PackFile, 'url'>;

interface PackAudio {
  guideLines: (GuideLine & AudioClip)[];
  stockLines: StockLine[];
  chapterClips: ChapterClip[];
  files: StoredFile[];
}

interface Utterance {
  guide: Guide;
  text: string;
}

/** Enough to keep every speech thread busy while other clips wait for the disk. */
const CONCURRENT_CLIP_COUNT = 8;
const FILE_NAME_HASH_LENGTH = 16;

function assertLinesSpeakable(speech: SpeechService, guideLines: GuideLine[]): void {
  const silentLine = guideLines.find(line => !speech.isSpeakable(line.text));
  if (silentLine) {
    throw new RequestError(
      'not_publishable',
      `The guide line “${silentLine.text}” has no words to say. Add some, then publish again.`,
    );
  }
}

/** A chapter with no speakable text gets no clip, so the app does not offer to read it aloud. */
function listChapterUtterances(
  speech: SpeechService,
  draft: TrailDraft,
): (Utterance & { stopId: string })[] {
  return draft.stops.flatMap(({ id, chapterText }) =>
    chapterText && speech.isSpeakable(chapterText)
      ? GUIDES.map(guide => ({ guide, text: chapterText, stopId: id }))
      : [],
  );
}

/** Synthesises and stores every clip of a pack. `onProgress` receives a fraction of the text. */
export async function buildPackAudio(
  { speech, mediaDirectory }: AudioServices,
  draft: TrailDraft,
  onProgress: (fraction: number) => void,
): Promise<PackAudio> {
  assertLinesSpeakable(speech, draft.guideLines);
  const stockUtterances = GUIDES.flatMap(listStockLines);
  const chapters = listChapterUtterances(speech, draft);
  const totalLength = [...draft.guideLines, ...stockUtterances, ...chapters].reduce(
    (sum, { text }) => sum + text.length,
    0,
  );
  const limit = pLimit(CONCURRENT_CLIP_COUNT);
  const filesByPath = new Map<string, StoredFile>();
  let completedLength = 0;

  async function storeClip({ guide, text }: Utterance): Promise<AudioClip> {
    const { mp3, durationMs } = await speech.synthesize(guide, text, 'batch');
    const sha256 = await storePackFile(mediaDirectory, mp3);
    const path = `audio/${guide}/${sha256.slice(0, FILE_NAME_HASH_LENGTH)}.mp3`;
    filesByPath.set(path, { path, bytes: mp3.length, sha256, guide });
    completedLength += text.length;
    onProgress(completedLength / totalLength);
    return { guide, audioPath: path, durationMs };
  }

  function attachClips<Item extends Utterance>(items: Item[]): Promise<(Item & AudioClip)[]> {
    return Promise.all(items.map(async item => ({ ...item, ...(await limit(storeClip, item)) })));
  }

  try {
    const [guideLines, stockLines, chapterClips] = await Promise.all([
      attachClips(draft.guideLines),
      attachClips(stockUtterances),
      attachClips(chapters),
    ]);
    const files = [...filesByPath.values()].sort((first, second) =>
      first.path.localeCompare(second.path),
    );
    return { guideLines, stockLines, chapterClips, files };
  } finally {
    // After a failure, the remaining clips are not synthesised.
    limit.clearQueue();
  }
}
