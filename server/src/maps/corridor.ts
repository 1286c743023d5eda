import { computeBounds, expandBounds } from '@glimmerlane/core/geo/bounds';
import { measureLine, sliceLine } from '@glimmerlane/core/geo/measuredLine';
import type { MeasuredLine } from '@glimmerlane/core/geo/measuredLine';
import { measureDistanceM } from '@glimmerlane/core/geo/projection';
import type { Bounds, LngLat } from '@glimmerlane/core/model/geometry';

const MAX_BOX_DIAGONAL_M = 2500;

function splitIntoBoxes(line: MeasuredLine, startM: number, endM: number): Bounds[] {
  const box = computeBounds(sliceLine(line, startM, endM).map(line.projection.unproject));
  const [west, south, east, north] = box;
  if (measureDistanceM([west, south], [east, north]) <= MAX_BOX_DIAGONAL_M) return [box];
  const middleM = (startM + endM) / 2;
  return [...splitIntoBoxes(line, startM, middleM), ...splitIntoBoxes(line, middleM, endM)];
}

/**
 * Boxes that cover everything within `marginM` of a line. Most trails need one; a single box
 * around a trail that crosses a city would hold the whole city.
 */
export function listCorridorBoxes(positions: LngLat[], marginM: number): Bounds[] {
  const line = measureLine(positions);
  return splitIntoBoxes(line, 0, line.lengthM).map(box => expandBounds(box, marginM));
}

export function mergeBoxes(boxes: Bounds[]): Bounds {
  return computeBounds(
    boxes.flatMap(([west, south, east, north]): LngLat[] => [
      [west, south],
      [east, north],
    ]),
  );
}
