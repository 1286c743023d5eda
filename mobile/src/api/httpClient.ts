import type { ErrorBody } from '@glimmerlane/core/model/errors';
import axios from 'axios';
import type { AxiosError, AxiosInstance } from 'axios';
import { ApiError } from './ApiError';

export const REQUEST_TIMEOUT_MS = 15_000;

export interface HttpClientOptions {
  apiUrl: string;
  getToken(): string | null;
  /** The server refused the token that `getToken` currently returns. */
  onTokenRejected(): void;
}

export function formatAuthorization(token: string): string {
  return `Bearer ${token}`;
}

export function createHttpClient({
  apiUrl,
  getToken,
  onTokenRejected,
}: HttpClientOptions): AxiosInstance {
  // No default content type: a JSON one would make axios serialise FormData as JSON.
  const http = axios.create({
    baseURL: apiUrl,
    timeout: REQUEST_TIMEOUT_MS,
    headers: { Accept: 'application/json' },
  });

  http.interceptors.request.use(config => {
    const token = getToken();
    if (token) config.headers.Authorization ??= formatAuthorization(token);
    return config;
  });

  http.interceptors.response.use(
    response => {
      // A Wi-Fi login page answers any request with status 200 and HTML.
      if (response.status !== 204 && typeof response.data !== 'object') {
        throw new ApiError({ code: 'unreachable', message: 'The response body is not JSON' });
      }
      return response;
    },
    (error: AxiosError<{ error?: ErrorBody } | undefined>) => {
      const body = error.response?.data?.error;
      if (!body?.code) throw new ApiError({ code: 'unreachable', message: error.message });

      const token = getToken();
      const usedCurrentToken =
        token && error.config?.headers.Authorization === formatAuthorization(token);
      if (body.code === 'unauthenticated' && usedCurrentToken) onTokenRejected();
      throw new ApiError(body);
    },
  );

  return http;
}
