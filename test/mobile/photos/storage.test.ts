import { LIMITS } from '@glimmerlane/core/model/limits';
import { deletePhoto } from '@glimmerlane/mobile/src/state/photos/deletePhoto';
import { photoDecorated } from '@glimmerlane/mobile/src/state/photos/photosSlice';
import { submitPhoto } from '@glimmerlane/mobile/src/state/photos/submitPhoto';
import { endSession } from '@glimmerlane/mobile/src/state/session/sessionThunks';
import { waitFor } from '@testing-library/react-native';
import { createSticker, SAMPLE_PHOTO_POINT } from '../../support/sampleOwnPhoto';
import photoRecords from '../fixtures/photo-v1.json';
import { createFakeDisk } from '../support/fakeStorage';
import { installPack } from '../support/installPack';
import { restartRuntime, startRuntime } from '../support/startRuntime';
import {
  capturePhoto,
  exportPhoto,
  listStoredEntries,
  listVisiblePhotos,
  startSignedInRuntime,
  uploadNewPhoto,
} from './photoSteps';

const DECORATION = { frameId: 'holly', stickers: [createSticker()] };

/**
 * Runs `operate` once for each of its storage writes, killing the app at that write, and once to
 * completion. `verify` receives the relaunched runtime. Resolves with the number of kills.
 */
async function killAtEveryWrite({ prepare, operate, verify }) {
  for (let killAtWrite = 1; ; killAtWrite++) {
    const context = await prepare();
    const runtime = await restartRuntime(context.runtime, { killAtWrite });
    const wasKilled = await Promise.race([
      runtime.controls.writeGate.killed.then(() => true),
      operate(runtime, context)
        .then(runtime.services.persistence.flush)
        .then(() => false),
    ]);
    await verify(await restartRuntime(context.runtime), context);
    if (!wasKilled) return killAtWrite - 1;
  }
}

function expectOnlyWholeDrafts(runtime) {
  const photos = listVisiblePhotos(runtime);
  const expectedEntries = photos.flatMap(photo => [
    `photo:${photo.id}`,
    photo.originalPath,
    photo.thumbnailPath,
  ]);
  expect(listStoredEntries(runtime).sort()).toEqual(expectedEntries.sort());
}

test('a kill at any write of a capture leaves a whole photo or nothing', async () => {
  const killCount = await killAtEveryWrite({
    prepare: async () => ({ runtime: await startRuntime() }),
    operate: runtime => capturePhoto(runtime),
    async verify(runtime) {
      await runtime.services.persistence.flush();
      expectOnlyWholeDrafts(runtime);
    },
  });

  expect(killCount).toBeGreaterThanOrEqual(5);
});

test('a kill at any write of a retake never loses both photos', async () => {
  await killAtEveryWrite({
    async prepare() {
      const runtime = await startRuntime();
      return { runtime, replacedPhotoId: await capturePhoto(runtime) };
    },
    operate: (runtime, { replacedPhotoId }) => capturePhoto(runtime, { replacedPhotoId }),
    async verify(runtime) {
      await runtime.services.persistence.flush();
      expect(listVisiblePhotos(runtime)).not.toHaveLength(0);
      expectOnlyWholeDrafts(runtime);
    },
  });
});

test('a kill at any write of an export and upload ends in exactly one pending photo', async () => {
  async function submitDraft(runtime, { photoId }) {
    if (listVisiblePhotos(runtime)[0].status === 'draft') {
      await exportPhoto(runtime, photoId);
      runtime.store.dispatch(submitPhoto(photoId));
    }
    // Unlike polling, a subscription leaves nothing running after a kill.
    await new Promise(resolve => {
      const checkStatus = () => listVisiblePhotos(runtime)[0].status === 'pending' && resolve();
      runtime.store.subscribe(checkStatus);
      checkStatus();
    });
  }

  const killCount = await killAtEveryWrite({
    async prepare() {
      const { runtime, server } = await startSignedInRuntime();
      return { runtime, server, photoId: await capturePhoto(runtime) };
    },
    operate: submitDraft,
    async verify(runtime, context) {
      await submitDraft(runtime, context);
      expect([...context.server.state.photos.keys()]).toEqual([context.photoId]);
    },
  });

  expect(killCount).toBeGreaterThanOrEqual(5);
});

test('a kill at any write of a deletion leaves the photo everywhere or nowhere', async () => {
  await killAtEveryWrite({
    async prepare() {
      const context = await startSignedInRuntime();
      await uploadNewPhoto(context.runtime);
      return context;
    },
    async operate(runtime) {
      runtime.controls.setOnline(false);
      await runtime.store.dispatch(deletePhoto(listVisiblePhotos(runtime)[0]));
    },
    async verify(runtime, { server }) {
      const photoCount = listVisiblePhotos(runtime).length;
      // One record, with the original, the thumbnail and the export.
      await waitFor(() => expect(listStoredEntries(runtime)).toHaveLength(photoCount * 4));
      expect(server.state.photos.size).toBe(photoCount);
    },
  });
});

test('a disk that fills during a capture leaves no partial photo', async () => {
  const runtime = await startRuntime();
  const { files } = runtime.services.device;
  const { importFile } = files;
  jest.spyOn(files, 'importFile').mockImplementationOnce(async (uri, path) => {
    await importFile(uri, path);
    runtime.controls.disk.isFull = true;
  });

  await expect(capturePhoto(runtime)).rejects.toThrow('ENOSPC');

  await waitFor(() => expect(listStoredEntries(runtime)).toEqual([]));
});

test('deleting a photo frees its space on a full disk', async () => {
  const runtime = await startRuntime();
  await capturePhoto(runtime);
  runtime.controls.disk.isFull = true;

  await runtime.store.dispatch(deletePhoto(listVisiblePhotos(runtime)[0]));

  await waitFor(() => expect(listStoredEntries(runtime)).toEqual([]));
});

test('a capture and its export leave no temporary file', async () => {
  const runtime = await startRuntime();

  await exportPhoto(runtime, await capturePhoto(runtime));

  expect(runtime.controls.disk.temporaryFiles.size).toBe(0);
});

test('an export over the size limit is encoded again at a lower quality', async () => {
  const runtime = await startRuntime();
  const photoId = await capturePhoto(runtime);
  const resizeImage = jest
    .spyOn(runtime.services.device.imageProcessor, 'resizeImage')
    .mockResolvedValueOnce({ uri: 'file:///tmp/large.jpg', byteCount: LIMITS.maxPhotoBytes + 1 });

  await exportPhoto(runtime, photoId);

  const [[, , firstQuality], [, , secondQuality]] = resizeImage.mock.calls;
  expect(secondQuality).toBeLessThan(firstQuality);
});

test('an export is refused if the decoration changed while it ran', async () => {
  const runtime = await startRuntime();
  const photoId = await capturePhoto(runtime);

  const exporting = exportPhoto(runtime, photoId);
  runtime.store.dispatch(photoDecorated({ photoId, decoration: DECORATION }));

  await expect(exporting).rejects.toThrow('changed during its export');
});

test('deleting a walk keeps its photos', async () => {
  const runtime = await startRuntime();
  const { id: trailId } = await installPack(runtime);
  const walkId = await runtime.walkController.startWalk({ trailId, packVersion: 1, guide: 'elf' });
  await capturePhoto(runtime, { photoPoint: { ...SAMPLE_PHOTO_POINT, walkId } });

  await runtime.walkController.deleteWalk(walkId);

  const restartedRuntime = await restartRuntime(runtime);
  expect(listVisiblePhotos(restartedRuntime)).toHaveLength(1);
  expectOnlyWholeDrafts(restartedRuntime);
});

test('deleting the account removes its photos from the phone', async () => {
  const { runtime } = await startSignedInRuntime();
  await uploadNewPhoto(runtime);
  await capturePhoto(runtime);

  await runtime.store.dispatch(endSession('accountDeleted'));

  await waitFor(() => expect(listStoredEntries(runtime)).toEqual([]));
});

test('version 1 photos open whole', async () => {
  const disk = createFakeDisk({ records: photoRecords });

  const { store } = await startRuntime({ disk });

  expect(Object.values(store.getState().photos.records)).toEqual(
    Object.values(photoRecords).map(record => record.value),
  );
});
