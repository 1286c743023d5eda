import type { MeasuredLine } from '../../geo/measuredLine';
import { measureTurnAngle } from '../../geo/plane';
import { listBetween } from '../routeOrder';
import type { RouteItem } from '../routeOrder';
import { applyMeasurement, computeNormalDensity, transformGaussian } from './gaussian';
import { getPaceMps, getProgressM } from './hypothesis';
import type { Hypothesis } from './hypothesis';
import { sumWeights } from './mixture';
import { getBearingAt } from './routeIndex';
import type { RoutePass } from './routeIndex';

/** How often a family changes what it is doing, per second. */
const HALT_RATE = 0.004;
const SET_OFF_RATE = 0.03;
const TURN_BACK_RATE = 0.0003;
const TURN_FORWARD_RATE = 0.01;
/** How likely a family is to stand at a stop, and how far from it they stand. */
const VIEWING_PROBABILITY = 2;
const VIEWING_SIGMA_M = 4;
const VIEWING_REACH_M = 20;
/** Lighter hypotheses carry on unchanged, which saves work. */
const MIN_BRANCHING_WEIGHT = 0.005;
const SAME_PASS_DISTANCE_M = 25;
const SAME_STREET_OFFSET_M = 3;
const OPPOSITE_BEARING_DEG = 150;

export interface Surroundings {
  route: MeasuredLine;
  /** In route order. */
  stops: RouteItem[];
  unvisitedStops: RouteItem[];
  /** Where the route passes the fix. */
  passes: RoutePass[];
}

/**
 * Where the route doubles back, if it runs in and out along this street with no unvisited stop
 * further in. A family that turns round here has taken the way out early, not the wrong way.
 */
function findDeadEndM(
  { route, passes, unvisitedStops }: Surroundings,
  progressM: number,
): number | null {
  for (const wayIn of passes) {
    if (Math.abs(wayIn.atRouteM - progressM) > SAME_PASS_DISTANCE_M) continue;
    const wayOut = passes.find(
      ({ atRouteM, offsetM }) =>
        atRouteM > wayIn.atRouteM &&
        atRouteM + wayIn.atRouteM > 2 * progressM &&
        Math.abs(offsetM - wayIn.offsetM) < SAME_STREET_OFFSET_M &&
        listBetween(unvisitedStops, wayIn.atRouteM, atRouteM).length === 0 &&
        Math.abs(
          measureTurnAngle(getBearingAt(route, wayIn.atRouteM), getBearingAt(route, atRouteM)),
        ) > OPPOSITE_BEARING_DEG,
    );
    if (wayOut) return (wayIn.atRouteM + wayOut.atRouteM) / 2;
  }
  return null;
}

const PROGRESS_REFLECTION = [
  [-1, 0, 0, 0],
  [0, 1, 0, 0],
  [0, 0, 1, 0],
  [0, 0, 0, 1],
];

function turnRound(surroundings: Surroundings, parent: Hypothesis, elapsedS: number): Hypothesis {
  const turned: Hypothesis = { ...parent, motion: 'walking', viewedStopM: null };
  if (parent.direction === -1) {
    return { ...turned, direction: 1, weight: parent.weight * TURN_FORWARD_RATE * elapsedS };
  }
  const weight = parent.weight * TURN_BACK_RATE * elapsedS;
  const deadEndM = findDeadEndM(surroundings, getProgressM(parent));
  if (deadEndM === null) return { ...turned, direction: -1, weight };

  const belief = transformGaussian(parent.belief, PROGRESS_REFLECTION, [0, 0, 0, 0]);
  belief.mean[0] += 2 * deadEndM;
  return { ...turned, weight, belief };
}

function haltAtStop(parent: Hypothesis, stopM: number, elapsedS: number): Hypothesis {
  const { posterior, residual, residualVariance } = applyMeasurement(parent.belief, {
    coefficients: [1, 0, 0, 0],
    value: stopM,
    noiseVariance: VIEWING_SIGMA_M ** 2,
  });
  const arrivalProbability =
    computeNormalDensity(residual, residualVariance) * getPaceMps(parent) * elapsedS;
  const weight = parent.weight * (1 - Math.exp(-VIEWING_PROBABILITY * arrivalProbability));
  return { ...parent, weight, motion: 'viewing', viewedStopM: stopM, belief: posterior };
}

function listChanges(
  surroundings: Surroundings,
  parent: Hypothesis,
  elapsedS: number,
): Hypothesis[] {
  if (parent.weight < MIN_BRANCHING_WEIGHT) return [];
  const turned = turnRound(surroundings, parent, elapsedS);
  if (parent.motion !== 'walking') {
    const weight = parent.weight * SET_OFF_RATE * elapsedS;
    return [turned, { ...parent, motion: 'walking', weight }];
  }
  const progressM = getProgressM(parent);
  return [
    turned,
    { ...parent, motion: 'standing', weight: parent.weight * HALT_RATE * elapsedS },
    ...listBetween(surroundings.stops, progressM - VIEWING_REACH_M, progressM + VIEWING_REACH_M)
      .filter(stop => stop.atRouteM !== parent.viewedStopM)
      .map(stop => haltAtStop(parent, stop.atRouteM, elapsedS)),
  ];
}

/** Splits `parent` into what the family may do next: carry on, halt, set off or turn round. */
export function branchHypothesis(
  surroundings: Surroundings,
  parent: Hypothesis,
  elapsedS: number,
): Hypothesis[] {
  const changes = listChanges(surroundings, parent, elapsedS);
  const { viewedStopM } = parent;
  const isNearViewedStop =
    viewedStopM !== null && Math.abs(viewedStopM - getProgressM(parent)) < VIEWING_REACH_M;
  const unchanged: Hypothesis = {
    ...parent,
    weight: parent.weight * Math.exp(-sumWeights(changes) / parent.weight),
    viewedStopM: isNearViewedStop ? viewedStopM : null,
  };
  return [unchanged, ...changes];
}
