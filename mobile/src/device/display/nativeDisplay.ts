import { activateKeepAwake, deactivateKeepAwake } from '@sayem314/react-native-keep-awake';
import type { Display } from './Display';

export const nativeDisplay: Display = {
  setKeepAwake: isKeptAwake => (isKeptAwake ? activateKeepAwake() : deactivateKeepAwake()),
};
