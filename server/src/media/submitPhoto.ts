import type { Photo, PhotoInput } from '@glimmerlane/core/model/photo';
import { assertCanSubmitPhoto, assertSameUploader } from '@glimmerlane/core/rules/moderation';
import { runInTransaction } from '../database/pool';
import { isPhotoPoint } from '../queries/packs';
import { findPhoto, insertPhoto } from '../queries/photos';
import { findTrailAccess } from '../queries/trails';
import type { Services } from '../services';
import { encodePhoto } from './encodePhoto';
import { removePhotoFiles, storePhotoFiles } from './photoFiles';

/** Stores an upload as a pending photo. Repeating an upload returns the photo that it created. */
export async function submitPhoto(
  services: Pick<Services, 'pool' | 'mediaDirectory'>,
  userId: string,
  input: PhotoInput,
  imagePath: string,
): Promise<Photo> {
  const { pool, mediaDirectory } = services;
  const existing = await findPhoto(pool, input.id);
  if (existing) {
    assertSameUploader(existing.userId, userId);
    return existing.photo;
  }
  assertCanSubmitPhoto(
    await findTrailAccess(pool, input.trailId),
    await isPhotoPoint(pool, input.trailId, input.stopId),
  );

  const image = await storePhotoFiles(mediaDirectory, await encodePhoto(imagePath));
  let photo: Photo | undefined;
  try {
    // If the connection is lost during COMMIT the row may exist, so `photo` keeps the files.
    await runInTransaction(pool, async client => {
      photo = await insertPhoto(client, userId, input, image);
    });
  } finally {
    if (photo === undefined) await removePhotoFiles(mediaDirectory, image.renderedKey);
  }
  // Without a row, a concurrent upload with the same id won.
  return photo ?? submitPhoto(services, userId, input, imagePath);
}
