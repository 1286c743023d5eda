import type { Walk } from '@glimmerlane/core/model/walk';
import { createSlice } from '@reduxjs/toolkit';
import { getPackKey } from '../../storage/packPaths';
import type { PackReference } from '../../storage/packPaths';

const initialState: Record<string, Walk> = {};

export const walksSlice = createSlice({
  name: 'walks',
  initialState,
  reducers: {},
  selectors: {
    selectIsPackInUse: (walks, reference: PackReference) =>
      Object.values(walks).some(walk => getPackKey(walk) === getPackKey(reference)),
  },
});

export const { selectIsPackInUse } = walksSlice.selectors;
