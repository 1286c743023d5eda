import type { Bounds } from '@glimmerlane/core/model/geometry';
import type { TrailPack } from '@glimmerlane/core/model/pack';
import { trailSummarySchema } from '@glimmerlane/core/model/trail';
import type { TrailList, TrailSummary } from '@glimmerlane/core/model/trail';
import type { Queryable } from '../database/pool';

export const MAX_LISTED_TRAIL_COUNT = 100;
const MAX_SEARCH_RESULT_COUNT = 20;

const storedSummarySchema = trailSummarySchema.omit({ votingState: true });

const SUMMARY_COLUMNS = `summary,
  (SELECT voting_state FROM trails WHERE id = trail_id) AS "votingState"`;

interface SummaryRow extends Pick<TrailSummary, 'votingState'> {
  summary: Omit<TrailSummary, 'votingState'>;
}

function toTrailSummary({ summary, votingState }: SummaryRow): TrailSummary {
  return { ...summary, votingState };
}

export async function saveListing(db: Queryable, pack: TrailPack): Promise<void> {
  await db.query(
    `INSERT INTO listings (trail_id, name, centre, summary)
     VALUES ($1, $2, ST_SetSRID(ST_MakePoint($3, $4), 4326), $5)
     ON CONFLICT (trail_id) DO UPDATE
       SET is_listed = true, name = $2, centre = excluded.centre, summary = $5`,
    [pack.id, pack.name, pack.centre.lng, pack.centre.lat, storedSummarySchema.parse(pack)],
  );
}

function splitAtAntimeridian([west, south, east, north]: Bounds): Bounds[] {
  if (west <= east) return [[west, south, east, north]];
  return [
    [west, south, 180, north],
    [-180, south, east, north],
  ];
}

/** The trails whose pins are in `bounds`, nearest to its middle first. */
export async function listTrailsInBounds(db: Queryable, bounds: Bounds): Promise<TrailList> {
  const trails: TrailSummary[] = [];
  for (const box of splitAtAntimeridian(bounds)) {
    const { rows } = await db.query<SummaryRow>(
      `SELECT ${SUMMARY_COLUMNS} FROM listings
       WHERE is_listed AND centre && ST_MakeEnvelope($1, $2, $3, $4, 4326)
       ORDER BY centre <-> ST_SetSRID(ST_MakePoint(($1 + $3) / 2, ($2 + $4) / 2), 4326)
       LIMIT $5`,
      [...box, MAX_LISTED_TRAIL_COUNT + 1],
    );
    trails.push(...rows.map(toTrailSummary));
  }
  return {
    trails: trails.slice(0, MAX_LISTED_TRAIL_COUNT),
    isTruncated: trails.length > MAX_LISTED_TRAIL_COUNT,
  };
}

export async function searchTrails(db: Queryable, text: string): Promise<TrailSummary[]> {
  const pattern = `%${text.replace(/[\\%_]/g, '\\$&')}%`;
  const { rows } = await db.query<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS} FROM listings
     WHERE is_listed AND (name ILIKE $2 OR $1 <% name)
     ORDER BY word_similarity($1, name) DESC, name
     LIMIT $3`,
    [text, pattern, MAX_SEARCH_RESULT_COUNT],
  );
  return rows.map(toTrailSummary);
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
