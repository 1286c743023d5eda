import { claimInputSchema } from '@glimmerlane/core/model/claim';
import { createSlice } from '@reduxjs/toolkit';
import type { PayloadAction } from '@reduxjs/toolkit';
import { z } from 'zod';
import { walkDeleted } from '../walks/walksSlice';

export const localClaimSchema = z.discriminatedUnion('status', [
  z.object({ status: z.literal('queued'), input: claimInputSchema }),
  z.object({ status: z.literal('claimed'), code: z.string() }),
  z.object({ status: z.literal('refused'), message: z.string() }),
]);
export type LocalClaim = z.infer<typeof localClaimSchema>;

/** By walk id. */
type ClaimsState = Record<string, LocalClaim>;

const initialState: ClaimsState = {};

export const claimsSlice = createSlice({
  name: 'claims',
  initialState,
  reducers: {
    claimsRestored: (_claims, { payload }: PayloadAction<ClaimsState>) => payload,
    claimChanged(claims, { payload }: PayloadAction<{ walkId: string; claim: LocalClaim }>) {
      claims[payload.walkId] = payload.claim;
    },
  },
  extraReducers: builder =>
    builder.addCase(walkDeleted, (claims, { payload }) => {
      delete claims[payload.walkId];
    }),
  selectors: {
    selectClaim: (claims, walkId: string): LocalClaim | undefined => claims[walkId],
  },
});

export const { claimsRestored, claimChanged } = claimsSlice.actions;
export const { selectClaim } = claimsSlice.selectors;
