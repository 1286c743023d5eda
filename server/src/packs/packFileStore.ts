import { hash } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import writeFileAtomic from 'write-file-atomic';

/** Pack files are addressed by content, so trails and versions share equal files. */
export function getPackFileLocation(mediaDirectory: string, sha256: string): string {
  return join(mediaDirectory, 'packs', sha256.slice(0, 2), sha256);
}

/** Stores `content` atomically unless it is already stored, and returns its SHA-256. */
export async function storePackFile(mediaDirectory: string, content: Buffer): Promise<string> {
  const sha256 = hash('sha256', content);
  const location = getPackFileLocation(mediaDirectory, sha256);
  if (!existsSync(location)) {
    await mkdir(dirname(location), { recursive: true });
    await writeFileAtomic(location, content);
  }
  return sha256;
}
