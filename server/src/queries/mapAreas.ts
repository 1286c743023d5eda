import type { Bounds, LatLng } from '@glimmerlane/core/model/geometry';
import type { Queryable } from '../database/pool';

/** The area imported most recently; null before the first import. */
export async function getMapBounds(db: Queryable): Promise<Bounds | null> {
  const { rows } = await db.query<{ bounds: Bounds }>(
    'SELECT ARRAY[west, south, east, north] AS bounds FROM map_areas ORDER BY imported_at DESC LIMIT 1',
  );
  return rows[0]?.bounds ?? null;
}

/** Changes with every import. */
export async function getMapRevision(db: Queryable): Promise<string | null> {
  const { rows } = await db.query<{ revision: string | null }>(
    'SELECT max(imported_at)::text AS revision FROM map_areas',
  );
  return rows[0].revision;
}

export async function isInImportedArea(db: Queryable, { lng, lat }: LatLng): Promise<boolean> {
  const { rowCount } = await db.query(
    'SELECT FROM map_areas WHERE $1 BETWEEN west AND east AND $2 BETWEEN south AND north LIMIT 1',
    [lng, lat],
  );
  return rowCount === 1;
}
