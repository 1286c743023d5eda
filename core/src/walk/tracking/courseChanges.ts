import { measureTurnAngle } from '../../geo/plane';
import { listItemsBetween } from '../../geo/routeOrder';
import type { Fix } from '../fix';
import { createHypothesis } from './hypothesis';
import type { Hypothesis } from './hypothesis';
import { getBearingAt } from './routeIndex';
import type { RoutePass } from './routeIndex';
import type { TrackingContext } from './trackingContext';

/** How often a family does each of these, per second. */
const TURN_BACK_RATE = 0.0002;
const TURN_FORWARD_RATE = 0.01;
const EARLY_EXIT_RATE = 0.0005;
const CORNER_CUT_RATE = 0.001;
/** How fast "backwards on the way in" gives way to "forwards on the way out", which looks the same. */
const BACKWARD_EXIT_RATE = 0.2;
/** A family going the wrong way is put right by a dead end only when they turn round at it. */
const DEAD_END_RANGE_M = 20;
const MIN_CORNER_CUT_M = 10;
const MAX_CORNER_CUT_M = 40;
const SAME_PASS_DISTANCE_M = 25;
const SAME_STREET_OFFSET_M = 3;
const OPPOSITE_BEARING_DEG = 150;

function isWayOut(
  { route, unvisitedStops }: TrackingContext,
  wayIn: RoutePass,
  pass: RoutePass,
): boolean {
  if (pass.atRouteM <= wayIn.atRouteM) return false;
  if (Math.abs(pass.offsetM - wayIn.offsetM) > SAME_STREET_OFFSET_M) return false;
  if (listItemsBetween(unvisitedStops, wayIn.atRouteM, pass.atRouteM).length > 0) return false;
  const angleDeg = measureTurnAngle(
    getBearingAt(route, wayIn.atRouteM),
    getBearingAt(route, pass.atRouteM),
  );
  return Math.abs(angleDeg) > OPPOSITE_BEARING_DEG;
}

/** Where the route doubles back, if it runs in and out along this street past no unvisited stop. */
function findDeadEndM(context: TrackingContext, progressM: number): number | null {
  for (const wayIn of context.passes) {
    if (Math.abs(wayIn.atRouteM - progressM) > SAME_PASS_DISTANCE_M) continue;
    const wayOut = context.passes.find(pass => isWayOut(context, wayIn, pass));
    if (wayOut) return (wayIn.atRouteM + wayOut.atRouteM) / 2;
  }
  return null;
}

/** The same point of the street as `likeliest`, on the route's way out of it. */
function findWayOutM(context: TrackingContext, { atRouteM }: Hypothesis): number | null {
  const deadEndM = findDeadEndM(context, atRouteM);
  if (deadEndM === null || deadEndM < atRouteM) return null;
  if (context.isWrongWay && deadEndM - atRouteM > DEAD_END_RANGE_M) return null;
  return Math.min(Math.round(2 * deadEndM - atRouteM), context.grid.length - 1);
}

function createReversalHypothesis(context: TrackingContext, likeliest: Hypothesis): Hypothesis {
  const walking = { ...likeliest, standingWeight: 0 };
  const isForward = likeliest.direction === 1;
  const wayOutM = findWayOutM(context, likeliest);
  // Having seen the lights from short of the dead end, they are on the way out, not the wrong way.
  if (wayOutM !== null) {
    const weight = isForward ? EARLY_EXIT_RATE : BACKWARD_EXIT_RATE;
    return { ...walking, atRouteM: wayOutM, direction: 1, weight };
  }
  return isForward
    ? { ...walking, direction: -1, weight: TURN_BACK_RATE }
    : { ...walking, direction: 1, weight: TURN_FORWARD_RATE };
}

/** From inside a corner the route passes twice, and the family may skip from one pass to the next. */
function listCornerCutHypotheses(
  { grid, passes }: TrackingContext,
  likeliest: Hypothesis,
  fix: Fix,
): Hypothesis[] {
  const currentFit = createHypothesis(grid, likeliest.atRouteM, fix).weight;
  return passes
    .filter(({ atRouteM }) => {
      const skippedM = atRouteM - likeliest.atRouteM;
      return (
        likeliest.direction === 1 && skippedM >= MIN_CORNER_CUT_M && skippedM <= MAX_CORNER_CUT_M
      );
    })
    .map(({ atRouteM }) => {
      const hypothesis = createHypothesis(grid, Math.round(atRouteM), fix);
      const fitFraction = hypothesis.weight / (hypothesis.weight + currentFit);
      return { ...hypothesis, weight: CORNER_CUT_RATE * fitFraction };
    });
}

/** Low-weight hypotheses that the family reversed or cut a corner at `lastFix`. */
export function listCourseChanges(
  context: TrackingContext,
  likeliest: Hypothesis,
  lastFix: Fix,
  elapsedS: number,
): Hypothesis[] {
  return [
    createReversalHypothesis(context, likeliest),
    ...listCornerCutHypotheses(context, likeliest, lastFix),
  ].map(hypothesis => ({ ...hypothesis, weight: hypothesis.weight * elapsedS }));
}
