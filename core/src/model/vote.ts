import { z } from 'zod';
import { uuidSchema } from './ids';
import type { VotingState } from './trail';

export const voteInputSchema = z.object({ stopId: uuidSchema });

export const votingInputSchema = z.object({ action: z.enum(['open', 'close']) });
export type VotingAction = z.infer<typeof votingInputSchema>['action'];

export interface Vote {
  trailId: string;
  stopId: string;
}

export interface VoteResults {
  votingState: VotingState;
  /** One entry for each stop of the last published version, in stop order. */
  counts: { stopId: string; stopName: string; votes: number }[];
}
