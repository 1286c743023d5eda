import { getPointAt } from '../../geo/measuredLine';
import type { MeasuredLine } from '../../geo/measuredLine';
import { clamp, measurePointDistance } from '../../geo/plane';
import type { Point } from '../../geo/projection';
import { applyMeasurement, transformGaussian } from './gaussian';
import type { Gaussian } from './gaussian';

export const TYPICAL_PACE_MPS = 1.05;
const PACE_SIGMA_MPS = 0.3;
const MIN_PACE_MPS = 0.4;
/** Variances gained in a second of walking, and of standing. */
const PACE_VARIANCE_RATE = 0.0002;
const WALKING_VARIANCE_RATE = 0.15;
const STANDING_VARIANCE_RATE = 0.03;
/** Variance gained for each metre of a corner that a walker could cut. */
const CORNER_VARIANCE_RATE = 1;
const CORNER_REACH_M = 6;
/** GPS error is mostly a slow drift, with about this correlation time. */
const DRIFT_CORRELATION_S = 60;
/** Residuals follow a Student's t distribution, so that one odd fix rules nothing out. */
const RESIDUAL_DEGREES_OF_FREEDOM = 10;

/** Along the route, or against it. */
export type Direction = 1 | -1;

/** One account of what the family is doing. */
export interface Hypothesis {
  /** Its probability, once normalised. */
  weight: number;
  direction: Direction;
  motion: 'walking' | 'standing' | 'viewing';
  /** The `atRouteM` of the stop being viewed, or just viewed. */
  viewedStopM: number | null;
  /** Over [distance along the route (m), pace (m/s), GPS drift east (m), GPS drift north (m)]. */
  belief: Gaussian;
}

export interface Correction {
  hypothesis: Hypothesis;
  /** The squared distance from the expected fix to the real one, and its expected value. */
  squaredError: number;
  expectedSquaredError: number;
}

export function getProgressM({ belief }: Hypothesis): number {
  return belief.mean[0];
}

export function getPaceMps({ belief }: Hypothesis): number {
  return belief.mean[1];
}

/** A belief that is vague about `progressM`, so that the first fix decides it. */
export function createBelief(progressM: number, paceMps: number, driftSigmaM: number): Gaussian {
  const driftVariance = driftSigmaM ** 2;
  return {
    mean: [progressM, paceMps, 0, 0],
    covariance: [
      [4 * driftVariance, 0, 0, 0],
      [0, PACE_SIGMA_MPS ** 2, 0, 0],
      [0, 0, driftVariance, 0],
      [0, 0, 0, driftVariance],
    ],
  };
}

/** How much shorter the chord across `progressM` is than the route. Zero on a straight. */
function measureCornerM(route: MeasuredLine, progressM: number): number {
  const startM = Math.max(0, progressM - CORNER_REACH_M);
  const endM = Math.min(route.lengthM, progressM + CORNER_REACH_M);
  const chordM = measurePointDistance(getPointAt(route, startM), getPointAt(route, endM));
  return Math.max(0, endM - startM - chordM);
}

export function predictHypothesis(
  route: MeasuredLine,
  hypothesis: Hypothesis,
  elapsedS: number,
  driftSigmaM: number,
): Hypothesis {
  const isWalking = hypothesis.motion === 'walking';
  const walkedS = isWalking ? hypothesis.direction * elapsedS : 0;
  const progressVarianceRate = isWalking
    ? WALKING_VARIANCE_RATE + CORNER_VARIANCE_RATE * measureCornerM(route, getProgressM(hypothesis))
    : STANDING_VARIANCE_RATE;
  const driftDecay = Math.exp(-elapsedS / DRIFT_CORRELATION_S);
  const driftVariance = driftSigmaM ** 2 * (1 - driftDecay ** 2);
  const belief = transformGaussian(
    hypothesis.belief,
    [
      [1, walkedS, 0, 0],
      [0, 1, 0, 0],
      [0, 0, driftDecay, 0],
      [0, 0, 0, driftDecay],
    ],
    [progressVarianceRate * elapsedS, PACE_VARIANCE_RATE * elapsedS, driftVariance, driftVariance],
  );
  return { ...hypothesis, belief };
}

/** The straight line, `origin + slope * distance`, that best fits the route where `belief` lies. */
function lineariseRoute(route: MeasuredLine, belief: Gaussian): { origin: Point; slope: Point } {
  const progressM = belief.mean[0];
  // The points and weights of three-point Gauss-Hermite quadrature.
  const reachM = Math.sqrt(3 * belief.covariance[0][0]);
  const before = getPointAt(route, progressM - reachM);
  const centre = getPointAt(route, progressM);
  const after = getPointAt(route, progressM + reachM);
  const slopeX = (after[0] - before[0]) / (2 * reachM);
  const slopeY = (after[1] - before[1]) / (2 * reachM);
  const meanX = (before[0] + 4 * centre[0] + after[0]) / 6;
  const meanY = (before[1] + 4 * centre[1] + after[1]) / 6;
  return {
    origin: [meanX - slopeX * progressM, meanY - slopeY * progressM],
    slope: [slopeX, slopeY],
  };
}

/** Updates `hypothesis` with a fix: the family's point on the route, plus drift, plus jitter. */
export function correctHypothesis(
  route: MeasuredLine,
  hypothesis: Hypothesis,
  point: Point,
  jitterVariance: number,
): Correction {
  const { origin, slope } = lineariseRoute(route, hypothesis.belief);
  const east = applyMeasurement(hypothesis.belief, {
    coefficients: [slope[0], 0, 1, 0],
    value: point[0] - origin[0],
    noiseVariance: jitterVariance,
  });
  const north = applyMeasurement(east.posterior, {
    coefficients: [slope[1], 0, 0, 1],
    value: point[1] - origin[1],
    noiseVariance: jitterVariance,
  });

  const normalisedError =
    east.residual ** 2 / east.residualVariance + north.residual ** 2 / north.residualVariance;
  const likelihood =
    (1 + normalisedError / RESIDUAL_DEGREES_OF_FREEDOM) ** (-RESIDUAL_DEGREES_OF_FREEDOM / 2 - 1) /
    Math.sqrt(east.residualVariance * north.residualVariance);

  const { mean, covariance } = north.posterior;
  const progressM = clamp(mean[0], 0, route.lengthM);
  const paceMps = Math.max(mean[1], MIN_PACE_MPS);
  return {
    hypothesis: {
      ...hypothesis,
      weight: hypothesis.weight * likelihood,
      belief: { mean: [progressM, paceMps, mean[2], mean[3]], covariance },
    },
    squaredError: east.residual ** 2 + north.residual ** 2,
    expectedSquaredError: east.residualVariance + north.residualVariance,
  };
}
