import type { VotingState } from '../model/trail';
import type { VotingAction } from '../model/vote';
import { assertOwner, assertPublished } from './access';
import type { TrailAccess } from './access';
import { createRefusal } from './refusals';

export function assertCanVote(trail: TrailAccess | undefined, isStopOnTrail: boolean): void {
  assertPublished(trail);
  if (trail.votingState === 'notStarted') throw createRefusal('votingNotStarted');
  if (trail.votingState === 'closed') throw createRefusal('votingClosed');
  if (!isStopOnTrail) throw createRefusal('stopNotOnTrail');
}

/** Counts are the owner's alone until voting closes. */
export function assertCanReadVotes(
  trail: TrailAccess | undefined,
  userId: string | null,
): asserts trail {
  if (trail?.status !== 'published' || trail.votingState !== 'closed') assertOwner(trail, userId);
}

/** Closed voting can be reopened; its votes are kept. */
export function getVotingStateAfter(action: VotingAction): VotingState {
  return action === 'open' ? 'open' : 'closed';
}
