import Flatbush from 'flatbush';
import type { Point } from '../geo/projection';
import type { StreetSegment } from './streetGraph';

export interface SegmentIndex {
  /** The segments whose bounding box comes within `radiusM` of `centre`. */
  search(centre: Point, radiusM: number): StreetSegment[];
}

type Box = [minX: number, minY: number, maxX: number, maxY: number];

function computeBox(segments: StreetSegment[]): Box {
  const box: Box = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { start, end } of segments) {
    box[0] = Math.min(box[0], start.point[0], end.point[0]);
    box[1] = Math.min(box[1], start.point[1], end.point[1]);
    box[2] = Math.max(box[2], start.point[0], end.point[0]);
    box[3] = Math.max(box[3], start.point[1], end.point[1]);
  }
  return box;
}

function overlapsBox({ start, end }: StreetSegment, box: Box): boolean {
  return (
    Math.max(start.point[0], end.point[0]) >= box[0] &&
    Math.max(start.point[1], end.point[1]) >= box[1] &&
    Math.min(start.point[0], end.point[0]) <= box[2] &&
    Math.min(start.point[1], end.point[1]) <= box[3]
  );
}

/** The tree holds one box for each way, since one for each segment takes far longer to build. */
export function createSegmentIndex(waySegments: StreetSegment[][]): SegmentIndex {
  if (waySegments.length === 0) return { search: () => [] };
  const tree = new Flatbush(waySegments.length);
  for (const segments of waySegments) tree.add(...computeBox(segments));
  tree.finish();

  return {
    search([x, y], radiusM) {
      const box: Box = [x - radiusM, y - radiusM, x + radiusM, y + radiusM];
      const matches: StreetSegment[] = [];
      for (const wayIndex of tree.search(...box)) {
        for (const segment of waySegments[wayIndex]) {
          if (overlapsBox(segment, box)) matches.push(segment);
        }
      }
      return matches;
    },
  };
}
