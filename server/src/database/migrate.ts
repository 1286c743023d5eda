import { join } from 'node:path';
import { runner } from 'node-pg-migrate';
import type pg from 'pg';
import type { Logger } from 'pino';
import { SERVER_DIRECTORY } from '../serverDirectory';

/** Applies pending migrations. Processes that start together wait on one advisory lock. */
export async function migrateDatabase(pool: pg.Pool, logger: Logger): Promise<void> {
  const client = await pool.connect();
  try {
    await runner({
      dbClient: client,
      dir: join(SERVER_DIRECTORY, 'migrations'),
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: message => logger.debug(message),
    });
  } finally {
    client.release();
  }
}
