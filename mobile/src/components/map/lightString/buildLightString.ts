import { isInsideBounds } from '@glimmerlane/core/geo/bounds';
import type { MeasuredLine } from '@glimmerlane/core/geo/measuredLine';
import { roundPosition } from '@glimmerlane/core/geo/projection';
import type { Point } from '@glimmerlane/core/geo/projection';
import type { LngLat } from '@glimmerlane/core/model/geometry';
import type { Feature, FeatureCollection } from 'geojson';
import { bulbColors } from '../../../theme/theme';
import { getMetresPerPixel } from '../camera/mercator';
import { collectFeatures, createLineFeature, createPointFeature } from '../overlays/features';
import type { DetailLevel } from './detailLevel';
import { layOutBulbs, traceWire } from './layOutBulbs';

/** The geometry holds no progress: layers select bulbs by `index`. */
export interface LightString {
  data: FeatureCollection;
  spacingM: number;
}

export const BULB_SPACING_PX = 18;
/** For a small picture of a whole trail, where the string must turn tighter corners. */
export const COMPACT_BULB_SPACING_PX = 12;
export const TWINKLE_PHASE_COUNT = 4;

/** One point for each bulb, and one line for the wire that leads to it. */
export function buildLightString(
  route: MeasuredLine,
  level: DetailLevel,
  spacingPx = BULB_SPACING_PX,
): LightString {
  function toPosition(point: Point): LngLat {
    // Rounding halves the JSON that crosses to the native map.
    return roundPosition(route.projection.unproject(point));
  }

  const [, latitude] = toPosition(route.points[0]);
  const targetSpacingM = spacingPx * getMetresPerPixel(latitude, level.zoom);
  const { bulbs, spacingM } = layOutBulbs(route, targetSpacingM);

  const features = bulbs.flatMap(({ point, bearing }, index): Feature[] => {
    const position = toPosition(point);
    if (level.clipBounds && !isInsideBounds(position, level.clipBounds)) return [];
    const bulb = createPointFeature(position, {
      index,
      part: 'bulb',
      phase: index % TWINKLE_PHASE_COUNT,
      colorIndex: index % bulbColors.length,
      bearing: Math.round(bearing),
    });
    if (index === 0) return [bulb];
    const wire = createLineFeature(traceWire(bulbs, index).map(toPosition), {
      index,
      part: 'wire',
    });
    return [wire, bulb];
  });
  return { data: collectFeatures(features), spacingM };
}
