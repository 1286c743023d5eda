import type { TrailPack } from '@glimmerlane/core/model/pack';
import type { Queryable } from '../database/pool';

export async function insertPack(db: Queryable, pack: TrailPack): Promise<void> {
  await db.query('INSERT INTO packs (trail_id, version, manifest) VALUES ($1, $2, $3)', [
    pack.id,
    pack.packVersion,
    pack,
  ]);
  await db.query(
    `INSERT INTO pack_stops (trail_id, pack_version, stop_id, "order", name, is_photo_point)
     SELECT $1, $2, * FROM jsonb_to_recordset($3)
       AS stop(id uuid, "order" int, name text, "isPhotoPoint" boolean)`,
    [pack.id, pack.packVersion, JSON.stringify(pack.stops)],
  );
}

export async function findManifestJson(
  db: Queryable,
  trailId: string,
  packVersion: number,
): Promise<string | undefined> {
  const { rows } = await db.query(
    'SELECT manifest::text FROM packs WHERE trail_id = $1 AND version = $2',
    [trailId, packVersion],
  );
  return rows[0]?.manifest;
}

export async function isStopInPack(
  db: Queryable,
  trailId: string,
  packVersion: number,
  stopId: string,
): Promise<boolean> {
  const { rowCount } = await db.query(
    'SELECT FROM pack_stops WHERE trail_id = $1 AND pack_version = $2 AND stop_id = $3',
    [trailId, packVersion, stopId],
  );
  return rowCount === 1;
}

/** Any version counts, because a walk keeps the version that it started with. */
export async function isPhotoPoint(
  db: Queryable,
  trailId: string,
  stopId: string,
): Promise<boolean> {
  const { rowCount } = await db.query(
    'SELECT FROM pack_stops WHERE trail_id = $1 AND stop_id = $2 AND is_photo_point LIMIT 1',
    [trailId, stopId],
  );
  return rowCount === 1;
}
