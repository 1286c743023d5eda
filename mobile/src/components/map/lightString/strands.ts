import { measurePointDistance } from '@glimmerlane/core/geo/plane';
import type { Point } from '@glimmerlane/core/geo/projection';
import KDBush from 'kdbush';

/** A position on the route, with the unit vector that points to the walker's left. */
export interface RouteSample {
  point: Point;
  normal: Point;
}

/** These are fractions of the spacing between samples. */
const SEARCH_RADIUS = 0.6;
const MAX_LATERAL_DISTANCE = 0.2;

/** The cosine of the widest angle at which two passes count as sharing a street. */
const MIN_ALIGNMENT = 0.7;

function computeDotProduct(first: Point, second: Point): number {
  return first[0] * second[0] + first[1] * second[1];
}

function measureLateralDistance(sample: RouteSample, [x, y]: Point): number {
  return Math.abs(computeDotProduct(sample.normal, [x - sample.point[0], y - sample.point[1]]));
}

/** The left normal of the direction `from`-`to`; null if the two points coincide. */
export function computeLeftNormal(from: Point, to: Point): Point | null {
  const length = measurePointDistance(from, to);
  return length < 1e-6 ? null : [(from[1] - to[1]) / length, (to[0] - from[0]) / length];
}

/**
 * The side of the street that the string takes at each sample: 1 for the left, -1 for the right,
 * and 0 where the street is walked once. Values in between ease from one to another.
 */
export function findStrandSides(samples: RouteSample[], spacing: number): number[] {
  const spatialIndex = new KDBush(samples.length);
  for (const { point } of samples) spatialIndex.add(...point);
  spatialIndex.finish();

  const sides = samples.map((sample, index) => {
    for (const otherIndex of spatialIndex.within(...sample.point, spacing * SEARCH_RADIUS)) {
      const other = samples[otherIndex];
      if (otherIndex === index) continue;
      if (measureLateralDistance(sample, other.point) > spacing * MAX_LATERAL_DISTANCE) continue;
      const alignment = computeDotProduct(sample.normal, other.normal);
      if (alignment < -MIN_ALIGNMENT) return 1;
      if (alignment > MIN_ALIGNMENT) return index < otherIndex ? 1 : -1;
    }
    return 0;
  });

  return sides.map(
    (side, index) => side || ((sides[index - 1] ?? 0) + (sides[index + 1] ?? 0)) / 2,
  );
}
