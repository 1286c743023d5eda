import { clamp } from '../../geo/plane';
import type { Fix } from '../fix';

/** GPS error is mostly a slow drift, with about this correlation time at a roughness of 1. */
const DRIFT_CORRELATION_S = 50;
/** The grid's own rounding counts as jitter. */
const MIN_JITTER_VARIANCE = 0.15;
const MIN_ROUGHNESS = 0.2;
const MAX_ROUGHNESS = 50;
const ROUGHNESS_LEARNING_RATE = 0.04;
/** A squared error of this many times its expected size is not explained by drift and jitter. */
const OUTLIER_ERROR_RATIO = 10;

/** How a fix's error on each axis relates to the last fix's: a one-dimensional Kalman filter. */
export interface GpsNoise {
  /** The fraction of the last drift that remains. */
  driftDecay: number;
  /** The variance of the error that the last drift does not predict. */
  residualVariance: number;
  /** The fraction of that error that is new drift. The rest is jitter, which the next fix forgets. */
  driftGain: number;
}

/**
 * `roughness` is how much this phone's error changes between fixes. Below 1 the drift is slower, as
 * when the phone smooths its positions; above 1 the fixes jitter as well.
 */
export function modelGpsNoise(fix: Fix, elapsedS: number, roughness: number): GpsNoise {
  const totalVariance = fix.driftSigmaM ** 2;
  const driftDecay = Math.exp((-elapsedS * Math.min(roughness, 1)) / DRIFT_CORRELATION_S);
  const newDriftVariance = totalVariance * (1 - driftDecay ** 2);
  const jitterVariance =
    MIN_JITTER_VARIANCE + (Math.max(roughness - 1, 0) * totalVariance) / DRIFT_CORRELATION_S;
  // The filter's steady-state variance.
  const driftVariance =
    (newDriftVariance + Math.sqrt(newDriftVariance * (newDriftVariance + 4 * jitterVariance))) / 2;
  const residualVariance = driftVariance + jitterVariance;
  return { driftDecay, residualVariance, driftGain: driftVariance / residualVariance };
}

function getErrorRatio({ residualVariance }: GpsNoise, squaredError: number): number {
  return squaredError / (2 * residualVariance);
}

export function isOutlier(noise: GpsNoise, squaredError: number): boolean {
  return getErrorRatio(noise, squaredError) > OUTLIER_ERROR_RATIO;
}

/** Rises while errors exceed their expected size, and falls otherwise. */
export function learnRoughness(roughness: number, noise: GpsNoise, squaredError: number): number {
  const errorRatio = Math.min(getErrorRatio(noise, squaredError), OUTLIER_ERROR_RATIO);
  const factor = Math.exp(ROUGHNESS_LEARNING_RATE * (errorRatio - 1));
  return clamp(roughness * factor, MIN_ROUGHNESS, MAX_ROUGHNESS);
}
