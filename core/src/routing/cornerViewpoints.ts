import type { PathTarget } from './pathSearch';
import { followWay, getNodeAt } from './segmentGeometry';
import { ON_ROAD_DISTANCE_M } from './snapping';
import type { Snap } from './snapping';
import { isMainRoad } from './streetGraph';

const MAX_CORNER_DISTANCE_M = 10;
/** Breaks the tie in favour of the house itself where the route passes both. */
const CORNER_EXTRA_COST = 0.1;

/**
 * The junctions from which a corner house is seen just as well, so that the route need not go a
 * few paces into its street and out again. A pin placed on the street has none.
 */
export function findCornerViewpoints({ segment, fraction, distanceM }: Snap): PathTarget[] {
  if (distanceM <= ON_ROAD_DISTANCE_M || isMainRoad(segment)) return [];
  if (getNodeAt(segment, fraction) !== null) return [];
  return [
    followWay(segment.start, segment, fraction * segment.lengthM + MAX_CORNER_DISTANCE_M),
    followWay(segment.end, segment, (1 - fraction) * segment.lengthM + MAX_CORNER_DISTANCE_M),
  ]
    .filter(position => {
      const node = getNodeAt(position.segment, position.fraction);
      return node !== null && node.segments.length > 2 && node.mainRoadCount === 0;
    })
    .map(position => ({ ...position, extraCost: CORNER_EXTRA_COST }));
}
