import { Platform, Vibration } from 'react-native';
import type { VibrationKind, Vibrator } from './Vibrator';

type Patterns = Record<VibrationKind, number[]>;

/** Alternating pause and pulse durations. */
const ANDROID_PATTERNS_MS: Patterns = { arrival: [0, 400], warning: [0, 400, 200, 400, 200, 400] };
/** The delay before each pulse, from the start of the previous one. A pulse lasts about 400 ms. */
const IOS_PATTERNS_MS: Patterns = { arrival: [0], warning: [0, 600, 600] };

export const nativeVibrator: Vibrator = {
  vibrate(kind) {
    const patterns = Platform.OS === 'android' ? ANDROID_PATTERNS_MS : IOS_PATTERNS_MS;
    Vibration.vibrate(patterns[kind]);
  },
};
