import { publishAndWait, waitForPublishJob } from '@glimmerlane/dev/server/publishTrail';
import { MAX_ATTEMPT_COUNT } from '@glimmerlane/server/publishing/runPublishJob';
import { afterAll, afterEach, expect, test, vi } from 'vitest';
import { expectRefusal } from '../../support/expectRefusal';
import { createFakeSpeech } from '../../support/fakeSpeech';
import {
  createDraftInput,
  createPublishedTrail,
  createRoutedTrail,
  registerUser,
} from '../../support/testClient';
import { startTestServer } from '../../support/testServer';

/** By line text. The line's next synthesis waits, and passes its blocker the function that ends it. */
const lineBlockers = new Map<string, (unblock: () => void) => void>();
const speech = createFakeSpeech();
const { synthesize } = speech;
speech.synthesize = async (guide, text) => {
  const blocker = lineBlockers.get(text);
  lineBlockers.delete(text);
  if (blocker) await new Promise<void>(blocker);
  return synthesize(guide, text);
};

const server = await startTestServer({ speech });
afterAll(server.close);
afterEach(() => vi.restoreAllMocks());

const user = await registerUser(server.url);
const POLL_OPTIONS = { timeout: 30_000 };

async function countRunningJobs() {
  return (await server.pool.query(`SELECT FROM pgboss.job WHERE state <= 'active'`)).rowCount;
}

/** Starts publishing a new trail and blocks the build on one of its lines. */
async function startBlockedBuild(owner = user) {
  const { id, ...draft } = await createRoutedTrail(owner);
  // The id makes this line unique to the trail.
  draft.guideLines[0].text = id;
  await owner.saveDraft(id, draft);
  const blocking = new Promise<() => void>(resolve => lineBlockers.set(id, resolve));
  await owner.publishTrail(id);
  const unblock = await blocking;
  return {
    id,
    async finishBuild() {
      unblock();
      await expect.poll(countRunningJobs, POLL_OPTIONS).toBe(0);
    },
  };
}

test('a build reports progress and is not live until it is whole', async () => {
  const { id, finishBuild } = await startBlockedBuild();

  await expect
    .poll(async () => (await user.getDraft(id)).publishJob?.progress, POLL_OPTIONS)
    .toBeGreaterThan(0.5);
  await expectRefusal(user.getPack(id), 'not_found');

  await finishBuild();
  expect((await user.getPack(id)).packVersion).toBe(1);
});

test('edits made during a build stay unpublished', async () => {
  const { id, finishBuild } = await startBlockedBuild();

  await user.saveDraft(id, createDraftInput({ name: 'Edited' }));
  await finishBuild();

  expect((await user.getPack(id)).name).toBe('Holly Lane Lights');
  expect((await user.getDraft(id)).hasUnpublishedChanges).toBe(true);
});

test('an unpublish during a build wins', async () => {
  const { id, finishBuild } = await startBlockedBuild();

  await user.unpublishTrail(id);
  await finishBuild();

  await expectRefusal(user.getPack(id), 'not_found');
});

test('deleting the account during a build wins', async () => {
  const owner = await registerUser(server.url);
  const { id, finishBuild } = await startBlockedBuild(owner);

  await owner.deleteAccount();
  await finishBuild();

  await expectRefusal(user.getPack(id), 'not_found');
});

test('a newer publish wins over an older build that ends later', async () => {
  const { id, finishBuild } = await startBlockedBuild();

  await user.saveDraft(id, createDraftInput({ name: 'Newer' }));
  await publishAndWait(user, id);
  await finishBuild();

  expect(await user.getPack(id)).toMatchObject({ name: 'Newer', packVersion: 1 });
});

test('one account’s third build waits while another account publishes', async () => {
  const builds = [await startBlockedBuild(), await startBlockedBuild()];
  const { id } = await user.publishTrail((await createRoutedTrail(user)).id);

  await createPublishedTrail(await registerUser(server.url));

  expect((await user.getDraft(id)).publishJob).toMatchObject({ state: 'building', progress: 0 });
  await Promise.all(builds.map(build => build.finishBuild()));
  expect((await waitForPublishJob(user, id)).status).toBe('published');
});

test('a failed build is reported without its internals and leaves the old version live', async () => {
  const { id } = await createPublishedTrail(user);
  vi.spyOn(speech, 'synthesize').mockRejectedValue(new Error('/internal/path'));

  await user.publishTrail(id);
  const { publishJob } = await waitForPublishJob(user, id);

  expect(publishJob?.state).toBe('failed');
  expect(publishJob?.failureMessage).not.toContain('/internal/path');
  expect((await user.getPack(id)).packVersion).toBe(1);
});

test('a failure that the organiser can fix names its cause', async () => {
  const draft = await createRoutedTrail(user);
  draft.guideLines[0].text = '🎄';
  await user.saveDraft(draft.id, draft);

  await user.publishTrail(draft.id);

  expect((await waitForPublishJob(user, draft.id)).publishJob?.failureMessage).toContain('🎄');
});

test('a build that is interrupted too often fails', async () => {
  const { id } = await createPublishedTrail(user);

  await server.pool.query(
    `UPDATE publish_jobs SET state = 'building', lease_expires_at = now(), attempt_count = $2
     WHERE trail_id = $1`,
    [id, MAX_ATTEMPT_COUNT],
  );

  expect((await waitForPublishJob(user, id)).publishJob?.failureMessage).toContain('interrupted');
});
