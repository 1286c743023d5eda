import type { LngLat } from '../model/geometry';
import { clamp, interpolatePoint, measureBearing, measurePointDistance } from './plane';
import { createProjection } from './projection';
import type { Point, Projection } from './projection';

/** A polyline addressed by distance along it. Every `atRouteM` is measured this way. */
export interface MeasuredLine {
  /** Centred on the first coordinate. */
  projection: Projection;
  points: Point[];
  /** The distance from the start to each of `points`. */
  distancesM: number[];
  lengthM: number;
}

export function measureLine(coordinates: LngLat[]): MeasuredLine {
  const projection = createProjection(coordinates[0]);
  const points = coordinates.map(projection.project);
  const distancesM = [0];
  for (let index = 1; index < points.length; index++) {
    distancesM.push(distancesM[index - 1] + measurePointDistance(points[index - 1], points[index]));
  }
  return { projection, points, distancesM, lengthM: distancesM[distancesM.length - 1] };
}

/** The index of the first point of the segment that contains `distanceM`. */
function findSegmentIndex({ distancesM }: MeasuredLine, distanceM: number): number {
  let low = 0;
  let high = distancesM.length - 2;
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (distancesM[middle] <= distanceM) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** `distanceM` is clamped to the line. */
export function getPointAt(line: MeasuredLine, distanceM: number): Point {
  const index = findSegmentIndex(line, distanceM);
  const startM = line.distancesM[index];
  const segmentLengthM = line.distancesM[index + 1] - startM;
  const fraction = segmentLengthM === 0 ? 0 : clamp((distanceM - startM) / segmentLengthM, 0, 1);
  return interpolatePoint(line.points[index], line.points[index + 1], fraction);
}

export function getPositionAt(line: MeasuredLine, distanceM: number): LngLat {
  return line.projection.unproject(getPointAt(line, distanceM));
}

export function measureBearingBetween(line: MeasuredLine, startM: number, endM: number): number {
  return measureBearing(getPointAt(line, startM), getPointAt(line, endM));
}

export function sliceLine(line: MeasuredLine, startM: number, endM: number): Point[] {
  const innerPoints = line.points.slice(
    findSegmentIndex(line, startM) + 1,
    findSegmentIndex(line, endM) + 1,
  );
  return [getPointAt(line, startM), ...innerPoints, getPointAt(line, endM)];
}
