import { getPointAt, measureLine } from '@glimmerlane/core/geo/measuredLine';
import {
  measureBearing,
  measurePointDistance,
  measureTurnAngle,
} from '@glimmerlane/core/geo/plane';
import { createProjection } from '@glimmerlane/core/geo/projection';
import { measureDistancePx } from '@glimmerlane/mobile/src/components/map/camera/mercator';
import { FOLLOW_ZOOM } from '@glimmerlane/mobile/src/components/map/camera/walkTargets';
import {
  buildLightString,
  BULB_SPACING_PX,
} from '@glimmerlane/mobile/src/components/map/lightString/buildLightString';
import { getDetailLevel } from '@glimmerlane/mobile/src/components/map/lightString/detailLevel';
import {
  layOutBulbs,
  traceWire,
} from '@glimmerlane/mobile/src/components/map/lightString/layOutBulbs';
import fc from 'fast-check';
import { sampleProjection } from '../../support/samplePack';

const SPACING_M = 10;

function createRoute(...points) {
  return measureLine(points.map(sampleProjection.unproject));
}

function listBulbPositions(route, camera) {
  return buildLightString(route, getDetailLevel(camera))
    .data.features.filter(({ properties }) => properties.part === 'bulb')
    .map(({ geometry }) => geometry.coordinates);
}

// A coarse grid, so that routes often repeat a point, double back or have no length.
const gridCoordinate = fc.integer({ min: -2, max: 2 }).map(index => index * 45);
const anyRoute = fc
  .array(fc.tuple(gridCoordinate, gridCoordinate), { minLength: 2, maxLength: 8 })
  .map(points => createRoute(...points));

test('bulbs are evenly spaced on screen at every zoom and latitude', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1200, max: 1900 }),
      fc.integer({ min: -60, max: 70 }),
      (hundredths, latitude) => {
        const zoom = hundredths / 100;
        const { unproject } = createProjection([10, latitude]);
        const route = measureLine([
          unproject([0, 0]),
          unproject([2 ** (24 - zoom), 2 ** (24 - zoom)]),
        ]);

        const positions = listBulbPositions(route, { centre: [10, latitude], zoom });

        const gaps = positions
          .slice(1)
          .map((position, index) => measureDistancePx(positions[index], position, zoom));
        expect(Math.min(...gaps)).toBeGreaterThan(BULB_SPACING_PX * 0.8);
        expect(Math.max(...gaps)).toBeLessThan(BULB_SPACING_PX * 1.25);
      },
    ),
  );
});

test('every bulb is within half a spacing of its distance along the route', () => {
  fc.assert(
    fc.property(anyRoute, route => {
      const { bulbs, spacingM } = layOutBulbs(route, SPACING_M);

      const offsets = bulbs.map(({ point }, index) =>
        measurePointDistance(point, getPointAt(route, index * spacingM)),
      );
      expect(Math.max(...offsets)).toBeLessThan(spacingM / 2);
    }),
  );
});

test('the geometry of any route holds only finite numbers', () => {
  fc.assert(
    fc.property(anyRoute, fc.integer({ min: 0, max: 17 }), (route, zoom) => {
      const { data } = buildLightString(route, { zoom, clipBounds: null });

      // JSON writes NaN and Infinity as null.
      expect(JSON.stringify(data)).not.toContain('null');
    }),
  );
});

test('each piece of wire joins one bulb to the next', () => {
  fc.assert(
    fc.property(anyRoute, fc.nat(), (route, seed) => {
      const { bulbs } = layOutBulbs(route, SPACING_M);
      const index = 1 + (seed % (bulbs.length - 1));

      const wire = traceWire(bulbs, index);

      expect(measurePointDistance(wire[0], bulbs[index - 1].point)).toBe(0);
      expect(measurePointDistance(wire.at(-1), bulbs[index].point)).toBe(0);
    }),
  );
});

test('along a straight street the wire waves to both sides without a kink', () => {
  const { bulbs } = layOutBulbs(createRoute([0, 0], [300, 0]), SPACING_M);

  const wire = bulbs.slice(1).flatMap((_, index) => traceWire(bulbs, index + 1).slice(1));

  const bearings = wire.slice(1).map((point, index) => measureBearing(wire[index], point));
  const turns = bearings
    .slice(1)
    .map((bearing, index) => measureTurnAngle(bearings[index], bearing));
  expect(Math.max(...wire.map(([, y]) => y))).toBeGreaterThan(1);
  expect(Math.min(...wire.map(([, y]) => y))).toBeLessThan(-1);
  expect(Math.max(...turns.map(Math.abs))).toBeLessThan(12);
});

test.each([
  [
    'both ways',
    [
      [0, 0],
      [203, 0],
      [0, 0],
    ],
  ],
  [
    'twice the same way',
    [
      [0, 0],
      [203, 0],
      [100, 150],
      [0, 0],
      [203, 0],
    ],
  ],
])('a street walked %s shows two strands', (_name, points) => {
  const { bulbs } = layOutBulbs(createRoute(...points), SPACING_M);

  const firstStrand = bulbs.slice(3, 17).map(({ point }) => point[1]);
  const secondStrand = bulbs.slice(-17, -3).map(({ point }) => point[1]);
  expect(Math.min(...firstStrand)).toBeGreaterThan(1.5);
  expect(Math.max(...secondStrand)).toBeLessThan(-1.5);
});

describe('a 20 km route', () => {
  const route = createRoute([0, 0], [20_000, 0]);
  const centre = sampleProjection.unproject([10_000, 0]);

  test('is about a megabyte of GeoJSON at the zoom of a walk', () => {
    const { data } = buildLightString(route, getDetailLevel({ centre, zoom: FOLLOW_ZOOM }));

    expect(JSON.stringify(data).length).toBeLessThan(1_200_000);
  });

  test('has bulbs across the screen, but few beyond it, at the closest zoom', () => {
    const positions = listBulbPositions(route, { centre, zoom: 19 });

    expect(positions.length).toBeLessThan(300);
    expect(measureDistancePx(centre, positions[0], 19)).toBeGreaterThan(1000);
    expect(measureDistancePx(centre, positions.at(-1), 19)).toBeGreaterThan(1000);
  });
});
