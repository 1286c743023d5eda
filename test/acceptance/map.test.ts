import { villageProjection } from '@glimmerlane/dev/village/map/feature';
import { STORY_TRAIL } from '@glimmerlane/dev/village/trails/storyTrail';
import { expect } from 'vitest';
import { dragMap, getMap, listRenderedFeatures, moveCamera } from './support/mapProbe';
import type { Phone } from './support/phone';
import { setUpPhoneTests } from './support/phoneTest';
import { getInstalledPack, startWalk } from './support/walker';

const THIRTY_DAYS_MS = 30 * 24 * 60 * 60 * 1000;

const { stack, test } = await setUpPhoneTests();

/** Downloads the trail with no online map ever loaded or cached, then starts cold and offline. */
async function startOfflineWalk(phone: Phone, delayMs = 0) {
  // Routing a request also turns the browser's HTTP cache off.
  await phone.page.context().route('**/map/**', route => route.abort());
  await phone.openLink(`trail:${STORY_TRAIL.id}`);
  await phone.tapButton('Download for later');
  await expect.poll(() => getInstalledPack(phone)).toBeDefined();
  await phone.setConditions({ isAirplaneMode: true });
  await phone.page.clock.setSystemTime(Date.now() + delayMs);
  await phone.restartApp();

  const { pack } = await startWalk(phone, STORY_TRAIL.id);
  await expect.poll(() => listRenderedFeatures(phone, 'bulbs')).not.toEqual([]);
  await dragMap(phone);
  await phone.getButton('Recentre on us').waitFor();
  return pack;
}

test('names with accents and curly apostrophes draw offline, from the pack alone', async ({
  phone,
}) => {
  await startOfflineWalk(phone);
  const streetPoints = {
    'Café Row': [125, -130],
    'Tŷ Gwyn Close': [-118, 340],
    'St Mary’s Lane': [-100, 270],
  };

  for (const [name, point] of Object.entries(streetPoints)) {
    await moveCamera(phone, villageProjection.unproject(point), 17);
    await expect
      .poll(async () =>
        (await listRenderedFeatures(phone, 'street-names')).map(street => street.name),
      )
      .toContain(name);
  }
});

test('30 days later, offline, the map and the lights draw at both zoom limits', async ({
  phone,
}) => {
  const pack = await startOfflineWalk(phone, THIRTY_DAYS_MS);

  for (const zoom of [0, 24]) {
    await moveCamera(phone, pack.routeGeometry.coordinates[20], zoom);
    await expect.poll(() => getMap(phone).evaluate(({ map }) => map.loaded())).toBe(true);

    await expect.poll(() => listRenderedFeatures(phone, 'road-')).not.toEqual([]);
    await expect.poll(() => listRenderedFeatures(phone, 'bulbs')).not.toEqual([]);
  }
});

test('a tap on a pin opens its trail', async ({ phone }) => {
  const { centre } = await (await stack.createApi()).getTrail(STORY_TRAIL.id);
  await expect.poll(() => listRenderedFeatures(phone, 'trail-pins')).not.toEqual([]);
  const { x, y } = await getMap(phone).evaluate(
    ({ map }, position) => map.project(position),
    centre,
  );

  await phone.page.touchscreen.tap(x + 20, y);

  await expect.poll(() => phone.getText(STORY_TRAIL.description).count()).toBe(1);
});

test.each([
  ['no-preference', 1],
  ['reduce', 0],
] as const)(
  'with reduced motion set to %s, the brightest flare has opacity %i',
  async (reducedMotion, expectedOpacity) => {
    const phone = await stack.openPhone({ reducedMotion });
    await phone.openLink(`trail:${STORY_TRAIL.id}`);
    await expect.poll(() => listRenderedFeatures(phone, 'bulbs-active')).not.toEqual([]);

    const opacities = await getMap(phone).evaluate(({ map }) =>
      [0, 1, 2, 3].map(phase => map.getPaintProperty(`flares-${phase}`, 'icon-opacity')),
    );
    await phone.close();

    expect(Math.max(...opacities)).toBe(expectedOpacity);
  },
);
