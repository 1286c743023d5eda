import { memo, useId } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, Ellipse, Path, RadialGradient, Stop } from 'react-native-svg';
import { bulbColors, colors } from '../../theme/theme';
import { layout } from '../kit/layout';
import { GOLDEN_ANGLE_RAD, SPARKLE_PATH, STAR_PATH } from './starShapes';

const STAR_COUNT = 30;
const RADIUS_X = 170;
const RADIUS_Y = 80;

function renderStar(index: number): ReactElement {
  const angleRad = index * GOLDEN_ANGLE_RAD;
  const spread = 0.5 + 0.42 * Math.sqrt(index / STAR_COUNT);
  const x = Math.cos(angleRad) * spread * RADIUS_X;
  const y = Math.sin(angleRad) * spread * RADIUS_Y;
  const color = index % 2 === 0 ? colors.gold : bulbColors[index % bulbColors.length];
  const isSparkle = index % 3 === 1;
  return (
    <Path
      key={index}
      d={isSparkle ? SPARKLE_PATH : STAR_PATH}
      fill={color}
      stroke={color}
      strokeWidth={isSparkle ? 0 : 2}
      strokeLinejoin="round"
      transform={`translate(${x} ${y}) rotate(${isSparkle ? 0 : index * 25}) scale(${[0.95, 0.35, 0.5, 0.65][index % 4]})`}
    />
  );
}

/** A still glow and ring of stars. It stays after the burst, and replaces it under reduced motion. */
export const StarHalo = memo(function StarHalo(): ReactElement {
  const gradientId = useId();
  return (
    <View aria-hidden style={layout.inertOverlay}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${-RADIUS_X} ${-RADIUS_Y} ${RADIUS_X * 2} ${RADIUS_Y * 2}`}
      >
        <Defs>
          <RadialGradient id={gradientId}>
            <Stop offset={0.2} stopColor={colors.gold} stopOpacity={0.5} />
            <Stop offset={0.6} stopColor={colors.gold} stopOpacity={0.14} />
            <Stop offset={1} stopColor={colors.gold} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Ellipse rx={RADIUS_X * 0.8} ry={RADIUS_Y} fill={`url(#${gradientId})`} />
        {Array.from({ length: STAR_COUNT }, (_, index) => renderStar(index))}
      </Svg>
    </View>
  );
});
