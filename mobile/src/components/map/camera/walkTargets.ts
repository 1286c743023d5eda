import { computeBounds } from '@glimmerlane/core/geo/bounds';
import { getPositionAt, sliceLine } from '@glimmerlane/core/geo/measuredLine';
import type { MeasuredLine } from '@glimmerlane/core/geo/measuredLine';
import { toLngLat } from '@glimmerlane/core/geo/projection';
import type { LatLng, LngLat } from '@glimmerlane/core/model/geometry';
import { PACK_TILE_ZOOM } from '@glimmerlane/core/model/tiles';
import type { TrailDetail } from '@glimmerlane/core/model/trail';
import { computeCamera, createPointTarget } from './cameraTarget';
import type { CameraTarget } from './cameraTarget';
import { offsetPosition } from './mercator';

/** A phone shows about 150 m across, at British latitudes. */
export const FOLLOW_ZOOM = 17;
const LOOK_AHEAD_M = 60;
const STOP_APPROACH_M = 140;
const NEXT_PIN_HEIGHT_PX = 56;
/** What the Walk screen leaves uncovered on the smallest phone. */
const SMALL_PHONE_FRAME = { width: 320, height: 200, top: 0, bottom: 0, left: 0, right: 0 };

/** The part of `route` from the walker to the next stop. */
interface Leg {
  route: MeasuredLine;
  startM: number;
  endM: number;
}

/** Frames a trail's route and all of its stops. */
export function createTrailTarget({
  routeGeometry,
  stops,
}: Pick<TrailDetail, 'routeGeometry' | 'stops'>): CameraTarget {
  const positions = [...routeGeometry.coordinates, ...stops.map(stop => toLngLat(stop.location))];
  return { bounds: computeBounds(positions), maxZoom: FOLLOW_ZOOM };
}

/** The pack's tiles end here. Only a trail too large to fit at that zoom goes further out. */
export function getMinWalkZoom(trailTarget: CameraTarget): number {
  return Math.min(PACK_TILE_ZOOM.min, computeCamera(trailTarget, SMALL_PHONE_FRAME, 0).zoom);
}

/** Frames a leg and the pin of its stop, for a walker with no position. */
export function createLegTarget({ route, startM, endM }: Leg, stopLocation: LatLng): CameraTarget {
  const positions = sliceLine(route, startM, Math.max(startM, endM)).map(
    route.projection.unproject,
  );
  return {
    bounds: computeBounds([...positions, toLngLat(stopLocation)]),
    maxZoom: FOLLOW_ZOOM,
    verticalMarginPx: NEXT_PIN_HEIGHT_PX,
  };
}

function findLookAhead({ route, startM, endM }: Leg, stopLocation?: LatLng): LngLat {
  if (stopLocation && endM - startM < STOP_APPROACH_M) {
    return offsetPosition(toLngLat(stopLocation), 0, -NEXT_PIN_HEIGHT_PX / 2, FOLLOW_ZOOM);
  }
  return getPositionAt(route, startM + LOOK_AHEAD_M);
}

/** Keeps the walker in view with what is ahead: a detour's end, a near stop, or else the route. */
export function createFollowTarget(
  position: LatLng,
  leg: Leg,
  detour: LngLat[] | null,
  stopLocation?: LatLng,
): CameraTarget {
  return {
    ...createPointTarget(toLngLat(position), FOLLOW_ZOOM),
    lookAhead: detour?.at(-1) ?? findLookAhead(leg, stopLocation),
  };
}
