import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

interface DeviceState {
  isRestored: boolean;
  isOnline: boolean;
  isForeground: boolean;
  isStorageFailing: boolean;
  /** System prompts and sheets that the app opened and that have not closed yet. */
  openPromptCount: number;
}

const initialState: DeviceState = {
  isRestored: false,
  isOnline: true,
  isForeground: true,
  isStorageFailing: false,
  openPromptCount: 0,
};

export const deviceSlice = createSlice({
  name: 'device',
  initialState,
  reducers: {
    storageRestored(state) {
      state.isRestored = true;
    },
    connectivityChanged(state, { payload }: PayloadAction<boolean>) {
      state.isOnline = payload;
    },
    foregroundChanged(state, { payload }: PayloadAction<boolean>) {
      state.isForeground = payload;
    },
    storageFailingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isStorageFailing = payload;
    },
    systemPromptOpened(state) {
      state.openPromptCount += 1;
    },
    systemPromptClosed(state) {
      state.openPromptCount -= 1;
    },
  },
  selectors: {
    selectIsRestored: state => state.isRestored,
    selectIsOnline: state => state.isOnline,
    selectIsForeground: state => state.isForeground,
    selectIsStorageFailing: state => state.isStorageFailing,
    selectIsSystemPromptOpen: state => state.openPromptCount > 0,
  },
});

export const {
  storageRestored,
  connectivityChanged,
  foregroundChanged,
  storageFailingChanged,
  systemPromptOpened,
  systemPromptClosed,
} = deviceSlice.actions;

export const {
  selectIsRestored,
  selectIsOnline,
  selectIsForeground,
  selectIsStorageFailing,
  selectIsSystemPromptOpen,
} = deviceSlice.selectors;
