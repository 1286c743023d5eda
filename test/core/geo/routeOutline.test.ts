import { createRouteOutline } from '@glimmerlane/core/geo/routeOutline';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleProjection } from '../../support/samplePack';

const coordinatesArbitrary = fc.array(
  fc.tuple(fc.nat(3000), fc.nat(3000)).map(sampleProjection.unproject),
  { minLength: 2, maxLength: 300, size: 'max' },
);

test('an outline has at most 40 points and keeps both ends of the route', () => {
  fc.assert(
    fc.property(coordinatesArbitrary, coordinates => {
      const outline = createRouteOutline(coordinates);
      expect(outline.length).toBeLessThanOrEqual(40);
      expect([outline[0], outline.at(-1)]).toEqual([coordinates[0], coordinates.at(-1)]);
    }),
  );
});
