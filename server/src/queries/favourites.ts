import type { Favourite, FavouriteChange } from '@glimmerlane/core/model/favourite';
import type { Queryable } from '../database/pool';

/**
 * The latest change to each stop wins. Changes to stops that were never published are ignored.
 * A stored time in the future comes from a wrong clock, and does not block later changes.
 */
export async function applyFavouriteChanges(
  db: Queryable,
  userId: string,
  changes: FavouriteChange[],
): Promise<void> {
  // Epoch times, because PostgreSQL refuses some valid ISO dates, such as those in the year 0000.
  const rows = changes.map((change, index) => ({
    ...change,
    index,
    changedAtMs: Date.parse(change.changedAt),
  }));
  await db.query(
    `INSERT INTO favourites (user_id, trail_id, stop_id, is_favourite, changed_at)
     SELECT DISTINCT ON ("trailId", "stopId")
            $1::uuid, "trailId", "stopId", "isFavourite", to_timestamp("changedAtMs" / 1000)
     FROM jsonb_to_recordset($2) AS change(
       "trailId" text, "stopId" uuid, "isFavourite" boolean, "changedAtMs" float8, index int)
     WHERE EXISTS (SELECT FROM pack_stops WHERE trail_id = "trailId" AND stop_id = "stopId")
     ORDER BY "trailId", "stopId", "changedAtMs" DESC, index DESC
     ON CONFLICT (user_id, trail_id, stop_id) DO UPDATE
       SET is_favourite = excluded.is_favourite, changed_at = excluded.changed_at
       WHERE excluded.changed_at >= favourites.changed_at
          OR favourites.changed_at > now() + interval '1 day'`,
    [userId, JSON.stringify(rows)],
  );
}

export async function listFavourites(db: Queryable, userId: string): Promise<Favourite[]> {
  const { rows } = await db.query(
    `SELECT trail_id AS "trailId", listings.name AS "trailName", stop_id AS "stopId",
            (SELECT name FROM pack_stops
             WHERE trail_id = favourites.trail_id AND stop_id = favourites.stop_id
             ORDER BY pack_version DESC LIMIT 1) AS "stopName",
            changed_at AS "createdAt"
     FROM favourites JOIN listings USING (trail_id) JOIN trails ON trails.id = trail_id
     WHERE user_id = $1 AND is_favourite AND status <> 'archived'
     ORDER BY changed_at`,
    [userId],
  );
  return rows;
}
