import { createFakeNativeFileSystem } from '../support/fakeNativeFileSystem';
import { PLATFORMS, resetPlatform } from '../support/resetPlatform';

const FILE_URL = 'https://api.example.com/a.mp3';

describe.each(PLATFORMS)('on %s', platform => {
  function loadFileStore() {
    const native = createFakeNativeFileSystem();
    resetPlatform(platform, { ReactNativeFs: native });
    const { nativeFileStore } = jest.requireActual(
      '@glimmerlane/mobile/src/device/files/nativeFileStore',
    );
    return { native, files: nativeFileStore };
  }

  function startDownload() {
    const { native, files } = loadFileStore();
    const onProgress = jest.fn();
    const download = files.downloadFile(FILE_URL, 'a.part', onProgress);
    return { native, download, onProgress, jobId: native.downloadFile.mock.lastCall[0].jobId };
  }

  test('a URI points into the documents directory', () => {
    expect(loadFileStore().files.getUri('packs/a')).toBe('file:///app/Documents/packs/a');
  });

  test('text outside ASCII survives a write and a read', async () => {
    const { native, files } = loadFileStore();

    await files.writeFile('streets.json', 'Tŷ Gwyn, St Mary’s', 'utf8');
    native.readFile.mockResolvedValue(native.writeFile.mock.lastCall[1]);

    expect(await files.readText('streets.json')).toBe('Tŷ Gwyn, St Mary’s');
  });

  test('a directory can be excluded from backups', async () => {
    const { native, files } = loadFileStore();

    await files.createDirectory('packs', { isExcludedFromBackup: true });

    expect(native.mkdir).toHaveBeenCalledWith('/app/Documents/packs', {
      NSURLIsExcludedFromBackupKey: true,
    });
  });

  test('a missing directory has no entries', async () => {
    expect(await loadFileStore().files.listDirectory('packs')).toEqual([]);
  });

  test.each([
    [true, [['/app/Documents/packs']]],
    [false, []],
  ])('removal unlinks only a path that exists (%s)', async (isPresent, expectedCalls) => {
    const { native, files } = loadFileStore();
    native.exists.mockResolvedValue(isPresent);

    await files.remove('packs');

    expect(native.unlink.mock.calls).toEqual(expectedCalls);
  });

  test('an imported file URI is decoded to a path', async () => {
    const { native, files } = loadFileStore();

    await files.importFile('file:///app/tmp/IMG%201.jpg', 'photo.jpg');

    expect(native.moveFile).toHaveBeenCalledWith(
      '/app/tmp/IMG 1.jpg',
      '/app/Documents/photo.jpg',
      {},
    );
  });

  test('hashing uses SHA-256', async () => {
    const { native, files } = loadFileStore();

    await files.computeSha256('a.mp3');

    expect(native.hash).toHaveBeenCalledWith('/app/Documents/a.mp3', 'sha256');
  });

  test('an upload part has the URI, name and type that Android requires', async () => {
    expect(await loadFileStore().files.createUploadPart('photos/a.jpg', 'image/jpeg')).toEqual({
      uri: 'file:///app/Documents/photos/a.jpg',
      name: 'a.jpg',
      type: 'image/jpeg',
    });
  });

  test('a download resolves with its HTTP status', async () => {
    const { native, files } = loadFileStore();
    native.downloadFile.mockResolvedValue({ statusCode: 404 });

    expect(await files.downloadFile(FILE_URL, 'a.part', jest.fn()).completion).toBe(404);
  });

  test('a download reports the bytes written', () => {
    const { native, jobId, onProgress } = startDownload();

    native.onDownloadProgress.mock.lastCall[0]({ jobId, bytesWritten: 512 });

    expect(onProgress).toHaveBeenCalledWith(512);
  });

  test('a resumable interruption rejects the download', async () => {
    const { native, jobId, download } = startDownload();

    native.onDownloadResumable.mock.lastCall[0]({ jobId });

    await expect(download.completion).rejects.toThrow('interrupted');
  });

  test('cancelling stops the native job', () => {
    const { native, jobId, download } = startDownload();

    download.cancel();

    expect(native.stopDownload).toHaveBeenCalledWith(jobId);
  });
});
