import { selectDraft, selectSaveStatus } from '@glimmerlane/mobile/src/state/drafts/draftSelectors';
import { debounceEnded, draftEdited } from '@glimmerlane/mobile/src/state/drafts/draftsSlice';
import { refreshDraft } from '@glimmerlane/mobile/src/state/drafts/draftSync';
import { waitFor } from '@testing-library/react-native';
import { createRoutedTrail, registerUser } from '../../support/testClient';
import { startBackend } from '../support/backend';
import { createFakeDisk } from '../support/fakeStorage';
import { startRuntime } from '../support/startRuntime';

/** Gives each test of the file a new `server` and a registered `owner`. */
export function setUpOrganiser() {
  const fixture = {};
  beforeEach(async () => {
    fixture.server = await startBackend();
    fixture.owner = await registerUser(fixture.server.url);
  });
  return fixture;
}

export function startOwnerRuntime({ server, owner }, options = {}) {
  const disk = createFakeDisk({ token: owner.token });
  return startRuntime({ apiUrl: server.url, disk, ...options });
}

/** Drives one draft on one runtime, without screens. */
export function createDraftDriver(runtime, trailId) {
  const { dispatch, getState } = runtime.store;
  const applyEdit = edit => dispatch(draftEdited({ trailId, edit }));
  return {
    ...runtime,
    trailId,
    dispatch,
    applyEdit,
    getDraft: () => selectDraft(getState(), trailId),
    /** Edits the trail and skips the debounce. */
    updateTrail(changes) {
      applyEdit({ type: 'updateTrail', changes });
      dispatch(debounceEnded());
    },
    waitForStatus: status =>
      waitFor(() => expect(selectSaveStatus(getState(), trailId)).toBe(status)),
  };
}

/** A routed three-stop trail that is both on the server and on the owner's phone. */
export async function openRoutedDraft(fixture) {
  const { id } = await createRoutedTrail(fixture.owner);
  const runtime = await startOwnerRuntime(fixture);
  await runtime.store.dispatch(refreshDraft(id));
  await runtime.services.persistence.flush();
  fixture.server.requests.length = 0;
  return createDraftDriver(runtime, id);
}
