import { isDraftUnused, isNeverSent } from '@glimmerlane/core/editing/workingCopy';
import { encodeCode, TRAIL_ID_LENGTH } from '@glimmerlane/core/model/ids';
import { t } from 'i18next';
import { parse as parseUuid, v4 as createUuid } from 'uuid';
import { ApiError, toApiFailure } from '../../api/ApiError';
import type { ApiFailure } from '../../api/ApiError';
import type { RootState } from '../rootReducer';
import { selectOwnerId } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { selectDraft, selectDrafts, selectIsSaveDue, selectSaveStatus } from './draftSelectors';
import {
  debounceEnded,
  draftCreated,
  ownedTrailsReceived,
  saveRetried,
  trailDeleted,
} from './draftsSlice';
import { receiveDraft, runExclusively, saveDraft } from './draftSync';
import type { DraftCall } from './draftSync';

function createTrailId(): string {
  // The UUID's version and variant bits are outside the low five bits of its last eight bytes.
  return encodeCode(parseUuid(createUuid()).slice(-TRAIL_ID_LENGTH));
}

/** Returns the id of a blank draft, reusing one that was opened and left empty. */
export function createDraft(ownerId: string): AppThunk<string> {
  return (dispatch, getState) => {
    const blankDraft = selectDrafts(getState()).find(isDraftUnused);
    const trailId = blankDraft?.trailId ?? createTrailId();
    dispatch(draftCreated({ trailId, ownerId }));
    return trailId;
  };
}

function findSaveBlocker(state: RootState, trailId: string): ApiFailure | null {
  switch (selectSaveStatus(state, trailId)) {
    case 'conflict':
      return { code: 'stale_revision', message: t('organise.sync.blockedByConflict') };
    case 'invalid':
      return { code: 'invalid_input', message: t('organise.sync.invalid') };
    case 'signedOut':
      return { code: 'unauthenticated', message: t('organise.sync.blockedBySignIn') };
    default:
      return null;
  }
}

/** Saves every edit, then makes `call`. Rejects without the call if the edits cannot be saved. */
function runAfterSaving(trailId: string, call: DraftCall): AppThunk<Promise<void>> {
  return runExclusively(async (dispatch, getState) => {
    dispatch(saveRetried({ trailId }));
    dispatch(debounceEnded());
    while (selectIsSaveDue(getState(), trailId)) {
      await dispatch(saveDraft(trailId));
      dispatch(debounceEnded());
    }
    const blocker = findSaveBlocker(getState(), trailId);
    if (blocker) throw new ApiError(blocker);
    await dispatch(receiveDraft(call));
  });
}

export function generateRoute(trailId: string): AppThunk<Promise<void>> {
  return runAfterSaving(trailId, api => api.generateRoute(trailId));
}

export function publishTrail(trailId: string): AppThunk<Promise<void>> {
  return runAfterSaving(trailId, api => api.publishTrail(trailId));
}

export function unpublishTrail(trailId: string): AppThunk<Promise<void>> {
  return runExclusively(receiveDraft(api => api.unpublishTrail(trailId)));
}

/** A draft that was never sent is deleted without a connection. */
export function deleteTrail(trailId: string): AppThunk<Promise<void>> {
  return runExclusively(async (dispatch, getState, { api }) => {
    const draft = selectDraft(getState(), trailId);
    try {
      if (draft === null || !isNeverSent(draft)) await api.archiveTrail(trailId);
    } catch (error) {
      if (toApiFailure(error).code !== 'not_found') throw error;
    }
    dispatch(trailDeleted({ trailId }));
  });
}

export function refreshOwnedTrails(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const ownerId = selectOwnerId(getState());
    const confirmedIds = selectDrafts(getState())
      .filter(draft => draft.serverDraft !== null)
      .map(draft => draft.trailId);
    const { trails } = await api.listOwnedTrails();
    if (ownerId !== null && ownerId === selectOwnerId(getState())) {
      dispatch(ownedTrailsReceived({ ownerId, trails, confirmedIds }));
    }
  };
}
