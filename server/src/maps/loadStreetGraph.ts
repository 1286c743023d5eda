import type { Bounds, LngLat } from '@glimmerlane/core/model/geometry';
import { buildStreetGraph } from '@glimmerlane/core/routing/streetGraph';
import type { StreetGraph } from '@glimmerlane/core/routing/streetGraph';
import { LRUCache } from 'lru-cache';
import type { Queryable } from '../database/pool';
import { getMapRevision } from '../queries/mapAreas';
import { listStreetWays } from '../queries/streets';
import { listCorridorBoxes } from './corridor';

const GRID_CELLS_PER_DEGREE = 400;
const MAX_CACHED_NODE_COUNT = 60_000;

// An organiser routes the same streets again after each edit. The key holds everything that the
// graph depends on, so a route never depends on what is cached.
const graphCache = new LRUCache<string, StreetGraph>({
  max: 50,
  maxSize: MAX_CACHED_NODE_COUNT,
  sizeCalculation: graph => Math.max(1, graph.nodeCount),
});

/** Rounds outwards, so that moving one stop rarely changes the box. */
function alignToGrid([west, south, east, north]: Bounds): Bounds {
  const roundDown = (degrees: number): number =>
    Math.floor(degrees * GRID_CELLS_PER_DEGREE) / GRID_CELLS_PER_DEGREE;
  return [roundDown(west), roundDown(south), -roundDown(-east), -roundDown(-north)];
}

/** The streets within at least `marginM` of the straight lines between `positions`. */
export async function loadStreetGraph(
  db: Queryable,
  positions: LngLat[],
  marginM: number,
): Promise<StreetGraph> {
  const boxes = listCorridorBoxes(positions, marginM).map(alignToGrid);
  const key = JSON.stringify([await getMapRevision(db), boxes]);
  const graph = graphCache.get(key) ?? buildStreetGraph(await listStreetWays(db, boxes), boxes);
  graphCache.set(key, graph);
  return graph;
}
