import { uuidSchema } from '@glimmerlane/core/model/ids';
import { photoListQuerySchema, reviewInputSchema } from '@glimmerlane/core/model/photo';
import { assertOwner } from '@glimmerlane/core/rules/access';
import { assertCanListPhotos, canViewPhoto, toReview } from '@glimmerlane/core/rules/moderation';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import { createRefusal } from '@glimmerlane/core/rules/refusals';
import { Router } from 'express';
import type { Request } from 'express';
import { getPhotoFileLocation, PHOTO_VARIANTS, removePhotoFiles } from '../media/photoFiles';
import { submitPhoto } from '../media/submitPhoto';
import { findRequestedTrail, findUserId, requireUserId } from '../middleware/authorization';
import { receivePhotoUpload } from '../middleware/photoUpload';
import {
  deletePhoto,
  findPhoto,
  listTrailPhotos,
  listUserPhotos,
  updateReview,
} from '../queries/photos';
import type { PhotoRecord } from '../queries/photos';
import { findTrailAccess } from '../queries/trails';
import type { Services } from '../services';

export function createPhotosRouter(services: Services): Router {
  const { pool, mediaDirectory, rateLimiter } = services;
  const router = Router();

  async function requirePhoto(request: Request): Promise<PhotoRecord> {
    const { data: photoId } = uuidSchema.safeParse(request.params.id);
    const record = photoId === undefined ? undefined : await findPhoto(pool, photoId);
    if (!record) throw createRefusal('photoNotFound');
    return record;
  }

  router.post('/photos', async (request, response) => {
    const userId = await requireUserId(services, request);
    await rateLimiter.consume('upload', request, userId);
    const photo = await receivePhotoUpload(request, response, (input, imagePath) =>
      submitPhoto(services, userId, input, imagePath),
    );
    response.json(photo);
  });

  for (const variant of PHOTO_VARIANTS) {
    router.get(`/photos/:id/${variant}`, async (request, response) => {
      const record = await requirePhoto(request);
      const trail = await findTrailAccess(pool, record.photo.trailId);
      const userId = await findUserId(services, request);
      if (!canViewPhoto(record, trail, userId)) throw createRefusal('photoNotFound');
      // Every view is revalidated, so a photo that is taken down disappears at once.
      response.set('Cache-Control', 'private, no-cache');
      response.sendFile(getPhotoFileLocation(mediaDirectory, record.renderedKey, variant), {
        dotfiles: 'allow',
      });
    });
  }

  router.post('/photos/:id/review', async (request, response) => {
    const userId = await requireUserId(services, request);
    const { photo } = await requirePhoto(request);
    assertOwner(await findTrailAccess(pool, photo.trailId), userId);
    const review = toReview(parseInput(reviewInputSchema, request.body));
    const reviewedPhoto = await updateReview(pool, photo.id, review);
    if (!reviewedPhoto) throw createRefusal('photoNotFound');
    response.json(reviewedPhoto);
  });

  router.delete('/photos/:id', async (request, response) => {
    const userId = await requireUserId(services, request);
    const record = await requirePhoto(request);
    if (record.userId !== userId) throw createRefusal('photoNotFound');
    await removePhotoFiles(mediaDirectory, record.renderedKey);
    await deletePhoto(pool, record.photo.id);
    response.sendStatus(204);
  });

  router.get('/me/photos', async (request, response) => {
    const userId = await requireUserId(services, request);
    const { cursor } = parseInput(photoListQuerySchema, request.query);
    response.json(await listUserPhotos(pool, userId, cursor));
  });

  router.get('/trails/:id/photos', async (request, response) => {
    const query = parseInput(photoListQuerySchema, request.query);
    const trail = await findRequestedTrail(services, request);
    const userId = await findUserId(services, request);
    assertCanListPhotos(trail, userId, query.state);
    response.json(await listTrailPhotos(pool, trail.id, userId, query));
  });

  return router;
}
