import type { Photo } from '@glimmerlane/core/model/photo';
import { useMemo } from 'react';
import { useListTrailPhotosInfiniteQuery } from '../../../state/queries/photoQueries';
import type { TrailPhotoFilter } from '../../../state/queries/photoQueries';
import { useRefetchOnFocus } from '../../../state/queries/useRefetchOnFocus';

export interface TrailPhotos {
  /** Undefined until the first page has loaded. */
  photos: Photo[] | undefined;
  error: unknown;
  isFetching: boolean;
  hasNextPage: boolean;
  loadNextPage(): void;
  refetch(): void;
}

export function useTrailPhotos(filter: TrailPhotoFilter): TrailPhotos {
  const { currentData, error, isFetching, hasNextPage, fetchNextPage, refetch } =
    useListTrailPhotosInfiniteQuery(filter);
  const photos = useMemo(() => currentData?.pages.flatMap(page => page.photos), [currentData]);
  useRefetchOnFocus(refetch);

  function loadNextPage(): void {
    if (hasNextPage) void fetchNextPage();
  }

  return {
    photos,
    error: isFetching ? undefined : error,
    isFetching,
    hasNextPage,
    loadNextPage,
    refetch,
  };
}
