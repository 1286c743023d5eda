import { notifierMessageReceived } from '../device/notifierMessageReceived';
import { listPhotoTags } from '../queries/photoQueries';
import { serverApi } from '../queries/serverApi';
import { sessionEnded } from '../session/sessionSlice';
import type { AppThunk, StoreContext } from '../store';
import { completeDeletion, deleteAccountPhotos, erasePhoto } from './deletePhoto';
import { ownPhotoSchema } from './ownPhoto';
import type { OwnPhoto } from './ownPhoto';
import { photoKeptAsDraft, photosRestored } from './photosSlice';
import { refreshOwnPhotos } from './refreshOwnPhotos';

/** Completes or rolls back a capture or a deletion that a kill interrupted. */
function recoverPhoto(photo: OwnPhoto): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { device }) => {
    if (photo.status === 'deleted') await dispatch(completeDeletion(photo.id));
    if (photo.status !== 'saving' || photo.origin !== 'local') return;
    // The original is the last file that a capture writes.
    if (await device.files.exists(photo.originalPath)) dispatch(photoKeptAsDraft(photo.id));
    else await dispatch(erasePhoto(photo.id));
  };
}

export async function startPhotos({
  store,
  services,
  startListening,
}: StoreContext): Promise<void> {
  await services.persistence.restoreCollection({
    format: { name: 'photo', version: 1, schema: ownPhotoSchema },
    selectRecords: state => state.photos.records,
    onRestored: records => store.dispatch(photosRestored(records)),
  });

  // A failed recovery must not block the launch. It runs again at the next one.
  const photos = Object.values(store.getState().photos.records);
  await Promise.allSettled(photos.map(photo => store.dispatch(recoverPhoto(photo))));

  startListening({
    actionCreator: notifierMessageReceived,
    effect: async ({ payload }) => {
      if (payload.type !== 'photoChecked') return;
      store.dispatch(serverApi.util.invalidateTags(listPhotoTags(payload.trailId)));
      await store.dispatch(refreshOwnPhotos());
    },
  });
  startListening({
    actionCreator: sessionEnded,
    effect: async ({ payload: { reason, userId } }) => {
      if (reason === 'accountDeleted') await store.dispatch(deleteAccountPhotos(userId));
    },
  });
}
