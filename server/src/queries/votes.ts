import type { Vote, VoteResults } from '@glimmerlane/core/model/vote';
import type { Queryable } from '../database/pool';

export async function saveVote(db: Queryable, userId: string, vote: Vote): Promise<void> {
  await db.query(
    `INSERT INTO votes (user_id, trail_id, stop_id) VALUES ($1, $2, $3)
     ON CONFLICT (user_id, trail_id) DO UPDATE SET stop_id = $3, created_at = now()`,
    [userId, vote.trailId, vote.stopId],
  );
}

export async function listUserVotes(db: Queryable, userId: string): Promise<Vote[]> {
  const { rows } = await db.query(
    `SELECT trail_id AS "trailId", stop_id AS "stopId" FROM votes WHERE user_id = $1
     ORDER BY created_at`,
    [userId],
  );
  return rows;
}

export async function countVotes(db: Queryable, trailId: string): Promise<VoteResults['counts']> {
  const { rows } = await db.query(
    `SELECT stop_id AS "stopId", name AS "stopName",
            (SELECT count(*)::int FROM votes WHERE trail_id = $1 AND stop_id = pack_stops.stop_id)
              AS votes
     FROM pack_stops
     WHERE trail_id = $1 AND pack_version = (SELECT pack_version FROM trails WHERE id = $1)
     ORDER BY "order"`,
    [trailId],
  );
  return rows;
}
