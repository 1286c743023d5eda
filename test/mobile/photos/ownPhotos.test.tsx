import { act, screen, waitFor } from '@testing-library/react-native';
import { signInWithNewAccount, startSampleBackend } from '../support/backend';
import { renderRuntime } from '../support/renderApp';
import { openTab, pressButton } from '../support/screenSteps';
import { startRuntime } from '../support/startRuntime';
import {
  listStoredEntries,
  listVisiblePhotos,
  startSignedInRuntime,
  submitNewPhoto,
  uploadNewPhoto,
} from './photoSteps';

describe('a photo submitted before signing in', () => {
  let runtime;
  let server;

  beforeEach(async () => {
    ({ server } = await startSampleBackend());
    runtime = await startRuntime({ apiUrl: server.url });
    await submitNewPhoto(runtime);
    await renderRuntime(runtime);
    await act(() => signInWithNewAccount(runtime));
    await screen.findByText('Send this photo?');
  });

  test('is sent only once the account agrees', async () => {
    expect(listVisiblePhotos(runtime)).toMatchObject([{ status: 'queued', ownerId: null }]);

    await pressButton('Send from my account');

    await waitFor(() => expect(listVisiblePhotos(runtime)[0].status).toBe('pending'));
  });

  test('becomes a draft if the account declines', async () => {
    await pressButton('Keep on this phone');

    expect(listVisiblePhotos(runtime)).toMatchObject([{ status: 'draft', ownerId: null }]);
    expect(server.state.photos.size).toBe(0);
  });
});

test('opening My Walks fetches a rejection and shows its reason', async () => {
  const { runtime, server } = await startSignedInRuntime();
  const { photo } = server.state.photos.get(await uploadNewPhoto(runtime));
  Object.assign(photo, { state: 'rejected', rejectReason: 'Too dark' });
  await renderRuntime(runtime);

  await openTab('My Walks');

  expect(await screen.findByText('The organiser said: Too dark')).toBeOnTheScreen();
});

test('a photo waits for signal when the phone is online but the server is unreachable', async () => {
  const { runtime, server } = await startSignedInRuntime();
  server.addFault({ fail: 'request' });
  await submitNewPhoto(runtime);
  await renderRuntime(runtime);

  await openTab('My Walks');

  expect(await screen.findByText(/^Waiting for signal/)).toBeOnTheScreen();
  // Stops the retries, which would otherwise outlive this test's server.
  await act(async () => runtime.controls.setOnline(false));
});

test('deleting from My Walks removes the photo from the phone and the server', async () => {
  const { runtime, server } = await startSignedInRuntime();
  await uploadNewPhoto(runtime);
  await renderRuntime(runtime);
  await openTab('My Walks');

  await pressButton('Delete photo: House 2');
  await pressButton('Delete photo');

  await waitFor(() => expect(listStoredEntries(runtime)).toEqual([]));
  expect(server.state.photos.size).toBe(0);
});
