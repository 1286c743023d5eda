import type { DraftEdit } from '@glimmerlane/core/editing/applyEdit';
import { createContext, useCallback, useContext } from 'react';
import type { EditorDraft } from '../../state/drafts/draftSelectors';
import { draftEdited } from '../../state/drafts/draftsSlice';
import { useAppDispatch } from '../../state/hooks';

export const DraftContext = createContext<EditorDraft | null>(null);

export function useDraft(): EditorDraft {
  const draft = useContext(DraftContext);
  if (draft === null) throw new Error('DraftContext has no provider');
  return draft;
}

export function useEditDraft(): (edit: DraftEdit) => void {
  const dispatch = useAppDispatch();
  const { trailId } = useDraft();
  return useCallback(edit => void dispatch(draftEdited({ trailId, edit })), [dispatch, trailId]);
}
