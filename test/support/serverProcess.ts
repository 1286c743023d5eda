import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';
import { SERVER_DIRECTORY } from '@glimmerlane/server/serverDirectory';
import type { Settings } from '@glimmerlane/server/settings';

export const SERVER_MAIN_PATH = join(SERVER_DIRECTORY, 'dist/main.js');

export async function buildServer() {
  await promisify(execFile)(process.execPath, [join(SERVER_DIRECTORY, 'build.js')]);
}

/** Runs a Node script until it logs a JSON line with its `url`. */
export async function startNodeServer(nodeArguments: string[], env: NodeJS.ProcessEnv = {}) {
  const child = spawn(process.execPath, nodeArguments, {
    env: { ...process.env, ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const logLines: string[] = [];
  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      logLines.push(line);
      const entry = JSON.parse(line);
      if (entry.url) resolve(entry.url);
    });
    child.once('exit', code => reject(new Error(`The server exited with code ${code}`)));
  });
  return {
    url,
    logLines,
    pid: child.pid as number,
    /** Resolves with the exit code. */
    async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<number | null> {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}

export type ServerProcess = Awaited<ReturnType<typeof startNodeServer>>;

/** Runs the output of `buildServer`, as `npm start` does. */
export function startServerProcess(settings: Settings, env: NodeJS.ProcessEnv = {}) {
  return startNodeServer([SERVER_MAIN_PATH], {
    DATABASE_URL: settings.databaseUrl,
    TOKEN_SECRET: settings.tokenSecret,
    MEDIA_DIR: settings.mediaDirectory,
    HOST: '127.0.0.1',
    PORT: '0',
    LOG_LEVEL: 'info',
    SMTP_URL: '',
    SPEECH_COMMAND: '',
    ...env,
  });
}
