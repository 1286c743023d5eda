import { isRetryableFailure, toApiFailure } from '../../api/ApiError';
import type { OutboxItem } from '../outbox/outbox';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../store';
import { selectIsSaveDue } from './draftSelectors';
import { runExclusively, saveDraft } from './draftSync';

function sendDraft(trailId: string): AppThunk<Promise<void>> {
  return async dispatch => {
    try {
      await dispatch(runExclusively(saveDraft(trailId)));
    } catch (error) {
      if (isRetryableFailure(toApiFailure(error))) throw error;
    }
  };
}

export function listDraftOutboxItems(state: RootState): OutboxItem[] {
  return Object.keys(state.drafts.localDrafts)
    .filter(trailId => selectIsSaveDue(state, trailId))
    .map(trailId => ({ id: trailId, send: sendDraft(trailId) }));
}
