import {
  findNearestFraction,
  interpolatePoint,
  measureBearing,
  measurePointDistance,
} from '../geo/plane';
import type { Point } from '../geo/projection';
import { getOtherNode } from './streetGraph';
import type { StreetNode, StreetSegment } from './streetGraph';

const MIN_PARALLEL_COSINE = Math.cos((30 * Math.PI) / 180);

/** `fraction` is 0 at the segment's start and 1 at its end. */
export interface StreetPosition {
  segment: StreetSegment;
  fraction: number;
}

export function getSegmentPoint({ start, end }: StreetSegment, fraction: number): Point {
  return interpolatePoint(start.point, end.point, fraction);
}

export function getNodeAt({ start, end }: StreetSegment, fraction: number): StreetNode | null {
  if (fraction === 0) return start;
  return fraction === 1 ? end : null;
}

/** The position `distanceM` from `origin` along its segment and on, or the junction before that. */
export function followWay(
  origin: StreetNode,
  firstSegment: StreetSegment,
  distanceM: number,
): StreetPosition {
  let node = origin;
  let segment = firstSegment;
  let remainingM = distanceM;
  for (;;) {
    const nextNode = getOtherNode(segment, node);
    if (segment.lengthM >= remainingM || nextNode.segments.length !== 2 || nextNode === origin)
      break;
    remainingM -= segment.lengthM;
    node = nextNode;
    segment = node.segments[0] === segment ? node.segments[1] : node.segments[0];
  }
  const fractionFromNode = Math.min(1, remainingM / segment.lengthM);
  return { segment, fraction: segment.start === node ? fractionFromNode : 1 - fractionFromNode };
}

export function measureDistanceToSegment(point: Point, segment: StreetSegment): number {
  const fraction = findNearestFraction(point, segment.start.point, segment.end.point);
  return measurePointDistance(point, getSegmentPoint(segment, fraction));
}

export function measureBearingFrom(node: StreetNode, segment: StreetSegment): number {
  return measureBearing(node.point, getOtherNode(segment, node).point);
}

/** True within 30 degrees, in either direction. */
export function areParallel(first: StreetSegment, second: StreetSegment): boolean {
  const dotProduct =
    (first.end.point[0] - first.start.point[0]) * (second.end.point[0] - second.start.point[0]) +
    (first.end.point[1] - first.start.point[1]) * (second.end.point[1] - second.start.point[1]);
  return Math.abs(dotProduct) > MIN_PARALLEL_COSINE * first.lengthM * second.lengthM;
}

/** Positive if `point` is to the left of the segment, negative to the right. */
function computeCrossProduct({ start, end }: StreetSegment, point: Point): number {
  return (
    (end.point[0] - start.point[0]) * (point[1] - start.point[1]) -
    (end.point[1] - start.point[1]) * (point[0] - start.point[0])
  );
}

function straddlesLine(segment: StreetSegment, line: StreetSegment): boolean {
  return (
    computeCrossProduct(line, segment.start.point) * computeCrossProduct(line, segment.end.point) <
    0
  );
}

/** False for segments that only touch. */
export function areIntersecting(first: StreetSegment, second: StreetSegment): boolean {
  return straddlesLine(first, second) && straddlesLine(second, first);
}
