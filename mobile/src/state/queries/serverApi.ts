import { createApi } from '@reduxjs/toolkit/query/react';
import type { BaseQueryFn } from '@reduxjs/toolkit/query/react';
import type { ApiClient } from '../../api/ApiClient';
import { toApiFailure } from '../../api/ApiError';
import type { ApiFailure } from '../../api/ApiError';

type ApiCall = (api: ApiClient) => Promise<unknown>;

const runApiCall: BaseQueryFn<ApiCall, unknown, ApiFailure> = async (call, { extra }) => {
  try {
    return { data: (await call((extra as { api: ApiClient }).api)) ?? null };
  } catch (error) {
    return { error: toApiFailure(error) };
  }
};

/**
 * The cache of server data. Each subject injects its own endpoints, in the form
 * `query: trailId => api => api.getTrail(trailId)`. Tags take a trail id where one applies.
 */
export const serverApi = createApi({
  reducerPath: 'server',
  baseQuery: runApiCall,
  tagTypes: [
    'Account',
    'Draft',
    'OwnedTrails',
    'OwnVotes',
    'Trail',
    'TrailList',
    'TrailPhotos',
    'VoteResults',
  ],
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
