import { z } from 'zod';
import { guideSchema } from './guide';
import { trailIdSchema, uuidSchema } from './ids';

export const walkSchema = z.object({
  id: uuidSchema,
  userId: z.string().nullable(),
  trailId: trailIdSchema,
  guide: guideSchema,
  state: z.enum(['notStarted', 'active', 'paused', 'finished', 'left']),
  packVersion: z.int(),
  visitedStopIds: z.array(z.string()),
  lettersFound: z.array(z.int()),
  startedAt: z.iso.datetime(),
  lastPositionAt: z.iso.datetime().nullable(),
  finishedAt: z.iso.datetime().nullable(),
  manualMode: z.boolean(),
});
export type Walk = z.infer<typeof walkSchema>;
