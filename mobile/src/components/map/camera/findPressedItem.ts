import type { LngLat } from '@glimmerlane/core/model/geometry';
import { measureDistancePx } from './mercator';

export interface MapPress {
  position: LngLat;
  zoom: number;
}

/** A marker is a 64-point target, whatever size it is drawn. */
const PRESS_RADIUS_PX = 32;

/** The item nearest to a press, if one is within `radiusPx` of it. */
export function findPressedItem<Item>(
  press: MapPress,
  items: Item[],
  getPosition: (item: Item) => LngLat,
  radiusPx = PRESS_RADIUS_PX,
): Item | null {
  let nearestItem: Item | null = null;
  let nearestDistancePx = radiusPx;
  for (const item of items) {
    const distancePx = measureDistancePx(press.position, getPosition(item), press.zoom);
    if (distancePx < nearestDistancePx) {
      nearestItem = item;
      nearestDistancePx = distancePx;
    }
  }
  return nearestItem;
}
