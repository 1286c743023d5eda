import type { Favourite } from '@glimmerlane/core/model/favourite';
import { selectOwnerId } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { favouriteChanged, selectFavourite } from './favouritesSlice';

export type FavouriteStop = Omit<Favourite, 'createdAt'>;

export function toggleFavourite({ trailId, trailName, stopId, stopName }: FavouriteStop): AppThunk {
  return (dispatch, getState) => {
    const previous = selectFavourite(getState(), trailId, stopId);
    // The latest change wins on the server, so this one must follow the last even on a slow clock.
    const changedAtMs = Math.max(Date.now(), previous ? Date.parse(previous.changedAt) + 1 : 0);
    dispatch(
      favouriteChanged({
        trailId,
        trailName,
        stopId,
        stopName,
        userId: selectOwnerId(getState()),
        isFavourite: !previous?.isFavourite,
        changedAt: new Date(changedAtMs).toISOString(),
        isSynced: false,
      }),
    );
  };
}
