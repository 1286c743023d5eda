import { computeBounds, isInsideBounds } from '@glimmerlane/core/geo/bounds';
import { toLngLat } from '@glimmerlane/core/geo/projection';
import {
  listingQuerySchema,
  searchQuerySchema,
  trailQuerySchema,
  trailSummarySchema,
} from '@glimmerlane/core/model/trail';
import { isOwner } from '@glimmerlane/core/rules/access';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import { toTrailDetail } from '@glimmerlane/core/rules/publishing';
import { Router } from 'express';
import { getPack } from './memoryState';
import type { MemoryState } from './memoryState';
import { getDraft } from './memoryTrails';

export function createTrailsRouter(state: MemoryState) {
  const router = Router();

  function listSummaries() {
    return [...state.trails.values()]
      .filter(trail => trail.status === 'published')
      .map(trail => trailSummarySchema.parse(toTrailDetail(getPack(trail), trail.votingState)));
  }

  router.get('/trails', (request, response) => {
    const { bbox } = parseInput(listingQuerySchema, request.query);
    const trails = listSummaries().filter(trail => isInsideBounds(toLngLat(trail.centre), bbox));
    response.json({ trails, isTruncated: false });
  });

  router.get('/search', (request, response) => {
    const text = parseInput(searchQuerySchema, request.query).q.toLowerCase();
    const trails = listSummaries().filter(trail => trail.name.toLowerCase().includes(text));
    response.json({ trails, places: [] });
  });

  router.get('/coverage', (_request, response) => {
    const centres = listSummaries().map(trail => toLngLat(trail.centre));
    const trailBounds = centres.length > 0 ? computeBounds(centres) : null;
    response.json({ trailBounds, mapBounds: null });
  });

  router.get('/trails/:id', (request, response) => {
    const isOwnTrail = isOwner(state.findTrail(request), state.findUserId(request));
    const { version } = parseInput(trailQuerySchema, request.query);
    if (version === 'draft' || (version === undefined && isOwnTrail)) {
      response.json(getDraft(state.requireOwnedTrail(request)));
      return;
    }
    const trail = state.requirePublishedTrail(request);
    response.json(toTrailDetail(getPack(trail), trail.votingState));
  });

  router.get('/trails/:id/pack', (request, response) => {
    response.json(getPack(state.requirePublishedTrail(request)));
  });

  router.get('/trails/:id/packs/*path', (request, response, next) => {
    state.requirePublishedTrail(request);
    const content = state.packFiles.get(request.path);
    if (content) response.send(content);
    else next();
  });

  return router;
}
