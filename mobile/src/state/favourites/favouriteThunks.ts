import {
  favouriteChangeSchema,
  MAX_FAVOURITE_CHANGE_COUNT,
} from '@glimmerlane/core/model/favourite';
import type { Favourite } from '@glimmerlane/core/model/favourite';
import type { OutboxItem } from '../outbox/outbox';
import type { RootState } from '../rootReducer';
import { selectOwnerId, selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { favouriteChanged, favouritesSynced, selectFavourite } from './favouritesSlice';
import type { LocalFavourite } from './favouritesSlice';
import { selectNeedsFavouritesFetch } from './favouritesFetchSlice';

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

function syncFavourites(
  userId: string,
  unsyncedRecords: LocalFavourite[],
): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const sentChanges = unsyncedRecords
      .slice(0, MAX_FAVOURITE_CHANGE_COUNT)
      .map(record => favouriteChangeSchema.parse(record));
    const { favourites: serverFavourites } = await api.syncFavourites(sentChanges);
    if (selectUserId(getState()) === userId) {
      dispatch(favouritesSynced({ userId, sentChanges, serverFavourites }));
    }
  };
}

export function listFavouriteOutboxItems(state: RootState): OutboxItem[] {
  const userId = selectUserId(state);
  if (userId === null) return [];
  const unsyncedRecords = Object.values(state.favourites).filter(
    record => record.userId === userId && !record.isSynced,
  );
  const needsSync = unsyncedRecords.length > 0 || selectNeedsFavouritesFetch(state);
  return needsSync ? [{ id: userId, send: syncFavourites(userId, unsyncedRecords) }] : [];
}
