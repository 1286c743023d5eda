import { userInfo } from 'node:os';
import pg from 'pg';
import type { Logger } from 'pino';

/** A pool, or one client inside a transaction. */
export type Queryable = Pick<pg.ClientBase, 'query'>;

const CONNECTION_TIMEOUT_MS = 10_000;

// Like psql, fall back to the operating system's user name; pg reads only $USER.
pg.defaults.user ??= userInfo().username;

// The model's times are ISO 8601 strings in UTC.
const parseTimestamp = pg.types.getTypeParser(pg.types.builtins.TIMESTAMPTZ);
const types = new pg.TypeOverrides();
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, text => parseTimestamp(text).toISOString());

export function createPool(databaseUrl: string, logger: Logger): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
  });
  // Without these listeners, a dropped connection (idle or checked out) ends the process.
  const logConnectionError = (error: Error): void =>
    logger.warn({ reason: error.message }, 'Database connection lost');
  pool.on('error', logConnectionError);
  pool.on('connect', client => client.on('error', logConnectionError));
  return pool;
}

export async function runInTransaction<Result>(
  pool: pg.Pool,
  operation: (client: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('BEGIN');
    const result = await operation(client);
    await client.query('COMMIT');
    client.release();
    return result;
  } catch (error) {
    // A client whose rollback fails is destroyed instead of being returned to the pool.
    await client.query('ROLLBACK').then(
      () => client.release(),
      (rollbackError: Error) => client.release(rollbackError),
    );
    throw error;
  }
}
