import { memo, useEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';
import type { SharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { bulbColors, colors } from '../../theme/theme';
import { layout } from '../kit/layout';
import { GOLDEN_ANGLE_RAD, SPARKLE_PATH, STAR_PATH } from './starShapes';

const STAR_COUNT = 48;
const MAX_REACH = 300;
const FALL_DISTANCE = 260;
const START_DELAY_MS = 150;
const DURATION_MS = 2200;

interface FlyingStarProps {
  index: number;
  progress: SharedValue<number>;
}

function FlyingStar({ index, progress }: FlyingStarProps): ReactElement {
  const angleRad = index * GOLDEN_ANGLE_RAD;
  const reach = MAX_REACH * Math.sqrt((index + 4) / (STAR_COUNT + 4));
  const spinDeg = index % 2 === 0 ? 320 : -260;
  const size = 14 + (index % 4) * 7;
  const color = index % 2 === 0 ? colors.gold : bulbColors[index % bulbColors.length];

  const flightStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const distance = reach * (1 - (1 - time) ** 4);
    return {
      opacity: interpolate(time, [0, 0.03, 0.7, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: Math.cos(angleRad) * distance },
        { translateY: Math.sin(angleRad) * distance + FALL_DISTANCE * time ** 2 },
        { rotate: `${time * spinDeg}deg` },
        { scale: interpolate(time, [0, 0.15, 1], [0.3, 1.15, 0.6]) },
      ],
    };
  });

  return (
    <Animated.View style={[styles.star, flightStyle]}>
      <Svg width={size} height={size} viewBox="-11 -11 22 22">
        <Path
          d={index % 3 === 0 ? SPARKLE_PATH : STAR_PATH}
          fill={color}
          stroke={color}
          strokeLinejoin="round"
        />
      </Svg>
    </Animated.View>
  );
}

/** Throws stars from the centre of its parent, once, when it mounts. */
export const StarBurst = memo(function StarBurst(): ReactElement | null {
  const isReducedMotion = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(
      withDelay(START_DELAY_MS, withTiming(1, { duration: DURATION_MS, easing: Easing.linear })),
    );
  }, [progress]);

  if (isReducedMotion) return null;
  return (
    <View aria-hidden style={[layout.inertOverlay, layout.centered]}>
      {Array.from({ length: STAR_COUNT }, (_, index) => (
        <FlyingStar key={index} index={index} progress={progress} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  star: { position: 'absolute' },
});
