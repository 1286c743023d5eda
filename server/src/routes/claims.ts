import { randomBytes } from 'node:crypto';
import { claimInputSchema, redemptionInputSchema } from '@glimmerlane/core/model/claim';
import { CLAIM_CODE_LENGTH, encodeCode, uuidSchema } from '@glimmerlane/core/model/ids';
import { assertPublished } from '@glimmerlane/core/rules/access';
import { createClaimError, findClaimRefusal } from '@glimmerlane/core/rules/claiming';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import { createRefusal } from '@glimmerlane/core/rules/refusals';
import { Router } from 'express';
import { runInTransaction } from '../database/pool';
import type { Queryable } from '../database/pool';
import { findUserId, requireTrailOwner } from '../middleware/authorization';
import { findClaimCode, hasClaim, insertClaim, redeemClaim, saveWalk } from '../queries/claims';
import { findTrailAccess } from '../queries/trails';
import type { Services } from '../services';

/** The walk's existing code, or a new one that is unique on the trail. The walk must be locked. */
async function issueClaimCode(db: Queryable, walkId: string, trailId: string): Promise<string> {
  let code = await findClaimCode(db, walkId, trailId);
  while (code === undefined) {
    code = await insertClaim(db, walkId, trailId, encodeCode(randomBytes(CLAIM_CODE_LENGTH)));
  }
  return code;
}

export function createClaimsRouter(services: Services): Router {
  const { pool, packCache, rateLimiter } = services;
  const router = Router();

  router.post('/walks/:id/claim', async (request, response) => {
    const walkId = parseInput(uuidSchema, request.params.id);
    const claim = parseInput(claimInputSchema, request.body);
    await rateLimiter.consume('claim', request, walkId);
    await rateLimiter.assertAllowed('refusedClaim', request, walkId);

    // A walk whose reply was lost still gets its code after the trail is unpublished.
    if ((await findClaimCode(pool, walkId, claim.trailId)) === undefined) {
      assertPublished(await findTrailAccess(pool, claim.trailId));
    }
    const { manifest } = await packCache.getPack(claim.trailId, claim.packVersion);
    const refusal = findClaimRefusal(manifest, claim);
    if (refusal !== null) {
      await rateLimiter.consume('refusedClaim', request, walkId);
      throw createClaimError(refusal);
    }

    const userId = await findUserId(services, request);
    const code = await runInTransaction(pool, async client => {
      if (!(await saveWalk(client, walkId, userId, claim))) throw createRefusal('walkIdTaken');
      return issueClaimCode(client, walkId, claim.trailId);
    });
    response.json({ code });
  });

  router.post('/trails/:id/redemptions', async (request, response) => {
    const { trailId } = await requireTrailOwner(services, request);
    const { code } = parseInput(redemptionInputSchema, request.body);
    const redemption = await redeemClaim(pool, trailId, code);
    if (!redemption) {
      const isKnownCode = await hasClaim(pool, trailId, code);
      throw createRefusal(isKnownCode ? 'alreadyRedeemed' : 'claimNotFound');
    }
    response.json(redemption);
  });

  return router;
}
