import { readFileSync } from 'node:fs';
import { join } from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '../..');
export const MOBILE_DIRECTORY = join(ROOT_DIRECTORY, 'mobile');
export const NODE_MODULES_DIRECTORY = join(ROOT_DIRECTORY, 'node_modules');

export function getMobilePath(...segments: string[]) {
  return join(MOBILE_DIRECTORY, ...segments);
}

export function readMobileFile(...segments: string[]) {
  return readFileSync(getMobilePath(...segments), 'utf8');
}
