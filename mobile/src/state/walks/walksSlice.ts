import type { Walk } from '@glimmerlane/core/model/walk';
import { createSelector, createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { getPackKey } from '../../storage/packPaths';
import type { PackReference } from '../../storage/packPaths';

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
    walksRestored(walks, { payload }: PayloadAction<WalksState>) {
      // Tracking starts only on a tap. `notStarted` remains from a kill during the permission prompt.
      for (const walk of Object.values(payload)) {
        const wasInterrupted = walk.state === 'active' || walk.state === 'notStarted';
        walks[walk.id] = wasInterrupted ? { ...walk, state: 'paused' } : walk;
      }
    },
    walkSaved(walks, { payload }: PayloadAction<Walk>) {
      walks[payload.id] = payload;
    },
    walkDeleted(walks, { payload }: PayloadAction<{ walkId: string }>) {
      delete walks[payload.walkId];
    },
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
