import { extname } from 'node:path';
import { RequestError } from '@glimmerlane/core/model/errors';
import { parseInput } from '@glimmerlane/core/rules/parseInput';
import { Router } from 'express';
import type { Request } from 'express';
import pMemoize from 'p-memoize';
import { z } from 'zod';
import { requirePublishedTrail } from '../middleware/authorization';
import type { Services } from '../services';

const fileParametersSchema = z.object({
  version: z.coerce.number().pipe(z.int32()),
  path: z.array(z.string()),
});

export function createPacksRouter(services: Services): Router {
  const { packCache } = services;
  const router = Router();

  // Concurrent requests for one trail's files share a query. Its result is not kept.
  const requireTrailOfFile = pMemoize(
    (request: Request) => requirePublishedTrail(services, request),
    {
      cache: false,
      cacheKey: ([request]) => request.params.id,
    },
  );

  router.get('/trails/:id/pack', async (request, response) => {
    const trail = await requirePublishedTrail(services, request);
    const pack = await packCache.getPack(trail.id, trail.packVersion);
    response.type('json').vary('Accept-Encoding').set('ETag', `W/"${trail.packVersion}"`);
    if (request.acceptsEncodings('gzip')) {
      response.set('Content-Encoding', 'gzip').send(pack.gzippedJson);
    } else {
      response.send(pack.json);
    }
  });

  router.get('/trails/:id/packs/:version/*path', async (request, response) => {
    const trail = await requireTrailOfFile(request);
    const { version, path } = parseInput(fileParametersSchema, request.params);
    const file = (await packCache.getPack(trail.id, version)).filesByPath.get(path.join('/'));
    if (!file) throw new RequestError('not_found', 'That file is not part of this trail.');
    const content = await packCache.getFileContent(file);
    // `private` keeps the files of an unpublished trail out of shared caches.
    response.type(extname(file.path)).set({
      'Cache-Control': 'private, max-age=31536000, immutable',
      ETag: `"${file.sha256}"`,
    });
    response.send(content);
  });

  return router;
}
