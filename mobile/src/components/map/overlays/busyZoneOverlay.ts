import type { BusyZone } from '@glimmerlane/core/model/route';
import type { MapOverlay, OverlayLayer } from '../../../device/map/MapView';
import { colors } from '../../../theme/theme';
import { interpolateByZoom } from './expressions';
import { collectFeatures, createFeature } from './features';

const LAYERS: OverlayLayer[] = [
  {
    id: 'busy-zone-fill',
    type: 'fill',
    paint: { 'fill-color': colors.berry, 'fill-opacity': 0.16 },
  },
  {
    id: 'busy-zone-outline',
    type: 'line',
    paint: {
      'line-color': colors.berryText,
      'line-opacity': 0.6,
      'line-width': interpolateByZoom(14, 0.8, 17, 1.5),
      'line-dasharray': [3, 3],
    },
  },
  {
    id: 'busy-zone-signs',
    type: 'symbol',
    minzoom: 15.5,
    layout: {
      'symbol-placement': 'line',
      'symbol-spacing': 520,
      'icon-rotation-alignment': 'viewport',
      'icon-image': 'busy_road',
      'icon-size': interpolateByZoom(15, 0.7, 17, 1),
    },
  },
];

/** A tint with a dashed edge. Warning signs stand on the edge, clear of the string. */
export function createBusyZoneOverlay(busyZones: BusyZone[]): MapOverlay {
  const features = busyZones.map(({ polygon }) => createFeature(polygon));
  return { id: 'busy-zones', data: collectFeatures(features), layers: LAYERS };
}
