import { z } from 'zod';
import { trailIdSchema, uuidSchema } from './ids';
import { LIMITS } from './limits';
import { createTextSchema } from './text';

export const NO_FRAME_ID = 'none';

const artworkIdSchema = createTextSchema(1, 64);

/**
 * `id` names the artwork. `x` and `y` give its centre as fractions of the photo's width and height,
 * `scale` multiplies its default size, and `rotation` is in degrees clockwise.
 */
export const stickerSchema = z.object({
  id: artworkIdSchema,
  x: z.number(),
  y: z.number(),
  scale: z.number().positive(),
  rotation: z.number(),
});
export type Sticker = z.infer<typeof stickerSchema>;

/** The text fields of `POST /photos`. */
export const photoInputSchema = z.object({
  id: uuidSchema,
  trailId: trailIdSchema,
  stopId: uuidSchema,
  frameId: artworkIdSchema,
  stickers: z
    .array(stickerSchema)
    .max(LIMITS.maxStickerCount, `A photo can have at most ${LIMITS.maxStickerCount} stickers`),
});
export type PhotoInput = z.infer<typeof photoInputSchema>;

const jsonTextSchema = z.string().transform((text, context): unknown => {
  try {
    return JSON.parse(text);
  } catch {
    context.addIssue('This must be valid JSON');
    return z.NEVER;
  }
});

/** The same fields as a multipart form carries them. */
export const photoFormSchema = photoInputSchema.extend({
  frameId: artworkIdSchema.default(NO_FRAME_ID),
  stickers: jsonTextSchema.pipe(photoInputSchema.shape.stickers).default([]),
});

/** States on the server. A photo is `queued` only on the phone. */
export const reviewStateSchema = z.enum(['pending', 'approved', 'rejected']);
export type ReviewState = z.infer<typeof reviewStateSchema>;

export const photoListQuerySchema = z.object({
  state: reviewStateSchema.default('approved'),
  cursor: z
    .string()
    .regex(/^\d{1,18}$/)
    .optional(),
});

export const reviewInputSchema = z.object({
  decision: z.enum(['approve', 'reject']),
  reason: createTextSchema(0, LIMITS.maxRejectReasonLength).nullish(),
});
export type ReviewInput = z.infer<typeof reviewInputSchema>;

export interface Photo extends PhotoInput {
  state: ReviewState;
  rejectReason: string | null;
  width: number;
  height: number;
  imageUrl: string;
  thumbnailUrl: string;
  createdAt: string;
}

export interface PhotoPage {
  photos: Photo[];
  nextCursor: string | null;
}
