import { clamp, measurePointDistance } from '@glimmerlane/core/geo/plane';
import { getMetresPerLongitudeDegree } from '@glimmerlane/core/geo/projection';
import type { LngLat } from '@glimmerlane/core/model/geometry';

/** Right of and below the world's north-west corner, at one zoom. */
export type WorldPixel = [x: number, y: number];

const TILE_SIZE_PX = 512;
const MAX_LATITUDE = 85.051;

export function getWorldSizePx(zoom: number): number {
  return TILE_SIZE_PX * 2 ** zoom;
}

export function getMetresPerPixel(latitude: number, zoom: number): number {
  return (360 * getMetresPerLongitudeDegree(latitude)) / getWorldSizePx(zoom);
}

export function projectToPixel([lng, lat]: LngLat, zoom: number): WorldPixel {
  const latitudeRadians = (clamp(lat, -MAX_LATITUDE, MAX_LATITUDE) * Math.PI) / 180;
  const y = 0.5 - Math.asinh(Math.tan(latitudeRadians)) / (2 * Math.PI);
  return [(lng / 360 + 0.5) * getWorldSizePx(zoom), y * getWorldSizePx(zoom)];
}

/** The longitude is not wrapped. */
export function unprojectPixel([x, y]: WorldPixel, zoom: number): LngLat {
  const latitudeRadians = Math.atan(Math.sinh(Math.PI * (1 - (2 * y) / getWorldSizePx(zoom))));
  return [(x / getWorldSizePx(zoom) - 0.5) * 360, (latitudeRadians * 180) / Math.PI];
}

export function wrapPosition([lng, lat]: LngLat): LngLat {
  return [lng - 360 * Math.round(lng / 360), lat];
}

export function offsetPosition(
  position: LngLat,
  rightPx: number,
  downPx: number,
  zoom: number,
): LngLat {
  const [x, y] = projectToPixel(position, zoom);
  return wrapPosition(unprojectPixel([x + rightPx, y + downPx], zoom));
}

export function measureDistancePx(from: LngLat, to: LngLat, zoom: number): number {
  return measurePointDistance(projectToPixel(from, zoom), projectToPixel(to, zoom));
}
