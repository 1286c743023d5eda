import { z } from 'zod';
import { latLngSchema, lineStringSchema, lngLatSchema } from './geometry';
import { guideLineSchema } from './guide';
import { trailIdSchema, uuidSchema } from './ids';
import { LIMITS } from './limits';
import { busyZoneSchema, routeStatisticsSchema } from './route';
import { draftStopSchema, stopSchema } from './stop';
import { createTextSchema } from './text';
import { trailKindSchema, votingStateSchema } from './trail';

function areUnique(values: unknown[]): boolean {
  return new Set(values).size === values.length;
}

/** The body of `PUT /trails/:id`. */
export const draftInputSchema = z.object({
  name: createTextSchema(LIMITS.minTrailNameLength, LIMITS.maxTrailNameLength),
  description: createTextSchema(0, LIMITS.maxDescriptionLength).default(''),
  kind: trailKindSchema,
  magicWord: createTextSchema(0, LIMITS.maxStopCount)
    .regex(/^(\p{L}\p{M}*)*$/u, 'Use letters only, with no spaces')
    .nullable()
    .default(null),
  treatText: createTextSchema(0, LIMITS.maxTreatTextLength).nullable().default(null),
  stops: z
    .array(stopSchema)
    .max(LIMITS.maxStopCount, `A trail can have at most ${LIMITS.maxStopCount} stops`)
    .refine(stops => areUnique(stops.map(stop => stop.id)), 'Each stop needs its own id')
    .refine(stops => areUnique(stops.map(stop => stop.order)), 'Each stop needs its own order'),
  centre: latLngSchema.nullish(),
  guideLines: z
    .array(guideLineSchema)
    .max(LIMITS.maxGuideLineCount)
    .refine(
      lines => areUnique(lines.map(line => `${line.guide}/${line.id}`)),
      'Each of a guide’s lines needs its own id',
    )
    .optional(),
  baseRevision: z.int().min(0).optional(),
});
export type DraftInput = z.infer<typeof draftInputSchema>;

export const trailStatusSchema = z.enum(['draft', 'published', 'archived']);
export type TrailStatus = z.infer<typeof trailStatusSchema>;

/** How a stop's pin relates to the generated route. */
export const stopSnapSchema = z.object({
  stopId: uuidSchema,
  streetLocation: latLngSchema,
  distanceToRouteM: z.number(),
  /** The radius before route generation widened it; null if it was not widened. */
  widenedFromRadiusM: z.int().nullable(),
});
export type StopSnap = z.infer<typeof stopSnapSchema>;

const publishJobSchema = z.object({
  state: z.enum(['building', 'succeeded', 'failed']),
  packVersion: z.int(),
  /** From 0 to 1. */
  progress: z.number(),
  failureMessage: z.string().nullable(),
});

/** The owner's working copy of a trail. */
export const trailDraftSchema = draftInputSchema.omit({ baseRevision: true }).extend({
  id: trailIdSchema,
  revision: z.int(),
  status: trailStatusSchema,
  votingState: votingStateSchema,
  /** The last version that went live; 0 before the first. */
  packVersion: z.int(),
  hasUnpublishedChanges: z.boolean(),
  hasStory: z.boolean(),
  centre: latLngSchema.nullable(),
  stops: z.array(draftStopSchema),
  routeGeometry: lineStringSchema.nullable(),
  lengthM: z.number(),
  routeStatistics: routeStatisticsSchema.nullable(),
  /** True when stops were moved, added, removed or reordered after the route was generated. */
  isRouteStale: z.boolean(),
  stopSnaps: z.array(stopSnapSchema),
  busyZones: z.array(busyZoneSchema),
  guideLines: z.array(guideLineSchema),
  publishJob: publishJobSchema.nullable(),
  updatedAt: z.string(),
});
export type TrailDraft = z.infer<typeof trailDraftSchema>;

/** A row of the organiser's own list. */
export const ownedTrailSchema = trailDraftSchema
  .pick({
    id: true,
    name: true,
    status: true,
    votingState: true,
    hasUnpublishedChanges: true,
    lengthM: true,
    updatedAt: true,
  })
  .extend({
    routeOutline: z.array(lngLatSchema),
    stopCount: z.int(),
    pendingPhotoCount: z.int(),
  });
export type OwnedTrail = z.infer<typeof ownedTrailSchema>;
