import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';

type WalkSettings = Record<'isPocketMode' | 'isMuted', boolean>;

const initialState: WalkSettings = { isPocketMode: true, isMuted: false };

export const walkSettingsSlice = createSlice({
  name: 'walkSettings',
  initialState,
  reducers: {
    walkSettingsChanged: (settings, { payload }: PayloadAction<Partial<WalkSettings>>) => ({
      ...settings,
      ...payload,
    }),
  },
  selectors: {
    selectIsPocketMode: settings => settings.isPocketMode,
    selectIsMuted: settings => settings.isMuted,
  },
});

export const { walkSettingsChanged } = walkSettingsSlice.actions;
export const { selectIsPocketMode, selectIsMuted } = walkSettingsSlice.selectors;
