import { execFile } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, relative } from 'node:path';
import { promisify } from 'node:util';
import { TEST_LOGINS } from '@glimmerlane/dev/server/testLogins';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { NODE_MODULES_DIRECTORY, ROOT_DIRECTORY } from '../native/projectFiles';
import { runReactNativeCli } from './reactNativeCli';

const SETTINGS = { API_URL: 'https://api.example.com', MAPBOX_TOKEN: 'pk.example' };
const HERMES_BYTECODE_MAGIC = 'c61fbc03c103191f';

const outputDirectory = mkdtempSync(join(tmpdir(), 'glimmerlane-bundles-'));
afterAll(() => rmSync(outputDirectory, { recursive: true }));

function buildBundle(platform: string, bundlePath: string, settings: NodeJS.ProcessEnv) {
  return runReactNativeCli(
    [
      'bundle',
      `--platform=${platform}`,
      '--dev=false',
      // As in the Gradle and Xcode builds, which leave optimisation to Hermes.
      '--minify=false',
      '--entry-file=index.ts',
      '--max-workers=2',
      `--bundle-output=${bundlePath}`,
      `--sourcemap-output=${bundlePath}.map`,
      `--assets-dest=${bundlePath}.assets`,
    ],
    settings,
  );
}

async function compileBytecode(bundlePath: string) {
  const system = process.platform === 'darwin' ? 'osx' : 'linux64';
  const needsEmulator = system === 'linux64' && process.arch !== 'x64';
  const [program, ...programArguments] = [
    ...(needsEmulator ? ['qemu-x86_64'] : []),
    join(NODE_MODULES_DIRECTORY, `hermes-compiler/hermesc/${system}-bin/hermesc`),
    ...['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath],
  ];
  await promisify(execFile)(program, programArguments);
  return readFileSync(`${bundlePath}.hbc`);
}

describe.each(['android', 'ios'])('the %s release bundle', platform => {
  const bundlePath = join(outputDirectory, `${platform}.bundle`);
  let code: string;
  let sourcePaths: string[];

  beforeAll(async () => {
    await buildBundle(platform, bundlePath, SETTINGS);
    code = readFileSync(bundlePath, 'utf8');
    const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
    sourcePaths = sources
      .filter((source: string) => source !== '__prelude__')
      .map((source: string) => relative(ROOT_DIRECTORY, source));
  });

  test('compiles to Hermes bytecode', async () => {
    const bytecode = await compileBytecode(bundlePath);

    expect(bytecode.toString('hex', 0, 8)).toBe(HERMES_BYTECODE_MAGIC);
  });

  test('has no source from dev/, test/ or server/', () => {
    const topDirectories = new Set(sourcePaths.map(path => path.split('/')[0]));

    expect(topDirectories).toEqual(new Set(['core', 'mobile', 'node_modules']));
  });

  test('has no browser renderer', () => {
    const browserPackage = /node_modules\/(react-native-web|react-dom|maplibre-gl)\//;

    expect(sourcePaths.filter(path => browserPackage.test(path))).toEqual([]);
  });

  test('has no test login', () => {
    expect(Object.values(TEST_LOGINS).filter(login => code.includes(login.password))).toEqual([]);
  });

  test.each(Object.entries(SETTINGS))('contains the value of %s', (_name, value) => {
    expect(code.includes(`"${value}"`)).toBe(true);
  });
});

test('a release bundle is refused without API_URL', async () => {
  const build = buildBundle('android', join(outputDirectory, 'refused.bundle'), { API_URL: '' });

  await expect(build).rejects.toThrow('Set API_URL');
});
