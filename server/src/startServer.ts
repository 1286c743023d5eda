import { once } from 'node:events';
import { mkdir } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { Server } from 'node:http';
import type { AddressInfo } from 'node:net';
import { resolve } from 'node:path';
import type pg from 'pg';
import { createTokenService } from './accounts/tokens';
import { createApp } from './app';
import { migrateDatabase } from './database/migrate';
import { createPool } from './database/pool';
import { createRateLimiter } from './middleware/rateLimiter';
import { createPackCache } from './publishing/packCache';
import { createPublishQueue } from './publishing/publishQueue';
import type { Services } from './services';
import type { Settings } from './settings';
import { createSpeechService } from './speech/createSpeechService';

export interface ServerDependencies extends Pick<Services, 'mailer' | 'logger'> {
  /** By default, the speech service that the settings describe. */
  speech?: Services['speech'];
}

export interface RunningServer {
  url: string;
  pool: pg.Pool;
  /** Finishes the requests in progress and hands unfinished builds back to the queue. */
  close(): Promise<void>;
}

const LISTEN_BACKLOG = 4096;
/** Exceeds the 60 s for which common proxies reuse an idle connection. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;
/** Allows a 5 MB upload at 50 kbit/s. */
const REQUEST_TIMEOUT_MS = 15 * 60_000;
const SOCKET_IDLE_TIMEOUT_MS = 120_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;
const SHUTDOWN_POLL_INTERVAL_MS = 50;

async function closeHttpServer(server: Server): Promise<void> {
  // A keep-alive connection becomes idle only when its current request has been answered.
  const idleTimer = setInterval(() => server.closeIdleConnections(), SHUTDOWN_POLL_INTERVAL_MS);
  const deadlineTimer = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(idleTimer);
  clearTimeout(deadlineTimer);
}

/** Migrates the database, then serves the API and runs the publish worker. */
export async function startServer(
  settings: Settings,
  dependencies: ServerDependencies,
): Promise<RunningServer> {
  const { mailer, logger } = dependencies;
  const mediaDirectory = resolve(settings.mediaDirectory);
  const pool = createPool(settings.databaseUrl, logger);
  const speech =
    dependencies.speech ??
    createSpeechService({ mediaDirectory, speechCommand: settings.speechCommand });
  const publishQueue = createPublishQueue({ pool, logger, speech, mediaDirectory });
  const services: Services = {
    pool,
    logger,
    mailer,
    speech,
    publishQueue,
    mediaDirectory,
    tokens: createTokenService(settings.tokenSecret),
    rateLimiter: createRateLimiter(pool, settings.tokenSecret),
    packCache: createPackCache(pool, mediaDirectory),
  };
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS, requestTimeout: REQUEST_TIMEOUT_MS },
    createApp(services, settings),
  ).setTimeout(SOCKET_IDLE_TIMEOUT_MS);

  async function shutDown(): Promise<void> {
    await closeHttpServer(server);
    await publishQueue.stop();
    await speech.close();
    await pool.end();
  }

  try {
    await mkdir(mediaDirectory, { recursive: true });
    await migrateDatabase(pool, logger);
    await publishQueue.start();
    server.listen({ port: settings.port, host: settings.host, backlog: LISTEN_BACKLOG });
    await once(server, 'listening');
  } catch (error) {
    await shutDown();
    throw error;
  }

  let shutdown: Promise<void> | undefined;
  return {
    url: `http://${settings.host ?? '127.0.0.1'}:${(server.address() as AddressInfo).port}`,
    pool,
    close: () => (shutdown ??= shutDown()),
  };
}
