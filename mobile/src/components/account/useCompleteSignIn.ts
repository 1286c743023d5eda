import { useStackNavigation } from '../../navigation/stack';
import { useAppDispatch } from '../../state/hooks';
import { beginSession } from '../../state/session/sessionThunks';

/** Returns a function that starts the session and goes back to the screen below Sign in. */
export function useCompleteSignIn(): (reply: { token: string }) => Promise<void> {
  const dispatch = useAppDispatch();
  const navigation = useStackNavigation();

  return async ({ token }) => {
    await dispatch(beginSession(token));
    const { routes } = navigation.getState();
    const signInIndex = routes.findIndex(route => route.name === 'SignIn');
    if (signInIndex !== -1) navigation.pop(routes.length - signInIndex);
  };
}
