import type { Walk } from '@glimmerlane/core/model/walk';
import { createSelector, createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { getPackKey } from '../../storage/packPaths';
import type { PackReference } from '../../storage/packPaths';
import { sessionEnded } from '../session/sessionSlice';

/** By walk id. */
type WalksState = Record<string, Walk>;

const initialState: WalksState = {};

const selectWalksNewestFirst = createSelector([(walks: WalksState) => walks], walks =>
  Object.values(walks).sort((first, second) => second.startedAt.localeCompare(first.startedAt)),
);

/** Screens change walks through `WalkController`; other features may listen to these actions. */
export const walksSlice = createSlice({
  name: 'walks',
  initialState,
  reducers: {
    walksRestored: (_walks, { payload }: PayloadAction<WalksState>) => payload,
    walkSaved(walks, { payload }: PayloadAction<Walk>) {
      walks[payload.id] = payload;
    },
    walkDeleted(walks, { payload }: PayloadAction<{ walkId: string }>) {
      delete walks[payload.walkId];
    },
  },
  extraReducers: builder => {
    builder.addCase(sessionEnded, (walks, { payload }) => {
      if (payload.reason !== 'accountDeleted') return;
      for (const walk of Object.values(walks)) {
        if (walk.userId === payload.userId) walk.userId = null;
      }
    });
  },
  selectors: {
    selectWalks: selectWalksNewestFirst,
    selectWalk: (walks, walkId: string): Walk | undefined => walks[walkId],
    selectActiveWalk: walks => Object.values(walks).find(walk => walk.state === 'active'),
    selectLatestWalk: (walks, trailId: string) =>
      selectWalksNewestFirst(walks).find(walk => walk.trailId === trailId),
    selectIsPackInUse: (walks, reference: PackReference) =>
      Object.values(walks).some(walk => getPackKey(walk) === getPackKey(reference)),
  },
});

export const { walksRestored, walkSaved, walkDeleted } = walksSlice.actions;

export const { selectWalks, selectWalk, selectActiveWalk, selectLatestWalk, selectIsPackInUse } =
  walksSlice.selectors;
