import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { colors } from '../../theme/theme';
import { Icon } from '../kit/Icon';
import { layout } from '../kit/layout';
import { LetterTile, TILE_RADIUS_FRACTION } from './LetterTile';

interface LandingLetterTileProps {
  letter: string;
  size: number;
}

const FLIP_DELAY_MS = 600;
const FLIP_MS = 600;
const LANDING_DELAY_MS = 1600;

/** Hovers face down above its slot, turns over, then drops into the word. */
export function LandingLetterTile({ letter, size }: LandingLetterTileProps): ReactElement {
  const flip = useSharedValue(0);
  const lift = useSharedValue(1);

  useEffect(() => {
    flip.set(withDelay(FLIP_DELAY_MS, withTiming(1, { duration: FLIP_MS })));
    lift.set(withDelay(LANDING_DELAY_MS, withSpring(0, { duration: 500, dampingRatio: 0.55 })));
  }, [flip, lift]);

  const tileStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -lift.get() * size * 0.9 },
      { rotate: `${lift.get() * -8}deg` },
      { scale: 1 + lift.get() * 0.9 },
      { scaleX: Math.abs(Math.cos(flip.get() * Math.PI)) },
    ],
  }));
  const backStyle = useAnimatedStyle(() => ({ opacity: flip.get() < 0.5 ? 1 : 0 }));

  return (
    <View style={styles.slot}>
      <LetterTile letter={null} size={size} />
      <Animated.View style={[layout.inertOverlay, tileStyle]}>
        <LetterTile letter={letter} size={size} />
        <Animated.View
          style={[
            layout.inertOverlay,
            layout.centered,
            styles.back,
            { borderRadius: size * TILE_RADIUS_FRACTION },
            backStyle,
          ]}
        >
          <Icon name="snowflake" size={size * 0.7} color="white" />
        </Animated.View>
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  slot: { zIndex: 1 },
  back: { backgroundColor: colors.berry },
});
