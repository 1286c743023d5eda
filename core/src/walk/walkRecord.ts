import type { TrailPack } from '../model/pack';
import type { Walk, WalkProgress } from '../model/walk';
import { sortByOrder } from './stopOrder';
import { PROGRESS_SAVE_INTERVAL_M } from './tracking/tracker';

export const NO_PROGRESS: WalkProgress = {
  visitedStopIds: [],
  spokenLineIds: [],
  progressM: null,
  distanceM: 0,
  lastReminderAtMs: null,
};

export function createWalk(
  identity: Pick<Walk, 'id' | 'userId' | 'trailId' | 'packVersion' | 'guide' | 'startedAt'>,
): Walk {
  return {
    ...identity,
    ...NO_PROGRESS,
    state: 'notStarted',
    lettersFound: [],
    unseenStopIds: [],
    readChapterStopIds: [],
    activeMs: 0,
    lastPositionAt: null,
    finishedAt: null,
    manualMode: false,
  };
}

/** True after each tick, line and reminder, and otherwise every `PROGRESS_SAVE_INTERVAL_M`. */
export function isSaveDue(saved: WalkProgress, current: WalkProgress): boolean {
  return (
    saved.visitedStopIds !== current.visitedStopIds ||
    saved.spokenLineIds !== current.spokenLineIds ||
    saved.lastReminderAtMs !== current.lastReminderAtMs ||
    (saved.progressM === null && current.progressM !== null) ||
    Math.abs((current.progressM ?? 0) - (saved.progressM ?? 0)) >= PROGRESS_SAVE_INTERVAL_M
  );
}

/** Applies `progress`: new ticks collect their letters and queue their pages, and the last finishes. */
export function applyProgress(
  walk: Walk,
  pack: TrailPack,
  progress: WalkProgress,
  timestamp: string,
): Walk {
  const visitedStops = sortByOrder(pack.stops).filter(({ id }) =>
    progress.visitedStopIds.includes(id),
  );
  const isComplete = visitedStops.length === pack.stops.length;
  return {
    ...walk,
    ...progress,
    lettersFound: visitedStops.flatMap(stop => stop.letterIndex ?? []),
    unseenStopIds: visitedStops
      .map(stop => stop.id)
      .filter(id => walk.unseenStopIds.includes(id) || !walk.visitedStopIds.includes(id)),
    state: isComplete ? 'finished' : walk.state,
    finishedAt: isComplete ? (walk.finishedAt ?? timestamp) : null,
  };
}

/**
 * Moves `walk` to another version of its trail. Ticks carry over by stop id, and letters follow the
 * new word. The route may differ, so the family is located on it afresh.
 */
export function moveWalkToPack(walk: Walk, pack: TrailPack, timestamp: string): Walk {
  if (walk.packVersion === pack.packVersion) return walk;
  const stopsById = new Map(pack.stops.map(stop => [stop.id, stop]));
  const visitedStopIds = walk.visitedStopIds.filter(id => stopsById.has(id));
  const movedWalk: Walk = {
    ...walk,
    packVersion: pack.packVersion,
    visitedStopIds,
    spokenLineIds: [],
    progressM: stopsById.get(visitedStopIds.at(-1) ?? '')?.atRouteM ?? null,
    readChapterStopIds: walk.readChapterStopIds.filter(id => stopsById.has(id)),
  };
  return applyProgress(movedWalk, pack, movedWalk, timestamp);
}
