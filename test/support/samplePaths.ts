import { getPointAt, measureLine } from '@glimmerlane/core/geo/measuredLine';
import type { Point } from '@glimmerlane/core/geo/projection';
import { sampleProjection } from './samplePack';

/** `path` is written as in SVG, such as '0,0 200,0', in metres from `sampleProjection`'s origin. */
export function parsePath(path: string): Point[] {
  return path.split(' ').map(pair => pair.split(',').map(Number) as Point);
}

/** Points `stepM` apart along `path`, from its start to its end. */
export function samplePath(path: string, stepM = 1): Point[] {
  const line = measureLine(parsePath(path).map(sampleProjection.unproject));
  return Array.from({ length: Math.round(line.lengthM / stepM) + 1 }, (_, index) =>
    sampleProjection.project(line.projection.unproject(getPointAt(line, index * stepM))),
  );
}

/** A busy zone across a route that runs east from the origin. */
export function createBusyZone(startM: number, endM: number) {
  const ring = parsePath(`${startM},-15 ${endM},-15 ${endM},15 ${startM},15 ${startM},-15`);
  const polygon = { type: 'Polygon', coordinates: [ring.map(sampleProjection.unproject)] };
  return { id: `zone-${startM}`, kind: 'alongside', startM, endM, polygon };
}
