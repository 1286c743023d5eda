import { pipeline } from 'node:stream';
import type { Readable, TransformCallback } from 'node:stream';
import type { Bounds } from '@glimmerlane/core/model/geometry';
import { OSMTransform } from 'osm-pbf-parser-node';
import { MapFileError } from './MapFileError';
import type { OsmBatch, OsmElement } from './osmElement';

const NANODEGREES_PER_DEGREE = 1e9;
const SUPPORTED_FEATURES = ['OsmSchema-V0.6', 'DenseNodes'];

interface PbfHeader {
  bbox: { left: number; bottom: number; right: number; top: number } | null;
  required_features: string[];
}

type PbfBlock = [PbfHeader] | OsmElement[];

function toMapFileError(cause: unknown): MapFileError {
  const message = /inflating .* not implemented/.test(String(cause))
    ? 'its blocks are not zlib-compressed. Convert it with "osmium cat FILE -o NEW.osm.pbf".'
    : 'the PBF data is truncated or corrupt. Download it again.';
  return new MapFileError(message, { cause });
}

/** OSMTransform throws from its stream hooks, which would be an uncaught exception. */
class PbfParser extends OSMTransform {
  override _transform(chunk: Buffer, encoding: BufferEncoding, callback: TransformCallback): void {
    try {
      super._transform(chunk, encoding, callback);
    } catch (error) {
      callback(toMapFileError(error));
    }
  }

  override _flush(callback: TransformCallback): void {
    try {
      super._flush(callback);
    } catch (error) {
      callback(toMapFileError(error));
    }
  }
}

function isHeaderBlock(block: PbfBlock): block is [PbfHeader] {
  return block.length === 1 && 'required_features' in block[0];
}

function readHeader({ bbox, required_features: features }: PbfHeader): Bounds | null {
  const unsupported = features.find(feature => !SUPPORTED_FEATURES.includes(feature));
  if (unsupported !== undefined) {
    throw new MapFileError(`it requires the PBF feature ${unsupported}. Use a plain extract.`);
  }
  if (bbox === null) return null;
  const edges = [bbox.left, bbox.bottom, bbox.right, bbox.top];
  return edges.map(nanodegrees => nanodegrees / NANODEGREES_PER_DEGREE) as Bounds;
}

export async function* readPbf(input: Readable): AsyncGenerator<OsmBatch> {
  // An error in either stream destroys the parser, so the loop below throws it.
  const parser = pipeline(input, new PbfParser(undefined, { readableHighWaterMark: 1 }), () => {});
  let bounds: Bounds | null = null;
  for await (const block of parser as AsyncIterable<PbfBlock>) {
    if (isHeaderBlock(block)) bounds = readHeader(block[0]);
    else yield { elements: block, bounds };
  }
}
