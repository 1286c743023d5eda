import { randomUUID } from 'node:crypto';
import type { LocalPhoto } from '@glimmerlane/mobile/src/state/photos/ownPhoto';
import { createSamplePack, createUuid } from './samplePack';

const { pack } = createSamplePack();
const [stop] = pack.stops.filter(candidate => candidate.isPhotoPoint);

/** The photo point of `createSamplePack()`. */
export const SAMPLE_PHOTO_POINT = {
  walkId: createUuid(900),
  trailId: pack.id,
  trailName: pack.name,
  stopId: stop.id,
  stopName: stop.name,
};

export function createSticker(overrides = {}) {
  return { key: 1, id: 'santaHat', x: 0.5, y: 0.5, scale: 1, rotation: 0, ...overrides };
}

export function createLocalPhoto(overrides = {}): LocalPhoto {
  const id = randomUUID();
  return {
    ...SAMPLE_PHOTO_POINT,
    id,
    origin: 'local',
    ownerId: null,
    createdAtMs: Date.now(),
    width: 1536,
    height: 2048,
    status: 'draft',
    reason: null,
    decoration: { frameId: 'none', stickers: [] },
    originalPath: `photos/${id}/original.jpg`,
    thumbnailPath: `photos/${id}/thumbnail.jpg`,
    renderedPath: null,
    ...overrides,
  };
}
