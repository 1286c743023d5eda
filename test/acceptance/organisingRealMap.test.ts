import { TEST_LOGINS } from '@glimmerlane/dev/server/testLogins';
import { getMapBounds } from '@glimmerlane/server/queries/places';
import { expect, onTestFinished, test } from 'vitest';
import { createTrail, generateRoute, placeStops, publishTrail } from './support/organiserSteps';
import { startStack } from './support/stack';

const mapFile = process.env.TEST_MAP_FILE;
const STOP_COUNT = 6;

/** The nearest building to each of the named streets at the centre of the latest import. */
async function findHouses(pool) {
  const { rows } = await pool.query(
    `WITH streets AS (
       SELECT name, geometry FROM map_features
       WHERE layer = 'roads' AND class = 'street' AND name IS NOT NULL
       ORDER BY geometry <-> ST_Transform(ST_Centroid(ST_MakeEnvelope($1, $2, $3, $4, 4326)), 3857)
       LIMIT $5 * 4
     )
     SELECT DISTINCT ON (house.id) streets.name AS street,
            ARRAY[ST_X(house.centre), ST_Y(house.centre)] AS position
     FROM streets, LATERAL (
       SELECT id, ST_Transform(ST_Centroid(geometry), 4326) AS centre FROM map_features
       WHERE layer = 'buildings' ORDER BY geometry <-> ST_Centroid(streets.geometry) LIMIT 1
     ) house
     ORDER BY house.id LIMIT $5`,
    [...(await getMapBounds(pool)), STOP_COUNT],
  );
  return rows;
}

test.skipIf(!mapFile)('a trail is built and published on TEST_MAP_FILE', async () => {
  const stack = await startStack({ isSeeded: false, mapFile });
  onTestFinished(stack.close);
  const houses = await findHouses(stack.pool);
  const phone = await stack.openPhone();
  await stack.signIn(phone, TEST_LOGINS.organiser);
  await phone.openTab('Organise');

  await createTrail(phone, 'Real Streets', houses[0].street);
  await placeStops(
    phone,
    houses.map(house => house.position),
  );
  await generateRoute(phone);
  await publishTrail(phone);

  const { trails } = await (await stack.createApi()).searchByName('Real Streets');
  expect(trails).toMatchObject([{ stopCount: STOP_COUNT, packVersion: 1 }]);
  expect(phone.pageErrors).toEqual([]);
});
