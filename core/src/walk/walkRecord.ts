import type { TrailPack } from '../model/pack';
import type { Walk, WalkProgress } from '../model/walk';
import { listUnvisitedStops } from './stopOrder';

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

/** Applies `progress`: new ticks collect their letters and queue their pages, and the last finishes. */
export function applyProgress(
  walk: Walk,
  pack: TrailPack,
  progress: WalkProgress,
  timestamp: string,
): Walk {
  const visitedStops = pack.stops
    .filter(stop => progress.visitedStopIds.includes(stop.id))
    .sort((first, second) => first.order - second.order);
  const isComplete = listUnvisitedStops(pack.stops, progress.visitedStopIds).length === 0;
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
