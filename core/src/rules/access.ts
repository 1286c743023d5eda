import type { TrailStatus } from '../model/draft';
import type { VotingState } from '../model/trail';
import { createRefusal } from './refusals';

/** The state of a trail that decides who may do what with it. */
export interface TrailAccess {
  id: string;
  ownerId: string | null;
  status: TrailStatus;
  votingState: VotingState;
  packVersion: number;
}

export function assertSignedIn(userId: string | null): asserts userId is string {
  if (userId === null) throw createRefusal('signedOut');
}

export function assertPublished(trail: TrailAccess | undefined): asserts trail {
  if (trail?.status !== 'published') throw createRefusal('trailNotFound');
}

export function assertOwner(trail: TrailAccess | undefined, userId: string | null): asserts trail {
  assertSignedIn(userId);
  if (trail === undefined || trail.status === 'archived') throw createRefusal('trailNotFound');
  if (trail.ownerId !== userId) throw createRefusal('notOwner');
}

export function isOwner(trail: TrailAccess | undefined, userId: string | null): boolean {
  return userId !== null && trail?.ownerId === userId && trail.status !== 'archived';
}
