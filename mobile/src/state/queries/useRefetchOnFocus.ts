import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Calls `refetch` when the user returns to a screen that stayed mounted. */
export function useRefetchOnFocus(refetch: () => unknown, isEnabled = true): void {
  const navigation = useNavigation();
  useEffect(
    () => (isEnabled ? navigation.addListener('focus', () => void refetch()) : undefined),
    [navigation, refetch, isEnabled],
  );
}
