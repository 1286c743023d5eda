import { computeBounds, expandBounds, isInsideBounds } from '@glimmerlane/core/geo/bounds';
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

/** The server matches pins, and a route can cross the screen while its pin is outside it. */
const QUERY_MARGIN_M = 2000;

/** Rounded, so that the start and the end of one camera move share a request. */
function getQueryBounds({ bounds }: Viewport): Bounds {
  return expandBounds(bounds, QUERY_MARGIN_M).map(degrees => Number(degrees.toFixed(3))) as Bounds;
}

function isTrailInView({ centre, routeOutline }: TrailSummary, { bounds }: Viewport): boolean {
  const [viewWest, viewSouth, viewEast, viewNorth] = bounds;
  const [west, south, east, north] = computeBounds(routeOutline);
  const overlapsView =
    west <= viewEast && east >= viewWest && south <= viewNorth && north >= viewSouth;
  return overlapsView || isInsideBounds(toLngLat(centre), bounds);
}

function sortByDistance(trails: TrailSummary[], centre: LngLat): TrailSummary[] {
  const getDistanceM = (trail: TrailSummary): number =>
    measureDistanceM(centre, toLngLat(trail.centre));
  return [...trails].sort((first, second) => getDistanceM(first) - getDistanceM(second));
}

export function useVisibleTrails(viewport: Viewport | null): VisibleTrails {
  const isOnline = useAppSelector(selectIsOnline);
  const savedTrails = useAppSelector(selectSavedTrails);
  const query = useListTrailsQuery(viewport ? getQueryBounds(viewport) : skipToken);
  useRefetchOnFocus(query.refetch, viewport !== null);

  // A failure stands until a request succeeds, so that panning on a dead connection changes nothing.
  const [hasFailed, setHasFailed] = useState(false);
  if (!query.isFetching && query.isError !== hasFailed) setHasFailed(query.isError);

  const isOffline = !isOnline || hasFailed;
  const list = isOffline ? undefined : query.data;
  const trails = useMemo(() => {
    if (!viewport) return savedTrails;
    const trailsInView = list?.trails.filter(trail => isTrailInView(trail, viewport));
    return sortByDistance(trailsInView ?? savedTrails, viewport.centre);
  }, [list, savedTrails, viewport]);
  const onlineStatus = list ? 'current' : 'loading';

  return {
    trails,
    status: isOffline ? 'offline' : onlineStatus,
    isTruncated: list !== undefined && list.isTruncated && trails.length > 0,
    refetchTrails() {
      if (viewport) void query.refetch();
    },
  };
}
