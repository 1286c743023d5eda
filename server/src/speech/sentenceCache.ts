import { hash } from 'node:crypto';
import { mkdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';

type Render = () => Promise<Buffer>;

/** `key` holds every input that changes the audio. `render` runs only on a cache miss. */
type SentenceCache = (key: unknown, render: Render) => Promise<Buffer>;

export function getSpeechCacheDirectory(mediaDirectory: string): string {
  return join(mediaDirectory, 'speech');
}

async function readOrRender(cachePath: string, render: Render): Promise<Buffer> {
  try {
    return await readFile(cachePath);
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error;
  }
  const mp3 = await render();
  await mkdir(dirname(cachePath), { recursive: true });
  await writeFileAtomic(cachePath, mp3);
  return mp3;
}

/** Writes are atomic, so processes that share the directory never read a partial file. */
export function createSentenceCache(mediaDirectory: string): SentenceCache {
  const pendingReads = new Map<string, Promise<Buffer>>();

  return (key, render) => {
    const keyHash = hash('sha256', JSON.stringify(key));
    const cachePath = join(
      getSpeechCacheDirectory(mediaDirectory),
      keyHash.slice(0, 2),
      `${keyHash}.mp3`,
    );
    const read =
      pendingReads.get(keyHash) ??
      readOrRender(cachePath, render).finally(() => pendingReads.delete(keyHash));
    pendingReads.set(keyHash, read);
    return read;
  };
}
