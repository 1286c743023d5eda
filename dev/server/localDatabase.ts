import { existsSync } from 'node:fs';
import { createPool } from '@glimmerlane/server/database/pool';
import pg from 'pg';
import { pino } from 'pino';

// The socket directories that psql uses on Debian and on macOS.
const SOCKET_DIRECTORY = existsSync('/var/run/postgresql') ? '/var/run/postgresql' : '/tmp';
const DEFAULT_URL = `postgres:///glimmerlane?host=${process.env.PGHOST ?? SOCKET_DIRECTORY}`;
const BASE_URL = process.env.DATABASE_URL ?? DEFAULT_URL;

/** The name in `DATABASE_URL` plus `_<suffix>`, so that a real database is never touched. */
export function getDatabaseName(suffix: string): string {
  const baseName = decodeURIComponent(new URL(BASE_URL).pathname.slice(1)) || 'glimmerlane';
  return `${baseName}_${suffix}`;
}

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(BASE_URL);
  url.pathname = `/${databaseName}`;
  return url.href;
}

async function runMaintenanceQuery(sql: string, values: string[] = []): Promise<pg.QueryResult> {
  const pool = createPool(getDatabaseUrl('postgres'), pino({ level: 'silent' }));
  try {
    return await pool.query(sql, values);
  } finally {
    await pool.end();
  }
}

export async function createDatabaseIfMissing(databaseName: string): Promise<void> {
  const { rowCount } = await runMaintenanceQuery('SELECT FROM pg_database WHERE datname = $1', [
    databaseName,
  ]);
  if (rowCount === 0) {
    await runMaintenanceQuery(
      `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

/** `templateName` must have no open connections. */
export async function copyDatabase(templateName: string, databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    `CREATE DATABASE ${pg.escapeIdentifier(databaseName)} TEMPLATE ${pg.escapeIdentifier(templateName)}`,
  );
}

export async function dropDatabase(databaseName: string): Promise<void> {
  await runMaintenanceQuery(
    `DROP DATABASE IF EXISTS ${pg.escapeIdentifier(databaseName)} WITH (FORCE)`,
  );
}
