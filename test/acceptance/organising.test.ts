import type { MapElement } from '@glimmerlane/dev/preview/standIns/map/BrowserMapView';
import { TEST_LOGINS } from '@glimmerlane/dev/server/testLogins';
import { villageProjection } from '@glimmerlane/dev/village/map/feature';
import { SHOP_TRAIL } from '@glimmerlane/dev/village/trails/shopTrail';
import { afterAll, afterEach, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  createTrail,
  downloadPoster,
  generateRoute,
  openTrailEditor,
  placeStops,
  publishTrail,
  setMagicWord,
} from './support/organiserSteps';
import type { Phone } from './support/phone';
import { renderPdfPage } from './support/renderPdfPage';
import { startStack } from './support/stack';
import type { Stack } from './support/stack';

const ORCHARD_WAY_HOUSES = [
  [315, 0],
  [324, 90],
  [322, 185],
].map(villageProjection.unproject);
const FIELD_EAST_OF_VILLAGE = villageProjection.unproject([510, 170]);
const OUTSIDE_MAP = villageProjection.unproject([3000, 0]);

let stack: Stack;
let phone: Phone;

beforeAll(async () => {
  stack = await startStack();
});
afterAll(() => stack?.close());

beforeEach(async () => {
  phone = await stack.openPhone();
  await stack.signIn(phone, TEST_LOGINS.organiser);
});
afterEach(async () => {
  await phone.close();
  expect(phone.pageErrors).toEqual([]);
});

async function createOrchardTrail(name: string, positions) {
  await phone.openTab('Organise');
  await createTrail(phone, name, 'Orchard Way');
  await placeStops(phone, positions);
}

function listPinLabels() {
  return phone.page
    .getByTestId('map')
    .evaluate(({ map }: MapElement) =>
      map.queryRenderedFeatures({ layers: ['trail-pins'] }).map(pin => pin.properties.label),
    );
}

test('2. Create and publish', async () => {
  await createOrchardTrail('Orchard Lights', ORCHARD_WAY_HOUSES);
  await generateRoute(phone);
  await setMagicWord(phone, 'JOY');

  await publishTrail(phone);

  await phone.tapButton('Done');
  await phone.tapButton('Back');
  await phone.openTab('Explore');
  await expect.poll(listPinLabels).toContain('Orchard Lights');
  const api = await stack.createApi();
  const { trails } = await api.searchByName('Orchard Lights');
  expect(await api.getPack(trails[0].id)).toMatchObject({
    magicWord: 'JOY',
    stops: [{ letterIndex: 0 }, { letterIndex: 1 }, { letterIndex: 2 }],
  });
});

test('3. Scan', async () => {
  await openTrailEditor(phone, SHOP_TRAIL.name);
  const imageUrl = await renderPdfPage(phone.page, await downloadPoster(phone));
  const walkerPhone = await stack.openPhone();
  await walkerPhone.page.evaluate(source => window.cameraSource.setState(source), {
    kind: 'image',
    imageUrl,
  });

  await walkerPhone.tapButton('Scan');

  await walkerPhone.getButton('Start walk').waitFor();
  expect(await walkerPhone.getText(SHOP_TRAIL.description).isVisible()).toBe(true);
  await walkerPhone.close();
});

test('a route failure shows the stop at fault', async () => {
  await createOrchardTrail('Too Far Lights', [OUTSIDE_MAP, ORCHARD_WAY_HOUSES[0]]);

  await phone.tapButton('Make the route');

  await phone.waitForText('Could not find a walking route');
  await phone.tapButton('Show stop 1');
  await expect.poll(() => phone.getText('Stop 1').isVisible()).toBe(true);
});

test('a distant pin is named and can be moved to the street', async () => {
  await createOrchardTrail('Farm Lights', [ORCHARD_WAY_HOUSES[0], FIELD_EAST_OF_VILLAGE]);
  await phone.tapButton('Make the route');
  await phone.waitForText(/^Stop 2 is \d+ m from the route/);

  await phone.tapButton('Move its pin to the street');

  await expect.poll(() => phone.getText(/^2 stops · [\d.]+ km$/).isVisible()).toBe(true);
});
