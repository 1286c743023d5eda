import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { SERVER_DIRECTORY } from '@glimmerlane/server/serverDirectory';
import jwt from 'jsonwebtoken';
import { afterAll, describe, expect, test } from 'vitest';
import { createFakeSpeech } from '../../support/fakeSpeech';
import { createPhotoForm, uploadSamplePhoto } from '../../support/samplePhoto';
import { sendRequest } from '../../support/sendRequest';
import {
  createClaimInput,
  createDraftInput,
  createPublishedTrail,
  registerUser,
} from '../../support/testClient';
import { startTestServer } from '../../support/testServer';

const server = await startTestServer({ speech: createFakeSpeech() });
afterAll(server.close);

const otherUser = await registerUser(server.url);
const deletedUser = await registerUser(server.url);
await deletedUser.deleteAccount();

/** An owner with a published trail, open voting, a pending photo and a claim. */
async function createFixture() {
  const owner = await registerUser(server.url);
  const trail = await createPublishedTrail(owner);
  await owner.setVoting(trail.id, 'open');
  const photo = await uploadSamplePhoto(owner, trail.id);
  const { code } = await owner.claimTreat(randomUUID(), createClaimInput(trail));
  return { owner, trail, photo, code };
}
type Fixture = Awaited<ReturnType<typeof createFixture>>;

function createInvalidTokens({ owner }: Fixture) {
  const claims = jwt.decode(owner.token) as jwt.JwtPayload;
  return {
    nobody: null,
    expired: jwt.sign({ ...claims, exp: 1 }, server.settings.tokenSecret),
    forged: jwt.sign(claims, 'another secret'),
    unsigned: jwt.sign(claims, null, { algorithm: 'none' }),
    deleted: deletedUser.token,
  };
}

function toRequestLine(route: string, { trail, photo }: Fixture) {
  return route
    .replace('trails/:id', `trails/${trail.id}`)
    .replace('photos/:id', `photos/${photo.id}`)
    .replace('walks/:id', `walks/${randomUUID()}`)
    .replace(':version/*path', '1/streets.json')
    .replace(':guide', 'elf');
}

type Statuses = [signedOut: number, otherUser: number, owner: number];

const ROUTES: [route: string, statuses: Statuses, createBody?: (fixture: Fixture) => unknown][] = [
  ['GET /health', [200, 200, 200]],
  ['GET /coverage', [200, 200, 200]],
  ['GET /search?q=holly', [200, 200, 200]],
  ['GET /trails?bbox=-4,51,-2,52', [200, 200, 200]],
  ['GET /map/world.geojson', [200, 200, 200]],
  ['GET /map/tiles/13/4027/2724.pbf', [200, 200, 200]],
  ['GET /map/glyphs/labels/0-255.pbf', [200, 200, 200]],
  ['GET /guides/:guide/greeting', [200, 200, 200]],
  ['GET /trails/:id', [200, 200, 200]],
  ['GET /trails/:id/pack', [200, 200, 200]],
  ['GET /trails/:id/packs/:version/*path', [200, 200, 200]],
  ['GET /trails/:id/photos', [200, 200, 200]],
  ['POST /walks/:id/claim', [200, 200, 200], ({ trail }) => createClaimInput(trail)],
  ['POST /auth/login', [200, 200, 200], () => otherUser.credentials],
  ['POST /auth/register', [409, 409, 409], () => ({ ...otherUser.credentials, displayName: 'A' })],
  ['POST /auth/forgot-password', [204, 204, 204], () => ({ email: `${randomUUID()}@example.com` })],
  [
    'POST /auth/reset-password',
    [400, 400, 400],
    ({ owner }) => ({ ...owner.credentials, code: '00000000' }),
  ],

  ['GET /me', [401, 200, 200]],
  ['GET /me/trails', [401, 200, 200]],
  ['GET /me/photos', [401, 200, 200]],
  ['GET /me/votes', [401, 200, 200]],
  ['POST /favourites/sync', [401, 200, 200], () => ({ changes: [] })],
  ['PUT /trails/:id/vote', [401, 200, 200], ({ trail }) => ({ stopId: trail.stops[0].id })],
  ['POST /photos', [401, 200, 200], ({ trail }) => createPhotoForm(trail.id)],

  ['GET /photos/:id/image', [404, 404, 200]],
  ['GET /photos/:id/thumbnail', [404, 404, 200]],
  ['GET /trails/:id?version=draft', [401, 403, 200]],
  ['GET /trails/:id/photos?state=pending', [401, 403, 200]],
  ['GET /trails/:id/photos?state=rejected', [401, 403, 200]],
  ['GET /trails/:id/votes', [401, 403, 200]],
  ['GET /trails/:id/poster', [401, 403, 200]],
  ['PUT /trails/:id', [401, 403, 200], () => createDraftInput()],
  ['POST /trails/:id/route', [401, 403, 200]],
  ['POST /trails/:id/speech', [401, 403, 200], () => ({ guide: 'elf', text: 'Hello' })],
  ['POST /trails/:id/publish', [401, 403, 202]],
  ['POST /trails/:id/unpublish', [401, 403, 200]],
  ['POST /trails/:id/voting', [401, 403, 200], () => ({ action: 'close' })],
  ['POST /trails/:id/redemptions', [401, 403, 200], ({ code }) => ({ code })],
  ['POST /photos/:id/review', [401, 403, 200], () => ({ decision: 'approve' })],
  ['DELETE /photos/:id', [401, 404, 204]],
  ['DELETE /trails/:id', [401, 403, 204]],
  ['DELETE /me', [401, 204, 204]],
];

/** Requests that leave the fixture as the other rows expect it. */
const REPEATABLE_ROUTE = /^GET|\/auth\/|\/(claim|sync|vote|photos|speech)$/;
const sharedFixture = await createFixture();

test.each(ROUTES)(
  '%s answers %j signed out, to another user and to the owner',
  async (route, statuses, createBody) => {
    const isRepeatable = REPEATABLE_ROUTE.test(route);
    const fixture = isRepeatable ? sharedFixture : await createFixture();
    const user = isRepeatable ? otherUser : await registerUser(server.url);
    async function getStatus(token: string | null) {
      const options = { token, body: createBody?.(fixture) };
      return (await sendRequest(server.url, toRequestLine(route, fixture), options)).status;
    }

    for (const [name, token] of Object.entries(createInvalidTokens(fixture))) {
      expect(await getStatus(token), name).toBe(statuses[0]);
    }
    expect(await getStatus(user.token), 'another user').toBe(statuses[1]);
    expect(await getStatus(fixture.owner.token), 'owner').toBe(statuses[2]);
  },
);

test('the table has a row for each route declared with a literal path', () => {
  const directory = join(SERVER_DIRECTORY, 'src/routes');
  const source = readdirSync(directory)
    .map(name => readFileSync(join(directory, name)))
    .join('');
  const declaredRoutes = [...source.matchAll(/router\.(\w+)\(\s*'(?!\/map\/)([^']+)'/g)].map(
    ([, method, path]) => `${method.toUpperCase()} ${path}`,
  );

  expect(declaredRoutes).toContain('GET /health');
  expect(ROUTES.map(([route]) => route.split('?')[0])).toEqual(
    expect.arrayContaining(declaredRoutes),
  );
});

describe('public replies', async () => {
  const fixture = await createFixture();
  const { owner, trail, photo } = fixture;
  await owner.reviewPhoto(photo.id, { decision: 'approve' });
  await owner.castVote({ trailId: trail.id, stopId: photo.stopId });
  await owner.setVoting(trail.id, 'close');
  const account = await owner.getAccount();

  test.each([
    'GET /trails?bbox=-4,51,-2,52',
    'GET /trails/:id',
    'GET /trails/:id/pack',
    'GET /trails/:id/photos',
    'GET /trails/:id/votes',
  ])('%s carries no user id or e-mail address', async route => {
    const { status, bytes } = await sendRequest(server.url, toRequestLine(route, fixture));

    expect(status).toBe(200);
    expect(bytes.toString()).not.toMatch(new RegExp(`${account.id}|${account.email}`));
  });
});
