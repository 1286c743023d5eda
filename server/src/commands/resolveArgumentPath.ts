import { resolve } from 'node:path';

/** npm runs scripts in the project's root, and sets INIT_CWD to where the command was typed. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? '.', path);
}
