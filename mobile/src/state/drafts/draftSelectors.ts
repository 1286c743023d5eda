import { parseDraftContent } from '@glimmerlane/core/editing/draftValidation';
import { hasUnsavedChanges } from '@glimmerlane/core/editing/workingCopy';
import type { WorkingCopy } from '@glimmerlane/core/editing/workingCopy';
import type { TrailDraft } from '@glimmerlane/core/model/draft';
import { createSelector } from '@reduxjs/toolkit';
import { isRetryableFailure } from '../../api/ApiError';
import type { ApiFailure } from '../../api/ApiError';
import { selectIsOnline } from '../device/deviceSlice';
import type { RootState } from '../rootReducer';
import { selectOwnerId, selectUserId } from '../session/sessionSlice';

export interface EditorDraft extends WorkingCopy {
  trailId: string;
  /** Null until the first save is confirmed. */
  serverDraft: TrailDraft | null;
}

export type SaveStatus =
  'saved' | 'saving' | 'waiting' | 'signedOut' | 'invalid' | 'conflict' | 'refused';

/** Null if the phone has no copy of the draft, or if it belongs to another account. */
export const selectDraft = createSelector(
  (_state: RootState, trailId: string) => trailId,
  (state: RootState, trailId: string) => state.drafts.localDrafts[trailId],
  (state: RootState, trailId: string) => state.drafts.serverDrafts[trailId],
  (state: RootState) => selectOwnerId(state),
  (trailId, localDraft, serverDraft, ownerId): EditorDraft | null =>
    localDraft?.ownerId === ownerId
      ? { ...localDraft.workingCopy, trailId, serverDraft: serverDraft ?? null }
      : null,
);

const selectIsDraftValid = createSelector(
  selectDraft,
  draft =>
    draft !== null && parseDraftContent(draft.content, draft.serverDraft?.guideLines ?? []).success,
);

export function selectDrafts(state: RootState): EditorDraft[] {
  return Object.keys(state.drafts.localDrafts).flatMap(
    trailId => selectDraft(state, trailId) ?? [],
  );
}

export function selectSaveFailure(state: RootState, trailId: string): ApiFailure | undefined {
  return state.drafts.saveFailures[trailId];
}

export function selectSaveStatus(state: RootState, trailId: string): SaveStatus {
  const draft = selectDraft(state, trailId);
  const failure = selectSaveFailure(state, trailId);
  if (draft === null || !hasUnsavedChanges(draft)) return 'saved';
  if (draft.hasConflict) return 'conflict';
  if (failure && !isRetryableFailure(failure)) return 'refused';
  // Validating the whole draft is too slow to repeat on each keystroke.
  if (!state.drafts.isDebouncing && !selectIsDraftValid(state, trailId)) return 'invalid';
  if (selectUserId(state) === null) return 'signedOut';
  return failure || !selectIsOnline(state) ? 'waiting' : 'saving';
}

export function selectIsSaveDue(state: RootState, trailId: string): boolean {
  if (state.drafts.isDebouncing) return false;
  const status = selectSaveStatus(state, trailId);
  return status === 'saving' || status === 'waiting';
}

/** True if walkers see exactly what the editor shows. */
export function isPublishedVersion(draft: EditorDraft): boolean {
  if (draft.serverDraft?.status !== 'published') return false;
  return !draft.serverDraft.hasUnpublishedChanges && !hasUnsavedChanges(draft);
}
