import { getPointAt } from '@glimmerlane/core/geo/measuredLine';
import type { MeasuredLine } from '@glimmerlane/core/geo/measuredLine';
import { measureBearing } from '@glimmerlane/core/geo/plane';
import type { Point } from '@glimmerlane/core/geo/projection';
import { computeLeftNormal, findStrandSides } from './strands';
import type { RouteSample } from './strands';

export interface Bulb {
  /** Where the socket meets the wire, in the route's projection. */
  point: Point;
  /** The way that the bulb points, in degrees clockwise from north. */
  bearing: number;
}

export interface BulbLayout {
  bulbs: Bulb[];
  /** Bulb `index` is `index * spacingM` along the route. */
  spacingM: number;
}

/** These are fractions of the spacing. */
const WAVE_AMPLITUDE = 0.17;
const STRAND_OFFSET = 0.27;

const BULBS_PER_WAVE = 4.5;

/** Bulbs lean the way of the walk, like the barbs of an arrow. */
const LEAN_DEGREES = 22;
const NORTH: Point = [0, 1];

function sampleRoute(route: MeasuredLine, atRouteM: number, spacingM: number): RouteSample {
  const before = getPointAt(route, atRouteM - spacingM / 2);
  const point = getPointAt(route, atRouteM);
  const after = getPointAt(route, atRouteM + spacingM / 2);
  // At the very tip of a cul-de-sac, `before` and `after` coincide.
  const normal = computeLeftNormal(before, after) ?? computeLeftNormal(before, point) ?? NORTH;
  return { point, normal };
}

/** Spaces bulbs evenly from one end of `route` to the other, on a waving wire. */
export function layOutBulbs(route: MeasuredLine, targetSpacingM: number): BulbLayout {
  const gapCount = Math.max(1, Math.round(route.lengthM / targetSpacingM));
  const spacingM = route.lengthM / gapCount || targetSpacingM;
  const samples = Array.from({ length: gapCount + 1 }, (_, index) =>
    sampleRoute(route, index * spacingM, spacingM),
  );
  const strandSides = findStrandSides(samples, spacingM);

  const bulbs = samples.map(({ point, normal }, index): Bulb => {
    const strandSide = strandSides[index];
    const amplitude = WAVE_AMPLITUDE * (1 - Math.abs(strandSide) / 2);
    const wave = amplitude * Math.sin((2 * Math.PI * index) / BULBS_PER_WAVE);
    const offsetM = (strandSide * STRAND_OFFSET + wave) * spacingM;
    // Bulbs alternate sides, except that those of two strands point away from each other.
    const bulbSide = Math.sign(strandSide) || (index % 2 === 0 ? 1 : -1);
    const walkBearing = measureBearing([0, 0], normal) + 90;
    return {
      point: [point[0] + normal[0] * offsetM, point[1] + normal[1] * offsetM],
      bearing: (walkBearing - bulbSide * (90 - LEAN_DEGREES)) % 360,
    };
  });
  return { bulbs, spacingM };
}

const WIRE_FRACTIONS = [0, 0.3, 0.7, 1];

/** The wire from bulb `index - 1` to bulb `index`, as part of a Catmull-Rom spline. */
export function traceWire(bulbs: Bulb[], index: number): Point[] {
  const start = bulbs[index - 1].point;
  const end = bulbs[index].point;
  const before = bulbs[index - 2]?.point ?? start;
  const after = bulbs[index + 1]?.point ?? end;

  function interpolateAxis(axis: 0 | 1, fraction: number): number {
    const startControl = start[axis] + (end[axis] - before[axis]) / 6;
    const endControl = end[axis] - (after[axis] - start[axis]) / 6;
    const remainder = 1 - fraction;
    return (
      remainder ** 3 * start[axis] +
      3 * remainder * fraction * (remainder * startControl + fraction * endControl) +
      fraction ** 3 * end[axis]
    );
  }

  return WIRE_FRACTIONS.map(fraction => [
    interpolateAxis(0, fraction),
    interpolateAxis(1, fraction),
  ]);
}
