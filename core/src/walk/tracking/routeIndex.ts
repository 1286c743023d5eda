import Flatbush from 'flatbush';
import { measureBearingBetween, measureLine } from '../../geo/measuredLine';
import type { MeasuredLine } from '../../geo/measuredLine';
import { findNearestFraction, interpolatePoint, measurePointDistance } from '../../geo/plane';
import type { Point } from '../../geo/projection';
import type { LngLat } from '../../model/geometry';

const BEARING_WINDOW_M = 3;

/** A line with a spatial index of its segments, so that a look-up costs the same at any length. */
export interface IndexedLine extends MeasuredLine {
  segmentIndex: Flatbush;
}

/** A closest approach of a line to a point. A cul-de-sac, walked in and out, has two. */
export interface RoutePass {
  atRouteM: number;
  offsetM: number;
}

function removeRepeatedCoordinates(coordinates: LngLat[]): LngLat[] {
  const distinct = coordinates.filter(
    ([lng, lat], index) => lng !== coordinates[index - 1]?.[0] || lat !== coordinates[index - 1][1],
  );
  return distinct.length >= 2 ? distinct : coordinates;
}

export function indexLine(coordinates: LngLat[]): IndexedLine {
  const line = measureLine(removeRepeatedCoordinates(coordinates));
  const segmentIndex = new Flatbush(line.points.length - 1);
  for (let index = 1; index < line.points.length; index++) {
    const [startX, startY] = line.points[index - 1];
    const [endX, endY] = line.points[index];
    segmentIndex.add(
      Math.min(startX, endX),
      Math.min(startY, endY),
      Math.max(startX, endX),
      Math.max(startY, endY),
    );
  }
  segmentIndex.finish();
  return { ...line, segmentIndex };
}

/** Each local minimum of the distance from `point` to `line` within `radiusM`, nearest first. */
export function findPasses(line: IndexedLine, point: Point, radiusM: number): RoutePass[] {
  const { points, distancesM, segmentIndex } = line;
  const [x, y] = point;
  const passes: RoutePass[] = [];
  for (const index of segmentIndex.search(x - radiusM, y - radiusM, x + radiusM, y + radiusM)) {
    const start = points[index];
    const end = points[index + 1];
    const fraction = findNearestFraction(point, start, end);
    const isNearerBefore = fraction === 0 && index > 0;
    const isNearerAfter =
      fraction === 1 &&
      index + 2 < points.length &&
      findNearestFraction(point, end, points[index + 2]) > 0;
    if (isNearerBefore || isNearerAfter) continue;

    const offsetM = measurePointDistance(point, interpolatePoint(start, end, fraction));
    const atRouteM = distancesM[index] + fraction * (distancesM[index + 1] - distancesM[index]);
    if (offsetM <= radiusM) passes.push({ atRouteM, offsetM });
  }
  return passes.sort((first, second) => first.offsetM - second.offsetM);
}

export function getBearingAt(line: MeasuredLine, distanceM: number): number {
  return measureBearingBetween(line, distanceM - BEARING_WINDOW_M, distanceM + BEARING_WINDOW_M);
}
