import type { ClaimInput, Redemption } from '@glimmerlane/core/model/claim';
import type { Queryable } from '../database/pool';

/**
 * Inserts the walk, or locks it until the transaction ends if it exists.
 * Returns false if `walkId` belongs to a walk of another trail.
 */
export async function saveWalk(
  db: Queryable,
  walkId: string,
  userId: string | null,
  claim: ClaimInput,
): Promise<boolean> {
  const { rowCount } = await db.query(
    `INSERT INTO walks (id, user_id, trail_id, pack_version, guide, visited_stop_ids)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (id) DO UPDATE SET user_id = coalesce(walks.user_id, $2) WHERE walks.trail_id = $3`,
    [walkId, userId, claim.trailId, claim.packVersion, claim.guide, claim.visitedStopIds],
  );
  return rowCount === 1;
}

export async function findClaimCode(
  db: Queryable,
  walkId: string,
  trailId: string,
): Promise<string | undefined> {
  const { rows } = await db.query(
    'SELECT code FROM treat_claims WHERE walk_id = $1 AND trail_id = $2',
    [walkId, trailId],
  );
  return rows[0]?.code;
}

/** Returns `code`, or undefined if another claim on the trail already has it. */
export async function insertClaim(
  db: Queryable,
  walkId: string,
  trailId: string,
  code: string,
): Promise<string | undefined> {
  const { rows } = await db.query(
    `INSERT INTO treat_claims (walk_id, trail_id, code) VALUES ($1, $2, $3)
     ON CONFLICT (trail_id, code) DO NOTHING RETURNING code`,
    [walkId, trailId, code],
  );
  return rows[0]?.code;
}

/** Undefined if the code is unknown or already redeemed. */
export async function redeemClaim(
  db: Queryable,
  trailId: string,
  code: string,
): Promise<Redemption | undefined> {
  const { rows } = await db.query(
    `UPDATE treat_claims SET redeemed_at = now()
     WHERE trail_id = $1 AND code = $2 AND redeemed_at IS NULL
     RETURNING code, claimed_at AS "claimedAt", redeemed_at AS "redeemedAt"`,
    [trailId, code],
  );
  return rows[0];
}

export async function hasClaim(db: Queryable, trailId: string, code: string): Promise<boolean> {
  const { rowCount } = await db.query(
    'SELECT FROM treat_claims WHERE trail_id = $1 AND code = $2',
    [trailId, code],
  );
  return rowCount === 1;
}
