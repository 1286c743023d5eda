import { readFile } from 'node:fs/promises';
import type { LngLat } from '@glimmerlane/core/model/geometry';
import type { MapElement } from '@glimmerlane/dev/preview/standIns/map/BrowserMapView';
import type { Phone } from './phone';

const HOUSE_ZOOM = 18;
const PUBLISH_TIMEOUT_MS = 240_000;

export function getEditorMap(phone: Phone) {
  return phone.page.getByTestId('map').filter({ visible: true });
}

/** Searches for `area` and chooses the first result. */
export async function selectArea(phone: Phone, area: string) {
  await phone.fillField('Town, village or street', area);
  await phone.page.getByRole('button', { name: area }).first().click();
}

/** From the Organise tab to the map of a new trail. */
export async function createTrail(phone: Phone, name: string, area: string) {
  await phone.tapButton('Create a trail');
  await phone.fillField('Trail name', name);
  await phone.tapButton('Next');
  await selectArea(phone, area);
}

/** Pans the editor's map to `position` and taps it. */
async function tapMapAt(phone: Phone, position: LngLat) {
  const mapElement = getEditorMap(phone);
  const point = await mapElement.evaluate(
    ({ map }: MapElement, { center, zoom }) => {
      const { x, y } = map.jumpTo({ center, zoom }).project(center);
      return { x, y };
    },
    { center: position, zoom: HOUSE_ZOOM },
  );
  await mapElement.click({ position: point });
}

/** Adds the first stops of a trail. */
export async function placeStops(phone: Phone, positions: LngLat[]) {
  for (const [index, position] of positions.entries()) {
    await tapMapAt(phone, position);
    await phone.waitForText(`Stop ${index + 1}`);
  }
}

/** Accepts each offer to move a distant pin, and ends on the trail's overview. */
export async function generateRoute(phone: Phone) {
  await phone.tapButton('Make the route');
  await phone.getButton('Done').waitFor();
  while (await phone.getButton('Move its pin to the street').isVisible()) {
    await phone.tapButton('Move its pin to the street');
    await phone.getButton('Done').waitFor();
  }
  await phone.tapButton('Done');
}

export async function setMagicWord(phone: Phone, word: string) {
  await phone.tapButton(/^Magic word and treat/);
  await phone.fillField('Magic word', word);
  await phone.tapButton('Done');
}

export async function publishTrail(phone: Phone) {
  await phone.tapButton('Publish');
  await phone.getText('Your trail is live!').waitFor({ timeout: PUBLISH_TIMEOUT_MS });
}

/** From any tab to the overview of one of the account's trails. */
export async function openTrailEditor(phone: Phone, trailName: string) {
  await phone.openTab('Organise');
  await phone.page.getByRole('button', { name: trailName }).click();
}

/** The PDF that the overview's poster screen hands to the share sheet. */
export async function downloadPoster(phone: Phone) {
  await phone.tapButton(/^Poster and code/);
  const download = phone.page.waitForEvent('download');
  await phone.tapButton('Print or share the poster');
  return readFile(await (await download).path());
}
