import { voteInputSchema, votingInputSchema } from '@glimmerlane/core/model/vote';
import type { Vote, VoteResults } from '@glimmerlane/core/model/vote';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import {
  assertCanReadVotes,
  assertCanVote,
  getVotingStateAfter,
} from '@glimmerlane/core/rules/voting';
import { Router } from 'express';
import { runInTransaction } from '../database/pool';
import {
  findRequestedTrail,
  findUserId,
  requirePublishedTrail,
  requireTrailOwner,
  requireUserId,
} from '../middleware/authorization';
import { isStopInPack } from '../queries/packs';
import { findTrailAccess, updateVotingState } from '../queries/trails';
import { countVotes, listUserVotes, saveVote } from '../queries/votes';
import type { Services } from '../services';

export function createVotesRouter(services: Services): Router {
  const { pool } = services;
  const router = Router();

  router.get('/me/votes', async (request, response) => {
    response.json({ votes: await listUserVotes(pool, await requireUserId(services, request)) });
  });

  router.put('/trails/:id/vote', async (request, response) => {
    const userId = await requireUserId(services, request);
    const trail = await requirePublishedTrail(services, request);
    const vote: Vote = { trailId: trail.id, ...parseInput(voteInputSchema, request.body) };
    const isStopOnTrail = await isStopInPack(pool, trail.id, trail.packVersion, vote.stopId);
    await runInTransaction(pool, async client => {
      // The shared lock makes closing wait for votes in progress, so its counts are final.
      assertCanVote(await findTrailAccess(client, trail.id, 'FOR SHARE'), isStopOnTrail);
      await saveVote(client, userId, vote);
    });
    response.json(vote);
  });

  router.post('/trails/:id/voting', async (request, response) => {
    const { trailId } = await requireTrailOwner(services, request);
    const votingState = getVotingStateAfter(parseInput(votingInputSchema, request.body).action);
    await runInTransaction(pool, client => updateVotingState(client, trailId, votingState));
    response.json({ votingState, counts: await countVotes(pool, trailId) } satisfies VoteResults);
  });

  router.get('/trails/:id/votes', async (request, response) => {
    const trail = await findRequestedTrail(services, request);
    assertCanReadVotes(trail, await findUserId(services, request));
    const counts = await countVotes(pool, trail.id);
    response.json({ votingState: trail.votingState, counts } satisfies VoteResults);
  });

  return router;
}
