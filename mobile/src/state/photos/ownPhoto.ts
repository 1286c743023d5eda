import { reviewStateSchema } from '@glimmerlane/core/model/photo';
import { decorationSchema } from '@glimmerlane/core/photo/decoration';
import { z } from 'zod';

const photoStatusSchema = z.enum([
  // The record is stored, and the files may not be yet.
  'saving',
  'draft',
  'queued',
  // The server refused the upload for good. The photo can be edited and submitted again.
  'refused',
  ...reviewStateSchema.options,
  // Hidden, and kept until the files and the server's copy are gone.
  'deleted',
]);

const commonSchema = z.object({
  id: z.string(),
  trailId: z.string(),
  stopId: z.string(),
  /** Null for a photo taken while signed out, until an account agrees to send it. */
  ownerId: z.string().nullable(),
  createdAtMs: z.number(),
  width: z.number().positive(),
  height: z.number().positive(),
  status: photoStatusSchema,
  /** Why the photo is `rejected` or `refused`. */
  reason: z.string().nullable(),
});

/** Taken on this phone. Its paths are `FileStore` paths. */
const localPhotoSchema = commonSchema.extend({
  origin: z.literal('local'),
  walkId: z.string(),
  trailName: z.string(),
  stopName: z.string(),
  decoration: decorationSchema,
  originalPath: z.string(),
  thumbnailPath: z.string(),
  /** The export of the current `decoration`, if one has been made. */
  renderedPath: z.string().nullable(),
});
export type LocalPhoto = z.infer<typeof localPhotoSchema>;

/** Submitted by the same account from another phone. */
const remotePhotoSchema = commonSchema.extend({
  origin: z.literal('remote'),
  imageUrl: z.string(),
  thumbnailUrl: z.string(),
});
export type RemotePhoto = z.infer<typeof remotePhotoSchema>;

export const ownPhotoSchema = z.discriminatedUnion('origin', [localPhotoSchema, remotePhotoSchema]);
export type OwnPhoto = z.infer<typeof ownPhotoSchema>;

/** Where a photo is taken. */
export type PhotoPoint = Pick<
  LocalPhoto,
  'walkId' | 'trailId' | 'trailName' | 'stopId' | 'stopName'
>;

type EditablePhoto = LocalPhoto & { status: 'draft' | 'refused' };

export function isEditable(photo: OwnPhoto | undefined): photo is EditablePhoto {
  return photo?.origin === 'local' && (photo.status === 'draft' || photo.status === 'refused');
}

export function isUploaded({ status }: OwnPhoto): boolean {
  return reviewStateSchema.safeParse(status).success;
}
