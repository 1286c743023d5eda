import { connectApi } from '@glimmerlane/dev/server/connectApi';
import { randomUUID } from 'node:crypto';
import { createRateLimiter, RATE_LIMITS } from '@glimmerlane/server/middleware/rateLimiter';
import { startServer } from '@glimmerlane/server/startServer';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { expectRefusal } from '../../support/expectRefusal';
import { createFakeSpeech } from '../../support/fakeSpeech';
import { requestResetCode } from '../../support/resetCode';
import { sendRequest } from '../../support/sendRequest';
import {
  createClaimInput,
  createDraftInput,
  createPublishedTrail,
  createTrailId,
  registerUser,
} from '../../support/testClient';
import { silentLogger } from '../../support/testDatabase';
import { startTestServer } from '../../support/testServer';

const speech = createFakeSpeech();
const server = await startTestServer({ speech });
const proxiedServer = await startServer(
  { ...server.settings, trustProxy: 1 },
  { speech, mailer: null, logger: silentLogger },
);
afterAll(async () => {
  await proxiedServer.close();
  await server.close();
});
beforeEach(async () => {
  await server.pool.query('DELETE FROM rate_limits');
});

const user = await registerUser(server.url);
const trail = await createPublishedTrail(user);
const emptyDraft = await user.saveDraft(createTrailId(), createDraftInput({ stops: [] }));
const wrongCredentials = { ...user.credentials, password: 'incorrect' };

/** Puts every counter that exists so far over its limit. */
function exhaustCounters() {
  return server.pool.query('UPDATE rate_limits SET points = 1000000');
}

async function lockOutUser(email = user.credentials.email) {
  await expectRefusal(user.logIn({ ...wrongCredentials, email }), 'invalid_credentials');
  await server.pool.query('UPDATE rate_limits SET points = $1', [RATE_LIMITS.login.perSubject]);
}

async function claimFromAddress(apiUrl: string, forwardedFor: string) {
  const options = { body: createClaimInput(trail), headers: { 'X-Forwarded-For': forwardedFor } };
  return (await sendRequest(apiUrl, `POST /walks/${randomUUID()}/claim`, options)).status;
}

test.each([
  ['login', 'POST /auth/login', wrongCredentials],
  ['resetRequest', 'POST /auth/forgot-password', user.credentials],
  ['routing', `POST /trails/${emptyDraft.id}/route`, {}],
  ['speech', `POST /trails/${trail.id}/speech`, { guide: 'elf', text: 'Hello' }],
  ['upload', 'POST /photos', {}],
  ['claim', `POST /walks/${randomUUID()}/claim`, createClaimInput(trail)],
  ['refusedClaim', `POST /walks/${randomUUID()}/claim`, createClaimInput(trail, { guess: 'ivy' })],
] as const)('%s is limited', async (action, requestLine, body) => {
  const sendAttempt = () => sendRequest(server.url, requestLine, { token: user.token, body });
  for (let attemptCount = 0; attemptCount < RATE_LIMITS[action].perSubject; attemptCount++) {
    expect((await sendAttempt()).status).not.toBe(429);
  }

  const { status, headers } = await sendAttempt();

  expect(status).toBe(429);
  expect(Number(headers.get('Retry-After'))).toBeGreaterThan(0);
});

test('a walk that has used up its refused claims cannot claim correctly either', async () => {
  const walkId = randomUUID();
  await expectRefusal(
    user.claimTreat(walkId, createClaimInput(trail, { guess: 'ivy' })),
    'wrong_guess',
  );
  await server.pool.query('UPDATE rate_limits SET points = $1', [
    RATE_LIMITS.refusedClaim.perSubject,
  ]);

  await expectRefusal(user.claimTreat(walkId, createClaimInput(trail)), 'rate_limited');
});

test('the limit on new trails does not block saving an existing one', async () => {
  const draft = await user.saveDraft(createTrailId(), createDraftInput());
  await exhaustCounters();

  await expectRefusal(user.saveDraft(createTrailId(), draft), 'rate_limited');
  expect((await user.saveDraft(draft.id, draft)).revision).toBe(2);
});

test('a limit holds on every server that shares the database', async () => {
  await lockOutUser();

  await expectRefusal(connectApi(proxiedServer.url).logIn(user.credentials), 'rate_limited');
});

test('a limit ends with its window', async () => {
  await lockOutUser();

  await server.pool.query('UPDATE rate_limits SET expire = 1');

  expect(await user.logIn(user.credentials)).toHaveProperty('token');
});

test('a locked account does not lock out others on its address', async () => {
  await lockOutUser();
  const otherUser = await registerUser(server.url);

  expect(await otherUser.logIn(otherUser.credentials)).toHaveProperty('token');
});

test('behind a trusted proxy, each client address has its own limit', async () => {
  await claimFromAddress(proxiedServer.url, '192.0.2.1');
  await exhaustCounters();

  expect(await claimFromAddress(proxiedServer.url, '192.0.2.2')).toBe(200);
  expect(await claimFromAddress(proxiedServer.url, '192.0.2.2, 192.0.2.1')).toBe(429);
});

test('addresses in one IPv6 network share a limit', async () => {
  await claimFromAddress(proxiedServer.url, '2001:db8:0:1::1');
  await exhaustCounters();

  expect(await claimFromAddress(proxiedServer.url, '2001:db8:0:1::2')).toBe(429);
  expect(await claimFromAddress(proxiedServer.url, '2001:db8:0:2::1')).toBe(200);
});

test('without a trusted proxy, X-Forwarded-For is ignored', async () => {
  await claimFromAddress(server.url, '192.0.2.1');
  await exhaustCounters();

  expect(await claimFromAddress(server.url, '192.0.2.2')).toBe(429);
});

test.each(['register', 'login', 'upload', 'claim'] as const)(
  '500 families on one address can each %s',
  async action => {
    const rateLimiter = createRateLimiter(server.pool, server.settings.tokenSecret);

    const attempts = Array.from({ length: 500 }, () =>
      rateLimiter.consume(action, { ip: '192.0.2.1' }, randomUUID()),
    );

    await expect(Promise.all(attempts)).resolves.toHaveLength(500);
  },
);

test('resetting the password lifts the sign-in limit', async () => {
  const { credentials, logIn, resetPassword } = await registerUser(server.url);
  await lockOutUser(credentials.email);
  await expectRefusal(logIn(credentials), 'rate_limited');

  await resetPassword({ ...credentials, code: await requestResetCode(server, credentials.email) });

  expect(await logIn(credentials)).toHaveProperty('token');
});
