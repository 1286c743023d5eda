import { findNearestFraction } from '../geo/plane';
import type { Point } from '../geo/projection';
import type { LngLat } from '../model/geometry';
import { normalizeName } from './normalizeName';
import type { WayKind } from './plannedRoute';
import { measureDistanceToSegment } from './segmentGeometry';
import type { StreetPosition } from './segmentGeometry';
import type { Component, StreetGraph, StreetSegment } from './streetGraph';

export const MAX_SNAP_DISTANCE_M = 200;
const SEARCH_RADII_M = [40, MAX_SNAP_DISTANCE_M];

/** A pin this close to a way's centre line was placed on it. */
export const ON_ROAD_DISTANCE_M = 5;
const ON_PATH_DISTANCE_M = 2;

/** Added to a way's distance from the pin: a house faces a street, not the alley behind it. */
const KIND_PENALTIES_M: Record<WayKind, number> = {
  street: 0,
  mainRoad: 0,
  pavement: 5,
  square: 10,
  service: 25,
  footpath: 25,
  crossing: 25,
  steps: 35,
  driveway: 100,
};
const OTHER_STREET_PENALTY_M = 70;

export interface Pin {
  position: LngLat;
  /** The street in the address of the building at `position`, if the map has one. */
  addressStreet: string | null;
}

export interface Snap extends StreetPosition {
  distanceM: number;
  /** `distanceM` plus penalties; lower is better. */
  scoreM: number;
}

/** Null for a segment between two blocked nodes. */
export function getComponent({ start }: StreetSegment): Component | null {
  return start.component;
}

type SegmentScorer = (segment: StreetSegment, distanceM: number) => number;

function createPinScorer(pin: Pin): SegmentScorer {
  const addressStreet = pin.addressStreet === null ? null : normalizeName(pin.addressStreet);
  const matchesByName = new Map<string, boolean>();

  function isAddressStreet(name: string | null): boolean {
    if (name === null) return false;
    const isMatch = matchesByName.get(name) ?? normalizeName(name) === addressStreet;
    matchesByName.set(name, isMatch);
    return isMatch;
  }

  return ({ way: { kind, name } }, distanceM) => {
    const isRoad = kind === 'street' || kind === 'mainRoad';
    if (distanceM <= (isRoad ? ON_ROAD_DISTANCE_M : ON_PATH_DISTANCE_M)) return distanceM;
    if (addressStreet === null) return distanceM + KIND_PENALTIES_M[kind];
    if (isAddressStreet(name)) return distanceM;
    return distanceM + KIND_PENALTIES_M[kind] + OTHER_STREET_PENALTY_M;
  };
}

/** No score may be below the segment's distance from `point`, or the search would end too soon. */
function findBestSnap(
  graph: StreetGraph,
  point: Point,
  scoreSegment: SegmentScorer,
  component?: Component,
): Snap | null {
  let best: Snap | null = null;
  for (const radiusM of SEARCH_RADII_M) {
    for (const segment of graph.walkableIndex.search(point, radiusM)) {
      if (component !== undefined && getComponent(segment) !== component) continue;
      const distanceM = measureDistanceToSegment(point, segment);
      if (distanceM > radiusM) continue;
      const scoreM = scoreSegment(segment, distanceM);
      if (scoreM >= (best?.scoreM ?? Infinity)) continue;
      const fraction = findNearestFraction(point, segment.start.point, segment.end.point);
      best = { segment, fraction, distanceM, scoreM };
    }
    if (best !== null && best.scoreM <= radiusM) break;
  }
  return best;
}

/** The nearest point on any way, or on `component` if one is given. Null if none is near. */
export function findNearestWay(
  graph: StreetGraph,
  position: LngLat,
  component?: Component,
): Snap | null {
  const point = graph.projection.project(position);
  return findBestSnap(graph, point, (_segment, distanceM) => distanceM, component);
}

/** Like `findNearestWay`, but prefers the street that the pin's building faces. */
export function snapPin(graph: StreetGraph, pin: Pin, component?: Component): Snap | null {
  const point = graph.projection.project(pin.position);
  return findBestSnap(graph, point, createPinScorer(pin), component);
}
