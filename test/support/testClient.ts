import { publishAndWait } from '@glimmerlane/dev/server/publishTrail';
import { randomBytes, randomUUID } from 'node:crypto';
import { toLatLng } from '@glimmerlane/core/geo/projection';
import type { TrailDraft } from '@glimmerlane/core/model/draft';
import { encodeCode, TRAIL_ID_LENGTH } from '@glimmerlane/core/model/ids';
import { connectApi } from '@glimmerlane/dev/server/connectApi';
import type { ApiClient } from '@glimmerlane/mobile/src/api/ApiClient';
import { createUuid, sampleProjection } from './samplePack';
import { SAMPLE_HOUSE_POINTS } from './sampleTown';

const STOP_POINTS = SAMPLE_HOUSE_POINTS.slice(0, 3);

export async function registerUser(apiUrl: string) {
  const credentials = { email: `${randomUUID()}@example.com`, password: randomUUID() };
  const { token } = await connectApi(apiUrl).register({ ...credentials, displayName: 'Holly' });
  return { ...connectApi(apiUrl, token), credentials, token };
}
export type TestUser = Awaited<ReturnType<typeof registerUser>>;

export function createTrailId() {
  return encodeCode(randomBytes(TRAIL_ID_LENGTH));
}

/** Ids are `createUuid(1)` onwards. The first three hide a letter; the second is a photo point. */
export function createStops(points = STOP_POINTS) {
  return points.map((point, index) => ({
    id: createUuid(index + 1),
    order: index + 1,
    name: `House ${index + 1}`,
    location: toLatLng(sampleProjection.unproject(point)),
    radiusM: 25,
    lookFor: '',
    about: '',
    isPhotoPoint: index === 1,
    letterIndex: index < 3 ? index : null,
    chapterText: `Chapter text ${index + 1}`,
  }));
}

/** Three stops in `SAMPLE_TOWN` that spell JOY. */
export function createDraftInput(overrides = {}) {
  return {
    name: 'Holly Lane Lights',
    description: 'A short walk past three houses.',
    kind: 'organiser' as const,
    magicWord: 'JOY',
    treatText: 'A mince pie.',
    stops: createStops(),
    ...overrides,
  };
}

export async function createRoutedTrail(owner: ApiClient, overrides = {}) {
  const { id } = await owner.saveDraft(createTrailId(), createDraftInput(overrides));
  return owner.generateRoute(id);
}

export async function createPublishedTrail(owner: ApiClient, overrides = {}) {
  const { id } = await createRoutedTrail(owner, overrides);
  return publishAndWait(owner, id);
}

/** A valid claim for the trail's published version. */
export function createClaimInput(trail: TrailDraft, overrides = {}) {
  return {
    trailId: trail.id,
    packVersion: trail.packVersion,
    guide: 'santa' as const,
    visitedStopIds: trail.stops.map(stop => stop.id),
    guess: 'joy',
    ...overrides,
  };
}
