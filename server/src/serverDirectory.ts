import { createRequire } from 'node:module';
import { dirname } from 'node:path';

/** The server workspace's directory, whether this code runs from `src/` or from `dist/`. */
export const SERVER_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve('@glimmerlane/server/package.json'),
);
