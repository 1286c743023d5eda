import type { Point } from '@glimmerlane/core/geo/projection';
import { planTrailRoute } from '@glimmerlane/server/maps/planTrailRoute';
import { beforeEach, expect, test, vi } from 'vitest';
import { listPoints, toSamplePoint } from '../../support/pathInspection';
import { createUuid } from '../../support/samplePack';
import { createHouse, createRectangle, createStreet } from '../../support/sampleStreets';
import type { SampleMap } from '../../support/sampleStreets';
import { SAMPLE_TOWN } from '../../support/sampleTown';
import { createStops } from '../../support/testClient';
import { createMapDatabase } from './mapDatabase';

const { pool, importSample, clearMap } = await createMapDatabase();
beforeEach(clearMap);

async function planFromOrigin(map: SampleMap, pin: Point) {
  await importSample(map);
  return planTrailRoute(pool, createStops([[0, 0], pin]));
}

test('a stop snaps to the street in its building’s address', async () => {
  const ways = [...SAMPLE_TOWN.ways, createHouse('Holly Lane', [215, 30])];
  const route = await planFromOrigin({ ways }, [215, 30]);
  expect(toSamplePoint(route.stops[1].streetPosition)).toEqual([215, 0]);
});

test('a stop snaps to the street of a nearby address point', async () => {
  const map: SampleMap = {
    ways: SAMPLE_TOWN.ways,
    nodes: [{ point: [218, 26], tags: { 'addr:street': 'Holly Lane' } }],
  };
  const route = await planFromOrigin(map, [215, 30]);
  expect(toSamplePoint(route.stops[1].streetPosition)).toEqual([215, 0]);
});

test('stops on opposite banks of a river are joined by a distant bridge', async () => {
  const ways = [
    createStreet('South Bank', [0, 0], [1500, 0]),
    createStreet('Bridge', [1500, 0], [1500, 100]),
    createStreet('North Bank', [1500, 100], [0, 100]),
  ];
  expect((await planFromOrigin({ ways }, [0, 100])).lengthM).toBeCloseTo(3100, 0);
});

test('a route does not cross a hole in a square', async () => {
  const map = {
    ways: [
      createRectangle({}, [50, 0], [150, 100]),
      createRectangle({}, [80, 40], [120, 60]),
      createStreet('In', [0, 0], [50, 0]),
      createStreet('Out', [150, 100], [200, 100]),
    ],
    relations: [{ wayIds: [1, 2], tags: { type: 'multipolygon', highway: 'pedestrian' } }],
  };
  expect((await planFromOrigin(map, [200, 100])).lengthM).toBeCloseTo(300, 0);
});

test('a 17 km leg is routed along its corridor', async () => {
  const ways = Array.from({ length: 120 }, (_, index) =>
    createStreet('Long Road', [index * 100, index * 100], [index * 100 + 100, index * 100 + 100]),
  );
  expect(listPoints(await planFromOrigin({ ways }, [12_000, 12_000]))).toHaveLength(121);
});

test.each<[string, Point]>([
  ['The map around “House 2” has not been imported', [5000, 0]],
  ['“House 2” is over 200 m from any public street', [-250, 0]],
])('explains a failure: %s', async (detailPart, pin) => {
  await expect(planFromOrigin(SAMPLE_TOWN, pin)).rejects.toMatchObject({
    body: { code: 'no_route', stopId: createUuid(2), detail: expect.stringContaining(detailPart) },
  });
});

test('far-apart stops are refused without a query', async () => {
  const query = vi.fn();
  await expect(
    planTrailRoute(
      { query },
      createStops([
        [0, 0],
        [900_000, 0],
      ]),
    ),
  ).rejects.toMatchObject({
    body: { detail: expect.stringContaining('20 km') },
  });
  expect(query).not.toHaveBeenCalled();
});
