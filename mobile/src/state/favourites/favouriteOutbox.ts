import {
  favouriteChangeSchema,
  MAX_FAVOURITE_CHANGE_COUNT,
} from '@glimmerlane/core/model/favourite';
import type { OutboxItem } from '../outbox/outbox';
import type { RootState } from '../rootReducer';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { favouritesSynced } from './favouritesSlice';
import type { LocalFavourite } from './favouritesSlice';
import { selectNeedsFavouritesFetch } from './favouritesFetchSlice';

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
