import { selectUserId } from '../session/sessionSlice';
import type { AppThunk } from '../store';
import { photoQueued } from './photosSlice';

/** Queues an exported photo. If it has no owner, the signed-in account becomes its owner. */
export function submitPhoto(photoId: string): AppThunk {
  return (dispatch, getState) => {
    dispatch(photoQueued({ photoId, userId: selectUserId(getState()) }));
  };
}
