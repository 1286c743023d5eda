import { listFavouriteOutboxItems } from '@glimmerlane/mobile/src/state/favourites/favouriteOutbox';
import { selectFavouriteGroups } from '@glimmerlane/mobile/src/state/favourites/favouritesSlice';
import { toggleFavourite } from '@glimmerlane/mobile/src/state/favourites/favouriteThunks';
import { selectHasSessionExpired } from '@glimmerlane/mobile/src/state/session/sessionSlice';
import { beginSession, endSession } from '@glimmerlane/mobile/src/state/session/sessionThunks';
import { waitFor } from '@testing-library/react-native';
import { createUuid, SAMPLE_TRAIL_ID } from '../../support/samplePack';
import { holdRequest, signInWithNewAccount, startSampleBackend } from '../support/backend';
import { startRuntime } from '../support/startRuntime';

let server;
let runtime;

beforeEach(async () => {
  ({ server } = await startSampleBackend());
  runtime = await startRuntime({ apiUrl: server.url });
});

function toggleStop({ store }, order) {
  store.dispatch(
    toggleFavourite({
      trailId: SAMPLE_TRAIL_ID,
      trailName: 'Holly Lane Lights',
      stopId: createUuid(order),
      stopName: `House ${order}`,
    }),
  );
}

function listStopNames({ store }) {
  return selectFavouriteGroups(store.getState()).flatMap(group =>
    group.favourites.map(favourite => favourite.stopName),
  );
}

function waitForSync({ store }) {
  return waitFor(() => expect(listFavouriteOutboxItems(store.getState())).toEqual([]));
}

async function listStopNamesOnAnotherPhone(token) {
  await waitForSync(runtime);
  const otherPhone = await startRuntime({ apiUrl: server.url });
  await otherPhone.store.dispatch(beginSession(token));
  await waitForSync(otherPhone);
  return listStopNames(otherPhone);
}

test('a favourite saved while signed out survives a restart', async () => {
  toggleStop(runtime, 1);
  await runtime.services.persistence.flush();

  expect(listStopNames(await startRuntime({ disk: runtime.controls.disk }))).toEqual(['House 1']);
});

test('signing in syncs the favourites saved while signed out', async () => {
  toggleStop(runtime, 1);

  const token = await signInWithNewAccount(runtime);

  expect(await listStopNamesOnAnotherPhone(token)).toEqual(['House 1']);
});

test('a removal made offline is synced', async () => {
  toggleStop(runtime, 1);
  toggleStop(runtime, 2);
  const token = await signInWithNewAccount(runtime);
  await waitForSync(runtime);

  runtime.controls.setOnline(false);
  toggleStop(runtime, 1);
  runtime.controls.setOnline(true);

  expect(await listStopNamesOnAnotherPhone(token)).toEqual(['House 2']);
});

test('a change made during a sync is not undone by its reply', async () => {
  const token = await signInWithNewAccount(runtime);
  await waitForSync(runtime);
  const sync = holdRequest(server, 'POST /favourites/sync');
  toggleStop(runtime, 1);
  await waitFor(() => expect(server.requests.at(-1).body.changes).toHaveLength(1));

  toggleStop(runtime, 1);
  sync.release();

  expect(await listStopNamesOnAnotherPhone(token)).toEqual([]);
});

test("one account's favourites do not pass to the next account on the phone", async () => {
  await signInWithNewAccount(runtime);
  runtime.controls.setOnline(false);
  toggleStop(runtime, 1);
  await runtime.store.dispatch(endSession('signedOut'));
  runtime.controls.setOnline(true);

  const secondToken = await signInWithNewAccount(runtime);

  expect(await listStopNamesOnAnotherPhone(secondToken)).toEqual([]);
  expect(listStopNames(runtime)).toEqual([]);
});

test('favourites stay visible after the token expires', async () => {
  await signInWithNewAccount(runtime);
  await waitForSync(runtime);
  server.addFault({ refuse: 'unauthenticated' });

  toggleStop(runtime, 1);

  await waitFor(() => expect(selectHasSessionExpired(runtime.store.getState())).toBe(true));
  expect(listStopNames(runtime)).toEqual(['House 1']);
});
