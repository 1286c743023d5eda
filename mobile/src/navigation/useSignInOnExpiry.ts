import type { NavigationContainerRef } from '@react-navigation/native';
import { useEffect, useRef } from 'react';
import { useAppSelector } from '../state/hooks';
import { selectHasSessionExpired } from '../state/session/sessionSlice';
import type { RootRoutes } from './routes';

/**
 * Opens Sign in when the server refuses the token. A token that expired before launch does not, and
 * neither does a refusal during a walk: walking needs no account.
 */
export function useSignInOnExpiry(navigation: NavigationContainerRef<RootRoutes>): void {
  const hasExpired = useAppSelector(selectHasSessionExpired);
  const hadExpired = useRef(hasExpired);

  useEffect(() => {
    const isNewExpiry = hasExpired && !hadExpired.current;
    hadExpired.current = hasExpired;
    if (!isNewExpiry || !navigation.isReady()) return;
    const isWalkOpen = navigation.getRootState()?.routes.some(route => route.name === 'Walk');
    if (!isWalkOpen) navigation.navigate('SignIn');
  }, [hasExpired, navigation]);
}
