import { connectApi } from '@glimmerlane/dev/server/connectApi';
import { createSamplePack, SAMPLE_TRAIL_ID } from '../support/samplePack';
import { createPublishedTrail, registerUser } from '../support/testClient';
import { startBackend } from './support/backend';

let server;

beforeEach(async () => {
  server = await startBackend();
});

test('the in-memory server serves a ready-made pack', async () => {
  const sample = createSamplePack();

  server.publishPack(sample);

  expect(await connectApi(server.url).getPack(SAMPLE_TRAIL_ID)).toEqual(sample.pack);
});

test('the in-memory server routes and publishes a draft under Jest', async () => {
  expect((await createPublishedTrail(await registerUser(server.url))).packVersion).toBe(1);
});

test.each([
  [{ refuse: 'forbidden' }, 'forbidden', 1],
  [{ fail: 'request' }, 'unreachable', 1],
  [{ fail: 'reply' }, 'unreachable', 0],
] as const)('the fault %o reads as %s and leaves %i accounts', async (fault, code, userCount) => {
  const user = await registerUser(server.url);
  server.addFault({ request: 'DELETE /me', ...fault });

  await expect(user.deleteAccount()).rejects.toMatchObject({ failure: { code } });

  expect(server.state.users.size).toBe(userCount);
});

test('a fault with a count ends by itself', async () => {
  const client = connectApi(server.url);
  server.addFault({ refuse: 'unavailable', count: 1 });

  await expect(client.getCoverage()).rejects.toThrow();
  await expect(client.getCoverage()).resolves.toHaveProperty('trailBounds');
});

test('a delayed request is answered with the state at the end of the delay', async () => {
  const user = await registerUser(server.url);
  server.addFault({ request: 'GET /me/trails', delayUntil: createPublishedTrail(user) });

  expect((await user.listOwnedTrails()).trails).toMatchObject([{ status: 'published' }]);
});
