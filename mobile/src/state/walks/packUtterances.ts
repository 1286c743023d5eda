import { ANNOUNCEMENT_DISTANCE_M } from '@glimmerlane/core/directions/manoeuvre';
import type { Guide, StockLineKey, TriggerType } from '@glimmerlane/core/model/guide';
import { PACK_PATHS } from '@glimmerlane/core/model/pack';
import type { AudioClip, TrailPack } from '@glimmerlane/core/model/pack';
import type { WalkEffect } from '@glimmerlane/core/walk/engineState';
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
  greeting: 'arrival',
  welcomeBack: 'arrival',
  backOnRoute: 'arrival',
  arrived: 'arrival',
  letterFound: 'arrival',
  gpsLost: 'arrival',
  gpsRestored: 'arrival',
};

/** One guide's clips in a pack. Each list is empty if the pack has no such clip. */
export interface PackUtterances {
  getGuideLine(lineId: string): Utterance[];
  getChapter(stopId: string): Utterance[];
  getEffect(effect: WalkEffect): Utterance[];
}

/** `lastWordings` holds the text last heard for each stock line key, so that the next one differs. */
export function createPackUtterances(
  pack: TrailPack,
  guide: Guide,
  lastWordings: ReadonlyMap<string, string>,
): PackUtterances {
  function locateClip({
    audioPath,
    durationMs,
  }: Omit<AudioClip, 'guide'>): Pick<Utterance, 'path' | 'durationMs'> {
    return { path: getPackFilePath(getPackReference(pack), audioPath), durationMs };
  }

  function getGuideLine(lineId: string): Utterance[] {
    const line = pack.guideLines.find(({ id }) => id === lineId);
    if (!line) return [];
    // The way from the first stop is due together with its announcement, and belongs after it.
    const isDeparture = line.triggerType === 'turn' && line.atRouteM <= ANNOUNCEMENT_DISTANCE_M;
    const priority = isDeparture ? 'arrival' : GUIDE_LINE_PRIORITIES[line.triggerType];
    return [{ ...locateClip(line), kind: 'guideLine', id: lineId, text: line.text, priority }];
  }

  function getStockLine(key: StockLineKey): Utterance[] {
    const wordings = pack.stockLines.filter(line => line.guide === guide && line.key === key);
    if (wordings.length === 0) return [];
    const lastIndex = wordings.findIndex(({ text }) => text === lastWordings.get(key));
    const line = wordings[(lastIndex + 1) % wordings.length];
    const priority = STOCK_LINE_PRIORITIES[key] ?? 'turn';
    return [{ ...locateClip(line), kind: 'stockLine', id: key, text: line.text, priority }];
  }

  function getChapter(stopId: string): Utterance[] {
    const clip = pack.chapterClips.find(each => each.guide === guide && each.stopId === stopId);
    if (!clip) return [];
    return [{ ...locateClip(clip), kind: 'chapter', id: stopId, text: null, priority: 'story' }];
  }

  function getArrival(stopId: string): Utterance[] {
    const chime = locateClip({ audioPath: PACK_PATHS.chime, durationMs: MAX_CHIME_DURATION_MS });
    const hasLetter = pack.stops.some(stop => stop.id === stopId && stop.letterIndex !== null);
    return [
      { ...chime, kind: 'chime', id: PACK_PATHS.chime, text: null, priority: 'arrival' },
      ...getStockLine(hasLetter ? 'letterFound' : 'arrived'),
    ];
  }

  function getEffect(effect: WalkEffect): Utterance[] {
    switch (effect.type) {
      case 'line':
      case 'repeatedLine':
        return getGuideLine(effect.line.id);
      case 'stockLine':
        return getStockLine(effect.key);
      case 'stop':
        return getArrival(effect.stopId);
      case 'busyRoad':
      case 'finished':
        return [];
    }
  }

  return { getGuideLine, getChapter, getEffect };
}
