import type { TrailPack } from '@glimmerlane/core/model/pack';
import type { TrailDetail } from '@glimmerlane/core/model/trail';
import { toApiFailure } from '../../api/ApiError';
import { selectIsOnline } from '../../state/device/deviceSlice';
import { useAppSelector } from '../../state/hooks';
import { selectNewestPack } from '../../state/packs/packsSlice';
import { useGetTrailQuery } from '../../state/queries/trailQueries';
import { useRefetchOnFocus } from '../../state/queries/useRefetchOnFocus';
import { selectLatestWalk } from '../../state/walks/walksSlice';

/** What the server's reply and a downloaded pack have in common. */
export type TrailContent = Omit<TrailDetail, 'status' | 'votingState'>;

export interface AvailableTrail {
  status: 'available';
  trail: TrailContent;
  /** The server's copy, if it has answered. */
  publishedTrail?: TrailDetail;
  pack?: TrailPack;
  isOffline: boolean;
  isUnpublished: boolean;
}

type TrailDetailState =
  | AvailableTrail
  | { status: 'loading' | 'notFound' }
  | { status: 'failed'; error: unknown; retry(): void };

/** A downloaded trail is available at once, and the server's copy replaces it when it arrives. */
export function useTrailDetail(trailId: string): TrailDetailState {
  const isOnline = useAppSelector(selectIsOnline);
  const pack = useAppSelector(state => selectNewestPack(state, trailId));
  const walkState = useAppSelector(state => selectLatestWalk(state, trailId)?.state);
  const { currentData, error, isFetching, refetch } = useGetTrailQuery(trailId);
  useRefetchOnFocus(refetch);

  const errorCode = error && toApiFailure(error).code;
  const isUnpublished = errorCode === 'not_found';
  const canResume = pack !== undefined && (walkState === 'active' || walkState === 'paused');
  if (isUnpublished && !canResume) return { status: 'notFound' };

  const publishedTrail = isUnpublished ? undefined : currentData;
  const trail = publishedTrail ?? pack;
  const isOffline = !isOnline || errorCode === 'unreachable';
  if (trail) return { status: 'available', trail, publishedTrail, pack, isOffline, isUnpublished };
  return error && !isFetching ? { status: 'failed', error, retry: refetch } : { status: 'loading' };
}
