import { saveCapture } from '@glimmerlane/mobile/src/state/photos/saveCapture';
import { saveExport } from '@glimmerlane/mobile/src/state/photos/saveExport';
import { selectOwnPhotos } from '@glimmerlane/mobile/src/state/photos/photoSelectors';
import { submitPhoto } from '@glimmerlane/mobile/src/state/photos/submitPhoto';
import { waitFor } from '@testing-library/react-native';
import { SAMPLE_PHOTO_POINT } from '../../support/sampleOwnPhoto';
import { signInWithNewAccount, startSampleBackend } from '../support/backend';
import { createTemporaryImage } from '../support/fakeCamera';
import { startRuntime } from '../support/startRuntime';

export async function startSignedInRuntime() {
  const { server, trail } = await startSampleBackend();
  const runtime = await startRuntime({ apiUrl: server.url });
  return { server, trail, runtime, token: await signInWithNewAccount(runtime) };
}

export function listVisiblePhotos({ store }) {
  return selectOwnPhotos(store.getState());
}

/** The keys of the stored photo records, and the paths of the stored photo files. */
export function listStoredEntries({ controls: { disk } }) {
  return [...disk.records.keys(), ...disk.files.keys()].filter(name => name.startsWith('photo'));
}

export function capturePhoto({ store, controls }, overrides = {}) {
  const uri = createTemporaryImage(controls.disk);
  return store.dispatch(saveCapture({ uri, photoPoint: SAMPLE_PHOTO_POINT, ...overrides }));
}

export function exportPhoto({ store, controls }, photoId) {
  const captureUri = createTemporaryImage(controls.disk, Buffer.from('captured view'));
  return store.dispatch(saveExport(store.getState().photos.records[photoId], captureUri));
}

export async function submitNewPhoto(runtime, overrides = {}) {
  const photoId = await capturePhoto(runtime, overrides);
  await exportPhoto(runtime, photoId);
  runtime.store.dispatch(submitPhoto(photoId));
  return photoId;
}

export function waitForStatus({ store }, photoId, status) {
  return waitFor(() => expect(store.getState().photos.records[photoId].status).toBe(status));
}

export async function uploadNewPhoto(runtime) {
  const photoId = await submitNewPhoto(runtime);
  await waitForStatus(runtime, photoId, 'pending');
  return photoId;
}
