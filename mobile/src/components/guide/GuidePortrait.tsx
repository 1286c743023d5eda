import type { Guide } from '@glimmerlane/core/model/guide';
import { memo, useEffect, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg from 'react-native-svg';
import { radii } from '../../theme/theme';
import { useIsMotionEnabled } from '../kit/useIsMotionEnabled';
import { ElfArt } from './ElfArt';
import { SantaArt } from './SantaArt';

interface GuidePortraitProps {
  guide: Guide;
  size: number;
  mood?: 'idle' | 'speaking' | 'cheering';
}

// Santa moves slowly and the Elf quickly, like their voices.
const CHARACTERS = {
  santa: { Art: SantaArt, backgroundColor: '#1F6B5C', syllableMs: 210, swayMs: 700 },
  elf: { Art: ElfArt, backgroundColor: '#5B3A8C', syllableMs: 130, swayMs: 380 },
};

const BLINK_MS = 140;
const BLINK_INTERVAL_MS = 3600;

/** Alternates between false for `offMs` and true for `onMs`. Always false when disabled. */
function usePulse(isEnabled: boolean, onMs: number, offMs: number): boolean {
  const [isOn, setIsOn] = useState(false);
  useEffect(() => {
    if (!isEnabled) return;
    const timer = setTimeout(() => setIsOn(!isOn), isOn ? onMs : offMs);
    return () => clearTimeout(timer);
  }, [isEnabled, isOn, onMs, offMs]);
  return isEnabled && isOn;
}

export const GuidePortrait = memo(function GuidePortrait({
  guide,
  size,
  mood = 'idle',
}: GuidePortraitProps): ReactElement {
  const { Art, backgroundColor, syllableMs, swayMs } = CHARACTERS[guide];
  const isMotionEnabled = useIsMotionEnabled();
  const isCheering = mood === 'cheering';
  const isSwaying = isMotionEnabled && mood !== 'idle';
  const isBlinking = usePulse(isMotionEnabled, BLINK_MS, BLINK_INTERVAL_MS);
  const isMouthOpen = usePulse(isMotionEnabled && mood === 'speaking', syllableMs, syllableMs);
  const restingEyes = isBlinking ? 'closed' : 'open';

  const sway = useSharedValue(0);
  useEffect(() => {
    const timing = { duration: swayMs };
    sway.set(
      isSwaying
        ? withRepeat(withSequence(withTiming(1, timing), withTiming(-1, timing)), -1, true)
        : withTiming(0),
    );
  }, [isSwaying, sway, swayMs]);
  const swayStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${sway.get() * 3.5}deg` }] }));

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size, backgroundColor }]}>
      <Animated.View style={swayStyle}>
        <Svg width={size} height={size} viewBox="-6 -12 132 132">
          <Art
            eyes={isCheering ? 'smiling' : restingEyes}
            isMouthOpen={isMouthOpen || isCheering}
            areHandsRaised={isCheering}
          />
        </Svg>
      </Animated.View>
    </View>
  );
});

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.pill },
});
