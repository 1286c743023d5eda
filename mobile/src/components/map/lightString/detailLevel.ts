import type { Bounds } from '@glimmerlane/core/model/geometry';
import type { MapCamera } from '../../../device/map/MapView';
import { projectToPixel, unprojectPixel } from '../camera/mercator';
import { FOLLOW_ZOOM } from '../camera/walkTargets';

/** What the string's geometry depends on, apart from the route. */
export interface DetailLevel {
  zoom: number;
  /** Bulbs outside are left out. Null keeps the whole route. */
  clipBounds: Bounds | null;
}

/** Half-zoom levels keep the spacing on screen within 19% of its target. */
const LEVELS_PER_ZOOM = 2;
const CLIP_GRID_PX = 2048;

/**
 * Up to the zoom that follows a walker the whole route is built, so no fix changes the level.
 * Closer in, where a long route would have thousands more bulbs, only those near the view are.
 */
export function getDetailLevel(camera: MapCamera): DetailLevel {
  const zoom = Math.round(camera.zoom * LEVELS_PER_ZOOM) / LEVELS_PER_ZOOM;
  if (zoom <= FOLLOW_ZOOM) return { zoom, clipBounds: null };

  const [x, y] = projectToPixel(camera.centre, zoom).map(
    pixel => Math.round(pixel / CLIP_GRID_PX) * CLIP_GRID_PX,
  );
  const southWest = unprojectPixel([x - CLIP_GRID_PX, y + CLIP_GRID_PX], zoom);
  const northEast = unprojectPixel([x + CLIP_GRID_PX, y - CLIP_GRID_PX], zoom);
  return { zoom, clipBounds: [...southWest, ...northEast] };
}

export function isSameDetailLevel(first: DetailLevel, second: DetailLevel): boolean {
  return first.zoom === second.zoom && first.clipBounds?.join() === second.clipBounds?.join();
}
