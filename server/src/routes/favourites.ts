import { favouriteSyncInputSchema } from '@glimmerlane/core/model/favourite';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import { Router } from 'express';
import { requireUserId } from '../middleware/authorization';
import { applyFavouriteChanges, listFavourites } from '../queries/favourites';
import type { Services } from '../services';

export function createFavouritesRouter(services: Services): Router {
  const router = Router();

  router.post('/favourites/sync', async (request, response) => {
    const userId = await requireUserId(services, request);
    const { changes } = parseInput(favouriteSyncInputSchema, request.body);
    await applyFavouriteChanges(services.pool, userId, changes);
    response.json({ favourites: await listFavourites(services.pool, userId) });
  });

  return router;
}
