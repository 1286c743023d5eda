import type { TrailPack } from '@glimmerlane/core/model/pack';
import type { Guidance } from '@glimmerlane/core/walk/guidance';
import { describeSavedProgress } from '@glimmerlane/core/walk/manualGuidance';
import { createSelector } from '@reduxjs/toolkit';
import { selectPack } from '../packs/packsSlice';
import type { RootState } from '../rootReducer';
import { selectLiveGuidance } from './guidanceSlice';
import { selectWalk } from './walksSlice';

/** Undefined if the walk is deleted or its pack is no longer on the phone. */
export function selectWalkPack(state: RootState, walkId: string): TrailPack | undefined {
  const walk = selectWalk(state, walkId);
  return walk && selectPack(state, walk);
}

const selectSavedGuidance = createSelector(
  [(state: RootState, walkId: string) => selectWalk(state, walkId), selectWalkPack],
  (walk, pack) => walk && pack && describeSavedProgress(pack.stops, walk),
);

/** Live while the walk is tracked, and otherwise derived from its saved progress. */
export function selectGuidance(state: RootState, walkId: string): Guidance | undefined {
  return selectLiveGuidance(state, walkId) ?? selectSavedGuidance(state, walkId);
}
