import type { LatLng, LngLat } from '../model/geometry';

export const METRES_PER_DEGREE = (6371008.8 * Math.PI) / 180;

/** Metres east and north of a projection's origin. */
export type Point = [x: number, y: number];

export interface Projection {
  project(position: LngLat): Point;
  unproject(point: Point): LngLat;
}

export function toLngLat({ lng, lat }: LatLng): LngLat {
  return [lng, lat];
}

export function toLatLng([lng, lat]: LngLat): LatLng {
  return { lat, lng };
}

export function getMetresPerLongitudeDegree(latitude: number): number {
  return METRES_PER_DEGREE * Math.cos((latitude * Math.PI) / 180);
}

/** An equirectangular projection, accurate over the few kilometres that a trail spans. */
export function createProjection([originLng, originLat]: LngLat): Projection {
  const metresPerLng = getMetresPerLongitudeDegree(originLat);
  return {
    project: ([lng, lat]) => [
      (lng - originLng) * metresPerLng,
      (lat - originLat) * METRES_PER_DEGREE,
    ],
    unproject: ([x, y]) => [originLng + x / metresPerLng, originLat + y / METRES_PER_DEGREE],
  };
}

export function measureDistanceM(from: LngLat, to: LngLat): number {
  const eastM = (to[0] - from[0]) * getMetresPerLongitudeDegree((from[1] + to[1]) / 2);
  return Math.hypot(eastM, (to[1] - from[1]) * METRES_PER_DEGREE);
}

/** Rounds to OpenStreetMap's precision, about a centimetre. */
export function roundPosition([lng, lat]: LngLat): LngLat {
  return [Math.round(lng * 1e7) / 1e7, Math.round(lat * 1e7) / 1e7];
}
