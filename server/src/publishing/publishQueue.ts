import type pg from 'pg';
import PgBoss from 'pg-boss';
import { runInTransaction } from '../database/pool';
import { describeError } from '../describeError';
import { listUnleasedJobIds } from '../queries/publishJobs';
import { runPublishJob } from './runPublishJob';
import type { PublishServices } from './runPublishJob';

export interface PublishQueue {
  start(): Promise<void>;
  /** `jobId` is the id of a committed `publish_jobs` row. */
  enqueueJob(jobId: string): Promise<void>;
  stop(): Promise<void>;
}

const QUEUE_NAME = 'publish';
/** More than one, so that a short trail need not wait for a long one. */
const WORKER_COUNT = 3;
const RECOVERY_INTERVAL_MS = 2000;
const JOB_TIMEOUT_S = 3 * 3600;

/** Takes a lock, because two processes that create the queue at the same time can deadlock. */
async function installQueue(pool: pg.Pool, boss: PgBoss): Promise<void> {
  await runInTransaction(pool, async client => {
    await client.query('SELECT pg_advisory_xact_lock(hashtext($1))', [QUEUE_NAME]);
    await boss.start();
    // The `short` policy keeps one waiting message for each singletonKey.
    await boss.createQueue(QUEUE_NAME, {
      name: QUEUE_NAME,
      policy: 'short',
      retryLimit: 0,
      expireInSeconds: JOB_TIMEOUT_S,
    });
  });
}

export function createPublishQueue(services: PublishServices): PublishQueue {
  const { pool, logger } = services;
  const boss = new PgBoss({
    db: { executeSql: (sql, values) => pool.query(sql, values) },
    schedule: false,
  });
  const shutdownController = new AbortController();
  const workerIds: string[] = [];

  function logQueueError(error: unknown): void {
    logger.warn({ error: describeError(error) }, 'Publish queue error');
  }

  async function enqueueJob(jobId: string): Promise<void> {
    await boss.send(QUEUE_NAME, { jobId }, { singletonKey: jobId });
    for (const workerId of workerIds) boss.notifyWorker(workerId);
  }

  // pg-boss 10 has no heartbeat: it would notice a killed worker only after JOB_TIMEOUT_S.
  async function enqueueUnleasedJobs(): Promise<void> {
    for (const jobId of await listUnleasedJobIds(pool)) await enqueueJob(jobId);
  }

  boss.on('error', logQueueError);

  return {
    enqueueJob,

    async start() {
      await installQueue(pool, boss);
      while (workerIds.length < WORKER_COUNT) {
        const workerId = await boss.work<{ jobId: string }>(QUEUE_NAME, ([{ data }]) =>
          runPublishJob(services, data.jobId, shutdownController.signal).catch(logQueueError),
        );
        workerIds.push(workerId);
      }
      await enqueueUnleasedJobs();
      const recoveryTimer = setInterval(
        () => enqueueUnleasedJobs().catch(logQueueError),
        RECOVERY_INTERVAL_MS,
      );
      shutdownController.signal.addEventListener('abort', () => clearInterval(recoveryTimer));
    },

    async stop() {
      shutdownController.abort();
      await boss.stop();
    },
  };
}
