import { favouriteSyncInputSchema } from '@glimmerlane/core/model/favourite';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import { Router } from 'express';
import { getPack, listPublishedStops } from './memoryState';
import type { MemoryState } from './memoryState';

export function createFavouritesRouter(state: MemoryState) {
  const router = Router();

  router.post('/favourites/sync', (request, response) => {
    const user = state.requireUser(request);
    for (const change of parseInput(favouriteSyncInputSchema, request.body).changes) {
      const key = `${change.trailId}/${change.stopId}`;
      const storedChange = user.favourites.get(key) ?? change;
      if (Date.parse(change.changedAt) >= Date.parse(storedChange.changedAt)) {
        user.favourites.set(key, change);
      }
    }

    const favourites = [...user.favourites.values()].flatMap(change => {
      const { trailId, stopId, isFavourite, changedAt: createdAt } = change;
      const trail = state.trails.get(trailId);
      const stop = listPublishedStops(trail).find(({ id }) => id === stopId);
      if (!isFavourite || !trail || !stop || trail.status === 'archived') return [];
      return [{ trailId, trailName: getPack(trail).name, stopId, stopName: stop.name, createdAt }];
    });
    response.json({ favourites });
  });

  return router;
}
