import type { FileStore } from '@glimmerlane/mobile/src/device/files/FileStore';
import axios from 'axios';
import { assertStorageAvailable } from '../simulator/simulator';
import { FILE_CACHE_NAME, FILE_PATH_PREFIX } from './fileCache';

const cache = await caches.open(FILE_CACHE_NAME);

function getUri(path: string): string {
  return location.origin + FILE_PATH_PREFIX + path;
}

async function checkFileExists(path: string): Promise<boolean> {
  return (await cache.match(getUri(path))) !== undefined;
}

async function readBlob(path: string): Promise<Blob> {
  const response = await cache.match(getUri(path));
  if (!response) throw new Error(`ENOENT: ${path} does not exist`);
  return response.blob();
}

async function writeBlob(path: string, blob: Blob): Promise<void> {
  assertStorageAvailable();
  await cache.put(getUri(path), new Response(blob, { headers: { 'Cache-Control': 'no-store' } }));
}

/** Refuses to overwrite, as iOS does. */
async function createFile(path: string, blob: Blob): Promise<void> {
  if (await checkFileExists(path)) throw new Error(`EEXIST: ${path} already exists`);
  await writeBlob(path, blob);
}

/** Paths relative to `directoryPath`. The cache has no directories, only path prefixes. */
async function listDescendants(directoryPath: string): Promise<string[]> {
  const prefix = getUri(`${directoryPath}/`);
  const urls = (await cache.keys()).map(request => request.url);
  return urls.filter(url => url.startsWith(prefix)).map(url => url.slice(prefix.length));
}

function isFilePath(path: string): boolean {
  return /\.\w+$/.test(path);
}

export const browserFileStore: FileStore = {
  getUri,
  createDirectory: async () => {},
  async listDirectory(path) {
    return [...new Set((await listDescendants(path)).map(descendant => descendant.split('/')[0]))];
  },
  exists: async path =>
    isFilePath(path) ? checkFileExists(path) : (await listDescendants(path)).length > 0,
  readText: async path => (await readBlob(path)).text(),
  writeFile(path, content, encoding) {
    const part =
      encoding === 'utf8'
        ? content
        : Uint8Array.from(atob(content), character => character.charCodeAt(0));
    return writeBlob(path, new Blob([part]));
  },
  async moveFile(sourcePath, targetPath) {
    await createFile(targetPath, await readBlob(sourcePath));
    await cache.delete(getUri(sourcePath));
  },
  copyFile: async (sourcePath, targetPath) => createFile(targetPath, await readBlob(sourcePath)),
  async importFile(sourceUri, targetPath) {
    await createFile(targetPath, await (await fetch(sourceUri)).blob());
    URL.revokeObjectURL(sourceUri);
  },
  async remove(path) {
    const paths = isFilePath(path)
      ? [path]
      : (await listDescendants(path)).map(descendant => `${path}/${descendant}`);
    await Promise.all(paths.map(filePath => cache.delete(getUri(filePath))));
  },
  async computeSha256(path) {
    const digest = await crypto.subtle.digest(
      'SHA-256',
      await (await readBlob(path)).arrayBuffer(),
    );
    return Array.from(new Uint8Array(digest), byte => byte.toString(16).padStart(2, '0')).join('');
  },
  downloadFile(url, targetPath, onProgress) {
    const controller = new AbortController();
    const completion = axios
      .get<Blob>(url, {
        responseType: 'blob',
        signal: controller.signal,
        validateStatus: null,
        // The phone's downloader has no HTTP cache to answer from when it is offline.
        headers: { 'Cache-Control': 'no-cache' },
        onDownloadProgress: ({ loaded }) => onProgress(loaded),
      })
      .then(async ({ status, data }) => {
        if (status === 200) await writeBlob(targetPath, data);
        return status;
      });
    return { completion, cancel: () => controller.abort() };
  },
  createUploadPart: async (path, mimeType) => new Blob([await readBlob(path)], { type: mimeType }),
};
