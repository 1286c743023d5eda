import { measureBearingFrom } from './segmentGeometry';
import { isMainRoad } from './streetGraph';
import type { StreetNode, StreetSegment } from './streetGraph';

// A main road is mapped as one line but walked on either side. The main roads that meet at a node
// divide the ground around it into sectors, numbered clockwise from north, and moving to the next
// sector crosses one carriageway. A node away from main roads has the single sector 0.

/** Seen from a segment's start towards its end. Only a main road's sides are told apart. */
export type RoadSide = 'left' | 'right' | 'either';

const MAIN_ROAD_SIDES: RoadSide[] = ['left', 'right'];
const OTHER_WAY_SIDES: RoadSide[] = ['either'];

export function listSides(segment: StreetSegment): RoadSide[] {
  return isMainRoad(segment) ? MAIN_ROAD_SIDES : OTHER_WAY_SIDES;
}

/** The sector of `node` in which `side` of `segment` lies. */
export function findSector(node: StreetNode, segment: StreetSegment, side: RoadSide): number {
  if (node.mainRoadCount === 0) return 0;
  const roads = node.segments.filter(isMainRoad);
  const bearing = measureBearingFrom(node, segment);
  const precedingCount = roads.filter(road => measureBearingFrom(node, road) < bearing).length;
  const clockwiseSide = segment.start === node ? 'right' : 'left';
  return (precedingCount + (side === clockwiseSide ? 1 : 0)) % roads.length;
}

/** The carriageways between two sectors of `node`, the shorter way round. */
export function countCrossings(node: StreetNode, fromSector: number, toSector: number): number {
  if (fromSector === toSector) return 0;
  const difference = Math.abs(toSector - fromSector);
  return Math.min(difference, node.mainRoadCount - difference);
}
