import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { MOBILE_DIRECTORY, NODE_MODULES_DIRECTORY } from '../native/projectFiles';
import { runReactNativeCli } from './reactNativeCli';

const PLATFORMS = ['android', 'ios'];

function readPackage(directory: string) {
  return JSON.parse(readFileSync(join(directory, 'package.json'), 'utf8'));
}

const nativePackages = Object.keys(readPackage(MOBILE_DIRECTORY).dependencies)
  .map(name => join(NODE_MODULES_DIRECTORY, name))
  .filter(directory => existsSync(join(directory, 'android')))
  .map(readPackage);

test.each(PLATFORMS)('every native dependency is autolinked on %s', async platform => {
  const { dependencies } = JSON.parse(await runReactNativeCli(['config']));

  const linkedNames = Object.keys(dependencies).filter(
    name => dependencies[name].platforms[platform],
  );

  expect(linkedNames).toContain('@maplibre/maplibre-react-native');
  expect(linkedNames.sort()).toEqual(nativePackages.map(({ name }) => name).sort());
});

test.each(PLATFORMS)('codegen writes a header for every native spec on %s', async platform => {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'glimmerlane-codegen-'));
  onTestFinished(() => rmSync(outputDirectory, { recursive: true }));
  const expectedHeaders = nativePackages
    .filter(({ codegenConfig }) => codegenConfig)
    .map(({ codegenConfig }) => `${codegenConfig.name}.h`);

  await runReactNativeCli(['codegen', `--platform=${platform}`, `--outputPath=${outputDirectory}`]);

  const paths = readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' });
  expect(paths.map(path => basename(path))).toEqual(expect.arrayContaining(expectedHeaders));
});
