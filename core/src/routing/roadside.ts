import type { Point } from '../geo/projection';
import {
  areIntersecting,
  areParallel,
  getSegmentPoint,
  measureDistanceToSegment,
} from './segmentGeometry';
import { isMainRoad } from './streetGraph';
import type { StreetGraph, StreetSegment } from './streetGraph';

/** A parallel way this close to a road's centre line is its pavement, whatever its tags say. */
const ROADSIDE_DISTANCE_M = 15;
const SAMPLE_SPACING_M = 4;

/** Fractions of a segment. */
type SegmentRange = [start: number, end: number];

function isBesideRoad(point: Point, road: StreetSegment): boolean {
  return measureDistanceToSegment(point, road) <= ROADSIDE_DISTANCE_M;
}

function isGradeSeparated(segment: StreetSegment, road: StreetSegment): boolean {
  if (road.way.isTunnel) return true;
  const changesLevel = segment.way.isBridge !== road.way.isBridge || segment.way.isTunnel;
  return changesLevel && areIntersecting(segment, road);
}

/** The parts of `segment` that are on or beside a main road. */
export function findBusyRanges(graph: StreetGraph, segment: StreetSegment): SegmentRange[] {
  if (isMainRoad(segment)) return [[0, 1]];
  const roads = graph.mainRoadIndex
    .search(getSegmentPoint(segment, 0.5), segment.lengthM / 2 + ROADSIDE_DISTANCE_M)
    .filter(road => areParallel(segment, road) && !isGradeSeparated(segment, road));
  if (roads.length === 0) return [];

  const ranges: SegmentRange[] = [];
  const sampleCount = Math.ceil(segment.lengthM / SAMPLE_SPACING_M);
  for (let index = 0; index < sampleCount; index++) {
    const point = getSegmentPoint(segment, (index + 0.5) / sampleCount);
    if (roads.some(road => isBesideRoad(point, road))) {
      ranges.push([index / sampleCount, (index + 1) / sampleCount]);
    }
  }
  return ranges;
}

/** The name of the nearest street that runs beside the middle of `segment`. */
export function findAdjacentStreetName(graph: StreetGraph, segment: StreetSegment): string | null {
  const midpoint = getSegmentPoint(segment, 0.5);
  const streets = [graph.walkableIndex, graph.mainRoadIndex]
    .flatMap(index => index.search(midpoint, ROADSIDE_DISTANCE_M))
    .filter(street => street.way.name !== null)
    .filter(street => street.way.kind === 'street' || isMainRoad(street))
    .filter(street => areParallel(segment, street) && isBesideRoad(midpoint, street))
    .sort(
      (first, second) =>
        measureDistanceToSegment(midpoint, first) - measureDistanceToSegment(midpoint, second),
    );
  return streets.length === 0 ? null : streets[0].way.name;
}
