import { hash } from 'node:crypto';
import { draftInputSchema } from '@glimmerlane/core/model/draft';
import { trailIdSchema } from '@glimmerlane/core/model/ids';
import { assertOwner } from '@glimmerlane/core/rules/access';
import { applyDraftInput, applyPlannedRoute } from '@glimmerlane/core/rules/drafting';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import { Router } from 'express';
import { runInTransaction } from '../database/pool';
import { planTrailRoute } from '../maps/planTrailRoute';
import { requireTrailOwner, requireUserId } from '../middleware/authorization';
import { getDraft, getStoredDraft, isLatestInput, saveDraftDocument } from '../queries/drafts';
import { findTrailAccess, insertTrail, lockTrail } from '../queries/trails';
import { promoteToOrganiser } from '../queries/users';
import type { Services } from '../services';

export function createDraftsRouter(services: Services): Router {
  const { pool, rateLimiter } = services;
  const router = Router();

  router.put('/trails/:id', async (request, response) => {
    const userId = await requireUserId(services, request);
    const trailId = parseInput(trailIdSchema, request.params.id);
    const input = parseInput(draftInputSchema, request.body);
    if (!(await findTrailAccess(pool, trailId)))
      await rateLimiter.consume('newTrail', request, userId);
    // A client that lost a reply repeats its save, with a baseRevision that is stale by then.
    const inputHash =
      input.baseRevision === undefined ? null : hash('sha256', JSON.stringify(input));
    const draft = await runInTransaction(pool, async client => {
      const isNewTrail = await insertTrail(client, trailId, userId, input);
      assertOwner(await lockTrail(client, trailId), userId);
      if (isNewTrail) await promoteToOrganiser(client, userId);
      if (await isLatestInput(client, trailId, inputHash)) return getDraft(client, trailId);

      const stored = isNewTrail ? null : await getStoredDraft(client, trailId);
      const document = applyDraftInput(stored, input);
      await saveDraftDocument(client, trailId, document, stored?.document, inputHash);
      return getDraft(client, trailId);
    });
    response.json(draft);
  });

  router.post('/trails/:id/route', async (request, response) => {
    const { trailId, userId } = await requireTrailOwner(services, request);
    await rateLimiter.consume('routing', request, userId);
    const draft = await runInTransaction(pool, async client => {
      assertOwner(await lockTrail(client, trailId), userId);
      const { document } = await getStoredDraft(client, trailId);
      const plan = await planTrailRoute(client, document.stops);
      await saveDraftDocument(client, trailId, applyPlannedRoute(document, plan), document);
      return getDraft(client, trailId);
    });
    response.json(draft);
  });

  return router;
}
