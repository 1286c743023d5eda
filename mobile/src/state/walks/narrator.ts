import type { StoreContext } from '../store';
import { captionChanged, playingClipChanged, selectIsSpeaking } from './guidanceSlice';
import { createPackUtterances } from './packUtterances';
import type { PackUtterances } from './packUtterances';
import { compareByPriority, createSpeechQueue } from './speechQueue';
import type { SpeechQueue, Utterance } from './speechQueue';
import { selectWalkPack } from './walkSelectors';
import { selectIsMuted } from './walkSettingsSlice';
import { selectWalk } from './walksSlice';

type UtteranceSelector = (utterances: PackUtterances) => Utterance[];

/** Plays a walk's clips through the speech queue, and keeps the caption in sync. */
export interface Narrator {
  queue: SpeechQueue;
  /** What the guide says unasked. While muted it is only captioned. */
  announce(walkId: string, selectUtterances: UtteranceSelector): void;
  /** For what the family asks to hear, which goes to `queue` whether muted or not. */
  listUtterances(walkId: string, selectUtterances: UtteranceSelector): Utterance[];
  /** Repeats the current line. False if there is none. */
  sayAgain(): boolean;
  /** Clears the caption if its line has ended and no longer applies. */
  clearStaleCaption(): void;
  /** Stops playback, and clears the queue and the line that `sayAgain` repeats. */
  reset(): void;
}

export function createNarrator({ store, services }: StoreContext): Narrator {
  const lastWordings = new Map<string, string>();
  let latestLine: Utterance | null = null;
  let latestDirection: Utterance | null = null;

  function showCaption(utterance: Utterance): void {
    if (utterance.text === null) return;
    latestLine = utterance;
    if (utterance.kind === 'stockLine') lastWordings.set(utterance.id, utterance.text);
    if (utterance.priority === 'turn') latestDirection = utterance;
    store.dispatch(captionChanged(utterance.text));
  }

  /** The latest direction while it still applies, and otherwise the latest line. */
  function findCurrentLine(): Utterance | null {
    return latestDirection?.isStale?.() === false ? latestDirection : latestLine;
  }

  const queue = createSpeechQueue(services.device.sound, utterance => {
    store.dispatch(playingClipChanged(utterance && { kind: utterance.kind, id: utterance.id }));
    if (utterance) showCaption(utterance);
    else store.dispatch(captionChanged(findCurrentLine()?.text ?? null));
  });

  function listUtterances(walkId: string, selectUtterances: UtteranceSelector): Utterance[] {
    const walk = selectWalk(store.getState(), walkId);
    const pack = selectWalkPack(store.getState(), walkId);
    if (!walk || !pack) return [];
    return selectUtterances(createPackUtterances(pack, walk.guide, lastWordings));
  }

  return {
    queue,
    announce(walkId, selectUtterances) {
      const utterances = listUtterances(walkId, selectUtterances);
      if (selectIsMuted(store.getState())) {
        const mostUrgent = utterances.sort(compareByPriority).find(({ text }) => text !== null);
        if (mostUrgent) showCaption(mostUrgent);
      } else {
        queue.enqueue(utterances);
      }
    },
    listUtterances,
    sayAgain() {
      const utterance = findCurrentLine();
      if (utterance) queue.replace([utterance]);
      return utterance !== null;
    },
    clearStaleCaption() {
      if (selectIsSpeaking(store.getState()) || !findCurrentLine()?.isStale?.()) return;
      latestLine = null;
      store.dispatch(captionChanged(null));
    },
    reset() {
      latestLine = null;
      latestDirection = null;
      queue.replace([]);
    },
  };
}
