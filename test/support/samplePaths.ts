import { getPositionAt, measureLine } from '@glimmerlane/core/geo/measuredLine';
import type { Point } from '@glimmerlane/core/geo/projection';
import { parsePoints } from '@glimmerlane/dev/village/map/curves';
import { sampleProjection } from './samplePack';

/** Points `stepM` apart along `path`, such as '0,0 200,0', in metres from the sample origin. */
export function samplePath(path: string, stepM = 1): Point[] {
  const line = measureLine(parsePoints(path).map(sampleProjection.unproject));
  return Array.from({ length: Math.round(line.lengthM / stepM) + 1 }, (_, index) =>
    sampleProjection.project(getPositionAt(line, index * stepM)),
  );
}

/** A busy zone across a route that runs east from the origin. */
export function createBusyZone(startM: number, endM: number) {
  const ring = parsePoints(`${startM},-15 ${endM},-15 ${endM},15 ${startM},15 ${startM},-15`);
  const polygon = { type: 'Polygon', coordinates: [ring.map(sampleProjection.unproject)] };
  return { id: `zone-${startM}`, kind: 'alongside', startM, endM, polygon };
}
