import { measureLine } from '../geo/measuredLine';
import type { MeasuredLine } from '../geo/measuredLine';
import { clamp, findNearestFraction, interpolatePoint, measurePointDistance } from '../geo/plane';
import { measureDistanceM, toLatLng, toLngLat } from '../geo/projection';
import type { StopSnap } from '../model/draft';
import type { LngLat } from '../model/geometry';
import { LIMITS } from '../model/limits';
import type { Stop } from '../model/stop';
import type { PlannedRoute } from '../routing/plannedRoute';

/** A radius must extend this far past the route, to cover the opposite pavement. */
const REACH_MARGIN_M = 10;

function measureDistanceToLineM({ projection, points }: MeasuredLine, position: LngLat): number {
  const point = projection.project(position);
  let distanceM = Infinity;
  for (let index = 1; index < points.length; index++) {
    const start = points[index - 1];
    const end = points[index];
    const nearestPoint = interpolatePoint(start, end, findNearestFraction(point, start, end));
    distanceM = Math.min(distanceM, measurePointDistance(point, nearestPoint));
  }
  return distanceM;
}

export function measureStopSnaps(plan: PlannedRoute): StopSnap[] {
  const line = measureLine(plan.coordinates);
  return plan.stops.map(({ stopId, pinPosition, streetPosition }) => ({
    stopId,
    streetLocation: toLatLng(streetPosition),
    distanceToRouteM: measureDistanceToLineM(line, pinPosition),
    widenedFromRadiusM: null,
  }));
}

/** The stop's radius, widened if a walker on its street would otherwise miss it. */
export function computeReachingRadiusM(stop: Stop, { streetLocation }: StopSnap): number {
  const distanceM = measureDistanceM(toLngLat(stop.location), toLngLat(streetLocation));
  return clamp(Math.ceil(distanceM + REACH_MARGIN_M), stop.radiusM, LIMITS.maxRadiusM);
}
