import type { AppThunk } from '../store';
import { isEditable } from './ownPhoto';
import type { OwnPhoto } from './ownPhoto';
import { getPhotoDirectory } from './photoPaths';
import { photoMarkedDeleted, photoRemoved } from './photosSlice';

/** Removes the files, then the record. */
export function erasePhoto(photoId: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    await device.files.remove(getPhotoDirectory(photoId));
    dispatch(photoRemoved(photoId));
  };
}

/** Removes a deleted photo's files. Its record stays if the outbox has yet to tell the server. */
export function completeDeletion(photoId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { device }) => {
    await device.files.remove(getPhotoDirectory(photoId));
    if (getState().photos.records[photoId]?.ownerId === null) dispatch(photoRemoved(photoId));
  };
}

export function deletePhoto(photo: OwnPhoto): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { persistence }) => {
    // A queued photo counts, because its upload may have landed without a reply.
    dispatch(photoMarkedDeleted({ photoId: photo.id, mayBeOnServer: !isEditable(photo) }));
    await persistence.flush();
    await dispatch(completeDeletion(photo.id));
  };
}

/** The server has already removed its copies with the account. */
export function deleteAccountPhotos(userId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { persistence }) => {
    const photoIds = Object.values(getState().photos.records)
      .filter(photo => photo.ownerId === userId)
      .map(photo => photo.id);
    for (const photoId of photoIds) dispatch(photoMarkedDeleted({ photoId, mayBeOnServer: false }));
    await persistence.flush();
    await Promise.all(photoIds.map(photoId => dispatch(completeDeletion(photoId))));
  };
}
