import type { Bounds, LngLat } from '@glimmerlane/core/model/geometry';
import type { MapCamera } from '../../../device/map/MapView';
import { getWorldSizePx, offsetPosition } from './mercator';

/** The edges of a map that cards and sheets cover, in points. */
export interface MapPadding {
  top: number;
  bottom: number;
  left?: number;
  right?: number;
}

export interface MapFrame extends Required<MapPadding> {
  width: number;
  height: number;
}

/** The part of a frame inside its padding. The offsets lead from the frame's centre to its own. */
export interface UncoveredArea {
  width: number;
  height: number;
  offsetX: number;
  offsetY: number;
}

export interface Viewport {
  /** The centre of the uncovered area. */
  centre: LngLat;
  zoom: number;
  /** Of the whole frame. */
  bounds: Bounds;
}

const MIN_UNCOVERED_SIZE_PX = 150;

export function getUncoveredArea(frame: MapFrame): UncoveredArea {
  return {
    width: Math.max(MIN_UNCOVERED_SIZE_PX, frame.width - frame.left - frame.right),
    height: Math.max(MIN_UNCOVERED_SIZE_PX, frame.height - frame.top - frame.bottom),
    offsetX: (frame.left - frame.right) / 2,
    offsetY: (frame.top - frame.bottom) / 2,
  };
}

/** The bounds are always valid for the API, also across the antimeridian or round the world. */
export function computeViewport({ centre, zoom }: MapCamera, frame: MapFrame): Viewport {
  const { offsetX, offsetY } = getUncoveredArea(frame);
  const [west, south] = offsetPosition(centre, -frame.width / 2, frame.height / 2, zoom);
  const [east, north] = offsetPosition(centre, frame.width / 2, -frame.height / 2, zoom);
  const showsAllLongitudes = frame.width >= getWorldSizePx(zoom) - 1;
  return {
    zoom,
    centre: offsetPosition(centre, offsetX, offsetY, zoom),
    bounds: showsAllLongitudes ? [-180, south, 180, north] : [west, south, east, north],
  };
}
