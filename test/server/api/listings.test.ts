import { MAX_LISTED_TRAIL_COUNT, saveListing } from '@glimmerlane/server/queries/listings';
import { insertTrail } from '@glimmerlane/server/queries/trails';
import { afterAll, expect, test } from 'vitest';
import { createSamplePack } from '../../support/samplePack';
import { createDraftInput, createTrailId, registerUser } from '../../support/testClient';
import { startTestServer } from '../../support/testServer';

const server = await startTestServer();
afterAll(server.close);

const user = await registerUser(server.url);

test('a world-wide box gives a bounded list, nearest to its middle first', async () => {
  const { id: ownerId } = await user.getAccount();
  const { pack } = createSamplePack();
  const trailIds = Array.from({ length: MAX_LISTED_TRAIL_COUNT + 1 }, createTrailId);
  for (const [index, id] of trailIds.entries()) {
    await insertTrail(server.pool, id, ownerId, createDraftInput());
    await saveListing(server.pool, { ...pack, id, centre: { lat: 0, lng: 170 - index } }, 'open');
  }

  const { trails, isTruncated } = await user.listTrails([-180, -90, 180, 90]);

  expect(trails.map(trail => trail.id)).toEqual(trailIds.slice(1).reverse());
  expect(isTruncated).toBe(true);
});

test('search finds places in the imported map', async () => {
  expect((await user.searchByName('frost')).places).toMatchObject([{ name: 'Frostley' }]);
});
