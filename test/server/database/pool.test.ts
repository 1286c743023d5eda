import { runInTransaction } from '@glimmerlane/server/database/pool';
import { afterAll, expect, test } from 'vitest';
import { createTestDatabase } from '../../support/testDatabase';

const { pool, drop } = await createTestDatabase();
afterAll(drop);

test('a transaction that throws is rolled back', async () => {
  await pool.query('CREATE TABLE samples (value int)');

  const transaction = runInTransaction(pool, async client => {
    await client.query('INSERT INTO samples VALUES (1)');
    throw new Error('operation failed');
  });

  await expect(transaction).rejects.toThrow('operation failed');
  expect((await pool.query('SELECT FROM samples')).rowCount).toBe(0);
});

test('the pool recovers from a connection terminated inside a transaction', async () => {
  const transaction = runInTransaction(pool, client =>
    client.query('SELECT pg_terminate_backend(pg_backend_pid())'),
  );

  await expect(transaction).rejects.toThrow(/terminat/);
  expect((await pool.query('SELECT 1')).rowCount).toBe(1);
});
