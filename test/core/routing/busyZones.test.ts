import { describe, expect, test } from 'vitest';
import { toSamplePoint } from '../../support/pathInspection';
import { createStreet, createWay, planSampleRoute } from '../../support/sampleStreets';
import type { SampleWay } from '../../support/sampleStreets';

const MAIN_ROAD = createWay({ highway: 'primary' }, [-300, 0], [0, 0], [20, 0], [200, 0], [500, 0]);

/** From the start of the first of `ways` to the end of the last. */
function planRouteAlong(ways: SampleWay[], mainRoad = MAIN_ROAD) {
  const points = ways.flatMap(way => way.points);
  return planSampleRoute({ ways: [...ways, mainRoad] }, [points[0], points[points.length - 1]]);
}

function listZones(ways: SampleWay[], mainRoad = MAIN_ROAD) {
  const { busyZones } = planRouteAlong(ways, mainRoad);
  return busyZones.map(({ kind, startM, endM }) => [kind, Math.round(startM), Math.round(endM)]);
}

describe('a street across a main road', () => {
  const street = createStreet('Across', [0, -100], [0, 0], [0, 100]);

  test('has a crossing zone', () => {
    expect(listZones([street])).toEqual([['crossing', 95, 105]]);
  });

  test('has a polygon that starts 20 m before the centre line', () => {
    const [outerRing] = planRouteAlong([street]).busyZones[0].polygon.coordinates;
    expect(Math.min(...outerRing.map(position => toSamplePoint(position)[1]))).toBe(-20);
  });
});

describe('a route that joins a main road', () => {
  const entry = createStreet('In', [0, -100], [0, 0]);

  test('has one zone for the whole stretch', () => {
    const exit = createStreet('Out', [200, 0], [200, 100]);
    expect(listZones([entry, exit])).toEqual([['alongside', 95, 305]]);
  });

  test('counts the stretch in its statistics', () => {
    const exit = createStreet('Out', [200, 0], [200, 100]);
    expect(planRouteAlong([entry, exit]).statistics.busyRoadM).toBe(210);
  });

  test('does not cross if it leaves on the same side', () => {
    const exit = createStreet('Out', [20, 0], [20, -100]);
    expect(listZones([entry, exit])).toEqual([['alongside', 95, 125]]);
  });

  test('crosses if it leaves on the other side', () => {
    const exit = createStreet('Out', [20, 0], [20, 100]);
    expect(listZones([entry, exit])).toEqual([['crossing', 95, 125]]);
  });
});

describe('a path parallel to a main road', () => {
  const createPath = (offsetM: number) =>
    createWay({ highway: 'footway' }, [-400, offsetM], [600, offsetM]);

  test('is busy where it is within 15 m', () => {
    expect(listZones([createPath(10)])).toEqual([
      ['alongside', expect.closeTo(89, -1), expect.closeTo(911, -1)],
    ]);
  });

  test('is quiet at 20 m', () => {
    expect(listZones([createPath(20)])).toEqual([]);
  });

  test('is busy even if the road is closed to walkers', () => {
    const closedRoad = { ...MAIN_ROAD, tags: { highway: 'trunk', foot: 'no' } };
    expect(listZones([createPath(10)], closedRoad)).toHaveLength(1);
  });

  test('is quiet if the road is in a tunnel', () => {
    const tunnel = { ...MAIN_ROAD, tags: { highway: 'trunk', tunnel: 'yes' } };
    expect(listZones([createPath(10)], tunnel)).toEqual([]);
  });
});

test.each(['bridge', 'tunnel'])('a %s across a main road has no zone', structure => {
  const way = createWay({ highway: 'footway', [structure]: 'yes' }, [100, -100], [100, 100]);
  expect(listZones([way])).toEqual([]);
});

test('a bridge that crosses a main road at a shallow angle has no zone', () => {
  const bridge = createWay({ highway: 'footway', bridge: 'yes' }, [-200, -100], [400, 100]);
  expect(listZones([bridge])).toEqual([]);
});
