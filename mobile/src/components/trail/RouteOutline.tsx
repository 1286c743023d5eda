import { computeBounds, getBoundsCentre } from '@glimmerlane/core/geo/bounds';
import { getPointAt, measureLine } from '@glimmerlane/core/geo/measuredLine';
import { clamp, measurePointDistance } from '@glimmerlane/core/geo/plane';
import type { Point } from '@glimmerlane/core/geo/projection';
import type { LngLat } from '@glimmerlane/core/model/geometry';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Polyline } from 'react-native-svg';
import { bulbColors, colors, radii } from '../../theme/theme';

interface RouteOutlineProps {
  coordinates: LngLat[];
  size: number;
}

/** These are in the units of the view box. */
const BOX_SIZE = 64;
const ROUTE_SIZE = 46;
const BULB_SPACING = 10;

const MAX_GAP_COUNT = 40;

function layOutOutline(coordinates: LngLat[]): { wire: Point[]; bulbs: Point[] } {
  if (coordinates.length < 2) return { wire: [], bulbs: [] };
  const route = measureLine(coordinates);
  const bounds = computeBounds(route.points);
  const [centreX, centreY] = getBoundsCentre(bounds);
  const scale = ROUTE_SIZE / Math.max(bounds[2] - bounds[0], bounds[3] - bounds[1], 1);

  function fitPoint([x, y]: Point): Point {
    return [BOX_SIZE / 2 + (x - centreX) * scale, BOX_SIZE / 2 - (y - centreY) * scale];
  }

  const gapCount = clamp(Math.round((route.lengthM * scale) / BULB_SPACING), 1, MAX_GAP_COUNT);
  const bulbs: Point[] = [];
  for (let index = 0; index <= gapCount; index++) {
    const bulb = fitPoint(getPointAt(route, (route.lengthM * index) / gapCount));
    // A thumbnail has no room for a second strand.
    const isClear = bulbs.every(other => measurePointDistance(other, bulb) > BULB_SPACING * 0.65);
    if (isClear) bulbs.push(bulb);
  }
  return { wire: route.points.map(fitPoint), bulbs };
}

/** A route as a small string of lights on a square of night sky. */
export const RouteOutline = memo(function RouteOutline({
  coordinates,
  size,
}: RouteOutlineProps): ReactElement {
  const { wire, bulbs } = layOutOutline(coordinates);
  return (
    <View aria-hidden style={[styles.tile, { width: size, height: size }]}>
      <Svg width={size} height={size} viewBox={`0 0 ${BOX_SIZE} ${BOX_SIZE}`}>
        {wire.length > 0 && (
          <Polyline
            points={wire.join(' ')}
            fill="none"
            stroke={colors.wire}
            strokeWidth={1.3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        {bulbs.map(([x, y], index) => (
          <G key={index} fill={bulbColors[index % bulbColors.length]}>
            <Circle cx={x} cy={y} r={4.2} opacity={0.2} />
            <Circle cx={x} cy={y} r={2} />
          </G>
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { backgroundColor: colors.night, borderRadius: radii.field },
});
