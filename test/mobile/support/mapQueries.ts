import { featureFilter } from '@maplibre/maplibre-gl-style-spec';
import { screen } from '@testing-library/react-native';

/** The `FakeMapView` of the screen in front. */
export function getMap() {
  return screen.getByTestId('map');
}

export function getOverlay(overlayId: string) {
  return getMap().props.overlays.find(({ id }) => id === overlayId);
}

/** The properties of each feature that passes a layer's filter. */
export function listDrawnFeatures(layerId: string) {
  const { data, layers } = getMap().props.overlays.find(overlay =>
    overlay.layers.some(({ id }) => id === layerId),
  );
  const { filter } = featureFilter(layers.find(({ id }) => id === layerId).filter, 'filter');
  return data.features
    .filter(feature => filter({ zoom: 0 }, feature))
    .map(feature => feature.properties);
}
