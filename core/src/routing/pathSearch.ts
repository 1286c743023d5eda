import FlatQueue from 'flatqueue';
import { measurePointDistance } from '../geo/plane';
import type { Point } from '../geo/projection';
import { countCrossings, findSector, listSides } from './roadSides';
import type { RoadSide } from './roadSides';
import { getSegmentPoint } from './segmentGeometry';
import type { StreetPosition } from './segmentGeometry';
import { findSquareChords } from './squares';
import { getOtherNode } from './streetGraph';
import type { StreetGraph, StreetNode, StreetSegment } from './streetGraph';
import { computeSegmentCost, getCrossingCost, getNodeCost } from './walkingCosts';

/** A move along one segment, from `startFraction` to `fraction`, linked to the move before it. */
export interface PathStep extends StreetPosition {
  side: RoadSide;
  startFraction: number;
  /** True if a main road is crossed at the node where this step starts. */
  startsWithCrossing: boolean;
  /** True if this step ends at a target or starts the path; otherwise it ends at a node. */
  isArrival: boolean;
  /** The cost of the whole path up to the end of this step. */
  cost: number;
  previous: PathStep | null;
}

export interface PathTarget extends StreetPosition {
  /** Added to the cost of a path that ends here. */
  extraCost?: number;
}

/** The start of a step, with the cost of the path up to there. */
type SegmentEntry = Omit<PathStep, 'fraction' | 'isArrival'>;

/** Zero-length steps that start a path at `position`. */
export function createInitialSteps({ segment, fraction }: StreetPosition): PathStep[] {
  return listSides(segment).map(side => ({
    segment,
    side,
    startFraction: fraction,
    fraction,
    startsWithCrossing: false,
    isArrival: true,
    cost: 0,
    previous: null,
  }));
}

function listWalkableSegments(graph: StreetGraph, node: StreetNode): StreetSegment[] {
  node.cachedWalkableSegments ??= node.segments
    .filter(segment => segment.way.isWalkable)
    .concat(findSquareChords(graph, node));
  return node.cachedWalkableSegments;
}

function getSegmentCost(graph: StreetGraph, segment: StreetSegment): number {
  segment.cachedCost ??= computeSegmentCost(graph, segment);
  return segment.cachedCost;
}

/** An A* search from the ends of `origins` towards `targets`. */
export class PathSearch {
  private readonly graph: StreetGraph;
  private readonly targets: PathTarget[];
  private readonly targetPoints: Point[];
  private readonly queue = new FlatQueue<PathStep>();
  /** For each node, one bit for each sector that has been expanded. */
  private readonly settledSectors: Uint16Array;

  constructor(graph: StreetGraph, origins: PathStep[], targets: PathTarget[]) {
    this.graph = graph;
    this.targets = targets;
    this.targetPoints = targets.map(target => getSegmentPoint(target.segment, target.fraction));
    this.settledSectors = new Uint16Array(graph.nodeCount);
    for (const previous of origins) {
      const { segment, side, fraction: startFraction, cost } = previous;
      const entry = { segment, side, startFraction, startsWithCrossing: false, cost, previous };
      this.enqueueStep(entry, segment.start);
      this.enqueueStep(entry, segment.end);
      this.enqueueArrivals(entry);
    }
  }

  /** The last step of the next cheapest path to a target; null when there are no more. */
  findNextArrival(): PathStep | null {
    for (let step = this.queue.pop(); step !== undefined; step = this.queue.pop()) {
      if (step.isArrival) return step;
      this.expandNode(step);
    }
    return null;
  }

  private expandNode(previous: PathStep): void {
    const node = previous.fraction === 0 ? previous.segment.start : previous.segment.end;
    const sector = findSector(node, previous.segment, previous.side);
    if (this.isSettled(node, sector)) return;
    this.settledSectors[node.index] |= 1 << sector;

    for (const segment of listWalkableSegments(this.graph, node)) {
      for (const side of listSides(segment)) {
        if (segment === previous.segment && side === previous.side) continue;
        const crossingCount = countCrossings(node, sector, findSector(node, segment, side));
        const entry = {
          segment,
          side,
          startFraction: segment.start === node ? 0 : 1,
          startsWithCrossing: crossingCount > 0,
          cost: previous.cost + getNodeCost(node) + crossingCount * getCrossingCost(node),
          previous,
        };
        this.enqueueStep(entry, getOtherNode(segment, node));
        this.enqueueArrivals(entry);
      }
    }
  }

  private isSettled(node: StreetNode, sector: number): boolean {
    return (this.settledSectors[node.index] & (1 << sector)) !== 0;
  }

  private enqueueStep(entry: SegmentEntry, node: StreetNode): void {
    if (this.isSettled(node, findSector(node, entry.segment, entry.side))) return;
    const step = this.createStep(entry, node === entry.segment.start ? 0 : 1, false);
    this.queue.push(step, step.cost + this.estimateRemainingCost(node.point));
  }

  private enqueueArrivals(entry: SegmentEntry): void {
    for (const target of this.targets) {
      if (target.segment !== entry.segment) continue;
      const step = this.createStep(entry, target.fraction, true);
      step.cost += target.extraCost ?? 0;
      this.queue.push(step, step.cost);
    }
  }

  private createStep(entry: SegmentEntry, fraction: number, isArrival: boolean): PathStep {
    const { segment, side, startFraction, startsWithCrossing, previous } = entry;
    const cost =
      entry.cost + getSegmentCost(this.graph, segment) * Math.abs(fraction - startFraction);
    return {
      segment,
      side,
      startFraction,
      fraction,
      startsWithCrossing,
      isArrival,
      cost,
      previous,
    };
  }

  private estimateRemainingCost(point: Point): number {
    let distanceM = Infinity;
    for (const targetPoint of this.targetPoints) {
      distanceM = Math.min(distanceM, measurePointDistance(point, targetPoint));
    }
    return distanceM;
  }
}
