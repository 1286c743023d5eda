/** 3 km/h: a five-year-old's pace. */
const FAMILY_METRES_PER_MINUTE = 50;
const MINUTES_PER_STOP = 2;
const ROUNDING_MINUTES = 5;

/** How long a family takes, with time to look at each display. Rounded up to five minutes. */
export function estimateWalkDurationMs(lengthM: number, stopCount: number): number {
  const minutes = lengthM / FAMILY_METRES_PER_MINUTE + stopCount * MINUTES_PER_STOP;
  return Math.ceil(minutes / ROUNDING_MINUTES) * ROUNDING_MINUTES * 60_000;
}
