import { measurePointDistance } from '../geo/plane';
import { findIndexFrom } from '../geo/routeOrder';
import { getRouteProgressM } from './engineState';
import type { Diversion, EngineState, Transition } from './engineState';
import type { Fix } from './fix';
import { findStopAhead } from './stopOrder';
import type { TrailStop } from './walkTrail';

export function isLeadingToStop({ reason }: Diversion): boolean {
  return reason === 'missedStop' || reason === 'requestedStop';
}

export function getStopAhead(state: EngineState): TrailStop | undefined {
  return findStopAhead(state.unvisitedStops, getRouteProgressM(state));
}

export function findNearestUnvisitedStop({ unvisitedStops }: EngineState, fix: Fix): TrailStop {
  const distancesM = unvisitedStops.map(stop => measurePointDistance(fix.point, stop.point));
  return unvisitedStops[distancesM.indexOf(Math.min(...distancesM))];
}

/** The detour is planned, and announced, by the next `followDiversion`. */
export function beginDiversion(
  state: EngineState,
  reason: Diversion['reason'],
  stop = getStopAhead(state) ?? state.unvisitedStops[0],
): void {
  state.diversion = {
    reason,
    stop,
    detour: null,
    plannedFrom: null,
    isOutsideArea: false,
    toldToTurnAtM: -Infinity,
  };
}

export function cancelDiversion(state: EngineState): void {
  state.diversion = null;
  if (state.routeStatus === 'offRoute' && !state.hasEnded) beginDiversion(state, 'startedAway');
}

/** Leads to `stopId`, unless the route already does. Null returns to following the route. */
export function requestStop(state: EngineState, stopId: string | null): void {
  const stop = state.unvisitedStops.find(({ id }) => id === stopId);
  if (stop && stop !== getStopAhead(state)) beginDiversion(state, 'requestedStop', stop);
  else if (state.diversion && isLeadingToStop(state.diversion)) cancelDiversion(state);
}

/**
 * Walking against the route is not a mistake when nothing is left ahead, or when it leads straight
 * to the next stop, as it does from a car parked along the first leg. True if a diversion began.
 */
export function leadToStopBehind({ trail, state }: Transition, fix: Fix): boolean {
  const stopBehind = trail.stops[findIndexFrom(trail.stops, getRouteProgressM(state)) - 1];
  if (!getStopAhead(state)) {
    beginDiversion(state, 'missedStop', findNearestUnvisitedStop(state, fix));
  } else if (trail.planDetour && stopBehind === state.unvisitedStops[0]) {
    beginDiversion(state, 'startedAway', stopBehind);
  }
  return state.diversion !== null;
}
