import { computeBounds, expandBounds } from '@glimmerlane/core/geo/bounds';
import { toLngLat } from '@glimmerlane/core/geo/projection';
import type { Bounds } from '@glimmerlane/core/model/geometry';
import type { TrailSummary } from '@glimmerlane/core/model/trail';
import { useMemo } from 'react';
import { selectRequestedView } from '../../state/explore/exploreSlice';
import { selectSavedTrails } from '../../state/explore/savedTrails';
import { useAppSelector } from '../../state/hooks';
import { useGetCoverageQuery } from '../../state/queries/trailQueries';
import { createPointTarget } from '../map/camera/cameraTarget';
import type { CameraTarget } from '../map/camera/cameraTarget';
import { WORLD_BOUNDS } from '../map/camera/worldBounds';

interface ExploreTarget {
  /** Null until it is known where the trails are. */
  target: CameraTarget | null;
  /** Of all published trails. */
  trailBounds: Bounds | null;
  refetchCoverage(): void;
}

const MAX_OVERVIEW_ZOOM = 16;
/** Trail bounds enclose only the pins, and a route spreads round its pin. */
const ROUTE_MARGIN_M = 200;
const PIN_RADIUS_PX = 24;

function computeTrailBounds(trails: TrailSummary[]): Bounds | null {
  const positions = trails.map(trail => toLngLat(trail.centre));
  return positions.length > 0 ? computeBounds(positions) : null;
}

/** Where Explore looks: where it was left or sent, or else at the trails. It never uses location. */
export function useExploreTarget(): ExploreTarget {
  const requestedView = useAppSelector(selectRequestedView);
  const savedTrails = useAppSelector(selectSavedTrails);
  const savedBounds = useMemo(() => computeTrailBounds(savedTrails), [savedTrails]);
  const { data: coverage, isLoading, refetch } = useGetCoverageQuery();
  const trailBounds = coverage?.trailBounds ?? null;
  const view =
    requestedView ??
    trailBounds ??
    coverage?.mapBounds ??
    savedBounds ??
    (isLoading ? null : WORLD_BOUNDS);

  const target = useMemo(() => {
    if (Array.isArray(view))
      return {
        bounds: expandBounds(view, ROUTE_MARGIN_M),
        maxZoom: MAX_OVERVIEW_ZOOM,
        verticalMarginPx: PIN_RADIUS_PX,
      };
    return view && createPointTarget(view.centre, view.zoom);
  }, [view]);
  return { target, trailBounds, refetchCoverage: refetch };
}
