import type { Photo, PhotoInput, PhotoPage, ReviewState } from '@glimmerlane/core/model/photo';
import type { Queryable } from '../database/pool';
import type { StoredImage } from '../media/photoFiles';

export const PHOTO_PAGE_SIZE = 60;

/** The fields of a `Photo`. They include no user id, so they are safe in public replies. */
const PHOTO_COLUMNS = `id, trail_id AS "trailId", stop_id AS "stopId", frame_id AS "frameId",
  stickers, state, reject_reason AS "rejectReason", width, height, created_at AS "createdAt",
  '/photos/' || id || '/image' AS "imageUrl", '/photos/' || id || '/thumbnail' AS "thumbnailUrl"`;

export interface PhotoRecord {
  photo: Photo;
  userId: string;
  renderedKey: string;
}

export async function findPhoto(db: Queryable, photoId: string): Promise<PhotoRecord | undefined> {
  const { rows } = await db.query(
    `SELECT ${PHOTO_COLUMNS}, user_id AS "userId", rendered_key AS "renderedKey"
     FROM photos WHERE id = $1`,
    [photoId],
  );
  if (rows.length === 0) return undefined;
  const { userId, renderedKey, ...photo } = rows[0];
  return { photo, userId, renderedKey };
}

/** Undefined if a photo with this id exists. */
export async function insertPhoto(
  db: Queryable,
  userId: string,
  { id, trailId, stopId, frameId, stickers }: PhotoInput,
  { renderedKey, width, height }: StoredImage,
): Promise<Photo | undefined> {
  const { rows } = await db.query(
    `INSERT INTO photos
       (id, user_id, trail_id, stop_id, frame_id, stickers, rendered_key, width, height)
     VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9)
     ON CONFLICT (id) DO NOTHING RETURNING ${PHOTO_COLUMNS}`,
    [id, userId, trailId, stopId, frameId, JSON.stringify(stickers), renderedKey, width, height],
  );
  return rows[0];
}

/** Undefined if the photo has been deleted, or if this would approve a rejected one. */
export async function updateReview(
  db: Queryable,
  photoId: string,
  { state, rejectReason }: Pick<Photo, 'state' | 'rejectReason'>,
): Promise<Photo | undefined> {
  const { rows } = await db.query(
    `UPDATE photos SET state = $2, reject_reason = $3
     WHERE id = $1 AND (state <> 'rejected' OR $2 = 'rejected')
     RETURNING ${PHOTO_COLUMNS}`,
    [photoId, state, rejectReason],
  );
  return rows[0];
}

export async function deletePhoto(db: Queryable, photoId: string): Promise<void> {
  await db.query('DELETE FROM photos WHERE id = $1', [photoId]);
}

export async function listRenderedKeys(db: Queryable, userId: string): Promise<string[]> {
  const { rows } = await db.query('SELECT rendered_key FROM photos WHERE user_id = $1', [userId]);
  return rows.map(row => row.rendered_key);
}

function toPhotoPage(rows: (Photo & { cursor: string })[]): PhotoPage {
  return {
    photos: rows.slice(0, PHOTO_PAGE_SIZE).map(({ cursor, ...photo }) => photo),
    nextCursor: rows.length > PHOTO_PAGE_SIZE ? rows[PHOTO_PAGE_SIZE - 1].cursor : null,
  };
}

/** Newest first. */
export async function listUserPhotos(
  db: Queryable,
  userId: string,
  cursor: string | undefined,
): Promise<PhotoPage> {
  const { rows } = await db.query(
    `SELECT ${PHOTO_COLUMNS}, sequence_number AS cursor FROM photos
     WHERE user_id = $1 AND ($2::bigint IS NULL OR sequence_number < $2)
     ORDER BY sequence_number DESC LIMIT $3`,
    [userId, cursor, PHOTO_PAGE_SIZE + 1],
  );
  return toPhotoPage(rows);
}

/** Pending photos are listed oldest first, others newest first. Rejected ones are the viewer's own. */
export async function listTrailPhotos(
  db: Queryable,
  trailId: string,
  viewerId: string | null,
  { state, cursor }: { state: ReviewState; cursor?: string },
): Promise<PhotoPage> {
  const [comparison, direction] = state === 'pending' ? ['>', 'ASC'] : ['<', 'DESC'];
  const { rows } = await db.query(
    `SELECT ${PHOTO_COLUMNS}, sequence_number AS cursor FROM photos
     WHERE trail_id = $1 AND state = $2 AND (state <> 'rejected' OR user_id = $3)
       AND ($4::bigint IS NULL OR sequence_number ${comparison} $4)
     ORDER BY sequence_number ${direction} LIMIT $5`,
    [trailId, state, viewerId, cursor, PHOTO_PAGE_SIZE + 1],
  );
  return toPhotoPage(rows);
}
