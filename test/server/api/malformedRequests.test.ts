import { randomUUID } from 'node:crypto';
import { ERROR_STATUSES } from '@glimmerlane/core/model/errors';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';
import { createFakeSpeech } from '../../support/fakeSpeech';
import { createPhotoForm, uploadSamplePhoto } from '../../support/samplePhoto';
import { sendRequest } from '../../support/sendRequest';
import {
  createClaimInput,
  createDraftInput,
  createPublishedTrail,
  createStops,
  registerUser,
} from '../../support/testClient';
import { startTestServer } from '../../support/testServer';

const server = await startTestServer({ speech: createFakeSpeech() });
afterAll(server.close);

const owner = await registerUser(server.url);
const trail = await createPublishedTrail(owner);
const photo = await uploadSamplePhoto(owner, trail.id);
const trailPath = `/trails/${trail.id}`;
const { credentials, token } = owner;
await owner.setVoting(trail.id, 'open');

const EDGE_CASE_VALUES = [
  ...['', 'abc\0defgh', 'abc\uD800defgh', 'x'.repeat(5000), '0000-01-01T00:00:00Z'],
  ...[-1, 0.5, 5e-324, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, null, [], {}],
];
const urlPartArbitrary = fc.oneof(
  fc.constantFrom('%00', '%ED%A0%80', '%', '%2e%2e%2f', '1e999', '9'.repeat(30), '-1', '%5C'),
  fc.string({ unit: 'binary' }).map(encodeURIComponent),
);
const longitudeArbitrary = fc.double({ min: -180, max: 180, noNaN: true });
const latitudeArbitrary = fc.double({ min: -90, max: 90, noNaN: true });

/** Every copy of `value` in which one member, at any depth, is `replacement`. */
function listMutations(value: unknown, replacement: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return [replacement];
  const nestedMutations = Object.entries(value).flatMap(([key, member]) =>
    listMutations(member, replacement).map(mutation =>
      Object.assign(structuredClone(value), { [key]: mutation }),
    ),
  );
  return [replacement, ...nestedMutations];
}

async function expectNoServerError(requestLine: string, body?: unknown) {
  const reply = await sendRequest(server.url, requestLine, { token, body });
  expect(reply.status, `${requestLine} ${JSON.stringify(body)}`).toBeLessThan(500);
  if (reply.status >= 400) expect(ERROR_STATUSES[reply.body.error.code]).toBe(reply.status);
  if (reply.status === 429) {
    // A limit must not hide the handler from the input.
    await server.pool.query('DELETE FROM rate_limits');
    await expectNoServerError(requestLine, body);
  }
}

const VALID_BODIES = {
  'POST /auth/register': { ...credentials, displayName: 'Holly' },
  'POST /auth/login': credentials,
  'POST /auth/forgot-password': { email: credentials.email },
  'POST /auth/reset-password': { ...credentials, code: '12345678' },
  'POST /favourites/sync': {
    changes: [
      { trailId: trail.id, stopId: photo.stopId, isFavourite: true, changedAt: photo.createdAt },
    ],
  },
  [`POST /walks/${randomUUID()}/claim`]: createClaimInput(trail),
  [`POST /photos/${photo.id}/review`]: { decision: 'reject', reason: 'Too dark' },
  [`PUT ${trailPath}/vote`]: { stopId: photo.stopId },
  [`POST ${trailPath}/voting`]: { action: 'open' },
  [`POST ${trailPath}/redemptions`]: { code: 'ABC123' },
  [`POST ${trailPath}/speech`]: { guide: 'elf', text: 'Hello' },
  [`PUT ${trailPath}`]: createDraftInput({
    stops: trail.stops.slice(0, 1),
    guideLines: trail.guideLines.slice(0, 1),
    centre: trail.stops[0].location,
    baseRevision: undefined,
  }),
};

test(
  'an edge-case value in any field of any body never causes a server error',
  { timeout: 120_000 },
  async () => {
    for (const [requestLine, validBody] of Object.entries(VALID_BODIES)) {
      for (const body of EDGE_CASE_VALUES.flatMap(value => listMutations(validBody, value))) {
        await expectNoServerError(requestLine, body);
      }
    }
  },
);

test('arbitrary JSON in any field of any body never causes a server error', async () => {
  const requestArbitrary = fc.constantFrom(...Object.entries(VALID_BODIES));
  await fc.assert(
    fc.asyncProperty(
      requestArbitrary,
      fc.jsonValue(),
      fc.nat(),
      ([requestLine, body], value, index) => {
        const mutations = listMutations(body, value);
        return expectNoServerError(requestLine, mutations[index % mutations.length]);
      },
    ),
    { numRuns: 200 },
  );
});

test('arbitrary text in a path or a query never causes a server error', async () => {
  const templateArbitrary = fc.constantFrom(
    'GET /trails/{}',
    'PUT /trails/{}',
    'POST /trails/{}/publish',
    'GET /photos/{}/image',
    'POST /walks/{}/claim',
    'GET /guides/{}/greeting',
    'GET /search?q={}',
    'GET /trails?bbox={}',
    'GET /me/photos?cursor={}',
    'GET /map/tiles/14/{}/1.pbf',
    'GET /map/glyphs/labels/{}.pbf',
    `GET ${trailPath}/packs/{}/streets.json`,
    `GET ${trailPath}/packs/1/{}`,
    `GET ${trailPath}/photos?state=approved&state={}`,
  );
  await fc.assert(
    fc.asyncProperty(templateArbitrary, urlPartArbitrary, (template, part) =>
      expectNoServerError(template.replace('{}', part)),
    ),
    { numRuns: 400 },
  );
});

test('every box on the globe is answered', async () => {
  const cornerArbitrary = fc.tuple(longitudeArbitrary, latitudeArbitrary);
  await fc.assert(
    fc.asyncProperty(cornerArbitrary, cornerArbitrary, async (...corners) => {
      const bbox = corners.sort((first, second) => first[1] - second[1]).join();
      expect((await sendRequest(server.url, `GET /trails?bbox=${bbox}`)).status).toBe(200);
    }),
  );
});

test('a box with a subnormal edge is answered', async () => {
  expect((await sendRequest(server.url, 'GET /trails?bbox=0,0,5e-324,1')).status).toBe(200);
});

test('an upload with nested field names is refused', async () => {
  const body = createPhotoForm(trail.id, { 'extra[2]': 'value' });

  expect((await sendRequest(server.url, 'POST /photos', { token, body })).status).toBe(400);
});

test('routing stops anywhere on the globe never causes a server error', async () => {
  await fc.assert(
    fc.asyncProperty(longitudeArbitrary, latitudeArbitrary, async (lng, lat) => {
      const stops = createStops().map(stop => ({ ...stop, location: { lng, lat } }));
      await owner.saveDraft(trail.id, createDraftInput({ stops }));
      await expectNoServerError(`POST ${trailPath}/route`);
    }),
    {
      numRuns: 25,
      examples: [
        [180, 90],
        [-180, -90],
        [180, 0],
        [-3, 51.5],
      ],
    },
  );
});

test('an edge-case value in any field of an upload never causes a server error', async () => {
  const sticker = { id: 'hat', x: 0.5, y: 0.5, scale: 1, rotation: 0 };
  for (const value of EDGE_CASE_VALUES) {
    const overrides = [
      ...['id', 'trailId', 'stopId', 'frameId', 'stickers', 'image'].map(name => ({
        [name]: String(value),
      })),
      ...listMutations([sticker], value).map(stickers => ({ stickers: JSON.stringify(stickers) })),
    ];
    for (const override of overrides) {
      await expectNoServerError('POST /photos', createPhotoForm(trail.id, override));
    }
  }
});

test.each([
  ['/auth/login', { 'Content-Type': 'application/json' }],
  ['/auth/login', { 'Content-Type': 'application/json; charset=latin1' }],
  ['/auth/login', { 'Content-Type': 'application/json', 'Content-Encoding': 'gzip' }],
  ['/auth/login', { 'Content-Type': 'text/plain' }],
  ['/photos', { 'Content-Type': 'multipart/form-data' }],
  ['/photos', { 'Content-Type': 'multipart/form-data; boundary=missing' }],
])('an unreadable body for %s with %j is refused', async (path, headers) => {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: { ...headers, Authorization: `Bearer ${token}` },
    body: '{"email": ',
  });

  expect(await response.json()).toEqual({
    error: { code: 'invalid_input', message: expect.any(String) },
  });
});
