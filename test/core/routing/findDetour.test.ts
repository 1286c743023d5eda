import type { Point } from '@glimmerlane/core/geo/projection';
import { findDetour } from '@glimmerlane/core/routing/findDetour';
import { expect, test } from 'vitest';
import { listPoints } from '../../support/pathInspection';
import { sampleProjection } from '../../support/samplePack';
import { createSampleGraph, createWay } from '../../support/sampleStreets';
import { SAMPLE_TOWN } from '../../support/sampleTown';

function findDetourPoints(from: Point, targets: Point[], map = SAMPLE_TOWN) {
  const { unproject } = sampleProjection;
  const detour = findDetour(createSampleGraph(map), unproject(from), targets.map(unproject));
  return detour && listPoints(detour);
}

test('follows the streets from the way nearest to the walker', () => {
  expect(findDetourPoints([300, 108], [[100, 0]])).toEqual([
    [300, 100],
    [200, 100],
    [200, 0],
    [100, 0],
  ]);
});

test('leads to the target that is nearest on foot, not in a straight line', () => {
  expect(
    findDetourPoints(
      [320, 100],
      [
        [320, 0],
        [200, 150],
      ],
    )?.at(-1),
  ).toEqual([200, 150]);
});

test('ignores a nearer path that is not connected to the targets', () => {
  const island = createWay({ highway: 'footway' }, [280, 130], [320, 130]);
  const map = { ways: [...SAMPLE_TOWN.ways, island] };
  expect(findDetourPoints([300, 128], [[100, 0]], map)?.[0]).toEqual([300, 100]);
});

test('is null outside the area of the graph', () => {
  expect(findDetourPoints([5000, 0], [[100, 0]])).toBeNull();
});

test('is null without targets', () => {
  expect(findDetourPoints([100, 0], [])).toBeNull();
});
