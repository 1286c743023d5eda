import { createHash } from 'node:crypto';
import { mkdir, readFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';

/** `key` holds every input that changes the audio. */
export function getCachePath(mediaDirectory: string, key: unknown): string {
  const hash = createHash('sha256').update(JSON.stringify(key)).digest('hex');
  return join(mediaDirectory, 'speech', hash.slice(0, 2), `${hash}.mp3`);
}

/** Writes are atomic, so processes that share the directory never read a partial file. */
export async function readThroughCache(
  cachePath: string,
  render: () => Promise<Buffer>,
): Promise<Buffer> {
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
