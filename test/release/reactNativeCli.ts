import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { MOBILE_DIRECTORY, NODE_MODULES_DIRECTORY } from '../native/projectFiles';

/** Resolves with the command's standard output. */
export async function runReactNativeCli(cliArguments: string[], settings: NodeJS.ProcessEnv = {}) {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [join(NODE_MODULES_DIRECTORY, 'react-native/cli.js'), ...cliArguments],
    { cwd: MOBILE_DIRECTORY, env: { ...process.env, NODE_ENV: 'production', ...settings } },
  );
  return stdout;
}
