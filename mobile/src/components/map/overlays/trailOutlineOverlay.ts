import { measureLine } from '@glimmerlane/core/geo/measuredLine';
import type { TrailSummary } from '@glimmerlane/core/model/trail';
import type { MapOverlay, OverlayLayer } from '../../../device/map/MapView';
import { bulbColors } from '../../../theme/theme';
import { buildLightString, COMPACT_BULB_SPACING_PX } from '../lightString/buildLightString';
import type { DetailLevel } from '../lightString/detailLevel';
import { mapColors } from '../mapColors';
import { matchProperty, selectByBulbColor } from './expressions';
import { collectFeatures } from './features';

const MIN_ZOOM = 12.5;
const MAX_OUTLINE_COUNT = 10;

const LAYERS: OverlayLayer[] = [
  {
    id: 'outline-wires',
    type: 'line',
    filter: matchProperty('part', 'wire'),
    paint: { 'line-color': mapColors.laterWire, 'line-width': 1.3 },
  },
  {
    id: 'outline-halos',
    type: 'circle',
    filter: matchProperty('part', 'bulb'),
    paint: {
      'circle-color': selectByBulbColor(bulbColors),
      'circle-radius': 10,
      'circle-blur': 1,
      'circle-opacity': 0.5,
    },
  },
  {
    id: 'outline-bulbs',
    type: 'circle',
    filter: matchProperty('part', 'bulb'),
    paint: { 'circle-color': selectByBulbColor(bulbColors), 'circle-radius': 2.6 },
  },
];

/** The first few trails as strings of small lights, once the map is close enough to show streets. */
export function createTrailOutlineOverlay(
  trails: TrailSummary[],
  level: DetailLevel | null,
): MapOverlay {
  const features = trails.slice(0, MAX_OUTLINE_COUNT).flatMap(({ routeOutline }) => {
    if (!level || level.zoom < MIN_ZOOM || routeOutline.length < 2) return [];
    return buildLightString(measureLine(routeOutline), level, COMPACT_BULB_SPACING_PX).data
      .features;
  });
  return { id: 'trail-outlines', data: collectFeatures(features), layers: LAYERS };
}
