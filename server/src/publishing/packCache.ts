import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { PackFile, TrailPack } from '@glimmerlane/core/model/pack';
import { createRefusal } from '@glimmerlane/core/rules/refusals';
import { LRUCache } from 'lru-cache';
import type pg from 'pg';
import { getPackFileLocation } from '../packs/packFileStore';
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
  getFileContent(file: PackFile): Promise<Buffer>;
}

const MAX_CACHED_JSON_BYTES = 8 * 1024 * 1024;
const MAX_CACHED_FILE_BYTES = 32 * 1024 * 1024;

async function loadPack(pool: pg.Pool, trailId: string, packVersion: number): Promise<CachedPack> {
  const text = await findManifestJson(pool, trailId, packVersion);
  if (text === undefined) throw createRefusal('packNotFound');
  const manifest: TrailPack = JSON.parse(text);
  return {
    manifest,
    json: Buffer.from(text),
    gzippedJson: await promisify(gzip)(text),
    filesByPath: new Map(manifest.files.map(file => [file.path, file])),
  };
}

export function createPackCache(pool: pg.Pool, mediaDirectory: string): PackCache {
  const packs = new LRUCache<string, CachedPack, { trailId: string; packVersion: number }>({
    maxSize: MAX_CACHED_JSON_BYTES,
    sizeCalculation: pack => pack.json.length,
    ignoreFetchAbort: true,
    fetchMethod: (_key, _stalePack, { context }) =>
      loadPack(pool, context.trailId, context.packVersion),
  });
  const filesByHash = new LRUCache<string, Buffer>({
    maxSize: MAX_CACHED_FILE_BYTES,
    // A tile can be empty, and sizes must be positive.
    sizeCalculation: content => content.length + 1,
    ignoreFetchAbort: true,
    fetchMethod: sha256 => readFile(getPackFileLocation(mediaDirectory, sha256)),
  });
  return {
    getPack: (trailId, packVersion) =>
      packs.forceFetch(`${trailId}/${packVersion}`, { context: { trailId, packVersion } }),
    getFileContent: file => filesByHash.forceFetch(file.sha256),
  };
}
