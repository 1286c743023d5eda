import FlatQueue from 'flatqueue';
import { measurePointDistance } from '../geo/plane';
import type { Point } from '../geo/projection';
import { countCrossings, findSector, listSides } from './roadSides';
import type { RoadSide } from './roadSides';
import { getSegmentPoint } from './segmentGeometry';
import type { StreetPosition } from './segmentGeometry';
import { findSquareChords } from './squares';
import type { StreetGraph, StreetNode } from './streetGraph';
import { computeSegmentCost, getCrossingCost, getNodeCost } from './walkingCosts';

/** A move along one segment, from `startFraction` to `fraction`, linked to the move before it. */
export interface PathStep extends StreetPosition {
  startFraction: number;
  side: RoadSide;
  /** True if a main road is crossed at the node where this step starts. */
  startsWithCrossing: boolean;
  /** The cost of the whole path up to the end of this step. */
  cost: number;
  previous: PathStep | null;
}

/** Zero-length steps that start a path at `position`. */
export function createInitialSteps({ segment, fraction }: StreetPosition): PathStep[] {
  return listSides(segment).map(side => ({
    segment,
    fraction,
    startFraction: fraction,
    side,
    startsWithCrossing: false,
    cost: 0,
    previous: null,
  }));
}

/**
 * A* from the ends of `origins`. Yields the last step of a path each time that one reaches a
 * target, cheapest first, so the caller decides when to stop.
 */
export function* searchPaths(
  graph: StreetGraph,
  origins: PathStep[],
  targets: StreetPosition[],
): Generator<PathStep, undefined> {
  const queue = new FlatQueue<PathStep>();
  const targetPoints = targets.map(target => getSegmentPoint(target.segment, target.fraction));
  const arrivals = new Set<PathStep>();
  const settledSectorMasks = new Map<StreetNode, number>();

  function estimateRemainingCost(point: Point): number {
    let distanceM = Infinity;
    for (const targetPoint of targetPoints) {
      distanceM = Math.min(distanceM, measurePointDistance(point, targetPoint));
    }
    return distanceM;
  }

  /** Extends the zero-length step `entry` to its segment's ends and to any target on it. */
  function enqueueSteps(entry: PathStep, entryNode: StreetNode | null): void {
    const { segment } = entry;
    const segmentCost = computeSegmentCost(graph, segment);
    const createStep = (fraction: number): PathStep => ({
      ...entry,
      fraction,
      cost: entry.cost + segmentCost * Math.abs(fraction - entry.startFraction),
    });
    for (const node of [segment.start, segment.end]) {
      if (node === entryNode) continue;
      const step = createStep(node === segment.start ? 0 : 1);
      queue.push(step, step.cost + estimateRemainingCost(node.point));
    }
    for (const target of targets) {
      if (target.segment !== segment) continue;
      const step = createStep(target.fraction);
      arrivals.add(step);
      queue.push(step, step.cost);
    }
  }

  function expandNode(previous: PathStep): void {
    const node = previous.fraction === 0 ? previous.segment.start : previous.segment.end;
    const sector = findSector(node, previous.segment, previous.side);
    const settledMask = settledSectorMasks.get(node) ?? 0;
    if (settledMask & (1 << sector)) return;
    settledSectorMasks.set(node, settledMask | (1 << sector));

    for (const segment of node.segments.concat(findSquareChords(graph, node))) {
      if (!segment.way.isWalkable) continue;
      const fraction = segment.start === node ? 0 : 1;
      for (const side of listSides(segment)) {
        if (segment === previous.segment && side === previous.side) continue;
        const crossingCount = countCrossings(node, sector, findSector(node, segment, side));
        const entry = {
          segment,
          fraction,
          startFraction: fraction,
          side,
          startsWithCrossing: crossingCount > 0,
          cost: previous.cost + getNodeCost(node) + crossingCount * getCrossingCost(node),
          previous,
        };
        enqueueSteps(entry, node);
      }
    }
  }

  for (const origin of origins) {
    enqueueSteps(
      { ...origin, startFraction: origin.fraction, startsWithCrossing: false, previous: origin },
      null,
    );
  }
  for (let step = queue.pop(); step !== undefined; step = queue.pop()) {
    if (arrivals.has(step)) yield step;
    else expandNode(step);
  }
}
