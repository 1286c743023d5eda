import { getPointAt } from '@glimmerlane/core/geo/measuredLine';
import { toLngLat } from '@glimmerlane/core/geo/projection';
import { TEST_LOGINS } from '@glimmerlane/dev/server/testLogins';
import { SHOP_TRAIL } from '@glimmerlane/dev/village/trails/shopTrail';
import { STORY_TRAIL } from '@glimmerlane/dev/village/trails/storyTrail';
import { expect } from 'vitest';
import { listUnspokenTurns, walkToFinish } from './support/offlineJourney';
import { setUpPhoneTests } from './support/phoneTest';
import { continueFromStop, getLatestWalk, startWalk } from './support/walker';

const { stack, test } = await setUpPhoneTests();

async function startAndVisitFirstStop(phone) {
  const { pack, walker } = await startWalk(phone, STORY_TRAIL.id);
  await walker.walkTo(5);
  await continueFromStop(phone, pack.stops[0]);
  return { pack, walker };
}

async function expectTickedInDrawer(phone, stop) {
  await phone.tapButton(/Next stop/);
  await expect.poll(() => phone.getButton(`${stop.name}, ticked`).isVisible()).toBe(true);
}

test('4. Offline guidance', async ({ phone, onTestFinished }) => {
  const { pack, walker } = await startWalk(phone, STORY_TRAIL.id);
  const [firstStop, secondStop] = pack.stops;
  await phone.setConditions({ isAirplaneMode: true });
  await stack.stopApi();
  onTestFinished(stack.startApi);

  const [x, y] = walker.route.projection.project(toLngLat(firstStop.location));
  await walker.visitPoints([[x + 10, y]]);
  expect((await getLatestWalk(phone)).visitedStopIds).toEqual([firstStop.id]);

  await continueFromStop(phone, firstStop);
  await walker.walkTo(secondStop.atRouteM);
  expect(await listUnspokenTurns(phone, pack, 'santa', secondStop.atRouteM)).toEqual([]);
});

test('5. Pocket mode', async ({ phone }) => {
  const { pack, walker } = await startAndVisitFirstStop(phone);

  await phone.setConditions({ isInPocket: true });
  await walker.walkTo(pack.stops[1].atRouteM + 10);
  await phone.setConditions({ isInPocket: false });

  await continueFromStop(phone, pack.stops[1]);
  const foundIndexes = pack.stops.slice(0, 2).map(stop => stop.letterIndex);
  await phone.waitForText(
    [...pack.magicWord]
      .map((letter, index) => (foundIndexes.includes(index) ? letter : '_'))
      .join(' '),
  );
  await expectTickedInDrawer(phone, pack.stops[1]);
});

test('6. Resume', async ({ phone }) => {
  const { pack, walker } = await startAndVisitFirstStop(phone);
  await phone.tapButton('Pause');

  await phone.restartApp();
  await phone.openTab('My Walks');
  await phone.tapButton('Resume');

  await expectTickedInDrawer(phone, pack.stops[0]);
  await walker.walkTo(pack.stops[1].atRouteM);
  expect((await getLatestWalk(phone)).visitedStopIds).toEqual([pack.stops[0].id, pack.stops[1].id]);
});

test('7. Tracking ends', async ({ phone }) => {
  const { pack, walker } = await startAndVisitFirstStop(phone);

  await phone.tapButton('Leave');
  const leftWalk = await getLatestWalk(phone);
  await walker.walkTo(pack.stops[1].atRouteM);

  expect(await phone.getActivity()).toMatchObject({
    isWatchingLocation: false,
    serviceNotification: null,
  });
  expect(await getLatestWalk(phone)).toEqual({ ...leftWalk, state: 'left' });
});

test('8. Busy road', async ({ phone }) => {
  const { pack, walker } = await startWalk(phone, STORY_TRAIL.id);
  const { startM } = pack.busyZones[0];
  // 19 s from outside the zone's 15 m margin to inside it.
  const approach = Array.from({ length: 19 }, (_, second) =>
    getPointAt(walker.route, startM - 29 + second * 1.5),
  );

  await walker.visitPoints(approach.slice(0, 4));
  expect(await phone.getText('Hold hands').count()).toBe(0);
  await walker.visitPoints(approach.slice(4));
  await phone.waitForText('Hold hands');
  await phone.tapButton('We’re holding hands');
  await walker.visitPoints([...approach.toReversed(), ...approach]);

  expect(await phone.getText('Hold hands').count()).toBe(0);
  expect((await phone.getActivity()).vibrations).toEqual(['warning']);
});

test('12. Permission denied', async ({ phone }) => {
  await phone.setConditions({ isLocationAllowed: false });
  const { pack } = await startWalk(phone, STORY_TRAIL.id);
  await phone.waitForText('No location: tick by hand');

  await phone.tapButton('We’re here');
  await continueFromStop(phone, pack.stops[0]);

  await expectTickedInDrawer(phone, pack.stops[0]);
  expect((await phone.getActivity()).isWatchingLocation).toBe(false);
});

test('no position is sent or stored during a signed-in, online walk', async ({ phone }) => {
  await stack.signIn(phone, TEST_LOGINS.walker);
  const startedWalk = await startWalk(phone, SHOP_TRAIL.id);
  const requestTexts = [];
  phone.page.context().on('request', request => {
    if (request.url().includes('/api/'))
      requestTexts.push(`${request.url()} ${request.postData()}`);
  });

  await walkToFinish(phone, startedWalk);
  await phone.fillField('Type the magic word', startedWalk.pack.magicWord);
  await phone.tapButton('Claim the treat');
  await phone.waitForText('Treat code');

  // A tile request would reveal the position as well as a coordinate does.
  const positionPattern = /\d\.\d{4}|\/tiles\//;
  const storedWalks = await phone.page.evaluate(() =>
    Object.keys(localStorage)
      .filter(key => key.startsWith('walk:'))
      .map(key => localStorage.getItem(key)),
  );
  expect(requestTexts).toContainEqual(expect.stringContaining('/claim'));
  expect(requestTexts.filter(text => positionPattern.test(text))).toEqual([]);
  expect(storedWalks).toEqual([expect.not.stringMatching(/"(lat|lng|coordinates)"/)]);
});
