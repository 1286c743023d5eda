import { selectOwnerId, selectUserId } from '@glimmerlane/mobile/src/state/session/sessionSlice';
import { endSession } from '@glimmerlane/mobile/src/state/session/sessionThunks';
import { createFakeDisk } from '../support/fakeStorage';
import { startRuntime } from '../support/startRuntime';

const EXPIRED_CLAIMS = Buffer.from(JSON.stringify({ sub: 'user-1', exp: 1 })).toString('base64url');
const EXPIRED_TOKEN = `header.${EXPIRED_CLAIMS}.signature`;

function startWithToken(token) {
  return startRuntime({ disk: createFakeDisk({ token }) });
}

test("an expired token is not used, but its account's records stay visible", async () => {
  const { store } = await startWithToken(EXPIRED_TOKEN);

  expect(selectUserId(store.getState())).toBeNull();
  expect(selectOwnerId(store.getState())).toBe('user-1');
});

test('an expired session can be signed out', async () => {
  const { store, controls } = await startWithToken(EXPIRED_TOKEN);

  await store.dispatch(endSession('signedOut'));

  expect(selectOwnerId(store.getState())).toBeNull();
  expect(controls.disk.token).toBeNull();
});

test('a corrupt token starts the app signed out', async () => {
  const { store } = await startWithToken('corrupt');

  expect(selectOwnerId(store.getState())).toBeNull();
});
