import { constants } from 'node:zlib';
import { LIMITS } from '@glimmerlane/core/model/limits';
import compression from 'compression';
import express from 'express';
import type { Express } from 'express';
import helmet from 'helmet';
import { createErrorHandler, refuseUnknownRoute } from './middleware/errorHandler';
import { createAccountRouter } from './routes/account';
import { createAuthRouter } from './routes/auth';
import { createClaimsRouter } from './routes/claims';
import { createDraftsRouter } from './routes/drafts';
import { createFavouritesRouter } from './routes/favourites';
import { createHealthRouter } from './routes/health';
import { createListingsRouter } from './routes/listings';
import { createMapRouter } from './routes/map';
import { createPacksRouter } from './routes/packs';
import { createPasswordResetsRouter } from './routes/passwordResets';
import { createPhotosRouter } from './routes/photos';
import { createPostersRouter } from './routes/posters';
import { createSpeechRouter } from './routes/speech';
import { createTrailsRouter } from './routes/trails';
import { createVotesRouter } from './routes/votes';
import type { Services } from './services';
import type { Settings } from './settings';

/** The fastest levels: replies are mostly coordinates, which higher ones shrink little more. */
const COMPRESSION_OPTIONS = {
  level: 1,
  brotli: { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } },
};

export function createApp(
  services: Services,
  { trustProxy }: Pick<Settings, 'trustProxy'>,
): Express {
  const app = express();
  app.set('trust proxy', trustProxy ?? false);

  app.use(helmet());
  app.use((_request, response, next) => {
    // A route whose reply may be cached overrides this.
    response.set('Cache-Control', 'no-store');
    next();
  });
  // Pack files are most of the traffic, and need neither compression nor a parsed body.
  app.use(createPacksRouter(services));

  app.use(compression(COMPRESSION_OPTIONS));
  app.use(express.json({ limit: LIMITS.maxJsonBytes }));
  app.use(createHealthRouter(services));
  app.use(createListingsRouter(services));
  app.use(createMapRouter(services));
  app.use(createTrailsRouter(services));
  app.use(createDraftsRouter(services));
  app.use(createPostersRouter(services));
  app.use(createSpeechRouter(services));
  app.use(createAuthRouter(services));
  app.use(createPasswordResetsRouter(services));
  app.use(createAccountRouter(services));
  app.use(createPhotosRouter(services));
  app.use(createFavouritesRouter(services));
  app.use(createVotesRouter(services));
  app.use(createClaimsRouter(services));

  app.use(refuseUnknownRoute);
  app.use(createErrorHandler(services.logger));
  return app;
}
