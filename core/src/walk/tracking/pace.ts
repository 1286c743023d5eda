import { measurePointDistance } from '../../geo/plane';
import type { Fix } from '../fix';
import { modelGpsNoise } from './gpsNoise';

const MIN_PACE_MPS = 0.4;
const MAX_PACE_MPS = 2.8;
const PACE_MEMORY_S = 300;
const SAMPLE_DURATION_S = 12;
const MIN_SAMPLING_PROBABILITY = 0.3;
/** The variance gained for each metre walked: always, and extra until the pace is known. */
const STEP_VARIANCE = 0.4;
const UNKNOWN_PACE_VARIANCE = 0.8;
const STEP_SIGMA_COUNT = 2.2;

/** The family's recent walking, with older seconds counting for less. */
export interface Pace {
  distanceM: number;
  durationS: number;
  /** The start of the interval of continuous walking that is being timed. */
  sampleStart: Fix | null;
  /** The last sample was too fast for walking: they are running, cycling or driving. */
  isFasterThanWalking: boolean;
}

/** A prior at a family's usual pace, which measured samples soon outweigh. */
export const INITIAL_PACE: Pace = {
  distanceM: 8,
  durationS: 8,
  sampleStart: null,
  isFasterThanWalking: false,
};

/** A distance that a walking family may cover between two fixes. */
export interface Step {
  lengthM: number;
  probability: number;
}

export function getSpeedMps({ distanceM, durationS }: Pace): number {
  return Math.max(distanceM / durationS, MIN_PACE_MPS);
}

/** Times the fixes themselves. Timing the estimate would let a wrong pace confirm itself. */
export function updatePace(
  pace: Pace,
  fix: Fix,
  walkingProbability: number,
  roughness: number,
): Pace {
  if (!pace.sampleStart) return { ...pace, sampleStart: fix };
  const durationS = (fix.timeMs - pace.sampleStart.timeMs) / 1000;
  const distanceM = measurePointDistance(pace.sampleStart.point, fix.point);
  // A gap in the fixes, or a clock set back, invalidates the sample.
  if (durationS < 0 || durationS > 2 * SAMPLE_DURATION_S) return { ...pace, sampleStart: fix };
  if (distanceM > MAX_PACE_MPS * Math.max(durationS, SAMPLE_DURATION_S)) {
    return { ...pace, sampleStart: fix, isFasterThanWalking: true };
  }
  if (walkingProbability < MIN_SAMPLING_PROBABILITY && !pace.isFasterThanWalking) {
    return { ...pace, sampleStart: fix };
  }
  if (durationS < SAMPLE_DURATION_S) return pace;

  // Sideways drift lengthens the measured distance, which would make slow walkers seem faster.
  const { residualVariance } = modelGpsNoise(fix, durationS, roughness);
  const walkedM = Math.sqrt(Math.max(0, distanceM ** 2 - residualVariance));
  const decay = Math.exp(-durationS / PACE_MEMORY_S);
  return {
    distanceM: pace.distanceM * decay + walkedM,
    durationS: pace.durationS * decay + durationS,
    sampleStart: fix,
    isFasterThanWalking: false,
  };
}

/** A normal distribution around the family's pace, in whole metres. */
export function listSteps(pace: Pace, elapsedS: number): Step[] {
  const meanM = getSpeedMps(pace) * elapsedS;
  const paceVariance = (UNKNOWN_PACE_VARIANCE * INITIAL_PACE.durationS) / pace.durationS;
  const sigmaM = Math.sqrt((STEP_VARIANCE + paceVariance) * meanM);
  const minM = Math.max(0, Math.round(meanM - STEP_SIGMA_COUNT * sigmaM));
  const maxM = Math.round(meanM + STEP_SIGMA_COUNT * sigmaM);
  const densities = Array.from({ length: maxM - minM + 1 }, (_, index) =>
    Math.exp(-(((minM + index - meanM) / sigmaM) ** 2) / 2),
  );
  const totalDensity = densities.reduce((sum, density) => sum + density, 0);
  return densities.map((density, index) => ({
    lengthM: minM + index,
    probability: density / totalDensity,
  }));
}
