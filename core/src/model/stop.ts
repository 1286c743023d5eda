import { z } from 'zod';
import { latLngSchema, polygonSchema } from './geometry';
import { uuidSchema } from './ids';
import { LIMITS } from './limits';
import { createTextSchema } from './text';

const RADIUS_MESSAGE = `Choose a radius from ${LIMITS.minRadiusM} to ${LIMITS.maxRadiusM} m`;

/** A stop as its organiser enters it. `order` starts at 1 and `letterIndex` at 0. */
export const stopSchema = z.object({
  id: uuidSchema,
  order: z.int().min(1),
  name: createTextSchema(1, LIMITS.maxStopNameLength),
  location: latLngSchema,
  radiusM: z
    .int()
    .min(LIMITS.minRadiusM, RADIUS_MESSAGE)
    .max(LIMITS.maxRadiusM, RADIUS_MESSAGE)
    .default(LIMITS.defaultRadiusM),
  lookFor: createTextSchema(0, LIMITS.maxLookForLength).default(''),
  about: createTextSchema(0, LIMITS.maxAboutLength).default(''),
  isPhotoPoint: z.boolean().default(false),
  letterIndex: z.int().min(0).lt(LIMITS.maxStopCount).nullable().default(null),
  chapterText: createTextSchema(0, LIMITS.maxChapterLength).nullable().default(null),
});
export type Stop = z.infer<typeof stopSchema>;

/** `atRouteM` is null until a route through this stop has been generated. */
export const draftStopSchema = stopSchema.extend({ atRouteM: z.number().nullable() });

export const packStopSchema = stopSchema.extend({
  atRouteM: z.number(),
  buildingOutline: polygonSchema.nullable(),
});
export type PackStop = z.infer<typeof packStopSchema>;

/** The word and the chapters travel only in the pack and the owner's draft. */
export const publicStopSchema = packStopSchema.omit({ letterIndex: true, chapterText: true });
export type PublicStop = z.infer<typeof publicStopSchema>;
