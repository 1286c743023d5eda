import { clamp } from '../geo/plane';
import { toLngLat } from '../geo/projection';
import type { Point, Projection } from '../geo/projection';
import type { PositionReading } from '../model/position';

/** A phone's accuracy is the radius that holds 68% of its fixes: 1.5 sigmas on each axis. */
const ACCURACY_SIGMAS = 1.5;
/** However good the signal, a pavement is not the mapped centre line. */
const MIN_DRIFT_SIGMA_M = 4;
const SIGMA_SMOOTHING_RATE = 0.1;
/** The smoothed sigma stays within this factor of the reported one. */
const MAX_SIGMA_LAG_FACTOR = 1.4;

/** A reading that the engine accepted. */
export interface Fix extends PositionReading {
  /** In the route's projection. */
  point: Point;
  /** The standard deviation of the position's error on each axis. */
  driftSigmaM: number;
}

export function createFix(
  projection: Projection,
  reading: PositionReading,
  previousFix: Fix | null,
): Fix {
  const reportedM = reading.accuracyM / ACCURACY_SIGMAS;
  const previousM = previousFix?.driftSigmaM ?? reportedM;
  const smoothedM = clamp(
    previousM + SIGMA_SMOOTHING_RATE * (reportedM - previousM),
    reportedM / MAX_SIGMA_LAG_FACTOR,
    reportedM * MAX_SIGMA_LAG_FACTOR,
  );
  return {
    ...reading,
    point: projection.project(toLngLat(reading)),
    driftSigmaM: Math.max(smoothedM, MIN_DRIFT_SIGMA_M),
  };
}

/** A distance that widens as the signal worsens. */
export interface Tolerance {
  baseM: number;
  sigmaCount: number;
}

export function getToleranceM({ baseM, sigmaCount }: Tolerance, fix: Fix): number {
  return baseM + sigmaCount * fix.driftSigmaM;
}
