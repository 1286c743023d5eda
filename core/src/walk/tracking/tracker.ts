import { getPointAt } from '../../geo/measuredLine';
import { clamp, measurePointDistance } from '../../geo/plane';
import type { Fix } from '../fix';
import {
  correctHypothesis,
  getPaceMps,
  getProgressM,
  predictHypothesis,
  TYPICAL_PACE_MPS,
} from './hypothesis';
import type { Correction, Hypothesis } from './hypothesis';
import { normaliseMixture, reduceMixture, sumWeights } from './mixture';
import { relocate } from './relocate';
import { branchHypothesis } from './transitions';
import type { Surroundings } from './transitions';

/** After a longer gap the family may have halted or turned, so they are located afresh. */
const MAX_PREDICTION_S = 12;
/** Progress is saved at least this often, so a restored walk is at most this far ahead of it. */
export const PROGRESS_SAVE_INTERVAL_M = 30;
const MIN_JITTER_VARIANCE = 0.15;
const JITTER_LEARNING_RATE = 0.02;
const OUTLIER_ERROR_RATIO = 10;
/** A larger jump is believed at once. */
const MAX_OUTLIER_M = 35;
/** The track is lost when another part of the route is nearer to the fix by this many sigmas. */
const LOST_TRACK_SIGMAS = 4;
const CLUSTER_RADIUS_M = 20;

/** A summary of the hypotheses around the most probable one. */
export interface RouteEstimate {
  progressM: number;
  /** The probability that the family is there and facing along the route, and against it. */
  forwardProbability: number;
  backwardProbability: number;
  walkingProbability: number;
}

/** A multiple-hypothesis Kalman filter for the family's distance along the route. */
export interface Tracker {
  /** Heaviest first; never empty. */
  hypotheses: Hypothesis[];
  estimate: RouteEstimate;
  /** The last fix that updated the hypotheses. */
  fix: Fix;
  /** GPS error that is independent from fix to fix. It differs by phone, so it is learnt. */
  jitterVariance: number;
  hasSkippedOutlier: boolean;
}

function estimateProgress(hypotheses: Hypothesis[]): RouteEstimate {
  const centreM = getProgressM(hypotheses[0]);
  const cluster = hypotheses.filter(
    hypothesis => Math.abs(getProgressM(hypothesis) - centreM) < CLUSTER_RADIUS_M,
  );
  const clusterWeight = sumWeights(cluster);
  const forwardProbability = sumWeights(cluster.filter(({ direction }) => direction === 1));
  return {
    progressM:
      cluster.reduce((sum, hypothesis) => sum + hypothesis.weight * getProgressM(hypothesis), 0) /
      clusterWeight,
    forwardProbability,
    backwardProbability: clusterWeight - forwardProbability,
    walkingProbability: sumWeights(hypotheses.filter(({ motion }) => motion === 'walking')),
  };
}

function createTracker(hypotheses: Hypothesis[], fix: Fix, jitterVariance: number): Tracker {
  const estimate = estimateProgress(hypotheses);
  return { hypotheses, estimate, fix, jitterVariance, hasSkippedOutlier: false };
}

/** Locates the family, probably at or just after `expectedProgressM`. */
export function startTracker(
  { route, passes }: Surroundings,
  fix: Fix,
  expectedProgressM: number,
): Tracker {
  const hypotheses = relocate(route, passes, fix, {
    lastProgressM: expectedProgressM,
    direction: 1,
    paceMps: TYPICAL_PACE_MPS,
    minTravelM: 0,
    maxTravelM: PROGRESS_SAVE_INTERVAL_M,
  });
  return createTracker(hypotheses, fix, MIN_JITTER_VARIANCE);
}

function relocateTracker({ route, passes }: Surroundings, tracker: Tracker, fix: Fix): Tracker {
  const [likeliest] = tracker.hypotheses;
  const paceMps = getPaceMps(likeliest);
  const displacementM = measurePointDistance(tracker.fix.point, fix.point);
  const hypotheses = relocate(route, passes, fix, {
    lastProgressM: tracker.estimate.progressM,
    direction: likeliest.direction,
    paceMps,
    minTravelM: displacementM,
    maxTravelM: Math.max(displacementM, (paceMps * (fix.timeMs - tracker.fix.timeMs)) / 1000),
  });
  return createTracker(hypotheses, fix, tracker.jitterVariance);
}

function learnJitterVariance(tracker: Tracker, correction: Correction): number {
  const { squaredError, expectedSquaredError } = correction;
  const excess =
    Math.min(squaredError, OUTLIER_ERROR_RATIO * expectedSquaredError) - expectedSquaredError;
  return clamp(
    tracker.jitterVariance + JITTER_LEARNING_RATE * excess,
    MIN_JITTER_VARIANCE,
    tracker.fix.driftSigmaM ** 2,
  );
}

function hasLostTrack({ route, passes }: Surroundings, { estimate, fix }: Tracker): boolean {
  const errorM = measurePointDistance(fix.point, getPointAt(route, estimate.progressM));
  return errorM - passes[0].offsetM > LOST_TRACK_SIGMAS * fix.driftSigmaM;
}

/** `surroundings.passes` must not be empty. */
export function updateTracker(surroundings: Surroundings, tracker: Tracker, fix: Fix): Tracker {
  const { route } = surroundings;
  const elapsedS = (fix.timeMs - tracker.fix.timeMs) / 1000;
  if (elapsedS <= 0 || elapsedS > MAX_PREDICTION_S) {
    return relocateTracker(surroundings, tracker, fix);
  }

  const branches = tracker.hypotheses.flatMap(hypothesis =>
    branchHypothesis(surroundings, hypothesis, elapsedS),
  );
  const corrections = reduceMixture(branches)
    .map(hypothesis => predictHypothesis(route, hypothesis, elapsedS, fix.driftSigmaM))
    .map(hypothesis => correctHypothesis(route, hypothesis, fix.point, tracker.jitterVariance))
    .sort((first, second) => second.hypothesis.weight - first.hypothesis.weight);

  const { squaredError, expectedSquaredError } = corrections[0];
  const jitterVariance = learnJitterVariance(tracker, corrections[0]);
  if (squaredError > OUTLIER_ERROR_RATIO * expectedSquaredError) {
    const isJump = tracker.hasSkippedOutlier || squaredError > MAX_OUTLIER_M ** 2;
    const kept = isJump ? relocateTracker(surroundings, tracker, fix) : tracker;
    return { ...kept, jitterVariance, hasSkippedOutlier: true };
  }

  const hypotheses = normaliseMixture(corrections.map(({ hypothesis }) => hypothesis));
  const updated = createTracker(hypotheses, fix, jitterVariance);
  return hasLostTrack(surroundings, updated)
    ? relocateTracker(surroundings, updated, fix)
    : updated;
}
