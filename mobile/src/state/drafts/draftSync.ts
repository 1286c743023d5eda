import { parseDraftContent } from '@glimmerlane/core/editing/draftValidation';
import type { TrailDraft } from '@glimmerlane/core/model/draft';
import pLimit from 'p-limit';
import type { LimitFunction } from 'p-limit';
import type { ApiClient } from '../../api/ApiClient';
import { toApiFailure } from '../../api/ApiError';
import { selectOwnerId } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { selectDraft, selectIsSaveDue } from './draftSelectors';
import { draftReceived, saveConfirmed, saveFailed, saveStarted } from './draftsSlice';

export type DraftCall = (api: ApiClient) => Promise<TrailDraft>;

const requestQueues = new WeakMap<ApiClient, LimitFunction>();

/** Draft requests run one at a time, so that each reply is newer than the one before it. */
export function runExclusively(request: AppThunk<Promise<void>>): AppThunk<Promise<void>> {
  return (dispatch, _getState, { api }) => {
    const enqueue = requestQueues.get(api) ?? pLimit(1);
    requestQueues.set(api, enqueue);
    return enqueue(() => dispatch(request));
  };
}

/** Stores the draft that `call` returns, unless the account changed during the request. */
export function receiveDraft(call: DraftCall): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const ownerId = selectOwnerId(getState());
    const draft = await call(api);
    if (ownerId !== null && ownerId === selectOwnerId(getState())) {
      dispatch(draftReceived({ ownerId, draft }));
    }
  };
}

function fetchDraft(trailId: string): AppThunk<Promise<void>> {
  return receiveDraft(api => api.getDraft(trailId));
}

export function refreshDraft(trailId: string): AppThunk<Promise<void>> {
  return runExclusively(fetchDraft(trailId));
}

function sendSubmittedContent(trailId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const draft = selectDraft(getState(), trailId);
    if (!draft?.submittedContent) return;
    const input = parseDraftContent(draft.submittedContent, draft.serverDraft?.guideLines ?? []);
    if (!input.success) throw input.error;
    try {
      const { baseRevision } = draft;
      dispatch(saveConfirmed(await api.saveDraft(trailId, { ...input.data, baseRevision })));
    } catch (error) {
      if (toApiFailure(error).code !== 'stale_revision') throw error;
      // The newer revision confirms the submission, rebases it or marks a conflict.
      await dispatch(fetchDraft(trailId));
      if (selectDraft(getState(), trailId)?.submittedContent) throw error;
    }
  };
}

/** Sends at most one save. The caller must be inside `runExclusively`. */
export function saveDraft(trailId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    const draft = selectDraft(getState(), trailId);
    if (draft === null) return;
    try {
      // A kill between the writes of a draft's two records leaves them at different revisions.
      if (draft.baseRevision !== (draft.serverDraft?.revision ?? 0)) {
        await dispatch(fetchDraft(trailId));
      }
      if (!selectIsSaveDue(getState(), trailId)) return;
      dispatch(saveStarted({ trailId }));
      await persistence.flush();
      await dispatch(sendSubmittedContent(trailId));
    } catch (error) {
      dispatch(saveFailed({ trailId, failure: toApiFailure(error) }));
      throw error;
    }
  };
}
