import type { Photo, ReviewInput, ReviewState } from '../model/photo';
import { assertOwner, assertPublished, isOwner } from './access';
import type { TrailAccess } from './access';
import { createRefusal } from './refusals';

export function assertCanSubmitPhoto(trail: TrailAccess | undefined, isPhotoPoint: boolean): void {
  assertPublished(trail);
  if (!isPhotoPoint) throw createRefusal('notPhotoPoint');
}

/** An upload may repeat a photo's id only as a retry by the same account. */
export function assertSameUploader(uploaderId: string, userId: string): void {
  if (uploaderId !== userId) throw createRefusal('photoIdTaken');
}

export function canViewPhoto(
  { userId: uploaderId, photo }: { userId: string; photo: Pick<Photo, 'state'> },
  trail: TrailAccess | undefined,
  viewerId: string | null,
): boolean {
  if (uploaderId === viewerId) return true;
  if (photo.state === 'rejected') return false;
  return isOwner(trail, viewerId) || (photo.state === 'approved' && trail?.status === 'published');
}

/** Approved photos are public while the trail is published; the other lists are its owner's. */
export function assertCanListPhotos(
  trail: TrailAccess | undefined,
  userId: string | null,
  state: ReviewState,
): asserts trail {
  if (state === 'approved' && !isOwner(trail, userId)) assertPublished(trail);
  else assertOwner(trail, userId);
}

export function toReview({ decision, reason }: ReviewInput): Pick<Photo, 'state' | 'rejectReason'> {
  return decision === 'approve'
    ? { state: 'approved', rejectReason: null }
    : { state: 'rejected', rejectReason: reason || null };
}
