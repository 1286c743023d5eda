import { connectApi } from '@glimmerlane/dev/server/connectApi';
import { waitForPublishJob } from '@glimmerlane/dev/server/publishTrail';
import { spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';
import { afterAll, expect, onTestFinished, test } from 'vitest';
import { expectPackIntact } from '../../support/expectPackIntact';
import { expectRefusal } from '../../support/expectRefusal';
import { buildServer, SERVER_MAIN_PATH, startServerProcess } from '../../support/serverProcess';
import { shareSpeechCache } from '../../support/speechCache';
import { createRoutedTrail, createStops, registerUser } from '../../support/testClient';
import { createTestStorage } from '../../support/testServer';

await buildServer();
const storage = await createTestStorage();
afterAll(storage.remove);
shareSpeechCache(storage.settings.mediaDirectory);

async function startProcess(env = {}) {
  const server = await startServerProcess(storage.settings, env);
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

async function startSmtpServer() {
  const messages: string[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    async onData(stream, _session, callback) {
      messages.push(await text(stream));
      callback();
    },
  });
  await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => smtpServer.close());
  return { url: `smtp://127.0.0.1:${smtpServer.server.address().port}`, messages };
}

test('the server refuses to start with a weak TOKEN_SECRET', () => {
  const env = { DATABASE_URL: storage.settings.databaseUrl, TOKEN_SECRET: 'hunter2' };

  const { status, stderr } = spawnSync(process.execPath, [SERVER_MAIN_PATH], {
    env,
    encoding: 'utf8',
  });

  expect(status).toBe(1);
  expect(stderr).toContain('TOKEN_SECRET must be a random string');
  expect(stderr).not.toContain('hunter2');
});

test('SIGTERM lets a request in progress finish', async () => {
  const server = await startProcess();
  const user = await registerUser(server.url);
  const client = await storage.pool.connect();
  await client.query('BEGIN; LOCK users');
  const blockedRequest = user.getAccount();
  const countWaitingLocks = async () =>
    (await client.query(`SELECT FROM pg_locks WHERE relation = 'users'::regclass AND NOT granted`))
      .rowCount;
  await expect.poll(countWaitingLocks, { timeout: 10_000 }).toBeGreaterThan(0);

  const exit = server.stop();
  await expect.poll(() => server.logLines.join(), { timeout: 10_000 }).toContain('Server stopping');
  client.release(true);

  expect((await blockedRequest).email).toBe(user.credentials.email);
  expect(await exit).toBe(0);
});

test('a reset code is sent through SMTP_URL and is not logged', async () => {
  const smtpServer = await startSmtpServer();
  const server = await startProcess({ SMTP_URL: smtpServer.url });
  const user = await registerUser(server.url);

  await user.requestPasswordReset(user.credentials);

  await expect.poll(() => smtpServer.messages, { timeout: 10_000 }).toHaveLength(1);
  const [code] = smtpServer.messages[0].match(/^\d{8}/m);
  expect(await user.resetPassword({ ...user.credentials, code })).toHaveProperty('token');
  expect(server.logLines.join()).not.toContain(code);
});

test('without SMTP_URL, a reset request says that no code can be sent', async () => {
  const client = connectApi((await startProcess()).url);

  await expectRefusal(
    client.requestPasswordReset({ email: 'ivy@example.com' }),
    'unavailable',
    'e-mail',
  );
});

test.for(['SIGKILL', 'SIGTERM'] as const)(
  'a publish survives %s to its worker',
  { timeout: 180_000 },
  async signal => {
    const firstServer = await startProcess();
    const user = await registerUser(firstServer.url);
    // Text that is not in the speech cache keeps the build running.
    const chapterText = randomUUID();
    const stops = createStops().map(stop => ({ ...stop, chapterText }));
    const { id } = await user.publishTrail((await createRoutedTrail(user, { stops })).id);
    const getJob = async () =>
      (
        await storage.pool.query(
          'SELECT state, attempt_count FROM publish_jobs WHERE trail_id = $1',
          [id],
        )
      ).rows[0];
    await expect
      .poll(getJob, { interval: 5, timeout: 10_000 })
      .toEqual({ state: 'building', attempt_count: 1 });

    await firstServer.stop(signal);

    const { url } = await startProcess();
    await waitForPublishJob(connectApi(url, user.token), id);
    expect(await getJob()).toEqual({ state: 'succeeded', attempt_count: 2 });
    await expectPackIntact(url, id);
  },
);
