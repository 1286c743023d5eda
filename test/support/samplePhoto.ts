import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { createUuid } from './samplePack';
import type { TestUser } from './testClient';

export function createSolidImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'navy' } });
}

const SAMPLE_JPEG = await createSolidImage().jpeg().toBuffer();

/** Uploads to the photo point of a trail made by `createPublishedTrail`. */
export function uploadSamplePhoto(
  user: TestUser,
  trailId: string,
  { image = SAMPLE_JPEG, ...overrides }: { image?: Buffer } = {},
) {
  const input = { id: randomUUID(), trailId, stopId: createUuid(2), frameId: 'none', stickers: [] };
  const imagePart = new Blob([new Uint8Array(image)], { type: 'image/jpeg' });
  return user.uploadPhoto({ ...input, ...overrides }, imagePart, user.token);
}
