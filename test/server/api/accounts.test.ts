import { connectApi } from '@glimmerlane/dev/server/connectApi';
import { MAX_RESET_ATTEMPT_COUNT } from '@glimmerlane/server/accounts/resetCodes';
import { afterAll, expect, test } from 'vitest';
import { expectRefusal } from '../../support/expectRefusal';
import { requestResetCode } from '../../support/resetCode';
import { registerUser } from '../../support/testClient';
import { startTestServer } from '../../support/testServer';

const server = await startTestServer();
afterAll(server.close);

const visitor = connectApi(server.url);

async function beginReset() {
  const { email } = (await registerUser(server.url)).credentials;
  return { email, code: await requestResetCode(server, email), password: 'a new password' };
}

test('passwords and reset codes are stored as Argon2id hashes', async () => {
  const { email } = await beginReset();

  const { rows } = await server.pool.query(
    'SELECT password_hash, code_hash FROM users JOIN password_resets ON id = user_id WHERE email = $1',
    [email],
  );

  const expectedHash = expect.stringMatching(/^\$argon2id\$v=19\$m=19456,t=2/);
  expect(rows).toEqual([{ password_hash: expectedHash, code_hash: expectedHash }]);
});

test('a reset code expires after 15 minutes', async () => {
  const reset = await beginReset();

  await server.pool.query(`UPDATE password_resets SET expires_at = expires_at - interval '15 min'`);

  await expectRefusal(visitor.resetPassword(reset), 'invalid_reset_code');
});

test('a reset code stops working after too many wrong tries', async () => {
  const reset = await beginReset();
  const { code: wrongCode } = await beginReset();

  for (let attemptCount = 0; attemptCount < MAX_RESET_ATTEMPT_COUNT; attemptCount++) {
    await expectRefusal(visitor.resetPassword({ ...reset, code: wrongCode }), 'invalid_reset_code');
  }

  await expectRefusal(visitor.resetPassword(reset), 'invalid_reset_code');
});

test('a new reset code replaces the earlier one', async () => {
  const reset = await beginReset();

  const code = await requestResetCode(server, reset.email);

  await expectRefusal(visitor.resetPassword(reset), 'invalid_reset_code');
  expect(await visitor.resetPassword({ ...reset, code })).toHaveProperty('token');
});

test('only one of two racing resets succeeds', async () => {
  const reset = await beginReset();

  const results = await Promise.allSettled([reset, reset].map(visitor.resetPassword));

  expect(results.map(result => result.status).sort()).toEqual(['fulfilled', 'rejected']);
});
