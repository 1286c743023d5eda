import type { Photo } from '@glimmerlane/core/model/photo';
import type { ApiClient } from '../../api/ApiClient';
import type { AppThunk } from '../store';
import { isUploaded } from './ownPhoto';
import type { RemotePhoto } from './ownPhoto';
import { photoAdded, photoKeptAsDraft, photoRemoved, reviewStateReceived } from './photosSlice';

async function listAllOwnPhotos(api: ApiClient, cursor?: string): Promise<Photo[]> {
  const { photos, nextCursor } = await api.listOwnPhotos(cursor);
  return nextCursor === null ? photos : [...photos, ...(await listAllOwnPhotos(api, nextCursor))];
}

function createRemotePhoto(photo: Photo, ownerId: string): RemotePhoto {
  const { id, trailId, stopId, width, height, imageUrl, thumbnailUrl } = photo;
  return {
    origin: 'remote',
    id,
    trailId,
    stopId,
    ownerId,
    width,
    height,
    imageUrl,
    thumbnailUrl,
    createdAtMs: Date.parse(photo.createdAt),
    status: photo.state,
    reason: photo.rejectReason,
  };
}

/** Updates the account's photos from the server. If that fails, the stored states stand. */
export function refreshOwnPhotos(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { api }) => {
    const { credentials } = getState().session;
    if (credentials === null) return;
    const { records } = getState().photos;
    const serverPhotos = await listAllOwnPhotos(api).catch(() => null);
    if (serverPhotos === null || getState().session.credentials !== credentials) return;

    // The reply may predate an upload or a deletion that finished during the request.
    function isUnchanged({ id }: { id: string }): boolean {
      return getState().photos.records[id] === records[id];
    }

    for (const photo of serverPhotos.filter(isUnchanged)) {
      if (photo.id in records) dispatch(reviewStateReceived(photo));
      else dispatch(photoAdded(createRemotePhoto(photo, credentials.userId)));
    }

    const serverIds = new Set(serverPhotos.map(photo => photo.id));
    const withdrawnPhotos = Object.values(records).filter(
      photo =>
        photo.ownerId === credentials.userId && isUploaded(photo) && !serverIds.has(photo.id),
    );
    for (const { id, origin } of withdrawnPhotos.filter(isUnchanged)) {
      // This phone holds the only original, so no reply from the server deletes it.
      dispatch(origin === 'local' ? photoKeptAsDraft(id) : photoRemoved(id));
    }
  };
}
