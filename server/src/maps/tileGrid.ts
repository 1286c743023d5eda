import { clamp } from '@glimmerlane/core/geo/plane';
import type { Bounds, LngLat } from '@glimmerlane/core/model/geometry';

export interface TileCoordinates {
  z: number;
  x: number;
  y: number;
}

function findTile([lng, lat]: LngLat, z: number): TileCoordinates {
  const tileCount = 2 ** z;
  const toIndex = (fraction: number): number =>
    clamp(Math.floor(fraction * tileCount), 0, tileCount - 1);
  const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180));
  return { z, x: toIndex(lng / 360 + 0.5), y: toIndex(0.5 - mercatorY / (2 * Math.PI)) };
}

function listBoxTiles([west, south, east, north]: Bounds, z: number): TileCoordinates[] {
  const first = findTile([west, north], z);
  const last = findTile([east, south], z);
  const tiles = [];
  for (let x = first.x; x <= last.x; x++) {
    for (let y = first.y; y <= last.y; y++) tiles.push({ z, x, y });
  }
  return tiles;
}

/** Each tile at zoom `z` that meets any of `boxes`, once. */
export function listTiles(boxes: Bounds[], z: number): TileCoordinates[] {
  const tiles = boxes.flatMap(box => listBoxTiles(box, z));
  return [...new Map(tiles.map(tile => [`${tile.x}/${tile.y}`, tile])).values()];
}
