import { readFile } from 'node:fs/promises';
import { RequestError } from '@glimmerlane/core/model/errors';
import { LIMITS } from '@glimmerlane/core/model/limits';
import pLimit from 'p-limit';
import sharp from 'sharp';
import type { OutputInfo } from 'sharp';

export interface EncodedPhoto {
  image: Buffer;
  thumbnail: Buffer;
  width: number;
  height: number;
}

const MAX_MEGAPIXEL_COUNT = 25;
const THUMBNAIL_LONG_EDGE_PX = 480;
/** Optimised Huffman coding needs a second pass over the whole image, held in memory. */
const IMAGE_JPEG_OPTIONS = { quality: 88, optimiseCoding: false };
const THUMBNAIL_QUALITY = 78;

/** JPEG and PNG, in hexadecimal. Checked first, so that no other decoder sees untrusted bytes. */
const ACCEPTED_SIGNATURE = /^(ffd8ff|89504e47)/;

// No image is decoded twice, so libvips's cache would only hold memory.
sharp.cache(false);

// Bounds the memory held by decoded pixels.
const limitConcurrency = pLimit(2);

function refuseUnreadableImage(): never {
  throw new RequestError(
    'invalid_image',
    'We couldn’t open that photo. It must be a complete JPEG or PNG picture.',
  );
}

async function decodeUpright(upload: Buffer): Promise<{ data: Buffer; info: OutputInfo }> {
  if (!ACCEPTED_SIGNATURE.test(upload.toString('hex', 0, 4))) refuseUnreadableImage();
  const decoder = sharp(upload, { limitInputPixels: false });
  const { width, height } = await decoder.metadata().catch(refuseUnreadableImage);
  if (width * height > MAX_MEGAPIXEL_COUNT * 1e6) {
    throw new RequestError(
      'invalid_image',
      `That photo has too many pixels. The limit is ${MAX_MEGAPIXEL_COUNT} megapixels.`,
    );
  }
  return decoder
    .autoOrient()
    .resize(LIMITS.photoLongEdgePx, LIMITS.photoLongEdgePx, {
      fit: 'inside',
      withoutEnlargement: true,
    })
    .flatten({ background: 'white' })
    .toColourspace('srgb')
    .raw()
    .toBuffer({ resolveWithObject: true })
    .catch(refuseUnreadableImage);
}

/** Both JPEGs are encoded from raw pixels, so none of the upload's metadata can reach them. */
export function encodePhoto(imagePath: string): Promise<EncodedPhoto> {
  return limitConcurrency(async () => {
    const { data, info } = await decodeUpright(await readFile(imagePath));
    const { width, height, channels } = info;
    const raw = { width, height, channels };
    const image = await sharp(data, { raw }).jpeg(IMAGE_JPEG_OPTIONS).toBuffer();
    const thumbnail = await sharp(data, { raw })
      .resize(THUMBNAIL_LONG_EDGE_PX, THUMBNAIL_LONG_EDGE_PX, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .jpeg({ quality: THUMBNAIL_QUALITY })
      .toBuffer();
    return { image, thumbnail, width, height };
  });
}
