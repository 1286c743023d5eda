import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { readSettings } from '@glimmerlane/server/settings';
import type { Settings } from '@glimmerlane/server/settings';
import { getDatabaseName, getDatabaseUrl } from './localDatabase';

const DEFAULT_PREVIEW_PORT = 5173;
const STATE_ROOT_DIRECTORY = fileURLToPath(new URL('../../.cache/dev', import.meta.url));

export interface DevSettings extends Settings {
  databaseName: string;
  previewPort: number;
}

/** The secret is kept so that sessions survive a restart. */
function readOrCreateSecret(filePath: string): string {
  if (!existsSync(filePath)) {
    writeFileSync(filePath, randomBytes(32).toString('base64'), { mode: 0o600 });
  }
  return readFileSync(filePath, 'utf8');
}

export function readDevSettings(): DevSettings {
  const { env } = process;
  const databaseName = getDatabaseName('dev');
  const stateDirectory = join(STATE_ROOT_DIRECTORY, encodeURIComponent(databaseName));
  mkdirSync(stateDirectory, { recursive: true });
  const settings = readSettings({
    ...env,
    DATABASE_URL: getDatabaseUrl(databaseName),
    HOST: '127.0.0.1',
    MEDIA_DIR: env.MEDIA_DIR || join(stateDirectory, 'media'),
    TOKEN_SECRET: env.TOKEN_SECRET || readOrCreateSecret(join(stateDirectory, 'token-secret')),
  });
  return {
    ...settings,
    databaseName,
    previewPort: Number(env.PREVIEW_PORT || DEFAULT_PREVIEW_PORT),
  };
}
