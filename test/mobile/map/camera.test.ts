import { isInsideBounds } from '@glimmerlane/core/geo/bounds';
import { boundsSchema } from '@glimmerlane/core/model/geometry';
import {
  computeCamera,
  createPointTarget,
} from '@glimmerlane/mobile/src/components/map/camera/cameraTarget';
import { projectToPixel } from '@glimmerlane/mobile/src/components/map/camera/mercator';
import { computeViewport } from '@glimmerlane/mobile/src/components/map/camera/viewport';
import fc from 'fast-check';

const FRAME = { width: 390, height: 780, top: 120, bottom: 300, left: 0, right: 0 };

function createNumberArbitrary(min, max) {
  return fc.integer({ min: min * 1000, max: max * 1000 }).map(value => value / 1000);
}

const anyPosition = fc.tuple(createNumberArbitrary(-170, 170), createNumberArbitrary(-70, 70));

function isUncovered(position, { centre, zoom }) {
  const [centreX, centreY] = projectToPixel(centre, zoom);
  const [x, y] = projectToPixel(position, zoom);
  const screenY = y - centreY + FRAME.height / 2;
  return (
    Math.abs(x - centreX) < FRAME.width / 2 &&
    screenY > FRAME.top &&
    screenY < FRAME.height - FRAME.bottom
  );
}

test('fitted bounds lie clear of the padding', () => {
  const anySpan = createNumberArbitrary(0, 5);
  fc.assert(
    fc.property(anyPosition, anySpan, anySpan, (southWest, width, height) => {
      const northEast = [southWest[0] + width, southWest[1] + height];

      const camera = computeCamera({ bounds: [...southWest, ...northEast], maxZoom: 17 }, FRAME, 0);

      expect([isUncovered(southWest, camera), isUncovered(northEast, camera)]).toEqual([
        true,
        true,
      ]);
    }),
  );
});

test('the walker stays in view however far the camera looks ahead', () => {
  fc.assert(
    fc.property(anyPosition, anyPosition, (position, lookAhead) => {
      const camera = computeCamera({ ...createPointTarget(position, 17), lookAhead }, FRAME, 0);

      expect(isUncovered(position, camera)).toBe(true);
    }),
  );
});

test('a stored viewport restores the same camera', () => {
  const { centre, zoom } = computeViewport({ centre: [-3, 51.5], zoom: 14.3 }, FRAME);

  expect(computeCamera(createPointTarget(centre, zoom), FRAME, 0)).toEqual({
    centre: [expect.closeTo(-3, 7), expect.closeTo(51.5, 7)],
    zoom: 14.3,
  });
});

test('any camera gives a box that the API accepts', () => {
  fc.assert(
    fc.property(
      createNumberArbitrary(-900, 900),
      createNumberArbitrary(-90, 90),
      createNumberArbitrary(0, 19),
      (lng, lat, zoom) => {
        const { bounds } = computeViewport({ centre: [lng, lat], zoom }, FRAME);

        expect(boundsSchema.parse(bounds)).toEqual(bounds);
      },
    ),
  );
});

test('a view across the antimeridian covers both sides of it only', () => {
  const { bounds } = computeViewport({ centre: [180, -17], zoom: 6 }, FRAME);

  expect([179.5, -179.5, 0].map(lng => isInsideBounds([lng, -17], bounds))).toEqual([
    true,
    true,
    false,
  ]);
});

test('a view wider than the world covers every longitude', () => {
  const [west, , east] = computeViewport(
    { centre: [40, 0], zoom: 0 },
    { ...FRAME, width: 800 },
  ).bounds;

  expect([west, east]).toEqual([-180, 180]);
});
