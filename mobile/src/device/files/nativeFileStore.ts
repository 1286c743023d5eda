import * as fileSystem from '@dr.pogodin/react-native-fs';
import type { FileDownload, FileStore } from './FileStore';

/** The library's default of 5 s is too short for a weak signal. */
const CONNECTION_TIMEOUT_MS = 15_000;
const PROGRESS_INTERVAL_MS = 250;

export function getAbsolutePath(path: string): string {
  return `${fileSystem.DocumentDirectoryPath}/${path}`;
}

export function formatFileUri(absolutePath: string): string {
  return `file://${absolutePath.split('/').map(encodeURIComponent).join('/')}`;
}

function getUri(path: string): string {
  // `path` stays unencoded, because a map's URL templates contain braces.
  return `${formatFileUri(fileSystem.DocumentDirectoryPath)}/${path}`;
}

export async function removeIfPresent(absolutePath: string): Promise<void> {
  if (await fileSystem.exists(absolutePath)) await fileSystem.unlink(absolutePath);
}

function downloadFile(
  url: string,
  targetPath: string,
  onProgress: (byteCount: number) => void,
): FileDownload {
  let jobId: number;
  const completion = new Promise<number>((resolve, reject) => {
    const job = fileSystem.downloadFile({
      fromUrl: url,
      toFile: getAbsolutePath(targetPath),
      cacheable: false,
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      progressInterval: PROGRESS_INTERVAL_MS,
      progress: ({ bytesWritten }) => onProgress(bytesWritten),
      // On iOS, `job.promise` never settles after a resumable interruption.
      resumable: () => reject(new Error('The transfer was interrupted')),
    });
    jobId = job.jobId;
    job.promise.then(({ statusCode }) => resolve(statusCode), reject);
  });
  return { completion, cancel: () => fileSystem.stopDownload(jobId) };
}

export const nativeFileStore: FileStore = {
  getUri,
  downloadFile,
  createDirectory: (path, options) =>
    fileSystem.mkdir(
      getAbsolutePath(path),
      options?.isExcludedFromBackup ? { NSURLIsExcludedFromBackupKey: true } : {},
    ),
  async listDirectory(path) {
    const absolutePath = getAbsolutePath(path);
    return (await fileSystem.exists(absolutePath)) ? fileSystem.readdir(absolutePath) : [];
  },
  exists: path => fileSystem.exists(getAbsolutePath(path)),
  readText: path => fileSystem.readFile(getAbsolutePath(path), 'utf8'),
  writeFile: (path, content, encoding) =>
    fileSystem.writeFile(getAbsolutePath(path), content, encoding),
  moveFile: (sourcePath, targetPath) =>
    fileSystem.moveFile(getAbsolutePath(sourcePath), getAbsolutePath(targetPath)),
  copyFile: (sourcePath, targetPath) =>
    fileSystem.copyFile(getAbsolutePath(sourcePath), getAbsolutePath(targetPath)),
  importFile: (sourceUri, targetPath) =>
    fileSystem.moveFile(decodeURIComponent(sourceUri), getAbsolutePath(targetPath)),
  remove: path => removeIfPresent(getAbsolutePath(path)),
  computeSha256: path => fileSystem.hash(getAbsolutePath(path), 'sha256'),
  createUploadPart: async (path, mimeType) => ({
    uri: getUri(path),
    name: path.slice(path.lastIndexOf('/') + 1),
    type: mimeType,
  }),
};
