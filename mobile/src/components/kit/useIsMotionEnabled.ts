import { useIsFocused } from '@react-navigation/native';
import { useReducedMotion } from 'react-native-reanimated';
import { selectIsForeground } from '../../state/device/deviceSlice';
import { useAppSelector } from '../../state/hooks';

/** False under reduced motion, and whenever nobody can see the screen. */
export function useIsMotionEnabled(): boolean {
  const isReducedMotion = useReducedMotion();
  const isFocused = useIsFocused();
  const isForeground = useAppSelector(selectIsForeground);
  return isFocused && isForeground && !isReducedMotion;
}
