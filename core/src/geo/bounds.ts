import type { Bounds, LngLat } from '../model/geometry';
import { clamp } from './plane';
import { getMetresPerLongitudeDegree, METRES_PER_DEGREE } from './projection';

export function computeBounds(positions: LngLat[]): Bounds {
  const bounds: Bounds = [Infinity, Infinity, -Infinity, -Infinity];
  for (const [lng, lat] of positions) {
    bounds[0] = Math.min(bounds[0], lng);
    bounds[1] = Math.min(bounds[1], lat);
    bounds[2] = Math.max(bounds[2], lng);
    bounds[3] = Math.max(bounds[3], lat);
  }
  return bounds;
}

export function expandBounds([west, south, east, north]: Bounds, marginM: number): Bounds {
  const latMargin = marginM / METRES_PER_DEGREE;
  const lngMargin = marginM / getMetresPerLongitudeDegree((south + north) / 2);
  return [
    clamp(west - lngMargin, -180, 180),
    clamp(south - latMargin, -90, 90),
    clamp(east + lngMargin, -180, 180),
    clamp(north + latMargin, -90, 90),
  ];
}

export function getBoundsCentre([west, south, east, north]: Bounds): LngLat {
  return [(west + east) / 2, (south + north) / 2];
}

export function isInsideBounds([lng, lat]: LngLat, [west, south, east, north]: Bounds): boolean {
  const isInsideLongitudes = west <= east ? lng >= west && lng <= east : lng >= west || lng <= east;
  return isInsideLongitudes && lat >= south && lat <= north;
}
