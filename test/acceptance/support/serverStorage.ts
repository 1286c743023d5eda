import { randomBytes } from 'node:crypto';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  dropDatabase,
  getDatabaseName,
  getDatabaseUrl,
} from '@glimmerlane/dev/server/localDatabase';
import type { Settings } from '@glimmerlane/server/settings';
import { shareSpeechCache } from '../../support/speechCache';

export interface ServerStorage {
  databaseName: string;
  directory: string;
  settings: Settings;
}

/** Creates a temporary directory and chooses a database name. The caller creates the database. */
export async function allocateServerStorage(): Promise<ServerStorage> {
  const databaseName = getDatabaseName(`test_${randomBytes(6).toString('hex')}`);
  const directory = await mkdtemp(join(tmpdir(), 'glimmerlane-stack-'));
  const mediaDirectory = join(directory, 'media');
  await mkdir(mediaDirectory);
  shareSpeechCache(mediaDirectory);
  const settings = {
    databaseUrl: getDatabaseUrl(databaseName),
    tokenSecret: randomBytes(32).toString('base64'),
    mediaDirectory,
    host: '127.0.0.1',
    port: 0,
  };
  return { databaseName, directory, settings };
}

export async function removeServerStorage({ databaseName, directory }: ServerStorage) {
  await rm(directory, { recursive: true, force: true });
  await dropDatabase(databaseName);
}
