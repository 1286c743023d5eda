import { foregroundChanged } from '../device/deviceSlice';
import type { StoreContext } from '../store';
import { LOCAL_DRAFT_FORMAT, OWNED_TRAILS_FORMAT, SERVER_DRAFT_FORMAT } from './draftRecords';
import { debounceEnded, draftEdited, draftsRestored } from './draftsSlice';
import { watchPublishJobs } from './watchPublishJobs';

const SAVE_DEBOUNCE_MS = 1_500;

async function restoreDrafts({ store, services: { persistence } }: StoreContext): Promise<void> {
  await Promise.all([
    persistence.restoreCollection({
      format: LOCAL_DRAFT_FORMAT,
      selectRecords: state => state.drafts.localDrafts,
      onRestored: localDrafts => store.dispatch(draftsRestored({ localDrafts })),
    }),
    persistence.restoreCollection({
      format: SERVER_DRAFT_FORMAT,
      selectRecords: state => state.drafts.serverDrafts,
      onRestored: serverDrafts => store.dispatch(draftsRestored({ serverDrafts })),
    }),
    persistence.restoreCollection({
      format: OWNED_TRAILS_FORMAT,
      selectRecords: state => state.drafts.ownedTrails,
      onRestored: ownedTrails => store.dispatch(draftsRestored({ ownedTrails })),
    }),
  ]);
}

function debounceSaves({ startListening }: StoreContext): void {
  startListening({
    actionCreator: draftEdited,
    effect: async (_action, { cancelActiveListeners, delay, dispatch }) => {
      cancelActiveListeners();
      await delay(SAVE_DEBOUNCE_MS);
      dispatch(debounceEnded());
    },
  });
  // Timers do not run in the background.
  startListening({
    actionCreator: foregroundChanged,
    effect: (_action, { dispatch }) => void dispatch(debounceEnded()),
  });
}

export async function startDrafts(context: StoreContext): Promise<void> {
  await restoreDrafts(context);
  debounceSaves(context);
  watchPublishJobs(context);
}
