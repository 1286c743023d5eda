import { getBoundsCentre } from '@glimmerlane/core/geo/bounds';
import type { Bounds } from '@glimmerlane/core/model/geometry';
import type { TrailPack } from '@glimmerlane/core/model/pack';
import { trailSummarySchema } from '@glimmerlane/core/model/trail';
import type { TrailSummary, VotingState } from '@glimmerlane/core/model/trail';
import type { Queryable } from '../database/pool';

export const MAX_LISTED_TRAIL_COUNT = 100;
const MAX_SEARCH_RESULT_COUNT = 20;
/** The trigram index can match a shorter text only at the start of a name. */
const MIN_INFIX_LENGTH = 3;

export async function saveListing(
  db: Queryable,
  pack: TrailPack,
  votingState: VotingState,
): Promise<void> {
  const summary = trailSummarySchema.parse({ ...pack, votingState });
  await db.query(
    `INSERT INTO listings (trail_id, name, centre, summary)
     VALUES ($1, $2, ST_SetSRID(ST_MakePoint($3, $4), 4326), $5)
     ON CONFLICT (trail_id) DO UPDATE
       SET is_listed = true, name = $2, centre = excluded.centre, summary = $5`,
    [pack.id, pack.name, pack.centre.lng, pack.centre.lat, summary],
  );
}

function splitAtAntimeridian([west, south, east, north]: Bounds): Bounds[] {
  if (west <= east) return [[west, south, east, north]];
  return [
    [west, south, 180, north],
    [-180, south, east, north],
  ];
}

/**
 * The `TrailList` of the pins in `bounds`, nearest to its middle first. The stored JSON is joined
 * as text, because parsing and serialising it would take most of the request's time.
 */
export async function getTrailListJson(db: Queryable, bounds: Bounds): Promise<string> {
  const summaries: string[] = [];
  for (const box of splitAtAntimeridian(bounds)) {
    const { rows } = await db.query(
      `SELECT summary::text FROM listings
       WHERE is_listed AND centre && ST_MakeEnvelope($1, $2, $3, $4, 4326)
       ORDER BY centre <-> ST_SetSRID(ST_MakePoint($5, $6), 4326)
       LIMIT $7`,
      [...box, ...getBoundsCentre(box), MAX_LISTED_TRAIL_COUNT + 1],
    );
    summaries.push(...rows.map(row => row.summary));
  }
  const trailsJson = summaries.slice(0, MAX_LISTED_TRAIL_COUNT).join();
  return `{"trails":[${trailsJson}],"isTruncated":${summaries.length > MAX_LISTED_TRAIL_COUNT}}`;
}

export async function searchTrails(db: Queryable, text: string): Promise<TrailSummary[]> {
  const prefixPattern = `${text.replace(/[\\%_]/g, '\\$&')}%`;
  const pattern = text.length < MIN_INFIX_LENGTH ? prefixPattern : `%${prefixPattern}`;
  const { rows } = await db.query(
    `SELECT summary FROM listings
     WHERE is_listed AND (name ILIKE $2 OR $1 <% name)
     ORDER BY word_similarity($1, name) DESC, name
     LIMIT $3`,
    [text, pattern, MAX_SEARCH_RESULT_COUNT],
  );
  return rows.map(row => row.summary);
}

/** Null if no trail is published. */
export async function getListingBounds(db: Queryable): Promise<Bounds | null> {
  const { rows } = await db.query(
    `SELECT ARRAY[min(ST_X(centre)), min(ST_Y(centre)), max(ST_X(centre)), max(ST_Y(centre))]
       AS bounds
     FROM listings WHERE is_listed`,
  );
  return rows[0].bounds.includes(null) ? null : rows[0].bounds;
}
