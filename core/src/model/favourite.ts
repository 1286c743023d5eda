import { z } from 'zod';
import { trailIdSchema, uuidSchema } from './ids';

export const MAX_FAVOURITE_CHANGE_COUNT = 1000;

/** For each stop the latest `changedAt` wins, so removals sync as well as additions. */
export const favouriteChangeSchema = z.object({
  trailId: trailIdSchema,
  stopId: uuidSchema,
  isFavourite: z.boolean(),
  changedAt: z.iso.datetime(),
});
export type FavouriteChange = z.infer<typeof favouriteChangeSchema>;

export const favouriteSyncInputSchema = z.object({
  changes: z.array(favouriteChangeSchema).max(MAX_FAVOURITE_CHANGE_COUNT),
});

/** Carries the names so that a phone without the trail's pack can list it. */
export interface Favourite {
  trailId: string;
  trailName: string;
  stopId: string;
  stopName: string;
  createdAt: string;
}
