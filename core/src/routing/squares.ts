import type { Point } from '../geo/projection';
import { areIntersecting, getSegmentPoint } from './segmentGeometry';
import { createSegment } from './streetGraph';
import type { Square, StreetGraph, StreetNode, StreetSegment } from './streetGraph';
import type { StreetWay } from './streetWay';

/** The even-odd rule, so that a hole such as a fountain counts as outside. */
function isInsideOutline([x, y]: Point, outline: StreetSegment[]): boolean {
  let isInside = false;
  for (const { start, end } of outline) {
    if (start.point[1] > y === end.point[1] > y) continue;
    const fraction = (y - start.point[1]) / (end.point[1] - start.point[1]);
    if (x < start.point[0] + fraction * (end.point[0] - start.point[0])) isInside = !isInside;
  }
  return isInside;
}

function isEntrance({ segments }: StreetNode): boolean {
  const { squareId } = segments[0].way;
  return segments.some(segment => segment.way.squareId !== squareId);
}

function listEntrances({ outline }: Square): StreetNode[] {
  return [...new Set(outline.flatMap(edge => [edge.start, edge.end]))].filter(isEntrance);
}

function listChords(node: StreetNode, way: StreetWay, square: Square): StreetSegment[] {
  const { outline } = square;
  square.cachedEntrances ??= listEntrances(square);
  return square.cachedEntrances
    .filter(target => target !== node)
    .map(target => createSegment(way, node, target))
    .filter(chord => !outline.some(edge => areIntersecting(chord, edge)))
    .filter(chord => isInsideOutline(getSegmentPoint(chord, 0.5), outline));
}

/** Straight lines from `node`, if it is an entrance to a square, to each entrance in sight. */
export function findSquareChords(graph: StreetGraph, node: StreetNode): StreetSegment[] {
  if (!isEntrance(node)) return [];
  const ways = new Set(node.segments.map(segment => segment.way));
  return [...ways].flatMap(way => {
    const square = way.squareId === null ? undefined : graph.squares.get(way.squareId);
    return square === undefined ? [] : listChords(node, way, square);
  });
}
