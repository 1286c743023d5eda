import { clamp } from '../../geo/plane';
import type { Fix } from '../fix';

/** GPS error is mostly a slow drift, with about this correlation time. */
const DRIFT_CORRELATION_S = 50;
export const MIN_JITTER_VARIANCE = 0.15;
const JITTER_LEARNING_RATE = 0.02;
/** A squared error of this many times its variance is not explained by drift and jitter. */
const OUTLIER_ERROR_RATIO = 20;

/** How a fix's error on each axis relates to the last fix's: a one-dimensional Kalman filter. */
export interface GpsNoise {
  /** The share of the last drift that remains. */
  driftDecay: number;
  /** The variance of the error that the last drift does not predict. */
  residualVariance: number;
  /** The share of that error that is new drift. The rest is jitter. */
  driftGain: number;
}

/** `jitterVariance` is that of the error that is independent from fix to fix. */
export function modelGpsNoise(fix: Fix, elapsedS: number, jitterVariance: number): GpsNoise {
  const driftDecay = Math.exp(-elapsedS / DRIFT_CORRELATION_S);
  const newDriftVariance = fix.driftSigmaM ** 2 * (1 - driftDecay ** 2);
  // The filter's steady-state variance.
  const driftVariance =
    (newDriftVariance + Math.sqrt(newDriftVariance * (newDriftVariance + 4 * jitterVariance))) / 2;
  const residualVariance = driftVariance + jitterVariance;
  return { driftDecay, residualVariance, driftGain: driftVariance / residualVariance };
}

export function isOutlier({ residualVariance }: GpsNoise, squaredError: number): boolean {
  return squaredError > OUTLIER_ERROR_RATIO * residualVariance;
}

/** Jitter differs by phone, so it rises while errors exceed their expected size, and falls otherwise. */
export function learnJitterVariance(
  jitterVariance: number,
  { residualVariance }: GpsNoise,
  squaredError: number,
  fix: Fix,
): number {
  const excess =
    Math.min(squaredError, OUTLIER_ERROR_RATIO * residualVariance) - 2 * residualVariance;
  return clamp(
    jitterVariance + JITTER_LEARNING_RATE * excess,
    MIN_JITTER_VARIANCE,
    fix.driftSigmaM ** 2,
  );
}
