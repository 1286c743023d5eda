import type { TrailSummary } from '@glimmerlane/core/model/trail';
import { createSelector } from '@reduxjs/toolkit';
import { selectInstalledPacks } from '../packs/packsSlice';
import { selectCachedTrails } from './exploreSlice';

/** The trails that can be listed with no signal: those seen lately, and those downloaded. */
export const selectSavedTrails = createSelector(
  [selectCachedTrails, selectInstalledPacks],
  (cachedTrails, packs) => {
    const trails: Record<string, TrailSummary> = { ...cachedTrails };
    for (const pack of packs) trails[pack.id] ??= { ...pack, votingState: 'notStarted' };
    return Object.values(trails);
  },
);
