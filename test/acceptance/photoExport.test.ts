import { randomBytes } from 'node:crypto';
import { LIMITS } from '@glimmerlane/core/model/limits';
import sharp from 'sharp';
import { afterAll, afterEach, beforeAll, describe, expect, test } from 'vitest';
import { EXIF_ORIENTATIONS } from '../support/exifOrientations';
import { createSolidImage } from '../support/samplePhoto';
import type { Phone } from './support/phone';
import { openEditor, saveExport, storePhoto } from './support/photoEditor';
import { decodePixels, isRed } from './support/pixels';
import { startStack } from './support/stack';
import type { Stack } from './support/stack';

let stack: Stack;

beforeAll(async () => {
  stack = await startStack({ isSeeded: false });
});
afterAll(() => stack.close());

describe('a photo from the camera', () => {
  let phone: Phone;

  beforeAll(async () => {
    phone = await stack.openPhone();
    await storePhoto(phone);
    await openEditor(phone);
  });
  afterEach(() => expect(phone.pageErrors).toEqual([]));
  afterAll(() => phone.close());

  async function retakePhoto(jpeg: Buffer) {
    await phone.page.evaluate(
      imageUrl => window.cameraSource.setState({ kind: 'image', imageUrl }),
      `data:image/jpeg;base64,${jpeg.toString('base64')}`,
    );
    await phone.tapButton('Retake');
    await phone.tapButton('Take photo');
    await phone.getButton('Submit').waitFor();
  }

  async function readStoredFiles() {
    const contents = await phone.page.evaluate(() => {
      const { store, services } = window.runtime;
      const [photo] = Object.values(store.getState().photos.records);
      return Promise.all(
        [photo.originalPath, photo.thumbnailPath, photo.renderedPath].map(async path => {
          const response = await fetch(services.device.files.getUri(path));
          return new Uint8Array(await response.arrayBuffer());
        }),
      );
    });
    return contents.map(content => Buffer.from(content));
  }

  test.each(EXIF_ORIENTATIONS)(
    'with EXIF orientation %i is exported upright and unmirrored',
    async (orientation, gravity) => {
      const storedImage =
        orientation <= 4 ? createSolidImage(400, 300) : createSolidImage(300, 400);
      const marker = { create: { width: 80, height: 80, channels: 3, background: 'red' } } as const;
      await retakePhoto(
        await storedImage
          .composite([{ input: marker, gravity }])
          .withMetadata({ orientation })
          .jpeg()
          .toBuffer(),
      );

      const pixels = await decodePixels(await saveExport(phone));

      expect(pixels).toMatchObject({ width: 2048, height: 1536 });
      expect(isRed(pixels.getColorAt(0.1, 0.1))).toBe(true);
    },
  );

  test('that is pure noise is exported within the size limit', async () => {
    const raw = { width: 2048, height: 2048, channels: 3 } as const;
    await retakePhoto(
      await sharp(randomBytes(2048 * 2048 * 3), { raw })
        .jpeg()
        .toBuffer(),
    );

    const image = await saveExport(phone);

    expect(image.length).toBeLessThanOrEqual(LIMITS.maxPhotoBytes);
  });

  test('with GPS tags leaves no metadata in any stored copy', async () => {
    const gpsTags = { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' };
    const jpeg = await createSolidImage().withExif({ IFD3: gpsTags }).jpeg().toBuffer();
    expect((await sharp(jpeg).metadata()).exif).toBeDefined();

    await retakePhoto(jpeg);
    await saveExport(phone);

    for (const file of await readStoredFiles())
      expect((await sharp(file).metadata()).exif).toBeUndefined();
  });
});

test.each([2, 2.625, 3])(
  'at pixel ratio %d the export has a long edge of 2048 px and resolves 1 px lines',
  async deviceScaleFactor => {
    const phone = await stack.openPhone({ deviceScaleFactor });
    const stripes = Buffer.alloc(1536 * 2048, Buffer.from([0, 255]));
    const raw = { width: 1536, height: 2048, channels: 1 } as const;
    await storePhoto(phone, {}, await sharp(stripes, { raw }).png().toBuffer());
    await openEditor(phone);

    const pixels = await decodePixels(await saveExport(phone));
    await phone.close();

    expect(pixels).toMatchObject({ width: 1536, height: 2048 });
    for (const column of [0, 768, 1534]) {
      const [darkValue] = pixels.readPixel(column, 2047);
      const [lightValue] = pixels.readPixel(column + 1, 2047);
      expect(lightValue - darkValue).toBeGreaterThan(200);
    }
  },
);

test('the postcard has the same lettering in the export as in the editor', async () => {
  const phone = await stack.openPhone();
  await storePhoto(phone, { decoration: { frameId: 'postcard', stickers: [] } });
  await openEditor(phone);
  const images = [
    await phone.page.getByTestId('editor-canvas').screenshot(),
    await saveExport(phone),
  ];

  const [editorCaption, exportCaption] = await Promise.all(
    images.map(async image => {
      const captionArea = { left: 30, top: 680, width: 540, height: 60 };
      const caption = await sharp(image).resize(600, 800).extract(captionArea).png().toBuffer();
      return (await decodePixels(caption)).measureRegion(isRed);
    }),
  );

  expect(Math.abs(exportCaption.width - editorCaption.width)).toBeLessThan(0.015);
});
