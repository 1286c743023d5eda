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

/** A pin this close to a way was placed on it. */
const ON_WAY_DISTANCE_M = 3;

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
  /** The distance from the pin plus penalties; lower is better. */
  scoreM: number;
}

/** A blocked node has a component only when the other end of its segment does. */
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
    if (distanceM <= ON_WAY_DISTANCE_M) return distanceM;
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
      best = { segment, fraction, scoreM };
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

/** A small component is usually a path or a yard that was never joined to the streets. */
const MINOR_COMPONENT_PENALTY_M = 30;
const UNSNAPPED_PENALTY_M = 10_000;

/** Snaps every pin to the one component that suits them best. Null marks a pin beyond its reach. */
export function snapPinsToComponent(graph: StreetGraph, pins: Pin[]): (Snap | null)[] {
  const nearestSnaps = pins.map(pin => snapPin(graph, pin));
  const nearestComponents = nearestSnaps.map(snap => snap && getComponent(snap.segment));
  let best = { snaps: nearestSnaps, scoreM: Infinity };
  for (const component of new Set([graph.largestComponent, ...nearestComponents])) {
    if (component === null) continue;
    const snaps = pins.map((pin, index) =>
      nearestComponents[index] === component ? nearestSnaps[index] : snapPin(graph, pin, component),
    );
    const penaltyM = component === graph.largestComponent ? 0 : MINOR_COMPONENT_PENALTY_M;
    const scoreM = snaps.reduce(
      (total, snap) => total + (snap === null ? UNSNAPPED_PENALTY_M : snap.scoreM + penaltyM),
      0,
    );
    if (scoreM < best.scoreM) best = { snaps, scoreM };
  }
  return best.snaps;
}
