import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { MapFileError } from './MapFileError';
import type { OsmBatch } from './osmElement';
import { readPbf } from './readPbf';
import { readXml } from './readXml';

export function isPbfFile(filePath: string): boolean {
  return filePath.toLowerCase().endsWith('.pbf');
}

async function readFileSize(filePath: string): Promise<number> {
  const stats = await stat(filePath).catch((cause: NodeJS.ErrnoException) => {
    throw cause.code === 'ENOENT' ? new MapFileError('there is no such file.', { cause }) : cause;
  });
  if (!stats.isFile()) throw new MapFileError('it is not a regular file.');
  if (stats.size === 0) throw new MapFileError('the file is empty.');
  return stats.size;
}

/** Streams the file's elements. `fraction` is the share of its bytes read so far. */
export async function* readOsmFile(
  filePath: string,
): AsyncGenerator<OsmBatch & { fraction: number }> {
  const sizeBytes = await readFileSize(filePath);
  const input = createReadStream(filePath);
  for await (const batch of isPbfFile(filePath) ? readPbf(input) : readXml(input)) {
    yield { ...batch, fraction: input.bytesRead / sizeBytes };
  }
}
