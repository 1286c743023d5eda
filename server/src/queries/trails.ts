import { createRouteOutline } from '@glimmerlane/core/geo/routeOutline';
import type { DraftInput, OwnedTrail } from '@glimmerlane/core/model/draft';
import type { VotingState } from '@glimmerlane/core/model/trail';
import type { TrailAccess } from '@glimmerlane/core/rules/access';
import type { Queryable } from '../database/pool';

/** Every change to a trail's draft, job or listing first locks its row `FOR NO KEY UPDATE`. */
type RowLock = '' | 'FOR SHARE' | 'FOR NO KEY UPDATE';

export async function findTrailAccess(
  db: Queryable,
  trailId: string,
  rowLock: RowLock = '',
): Promise<TrailAccess | undefined> {
  const { rows } = await db.query(
    `SELECT id, owner_id AS "ownerId", status, voting_state AS "votingState",
            pack_version AS "packVersion"
     FROM trails WHERE id = $1 ${rowLock}`,
    [trailId],
  );
  return rows[0];
}

export function lockTrail(db: Queryable, trailId: string): Promise<TrailAccess | undefined> {
  return findTrailAccess(db, trailId, 'FOR NO KEY UPDATE');
}

/** Returns false if the id is taken. */
export async function insertTrail(
  db: Queryable,
  trailId: string,
  ownerId: string,
  { name, kind }: DraftInput,
): Promise<boolean> {
  const { rowCount } = await db.query(
    'INSERT INTO trails (id, owner_id, name, kind) VALUES ($1, $2, $3, $4) ON CONFLICT DO NOTHING',
    [trailId, ownerId, name, kind],
  );
  return rowCount === 1;
}

export async function listOwnedTrails(db: Queryable, ownerId: string): Promise<OwnedTrail[]> {
  const { rows } = await db.query(
    `SELECT id, name, status, voting_state AS "votingState", updated_at AS "updatedAt",
            changed_revision > published_revision AS "hasUnpublishedChanges",
            coalesce(plan->'lengthM', '0') AS "lengthM", plan->'coordinates' AS coordinates,
            (SELECT count(*)::int FROM stops WHERE trail_id = trails.id) AS "stopCount",
            (SELECT count(*)::int FROM photos WHERE trail_id = trails.id AND state = 'pending')
              AS "pendingPhotoCount"
     FROM trails LEFT JOIN routes ON routes.trail_id = trails.id
     WHERE owner_id = $1 AND status <> 'archived'
     ORDER BY updated_at DESC`,
    [ownerId],
  );
  return rows.map(({ coordinates, ...trail }) => ({
    ...trail,
    routeOutline: coordinates === null ? [] : createRouteOutline(coordinates),
  }));
}

export async function listOwnedTrailIds(db: Queryable, ownerId: string): Promise<string[]> {
  const { rows } = await db.query('SELECT id FROM trails WHERE owner_id = $1', [ownerId]);
  return rows.map(row => row.id);
}

export async function markTrailPublished(
  db: Queryable,
  trailId: string,
  packVersion: number,
  revision: number,
): Promise<void> {
  await db.query(
    `UPDATE trails SET status = 'published', pack_version = $2, published_revision = $3
     WHERE id = $1`,
    [trailId, packVersion, revision],
  );
}

/** Hides trails from walkers and cancels their builds. Must run in a transaction. */
export async function withdrawTrails(
  db: Queryable,
  trailIds: string[],
  status: 'draft' | 'archived',
): Promise<void> {
  await db.query('UPDATE trails SET status = $2 WHERE id = ANY($1)', [trailIds, status]);
  await db.query('UPDATE listings SET is_listed = false WHERE trail_id = ANY($1)', [trailIds]);
  await db.query('DELETE FROM publish_jobs WHERE trail_id = ANY($1)', [trailIds]);
}

/** Must run in a transaction. */
export async function updateVotingState(
  db: Queryable,
  trailId: string,
  votingState: VotingState,
): Promise<void> {
  await db.query('UPDATE trails SET voting_state = $2 WHERE id = $1', [trailId, votingState]);
  await db.query('UPDATE listings SET summary = summary::jsonb || $2 WHERE trail_id = $1', [
    trailId,
    { votingState },
  ]);
}
