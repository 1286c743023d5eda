import type { Photo } from '@glimmerlane/core/model/photo';
import type { Decoration } from '@glimmerlane/core/photo/decoration';
import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { isEditable } from './ownPhoto';
import type { OwnPhoto } from './ownPhoto';

interface PhotosState {
  records: Record<string, OwnPhoto>;
  /** The last upload did not reach the server, whatever the system reports about the network. */
  isUploadFailing: boolean;
}

type PhotoAction<Fields> = PayloadAction<{ photoId: string } & Fields>;

const initialState: PhotosState = { records: {}, isUploadFailing: false };

export const photosSlice = createSlice({
  name: 'photos',
  initialState,
  reducers: {
    photosRestored(state, { payload }: PayloadAction<Record<string, OwnPhoto>>) {
      state.records = payload;
    },
    photoAdded(state, { payload }: PayloadAction<OwnPhoto>) {
      state.records[payload.id] = payload;
    },
    /** The photo is whole on this phone, and is neither on the server nor on its way there. */
    photoKeptAsDraft(state, { payload: photoId }: PayloadAction<string>) {
      const photo = state.records[photoId];
      if (!photo || photo.status === 'deleted') return;
      photo.status = 'draft';
      photo.reason = null;
    },
    photoDecorated(state, { payload }: PhotoAction<{ decoration: Decoration }>) {
      const photo = state.records[payload.photoId];
      if (!isEditable(photo)) return;
      photo.decoration = payload.decoration;
      photo.renderedPath = null;
    },
    photoRendered(state, { payload }: PhotoAction<{ renderedPath: string | null }>) {
      const photo = state.records[payload.photoId];
      if (photo?.origin === 'local') photo.renderedPath = payload.renderedPath;
    },
    photoQueued(state, { payload }: PhotoAction<{ userId: string | null }>) {
      const photo = state.records[payload.photoId];
      if (!photo || photo.status === 'deleted') return;
      photo.status = 'queued';
      photo.reason = null;
      photo.ownerId ??= payload.userId;
    },
    uploadFailingChanged(state, { payload }: PayloadAction<boolean>) {
      state.isUploadFailing = payload;
    },
    uploadRefused(state, { payload }: PhotoAction<{ reason: string }>) {
      const photo = state.records[payload.photoId];
      if (photo?.status !== 'queued') return;
      photo.status = 'refused';
      photo.reason = payload.reason;
    },
    reviewStateReceived(state, { payload }: PayloadAction<Photo>) {
      const photo = state.records[payload.id];
      if (!photo || photo.status === 'deleted') return;
      photo.status = payload.state;
      photo.reason = payload.rejectReason;
    },
    photoMarkedDeleted(state, { payload }: PhotoAction<{ mayBeOnServer: boolean }>) {
      const photo = state.records[payload.photoId];
      if (!photo) return;
      photo.status = 'deleted';
      // Without an owner, no account's outbox lists the deletion.
      if (!payload.mayBeOnServer) photo.ownerId = null;
    },
    photoRemoved(state, { payload: photoId }: PayloadAction<string>) {
      delete state.records[photoId];
    },
  },
});

export const {
  photosRestored,
  photoAdded,
  photoKeptAsDraft,
  photoDecorated,
  photoRendered,
  photoQueued,
  uploadFailingChanged,
  uploadRefused,
  reviewStateReceived,
  photoMarkedDeleted,
  photoRemoved,
} = photosSlice.actions;
