import { isRouteStale } from '@glimmerlane/core/rules/routeStaleness';
import { expect, test } from 'vitest';
import { createSamplePack, createUuid } from '../../support/samplePack';

const { stops } = createSamplePack().pack;

test.each([
  ['moving', stops.with(0, { ...stops[0], location: stops[1].location })],
  ['adding', [...stops, { ...stops[0], id: createUuid(4) }]],
  ['removing', stops.slice(0, 2)],
  ['reordering', stops.toReversed()],
])('%s a stop makes the route stale', (_name, editedStops) => {
  expect(isRouteStale(stops, editedStops)).toBe(true);
});

test('editing a stop’s name and radius does not make the route stale', () => {
  expect(isRouteStale(stops, stops.with(0, { ...stops[0], name: 'Ivy', radiusM: 40 }))).toBe(false);
});
