import { area, EndType, inflatePaths, JoinType } from 'clipper2-ts';
import { sliceLine } from '../geo/measuredLine';
import type { MeasuredLine } from '../geo/measuredLine';
import { clamp } from '../geo/plane';
import type { Polygon } from '../model/geometry';
import type { BusyZone } from '../model/route';
import { findBusyRanges } from './roadside';
import type { StreetGraph, StreetSegment } from './streetGraph';
import { roundPosition } from './tracePath';
import type { MeasuredStep, TracedPath } from './tracePath';

const HALF_CARRIAGEWAY_WIDTH_M = 5;
/** Covers both pavements, and gives a few seconds' notice before the kerb. */
const ZONE_RADIUS_M = 15;
/** A longer stretch is announced as a walk beside the road, even if it also crosses it. */
const MAX_CROSSING_LENGTH_M = 60;
const CLIPPER_UNITS_PER_M = 100;
const ARC_TOLERANCE_M = 0.5;

export interface BusyStretch {
  startM: number;
  endM: number;
  hasCrossing: boolean;
}

function findRoadsideStretches(
  graph: StreetGraph,
  { step, startM, endM }: MeasuredStep,
): BusyStretch[] {
  if (endM === startM || step.fraction === step.startFraction) return [];
  const toRouteM = (fraction: number): number => {
    const progress = (fraction - step.startFraction) / (step.fraction - step.startFraction);
    return startM + (endM - startM) * clamp(progress, 0, 1);
  };
  return findBusyRanges(graph, step.segment)
    .map(range => range.map(toRouteM))
    .map(ends => ({ startM: Math.min(...ends), endM: Math.max(...ends), hasCrossing: false }))
    .filter(stretch => stretch.endM > stretch.startM);
}

function isAtMainRoadJunction(segment: StreetSegment, fraction: number): boolean {
  const nearestNode = fraction < 0.5 ? segment.start : segment.end;
  const distanceM = Math.min(fraction, 1 - fraction) * segment.lengthM;
  return nearestNode.mainRoadCount > 0 && distanceM <= HALF_CARRIAGEWAY_WIDTH_M;
}

/** The width of the main road at each end of the step that is on one. Bridges share no node. */
function findJunctionStretches(
  { step, startM, endM }: MeasuredStep,
  lengthM: number,
): BusyStretch[] {
  const ends = [
    { fraction: step.startFraction, atRouteM: startM, hasCrossing: step.startsWithCrossing },
    { fraction: step.fraction, atRouteM: endM, hasCrossing: false },
  ];
  return ends
    .filter(({ fraction }) => isAtMainRoadJunction(step.segment, fraction))
    .map(({ atRouteM, hasCrossing }) => ({
      startM: Math.max(0, atRouteM - HALF_CARRIAGEWAY_WIDTH_M),
      endM: Math.min(lengthM, atRouteM + HALF_CARRIAGEWAY_WIDTH_M),
      hasCrossing,
    }));
}

function mergeStretches(sortedStretches: BusyStretch[], maxGapM: number): BusyStretch[] {
  const merged: BusyStretch[] = [];
  for (const stretch of sortedStretches) {
    const last = merged.at(-1);
    if (last === undefined || stretch.startM - last.endM > maxGapM) {
      merged.push({ ...stretch });
    } else {
      last.endM = Math.max(last.endM, stretch.endM);
      last.hasCrossing ||= stretch.hasCrossing;
    }
  }
  return merged;
}

/** The disjoint stretches of the path that are on, beside or across a main road, in order. */
export function findBusyStretches(graph: StreetGraph, path: TracedPath): BusyStretch[] {
  const stretches = path.steps.flatMap(step => [
    ...findJunctionStretches(step, path.line.lengthM),
    ...findRoadsideStretches(graph, step),
  ]);
  stretches.sort((first, second) => first.startM - second.startM);
  return mergeStretches(stretches, 0);
}

function bufferStretch(line: MeasuredLine, { startM, endM }: BusyStretch): Polygon {
  const path = sliceLine(line, startM, endM).map(([x, y]) => ({
    x: Math.round(x * CLIPPER_UNITS_PER_M),
    y: Math.round(y * CLIPPER_UNITS_PER_M),
  }));
  const rings = inflatePaths(
    [path],
    ZONE_RADIUS_M * CLIPPER_UNITS_PER_M,
    JoinType.Round,
    EndType.Round,
    undefined,
    ARC_TOLERANCE_M * CLIPPER_UNITS_PER_M,
  );
  // Holes have a negative area, so the outer ring comes first.
  rings.sort((first, second) => area(second) - area(first));
  const coordinates = rings.map(ring =>
    [...ring, ring[0]].map(({ x, y }) =>
      roundPosition(line.projection.unproject([x / CLIPPER_UNITS_PER_M, y / CLIPPER_UNITS_PER_M])),
    ),
  );
  return { type: 'Polygon', coordinates };
}

/** Consecutive stretches whose polygons would overlap become one zone. */
export function createBusyZones(line: MeasuredLine, stretches: BusyStretch[]): BusyZone[] {
  return mergeStretches(stretches, 2 * ZONE_RADIUS_M).map((stretch, index) => {
    const { startM, endM, hasCrossing } = stretch;
    return {
      id: `busy-${index + 1}`,
      polygon: bufferStretch(line, stretch),
      kind: hasCrossing && endM - startM <= MAX_CROSSING_LENGTH_M ? 'crossing' : 'alongside',
      startM,
      endM,
    };
  });
}
