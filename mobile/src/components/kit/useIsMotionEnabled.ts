import { useReducedMotion } from 'react-native-reanimated';
import { useIsScreenVisible } from './useIsScreenVisible';

/** False under reduced motion, and whenever nobody can see the screen. */
export function useIsMotionEnabled(): boolean {
  const isReducedMotion = useReducedMotion();
  const isVisible = useIsScreenVisible();
  return isVisible && !isReducedMotion;
}
