import { TEST_LOGINS } from '@glimmerlane/dev/server/testLogins';
import { expect, onTestFinished, test } from 'vitest';
import { createTrail, generateRoute, placeStops, publishTrail } from './support/organiserSteps';
import { findHouses } from './support/realHouses';
import { startStack } from './support/stack';

const mapFile = process.env.TEST_MAP_FILE;
const STOP_COUNT = 6;

test.skipIf(!mapFile)('a trail is built and published on TEST_MAP_FILE', async () => {
  const stack = await startStack({ isSeeded: false, mapFile });
  onTestFinished(stack.close);
  const houses = await findHouses(stack.pool, STOP_COUNT);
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
