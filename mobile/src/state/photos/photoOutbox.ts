import { t } from 'i18next';
import { isRetryableFailure, toApiFailure } from '../../api/ApiError';
import type { OutboxItem } from '../outbox/outbox';
import { listPhotoTags } from '../queries/photoQueries';
import { serverApi } from '../queries/serverApi';
import type { RootState } from '../rootReducer';
import type { AppThunk } from '../store';
import { erasePhoto } from './deletePhoto';
import type { LocalPhoto, OwnPhoto } from './ownPhoto';
import {
  photoRendered,
  reviewStateReceived,
  uploadFailingChanged,
  uploadRefused,
} from './photosSlice';

function sendUpload(photo: LocalPhoto, token: string): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api, device: { files } }) => {
    const { id, trailId, stopId, decoration, renderedPath } = photo;
    if (renderedPath === null || !(await files.exists(renderedPath))) {
      dispatch(photoRendered({ photoId: id, renderedPath: null }));
      dispatch(uploadRefused({ photoId: id, reason: t('photo.status.exportMissing') }));
      return;
    }

    const stickers = decoration.stickers.map(({ key, ...sticker }) => sticker);
    const input = { id, trailId, stopId, frameId: decoration.frameId, stickers };
    const image = await files.createUploadPart(renderedPath, 'image/jpeg');
    try {
      dispatch(reviewStateReceived(await api.uploadPhoto(input, image, token)));
      dispatch(uploadFailingChanged(false));
      dispatch(serverApi.util.invalidateTags(listPhotoTags(trailId)));
    } catch (error) {
      const failure = toApiFailure(error);
      dispatch(uploadFailingChanged(isRetryableFailure(failure)));
      if (isRetryableFailure(failure)) throw error;
      dispatch(uploadRefused({ photoId: id, reason: failure.message }));
    }
  };
}

function sendDeletion({ id, trailId }: OwnPhoto): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { api }) => {
    try {
      await api.deletePhoto(id);
    } catch (error) {
      if (toApiFailure(error).code !== 'not_found') throw error;
    }
    await dispatch(erasePhoto(id));
    dispatch(serverApi.util.invalidateTags(listPhotoTags(trailId)));
  };
}

/** Lists requests for the signed-in account's photos only. */
export function listPhotoOutboxItems(state: RootState): OutboxItem[] {
  const { credentials } = state.session;
  if (credentials === null) return [];
  return Object.values(state.photos.records)
    .filter(photo => photo.ownerId === credentials.userId)
    .flatMap(photo => {
      if (photo.status === 'deleted') {
        return [{ id: `delete:${photo.id}`, send: sendDeletion(photo) }];
      }
      if (photo.status === 'queued' && photo.origin === 'local') {
        return [{ id: `upload:${photo.id}`, send: sendUpload(photo, credentials.token) }];
      }
      return [];
    });
}
