import type { Guide, StockLineKey, TriggerType } from '@glimmerlane/core/model/guide';
import { PACK_PATHS } from '@glimmerlane/core/model/pack';
import type { AudioClip, TrailPack } from '@glimmerlane/core/model/pack';
import { getPackReference } from '../../storage/packFiles';
import { getPackFilePath } from '../../storage/packPaths';
import type { SpeechPriority, Utterance } from './speechQueue';

const MAX_CHIME_DURATION_MS = 2000;

const GUIDE_LINE_PRIORITIES: Record<TriggerType, SpeechPriority> = {
  busyRoad: 'busyRoad',
  turn: 'turn',
  approachStop: 'arrival',
  finish: 'arrival',
};

/** The other stock lines say which way to go, so they rank as turns. */
const STOCK_LINE_PRIORITIES: Partial<Record<StockLineKey, SpeechPriority>> = {
  busyRoad: 'busyRoad',
  arrived: 'arrival',
  letterFound: 'arrival',
  gpsLost: 'arrival',
  gpsRestored: 'arrival',
};

/** One guide's clips in a pack. Each list is empty if the pack has no such clip. */
export interface PackUtterances {
  getChime(): Utterance[];
  getGuideLine(lineId: string): Utterance[];
  /** Each call gives the key's next wording. */
  getStockLine(key: StockLineKey): Utterance[];
  getChapter(stopId: string): Utterance[];
}

/** `wordingCounts` is updated with how often each key has been used. */
export function createPackUtterances(
  pack: TrailPack,
  guide: Guide,
  wordingCounts: Map<StockLineKey, number>,
): PackUtterances {
  function locateClip({
    audioPath,
    durationMs,
  }: Omit<AudioClip, 'guide'>): Pick<Utterance, 'path' | 'durationMs'> {
    return { path: getPackFilePath(getPackReference(pack), audioPath), durationMs };
  }

  return {
    getChime() {
      const clip = locateClip({ audioPath: PACK_PATHS.chime, durationMs: MAX_CHIME_DURATION_MS });
      return [{ ...clip, kind: 'chime', id: PACK_PATHS.chime, text: null, priority: 'arrival' }];
    },
    getGuideLine(lineId) {
      const line = pack.guideLines.find(({ id }) => id === lineId);
      if (!line) return [];
      const priority = GUIDE_LINE_PRIORITIES[line.triggerType];
      return [{ ...locateClip(line), kind: 'guideLine', id: lineId, text: line.text, priority }];
    },
    getStockLine(key) {
      const wordings = pack.stockLines.filter(line => line.guide === guide && line.key === key);
      if (wordings.length === 0) return [];
      const useCount = wordingCounts.get(key) ?? 0;
      wordingCounts.set(key, useCount + 1);
      const line = wordings[useCount % wordings.length];
      const priority = STOCK_LINE_PRIORITIES[key] ?? 'turn';
      return [{ ...locateClip(line), kind: 'stockLine', id: key, text: line.text, priority }];
    },
    getChapter(stopId) {
      const clip = pack.chapterClips.find(each => each.guide === guide && each.stopId === stopId);
      if (!clip) return [];
      return [{ ...locateClip(clip), kind: 'chapter', id: stopId, text: null, priority: 'story' }];
    },
  };
}
