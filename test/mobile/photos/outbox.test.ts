import { deletePhoto } from '@glimmerlane/mobile/src/state/photos/deletePhoto';
import { listPhotoOutboxItems } from '@glimmerlane/mobile/src/state/photos/photoOutbox';
import { refreshOwnPhotos } from '@glimmerlane/mobile/src/state/photos/refreshOwnPhotos';
import { selectHasSessionExpired } from '@glimmerlane/mobile/src/state/session/sessionSlice';
import { beginSession, endSession } from '@glimmerlane/mobile/src/state/session/sessionThunks';
import { waitFor } from '@testing-library/react-native';
import { REFUSAL_MESSAGE } from '../../memoryServer/faults';
import { SAMPLE_TRAIL_ID } from '../../support/samplePack';
import { holdRequest, signInWithNewAccount } from '../support/backend';
import { restartRuntime, startRuntime } from '../support/startRuntime';
import {
  capturePhoto,
  listStoredEntries,
  listVisiblePhotos,
  startSignedInRuntime,
  submitNewPhoto,
  uploadNewPhoto,
  waitForStatus,
} from './photoSteps';

let runtime;
let server;
let token;

beforeEach(async () => {
  ({ runtime, server, token } = await startSignedInRuntime());
});

function countUploads() {
  return server.requests.filter(({ method, path }) => method === 'POST' && path === '/photos')
    .length;
}

function deleteOnlyPhoto() {
  return runtime.store.dispatch(deletePhoto(listVisiblePhotos(runtime)[0]));
}

test('the export is uploaded, and the original is not', async () => {
  const photoId = await uploadNewPhoto(runtime);

  expect(server.state.photos.get(photoId).image.toString()).toBe('captured view');
});

test('a photo that is not submitted is not in the outbox', async () => {
  await capturePhoto(runtime);

  expect(listPhotoOutboxItems(runtime.store.getState())).toEqual([]);
});

test('a queued photo uploads after a restart in which the documents directory moved', async () => {
  runtime.controls.setOnline(false);
  const photoId = await submitNewPhoto(runtime);

  const restartedRuntime = await restartRuntime(runtime, { documentsDirectory: '/moved' });

  await waitForStatus(restartedRuntime, photoId, 'pending');
  expect(runtime.controls.disk.records.get(`photo:${photoId}`)).not.toContain('/documents');
});

test('an upload whose reply is lost is retried and leaves one pending photo', async () => {
  server.addFault({ request: 'POST /photos', fail: 'reply', count: 1 });

  await uploadNewPhoto(runtime);

  expect(countUploads()).toBe(2);
  expect(server.state.photos.size).toBe(1);
});

test('a photo outlasts an expired token and is sent after the same account signs in', async () => {
  server.addFault({ request: 'POST /photos', refuse: 'unauthenticated', count: 1 });
  const photoId = await submitNewPhoto(runtime);
  await waitFor(() => expect(selectHasSessionExpired(runtime.store.getState())).toBe(true));
  expect(listVisiblePhotos(runtime)).toMatchObject([{ status: 'queued' }]);

  await runtime.store.dispatch(beginSession(token));

  await waitForStatus(runtime, photoId, 'pending');
});

test.each(['signedOut', 'expired'])(
  'after a session ends as %s, the next account neither sees nor sends its photo',
  async reason => {
    runtime.controls.setOnline(false);
    await submitNewPhoto(runtime);
    await runtime.store.dispatch(endSession(reason));

    await signInWithNewAccount(runtime);

    expect(listVisiblePhotos(runtime)).toEqual([]);
    expect(listPhotoOutboxItems(runtime.store.getState())).toEqual([]);
  },
);

test('a final refusal keeps the photo with its reason and is not retried', async () => {
  server.addFault({ request: 'POST /photos', refuse: 'invalid_stop' });

  await waitForStatus(runtime, await submitNewPhoto(runtime), 'refused');

  expect(listVisiblePhotos(runtime)).toMatchObject([{ reason: REFUSAL_MESSAGE }]);
  expect(listPhotoOutboxItems(runtime.store.getState())).toEqual([]);
});

test('a queued photo whose export is missing becomes editable again', async () => {
  runtime.controls.setOnline(false);
  const photoId = await submitNewPhoto(runtime);
  runtime.controls.disk.files.delete(listVisiblePhotos(runtime)[0].renderedPath);

  runtime.controls.setOnline(true);

  await waitForStatus(runtime, photoId, 'refused');
  expect(countUploads()).toBe(0);
});

test('a deletion made offline reaches the server after a restart', async () => {
  await uploadNewPhoto(runtime);
  runtime.controls.setOnline(false);
  await deleteOnlyPhoto();
  expect(runtime.controls.disk.files.size).toBe(0);

  await restartRuntime(runtime);

  await waitFor(() => expect(listStoredEntries(runtime)).toEqual([]));
  expect(server.state.photos.size).toBe(0);
});

test('a photo deleted during its upload does not stay on the server', async () => {
  const upload = holdRequest(server, 'POST /photos');
  await submitNewPhoto(runtime);
  await waitFor(() => expect(countUploads()).toBe(1));

  await deleteOnlyPhoto();
  upload.release();

  await waitFor(() => expect(listStoredEntries(runtime)).toEqual([]));
  expect(server.state.photos.size).toBe(0);
});

test('deleting a queued photo that never reached the server completes', async () => {
  runtime.controls.setOnline(false);
  await submitNewPhoto(runtime);
  await deleteOnlyPhoto();

  runtime.controls.setOnline(true);

  await waitFor(() => expect(listStoredEntries(runtime)).toEqual([]));
  expect(countUploads()).toBe(0);
});

test('a photoChecked message fetches the decision and its reason', async () => {
  const photoId = await uploadNewPhoto(runtime);
  Object.assign(server.state.photos.get(photoId).photo, {
    state: 'rejected',
    rejectReason: 'Too dark',
  });

  runtime.controls.sendNotifierMessage({ type: 'photoChecked', trailId: SAMPLE_TRAIL_ID });

  await waitForStatus(runtime, photoId, 'rejected');
  expect(listVisiblePhotos(runtime)[0].reason).toBe('Too dark');
});

test('a photo submitted from another phone is listed', async () => {
  const photoId = await uploadNewPhoto(runtime);
  const otherRuntime = await startRuntime({ apiUrl: server.url });
  await otherRuntime.store.dispatch(beginSession(token));

  await otherRuntime.store.dispatch(refreshOwnPhotos());

  expect(listVisiblePhotos(otherRuntime)).toMatchObject([
    { id: photoId, origin: 'remote', status: 'pending' },
  ]);
});

test('a photo deleted from another phone remains as a draft on the phone that took it', async () => {
  server.state.photos.delete(await uploadNewPhoto(runtime));

  await runtime.store.dispatch(refreshOwnPhotos());

  expect(listVisiblePhotos(runtime)).toMatchObject([{ status: 'draft' }]);
});

test('a list fetched before a deletion does not restore the photo', async () => {
  await uploadNewPhoto(runtime);
  const stalePage = await runtime.services.api.listOwnPhotos();
  jest.spyOn(runtime.services.api, 'listOwnPhotos').mockImplementation(async () => {
    await deleteOnlyPhoto();
    await waitFor(() => expect(listStoredEntries(runtime)).toEqual([]));
    return stalePage;
  });

  await runtime.store.dispatch(refreshOwnPhotos());

  expect(listVisiblePhotos(runtime)).toEqual([]);
});
