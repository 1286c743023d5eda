import { toLngLat } from '@glimmerlane/core/geo/projection';
import type { Stop } from '@glimmerlane/core/model/stop';
import type { MapOverlay, OverlayLayer } from '../../../device/map/MapView';
import { colors } from '../../../theme/theme';
import { collectFeatures, createCircleFeature } from './features';

const LAYERS: OverlayLayer[] = [
  {
    id: 'radius-fill',
    type: 'fill',
    paint: { 'fill-color': ['get', 'color'], 'fill-opacity': 0.1 },
  },
  {
    id: 'radius-outline',
    type: 'line',
    paint: { 'line-color': ['get', 'color'], 'line-opacity': 0.7, 'line-width': ['get', 'width'] },
  },
];

const SELECTED_STYLE = { color: colors.gold, width: 2.5 };
const UNSELECTED_STYLE = { color: colors.outline, width: 1 };

/** The area in which each stop ticks. */
export function createRadiusOverlay(
  stops: Pick<Stop, 'id' | 'location' | 'radiusM'>[],
  selectedStopId: string | null,
): MapOverlay {
  const features = stops.map(({ id, location, radiusM }) => {
    const style = id === selectedStopId ? SELECTED_STYLE : UNSELECTED_STYLE;
    return createCircleFeature(toLngLat(location), radiusM, style);
  });
  return { id: 'radii', data: collectFeatures(features), layers: LAYERS };
}
