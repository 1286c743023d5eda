import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { MapFileError } from './MapFileError';
import type { OsmBatch } from './osmElement';
import { readPbf } from './readPbf';
import { readXml } from './readXml';

/** A PBF file names its first block within this many bytes. */
const PBF_SIGNATURE_END = 32;

export async function isPbfFile(filePath: string): Promise<boolean> {
  const firstBytes = await buffer(createReadStream(filePath, { end: PBF_SIGNATURE_END }));
  return firstBytes.includes('OSMHeader');
}

async function readFileSize(filePath: string): Promise<number> {
  const stats = await stat(filePath).catch((cause: NodeJS.ErrnoException) => {
    throw cause.code === 'ENOENT' ? new MapFileError('there is no such file.', { cause }) : cause;
  });
  if (!stats.isFile()) throw new MapFileError('it is not a regular file.');
  if (stats.size === 0) throw new MapFileError('the file is empty.');
  return stats.size;
}

/** Streams the file's elements. `fraction` is the proportion of its bytes read so far. */
export async function* readOsmFile(
  filePath: string,
): AsyncGenerator<OsmBatch & { fraction: number }> {
  const sizeBytes = await readFileSize(filePath);
  const readBatches = (await isPbfFile(filePath)) ? readPbf : readXml;
  const input = createReadStream(filePath);
  for await (const batch of readBatches(input)) {
    yield { ...batch, fraction: input.bytesRead / sizeBytes };
  }
}
