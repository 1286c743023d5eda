import type { ApiClient } from '@glimmerlane/mobile/src/api/ApiClient';
import type { ApiError } from '@glimmerlane/mobile/src/api/ApiError';
import { createApiClient } from '@glimmerlane/mobile/src/api/createApiClient';
import type { TestLogin } from './testLogins';

/** The app's own API client, with a fixed token. */
export function connectApi(apiUrl: string, token: string | null = null): ApiClient {
  return createApiClient({ apiUrl, getToken: () => token, onTokenRejected: () => {} });
}

/** Logs in, or registers `login` if it has no account yet. */
export async function requestToken(apiUrl: string, login: TestLogin): Promise<string> {
  const api = connectApi(apiUrl);
  try {
    return (await api.logIn(login)).token;
  } catch (error) {
    if ((error as ApiError).failure.code !== 'invalid_credentials') throw error;
    return (await api.register(login)).token;
  }
}
