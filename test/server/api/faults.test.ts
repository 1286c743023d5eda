import { publishAndWait, waitForPublishJob } from '@glimmerlane/dev/server/publishTrail';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import { dropDatabase } from '@glimmerlane/dev/server/localDatabase';
import { toApiFailure } from '@glimmerlane/mobile/src/api/ApiError';
import { afterAll, afterEach, expect, onTestFinished, test, vi } from 'vitest';
import { expectRefusal } from '../../support/expectRefusal';
import { createFakeSpeech } from '../../support/fakeSpeech';
import { watchNewFiles } from '../../support/newFiles';
import { uploadSamplePhoto } from '../../support/samplePhoto';
import { sendRequest } from '../../support/sendRequest';
import { createClaimInput, createPublishedTrail, registerUser } from '../../support/testClient';
import { startTestServer } from '../../support/testServer';

const server = await startTestServer({ speech: createFakeSpeech() });
afterAll(server.close);
afterEach(() => vi.restoreAllMocks());

const user = await registerUser(server.url);

/** Makes file writes fail with ENOSPC after `allowedWriteCount` of them. */
function simulateFullDisk(allowedWriteCount = 0) {
  const { write } = fs;
  let writeCount = 0;
  return vi.spyOn(fs, 'write').mockImplementation((...parameters) => {
    if (writeCount++ < allowedWriteCount) return write(...parameters);
    parameters.at(-1)(
      Object.assign(new Error('no space left on device'), { code: 'ENOSPC', syscall: 'write' }),
    );
  });
}

/** Ends the connections to this test's own database. */
function cutDatabaseConnections() {
  return server.pool.query(
    `SELECT pg_terminate_backend(pid) FROM pg_stat_activity
     WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()`,
  );
}

test.each([0, 1, 2])(
  'an upload that fills the disk after %i writes leaves nothing',
  async writeCount => {
    const trail = await createPublishedTrail(user);
    const listNewFiles = watchNewFiles(server.settings.mediaDirectory);
    simulateFullDisk(writeCount);

    await expectRefusal(uploadSamplePhoto(user, trail.id), 'unavailable', 'storage space');

    expect(listNewFiles()).toEqual([]);
    expect((await user.listOwnPhotos()).photos).toEqual([]);
  },
);

test('a publish on a full disk reports it and succeeds once there is space', async () => {
  const draft = await createPublishedTrail(user);
  draft.guideLines[0].text = 'A line that is not yet stored.';
  await user.saveDraft(draft.id, draft);
  const fullDisk = simulateFullDisk();

  await user.publishTrail(draft.id);

  expect(await waitForPublishJob(user, draft.id)).toMatchObject({
    packVersion: 1,
    publishJob: { failureMessage: expect.stringContaining('storage space') },
  });

  fullDisk.mockRestore();
  expect((await publishAndWait(user, draft.id)).packVersion).toBe(2);
});

test('deleting an account during its uploads leaves no files and no server error', async () => {
  const trail = await createPublishedTrail(user);
  const uploader = await registerUser(server.url);
  const listNewFiles = watchNewFiles(server.settings.mediaDirectory);
  const uploads = Array.from({ length: 20 }, () =>
    uploadSamplePhoto(uploader, trail.id).catch(error => toApiFailure(error).code),
  );
  await Promise.race(uploads);

  await uploader.deleteAccount();

  expect(await Promise.all(uploads)).not.toContain('internal');
  expect(listNewFiles()).toEqual([]);
});

test('cutting the database connections under load loses and doubles no claim', async () => {
  const claim = createClaimInput(await createPublishedTrail(user));
  const failureCodes = new Set<string>();
  const issuedCodes: string[] = [];

  async function claimWithRetries(walkId: string): Promise<string> {
    try {
      return (await user.claimTreat(walkId, claim)).code;
    } catch (error) {
      failureCodes.add(toApiFailure(error).code);
      return claimWithRetries(walkId);
    }
  }
  async function runClient() {
    for (let claimCount = 0; claimCount < 10; claimCount++) {
      issuedCodes.push(await claimWithRetries(randomUUID()));
      if (issuedCodes.length % 60 === 0) await cutDatabaseConnections();
    }
  }
  await Promise.all(Array.from({ length: 20 }, runClient));

  const { rows } = await server.pool.query('SELECT code FROM treat_claims');
  expect(rows.map(row => row.code).sort()).toEqual(issuedCodes.sort());
  expect([...failureCodes]).toEqual(['unavailable']);
});

test('the health check answers 503 when the database is gone', async () => {
  const { url, pool, close } = await startTestServer();
  onTestFinished(close);

  await dropDatabase((await pool.query('SELECT current_database() AS name')).rows[0].name);

  expect((await sendRequest(url, 'GET /health')).status).toBe(503);
});
