import type { LngLat } from '../model/geometry';
import { findBusyStretches } from './busyStretches';
import type { BusyStretch } from './busyStretches';
import { describePath } from './describePath';
import type { StreetPath } from './plannedRoute';
import { createInitialSteps, PathSearch } from './pathSearch';
import { findNearestWay, getComponent } from './snapping';
import { isCovered } from './streetGraph';
import type { StreetGraph } from './streetGraph';
import { tracePath } from './tracePath';

interface StreetDetour extends StreetPath {
  busyStretches: BusyStretch[];
}

/**
 * The walk from the way nearest to `from` to whichever of `targets` is cheapest to reach.
 * Null if `from` is outside the graph's area or far from every way that leads to a target.
 */
export function findDetour(
  graph: StreetGraph,
  from: LngLat,
  targets: LngLat[],
): StreetDetour | null {
  if (!isCovered(from, graph.boxes)) return null;
  const targetPositions = targets
    .map(target => findNearestWay(graph, target))
    .filter(position => position !== null);
  const component = targetPositions.length === 0 ? null : getComponent(targetPositions[0].segment);
  const origin = component && findNearestWay(graph, from, component);
  if (origin === null) return null;

  const arrival = new PathSearch(
    graph,
    createInitialSteps(origin),
    targetPositions,
  ).findNextArrival();
  if (!arrival) return null;
  const path = tracePath(graph, arrival);
  return { ...describePath(graph, path), busyStretches: findBusyStretches(graph, path) };
}
