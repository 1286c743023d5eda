import { combineSlices } from '@reduxjs/toolkit';
import { claimsSlice } from './claims/claimsSlice';
import { deviceSlice } from './device/deviceSlice';
import { draftsSlice } from './drafts/draftsSlice';
import { exploreSlice } from './explore/exploreSlice';
import { favouritesFetchSlice } from './favourites/favouritesFetchSlice';
import { favouritesSlice } from './favourites/favouritesSlice';
import { packsSlice } from './packs/packsSlice';
import { photosSlice } from './photos/photosSlice';
import { serverApi } from './queries/serverApi';
import { sessionSlice } from './session/sessionSlice';
import { guidanceSlice } from './walks/guidanceSlice';
import { walkSettingsSlice } from './walks/walkSettingsSlice';
import { walksSlice } from './walks/walksSlice';

export const rootReducer = combineSlices(
  claimsSlice,
  deviceSlice,
  draftsSlice,
  exploreSlice,
  favouritesFetchSlice,
  favouritesSlice,
  guidanceSlice,
  packsSlice,
  photosSlice,
  serverApi,
  sessionSlice,
  walkSettingsSlice,
  walksSlice,
);

export type RootState = ReturnType<typeof rootReducer>;
