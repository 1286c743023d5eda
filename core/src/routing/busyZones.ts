import { area, EndType, inflatePaths, JoinType } from 'clipper2-ts';
import { sliceLine } from '../geo/measuredLine';
import type { MeasuredLine } from '../geo/measuredLine';
import { roundPosition } from '../geo/projection';
import type { Polygon } from '../model/geometry';
import type { BusyZone } from '../model/route';
import { mergeStretches, ZONE_RADIUS_M } from './busyStretches';
import type { BusyStretch } from './busyStretches';

/** A longer stretch is announced as a walk beside the road, even if it also crosses it. */
const MAX_CROSSING_LENGTH_M = 60;
const CLIPPER_UNITS_PER_M = 100;
const ARC_TOLERANCE_M = 0.5;

function bufferStretch(line: MeasuredLine, { startM, endM }: BusyStretch): Polygon {
  const path = sliceLine(line, startM, endM).map(([x, y]) => ({
    x: Math.round(x * CLIPPER_UNITS_PER_M),
    y: Math.round(y * CLIPPER_UNITS_PER_M),
  }));
  const rings = inflatePaths(
    [path],
    ZONE_RADIUS_M * CLIPPER_UNITS_PER_M,
    JoinType.Round,
    EndType.Round,
    undefined,
    ARC_TOLERANCE_M * CLIPPER_UNITS_PER_M,
  );
  // Holes have a negative area, so the outer ring comes first.
  rings.sort((first, second) => area(second) - area(first));
  const coordinates = rings.map(ring =>
    [...ring, ring[0]].map(({ x, y }) =>
      roundPosition(line.projection.unproject([x / CLIPPER_UNITS_PER_M, y / CLIPPER_UNITS_PER_M])),
    ),
  );
  return { type: 'Polygon', coordinates };
}

/** Consecutive stretches whose polygons would overlap become one zone. */
export function createBusyZones(line: MeasuredLine, stretches: BusyStretch[]): BusyZone[] {
  return mergeStretches(stretches, 2 * ZONE_RADIUS_M).map((stretch, index) => {
    const { startM, endM, hasCrossing } = stretch;
    return {
      id: `busy-${index + 1}`,
      polygon: bufferStretch(line, stretch),
      kind: hasCrossing && endM - startM <= MAX_CROSSING_LENGTH_M ? 'crossing' : 'alongside',
      startM,
      endM,
    };
  });
}
