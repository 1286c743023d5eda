import { ANNOUNCEMENT_DISTANCE_M } from '../directions/manoeuvre';
import { getPointAt } from '../geo/measuredLine';
import { measurePointDistance } from '../geo/plane';
import { listItemsBetween, sortByRoute } from '../geo/routeOrder';
import type { RouteItem } from '../geo/routeOrder';
import { isFollowingRoute } from './engineState';
import type { EngineState, Transition } from './engineState';
import { getToleranceM } from './fix';
import type { Fix, Tolerance } from './fix';
import { isSpoken, markSpoken, sayLine, sayStockLine } from './speechEffects';
import type { WalkLine, WalkTrail } from './walkTrail';

/** A line further behind than this is dropped. */
const PASSED_LINE_M = 5;
/** One line can join its turn to a second, up to this much further on. */
const JOINED_TURN_RANGE_M = 20;
/** A turn line before this is the way from the first stop, which holds however it was reached. */
const MAX_DEPARTURE_M = 1;
/** A family this far before a turn that they have heard has gone back, and will need it again. */
const REWALK_DISTANCE_M = 35;
const MIN_SPEAKING_PROBABILITY = 0.6;
/** Further from the estimate than this, the family may be leaving the route. */
const MAX_SPEAKING_ERROR: Tolerance = { baseM: 12, sigmaCount: 2.5 };
/** A family on its way back may only be passing this part of the route, so must come nearer. */
const MAX_REJOINING_ERROR: Tolerance = { baseM: 1, sigmaCount: 1.5 };
const REJOINING_DURATION_MS = 15_000;

/** Lines before the returned distance are behind the family. */
export function getPassedBeforeM(progressM: number): number {
  // Nothing at the very start can be approached, so it stays due over the first metres.
  return progressM <= ANNOUNCEMENT_DISTANCE_M + PASSED_LINE_M ? 0 : progressM - PASSED_LINE_M;
}

export function listDueItems<Item extends RouteItem>(
  sortedItems: Item[],
  progressM: number,
): Item[] {
  return listItemsBetween(
    sortedItems,
    getPassedBeforeM(progressM),
    progressM + ANNOUNCEMENT_DISTANCE_M,
  );
}

/** Whether the family has made every turn that they were told about, and need only carry on. */
export function isBetweenTurns(trail: WalkTrail, state: EngineState): boolean {
  if (!state.tracker || !isFollowingRoute(state)) return false;
  const { progressM } = state.tracker.estimate;
  return (
    listItemsBetween(trail.lines.turn, progressM - JOINED_TURN_RANGE_M, progressM).length === 0
  );
}

/** The route's turn at a junction is wrong for a family that arrives there by another street. */
export function dropTurnsAt({ trail, state }: Transition, atRouteM: number): void {
  const startM = Math.max(MAX_DEPARTURE_M, atRouteM - PASSED_LINE_M);
  for (const line of listItemsBetween(trail.lines.turn, startM, atRouteM + PASSED_LINE_M)) {
    markSpoken(state, line);
  }
  state.rewalkFromM = atRouteM + PASSED_LINE_M;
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
  const isRejoining = fix.timeMs - state.rejoinedAtMs < REJOINING_DURATION_MS;
  if (errorM > getToleranceM(isRejoining ? MAX_REJOINING_ERROR : MAX_SPEAKING_ERROR, fix)) return;

  state.rewalkFromM = Math.min(state.rewalkFromM, progressM + REWALK_DISTANCE_M);
  const { turn, approachStop } = trail.lines;
  for (const line of sortByRoute([
    ...listDueItems(approachStop, progressM),
    ...listDueItems(turn, progressM),
  ])) {
    if (line.triggerType === 'turn') sayTurn(transition, line);
    else if (!isSpoken(state, line)) sayLine(transition, line);
  }
}
