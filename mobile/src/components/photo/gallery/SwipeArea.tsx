import type { ReactElement, ReactNode } from 'react';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { layout } from '../../kit/layout';

interface SwipeAreaProps {
  children: ReactNode;
  /** `step` is 1 for a swipe to the left and -1 for a swipe to the right. */
  onSwipe(step: number): void;
}

const MIN_SWIPE_DISTANCE = 60;

export function SwipeArea({ children, onSwipe }: SwipeAreaProps): ReactElement {
  const offset = useSharedValue(0);
  const gesture = usePanGesture({
    onUpdate: ({ translationX }) => {
      'worklet';
      offset.set(translationX);
    },
    onDeactivate: ({ translationX }) => {
      'worklet';
      offset.set(withTiming(0));
      if (Math.abs(translationX) >= MIN_SWIPE_DISTANCE)
        scheduleOnRN(onSwipe, -Math.sign(translationX));
    },
  });
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));

  return (
    <GestureDetector gesture={gesture}>
      <Animated.View style={[layout.fill, animatedStyle]}>{children}</Animated.View>
    </GestureDetector>
  );
}
