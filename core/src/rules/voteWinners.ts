import type { VoteResults } from '../model/vote';

/** The stops with the most votes: several after a tie, none if nobody voted. */
export function findWinners(counts: VoteResults['counts']): VoteResults['counts'] {
  const mostVotes = Math.max(1, ...counts.map(count => count.votes));
  return counts.filter(count => count.votes === mostVotes);
}
