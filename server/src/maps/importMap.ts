import { boundsSchema } from '@glimmerlane/core/model/geometry';
import type { Bounds } from '@glimmerlane/core/model/geometry';
import type pg from 'pg';
import { runInTransaction } from '../database/pool';
import { assertNoMissingBlocks } from './import/assertNoMissingBlocks';
import { buildGeometries, encodeStreets } from './import/buildGeometries';
import { deleteRemovedFeatures, inferBounds, recordArea, upsertFeatures } from './import/mergeArea';
import { createStagingTables, indexStagingTables, stageElements } from './import/stageElements';
import { MapFileError } from './osm/MapFileError';
import { isPbfFile, readOsmFile } from './osm/readOsmFile';

export type ImportProgress =
  { phase: 'reading'; fraction: number } | { phase: 'building' } | { phase: 'saving' };

interface ImportSummary {
  bounds: Bounds;
  featureCount: number;
  streetCount: number;
  deletedCount: number;
}

type ProgressListener = (progress: ImportProgress) => void;

/** Copies the file into temporary tables, and returns the bounds that it declares. */
async function stageFile(
  client: pg.PoolClient,
  filePath: string,
  onProgress: ProgressListener,
): Promise<Bounds | null> {
  let declaredBounds: Bounds | null = null;
  let hasRelations = false;
  await createStagingTables(client);
  for await (const { elements, bounds, fraction } of readOsmFile(filePath)) {
    await stageElements(client, elements);
    declaredBounds = bounds;
    hasRelations ||= elements.some(element => element.type === 'relation');
    onProgress({ phase: 'reading', fraction });
  }
  if (declaredBounds !== null && !boundsSchema.safeParse(declaredBounds).success) {
    throw new MapFileError(`its bounds (${declaredBounds.join(', ')}) are out of range.`);
  }
  await indexStagingTables(client);
  if (!hasRelations && (await isPbfFile(filePath))) await assertNoMissingBlocks(client);
  return declaredBounds;
}

/**
 * Adds or refreshes the area in an `.osm.pbf` or `.osm` file, in one transaction.
 * Throws `MapFileError` for a file that is missing, truncated or of another format.
 */
export function importMap(
  pool: pg.Pool,
  filePath: string,
  onProgress: ProgressListener = () => {},
): Promise<ImportSummary> {
  return runInTransaction(pool, async client => {
    // Compiling these one-off queries takes longer than it saves.
    await client.query('SET LOCAL jit = off');
    const declaredBounds = await stageFile(client, filePath, onProgress);

    onProgress({ phase: 'building' });
    await buildGeometries(client);
    const streetCount = await encodeStreets(client);
    if (streetCount === 0) throw new MapFileError('it holds no streets or paths.');

    onProgress({ phase: 'saving' });
    // Imports save one at a time; readers are not blocked.
    await client.query('LOCK TABLE map_areas IN EXCLUSIVE MODE');
    const bounds = declaredBounds ?? (await inferBounds(client));
    const deletedCount = await deleteRemovedFeatures(client, bounds);
    const featureCount = await upsertFeatures(client);
    await recordArea(client, bounds);
    await client.query('ANALYZE map_features');
    return { bounds, featureCount, streetCount, deletedCount };
  });
}
