import { voteInputSchema, votingInputSchema } from '@glimmerlane/core/model/vote';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import {
  assertCanReadVotes,
  assertCanVote,
  getVotingStateAfter,
} from '@glimmerlane/core/rules/voting';
import { Router } from 'express';
import { getPack } from './memoryState';
import type { MemoryState, MemoryTrail } from './memoryState';

export function createVotesRouter(state: MemoryState) {
  const router = Router();

  function countVotes(trail: MemoryTrail) {
    const votedStopIds = [...state.users.values()].map(user => user.votes.get(trail.id));
    const counts = (trail.packs.get(trail.packVersion)?.stops ?? []).map(stop => ({
      stopId: stop.id,
      stopName: stop.name,
      votes: votedStopIds.filter(stopId => stopId === stop.id).length,
    }));
    return { votingState: trail.votingState, counts };
  }

  router.get('/me/votes', (request, response) => {
    const { votes } = state.requireUser(request);
    response.json({ votes: [...votes].map(([trailId, stopId]) => ({ trailId, stopId })) });
  });

  router.put('/trails/:id/vote', (request, response) => {
    const user = state.requireUser(request);
    const trail = state.requirePublishedTrail(request);
    const { stopId } = parseInput(voteInputSchema, request.body);
    const isStopOnTrail = getPack(trail).stops.some(stop => stop.id === stopId);
    assertCanVote(trail, isStopOnTrail);
    user.votes.set(trail.id, stopId);
    response.json({ trailId: trail.id, stopId });
  });

  router.post('/trails/:id/voting', (request, response) => {
    const trail = state.requireOwnedTrail(request);
    trail.votingState = getVotingStateAfter(parseInput(votingInputSchema, request.body).action);
    response.json(countVotes(trail));
  });

  router.get('/trails/:id/votes', (request, response) => {
    const trail = state.findTrail(request);
    assertCanReadVotes(trail, state.findUserId(request));
    response.json(countVotes(trail));
  });

  return router;
}
