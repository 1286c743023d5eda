import { useCallback, useEffect, useRef } from 'react';
import { useStore } from 'react-redux';
import type { RootState } from '../state/rootReducer';
import { selectUserId } from '../state/session/sessionSlice';
import { useStackNavigation } from './stack';

/**
 * Returns a function that runs `action` now if the user is signed in. Otherwise it opens Sign in,
 * and runs `action` only if they come back signed in.
 */
export function useRequireSignIn(): (action: () => void) => void {
  const navigation = useStackNavigation();
  const store = useStore<RootState>();
  const pendingAction = useRef<(() => void) | null>(null);

  useEffect(
    () =>
      navigation.addListener('focus', () => {
        const action = pendingAction.current;
        pendingAction.current = null;
        if (selectUserId(store.getState()) !== null) action?.();
      }),
    [navigation, store],
  );

  return useCallback(
    action => {
      if (selectUserId(store.getState()) !== null) return action();
      pendingAction.current = action;
      navigation.navigate('SignIn');
    },
    [navigation, store],
  );
}
