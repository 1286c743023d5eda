import { applyEdit } from '@glimmerlane/core/editing/applyEdit';
import type { DraftEdit } from '@glimmerlane/core/editing/applyEdit';
import type { DraftUpdate } from '@glimmerlane/core/editing/rebaseContent';
import {
  beginSubmission,
  cancelSubmission,
  confirmSubmission,
  createWorkingCopy,
  hasUnsavedChanges,
  reconcileWorkingCopy,
  resolveConflict,
} from '@glimmerlane/core/editing/workingCopy';
import type { ConflictChoice, WorkingCopy } from '@glimmerlane/core/editing/workingCopy';
import type { OwnedTrail, TrailDraft } from '@glimmerlane/core/model/draft';
import { createSlice, current } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { isRetryableFailure } from '../../api/ApiError';
import type { ApiFailure } from '../../api/ApiError';
import { sessionEnded } from '../session/sessionSlice';
import type { LocalDraft } from './draftRecords';

interface StoredDrafts {
  /** By trail id. */
  localDrafts: Record<string, LocalDraft>;
  /** The server's last reply for each of `localDrafts`. */
  serverDrafts: Record<string, TrailDraft>;
  /** By user id. */
  ownedTrails: Record<string, OwnedTrail[]>;
}

interface DraftsState extends StoredDrafts {
  /** By trail id. */
  saveFailures: Record<string, ApiFailure>;
  /** The outbox sends nothing while edits keep arriving. */
  isDebouncing: boolean;
}

type TrailAction<Payload = object> = PayloadAction<{ trailId: string } & Payload>;

interface OwnedTrailsReply {
  ownerId: string;
  trails: OwnedTrail[];
  /** The drafts that the server had confirmed before the list was requested. */
  confirmedIds: string[];
}

const initialState: DraftsState = {
  localDrafts: {},
  serverDrafts: {},
  ownedTrails: {},
  saveFailures: {},
  isDebouncing: false,
};

function updateWorkingCopy(
  state: DraftsState,
  trailId: string,
  update: (copy: WorkingCopy) => WorkingCopy,
): void {
  const localDraft = state.localDrafts[trailId];
  if (localDraft) localDraft.workingCopy = update(current(localDraft).workingCopy);
}

function getUpdate(state: DraftsState, latestDraft: TrailDraft): DraftUpdate {
  return { cachedDraft: current(state).serverDrafts[latestDraft.id] ?? null, latestDraft };
}

function removeDraft(state: DraftsState, trailId: string): void {
  delete state.localDrafts[trailId];
  delete state.serverDrafts[trailId];
  delete state.saveFailures[trailId];
}

export const draftsSlice = createSlice({
  name: 'drafts',
  initialState,
  reducers: {
    draftsRestored: (state, { payload }: PayloadAction<Partial<StoredDrafts>>) => ({
      ...state,
      ...payload,
    }),
    draftCreated(state, { payload: { trailId, ownerId } }: TrailAction<{ ownerId: string }>) {
      state.localDrafts[trailId] = { ownerId, workingCopy: createWorkingCopy(null) };
    },
    draftEdited(state, { payload: { trailId, edit } }: TrailAction<{ edit: DraftEdit }>) {
      updateWorkingCopy(state, trailId, copy => ({
        ...copy,
        content: applyEdit(copy.content, edit),
        isDirty: true,
      }));
      const failure = state.saveFailures[trailId];
      // The edit may have removed the cause of a refusal.
      if (failure && !isRetryableFailure(failure)) delete state.saveFailures[trailId];
      state.isDebouncing = true;
    },
    debounceEnded(state) {
      state.isDebouncing = false;
    },
    saveStarted(state, { payload: { trailId } }: TrailAction) {
      updateWorkingCopy(state, trailId, beginSubmission);
    },
    saveConfirmed(state, { payload: draft }: PayloadAction<TrailDraft>) {
      // The account may have been deleted during the request.
      if (!state.localDrafts[draft.id]) return;
      updateWorkingCopy(state, draft.id, copy => confirmSubmission(copy, getUpdate(state, draft)));
      state.serverDrafts[draft.id] = draft;
      delete state.saveFailures[draft.id];
    },
    saveFailed(state, { payload: { trailId, failure } }: TrailAction<{ failure: ApiFailure }>) {
      state.saveFailures[trailId] = failure;
      if (!isRetryableFailure(failure)) updateWorkingCopy(state, trailId, cancelSubmission);
    },
    saveRetried(state, { payload: { trailId } }: TrailAction) {
      delete state.saveFailures[trailId];
    },
    draftReceived(state, { payload }: PayloadAction<{ ownerId: string; draft: TrailDraft }>) {
      const { ownerId, draft } = payload;
      const copy = current(state).localDrafts[draft.id]?.workingCopy;
      const workingCopy = copy
        ? reconcileWorkingCopy(copy, getUpdate(state, draft))
        : createWorkingCopy(draft);
      if (workingCopy !== copy) state.localDrafts[draft.id] = { ownerId, workingCopy };
      state.serverDrafts[draft.id] = draft;
    },
    conflictResolved(state, { payload }: TrailAction<{ choice: ConflictChoice }>) {
      const draft = current(state).serverDrafts[payload.trailId];
      updateWorkingCopy(state, draft.id, copy => resolveConflict(copy, draft, payload.choice));
    },
    trailDeleted(state, { payload: { trailId } }: TrailAction) {
      removeDraft(state, trailId);
      for (const [ownerId, trails] of Object.entries(state.ownedTrails)) {
        state.ownedTrails[ownerId] = trails.filter(trail => trail.id !== trailId);
      }
    },
    ownedTrailsReceived(state, { payload }: PayloadAction<OwnedTrailsReply>) {
      state.ownedTrails[payload.ownerId] = payload.trails;
      for (const trailId of payload.confirmedIds) {
        const isDeleted = !payload.trails.some(trail => trail.id === trailId);
        const copy = state.localDrafts[trailId]?.workingCopy;
        if (isDeleted && copy && !hasUnsavedChanges(copy)) removeDraft(state, trailId);
      }
    },
  },
  extraReducers: builder =>
    builder.addCase(sessionEnded, (state, { payload: { userId, reason } }) => {
      if (reason !== 'accountDeleted') return;
      delete state.ownedTrails[userId];
      for (const [trailId, { ownerId }] of Object.entries(state.localDrafts)) {
        if (ownerId === userId) removeDraft(state, trailId);
      }
    }),
});

export const {
  draftsRestored,
  draftCreated,
  draftEdited,
  debounceEnded,
  saveStarted,
  saveConfirmed,
  saveFailed,
  saveRetried,
  draftReceived,
  conflictResolved,
  trailDeleted,
  ownedTrailsReceived,
} = draftsSlice.actions;
