import { sortByRoute } from '../geo/routeOrder';
import type { PackGuideLine, TrailPack } from '../model/pack';
import type { Walk, WalkProgress } from '../model/walk';
import type { Guidance } from './guidance';
import { findStopAhead, listUnvisitedStops } from './stopOrder';
import type { WalkStop } from './stopOrder';

type RouteProgress = Pick<WalkProgress, 'visitedStopIds' | 'progressM'>;

function findPreviousStop(stops: WalkStop[], stop: WalkStop): WalkStop | undefined {
  return stops.find(({ order }) => order === stop.order - 1);
}

/** The part of the guidance that needs no position. */
export function describeProgress(
  unvisitedStops: WalkStop[],
  savedProgressM: number | null,
): Guidance {
  const progressM = savedProgressM ?? 0;
  const stopAhead = findStopAhead(unvisitedStops, progressM);
  const nextStopId = unvisitedStops.at(0)?.id ?? null;
  return {
    position: null,
    gpsStatus: 'searching',
    routeStatus: 'onRoute',
    progressM,
    legEndM: stopAhead?.atRouteM ?? progressM,
    nextStopId,
    targetStopId: stopAhead?.id ?? nextStopId,
    targetDistanceM: null,
    nextTurn: null,
    detour: null,
    directLine: null,
  };
}

/** Guidance for a walk that is not being tracked: paused, or in manual mode. */
export function describeSavedProgress(stops: WalkStop[], progress: RouteProgress): Guidance {
  return describeProgress(listUnvisitedStops(stops, progress.visitedStopIds), progress.progressM);
}

/** Without GPS, a tick is the only sign of where the family is and how far they have walked. */
export function moveToStop(
  stops: WalkStop[],
  progress: WalkProgress,
  stopId: string,
): WalkProgress {
  const stop = stops.find(({ id }) => id === stopId);
  if (!stop || progress.visitedStopIds.includes(stopId)) return progress;
  const legLengthM = stop.atRouteM - (findPreviousStop(stops, stop)?.atRouteM ?? 0);
  return { ...progress, progressM: stop.atRouteM, distanceM: progress.distanceM + legLengthM };
}

/** The directions to the stop being led to, from the stop before it. Manual mode lists them. */
export function listNextLegLines(
  pack: TrailPack,
  walk: RouteProgress & Pick<Walk, 'guide'>,
): PackGuideLine[] {
  const { targetStopId } = describeSavedProgress(pack.stops, walk);
  const endStop = pack.stops.find(stop => stop.id === targetStopId);
  if (!endStop) return [];
  const startStop = findPreviousStop(pack.stops, endStop);
  const startM = startStop?.atRouteM ?? 0;

  const legLines = pack.guideLines.filter(line => {
    if (line.guide !== walk.guide) return false;
    if (line.triggerType === 'approachStop') return line.stopId === endStop.id;
    if (line.triggerType !== 'turn') return false;
    if (line.stopId !== null) return line.stopId === startStop?.id;
    return line.atRouteM >= startM && line.atRouteM < endStop.atRouteM;
  });
  return sortByRoute(legLines);
}
