import { readFile } from 'node:fs/promises';
import { LIMITS } from '@glimmerlane/core/model/limits';
import { photoListQuerySchema, reviewInputSchema } from '@glimmerlane/core/model/photo';
import type { Photo, PhotoInput } from '@glimmerlane/core/model/photo';
import { assertOwner } from '@glimmerlane/core/rules/access';
import {
  assertCanListPhotos,
  assertCanSubmitPhoto,
  assertSameUploader,
  canViewPhoto,
  toReview,
} from '@glimmerlane/core/rules/moderation';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import { createRefusal } from '@glimmerlane/core/rules/refusals';
import { receivePhotoUpload } from '@glimmerlane/server/middleware/photoUpload';
import { Router } from 'express';
import { listPublishedStops } from './memoryState';
import type { MemoryState } from './memoryState';

/** Images are not decoded, so every photo reports the same size. */
function createPendingPhoto(input: PhotoInput): Photo {
  return {
    ...input,
    state: 'pending',
    rejectReason: null,
    width: LIMITS.photoLongEdgePx,
    height: LIMITS.photoLongEdgePx,
    imageUrl: `/photos/${input.id}/image`,
    thumbnailUrl: `/photos/${input.id}/thumbnail`,
    createdAt: new Date().toISOString(),
  };
}

function toPhotoPage(records: { photo: Photo }[]) {
  return { photos: records.map(record => record.photo), nextCursor: null };
}

export function createPhotosRouter(state: MemoryState) {
  const router = Router();

  function requirePhoto(photoId: string) {
    const record = state.photos.get(photoId);
    if (!record) throw createRefusal('photoNotFound');
    return { ...record, trail: state.trails.get(record.photo.trailId) };
  }

  async function submitPhoto(userId: string, input: PhotoInput, imagePath: string) {
    const image = await readFile(imagePath);
    if (!state.photos.has(input.id)) {
      const trail = state.trails.get(input.trailId);
      assertCanSubmitPhoto(
        trail,
        listPublishedStops(trail).some(stop => stop.id === input.stopId && stop.isPhotoPoint),
      );
      state.photos.set(input.id, { photo: createPendingPhoto(input), userId, image });
    }
    const record = requirePhoto(input.id);
    assertSameUploader(record.userId, userId);
    return record.photo;
  }

  router.post('/photos', async (request, response) => {
    const user = state.requireUser(request);
    response.json(
      await receivePhotoUpload(request, response, (input, imagePath) =>
        submitPhoto(user.id, input, imagePath),
      ),
    );
  });

  router.get(['/photos/:id/image', '/photos/:id/thumbnail'], (request, response) => {
    const record = requirePhoto(request.params.id);
    if (!canViewPhoto(record, record.trail, state.findUserId(request))) {
      throw createRefusal('photoNotFound');
    }
    response.type('jpeg').send(record.image);
  });

  router.post('/photos/:id/review', (request, response) => {
    const user = state.requireUser(request);
    const { photo, trail } = requirePhoto(request.params.id);
    assertOwner(trail, user.id);
    const review = toReview(parseInput(reviewInputSchema, request.body));
    if (photo.state === 'rejected' && review.state === 'approved')
      throw createRefusal('photoNotFound');
    response.json(Object.assign(photo, review));
  });

  router.delete('/photos/:id', (request, response) => {
    const user = state.requireUser(request);
    if (requirePhoto(request.params.id).userId !== user.id) throw createRefusal('photoNotFound');
    state.photos.delete(request.params.id);
    response.sendStatus(204);
  });

  router.get('/me/photos', (request, response) => {
    const user = state.requireUser(request);
    const records = [...state.photos.values()].filter(record => record.userId === user.id);
    response.json(toPhotoPage(records.reverse()));
  });

  router.get('/trails/:id/photos', (request, response) => {
    const query = parseInput(photoListQuerySchema, request.query);
    const trail = state.findTrail(request);
    const userId = state.findUserId(request);
    assertCanListPhotos(trail, userId, query.state);
    const records = [...state.photos.values()]
      .filter(({ photo }) => photo.trailId === trail.id && photo.state === query.state)
      .filter(record => canViewPhoto(record, trail, userId));
    response.json(toPhotoPage(query.state === 'pending' ? records : records.reverse()));
  });

  return router;
}
