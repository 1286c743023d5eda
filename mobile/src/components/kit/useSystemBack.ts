import { useEffect, useRef } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's Back runs `onBack` instead of navigating. */
export function useSystemBack(isEnabled: boolean, onBack: () => void): void {
  // The newest subscription runs first, so a new `onBack` must not subscribe again.
  const onBackRef = useRef(onBack);
  useEffect(() => {
    onBackRef.current = onBack;
  });

  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackRef.current();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled]);
}
