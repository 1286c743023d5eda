import { toLngLat } from '@glimmerlane/core/geo/projection';
import { searchPlaces } from '@glimmerlane/server/queries/places';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { toSamplePoint } from '../../support/pathInspection';
import { createStreet } from '../../support/sampleStreets';
import { SAMPLE_TOWN } from '../../support/sampleTown';
import { createMapDatabase } from './mapDatabase';

const { pool, importSample } = await createMapDatabase();
await importSample({
  ways: [
    ...SAMPLE_TOWN.ways,
    createStreet('Holly Lane', [-100, 0], [0, 0]),
    createStreet('Holly Lane', [5000, 0], [5100, 0]),
    createStreet('Frostley Road', [5000, 0], [5000, 100]),
    createStreet('Große Straße', [5100, 0], [5100, 100]),
  ],
  nodes: [
    { point: [100, 90], tags: { place: 'village', name: 'Frostley' } },
    { point: [5050, 50], tags: { place: 'village', name: 'Yuleford' } },
  ],
});

async function searchNames(text: string) {
  return (await searchPlaces(pool, text)).map(place => place.name);
}

test.each([
  ['CAFE ROW', 'Café Row'],
  ['  ty   gwyn ', 'Tŷ Gwyn'],
  ["st. mary's", 'St Mary’s Road'],
  ['marys', 'St Mary’s Road'],
  ['grosse strasse', 'Große Straße'],
  ['rob', 'Robin Close'],
])('"%s" finds %s', async (text, name) => {
  expect(await searchNames(text)).toEqual([name]);
});

test('a settlement comes before a street named after it', async () => {
  expect(await searchNames('frost')).toEqual(['Frostley', 'Frostley Road']);
});

test('a street name is listed once for each locality', async () => {
  const places = await searchPlaces(pool, 'holly lane');
  expect(places.map(place => place.locality)).toEqual(['Frostley', 'Yuleford']);
});

test('a settlement after a comma puts its own street first', async () => {
  const [place] = await searchPlaces(pool, 'Holly Lane, yule');
  expect(place.locality).toBe('Yuleford');
});

test('a street’s centre is on the street', async () => {
  const [place] = await searchPlaces(pool, 'robin close');
  expect(toSamplePoint(toLngLat(place.centre))).toEqual([460, 0]);
});

test.each(['', '%', '_', '\\', '\0'])('%j matches nothing', async text => {
  expect(await searchNames(text)).toEqual([]);
});

test('any text gives at most ten results', async () => {
  await fc.assert(
    fc.asyncProperty(fc.string({ unit: 'binary' }), async text => {
      expect((await searchPlaces(pool, text)).length).toBeLessThanOrEqual(10);
    }),
  );
});
