import { publishAndWait } from '@glimmerlane/dev/server/publishTrail';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import { LIMITS } from '@glimmerlane/core/model/limits';
import { PHOTO_PAGE_SIZE } from '@glimmerlane/server/queries/photos';
import sharp from 'sharp';
import { afterAll, describe, expect, test, vi } from 'vitest';
import { EXIF_ORIENTATIONS } from '../../support/exifOrientations';
import { expectRefusal } from '../../support/expectRefusal';
import { createFakeSpeech } from '../../support/fakeSpeech';
import { watchNewFiles } from '../../support/newFiles';
import { createPhotoForm, createSolidImage, uploadSamplePhoto } from '../../support/samplePhoto';
import { sendRequest } from '../../support/sendRequest';
import {
  createDraftInput,
  createPublishedTrail,
  createStops,
  registerUser,
} from '../../support/testClient';
import { startTestServer } from '../../support/testServer';

const server = await startTestServer({ speech: createFakeSpeech() });
afterAll(server.close);

const { mediaDirectory } = server.settings;
// Puts the temporary files of uploads where `watchNewFiles` sees them.
vi.stubEnv('TMPDIR', mediaDirectory);
const user = await registerUser(server.url);
const trail = await createPublishedTrail(user);
const jpeg = await createSolidImage(800, 600).jpeg().toBuffer();

async function downloadImage(path: string) {
  return (await sendRequest(server.url, `GET ${path}`, user)).bytes;
}

test.each(EXIF_ORIENTATIONS)(
  'EXIF orientation %i is served upright and not mirrored',
  async (orientation, gravity) => {
    const storedImage = orientation <= 4 ? createSolidImage(96, 64) : createSolidImage(64, 96);
    const marker = { create: { width: 16, height: 16, channels: 3, background: 'red' } } as const;
    const image = await storedImage
      .composite([{ input: marker, gravity }])
      .withMetadata({ orientation })
      .jpeg()
      .toBuffer();

    const photo = await uploadSamplePhoto(user, trail.id, { image });

    expect(photo).toMatchObject({ width: 96, height: 64 });
    for (const path of [photo.imageUrl, photo.thumbnailUrl]) {
      const [topLeftRed] = await sharp(await downloadImage(path))
        .raw()
        .toBuffer();
      expect(topLeftRed).toBeGreaterThan(200);
    }
  },
);

test('GPS tags are in no stored or served copy', async () => {
  const exif = {
    IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1', GPSMapDatum: 'WGS-84' },
  };
  const image = await createSolidImage().withExif(exif).jpeg().toBuffer();
  expect(image.includes('WGS-84')).toBe(true);
  const listNewFiles = watchNewFiles(mediaDirectory);

  const photo = await uploadSamplePhoto(user, trail.id, { image });

  const copies = [
    ...listNewFiles().map(path => readFileSync(path)),
    await downloadImage(photo.imageUrl),
    await downloadImage(photo.thumbnailUrl),
  ];
  expect(copies).toHaveLength(4);
  for (const copy of copies) expect(await sharp(copy).metadata()).not.toHaveProperty('exif');
});

test('a large picture is served with a long edge of 2048 px and a smaller thumbnail', async () => {
  const image = await createSolidImage(3000, 4000).jpeg().toBuffer();

  const photo = await uploadSamplePhoto(user, trail.id, { image });

  expect(await sharp(await downloadImage(photo.imageUrl)).metadata()).toMatchObject({
    width: 1536,
    height: 2048,
  });
  expect((await sharp(await downloadImage(photo.thumbnailUrl)).metadata()).height).toBe(480);
});

test.each([
  ['a transparent PNG', await createSolidImage().ensureAlpha(0.5).png().toBuffer()],
  ['a CMYK JPEG', await createSolidImage().toColourspace('cmyk').jpeg().toBuffer()],
  ['a JPEG of exactly 5 MB', Buffer.concat([jpeg], LIMITS.maxPhotoBytes)],
])('%s is served as an sRGB JPEG', async (_name, image) => {
  const photo = await uploadSamplePhoto(user, trail.id, { image });

  expect(await sharp(await downloadImage(photo.imageUrl)).metadata()).toMatchObject({
    format: 'jpeg',
    space: 'srgb',
  });
});

test.each([
  ['too big', Buffer.concat([jpeg], LIMITS.maxPhotoBytes + 1), 'too_large', '5 MB'],
  [
    'too many pixels',
    await createSolidImage(5100, 5100).jpeg().toBuffer(),
    'invalid_image',
    'pixels',
  ],
  ['cut short', jpeg.subarray(0, jpeg.length / 2), 'invalid_image', 'complete'],
  ['empty', Buffer.alloc(0), 'invalid_image', 'JPEG'],
  ['an SVG', Buffer.from('<svg width="9" height="9"/>'), 'invalid_image', 'JPEG'],
] as const)(
  'a file that is %s is refused and leaves nothing on disk',
  async (_name, image, code, messagePart) => {
    const listNewFiles = watchNewFiles(mediaDirectory);

    await expectRefusal(uploadSamplePhoto(user, trail.id, { image }), code, messagePart);

    expect(listNewFiles()).toEqual([]);
  },
);

test('an upload whose connection drops leaves nothing on disk', async () => {
  const listNewFiles = watchNewFiles(mediaDirectory);
  const encodedForm = new Response(createPhotoForm(trail.id));
  const headers = {
    ...Object.fromEntries(encodedForm.headers),
    Authorization: `Bearer ${user.token}`,
  };
  const upload = request(`${server.url}/photos`, { method: 'POST', headers }).on('error', () => {});
  upload.write(Buffer.from(await encodedForm.arrayBuffer()).subarray(0, -100));
  await expect.poll(listNewFiles, { timeout: 10_000 }).toHaveLength(1);

  upload.destroy();

  await expect.poll(listNewFiles, { timeout: 10_000 }).toEqual([]);
});

test('racing uploads of one photo store it once', async () => {
  const id = randomUUID();
  const listNewFiles = watchNewFiles(mediaDirectory);

  const photos = await Promise.all(
    Array.from({ length: 5 }, () => uploadSamplePhoto(user, trail.id, { id })),
  );

  expect(photos).toEqual(Array(5).fill(photos[0]));
  expect(listNewFiles()).toHaveLength(2);
});

test('a photo point of an earlier version still takes uploads', async () => {
  const { id } = await createPublishedTrail(user);
  const stops = createStops().map(stop => ({ ...stop, isPhotoPoint: false }));
  await user.saveDraft(id, createDraftInput({ stops }));
  await publishAndWait(user, id);

  expect((await uploadSamplePhoto(user, id)).state).toBe('pending');
});

test.each(['deletePhoto', 'deleteAccount'] as const)('%s removes the files', async method => {
  const uploader = await registerUser(server.url);
  const listNewFiles = watchNewFiles(mediaDirectory);
  const photo = await uploadSamplePhoto(uploader, trail.id);

  await uploader[method](photo.id);

  expect(listNewFiles()).toEqual([]);
});

test('no cache may reuse a photo after it is taken down', async () => {
  const photo = await uploadSamplePhoto(user, trail.id);
  await user.reviewPhoto(photo.id, { decision: 'approve' });
  const firstReply = await sendRequest(server.url, `GET ${photo.imageUrl}`);

  await user.reviewPhoto(photo.id, { decision: 'reject' });

  const headers = { 'If-None-Match': firstReply.headers.get('ETag') };
  expect(firstReply.headers.get('Cache-Control')).toBe('private, no-cache');
  expect((await sendRequest(server.url, `GET ${photo.imageUrl}`, { headers })).status).toBe(404);
});

describe('paging', async () => {
  const uploader = await registerUser(server.url);
  const { id: trailId } = await createPublishedTrail(user);
  const uploadedIds: string[] = [];
  while (uploadedIds.length <= PHOTO_PAGE_SIZE) {
    uploadedIds.push((await uploadSamplePhoto(uploader, trailId)).id);
  }

  test.each([
    [
      'the review queue, oldest first',
      (cursor?: string) => user.listTrailPhotos(trailId, 'pending', cursor),
      uploadedIds,
    ],
    ['own photos, newest first', uploader.listOwnPhotos, uploadedIds.toReversed()],
  ])('two pages cover %s', async (_name, getPage, expectedIds) => {
    const firstPage = await getPage();
    const secondPage = await getPage(firstPage.nextCursor);

    expect([...firstPage.photos, ...secondPage.photos].map(photo => photo.id)).toEqual(expectedIds);
    expect(secondPage.nextCursor).toBeNull();
  });
});
