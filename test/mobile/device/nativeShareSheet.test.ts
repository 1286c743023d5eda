import { createFakeNativeFileSystem } from '../support/fakeNativeFileSystem';
import { PLATFORMS, resetPlatform } from '../support/resetPlatform';

const POSTER = { path: 'posters/a.pdf', fileName: 'Holly Lane.pdf', mimeType: 'application/pdf' };

describe.each(PLATFORMS)('on %s', platform => {
  function loadShareSheet() {
    const fileSystem = createFakeNativeFileSystem();
    const open = jest.fn().mockResolvedValue({ success: true });
    resetPlatform(platform, {
      ReactNativeFs: fileSystem,
      RNShare: { open, getConstants: () => ({}), isBase64File: async () => false },
    });
    const { nativeShareSheet } = jest.requireActual(
      '@glimmerlane/mobile/src/device/share/nativeShareSheet',
    );
    return { fileSystem, open, shareSheet: nativeShareSheet };
  }

  test('a named copy in the cache directory is shared', async () => {
    const { fileSystem, open, shareSheet } = loadShareSheet();

    await shareSheet.shareFile(POSTER);

    const { url, urls = [url] } = open.mock.lastCall[0];
    expect(urls).toEqual(['file:///app/Caches/share/Holly%20Lane.pdf']);
    expect(fileSystem.copyFile).toHaveBeenCalledWith(
      '/app/Documents/posters/a.pdf',
      '/app/Caches/share/Holly Lane.pdf',
      {},
    );
  });

  test('dismissing the sheet is not an error', async () => {
    const { open, shareSheet } = loadShareSheet();
    open.mockResolvedValue({ success: false });

    await expect(shareSheet.shareFile(POSTER)).resolves.toBeUndefined();
  });
});
