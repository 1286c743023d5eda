import { randomBytes } from 'node:crypto';
import {
  createDatabaseIfMissing,
  dropDatabase,
  getDatabaseName,
  getDatabaseUrl,
} from '@glimmerlane/dev/server/localDatabase';
import { migrateDatabase } from '@glimmerlane/server/database/migrate';
import { createPool } from '@glimmerlane/server/database/pool';
import { describeStartupFailure } from '@glimmerlane/server/startupAdvice';
import { pino } from 'pino';

export const silentLogger = pino({ level: 'silent' });

function rethrowWithAdvice(cause: unknown): never {
  throw new Error(describeStartupFailure(cause), { cause });
}

/** An empty throwaway database. `drop` closes the pool and removes the database. */
export async function createEmptyDatabase() {
  const name = getDatabaseName(`test_${randomBytes(6).toString('hex')}`);
  await createDatabaseIfMissing(name).catch(rethrowWithAdvice);
  const url = getDatabaseUrl(name);
  const pool = createPool(url, silentLogger);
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

/** A migrated throwaway database. */
export async function createTestDatabase() {
  const database = await createEmptyDatabase();
  try {
    await migrateDatabase(database.pool, silentLogger);
  } catch (error) {
    await database.drop();
    rethrowWithAdvice(error);
  }
  return database;
}
