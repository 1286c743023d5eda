import { z } from 'zod';
import { boundsSchema, latLngSchema, lineStringSchema, lngLatSchema } from './geometry';
import type { Bounds, LatLng } from './geometry';
import { trailIdSchema } from './ids';
import { busyZoneSchema, routeStatisticsSchema } from './route';
import { publicStopSchema } from './stop';
import { createTextSchema } from './text';

export const TRAIL_KINDS = ['organiser', 'household', 'business'] as const;
export const trailKindSchema = z.enum(TRAIL_KINDS);

export const votingStateSchema = z.enum(['notStarted', 'open', 'closed']);
export type VotingState = z.infer<typeof votingStateSchema>;

/** A published trail as a list row or a pin. */
export const trailSummarySchema = z.object({
  id: trailIdSchema,
  name: z.string(),
  kind: trailKindSchema,
  centre: latLngSchema,
  /** The route simplified to at most 40 points. */
  routeOutline: z.array(lngLatSchema),
  stopCount: z.int(),
  lengthM: z.number(),
  hasStory: z.boolean(),
  /** 0 when the trail has no magic word. */
  wordLength: z.int(),
  votingState: votingStateSchema,
  packVersion: z.int(),
});
export type TrailSummary = z.infer<typeof trailSummarySchema>;

/** The last published version of a trail, as anyone may read it. */
export const trailDetailSchema = trailSummarySchema.extend({
  status: z.literal('published'),
  description: z.string(),
  treatText: z.string().nullable(),
  bounds: boundsSchema,
  routeGeometry: lineStringSchema,
  routeStatistics: routeStatisticsSchema,
  busyZones: z.array(busyZoneSchema),
  stops: z.array(publicStopSchema),
  updatedAt: z.string(),
});
export type TrailDetail = z.infer<typeof trailDetailSchema>;

/** Without `version`, the owner gets the draft and everyone else the published version. */
export const trailQuerySchema = z.object({ version: z.enum(['draft', 'published']).optional() });

export const listingQuerySchema = z.object({
  bbox: z
    .string('Give the map area as west,south,east,north')
    .transform(text => text.split(',').map(part => (part.trim() === '' ? NaN : Number(part))))
    .pipe(boundsSchema)
    .refine(([, south, , north]) => south <= north, 'South must not be above north'),
});

const MAX_SEARCH_TEXT_LENGTH = 100;

export const searchQuerySchema = z.object({ q: createTextSchema(1, MAX_SEARCH_TEXT_LENGTH) });

export interface TrailList {
  trails: TrailSummary[];
  /** True when the box holds more trails than one reply carries. */
  isTruncated: boolean;
}

/** A named settlement or street in the imported map. */
export interface Place {
  name: string;
  kind: 'settlement' | 'street';
  /** The nearest settlement, which tells equal street names apart. */
  locality: string | null;
  centre: LatLng;
}

export interface SearchResults {
  trails: TrailSummary[];
  places: Place[];
}

/** Where a map opens before the user has moved it. */
export interface Coverage {
  trailBounds: Bounds | null;
  mapBounds: Bounds | null;
}
