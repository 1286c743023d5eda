/** The native module under @dr.pogodin/react-native-fs. */
export function createFakeNativeFileSystem() {
  return {
    getConstants: () => ({
      DocumentDirectoryPath: '/app/Documents',
      CachesDirectoryPath: '/app/Caches',
    }),
    copyFile: jest.fn(),
    downloadFile: jest.fn().mockReturnValue(new Promise(() => {})),
    exists: jest.fn().mockResolvedValue(false),
    hash: jest.fn(),
    mkdir: jest.fn(),
    moveFile: jest.fn(),
    onDownloadProgress: jest.fn().mockReturnValue({ remove() {} }),
    onDownloadResumable: jest.fn().mockReturnValue({ remove() {} }),
    readDir: jest.fn().mockRejectedValue(new Error('ENOENT')),
    readFile: jest.fn(),
    stopDownload: jest.fn(),
    unlink: jest.fn(),
    writeFile: jest.fn(),
  };
}
