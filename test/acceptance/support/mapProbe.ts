import type { MapElement } from '@glimmerlane/dev/preview/standIns/map/BrowserMapView';
import type { Phone } from './phone';

export function getMap(phone: Phone) {
  return phone.page.getByTestId('map').filter({ visible: true });
}

/** The properties of the features on screen in the layers whose id contains `layerName`. */
export function listRenderedFeatures(phone: Phone, layerName: string) {
  return getMap(phone).evaluate(
    ({ map }: MapElement, name) =>
      (map?.queryRenderedFeatures() ?? [])
        .filter(feature => feature.layer.id.includes(name))
        .map(feature => ({ ...feature.properties })),
    layerName,
  );
}

export async function dragMap(phone: Phone) {
  const { mouse } = phone.page;
  await mouse.move(100, 350);
  await mouse.down();
  await mouse.move(220, 380, { steps: 5 });
  await mouse.up();
}

/** The map clamps `zoom` to its limits. */
export async function moveCamera(phone: Phone, center: [number, number], zoom: number) {
  await getMap(phone).evaluate(({ map }: MapElement, camera) => void map.jumpTo(camera), {
    center,
    zoom,
  });
}
