import { connectApi } from '@glimmerlane/dev/server/connectApi';
import { publishAndWait } from '@glimmerlane/dev/server/publishTrail';
import { cp, mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createMailOutbox } from '@glimmerlane/dev/server/mailOutbox';
import { startServer } from '@glimmerlane/server/startServer';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';
import { expectPackIntact } from '../../support/expectPackIntact';
import { createFakeSpeech } from '../../support/fakeSpeech';
import { requestResetCode } from '../../support/resetCode';
import { createUuid } from '../../support/samplePack';
import { sendRequest } from '../../support/sendRequest';
import { createClaimInput } from '../../support/testClient';
import { createEmptyDatabase, silentLogger } from '../../support/testDatabase';
import { createTestSettings } from '../../support/testServer';

const FIXTURE_DIRECTORY = join(import.meta.dirname, 'fixtures/version1');
const TRAIL_ID = 'H011Y234';
const EMAIL = 'holly@example.com';
const WALK_ID = createUuid(100);
const CLAIM_CODE = 'HH017Z';

const database = await createEmptyDatabase();
await database.pool.query(await readFile(join(FIXTURE_DIRECTORY, 'database.sql'), 'utf8'));
const mediaDirectory = await mkdtemp(join(tmpdir(), 'glimmerlane-version1-'));
await cp(join(FIXTURE_DIRECTORY, 'media'), mediaDirectory, { recursive: true });

const mailer = createMailOutbox();
const server = await startServer(createTestSettings(database.url, mediaDirectory), {
  mailer,
  logger: silentLogger,
  speech: createFakeSpeech(),
});
afterAll(async () => {
  await server.close();
  await database.drop();
  await rm(mediaDirectory, { recursive: true });
});

// The fixture's password was random and is not recorded.
const code = await requestResetCode({ url: server.url, sentMail: mailer.messages }, EMAIL);
const { token } = await connectApi(server.url).resetPassword({
  email: EMAIL,
  code,
  password: 'a new password',
});
const user = connectApi(server.url, token);

describe('a version 1 database and media directory', () => {
  test('list their trail', async () => {
    expect((await user.listTrails([-4, 51, -2, 52])).trails).toMatchObject([{ id: TRAIL_ID }]);
  });

  test('serve their pack', async () => {
    await expectPackIntact(server.url, TRAIL_ID);
  });

  test('serve their photo', async () => {
    const [photo] = (await user.listTrailPhotos(TRAIL_ID, 'approved')).photos;

    const { bytes } = await sendRequest(server.url, `GET ${photo.imageUrl}`);

    expect((await sharp(bytes).metadata()).width).toBe(photo.width);
  });

  test('keep their vote and favourite', async () => {
    const expectedStops = [{ trailId: TRAIL_ID, stopId: createUuid(1) }];

    expect((await user.listOwnVotes()).votes).toEqual(expectedStops);
    expect((await user.syncFavourites([])).favourites).toMatchObject(expectedStops);
  });

  test('keep their claim', async () => {
    const claim = createClaimInput(await user.getDraft(TRAIL_ID));

    expect(await user.claimTreat(WALK_ID, claim)).toEqual({ code: CLAIM_CODE });
  });

  test('route and publish their draft again, with its edited line', async () => {
    await user.generateRoute(TRAIL_ID);
    await publishAndWait(user, TRAIL_ID);

    const { packVersion, guideLines } = await user.getPack(TRAIL_ID);
    expect(packVersion).toBe(2);
    expect(guideLines.map(line => line.text)).toContain('Off we go!');
  });
});
