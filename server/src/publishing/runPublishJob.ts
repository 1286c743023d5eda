import { RequestError } from '@glimmerlane/core/model/errors';
import type { TrailPack } from '@glimmerlane/core/model/pack';
import type pg from 'pg';
import { runInTransaction } from '../database/pool';
import { describeError } from '../describeError';
import { isDiskFullError, isTransientDatabaseError } from '../errorKinds';
import { buildPack } from '../packs/buildPack';
import { saveListing } from '../queries/listings';
import { insertPack } from '../queries/packs';
import {
  acquireLease,
  markJobFailed,
  markJobSucceeded,
  releaseLease,
  renewLease,
} from '../queries/publishJobs';
import type { JobLease } from '../queries/publishJobs';
import { lockTrail, markTrailPublished } from '../queries/trails';
import type { Services } from '../services';

export type PublishServices = Pick<Services, 'pool' | 'logger' | 'speech' | 'mediaDirectory'>;

const HEARTBEAT_INTERVAL_MS = 500;
/** Stops a build that crashes its process from being retried for ever. */
export const MAX_ATTEMPT_COUNT = 5;

function describeFailure(error: unknown): string {
  if (error instanceof RequestError) return error.message;
  if (isDiskFullError(error)) {
    return 'Our server has run out of storage space. Please publish again later.';
  }
  return 'We couldn’t record the guides or draw the map for this trail. Please publish again.';
}

/** Builds while renewing the lease. Stops at the next progress report once the lease is lost. */
async function buildLeasedPack(
  services: PublishServices,
  lease: JobLease,
  shutdownSignal: AbortSignal,
): Promise<TrailPack> {
  const leaseController = new AbortController();
  let progress = 0;
  const heartbeatTimer = setInterval(async () => {
    try {
      if (!(await renewLease(services.pool, lease, progress))) leaseController.abort();
    } catch (error) {
      services.logger.warn({ error: describeError(error) }, 'Publish lease renewal failed');
    }
  }, HEARTBEAT_INTERVAL_MS);

  try {
    return await buildPack(services, lease.draft, lease.packVersion, fraction => {
      shutdownSignal.throwIfAborted();
      leaseController.signal.throwIfAborted();
      progress = fraction;
    });
  } finally {
    clearInterval(heartbeatTimer);
  }
}

/** Makes the pack live, unless an unpublish or a newer publish has superseded the job. */
async function commitPack(pool: pg.Pool, lease: JobLease, pack: TrailPack): Promise<void> {
  await runInTransaction(pool, async client => {
    const trail = await lockTrail(client, pack.id);
    if (!trail || !(await markJobSucceeded(client, lease))) return;
    await insertPack(client, pack);
    await saveListing(client, pack, trail.votingState);
    await markTrailPublished(client, pack.id, pack.packVersion, lease.draft.revision);
  });
}

export async function runPublishJob(
  services: PublishServices,
  jobId: string,
  shutdownSignal: AbortSignal,
): Promise<void> {
  const { pool, logger } = services;
  const lease = await runInTransaction(pool, client => acquireLease(client, jobId));
  if (lease === undefined) return;
  if (lease.attemptCount > MAX_ATTEMPT_COUNT) {
    await markJobFailed(pool, lease, 'Publishing kept being interrupted. Please publish again.');
    return;
  }

  try {
    await commitPack(pool, lease, await buildLeasedPack(services, lease, shutdownSignal));
  } catch (error) {
    const wasAborted = error instanceof DOMException && error.name === 'AbortError';
    if (wasAborted || isTransientDatabaseError(error)) {
      await releaseLease(pool, lease);
      return;
    }
    logger.error({ trailId: lease.draft.id, error: describeError(error) }, 'Publish failed');
    await markJobFailed(pool, lease, describeFailure(error));
  }
}
