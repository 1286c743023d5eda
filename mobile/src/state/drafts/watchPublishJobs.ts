import { isRetryableFailure, toApiFailure } from '../../api/ApiError';
import { selectIsOnline } from '../device/deviceSlice';
import { listPublicationTags } from '../queries/organiserQueries';
import { serverApi } from '../queries/serverApi';
import type { RootState } from '../rootReducer';
import { selectUserId } from '../session/sessionSlice';
import type { StoreContext } from '../store';
import { selectDraft } from './draftSelectors';
import { draftReceived } from './draftsSlice';
import { refreshDraft } from './draftSync';

const POLL_INTERVAL_MS = 1_000;
const POLL_RETRY_DELAY_MS = 4_000;

function selectShouldPoll(state: RootState, trailId: string): boolean {
  const publishJob = selectDraft(state, trailId)?.serverDraft?.publishJob;
  return publishJob?.state === 'building' && selectUserId(state) !== null;
}

/** Polls each publish job to its end, on whichever screen, then refreshes what walkers see. */
export function watchPublishJobs({ startListening }: StoreContext): void {
  const polledIds = new Set<string>();
  startListening({
    actionCreator: draftReceived,
    effect: async ({ payload }, { delay, dispatch, getState }) => {
      const trailId = payload.draft.id;
      if (polledIds.has(trailId) || !selectShouldPoll(getState(), trailId)) return;

      polledIds.add(trailId);
      while (selectShouldPoll(getState(), trailId)) {
        await delay(POLL_INTERVAL_MS);
        try {
          if (selectIsOnline(getState())) await dispatch(refreshDraft(trailId));
        } catch (error) {
          if (!isRetryableFailure(toApiFailure(error))) break;
          await delay(POLL_RETRY_DELAY_MS);
        }
      }
      polledIds.delete(trailId);
      dispatch(serverApi.util.invalidateTags(listPublicationTags(trailId)));
    },
  });
}
