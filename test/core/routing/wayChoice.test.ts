import { describe, expect, test } from 'vitest';
import { listPoints, listWayNames } from '../../support/pathInspection';
import {
  createRectangle,
  createStreet,
  createWay,
  planSampleRoute,
} from '../../support/sampleStreets';
import type { SampleMap } from '../../support/sampleStreets';

type Tags = Record<string, string>;

/** Chooses between a 200 m way with `tags`, whose middle node has `nodeTags`, and a lit 280 m lane. */
function chooseWay(tags: Tags, nodeTags: Tags = {}) {
  const map: SampleMap = {
    ways: [
      createStreet('West', [-50, 0], [0, 0]),
      createWay({ ...tags, name: 'Direct' }, [0, 0], [100, 0], [200, 0]),
      createWay(
        { highway: 'residential', lit: 'yes', name: 'Lane' },
        [0, 0],
        [0, 40],
        [200, 40],
        [200, 0],
      ),
      createStreet('East', [200, 0], [250, 0]),
    ],
    nodes: [{ point: [100, 0], tags: nodeTags }],
  };
  return listWayNames(
    planSampleRoute(map, [
      [-50, 0],
      [250, 0],
    ]),
  )[1];
}

test('takes a lit 280 m lane instead of an unlit 200 m park path', () => {
  expect(chooseWay({ highway: 'footway', lit: 'no' })).toBe('Lane');
});

test.each<Tags>([
  { highway: 'residential' },
  { highway: 'footway', lit: 'yes' },
  { highway: 'residential', oneway: '-1' },
  { highway: 'residential', access: 'destination' },
  { highway: 'residential', access: 'private', foot: 'yes' },
])('takes a shorter way tagged %j', tags => {
  expect(chooseWay(tags)).toBe('Direct');
});

test.each<Tags>([
  { highway: 'primary' },
  { highway: 'trunk_link' },
  { highway: 'motorway' },
  { highway: 'construction' },
  { highway: 'footway' },
  { highway: 'steps', lit: 'yes' },
  { highway: 'service', service: 'driveway' },
  { highway: 'residential', access: 'private' },
  { highway: 'residential', access: 'private;delivery' },
  { highway: 'residential', foot: 'no' },
])('avoids a shorter way tagged %j', tags => {
  expect(chooseWay(tags)).toBe('Lane');
});

test.each<Tags>([
  { barrier: 'bollard' },
  { barrier: 'gate' },
  { barrier: 'gate', access: 'no', foot: 'yes' },
])('passes a barrier tagged %j', nodeTags => {
  expect(chooseWay({ highway: 'residential' }, nodeTags)).toBe('Direct');
});

test.each<Tags>([
  { barrier: 'gate', locked: 'yes' },
  { barrier: 'gate', access: 'private' },
  { barrier: 'wall' },
  { barrier: 'stile' },
])('avoids a barrier tagged %j', nodeTags => {
  expect(chooseWay({ highway: 'residential' }, nodeTags)).toBe('Lane');
});

describe('main roads', () => {
  test('avoids an untagged pavement beside a main road', () => {
    const ways = [
      createWay({ highway: 'primary' }, [-100, -8], [300, -8]),
      createWay({ highway: 'footway', lit: 'yes' }, [0, 0], [200, 0]),
      createStreet('Lane', [0, 0], [0, 150], [200, 150], [200, 0]),
    ];
    expect(
      listWayNames(
        planSampleRoute({ ways }, [
          [0, 20],
          [200, 20],
        ]),
      ),
    ).toEqual(['Lane']);
  });

  test('walks further to use a marked crossing', () => {
    const map: SampleMap = {
      ways: [
        createWay({ highway: 'primary' }, [0, -100], [0, 0], [0, 60], [0, 200]),
        createStreet('Unmarked', [-50, 0], [0, 0], [50, 0]),
        createStreet('Marked', [-50, 0], [-50, 60], [0, 60], [50, 60], [50, 0]),
      ],
      nodes: [{ point: [0, 60], tags: { highway: 'crossing', crossing: 'traffic_signals' } }],
    };
    expect(
      listWayNames(
        planSampleRoute(map, [
          [-50, 0],
          [50, 0],
        ]),
      ),
    ).toEqual(['Marked']);
  });

  test('walks further to use a footbridge', () => {
    const ways = [
      createWay({ highway: 'primary' }, [0, -100], [0, 0], [0, 200]),
      createStreet('Street', [-50, 0], [0, 0], [50, 0]),
      createWay(
        { highway: 'footway', bridge: 'yes', name: 'Bridge' },
        [-50, 0],
        [-50, 60],
        [50, 60],
        [50, 0],
      ),
    ];
    expect(
      listWayNames(
        planSampleRoute({ ways }, [
          [-50, 0],
          [50, 0],
        ]),
      ),
    ).toEqual(['Bridge']);
  });

  test('stays on one pavement for 30 m instead of crossing twice to a quiet street', () => {
    const ways = [
      createWay({ highway: 'primary', name: 'Main' }, [-100, 0], [0, 0], [30, 0], [100, 0]),
      createStreet('In', [0, -50], [0, 0]),
      createStreet('Out', [30, 0], [30, -50]),
      createStreet('Opposite', [0, 0], [0, 20], [30, 20], [30, 0]),
    ];
    const route = planSampleRoute({ ways }, [
      [0, -50],
      [30, -50],
    ]);
    expect(listWayNames(route)).toEqual(['In', 'Main', 'Out']);
  });
});

describe('squares', () => {
  const squareTags = { highway: 'pedestrian', area: 'yes' };

  test('walks straight across a square', () => {
    const ways = [
      createStreet('In', [-50, 0], [0, 0]),
      createRectangle(squareTags, [0, 0], [80, 60]),
      createStreet('Out', [80, 60], [130, 60]),
    ];
    const route = planSampleRoute({ ways }, [
      [-50, 0],
      [130, 60],
    ]);
    expect(route.lengthM).toBeCloseTo(200, 0);
  });

  test('does not cut outside an L-shaped square', () => {
    const ways = [
      createStreet('In', [150, 20], [100, 20]),
      createWay(squareTags, [0, 0], [100, 0], [100, 20], [20, 20], [20, 100], [0, 100], [0, 0]),
      createStreet('Out', [20, 100], [20, 150]),
    ];
    expect(
      listPoints(
        planSampleRoute({ ways }, [
          [150, 20],
          [20, 150],
        ]),
      ),
    ).toContainEqual([20, 20]);
  });
});
