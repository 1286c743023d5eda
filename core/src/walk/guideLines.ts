import { ANNOUNCEMENT_DISTANCE_M } from '../directions/manoeuvre';
import { getPointAt } from '../geo/measuredLine';
import { measurePointDistance } from '../geo/plane';
import { isFollowingRoute, isSpoken, sayLine, sayStockLine } from './engineState';
import type { Transition } from './engineState';
import { getToleranceM } from './fix';
import type { Fix, Tolerance } from './fix';
import { listBetween } from './routeOrder';
import type { RouteItem } from './routeOrder';
import type { WalkLine } from './walkTrail';

/** A line further behind than this is dropped. */
export const PASSED_LINE_M = 5;
/** A family this far before a turn that they have heard has gone back, and will need it again. */
const REWALK_DISTANCE_M = 35;
const MIN_SPEAKING_PROBABILITY = 0.75;
/** Further from the estimate than this, the family may be leaving the route. */
const MAX_SPEAKING_ERROR: Tolerance = { baseM: 12, sigmaCount: 2.5 };

/** The items that are due at `progressM` and not yet passed. */
export function listDue<Item extends RouteItem>(sortedItems: Item[], progressM: number): Item[] {
  // Nothing at the very start can be approached, so it stays due over the first metres.
  const startM = progressM <= ANNOUNCEMENT_DISTANCE_M ? 0 : progressM - PASSED_LINE_M;
  return listBetween(sortedItems, startM, progressM + ANNOUNCEMENT_DISTANCE_M);
}

function sayTurn(transition: Transition, line: WalkLine): void {
  const { state } = transition;
  if (!isSpoken(state, line)) {
    sayLine(transition, line);
  } else if (line.atRouteM > state.rewalkFromM && line.direction) {
    // A line fires once, so a turn walked twice gets the stock line for its direction.
    sayStockLine(transition, line.direction);
  }
  state.rewalkFromM = Math.max(state.rewalkFromM, line.atRouteM);
}

/** Fires the turn and approach lines that are due, when the tracker is sure enough. */
export function sayDueLines(transition: Transition, fix: Fix): void {
  const { trail, state } = transition;
  if (state.tracker?.fix !== fix || !isFollowingRoute(state)) return;
  const { progressM, forwardProbability } = state.tracker.estimate;
  if (forwardProbability < MIN_SPEAKING_PROBABILITY) return;
  const errorM = measurePointDistance(fix.point, getPointAt(trail.route, progressM));
  if (errorM > getToleranceM(MAX_SPEAKING_ERROR, fix)) return;

  state.rewalkFromM = Math.min(state.rewalkFromM, progressM + REWALK_DISTANCE_M);
  for (const line of listDue(trail.lines.turn, progressM)) sayTurn(transition, line);
  for (const line of listDue(trail.lines.approachStop, progressM)) {
    if (!isSpoken(state, line)) sayLine(transition, line);
  }
}
