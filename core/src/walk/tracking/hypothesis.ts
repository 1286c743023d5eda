import type { Fix } from '../fix';
import type { RouteCell } from './routeGrid';

/** Bounds the work for a fix, whatever the route and the signal. */
const MAX_HYPOTHESIS_COUNT = 100;
const MIN_WEIGHT = 1e-5;
/** Keeps a weight from underflowing to zero, since weights are divided by one another. */
const MIN_LIKELIHOOD = 1e-30;
const CLUSTER_RADIUS_M = 20;

/** Along the route, or against it. */
export type Direction = 1 | -1;

/** A candidate position and direction on the route. */
export interface Hypothesis {
  /** Whole metres, so also an index into the route's grid. */
  atRouteM: number;
  direction: Direction;
  /** The probability that they are here, and the part of it for which they are standing still. */
  weight: number;
  standingWeight: number;
  /** What the GPS drift must be, if they are here. */
  driftEastM: number;
  driftNorthM: number;
}

/** A summary of the hypotheses around the most probable one. */
export interface RouteEstimate {
  progressM: number;
  /** The probability that the family is there and facing along the route, and against it. */
  forwardProbability: number;
  backwardProbability: number;
  walkingProbability: number;
}

/** Walking forward at `atRouteM`, weighted by how likely the drift is that this implies. */
export function createHypothesis(grid: RouteCell[], atRouteM: number, fix: Fix): Hypothesis {
  const { point } = grid[atRouteM];
  const driftEastM = fix.point[0] - point[0];
  const driftNorthM = fix.point[1] - point[1];
  const likelihood = Math.exp(-(driftEastM ** 2 + driftNorthM ** 2) / (2 * fix.driftSigmaM ** 2));
  const weight = Math.max(likelihood, MIN_LIKELIHOOD);
  return { atRouteM, direction: 1, weight, standingWeight: 0, driftEastM, driftNorthM };
}

/** Keeps the most probable hypotheses, in descending order, with weights that sum to about 1. */
export function normalizeHypotheses(hypotheses: Hypothesis[]): Hypothesis[] {
  const totalWeight = hypotheses.reduce((sum, { weight }) => sum + weight, 0);
  return hypotheses
    .filter(({ weight }) => weight >= MIN_WEIGHT * totalWeight)
    .sort((first, second) => second.weight - first.weight)
    .slice(0, MAX_HYPOTHESIS_COUNT)
    .map(({ atRouteM, direction, weight, standingWeight, driftEastM, driftNorthM }) => ({
      atRouteM,
      direction,
      weight: weight / totalWeight,
      standingWeight: standingWeight / totalWeight,
      driftEastM,
      driftNorthM,
    }));
}

export function estimateProgress(hypotheses: Hypothesis[]): RouteEstimate {
  const centreM = hypotheses[0].atRouteM;
  let weightedSumM = 0;
  let forwardProbability = 0;
  let backwardProbability = 0;
  let walkingProbability = 0;
  for (const { atRouteM, direction, weight, standingWeight } of hypotheses) {
    walkingProbability += weight - standingWeight;
    if (Math.abs(atRouteM - centreM) > CLUSTER_RADIUS_M) continue;
    weightedSumM += weight * atRouteM;
    if (direction === 1) forwardProbability += weight;
    else backwardProbability += weight;
  }
  const progressM = weightedSumM / (forwardProbability + backwardProbability);
  return { progressM, forwardProbability, backwardProbability, walkingProbability };
}
