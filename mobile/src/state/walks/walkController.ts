import type { Guide } from '@glimmerlane/core/model/guide';
import pLimit from 'p-limit';
import type { StoreContext } from '../store';
import { deleteWalksWithAccount } from './deleteWalksWithAccount';
import { holdHandsCardToggled } from './guidanceSlice';
import { manageTracking } from './manageTracking';
import { manageWalkSession } from './manageWalkSession';
import { createNarrator } from './narrator';
import { pauseInBackground } from './pauseInBackground';
import { restoreWalks } from './restoreWalks';
import { walkSettingsChanged } from './walkSettingsSlice';
import {
  activateWalk,
  deleteWalk,
  leaveWalk,
  moveWalkToVersion,
  pauseActiveWalk,
  startWalk,
  tickInactiveWalk,
  updateWalk,
} from './walkThunks';
import type { StartWalkRequest } from './walkThunks';

/** Everything that a screen can do to a walk. It runs outside React. */
export interface WalkController {
  /** Loads the saved walks. The runtime calls it once, after the packs are restored. */
  restoreWalks(): Promise<void>;

  /**
   * Asks for location permission and resolves to the id of the now active walk, in manual mode if
   * refused. Rejects if the pack is not installed with that guide.
   */
  startWalk(request: StartWalkRequest): Promise<string>;
  /** As `startWalk`, for a paused or left walk. In manual mode it asks for location again. */
  resumeWalk(walkId: string): Promise<void>;
  pauseWalk(): void;
  leaveWalk(walkId: string): void;
  /** Also frees the walk's pack unless another walk uses it. */
  deleteWalk(walkId: string): Promise<void>;
  /** The version must be installed with `guide`, which defaults to the walk's own. */
  updateWalkPack(walkId: string, packVersion: number, guide?: Guide): Promise<void>;
  /** The walk's pack must be installed with `guide`. */
  changeGuide(walkId: string, guide: Guide): void;

  /** Ticks by hand, whether or not the walk is active. */
  tickStop(walkId: string, stopId: string): void;
  /** Removes the stop from the walk's `unseenStopIds`. */
  acknowledgeArrival(walkId: string, stopId: string): void;
  setChapterRead(walkId: string, stopId: string, isRead: boolean): void;
  /** Leads the tracked walk to an unvisited stop; null returns to following the route. */
  leadToStop(stopId: string | null): void;
  dismissHoldHandsCard(): void;

  /** Repeats the captioned line. Once that no longer applies, the guide says to carry on. */
  sayAgain(): void;
  playLines(walkId: string, lineIds: string[]): void;
  playChapter(walkId: string, stopId: string): void;
  /** Plays the MP3 at a `FileStore` path, with or without a walk. */
  playSample(path: string, durationMs: number): void;
  /** Stops a chapter or a sample. Directions are unaffected. */
  stopPlayback(): void;

  setPocketMode(isPocketMode: boolean): void;
  /** Mute silences what the guide says unasked. Captions, vibration and taps to play continue. */
  setMuted(isMuted: boolean): void;
}

function removeId(ids: string[], removedId: string): string[] {
  return ids.filter(id => id !== removedId);
}

export function createWalkController(context: StoreContext): WalkController {
  const { dispatch } = context.store;
  const narrator = createNarrator(context);
  const { queue, listUtterances } = narrator;
  const getSession = manageWalkSession(context, narrator);
  manageTracking(context, event => getSession()?.handleEvent(event));
  pauseInBackground(context);
  deleteWalksWithAccount(context);
  // Each activation awaits a permission prompt, and two at once could leave two walks active.
  const runActivation = pLimit(1);

  return {
    restoreWalks: () => restoreWalks(context),

    startWalk: request => runActivation(() => dispatch(startWalk(request))),
    resumeWalk: walkId => runActivation(() => dispatch(activateWalk(walkId))),
    pauseWalk: () => dispatch(pauseActiveWalk()),
    leaveWalk: walkId => dispatch(leaveWalk(walkId)),
    deleteWalk: walkId => dispatch(deleteWalk(walkId)),
    updateWalkPack: (walkId, packVersion, guide) =>
      dispatch(moveWalkToVersion(walkId, packVersion, guide)),
    changeGuide: (walkId, guide) => dispatch(updateWalk(walkId, () => ({ guide }))),

    tickStop(walkId, stopId) {
      const session = getSession();
      if (session?.walkId === walkId) session.handleEvent({ type: 'manualTick', stopId });
      else dispatch(tickInactiveWalk(walkId, stopId));
    },
    acknowledgeArrival: (walkId, stopId) =>
      dispatch(
        updateWalk(walkId, walk => ({ unseenStopIds: removeId(walk.unseenStopIds, stopId) })),
      ),
    setChapterRead: (walkId, stopId, isRead) =>
      dispatch(
        updateWalk(walkId, walk => {
          const otherIds = removeId(walk.readChapterStopIds, stopId);
          return { readChapterStopIds: isRead ? [...otherIds, stopId] : otherIds };
        }),
      ),
    leadToStop: stopId => getSession()?.handleEvent({ type: 'leadToStop', stopId }),
    dismissHoldHandsCard: () => void dispatch(holdHandsCardToggled(false)),

    sayAgain() {
      if (!narrator.sayAgain()) getSession()?.sayStockLine('straight');
    },
    playLines: (walkId, lineIds) =>
      queue.replace(listUtterances(walkId, clips => lineIds.flatMap(clips.getGuideLine))),
    playChapter: (walkId, stopId) =>
      queue.interject(listUtterances(walkId, clips => clips.getChapter(stopId))),
    playSample: (path, durationMs) =>
      queue.replace([
        { kind: 'sample', id: path, path, durationMs, text: null, priority: 'story' },
      ]),
    stopPlayback: () => queue.remove(({ kind }) => kind === 'chapter' || kind === 'sample'),

    setPocketMode: isPocketMode => void dispatch(walkSettingsChanged({ isPocketMode })),
    setMuted(isMuted) {
      dispatch(walkSettingsChanged({ isMuted }));
      if (isMuted) queue.replace([]);
    },
  };
}
