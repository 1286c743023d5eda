import { findWinners } from '@glimmerlane/core/rules/voteWinners';
import { expect, test } from 'vitest';

test.each([
  { votes: [1, 3, 2], expectedIndexes: [1] },
  { votes: [2, 0, 2], expectedIndexes: [0, 2] },
  { votes: [0, 0, 0], expectedIndexes: [] },
])('the winners of $votes are at $expectedIndexes', ({ votes, expectedIndexes }) => {
  const counts = votes.map((voteCount, index) => ({
    stopId: String(index),
    stopName: '',
    votes: voteCount,
  }));

  expect(findWinners(counts)).toEqual(expectedIndexes.map(index => counts[index]));
});
