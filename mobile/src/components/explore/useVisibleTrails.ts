import { measureDistanceM, toLngLat } from '@glimmerlane/core/geo/projection';
import type { Bounds, LngLat } from '@glimmerlane/core/model/geometry';
import type { TrailSummary } from '@glimmerlane/core/model/trail';
import { skipToken } from '@reduxjs/toolkit/query';
import { useMemo, useState } from 'react';
import { selectIsOnline } from '../../state/device/deviceSlice';
import { selectSavedTrails } from '../../state/explore/savedTrails';
import { useAppSelector } from '../../state/hooks';
import { useListTrailsQuery } from '../../state/queries/trailQueries';
import { useRefetchOnFocus } from '../../state/queries/useRefetchOnFocus';
import type { Viewport } from '../map/camera/viewport';

export interface VisibleTrails {
  /** Nearest to the middle of the map first. */
  trails: TrailSummary[];
  /** While `loading`, and when the server cannot be reached, `trails` are the saved ones. */
  status: 'loading' | 'current' | 'offline';
  isTruncated: boolean;
  refetchTrails(): void;
}

/** To about a metre, so that the start and the end of one camera move share a request. */
function roundBounds(bounds: Bounds): Bounds {
  return bounds.map(degrees => Number(degrees.toFixed(5))) as Bounds;
}

function sortByDistance(trails: TrailSummary[], centre: LngLat): TrailSummary[] {
  const getDistanceM = (trail: TrailSummary): number =>
    measureDistanceM(centre, toLngLat(trail.centre));
  return [...trails].sort((first, second) => getDistanceM(first) - getDistanceM(second));
}

export function useVisibleTrails(viewport: Viewport | null): VisibleTrails {
  const isOnline = useAppSelector(selectIsOnline);
  const savedTrails = useAppSelector(selectSavedTrails);
  const query = useListTrailsQuery(viewport ? roundBounds(viewport.bounds) : skipToken);
  useRefetchOnFocus(query.refetch, viewport !== null);

  // A failure stands until a request succeeds, so that panning on a dead connection changes nothing.
  const [hasFailed, setHasFailed] = useState(false);
  if (!query.isFetching && query.isError !== hasFailed) setHasFailed(query.isError);

  const isOffline = !isOnline || hasFailed;
  const list = isOffline ? undefined : query.data;
  const unsortedTrails = list?.trails ?? savedTrails;
  const trails = useMemo(
    () => (viewport ? sortByDistance(unsortedTrails, viewport.centre) : unsortedTrails),
    [unsortedTrails, viewport],
  );
  const onlineStatus = list ? 'current' : 'loading';

  return {
    trails,
    status: isOffline ? 'offline' : onlineStatus,
    isTruncated: list?.isTruncated ?? false,
    refetchTrails() {
      if (viewport) void query.refetch();
    },
  };
}
