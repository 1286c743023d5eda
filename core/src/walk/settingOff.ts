import { getPointAt } from '../geo/measuredLine';
import { measurePointDistance } from '../geo/plane';
import { findNearestItem, listItemsBetween } from '../geo/routeOrder';
import { isFollowingRoute } from './engineState';
import type { Stand, Transition } from './engineState';
import { getToleranceM } from './fix';
import type { Fix, Tolerance } from './fix';
import { isSpoken, sayStockLine } from './speechEffects';
import type { RouteEstimate } from './tracking/hypothesis';
import type { WalkTrail } from './walkTrail';

const MAX_STANDING_PROBABILITY = 0.3;
const MIN_WALKING_PROBABILITY = 0.7;
const STOP_RANGE_M = 25;
const MIN_STAND_DURATION_MS = 5000;
const MIN_ADVANCE_M = 3;
/** A family this far from their stand has set off, even if not along the route. */
const DEPARTURE: Tolerance = { baseM: 6, sigmaCount: 2.5 };
/** A turn within this distance is the way on. */
const TURN_RANGE_M = 35;

function recordStand({ trail, state }: Transition, fix: Fix, progressM: number): void {
  const stop = findNearestItem(trail.stops, progressM, STOP_RANGE_M);
  const { stand } = state;
  if (!stop || (stand?.hasSetOff && stand.stopId === stop.id)) return;
  const startMs = stand && !stand.hasSetOff ? stand.startMs : fix.timeMs;
  const durationMs = fix.timeMs - startMs;
  state.stand = { stopId: stop.id, startMs, durationMs, progressM, hasSetOff: false };
}

function isSettingOff(trail: WalkTrail, stand: Stand, estimate: RouteEstimate, fix: Fix): boolean {
  const isWalkingOn =
    estimate.walkingProbability > MIN_WALKING_PROBABILITY &&
    estimate.progressM > stand.progressM + MIN_ADVANCE_M;
  const distanceM = measurePointDistance(fix.point, getPointAt(trail.route, stand.progressM));
  return isWalkingOn || distanceM > getToleranceM(DEPARTURE, fix);
}

function sayWayOn(transition: Transition, stand: Stand, progressM: number): void {
  const { trail, state, effects } = transition;
  // A turn that they have just made is not repeated: they would make it a second time.
  const turn = listItemsBetween(trail.lines.turn, progressM - 1, progressM + TURN_RANGE_M).at(0);
  if (!turn) {
    if (progressM > stand.progressM + MIN_ADVANCE_M) sayStockLine(transition, 'straight');
  } else if (isSpoken(state, turn)) {
    effects.push({ type: 'repeatedLine', line: turn });
  }
}

/** After a stand at a stop, says the way on as the family sets off. */
export function sayWayOnAfterStand(transition: Transition, fix: Fix): void {
  const { trail, state } = transition;
  if (!state.tracker || !isFollowingRoute(state)) {
    state.stand = null;
    return;
  }
  const { stand } = state;
  const { estimate } = state.tracker;
  if (stand && !stand.hasSetOff && isSettingOff(trail, stand, estimate, fix)) {
    const wasLongEnough = stand.durationMs >= MIN_STAND_DURATION_MS;
    state.stand = wasLongEnough ? { ...stand, hasSetOff: true } : null;
    if (wasLongEnough) sayWayOn(transition, stand, estimate.progressM);
  } else if (estimate.walkingProbability < MAX_STANDING_PROBABILITY) {
    recordStand(transition, fix, estimate.progressM);
  }
}
