import { hasUnsavedChanges, isDraftUnused } from '@glimmerlane/core/editing/workingCopy';
import type { WorkingCopy } from '@glimmerlane/core/editing/workingCopy';
import type { OwnedTrail, TrailDraft } from '@glimmerlane/core/model/draft';
import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import { selectOwnerId } from '../session/sessionSlice';

export interface TrailListEntry extends Omit<OwnedTrail, 'updatedAt'> {
  hasUnsavedChanges: boolean;
}

/** The server's list as last received; undefined if it never was. */
export function selectOwnedTrails(state: RootState): OwnedTrail[] | undefined {
  const ownerId = selectOwnerId(state);
  return ownerId === null ? undefined : state.drafts.ownedTrails[ownerId];
}

export function selectOwnedTrail(state: RootState, trailId: string): OwnedTrail | undefined {
  return selectOwnedTrails(state)?.find(trail => trail.id === trailId);
}

/** Summarises the newer of the two; with neither, the trail is not on the server yet. */
function summarizeServerTrail(
  id: string,
  ownedTrail: OwnedTrail | undefined,
  draft: TrailDraft | undefined,
): TrailListEntry {
  if (ownedTrail && (!draft || ownedTrail.updatedAt >= draft.updatedAt)) {
    return { ...ownedTrail, hasUnsavedChanges: false };
  }
  return {
    id,
    name: draft?.name ?? '',
    status: draft?.status ?? 'draft',
    votingState: draft?.votingState ?? 'notStarted',
    lengthM: draft?.lengthM ?? 0,
    routeOutline: draft?.routeGeometry?.coordinates ?? [],
    stopCount: draft?.stops.length ?? 0,
    pendingPhotoCount: ownedTrail?.pendingPhotoCount ?? 0,
    hasUnpublishedChanges: draft?.hasUnpublishedChanges ?? true,
    hasUnsavedChanges: false,
  };
}

function applyLocalChanges(entry: TrailListEntry, copy: WorkingCopy | undefined): TrailListEntry {
  if (!copy || !hasUnsavedChanges(copy)) return entry;
  const { name, stops } = copy.content;
  return {
    ...entry,
    name,
    stopCount: stops.length,
    hasUnpublishedChanges: true,
    hasUnsavedChanges: true,
  };
}

/** The account's trails: first those that the server's list lacks, then that list in its order. */
export const selectTrailList = createSelector(
  (state: RootState) => selectOwnerId(state),
  selectOwnedTrails,
  (state: RootState) => state.drafts.localDrafts,
  (state: RootState) => state.drafts.serverDrafts,
  (ownerId, ownedTrails, localDrafts, serverDrafts): TrailListEntry[] => {
    const listedTrails = new Map(ownedTrails?.map(trail => [trail.id, trail]));
    const unlistedIds = Object.entries(localDrafts)
      .filter(([, draft]) => draft.ownerId === ownerId && !isDraftUnused(draft.workingCopy))
      .map(([id]) => id)
      .filter(id => !listedTrails.has(id));
    return [...unlistedIds, ...listedTrails.keys()].map(id =>
      applyLocalChanges(
        summarizeServerTrail(id, listedTrails.get(id), serverDrafts[id]),
        localDrafts[id]?.workingCopy,
      ),
    );
  },
);
