import { measurePointDistance } from '../geo/plane';
import { beginDiversion, leadToStopBehind } from './diversion';
import { getRouteProgressM } from './engineState';
import type { Transition } from './engineState';
import { getToleranceM } from './fix';
import type { Fix, Tolerance } from './fix';
import { sayStockLine } from './speechEffects';
import { findPasses } from './tracking/routeIndex';
import { startTracker, updateTracker } from './tracking/tracker';
import type { RouteEstimate } from './tracking/hypothesis';

/** Wide enough for the far pavement of a broad street. */
const OFF_ROUTE: Tolerance = { baseM: 18, sigmaCount: 3 };
const BACK_ON_ROUTE: Tolerance = { baseM: 9, sigmaCount: 1.5 };
const OFF_ROUTE_DELAY_MS = 3000;
/** How far a family must go after turning round to count as going the wrong way, or the right way. */
const WRONG_WAY: Tolerance = { baseM: 8, sigmaCount: 2 };
const RIGHT_WAY: Tolerance = { baseM: 2, sigmaCount: 1 };
const MIN_TURNED_PROBABILITY = 0.9;

function handleOffRouteFix(transition: Transition, fix: Fix): void {
  const { trail, state } = transition;
  // Walking up to a display that is set back from the street is not straying.
  if (trail.stops.some(stop => measurePointDistance(fix.point, stop.point) <= stop.radiusM)) return;
  state.awaySinceMs ??= fix.timeMs;
  if (state.routeStatus === 'offRoute' || fix.timeMs - state.awaySinceMs < OFF_ROUTE_DELAY_MS) {
    return;
  }
  if (!state.diversion) beginDiversion(state, state.tracker ? 'strayed' : 'startedAway');
  state.routeStatus = 'offRoute';
  state.tracker = null;
  state.turnedAt = null;
}

function checkDirection(transition: Transition, fix: Fix, estimate: RouteEstimate): void {
  const { state } = transition;
  const isWrongWay = state.routeStatus === 'wrongWay';
  const turnedProbability = isWrongWay ? estimate.forwardProbability : estimate.backwardProbability;
  if (turnedProbability < MIN_TURNED_PROBABILITY) {
    state.turnedAt = null;
    return;
  }
  state.turnedAt ??= fix.point;
  const toleranceM = getToleranceM(isWrongWay ? RIGHT_WAY : WRONG_WAY, fix);
  if (measurePointDistance(state.turnedAt, fix.point) < toleranceM) return;
  state.turnedAt = null;
  if (!isWrongWay && leadToStopBehind(transition, fix)) return;
  state.routeStatus = isWrongWay ? 'onRoute' : 'wrongWay';
  sayStockLine(transition, isWrongWay ? 'backOnRoute' : 'wrongWay');
}

/** Locates the family on the route, and notices when they leave it or walk it backwards. */
export function locateOnRoute(transition: Transition, fix: Fix): void {
  const { trail, state } = transition;
  const tolerance = state.routeStatus === 'offRoute' ? BACK_ON_ROUTE : OFF_ROUTE;
  const passes = findPasses(trail.route, fix.point, getToleranceM(OFF_ROUTE, fix));
  if (passes.length === 0 || passes[0].offsetM > getToleranceM(tolerance, fix)) {
    handleOffRouteFix(transition, fix);
    return;
  }

  const { route, grid } = trail;
  const context = {
    route,
    grid,
    passes,
    unvisitedStops: state.unvisitedStops,
    isWrongWay: state.routeStatus === 'wrongWay',
  };
  state.tracker = state.tracker
    ? updateTracker(context, state.tracker, fix)
    : startTracker(context, fix, getRouteProgressM(state));
  state.progress = { ...state.progress, progressM: state.tracker.estimate.progressM };
  state.awaySinceMs = null;
  if (state.routeStatus === 'offRoute') state.rejoinedAtMs = fix.timeMs;
  // A detour may use the route in either direction.
  if (state.diversion || state.routeStatus === 'offRoute') state.routeStatus = 'onRoute';
  else checkDirection(transition, fix, state.tracker.estimate);
}
