import type { Vote, VoteResults, VotingAction } from '@glimmerlane/core/model/vote';
import { serverApi } from './serverApi';

export const {
  useGetVoteResultsQuery,
  useListOwnVotesQuery,
  useCastVoteMutation,
  useSetVotingMutation,
} = serverApi.injectEndpoints({
  endpoints: build => ({
    getVoteResults: build.query<VoteResults, string>({
      query: trailId => api => api.getVoteResults(trailId),
      providesTags: (_results, _error, trailId) => [{ type: 'VoteResults', id: trailId }],
    }),
    listOwnVotes: build.query<{ votes: Vote[] }, void>({
      query: () => api => api.listOwnVotes(),
      providesTags: ['OwnVotes'],
    }),
    castVote: build.mutation<Vote, Vote>({
      query: vote => api => api.castVote(vote),
      // A refusal usually means that the trail's voting state has changed.
      invalidatesTags: (_vote, error, { trailId }) => [
        error ? { type: 'Trail', id: trailId } : 'OwnVotes',
      ],
    }),
    setVoting: build.mutation<VoteResults, { trailId: string; action: VotingAction }>({
      query:
        ({ trailId, action }) =>
        api =>
          api.setVoting(trailId, action),
      invalidatesTags: (_results, _error, { trailId }) => [
        { type: 'VoteResults', id: trailId },
        { type: 'Trail', id: trailId },
        'OwnedTrails',
        'TrailList',
      ],
    }),
  }),
});
