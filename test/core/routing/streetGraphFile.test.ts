import { findDetour } from '@glimmerlane/core/routing/findDetour';
import { parseStreetGraph } from '@glimmerlane/core/routing/streetGraphFile';
import type { StreetWay } from '@glimmerlane/core/routing/streetWay';
import { decodeWay, encodeWay, NODE_KINDS, WAY_KINDS } from '@glimmerlane/core/routing/wayEncoding';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { sampleProjection } from '../../support/samplePack';
import version1File from './fixtures/streets.v1.json';

test('a version 1 file still opens and routes', () => {
  const graph = parseStreetGraph(JSON.stringify(version1File));
  const { unproject } = sampleProjection;
  expect(findDetour(graph, unproject([100, 100]), [unproject([400, 30])])?.sections).toMatchObject([
    { kind: 'footpath', name: null },
    { kind: 'street', name: 'St Mary’s Road' },
    { kind: 'street', name: 'Holly Lane' },
    { kind: 'mainRoad', name: 'High Road' },
  ]);
});

test('a file of an unknown version is rejected', () => {
  const text = JSON.stringify({ ...version1File, formatVersion: 2 });
  expect(() => parseStreetGraph(text)).toThrow('formatVersion');
});

test('any way survives encoding', () => {
  const createDegrees = (limit: number) =>
    fc.integer({ min: -limit * 1e7, max: limit * 1e7 }).map(units => units / 1e7);
  const wayArbitrary: fc.Arbitrary<StreetWay> = fc.record({
    kind: fc.constantFrom(...WAY_KINDS),
    name: fc.option(fc.string()),
    squareId: fc.option(fc.string()),
    isWalkable: fc.boolean(),
    isBridge: fc.boolean(),
    isTunnel: fc.boolean(),
    isRoundabout: fc.boolean(),
    isLit: fc.boolean(),
    isUnlit: fc.boolean(),
    isUnpaved: fc.boolean(),
    isSecondaryRoad: fc.boolean(),
    isCarriagewayOnly: fc.boolean(),
    nodes: fc.array(
      fc.record({
        id: fc.maxSafeNat(),
        position: fc.tuple(createDegrees(180), createDegrees(90)),
        kind: fc.constantFrom(...NODE_KINDS),
      }),
    ),
  });
  fc.assert(
    fc.property(wayArbitrary, way => {
      expect(decodeWay(encodeWay(way))).toEqual(way);
    }),
  );
});
