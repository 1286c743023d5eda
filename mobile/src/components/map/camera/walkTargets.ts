import { computeBounds } from '@glimmerlane/core/geo/bounds';
import { getPointAt, sliceLine } from '@glimmerlane/core/geo/measuredLine';
import type { MeasuredLine } from '@glimmerlane/core/geo/measuredLine';
import { toLngLat } from '@glimmerlane/core/geo/projection';
import type { LatLng, LngLat } from '@glimmerlane/core/model/geometry';
import type { TrailDetail } from '@glimmerlane/core/model/trail';
import { createPointTarget } from './cameraTarget';
import type { CameraTarget } from './cameraTarget';

/** A phone shows about 150 m across, at British latitudes. */
export const FOLLOW_ZOOM = 17;
const LOOK_AHEAD_M = 60;

/** Frames a trail's route and all of its stops. */
export function createTrailTarget({
  routeGeometry,
  stops,
}: Pick<TrailDetail, 'routeGeometry' | 'stops'>): CameraTarget {
  const positions = [...routeGeometry.coordinates, ...stops.map(stop => toLngLat(stop.location))];
  return { bounds: computeBounds(positions), maxZoom: FOLLOW_ZOOM };
}

/** Frames a leg and the stop that it leads to, for a walker with no position. */
export function createLegTarget(
  route: MeasuredLine,
  startM: number,
  endM: number,
  stopLocation: LatLng,
): CameraTarget {
  const leg = sliceLine(route, startM, Math.max(startM, endM)).map(route.projection.unproject);
  return { bounds: computeBounds([...leg, toLngLat(stopLocation)]), maxZoom: FOLLOW_ZOOM };
}

/** Keeps the walker in view with the way ahead: the detour's end, or the route's next stretch. */
export function createFollowTarget(
  route: MeasuredLine,
  progressM: number,
  position: LatLng,
  detour: LngLat[] | null,
): CameraTarget {
  const routeAhead = route.projection.unproject(getPointAt(route, progressM + LOOK_AHEAD_M));
  return {
    ...createPointTarget(toLngLat(position), FOLLOW_ZOOM),
    lookAhead: detour?.at(-1) ?? routeAhead,
  };
}
