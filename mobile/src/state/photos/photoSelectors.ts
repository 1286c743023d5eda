import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '../rootReducer';
import { selectOwnerId } from '../session/sessionSlice';
import type { OwnPhoto } from './ownPhoto';

/** The photos that the person holding the phone may see, newest first. */
export const selectOwnPhotos = createSelector(
  [(state: RootState) => state.photos.records, selectOwnerId],
  (records, viewerId) =>
    Object.values(records)
      .filter(({ status }) => status !== 'saving' && status !== 'deleted')
      .filter(({ ownerId }) => ownerId === null || ownerId === viewerId)
      .sort((first, second) => second.createdAtMs - first.createdAtMs),
);

export function selectOwnPhoto(state: RootState, photoId: string): OwnPhoto | undefined {
  return selectOwnPhotos(state).find(photo => photo.id === photoId);
}

export function selectOwnPhotoCount(state: RootState): number {
  return selectOwnPhotos(state).length;
}

/** Photos submitted while signed out. */
export const selectPhotosAwaitingConsent = createSelector([selectOwnPhotos], photos =>
  photos.filter(photo => photo.status === 'queued' && photo.ownerId === null),
);
