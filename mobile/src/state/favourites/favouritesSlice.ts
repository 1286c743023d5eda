import { favouriteChangeSchema } from '@glimmerlane/core/model/favourite';
import type { Favourite, FavouriteChange } from '@glimmerlane/core/model/favourite';
import { createSelector, createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import type { RootState } from '../rootReducer';
import { selectOwnerId, sessionEnded, sessionStarted } from '../session/sessionSlice';

/** A removal stays as a record, with `isFavourite` false, until the server has it. */
export const localFavouriteSchema = favouriteChangeSchema.extend({
  /** Null while signed out; the next account to sign in adopts the record. */
  userId: z.string().nullable(),
  trailName: z.string(),
  stopName: z.string(),
  isSynced: z.boolean(),
});
export type LocalFavourite = z.infer<typeof localFavouriteSchema>;

type FavouriteRecords = Record<string, LocalFavourite>;

interface SyncResult {
  userId: string;
  sentChanges: FavouriteChange[];
  serverFavourites: Favourite[];
}

function getFavouriteKey({
  userId,
  trailId,
  stopId,
}: Pick<LocalFavourite, 'userId' | 'trailId' | 'stopId'>): string {
  return `${userId ?? 'guest'}/${trailId}/${stopId}`;
}

const initialState: FavouriteRecords = {};

export const favouritesSlice = createSlice({
  name: 'favourites',
  initialState,
  reducers: {
    favouritesRestored: (_records, { payload }: PayloadAction<FavouriteRecords>) => payload,
    favouriteChanged(records, { payload }: PayloadAction<LocalFavourite>) {
      records[getFavouriteKey(payload)] = payload;
    },
    /** The server's list replaces the account's records, except those changed since the request. */
    favouritesSynced(
      records,
      { payload: { userId, sentChanges, serverFavourites } }: PayloadAction<SyncResult>,
    ) {
      const sentTimes = new Map(
        sentChanges.map(change => [getFavouriteKey({ ...change, userId }), change.changedAt]),
      );
      for (const [key, record] of Object.entries(records)) {
        const isOnServer = record.isSynced || sentTimes.get(key) === record.changedAt;
        if (record.userId === userId && isOnServer) delete records[key];
      }
      for (const { createdAt, ...favourite } of serverFavourites) {
        const record = {
          ...favourite,
          userId,
          changedAt: createdAt,
          isFavourite: true,
          isSynced: true,
        };
        records[getFavouriteKey(record)] ??= record;
      }
    },
  },
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, (records, { payload: { userId } }) => {
        for (const [key, record] of Object.entries(records)) {
          if (record.userId !== null) continue;
          delete records[key];
          records[getFavouriteKey({ ...record, userId })] = { ...record, userId };
        }
      })
      .addCase(sessionEnded, (records, { payload: { userId, reason } }) => {
        if (reason !== 'accountDeleted') return;
        for (const [key, record] of Object.entries(records)) {
          if (record.userId === userId) delete records[key];
        }
      }),
});

export const { favouritesRestored, favouriteChanged, favouritesSynced } = favouritesSlice.actions;

export interface FavouriteGroup {
  trailId: string;
  trailName: string;
  favourites: LocalFavourite[];
}

export const selectFavouriteGroups = createSelector(
  [(state: RootState) => state.favourites, (state: RootState) => selectOwnerId(state)],
  (records, ownerId): FavouriteGroup[] => {
    const favourites = Object.values(records)
      .filter(record => record.isFavourite && record.userId === ownerId)
      .sort((first, second) => first.changedAt.localeCompare(second.changedAt));
    const groups = new Map<string, FavouriteGroup>();
    for (const favourite of favourites) {
      const { trailId, trailName } = favourite;
      const group = groups.get(trailId) ?? { trailId, trailName, favourites: [] };
      group.favourites.push(favourite);
      groups.set(trailId, group);
    }
    return [...groups.values()].reverse();
  },
);

export function selectFavourite(
  state: RootState,
  trailId: string,
  stopId: string,
): LocalFavourite | undefined {
  return state.favourites[getFavouriteKey({ userId: selectOwnerId(state), trailId, stopId })];
}
