import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createMailOutbox } from '@glimmerlane/dev/server/mailOutbox';
import { importMap } from '@glimmerlane/server/maps/importMap';
import type { Settings } from '@glimmerlane/server/settings';
import { startServer } from '@glimmerlane/server/startServer';
import type { ServerDependencies } from '@glimmerlane/server/startServer';
import { createSampleOsmText } from './sampleOsm';
import { SAMPLE_TOWN } from './sampleTown';
import { createTestDatabase, silentLogger } from './testDatabase';

export function createTestSettings(databaseUrl: string, mediaDirectory: string): Settings {
  const tokenSecret = randomBytes(32).toString('base64');
  return { databaseUrl, mediaDirectory, tokenSecret, host: '127.0.0.1', port: 0 };
}

/** A throwaway database with `map` imported, a media directory, and settings that name both. */
export async function createTestStorage(map = SAMPLE_TOWN) {
  const database = await createTestDatabase();
  const directory = await mkdtemp(join(tmpdir(), 'glimmerlane-server-'));
  const mapPath = join(directory, 'map.osm');
  await writeFile(mapPath, createSampleOsmText(map));
  await importMap(database.pool, mapPath);

  const settings = createTestSettings(database.url, join(directory, 'media'));
  await mkdir(settings.mediaDirectory);
  return {
    pool: database.pool,
    settings,
    async remove() {
      await database.drop();
      await rm(directory, { recursive: true });
    },
  };
}

/** The real server on throwaway storage, with `SAMPLE_TOWN` imported. E-mail goes to `sentMail`. */
export async function startTestServer(
  dependencies: Partial<ServerDependencies> = {},
  settingOverrides: Partial<Settings> = {},
) {
  const storage = await createTestStorage();
  const settings = { ...storage.settings, ...settingOverrides };
  const mailer = createMailOutbox();
  const server = await startServer(settings, { mailer, logger: silentLogger, ...dependencies });
  return {
    url: server.url,
    pool: storage.pool,
    settings,
    sentMail: mailer.messages,
    async close() {
      await server.close();
      await storage.remove();
    },
  };
}
