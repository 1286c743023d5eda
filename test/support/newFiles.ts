import { readdirSync } from 'node:fs';
import { join } from 'node:path';

function listFiles(directory: string) {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter(entry => entry.isFile())
    .map(entry => join(entry.parentPath, entry.name));
}

/** Returns a function that lists the files added under `directory` since this call. */
export function watchNewFiles(directory: string) {
  const existingPaths = new Set(listFiles(directory));
  return () => listFiles(directory).filter(path => !existingPaths.has(path));
}
