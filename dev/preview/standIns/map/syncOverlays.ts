import type { MapOverlay, OverlayLayer } from '@glimmerlane/mobile/src/device/map/MapView';
import type {
  AddLayerObject,
  AllLayoutProperties,
  AllPaintProperties,
  FilterSpecification,
  GeoJSONSource,
  Map,
} from 'maplibre-gl';

function addOverlay(map: Map, { id, data, layers }: MapOverlay): void {
  map.addSource(id, { type: 'geojson', data });
  for (const layer of layers) map.addLayer({ ...layer, source: id } as AddLayerObject);
}

/** maplibre-gl ignores a value that equals the current one. */
function updateLayer(map: Map, { id, filter, paint = {}, layout = {} }: OverlayLayer): void {
  map.setFilter(id, filter as FilterSpecification);
  for (const [name, value] of Object.entries(paint)) {
    map.setPaintProperty(id, name as keyof AllPaintProperties, value);
  }
  for (const [name, value] of Object.entries(layout)) {
    map.setLayoutProperty(id, name as keyof AllLayoutProperties, value);
  }
}

/** Applies whatever differs by identity between two renders' overlays. */
export function syncOverlays(
  map: Map,
  previousOverlays: MapOverlay[],
  overlays: MapOverlay[],
): void {
  overlays.forEach((overlay, index) => {
    const previous = previousOverlays.at(index);
    if (!previous) return addOverlay(map, overlay);
    if (overlay.data !== previous.data) {
      void map.getSource<GeoJSONSource>(overlay.id)?.setData(overlay.data);
    }
    for (const layer of overlay.layers) {
      if (!previous.layers.includes(layer)) updateLayer(map, layer);
    }
  });
}
