import { isDeepStrictEqual } from 'node:util';
import { draftInputSchema, ownedTrailSchema } from '@glimmerlane/core/model/draft';
import { trailIdSchema } from '@glimmerlane/core/model/ids';
import { assertOwner, isOwner } from '@glimmerlane/core/rules/access';
import { applyDraftInput, applyPlannedRoute } from '@glimmerlane/core/rules/drafting';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import { assertPublishable } from '@glimmerlane/core/rules/publishing';
import { Router } from 'express';
import { buildMemoryPack, planStraightRoute } from './memoryPacks';
import type { MemoryState, MemoryTrail } from './memoryState';
import { commitPack, getDraft, insertTrail, saveDocument } from './memoryTrails';

export function createDraftsRouter(state: MemoryState) {
  const router = Router();

  function toOwnedTrail(trail: MemoryTrail) {
    const draft = getDraft(trail);
    const pendingPhotos = [...state.photos.values()].filter(
      ({ photo }) => photo.trailId === trail.id && photo.state === 'pending',
    );
    return ownedTrailSchema.parse({
      ...draft,
      routeOutline: draft.routeGeometry?.coordinates ?? [],
      stopCount: draft.stops.length,
      pendingPhotoCount: pendingPhotos.length,
    });
  }

  router.get('/me/trails', (request, response) => {
    const user = state.requireUser(request);
    const trails = [...state.trails.values()].filter(trail => isOwner(trail, user.id));
    response.json({ trails: trails.reverse().map(toOwnedTrail) });
  });

  router.put('/trails/:id', (request, response) => {
    const user = state.requireUser(request);
    const trailId = parseInput(trailIdSchema, request.params.id);
    const input = parseInput(draftInputSchema, request.body);
    let trail = state.trails.get(trailId);
    if (trail) {
      assertOwner(trail, user.id);
      const isRetry =
        input.baseRevision !== undefined && isDeepStrictEqual(input, trail.latestInput);
      if (!isRetry) saveDocument(trail, applyDraftInput(trail, input), input);
    } else {
      trail = insertTrail(state, trailId, user.id, input);
      user.role = 'organiser';
    }
    response.json(getDraft(trail));
  });

  router.post('/trails/:id/route', (request, response) => {
    const trail = state.requireOwnedTrail(request);
    saveDocument(trail, applyPlannedRoute(trail.document, planStraightRoute(trail.document.stops)));
    response.json(getDraft(trail));
  });

  router.post('/trails/:id/publish', (request, response) => {
    const trail = state.requireOwnedTrail(request);
    const draft = getDraft(trail);
    assertPublishable(draft);
    const packVersion = trail.packVersion + 1;
    const publishJob = { state: 'building', packVersion, progress: 0, failureMessage: null };
    commitPack(state, trail, buildMemoryPack(draft, packVersion));
    response.status(202).json({ ...draft, publishJob });
  });

  router.post('/trails/:id/unpublish', (request, response) => {
    const trail = state.requireOwnedTrail(request);
    Object.assign(trail, { status: 'draft', publishJob: null });
    response.json(getDraft(trail));
  });

  router.delete('/trails/:id', (request, response) => {
    state.requireOwnedTrail(request).status = 'archived';
    response.sendStatus(204);
  });

  return router;
}
