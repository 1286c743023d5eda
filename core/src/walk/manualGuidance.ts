import type { PackGuideLine, TrailPack } from '../model/pack';
import type { Walk, WalkProgress } from '../model/walk';
import type { Guidance } from './guidance';
import { findStopAhead, listUnvisitedStops } from './stopOrder';
import type { WalkStop } from './stopOrder';

type RouteProgress = Pick<WalkProgress, 'visitedStopIds' | 'progressM'>;

/** Guidance from saved progress alone: in manual mode, while paused and before the first fix. */
export function describeSavedProgress(stops: WalkStop[], progress: RouteProgress): Guidance {
  const progressM = progress.progressM ?? 0;
  const unvisitedStops = listUnvisitedStops(stops, progress.visitedStopIds);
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

/** The directions to the stop being led to, from the stop before it. Manual mode lists them. */
export function listNextLegLines(
  pack: TrailPack,
  walk: RouteProgress & Pick<Walk, 'guide'>,
): PackGuideLine[] {
  const { targetStopId } = describeSavedProgress(pack.stops, walk);
  const endStop = pack.stops.find(stop => stop.id === targetStopId);
  if (!endStop) return [];
  const startStop = pack.stops.find(stop => stop.order === endStop.order - 1);
  const startM = startStop?.atRouteM ?? 0;

  return pack.guideLines
    .filter(line => {
      if (line.guide !== walk.guide) return false;
      if (line.triggerType === 'approachStop') return line.stopId === endStop.id;
      if (line.triggerType !== 'turn') return false;
      if (line.stopId !== null) return line.stopId === startStop?.id;
      return line.atRouteM >= startM && line.atRouteM < endStop.atRouteM;
    })
    .sort((first, second) => first.atRouteM - second.atRouteM);
}
