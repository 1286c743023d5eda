import { createSlice } from '@reduxjs/toolkit';
import { sessionStarted } from '../session/sessionSlice';
import { favouritesSynced } from './favouritesSlice';

/** Each session syncs once even with nothing to send, to get the changes made on other phones. */
export const favouritesFetchSlice = createSlice({
  name: 'favouritesFetch',
  initialState: { isNeeded: false },
  reducers: {},
  extraReducers: builder =>
    builder
      .addCase(sessionStarted, () => ({ isNeeded: true }))
      .addCase(favouritesSynced, () => ({ isNeeded: false })),
  selectors: { selectNeedsFavouritesFetch: state => state.isNeeded },
});

export const { selectNeedsFavouritesFetch } = favouritesFetchSlice.selectors;
