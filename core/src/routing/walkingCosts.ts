import type { WayKind } from './plannedRoute';
import { findBusyRanges } from './roadside';
import type { StreetGraph, StreetNode, StreetSegment } from './streetGraph';
import type { WayAttributes } from './streetWay';

// A cost is the length of lit, quiet street that a family would walk instead. No factor is below
// 1, which keeps straight-line distance an admissible heuristic for the search.
const KIND_FACTORS: Record<WayKind, number> = {
  street: 1,
  pavement: 1,
  crossing: 1,
  square: 1.05,
  footpath: 1.05,
  service: 1.2,
  mainRoad: 3,
  steps: 5,
  // Most driveways are private but untagged. This makes them cost more than any main road.
  driveway: 60,
};
const BESIDE_MAIN_ROAD_PENALTY = 20;
const SECONDARY_ROAD_PENALTY = 0.2;
const NO_PAVEMENT_PENALTY = 0.5;
const NO_MAIN_ROAD_PAVEMENT_PENALTY = 20;
const UNPAVED_PENALTY = 0.4;
const UNLIT_PENALTY = 0.7;
/** Lighting is rarely mapped. Most streets are lit, and many paths are not. */
const PROBABLY_UNLIT_PENALTY = 0.4;

const STILE_COST = 100;
const MARKED_CROSSING_COST = 200;
const UNMARKED_CROSSING_COST = 600;

function getTrafficPenalty(way: WayAttributes): number {
  if (way.kind === 'mainRoad') return way.isCarriagewayOnly ? NO_MAIN_ROAD_PAVEMENT_PENALTY : 0;
  if (!way.isSecondaryRoad) return 0;
  return SECONDARY_ROAD_PENALTY + (way.isCarriagewayOnly ? NO_PAVEMENT_PENALTY : 0);
}

function getLightingPenalty(way: WayAttributes): number {
  if (way.isUnlit) return UNLIT_PENALTY;
  return way.kind === 'footpath' && !way.isLit ? PROBABLY_UNLIT_PENALTY : 0;
}

export function computeSegmentCost(graph: StreetGraph, segment: StreetSegment): number {
  const { way } = segment;
  const busyFraction = findBusyRanges(graph, segment).reduce(
    (total, [start, end]) => total + end - start,
    0,
  );
  const factor =
    KIND_FACTORS[way.kind] +
    getTrafficPenalty(way) +
    getLightingPenalty(way) +
    (way.isUnpaved ? UNPAVED_PENALTY : 0) +
    busyFraction * BESIDE_MAIN_ROAD_PENALTY;
  return segment.lengthM * factor;
}

export function getNodeCost(node: StreetNode): number {
  return node.kind === 'stile' ? STILE_COST : 0;
}

/** The cost of crossing one main-road carriageway at `node`. */
export function getCrossingCost(node: StreetNode): number {
  return node.kind === 'markedCrossing' ? MARKED_CROSSING_COST : UNMARKED_CROSSING_COST;
}
