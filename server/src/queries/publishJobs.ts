import type { TrailDraft } from '@glimmerlane/core/model/draft';
import type { Queryable } from '../database/pool';

/** Fewer than a process has workers, so that one account cannot occupy them all. */
const MAX_OWNER_BUILD_COUNT = 2;
const LEASE_EXPIRY = `now() + interval '10 seconds'`;
const IS_LEASE_HELD = `id = $1 AND attempt_count = $2 AND state = 'building'`;

/** One worker's exclusive right to build a job. A later attempt invalidates it. */
export interface JobLease {
  jobId: string;
  attemptCount: number;
  packVersion: number;
  draft: TrailDraft;
}

/** Supersedes the trail's earlier job and returns the new job's id. */
export async function replacePublishJob(db: Queryable, draft: TrailDraft): Promise<string> {
  await db.query('DELETE FROM publish_jobs WHERE trail_id = $1', [draft.id]);
  const { rows } = await db.query(
    'INSERT INTO publish_jobs (trail_id, pack_version, draft) VALUES ($1, $2, $3) RETURNING id',
    [draft.id, draft.packVersion + 1, draft],
  );
  return rows[0].id;
}

export async function listUnleasedJobIds(db: Queryable): Promise<string[]> {
  const { rows } = await db.query(
    `SELECT id FROM publish_jobs WHERE state = 'building' AND lease_expires_at <= now()`,
  );
  return rows.map(row => row.id);
}

/**
 * Undefined if the job has ended, was superseded or is leased, or if its owner is at
 * `MAX_OWNER_BUILD_COUNT`. Must run in a transaction.
 */
export async function acquireLease(db: Queryable, jobId: string): Promise<JobLease | undefined> {
  await db.query(`SELECT pg_advisory_xact_lock(hashtext('publish_lease'))`);
  const { rows } = await db.query(
    `UPDATE publish_jobs SET attempt_count = attempt_count + 1, lease_expires_at = ${LEASE_EXPIRY}
     WHERE id = $1 AND state = 'building' AND lease_expires_at <= now()
       AND $2 > (
         SELECT count(*) FROM publish_jobs running JOIN trails ON trails.id = running.trail_id
         WHERE running.state = 'building' AND running.lease_expires_at > now()
           AND owner_id = (SELECT owner_id FROM trails WHERE id = publish_jobs.trail_id))
     RETURNING id AS "jobId", attempt_count AS "attemptCount", pack_version AS "packVersion", draft`,
    [jobId, MAX_OWNER_BUILD_COUNT],
  );
  return rows[0];
}

/** Returns false if the lease is no longer held. */
export async function renewLease(
  db: Queryable,
  lease: JobLease,
  progress: number,
): Promise<boolean> {
  const { rowCount } = await db.query(
    `UPDATE publish_jobs SET progress = $3, lease_expires_at = ${LEASE_EXPIRY}
     WHERE ${IS_LEASE_HELD}`,
    [lease.jobId, lease.attemptCount, progress],
  );
  return rowCount === 1;
}

/** Lets any worker take the job at once. */
export async function releaseLease(db: Queryable, lease: JobLease): Promise<void> {
  await db.query(`UPDATE publish_jobs SET lease_expires_at = now() WHERE ${IS_LEASE_HELD}`, [
    lease.jobId,
    lease.attemptCount,
  ]);
}

/** Returns false if the lease is no longer held. */
export async function markJobSucceeded(db: Queryable, lease: JobLease): Promise<boolean> {
  const { rowCount } = await db.query(
    `UPDATE publish_jobs SET state = 'succeeded', progress = 1 WHERE ${IS_LEASE_HELD}`,
    [lease.jobId, lease.attemptCount],
  );
  return rowCount === 1;
}

export async function markJobFailed(
  db: Queryable,
  lease: JobLease,
  failureMessage: string,
): Promise<void> {
  await db.query(
    `UPDATE publish_jobs SET state = 'failed', failure_message = $3 WHERE ${IS_LEASE_HELD}`,
    [lease.jobId, lease.attemptCount, failureMessage],
  );
}
