import { LIMITS } from '@glimmerlane/core/model/limits';
import { EMPTY_DECORATION } from '@glimmerlane/core/photo/decoration';
import { v4 as createUuid } from 'uuid';
import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { deletePhoto, erasePhoto } from './deletePhoto';
import { isEditable } from './ownPhoto';
import type { LocalPhoto, PhotoPoint } from './ownPhoto';
import { getPhotoDirectory } from './photoPaths';
import { selectOwnPhoto } from './photoSelectors';
import { photoAdded, photoKeptAsDraft } from './photosSlice';

const ORIGINAL_QUALITY = 95;
const THUMBNAIL_QUALITY = 80;
const THUMBNAIL_LONG_EDGE_PX = 480;

interface Capture {
  /** The camera's temporary file. */
  uri: string;
  photoPoint: PhotoPoint;
  /** For a retake: the photo that is deleted, and whose decoration carries over. */
  replacedPhotoId?: string;
}

/** Resolves with the new photo's id. After a rejection, the same capture can be saved again. */
export function saveCapture({
  uri,
  photoPoint,
  replacedPhotoId,
}: Capture): AppThunk<Promise<string>> {
  return async (dispatch, getState, { device: { files, imageProcessor }, persistence }) => {
    const original = await imageProcessor.resizeImage(
      uri,
      LIMITS.photoLongEdgePx,
      ORIGINAL_QUALITY,
    );
    const thumbnail = await imageProcessor.resizeImage(
      original.uri,
      THUMBNAIL_LONG_EDGE_PX,
      THUMBNAIL_QUALITY,
    );
    const replacedPhoto = replacedPhotoId ? selectOwnPhoto(getState(), replacedPhotoId) : undefined;
    const id = createUuid();
    const directory = getPhotoDirectory(id);
    const photo: LocalPhoto = {
      ...photoPoint,
      id,
      origin: 'local',
      // Null after a token expires, because that account may never sign in again.
      ownerId: selectUserId(getState()),
      createdAtMs: Date.now(),
      width: original.width,
      height: original.height,
      status: 'saving',
      reason: null,
      decoration: isEditable(replacedPhoto) ? replacedPhoto.decoration : EMPTY_DECORATION,
      originalPath: `${directory}/original.jpg`,
      thumbnailPath: `${directory}/thumbnail.jpg`,
      renderedPath: null,
    };

    // The record is stored first, so that a kill never leaves files that no record refers to.
    dispatch(photoAdded(photo));
    try {
      if (!(await persistence.flush())) throw new Error(`The record of photo ${id} was not stored`);
      await files.createDirectory(directory);
      await files.importFile(thumbnail.uri, photo.thumbnailPath);
      await files.importFile(original.uri, photo.originalPath);
    } catch (error) {
      await imageProcessor.removeTemporaryImage(thumbnail.uri);
      await imageProcessor.removeTemporaryImage(original.uri);
      await dispatch(erasePhoto(id));
      throw error;
    }
    dispatch(photoKeptAsDraft(id));

    await imageProcessor.removeTemporaryImage(uri);
    if (isEditable(replacedPhoto)) await dispatch(deletePhoto(replacedPhoto));
    return id;
  };
}
