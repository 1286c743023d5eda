import type { BusyZone } from '@glimmerlane/core/model/route';
import type { MapOverlay, OverlayLayer } from '../../../device/map/MapView';
import { colors } from '../../../theme/theme';
import { interpolateByZoom, matchProperty } from './expressions';
import { collectFeatures, createFeature, createPointFeature } from './features';

const LAYERS: OverlayLayer[] = [
  {
    id: 'busy-zone-fill',
    type: 'fill',
    filter: matchProperty('part', 'area'),
    paint: { 'fill-color': colors.berry, 'fill-opacity': 0.2 },
  },
  {
    id: 'busy-zone-outline',
    type: 'line',
    filter: matchProperty('part', 'area'),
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
    minzoom: 15,
    filter: matchProperty('part', 'sign'),
    layout: { 'icon-image': 'busy_road', 'icon-size': interpolateByZoom(15, 0.7, 17, 1) },
  },
];

/** A tint with a dashed edge. The warning sign stands on the edge, clear of the string. */
export function createBusyZoneOverlay(busyZones: BusyZone[]): MapOverlay {
  const features = busyZones.flatMap(({ polygon }) => [
    createFeature(polygon, { part: 'area' }),
    createPointFeature(polygon.coordinates[0][0], { part: 'sign' }),
  ]);
  return { id: 'busy-zones', data: collectFeatures(features), layers: LAYERS };
}
