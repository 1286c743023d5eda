import { randomUUID } from 'node:crypto';
import { toLatLng } from '@glimmerlane/core/geo/projection';
import { publishAndWait } from '@glimmerlane/dev/server/publishTrail';
import { TEST_LOGINS } from '@glimmerlane/dev/server/testLogins';
import { expect, onTestFinished, test } from 'vitest';
import { listUnspokenTurns, walkToFinish } from './support/offlineJourney';
import { findHouses } from './support/realHouses';
import { startStack } from './support/stack';
import { startWalk } from './support/walker';

const mapFile = process.env.TEST_MAP_FILE;
const TRAIL_ID = 'REA1MAP1';
const STOP_COUNT = 12;

async function publishRealTrail(stack) {
  const houses = await findHouses(stack.pool, STOP_COUNT);
  const stops = houses.map(({ position }, index) => ({
    id: randomUUID(),
    order: index + 1,
    name: `House ${index + 1}`,
    location: toLatLng(position),
  }));
  const api = await stack.createApi(TEST_LOGINS.organiser);
  await api.saveDraft(TRAIL_ID, { name: 'Real Streets', kind: 'organiser', stops });
  await api.generateRoute(TRAIL_ID);
  await publishAndWait(api, TRAIL_ID);
}

test.skipIf(!mapFile)('a 12-stop trail on TEST_MAP_FILE is walked offline', async () => {
  const stack = await startStack({ isSeeded: false, mapFile });
  onTestFinished(stack.close);
  await publishRealTrail(stack);
  const phone = await stack.openPhone();
  const { pack, walker } = await startWalk(phone, TRAIL_ID, 'elf');
  await phone.setConditions({ isAirplaneMode: true });
  await stack.stopApi();

  await walkToFinish(phone, { pack, walker });

  // The walk finishes on entering the last stop's radius.
  const finishM = pack.lengthM - pack.stops[STOP_COUNT - 1].radiusM;
  expect(await listUnspokenTurns(phone, pack, 'elf', finishM)).toEqual([]);
  expect(phone.pageErrors).toEqual([]);
});
