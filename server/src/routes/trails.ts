import { trailQuerySchema } from '@glimmerlane/core/model/trail';
import { assertOwner, assertPublished, isOwner } from '@glimmerlane/core/rules/access';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import { assertPublishable, toTrailDetail } from '@glimmerlane/core/rules/publishing';
import { Router } from 'express';
import { runInTransaction } from '../database/pool';
import {
  findRequestedTrail,
  findUserId,
  requireTrailOwner,
  requireUserId,
} from '../middleware/authorization';
import { getDraft } from '../queries/drafts';
import { replacePublishJob } from '../queries/publishJobs';
import { listOwnedTrails, lockTrail, withdrawTrails } from '../queries/trails';
import type { Services } from '../services';

export function createTrailsRouter(services: Services): Router {
  const { pool, packCache, publishQueue, rateLimiter } = services;
  const router = Router();

  router.get('/me/trails', async (request, response) => {
    response.json({ trails: await listOwnedTrails(pool, await requireUserId(services, request)) });
  });

  router.get('/trails/:id', async (request, response) => {
    const { version } = parseInput(trailQuerySchema, request.query);
    const trail = await findRequestedTrail(services, request);
    const userId = version === 'published' ? null : await findUserId(services, request);
    if (version === 'draft' || isOwner(trail, userId)) {
      assertOwner(trail, userId);
      response.json(await getDraft(pool, trail.id));
      return;
    }
    assertPublished(trail);
    const { manifest } = await packCache.getPack(trail.id, trail.packVersion);
    response.json(toTrailDetail(manifest, trail.votingState));
  });

  router.post('/trails/:id/publish', async (request, response) => {
    const { trailId, userId } = await requireTrailOwner(services, request);
    await rateLimiter.consume('publish', request, userId);
    const { jobId, draft } = await runInTransaction(pool, async client => {
      assertOwner(await lockTrail(client, trailId), userId);
      const snapshot = await getDraft(client, trailId);
      assertPublishable(snapshot);
      return {
        jobId: await replacePublishJob(client, snapshot),
        draft: await getDraft(client, trailId),
      };
    });
    await publishQueue.enqueueJob(jobId);
    response.status(202).json(draft);
  });

  router.post('/trails/:id/unpublish', async (request, response) => {
    const { trailId, userId } = await requireTrailOwner(services, request);
    await runInTransaction(pool, async client => {
      assertOwner(await lockTrail(client, trailId), userId);
      await withdrawTrails(client, [trailId], 'draft');
    });
    response.json(await getDraft(pool, trailId));
  });

  router.delete('/trails/:id', async (request, response) => {
    const { trailId } = await requireTrailOwner(services, request);
    await runInTransaction(pool, client => withdrawTrails(client, [trailId], 'archived'));
    response.sendStatus(204);
  });

  return router;
}
