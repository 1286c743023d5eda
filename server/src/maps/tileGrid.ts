import { clamp } from '@glimmerlane/core/geo/plane';
import type { Bounds, LngLat } from '@glimmerlane/core/model/geometry';

export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

export function findTile([lng, lat]: LngLat, z: number): TileCoordinates {
  const tileCount = 2 ** z;
  const toIndex = (fraction: number): number =>
    clamp(Math.floor(fraction * tileCount), 0, tileCount - 1);
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { z, x: toIndex(lng / 360 + 0.5), y: toIndex(0.5 - mercatorY / (2 * Math.PI)) };
}

export function listTiles([west, south, east, north]: Bounds, z: number): TileCoordinates[] {
  const first = findTile([west, north], z);
  const last = findTile([east, south], z);
  const tiles = [];
  for (let x = first.x; x <= last.x; x++) {
    for (let y = first.y; y <= last.y; y++) tiles.push({ z, x, y });
  }
  return tiles;
}
