import { clamp } from '@glimmerlane/core/geo/plane';
import type { Bounds, LngLat } from '@glimmerlane/core/model/geometry';
import type { MapCamera } from '../../../device/map/MapView';
import { projectToPixel, unprojectPixel, wrapPosition } from './mercator';
import { getUncoveredArea } from './viewport';
import type { MapFrame } from './viewport';

/** What to show in the uncovered area of a map. */
export interface CameraTarget {
  bounds: Bounds;
  maxZoom: number;
  /** The camera shifts towards this position, as far as keeps the centre of `bounds` in view. */
  lookAhead?: LngLat;
  verticalMarginPx?: number;
}

/** Leaves room for a marker on the edge of the bounds. */
const FIT_MARGIN_PX = { x: 28, y: 42 };
const LOOK_AHEAD_MARGIN_PX = 44;

export function createPointTarget(centre: LngLat, zoom: number): CameraTarget {
  return { bounds: [...centre, ...centre], maxZoom: zoom };
}

export function computeCamera(target: CameraTarget, frame: MapFrame, minZoom: number): MapCamera {
  const area = getUncoveredArea(frame);
  const [west, south, east, north] = target.bounds;
  const [left, top] = projectToPixel([west, north], 0);
  const [right, bottom] = projectToPixel([east < west ? east + 360 : east, south], 0);
  const scale = Math.min(
    (area.width - 2 * FIT_MARGIN_PX.x) / (right - left),
    (area.height - 2 * (target.verticalMarginPx ?? FIT_MARGIN_PX.y)) / (bottom - top),
  );
  const zoom = clamp(Math.log2(scale), minZoom, target.maxZoom);
  const x = ((left + right) / 2) * 2 ** zoom;
  const y = ((top + bottom) / 2) * 2 ** zoom;

  const [aheadX, aheadY] = target.lookAhead ? projectToPixel(target.lookAhead, zoom) : [x, y];
  const maxShiftX = area.width / 2 - LOOK_AHEAD_MARGIN_PX;
  const maxShiftY = area.height / 2 - LOOK_AHEAD_MARGIN_PX;
  const shiftX = clamp((aheadX - x) / 2, -maxShiftX, maxShiftX);
  const shiftY = clamp((aheadY - y) / 2, -maxShiftY, maxShiftY);

  const centre = unprojectPixel([x + shiftX - area.offsetX, y + shiftY - area.offsetY], zoom);
  return { centre: wrapPosition(centre), zoom };
}
