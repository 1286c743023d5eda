import type { Point } from '@glimmerlane/core/geo/projection';
import { describe, expect, test } from 'vitest';
import { toSamplePoint } from '../../support/pathInspection';
import { createUuid } from '../../support/samplePack';
import { createStreet, createWay, planSampleRoute } from '../../support/sampleStreets';
import type { SampleWay } from '../../support/sampleStreets';

const FRONT_STREET = createStreet('St Mary’s Road', [0, 0], [100, 0], [300, 0]);
const SIDE_STREET = createStreet('Side Street', [100, 0], [100, 4], [100, 200]);
const ALLEY = createWay({ highway: 'service' }, [0, 0], [0, 30], [300, 30]);

function snapLastStop(ways: SampleWay[], pin: Point, addressStreet?: string) {
  const addressStreets = addressStreet === undefined ? [] : [addressStreet, addressStreet];
  const route = planSampleRoute({ ways }, [[20, 0], pin], addressStreets);
  return toSamplePoint(route.stops[1].streetPosition);
}

test('a house snaps to its street, not to the nearer alley behind it', () => {
  expect(snapLastStop([FRONT_STREET, ALLEY], [200, 20])).toEqual([200, 0]);
});

test('a corner house without an address snaps to the nearer street', () => {
  expect(snapLastStop([FRONT_STREET, SIDE_STREET], [115, 30])).toEqual([100, 30]);
});

test.each(['St Mary’s Road', "st. mary's  road"])(
  'the address "%s" selects its street',
  address => {
    expect(snapLastStop([FRONT_STREET, SIDE_STREET], [115, 30], address)).toEqual([115, 0]);
  },
);

test('a pin on a way stays there, whatever the nearest address', () => {
  expect(snapLastStop([FRONT_STREET, ALLEY], [200, 30], 'St Mary’s Road')).toEqual([200, 30]);
});

test('a house beside an unconnected street snaps to the connected network', () => {
  const island = createStreet('Island', [180, 40], [220, 40]);
  expect(snapLastStop([FRONT_STREET, island], [200, 30])).toEqual([200, 0]);
});

test('stops that are all on a smaller network stay on it', () => {
  const ways = [FRONT_STREET, createStreet('Larger', [0, 100], [900, 100])];
  expect(snapLastStop(ways, [200, 10])).toEqual([200, 0]);
});

describe('a house a few paces into a side street', () => {
  const ways = [FRONT_STREET, SIDE_STREET];

  test('is seen from the corner by a route that goes straight on', () => {
    const route = planSampleRoute({ ways }, [
      [0, 0],
      [107, 9],
      [300, 0],
    ]);
    expect(route.lengthM).toBeCloseTo(300, 0);
  });

  test('is seen from its own frontage by a route that turns in', () => {
    const route = planSampleRoute({ ways }, [
      [0, 0],
      [107, 9],
      [100, 200],
    ]);
    expect(toSamplePoint(route.stops[1].streetPosition)).toEqual([100, 9]);
  });
});

describe('failures', () => {
  const longStreet = createStreet('Long Road', [0, 0], [0, 11_000], [50, 11_000], [50, 500]);
  const farStreet = createStreet('Far Road', [0, 1000], [100, 1000]);

  test.each<[string, SampleWay[], Point]>([
    ['over 200 m from any public street', [FRONT_STREET], [100, 500]],
    ['No public street or path joins “Stop 2”', [FRONT_STREET, farStreet], [50, 1000]],
    ['limit of 20 km', [longStreet], [50, 500]],
    ['at the same point', [FRONT_STREET], [0, 10]],
  ])('name the stop at fault: %s', (detailPart, ways, pin) => {
    const body = {
      code: 'no_route',
      message: 'Could not find a walking route',
      detail: expect.stringContaining(detailPart),
      stopId: createUuid(2),
    };
    expect(() => planSampleRoute({ ways }, [[0, 0], pin])).toThrow(
      expect.objectContaining({ body }),
    );
  });

  test('one stop is not a route', () => {
    expect(() => planSampleRoute({ ways: [FRONT_STREET] }, [[0, 0]])).toThrow(
      'Could not find a walking route',
    );
  });
});
