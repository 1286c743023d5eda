import { randomBytes } from 'node:crypto';
import { claimInputSchema, redemptionInputSchema } from '@glimmerlane/core/model/claim';
import { CLAIM_CODE_LENGTH, encodeCode, uuidSchema } from '@glimmerlane/core/model/ids';
import { assertPublished } from '@glimmerlane/core/rules/access';
import { createClaimError, findClaimRefusal } from '@glimmerlane/core/rules/claiming';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import { createRefusal } from '@glimmerlane/core/rules/refusals';
import { Router } from 'express';
import { getPack } from './memoryState';
import type { MemoryState } from './memoryState';

export function createClaimsRouter(state: MemoryState) {
  const router = Router();

  router.post('/walks/:id/claim', (request, response) => {
    const walkId = parseInput(uuidSchema, request.params.id);
    const input = parseInput(claimInputSchema, request.body);
    const trail = state.trails.get(input.trailId);
    if (!trail || state.claims.get(walkId)?.trailId !== trail.id) assertPublished(trail);
    const refusal = findClaimRefusal(getPack(trail, input.packVersion), input);
    if (refusal !== null) throw createClaimError(refusal);

    const claim = state.claims.get(walkId) ?? {
      userId: state.findUserId(request),
      trailId: trail.id,
      code: encodeCode(randomBytes(CLAIM_CODE_LENGTH)),
      claimedAt: new Date().toISOString(),
      redeemedAt: null,
    };
    if (claim.trailId !== trail.id) throw createRefusal('walkIdTaken');
    state.claims.set(walkId, claim);
    response.json({ code: claim.code });
  });

  router.post('/trails/:id/redemptions', (request, response) => {
    const trail = state.requireOwnedTrail(request);
    const { code } = parseInput(redemptionInputSchema, request.body);
    const claim = [...state.claims.values()].find(
      candidate => candidate.trailId === trail.id && candidate.code === code,
    );
    if (!claim) throw createRefusal('claimNotFound');
    if (claim.redeemedAt !== null) throw createRefusal('alreadyRedeemed');
    claim.redeemedAt = new Date().toISOString();
    response.json({ code, claimedAt: claim.claimedAt, redeemedAt: claim.redeemedAt });
  });

  return router;
}
