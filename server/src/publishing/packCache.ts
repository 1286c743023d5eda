import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { PackFile, TrailPack } from '@glimmerlane/core/model/pack';
import { RequestError } from '@glimmerlane/core/model/errors';
import { LRUCache } from 'lru-cache';
import type pg from 'pg';
import { findManifestJson } from '../queries/packs';

export interface CachedPack {
  manifest: TrailPack;
  json: Buffer;
  gzippedJson: Buffer;
  filesByPath: Map<string, PackFile>;
}

/** Packs are immutable, so entries never go stale. Callers check that the trail is published. */
export interface PackCache {
  /** Throws `not_found` if the trail has no such version. */
  getPack(trailId: string, packVersion: number): Promise<CachedPack>;
}

const MAX_CACHED_JSON_BYTES = 16 * 1024 * 1024;

async function loadPack(pool: pg.Pool, trailId: string, packVersion: number): Promise<CachedPack> {
  const text = await findManifestJson(pool, trailId, packVersion);
  if (text === undefined) {
    throw new RequestError('not_found', 'We couldn’t find that version of the trail.');
  }
  const manifest: TrailPack = JSON.parse(text);
  return {
    manifest,
    json: Buffer.from(text),
    gzippedJson: await promisify(gzip)(text),
    filesByPath: new Map(manifest.files.map(file => [file.path, file])),
  };
}

export function createPackCache(pool: pg.Pool): PackCache {
  const cache = new LRUCache<string, CachedPack, { trailId: string; packVersion: number }>({
    maxSize: MAX_CACHED_JSON_BYTES,
    sizeCalculation: pack => pack.json.length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stalePack, { context }) =>
      loadPack(pool, context.trailId, context.packVersion),
  });
  return {
    getPack: (trailId, packVersion) =>
      cache.forceFetch(`${trailId}/${packVersion}`, { context: { trailId, packVersion } }),
  };
}
