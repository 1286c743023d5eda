import type { Point } from '@glimmerlane/core/geo/projection';
import type { Bounds } from '@glimmerlane/core/model/geometry';
import { planTrailRoute } from '@glimmerlane/server/maps/planTrailRoute';
import { getMapBounds } from '@glimmerlane/server/queries/mapAreas';
import { listStreetWays } from '@glimmerlane/server/queries/streets';
import { beforeEach, describe, expect, test } from 'vitest';
import { listWayNames } from '../../support/pathInspection';
import { createSampleOsmText } from '../../support/sampleOsm';
import { sampleProjection } from '../../support/samplePack';
import { createStreet, createWay } from '../../support/sampleStreets';
import type { SampleWay } from '../../support/sampleStreets';
import { createStops } from '../../support/testClient';
import { createMapDatabase } from './mapDatabase';
import { createPbfBlocks } from './samplePbf';

const { pool, importFile, importSample, clearMap, listNames } = await createMapDatabase();
beforeEach(clearMap);

const WEST_STREET = { id: 1, ...createStreet('West', [0, 0], [400, 0]) };
const MIDDLE_STREET = { id: 2, ...createStreet('Middle', [400, 0], [600, 0]) };
const EAST_STREET = { id: 3, ...createStreet('East', [600, 0], [1000, 0]) };

function createBounds(westM: number, eastM: number): Bounds {
  return [
    ...sampleProjection.unproject([westM, -500]),
    ...sampleProjection.unproject([eastM, 500]),
  ];
}

async function countWaterFeatures() {
  return (await pool.query("SELECT FROM map_features WHERE layer = 'water'")).rowCount;
}

test('imports the streets and multipolygons of a PBF file', async () => {
  const summary = await importFile('sample.osm.pbf', Buffer.concat(createPbfBlocks()));
  expect(summary).toMatchObject({ featureCount: 2, streetCount: 1 });
  expect(await listNames()).toEqual(['Binary Lane']);
});

test('keeps quotes, commas and backslashes in a name', async () => {
  const name = 'The "Old", \\N Way & <Lane>';
  await importSample({ ways: [createStreet(name, [0, 0], [100, 0])] });
  expect(await listNames()).toEqual([name]);
});

test('the map has no bounds before the first import', async () => {
  expect(await getMapBounds(pool)).toBeNull();
});

test('the map has the bounds that the file declares', async () => {
  await importSample({ ways: [WEST_STREET], bounds: createBounds(0, 500) });
  expect(await getMapBounds(pool)).toEqual(createBounds(0, 500));
});

describe('refreshing an area', () => {
  const bounds = createBounds(-100, 1100);

  test('removes the features that the new file lacks', async () => {
    await importSample({ ways: [WEST_STREET, EAST_STREET], bounds });
    await importSample({ ways: [WEST_STREET], bounds });
    expect(await listNames()).toEqual(['West']);
  });

  test('removes them from a file without bounds too', async () => {
    const north = { id: 4, ...createStreet('North', [900, 200], [1000, 200]) };
    const south = { id: 5, ...createStreet('South', [0, -200], [100, -200]) };
    await importSample({ ways: [north, MIDDLE_STREET, south], bounds: null });
    await importSample({ ways: [north, south], bounds: null });
    expect(await listNames()).toEqual(['North', 'South']);
  });

  test('changes the next route', async () => {
    const stops = createStops(WEST_STREET.points);
    await importSample({ ways: [WEST_STREET], bounds });
    await planTrailRoute(pool, stops);
    await importSample({ ways: [createStreet('Renamed', ...WEST_STREET.points)], bounds });
    expect(listWayNames(await planTrailRoute(pool, stops))).toEqual(['Renamed']);
  });

  test('keeps a multipolygon of which the new file has only a part', async () => {
    const northBank = { id: 10, ...createWay({}, [0, 50], [50, 90], [100, 50]) };
    const southBank = { id: 11, ...createWay({}, [0, 50], [50, 10], [100, 50]) };
    const relations = [{ wayIds: [10, 11], tags: { type: 'multipolygon', natural: 'water' } }];
    await importSample({ ways: [WEST_STREET, northBank, southBank], relations, bounds });
    await importSample({ ways: [WEST_STREET, southBank], relations, bounds });
    expect(await countWaterFeatures()).toBe(1);
  });
});

describe('several areas', () => {
  const westArea = { ways: [WEST_STREET, MIDDLE_STREET], bounds: createBounds(-100, 550) };
  const eastArea = { ways: [MIDDLE_STREET, EAST_STREET], bounds: createBounds(450, 1100) };

  test('join into one network where they overlap', async () => {
    await importSample(westArea);
    await importSample(eastArea);
    const route = await planTrailRoute(
      pool,
      createStops([
        [0, 0],
        [1000, 0],
      ]),
    );
    expect(listWayNames(route)).toEqual(['West', 'Middle', 'East']);
  });

  test('can be imported concurrently', async () => {
    await Promise.all([
      importFile('west.osm', createSampleOsmText(westArea)),
      importFile('east.osm', createSampleOsmText(eastArea)),
    ]);
    expect(await listNames()).toEqual(['East', 'Middle', 'West']);
  });

  test.each([
    ['a town just beyond the border', 30, 1000],
    ['a distant farm', 1, 20_000],
  ])(
    '%s is kept when it is in a region’s box but not its extract',
    async (_description, streetCount, westM) => {
      const townStreets = Array.from({ length: streetCount }, (_, index): SampleWay => ({
        id: 100 + index,
        ...createStreet('Town', [westM, index], [westM + 100, index]),
      }));
      await importSample({ ways: townStreets });
      await importSample({ ways: [WEST_STREET], bounds: createBounds(-100, 30_000) });
      expect(await listNames()).toEqual(['Town', 'West']);
    },
  );
});

describe('a way with a node that the file omits', () => {
  const points = [0, 100, 200, 300, 400].map((x): Point => [x, 0]);
  const completeText = createSampleOsmText({
    ways: [createStreet('Clipped', ...points)],
    nodes: [{ point: [200, 0], tags: { note: 'omitted' } }],
  });
  const clippedText = completeText.replace(/<node.*omitted.*/, '');

  async function listNodeCounts() {
    return (await listStreetWays(pool, [createBounds(0, 400)])).map(way => way.nodes.length);
  }

  test('is split at the gap', async () => {
    await importFile('clipped.osm', clippedText);
    expect(await listNodeCounts()).toEqual([2, 2]);
  });

  test('does not replace a complete copy', async () => {
    await importFile('complete.osm', completeText);
    await importFile('clipped.osm', clippedText);
    expect(await listNodeCounts()).toEqual([5]);
  });
});
