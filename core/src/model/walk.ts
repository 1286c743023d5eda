import { z } from 'zod';
import { guideSchema } from './guide';
import { trailIdSchema, uuidSchema } from './ids';

/** What the walk engine needs to continue after a restart. It holds no coordinate. */
const walkProgressSchema = z.object({
  /** In the order that they were ticked. */
  visitedStopIds: z.array(z.string()),
  spokenLineIds: z.array(z.string()),
  /** Distance along the route; null until the family has been located on it. */
  progressM: z.number().nullable(),
  /** Distance walked so far. */
  distanceM: z.number(),
  /** Epoch milliseconds of the last hold-hands reminder. */
  lastReminderAtMs: z.number().nullable(),
});
export type WalkProgress = z.infer<typeof walkProgressSchema>;

export const walkSchema = walkProgressSchema.extend({
  id: uuidSchema,
  userId: z.string().nullable(),
  trailId: trailIdSchema,
  guide: guideSchema,
  state: z.enum(['notStarted', 'active', 'paused', 'finished', 'left']),
  packVersion: z.int(),
  lettersFound: z.array(z.int()),
  /** Ticked stops whose Stop Arrived page has not been acknowledged, in route order. */
  unseenStopIds: z.array(z.string()),
  readChapterStopIds: z.array(z.string()),
  /** Time spent in the `active` state. */
  activeMs: z.number(),
  startedAt: z.iso.datetime(),
  lastPositionAt: z.iso.datetime().nullable(),
  finishedAt: z.iso.datetime().nullable(),
  manualMode: z.boolean(),
});
export type Walk = z.infer<typeof walkSchema>;
