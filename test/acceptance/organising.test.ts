import type { MapElement } from '@glimmerlane/dev/preview/standIns/map/BrowserMapView';
import { TEST_LOGINS } from '@glimmerlane/dev/server/testLogins';
import { villageProjection } from '@glimmerlane/dev/village/map/feature';
import { SHOP_TRAIL } from '@glimmerlane/dev/village/trails/shopTrail';
import { expect } from 'vitest';
import {
  createTrail,
  downloadPoster,
  generateRoute,
  getEditorMap,
  openTrailEditor,
  placeStops,
  publishTrail,
  selectArea,
  setMagicWord,
} from './support/organiserSteps';
import type { Phone } from './support/phone';
import { setUpPhoneTests } from './support/phoneTest';
import { renderPdfPage } from './support/renderPdfPage';

const ORCHARD_WAY_HOUSES = [
  [315, 0],
  [324, 90],
  [322, 185],
].map(villageProjection.unproject);
const FIELD_EAST_OF_VILLAGE = villageProjection.unproject([510, 170]);
const OUTSIDE_MAP = villageProjection.unproject([3000, 0]);

const { stack, test } = await setUpPhoneTests();

async function createOrchardTrail(phone: Phone, name: string, positions) {
  await stack.signIn(phone, TEST_LOGINS.organiser);
  await phone.openTab('Organise');
  await createTrail(phone, name, 'Orchard Way');
  await placeStops(phone, positions);
}

function listPinLabels(phone: Phone) {
  return phone.page
    .getByTestId('map')
    .evaluate(({ map }: MapElement) =>
      map.queryRenderedFeatures({ layers: ['trail-pins'] }).map(pin => pin.properties.label),
    );
}

test('2. Create and publish', async ({ phone }) => {
  await createOrchardTrail(phone, 'Orchard Lights', ORCHARD_WAY_HOUSES);
  await generateRoute(phone);
  await setMagicWord(phone, 'JOY');

  await publishTrail(phone);

  await phone.tapButton('Done');
  await phone.tapButton('Back');
  await phone.openTab('Explore');
  await expect.poll(() => listPinLabels(phone)).toContain('Orchard Lights');
  const api = await stack.createApi();
  const { trails } = await api.searchByName('Orchard Lights');
  expect(await api.getPack(trails[0].id)).toMatchObject({
    magicWord: 'JOY',
    stops: [{ letterIndex: 0 }, { letterIndex: 1 }, { letterIndex: 2 }],
  });
});

test('3. Scan', async ({ phone }) => {
  await stack.signIn(phone, TEST_LOGINS.organiser);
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

test('a search from the map moves it to the chosen street', async ({ phone }) => {
  await createOrchardTrail(phone, 'Wandering Lights', [OUTSIDE_MAP]);

  await phone.tapButton('Search for a place');
  await selectArea(phone, 'Larch Close');

  const { places } = await (await stack.createApi()).searchByName('Larch Close');
  const isStreetInView = () =>
    getEditorMap(phone).evaluate(
      ({ map }: MapElement, centre) => map.getBounds().contains(centre),
      places[0].centre,
    );
  await expect.poll(isStreetInView).toBe(true);
});

test('a route failure shows the stop at fault', async ({ phone }) => {
  await createOrchardTrail(phone, 'Too Far Lights', [OUTSIDE_MAP, ORCHARD_WAY_HOUSES[0]]);

  await phone.tapButton('Make the route');

  await phone.waitForText('Could not find a walking route');
  await phone.tapButton('Show stop 1');
  await expect.poll(() => phone.getText('Stop 1').isVisible()).toBe(true);
});

test('a distant pin is named and can be moved to the street', async ({ phone }) => {
  await createOrchardTrail(phone, 'Farm Lights', [ORCHARD_WAY_HOUSES[0], FIELD_EAST_OF_VILLAGE]);
  await phone.tapButton('Make the route');
  await phone.waitForText(/^Stop 2 is \d+ m from the route/);

  await phone.tapButton('Move its pin to the street');

  await expect.poll(() => phone.getText(/^2 stops · [\d.]+ km$/).isVisible()).toBe(true);
});
