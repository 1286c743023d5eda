import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { draftInputSchema } from '@glimmerlane/core/model/draft';
import { LIMITS } from '@glimmerlane/core/model/limits';
import {
  createErrorHandler,
  refuseUnknownRoute,
} from '@glimmerlane/server/middleware/errorHandler';
import express from 'express';
import { createAccountRouter } from './accountRoutes';
import { createClaimsRouter } from './claimRoutes';
import { createDraftsRouter } from './draftRoutes';
import { createFaultInjector } from './faults';
import { createFavouritesRouter } from './favouriteRoutes';
import type { PackWithContents } from './memoryPacks';
import { MemoryState } from './memoryState';
import { commitPack, insertTrail } from './memoryTrails';
import { createPhotosRouter } from './photoRoutes';
import { createTrailsRouter } from './trailRoutes';
import { createVotesRouter } from './voteRoutes';

/** The API on a loopback port, with no database, map, speech or poster. Runs in Vitest and Jest. */
export async function startMemoryServer() {
  const state = new MemoryState();
  const { injectFault, addFault } = createFaultInjector();
  const requests: { method: string; path: string; query: object; body: unknown }[] = [];

  const app = express();
  app.use(express.json({ limit: LIMITS.maxJsonBytes }));
  app.use(({ method, path, query, body }, _response, next) => {
    requests.push({ method, path, query, body });
    next();
  });
  app.use(injectFault);
  app.get('/health', (_request, response) => response.json({ status: 'ok' }));
  app.use(createAccountRouter(state));
  app.use(createDraftsRouter(state));
  app.use(createTrailsRouter(state));
  app.use(createPhotosRouter(state));
  app.use(createFavouritesRouter(state));
  app.use(createVotesRouter(state));
  app.use(createClaimsRouter(state));
  app.use(refuseUnknownRoute);
  app.use(createErrorHandler(console));

  const server = app.listen(0, '127.0.0.1');
  await once(server, 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    state,
    requests,
    sentMail: state.sentMail,
    addFault,

    /** Publishes a ready-made pack, such as `createSamplePack()`, and returns the mutable trail. */
    publishPack(built: PackWithContents, ownerId: string | null = null) {
      const trail =
        state.trails.get(built.pack.id) ??
        insertTrail(state, built.pack.id, ownerId, draftInputSchema.parse(built.pack));
      commitPack(state, trail, built);
      return trail;
    },

    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
