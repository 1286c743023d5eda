import { z } from 'zod';
import { guideSchema } from './guide';
import { claimCodeSchema, trailIdSchema, uuidSchema } from './ids';
import { LIMITS } from './limits';
import { createTextSchema } from './text';

export const claimInputSchema = z.object({
  trailId: trailIdSchema,
  packVersion: z.int32().min(1),
  guide: guideSchema,
  visitedStopIds: z.array(uuidSchema).max(LIMITS.maxStopCount),
  guess: createTextSchema(1, LIMITS.maxStopCount),
});
export type ClaimInput = z.infer<typeof claimInputSchema>;

export const redemptionInputSchema = z.object({ code: claimCodeSchema });

export interface Redemption {
  code: string;
  claimedAt: string;
  redeemedAt: string;
}
