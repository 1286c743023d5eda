import { hash } from 'node:crypto';
import { dirname } from 'node:path/posix';

/** What outlives the app's process. `records` are parsed JSON, by key, as in the fixtures. */
export function createFakeDisk({ records = {}, token = null } = {}) {
  return {
    records: new Map(Object.entries(records).map(([key, record]) => [key, JSON.stringify(record)])),
    files: new Map(),
    directories: new Set(['.']),
    /** Files outside the store, by URI, as the camera and the resizer leave them. */
    temporaryFiles: new Map(),
    token,
    isFull: false,
  };
}

/**
 * Counts one process's writes. From write number `killAtWrite` on, nothing is written and no call
 * settles, as if the process had been killed; `killed` resolves at that moment.
 */
export function createWriteGate(disk, killAtWrite = Infinity) {
  let reportKill;
  const gate = {
    writeCount: 0,
    killed: new Promise(resolve => (reportKill = resolve)),
    async beginWrite({ needsSpace }) {
      gate.writeCount += 1;
      if (gate.writeCount >= killAtWrite) {
        reportKill();
        await new Promise(() => {});
      }
      if (needsSpace && disk.isFull) throw new Error('ENOSPC: no space left on device');
    },
  };
  return gate;
}

export function createFakeKeyValueStore(disk, gate) {
  return {
    getAllKeys: async () => [...disk.records.keys()],
    getItem: async key => disk.records.get(key) ?? null,
    async setItem(key, value) {
      await gate.beginWrite({ needsSpace: true });
      disk.records.set(key, value);
    },
    async removeItem(key) {
      await gate.beginWrite({ needsSpace: false });
      disk.records.delete(key);
    },
  };
}

/** Fails as iOS does: a write needs its directory, and a move does not overwrite. */
export function createFakeFileStore(disk, gate, documentsDirectory) {
  function readFile(path) {
    if (!disk.files.has(path)) throw new Error(`ENOENT: ${path} does not exist`);
    return disk.files.get(path);
  }

  async function writeBuffer(path, buffer) {
    await gate.beginWrite({ needsSpace: true });
    if (!disk.directories.has(dirname(path))) throw new Error(`ENOENT: no directory for ${path}`);
    disk.files.set(path, buffer);
  }

  async function createFile(path, buffer) {
    if (disk.files.has(path)) throw new Error(`EEXIST: ${path} already exists`);
    await writeBuffer(path, buffer);
  }

  async function transferFile(url, targetPath, onProgress, signal) {
    const response = await fetch(url, { signal });
    if (response.status !== 200) return response.status;
    let content = Buffer.alloc(0);
    for await (const chunk of response.body) {
      content = Buffer.concat([content, chunk]);
      onProgress(content.length);
    }
    await writeBuffer(targetPath, content);
    return response.status;
  }

  const listPaths = () => [...disk.files.keys(), ...disk.directories];

  return {
    getUri: path => `file://${documentsDirectory}/${path}`,
    async createDirectory(path) {
      await gate.beginWrite({ needsSpace: false });
      for (let parent = path; parent !== '.'; parent = dirname(parent))
        disk.directories.add(parent);
    },
    listDirectory: async path =>
      listPaths()
        .filter(entry => dirname(entry) === path)
        .map(entry => entry.slice(path.length + 1)),
    exists: async path => disk.files.has(path) || disk.directories.has(path),
    readText: async path => readFile(path).toString(),
    writeFile: (path, content, encoding) => writeBuffer(path, Buffer.from(content, encoding)),
    async moveFile(sourcePath, targetPath) {
      await createFile(targetPath, readFile(sourcePath));
      disk.files.delete(sourcePath);
    },
    copyFile: async (sourcePath, targetPath) => createFile(targetPath, readFile(sourcePath)),
    async importFile(sourceUri, targetPath) {
      if (!disk.temporaryFiles.has(sourceUri))
        throw new Error(`ENOENT: ${sourceUri} does not exist`);
      await createFile(targetPath, disk.temporaryFiles.get(sourceUri));
      disk.temporaryFiles.delete(sourceUri);
    },
    async remove(path) {
      await gate.beginWrite({ needsSpace: false });
      for (const entry of listPaths().filter(entry => `${entry}/`.startsWith(`${path}/`))) {
        disk.files.delete(entry);
        disk.directories.delete(entry);
      }
    },
    computeSha256: async path => hash('sha256', readFile(path)),
    downloadFile(url, targetPath, onProgress) {
      const controller = new AbortController();
      return {
        completion: transferFile(url, targetPath, onProgress, controller.signal),
        cancel: () => controller.abort(),
      };
    },
    createUploadPart: async (path, mimeType) => new Blob([readFile(path)], { type: mimeType }),
  };
}
