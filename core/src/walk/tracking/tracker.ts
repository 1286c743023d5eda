import { getPointAt } from '../../geo/measuredLine';
import { measurePointDistance } from '../../geo/plane';
import type { Fix } from '../fix';
import { advanceHypotheses } from './advanceHypotheses';
import { listCourseChanges } from './courseChanges';
import { isOutlier, learnRoughness, modelGpsNoise } from './gpsNoise';
import { estimateProgress } from './hypothesis';
import type { Hypothesis, RouteEstimate } from './hypothesis';
import { initializeHypotheses } from './initializeHypotheses';
import { getSpeedMps, INITIAL_PACE, listSteps, updatePace } from './pace';
import type { Pace } from './pace';
import type { TrackingContext } from './trackingContext';

/** Progress is saved at least this often, so a restored walk is at most this far ahead of it. */
export const PROGRESS_SAVE_INTERVAL_M = 30;
/** Over a shorter time a step is too small for the grid. */
const MIN_PREDICTION_S = 0.6;
/** After a longer gap the family may have halted or turned, so they are located afresh. */
const MAX_PREDICTION_S = 9;
/** A longer jump relocates the tracker without waiting for a second fix. */
const MAX_OUTLIER_M = 70;
/** The track is lost when the estimate is this many sigmas from where the route passes the fix. */
const LOST_TRACK_SIGMAS = 3.5;

/** A hidden Markov model of the family's distance along the route. See docs/guidance.md. */
export interface Tracker {
  /** In descending order of weight; never empty. */
  hypotheses: Hypothesis[];
  estimate: RouteEstimate;
  /** The last fix that updated the hypotheses. */
  fix: Fix;
  pace: Pace;
  roughness: number;
  wasLastFixOutlier: boolean;
}

/** Locates the family, probably at or just after `expectedProgressM`. */
export function startTracker(
  context: TrackingContext,
  fix: Fix,
  expectedProgressM: number,
): Tracker {
  const hypotheses = initializeHypotheses(context, fix, {
    lastProgressM: expectedProgressM,
    direction: 1,
    minTravelM: 0,
    maxTravelM: PROGRESS_SAVE_INTERVAL_M,
  });
  return {
    hypotheses,
    estimate: estimateProgress(hypotheses),
    fix,
    pace: INITIAL_PACE,
    roughness: 1,
    wasLastFixOutlier: false,
  };
}

function getElapsedS(tracker: Tracker, fix: Fix): number {
  return (fix.timeMs - tracker.fix.timeMs) / 1000;
}

function relocateTracker(context: TrackingContext, tracker: Tracker, fix: Fix): Tracker {
  const displacementM = measurePointDistance(tracker.fix.point, fix.point);
  const hypotheses = initializeHypotheses(context, fix, {
    lastProgressM: tracker.estimate.progressM,
    direction: tracker.hypotheses[0].direction,
    minTravelM: displacementM,
    maxTravelM: Math.max(displacementM, getSpeedMps(tracker.pace) * getElapsedS(tracker, fix)),
  });
  return { ...tracker, hypotheses, estimate: estimateProgress(hypotheses), fix };
}

function hasLostTrack(
  { route, passes }: TrackingContext,
  estimate: RouteEstimate,
  fix: Fix,
): boolean {
  const errorM = measurePointDistance(fix.point, getPointAt(route, estimate.progressM));
  const toleranceM = LOST_TRACK_SIGMAS * fix.driftSigmaM;
  const isAbreast = passes.some(
    ({ atRouteM }) => Math.abs(atRouteM - estimate.progressM) < toleranceM,
  );
  return !isAbreast && errorM - passes[0].offsetM > toleranceM;
}

function advanceTracker(context: TrackingContext, previous: Tracker, fix: Fix): Tracker {
  const elapsedS = getElapsedS(previous, fix);
  const noise = modelGpsNoise(fix, elapsedS, previous.roughness);
  const changes = listCourseChanges(context, previous.hypotheses[0], previous.fix, elapsedS);
  const { hypotheses, squaredError } = advanceHypotheses(
    context.grid,
    [...previous.hypotheses, ...changes],
    { point: fix.point, elapsedS, noise, steps: listSteps(previous.pace, elapsedS) },
  );
  const tracker = {
    ...previous,
    roughness: learnRoughness(previous.roughness, noise, squaredError),
    wasLastFixOutlier: isOutlier(noise, squaredError),
  };

  // One outlier is ignored. A second in a row means that the family really has moved.
  if (tracker.wasLastFixOutlier) {
    const isJump = previous.wasLastFixOutlier || squaredError > MAX_OUTLIER_M ** 2;
    return isJump ? relocateTracker(context, tracker, fix) : tracker;
  }
  const estimate = estimateProgress(hypotheses);
  return hasLostTrack(context, estimate, fix)
    ? relocateTracker(context, tracker, fix)
    : { ...tracker, hypotheses, estimate, fix };
}

export function updateTracker(context: TrackingContext, previous: Tracker, fix: Fix): Tracker {
  const elapsedS = getElapsedS(previous, fix);
  if (Math.abs(elapsedS) < MIN_PREDICTION_S) return previous;
  const canPredict =
    elapsedS > 0 && elapsedS <= MAX_PREDICTION_S && !previous.pace.isFasterThanWalking;
  const tracker = canPredict
    ? advanceTracker(context, previous, fix)
    : relocateTracker(context, previous, fix);
  const { pace, estimate, roughness } = tracker;
  return {
    ...tracker,
    pace: updatePace(pace, tracker.fix, estimate.walkingProbability, roughness),
  };
}
