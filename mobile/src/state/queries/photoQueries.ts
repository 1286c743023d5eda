import type { Photo, PhotoPage, ReviewInput, ReviewState } from '@glimmerlane/core/model/photo';
import type { TagDescription } from '@reduxjs/toolkit/query';
import { serverApi } from './serverApi';

export interface TrailPhotoFilter {
  trailId: string;
  state: ReviewState;
}

/** The cached data that changes when a trail's photos do. */
export function listPhotoTags(trailId: string): TagDescription<'OwnedTrails' | 'TrailPhotos'>[] {
  return ['OwnedTrails', { type: 'TrailPhotos', id: trailId }];
}

const photoListApi = serverApi.injectEndpoints({
  endpoints: build => ({
    listTrailPhotos: build.infiniteQuery<PhotoPage, TrailPhotoFilter, string | null>({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: page => page.nextCursor },
      query:
        ({ queryArg: { trailId, state }, pageParam }) =>
        api =>
          api.listTrailPhotos(trailId, state, pageParam ?? undefined),
      providesTags: (_pages, _error, { trailId }) => [{ type: 'TrailPhotos', id: trailId }],
    }),
  }),
});

const photoReviewApi = serverApi.injectEndpoints({
  endpoints: build => ({
    reviewPhoto: build.mutation<Photo, { photo: Photo } & ReviewInput>({
      query:
        ({ photo, ...input }) =>
        api =>
          api.reviewPhoto(photo.id, input),
      invalidatesTags: (_result, _error, { photo }) => listPhotoTags(photo.trailId),
      // Takes the photo out of its list at once, so that the next one does not wait for the refetch.
      async onQueryStarted({ photo: { id, trailId, state } }, { dispatch, queryFulfilled }) {
        if ((await queryFulfilled.catch(() => null)) === null) return;
        dispatch(
          photoListApi.util.updateQueryData('listTrailPhotos', { trailId, state }, ({ pages }) => {
            for (const page of pages) page.photos = page.photos.filter(photo => photo.id !== id);
          }),
        );
      },
    }),
  }),
});

export const { useListTrailPhotosInfiniteQuery } = photoListApi;
export const { useReviewPhotoMutation } = photoReviewApi;
