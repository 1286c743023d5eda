import { clamp } from '../geo/plane';
import { findBusyRanges } from './roadside';
import type { StreetGraph, StreetSegment } from './streetGraph';
import type { MeasuredStep, TracedPath } from './tracePath';

const HALF_CARRIAGEWAY_WIDTH_M = 5;
/** Covers both pavements, and gives a few seconds' notice before the kerb. */
export const ZONE_RADIUS_M = 15;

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

export function mergeStretches(sortedStretches: BusyStretch[], maxGapM: number): BusyStretch[] {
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
