import type { DraftContent, EditableStop } from '@glimmerlane/core/editing/draftContent';
import { computeBounds, expandBounds } from '@glimmerlane/core/geo/bounds';
import { toLngLat } from '@glimmerlane/core/geo/projection';
import type { Bounds, LatLng } from '@glimmerlane/core/model/geometry';
import { useState } from 'react';
import { useGetCoverageQuery } from '../../../state/queries/trailQueries';

const AREA_MARGIN_M = 90;
const STOP_MARGIN_M = 20;
const WORLD_BOUNDS: Bounds = [-170, -55, 170, 70];

export function getAreaBounds(centre: LatLng): Bounds {
  return expandBounds(computeBounds([toLngLat(centre)]), AREA_MARGIN_M);
}

export function getStopBounds(stops: EditableStop[]): Bounds {
  return expandBounds(computeBounds(stops.map(stop => toLngLat(stop.location))), STOP_MARGIN_M);
}

function getContentBounds({ stops, centre }: DraftContent, stopId: string | null): Bounds | null {
  const focusedStop = stops.find(stop => stop.id === stopId);
  if (focusedStop) return getAreaBounds(focusedStop.location);
  if (stops.length === 0) return centre && getAreaBounds(centre);
  return getStopBounds(stops);
}

/** Frames the stop, else all stops, the chosen area or the server's maps. Null while loading. */
export function useInitialBounds(content: DraftContent, stopId: string | null): Bounds | null {
  const [contentBounds] = useState(() => getContentBounds(content, stopId));
  const coverage = useGetCoverageQuery(undefined, { skip: contentBounds !== null });
  if (contentBounds) return contentBounds;
  return coverage.isLoading ? null : (coverage.data?.mapBounds ?? WORLD_BOUNDS);
}
