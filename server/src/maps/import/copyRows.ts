import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import { from as copyFrom } from 'pg-copy-streams';

type CopyValue = string | number | boolean | null;

/** A table's values, in the order of its columns. */
export type CopyRow = CopyValue[];

function formatCsvField(value: CopyValue): string {
  return typeof value === 'string' ? `"${value.replaceAll('"', '""')}"` : String(value ?? '');
}

export async function copyRows(
  client: pg.PoolClient,
  table: `import_${string}`,
  rows: CopyRow[],
): Promise<void> {
  if (rows.length === 0) return;
  const csv = rows.map(row => `${row.map(formatCsvField).join(',')}\n`).join('');
  await pipeline([csv], client.query(copyFrom(`COPY ${table} FROM STDIN (FORMAT csv)`)));
}
