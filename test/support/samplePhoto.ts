import { randomUUID } from 'node:crypto';
import type { PhotoInput } from '@glimmerlane/core/model/photo';
import sharp from 'sharp';
import { createUuid } from './samplePack';
import type { TestUser } from './testClient';

export function createSolidImage(width = 64, height = 48) {
  return sharp({ create: { width, height, channels: 3, background: 'navy' } });
}

const SAMPLE_JPEG = await createSolidImage().jpeg().toBuffer();

/** For the photo point of a trail made by `createPublishedTrail`. */
function createPhotoInput(trailId: string): PhotoInput {
  return { id: randomUUID(), trailId, stopId: createUuid(2), frameId: 'none', stickers: [] };
}

function toImagePart(image: Buffer) {
  return new Blob([new Uint8Array(image)], { type: 'image/jpeg' });
}

export function uploadSamplePhoto(
  user: TestUser,
  trailId: string,
  { image = SAMPLE_JPEG, ...overrides }: Partial<PhotoInput> & { image?: Buffer } = {},
) {
  const input = { ...createPhotoInput(trailId), ...overrides };
  return user.uploadPhoto(input, toImagePart(image), user.token);
}

export function createPhotoForm(trailId: string, overrides: Record<string, string> = {}) {
  const form = new FormData();
  const fields = { ...createPhotoInput(trailId), stickers: '[]', image: toImagePart(SAMPLE_JPEG) };
  for (const [name, value] of Object.entries({ ...fields, ...overrides })) form.append(name, value);
  return form;
}
