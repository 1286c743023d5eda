import { jwtDecode } from 'jwt-decode';
import { serverApi } from '../queries/serverApi';
import type { AppThunk } from '../store';
import { selectOwnerId, sessionEnded, sessionStarted } from './sessionSlice';
import type { Credentials, SessionEndReason } from './sessionSlice';

function decodeCredentials(token: string): Credentials {
  const { sub, exp } = jwtDecode<{ sub: string; exp: number }>(token);
  return { token, userId: sub, expiresAtMs: exp * 1000 };
}

export function beginSession(token: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    await device.tokenStore.saveToken(token);
    dispatch(sessionStarted(decodeCredentials(token)));
    // Replies cached for an expired session must not be shown to a different account.
    dispatch(serverApi.util.resetApiState());
  };
}

export function endSession(reason: SessionEndReason): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    const userId = selectOwnerId(getState());
    if (userId === null) return;
    dispatch(sessionEnded({ userId, reason }));
    // An expired token stays stored, so that its account's local records show after a restart too.
    if (reason === 'expired') return;
    dispatch(serverApi.util.resetApiState());
    await device.tokenStore.clearToken();
  };
}

export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    // A locked keychain or a corrupt token means signed out; walking needs no account.
    const credentials = await device.tokenStore
      .loadToken()
      .then(token => (token === null ? null : decodeCredentials(token)))
      .catch(() => null);
    if (credentials === null) return;
    dispatch(sessionStarted(credentials));
    if (credentials.expiresAtMs <= Date.now()) await dispatch(endSession('expired'));
  };
}
