import type { DraftContent } from '@glimmerlane/core/editing/draftContent';
import type { Bounds } from '@glimmerlane/core/model/geometry';
import { useState } from 'react';
import { useGetCoverageQuery } from '../../../state/queries/trailQueries';
import { WORLD_BOUNDS } from '../../map/camera/worldBounds';
import { getPlaceBounds, getStopBounds } from './editorBounds';

function getContentBounds({ stops, centre }: DraftContent, stopId: string | null): Bounds | null {
  const focusedStop = stops.find(stop => stop.id === stopId);
  if (stops.length > 0) return getStopBounds(focusedStop ? [focusedStop] : stops);
  return centre && getPlaceBounds({ centre, kind: 'settlement' });
}

/** Frames the stop, else all stops, the chosen area or the server's maps. Null while loading. */
export function useInitialBounds(content: DraftContent, stopId: string | null): Bounds | null {
  const [contentBounds] = useState(() => getContentBounds(content, stopId));
  const coverage = useGetCoverageQuery(undefined, { skip: contentBounds !== null });
  if (contentBounds) return contentBounds;
  return coverage.isLoading ? null : (coverage.data?.mapBounds ?? WORLD_BOUNDS);
}
