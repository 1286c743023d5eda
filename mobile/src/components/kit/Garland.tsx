import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { bulbColors, colors } from '../../theme/theme';

interface GarlandProps {
  width: number;
  swagCount?: number;
}

const HEIGHT = 42;
const SAG = 16;
const BULB_SPACING = 30;

/** A decorative string of lights that hangs in `swagCount` curves. */
export const Garland = memo(function Garland({ width, swagCount = 1 }: GarlandProps): ReactElement {
  const swagWidth = width / swagCount;
  const bulbCount = Math.round(swagWidth / BULB_SPACING) * swagCount;
  const wirePath = `M0 2 ${`q${swagWidth / 2} ${SAG * 2} ${swagWidth} 0 `.repeat(swagCount)}`;

  function renderBulb(index: number): ReactElement {
    const x = ((index + 0.5) / bulbCount) * width;
    const fraction = (x % swagWidth) / swagWidth;
    const y = 2 + 4 * SAG * fraction * (1 - fraction);
    const color = bulbColors[index % bulbColors.length];
    return (
      <G key={index} transform={`translate(${x} ${y}) rotate(${(0.5 - fraction) * 40})`}>
        <Circle cy={11} r={12} fill={color} opacity={0.1} />
        <Circle cy={11} r={8} fill={color} opacity={0.16} />
        <Path d="M0 3C6 4 5 12 0 17C-5 12 -6 4 0 3Z" fill={color} />
        <Rect x={-2.5} y={-0.5} width={5} height={5} rx={1.5} fill={colors.wire} />
      </G>
    );
  }

  return (
    <View aria-hidden>
      <Svg width={width} height={HEIGHT}>
        <Path
          d={wirePath}
          fill="none"
          stroke={colors.wire}
          strokeWidth={1.5}
          strokeLinecap="round"
        />
        {Array.from({ length: bulbCount }, (_, index) => renderBulb(index))}
      </Svg>
    </View>
  );
});
