import { expect, test } from 'vitest';
import { expectRefusal } from '../../support/expectRefusal';
import { createUuid } from '../../support/samplePack';
import { createPublishedTrail } from '../../support/testClient';
import type { ContractContext } from '../ContractContext';

export function describeVotes({ visitor, walker, organiser }: ContractContext) {
  const stopId = createUuid(1);

  async function createOpenTrail() {
    const { id } = await createPublishedTrail(organiser);
    await organiser.setVoting(id, 'open');
    return id;
  }

  test('a vote before voting opens is refused', async () => {
    const { id: trailId } = await createPublishedTrail(organiser);

    await expectRefusal(walker.castVote({ trailId, stopId }), 'voting_not_open');
  });

  test('a vote after voting closes is refused', async () => {
    const trailId = await createOpenTrail();
    await organiser.setVoting(trailId, 'close');

    await expectRefusal(walker.castVote({ trailId, stopId }), 'voting_not_open', 'closed');
  });

  test('walkers see that voting has opened without a republish', async () => {
    const { id, bounds, votingState } = await visitor.getTrail(await createOpenTrail());

    const { trails } = await visitor.listTrails(bounds);
    expect(votingState).toBe('open');
    expect(trails).toContainEqual(expect.objectContaining({ id, votingState }));
  });

  test('a second vote replaces the first', async () => {
    const trailId = await createOpenTrail();
    await walker.castVote({ trailId, stopId });

    const vote = await walker.castVote({ trailId, stopId: createUuid(3) });

    const { counts } = await organiser.getVoteResults(trailId);
    expect(counts.map(count => count.votes)).toEqual([0, 0, 1]);
    expect((await walker.listOwnVotes()).votes).toContainEqual(vote);
  });

  test('a stop that is not on the trail is refused', async () => {
    const trailId = await createOpenTrail();

    await expectRefusal(walker.castVote({ trailId, stopId: createUuid(4) }), 'invalid_stop');
  });

  test('counts are private while voting is open', async () => {
    await expectRefusal(walker.getVoteResults(await createOpenTrail()), 'forbidden');
  });

  test('counts are public once voting closes', async () => {
    const trailId = await createOpenTrail();
    await walker.castVote({ trailId, stopId });

    await organiser.setVoting(trailId, 'close');

    const { counts } = await visitor.getVoteResults(trailId);
    expect(counts[0]).toEqual({ stopId, stopName: 'House 1', votes: 1 });
  });
}
