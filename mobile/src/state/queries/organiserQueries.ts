import type { Redemption } from '@glimmerlane/core/model/claim';
import type { BaseQueryApi } from '@reduxjs/toolkit/query/react';
import { toApiFailure } from '../../api/ApiError';
import type { ApiFailure } from '../../api/ApiError';
import { refreshDraft } from '../drafts/draftSync';
import {
  deleteTrail,
  generateRoute,
  publishTrail,
  refreshOwnedTrails,
  unpublishTrail,
} from '../drafts/draftThunks';
import { sharePoster } from '../drafts/sharePoster';
import type { AppThunk } from '../store';
import { serverApi } from './serverApi';

type Tags = Parameters<typeof serverApi.util.invalidateTags>[0];

/** The cached data that changes when a trail goes live or is withdrawn. */
export function listPublicationTags(trailId: string): Tags {
  return ['OwnedTrails', 'TrailList', { type: 'Trail', id: trailId }];
}

/** These thunks keep their results in the stored drafts slice; the cache tracks only the request. */
async function runThunk(
  thunk: AppThunk<Promise<void>>,
  { dispatch }: BaseQueryApi,
): Promise<{ data: null } | { error: ApiFailure }> {
  try {
    await dispatch(thunk);
    return { data: null };
  } catch (error) {
    return { error: toApiFailure(error) };
  }
}

export const {
  useRefreshOwnedTrailsQuery,
  useRefreshDraftQuery,
  useGenerateRouteMutation,
  usePublishTrailMutation,
  useUnpublishTrailMutation,
  useDeleteTrailMutation,
  useSharePosterMutation,
  useRedeemClaimMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    refreshOwnedTrails: build.query<null, void>({
      queryFn: (_argument, queryApi) => runThunk(refreshOwnedTrails(), queryApi),
      providesTags: ['OwnedTrails'],
    }),
    refreshDraft: build.query<null, string>({
      queryFn: (trailId, queryApi) => runThunk(refreshDraft(trailId), queryApi),
      providesTags: (_result, _error, trailId) => [{ type: 'Draft', id: trailId }],
    }),
    generateRoute: build.mutation<null, string>({
      queryFn: (trailId, queryApi) => runThunk(generateRoute(trailId), queryApi),
    }),
    publishTrail: build.mutation<null, string>({
      queryFn: (trailId, queryApi) => runThunk(publishTrail(trailId), queryApi),
      invalidatesTags: (_result, _error, trailId) => listPublicationTags(trailId),
    }),
    unpublishTrail: build.mutation<null, string>({
      queryFn: (trailId, queryApi) => runThunk(unpublishTrail(trailId), queryApi),
      invalidatesTags: (_result, _error, trailId) => listPublicationTags(trailId),
    }),
    deleteTrail: build.mutation<null, string>({
      queryFn: (trailId, queryApi) => runThunk(deleteTrail(trailId), queryApi),
      invalidatesTags: (_result, _error, trailId) => listPublicationTags(trailId),
    }),
    sharePoster: build.mutation<null, string>({
      queryFn: (trailId, queryApi) => runThunk(sharePoster(trailId), queryApi),
    }),
    redeemClaim: build.mutation<Redemption, { trailId: string; code: string }>({
      query: claim => api => api.redeemClaim(claim.trailId, claim.code),
    }),
  }),
});
