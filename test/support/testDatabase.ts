import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  getDatabaseUrl,
} from '@glimmerlane/dev/server/localDatabase';
import { migrateDatabase } from '@glimmerlane/server/database/migrate';
import { createPool } from '@glimmerlane/server/database/pool';
import { pino } from 'pino';

export const silentLogger = pino({ level: 'silent' });

/** A migrated throwaway database. `drop` closes the pool and removes the database. */
export async function createTestDatabase() {
  const name = getDatabaseName(`test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(name);
  const url = getDatabaseUrl(name);
  const pool = createPool(url, silentLogger);
  await migrateDatabase(pool, silentLogger);
  return {
    name,
    url,
    pool,
    async drop() {
      await pool.end();
      await dropDatabase(name);
    },
  };
}
