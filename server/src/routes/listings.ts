import { listingQuerySchema, searchQuerySchema } from '@glimmerlane/core/model/trail';
import type { Coverage, SearchResults } from '@glimmerlane/core/model/trail';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import { Router } from 'express';
import { getListingBounds, getTrailListJson, searchTrails } from '../queries/listings';
import { getMapBounds } from '../queries/mapAreas';
import { searchPlaces } from '../queries/places';
import type { Services } from '../services';

export function createListingsRouter({ pool }: Services): Router {
  const router = Router();

  router.get('/trails', async (request, response) => {
    const { bbox } = parseInput(listingQuerySchema, request.query);
    response.type('json').send(await getTrailListJson(pool, bbox));
  });

  router.get('/search', async (request, response) => {
    const { q: text } = parseInput(searchQuerySchema, request.query);
    const [trails, places] = await Promise.all([
      searchTrails(pool, text),
      searchPlaces(pool, text),
    ]);
    response.json({ trails, places } satisfies SearchResults);
  });

  router.get('/coverage', async (_request, response) => {
    const [trailBounds, mapBounds] = await Promise.all([
      getListingBounds(pool),
      getMapBounds(pool),
    ]);
    response.json({ trailBounds, mapBounds } satisfies Coverage);
  });

  return router;
}
