import type { Point } from './projection';

export function clamp(value: number, min: number, max: number): number {
  return Math.min(max, Math.max(min, value));
}

export function measurePointDistance(from: Point, to: Point): number {
  const deltaX = to[0] - from[0];
  const deltaY = to[1] - from[1];
  // Math.hypot is several times slower, and the router calls this for every edge.
  return Math.sqrt(deltaX * deltaX + deltaY * deltaY);
}

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** The fraction along the segment `start`-`end` that lies nearest to `point`. */
export function findNearestFraction(point: Point, start: Point, end: Point): number {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  if (squaredLength === 0) return 0;
  const dotProduct = (point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY;
  return clamp(dotProduct / squaredLength, 0, 1);
}

/** Degrees clockwise from north, in [0, 360). */
export function measureBearing(from: Point, to: Point): number {
  return ((Math.atan2(to[0] - from[0], to[1] - from[1]) * 180) / Math.PI + 360) % 360;
}

/** Degrees in [-180, 180); positive is a turn to the right. */
export function measureTurnAngle(fromBearing: number, toBearing: number): number {
  return ((toBearing - fromBearing + 540) % 360) - 180;
}
