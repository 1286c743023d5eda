import { existsSync, readdirSync } from 'node:fs';
import { join } from 'node:path';
import { colors, fonts } from '@glimmerlane/mobile/src/theme/theme';
import { XMLParser } from 'fast-xml-parser';
import { describe, expect, test } from 'vitest';
import { getMobilePath, NODE_MODULES_DIRECTORY, readMobileFile } from './projectFiles';

const SOURCE_DIRECTORY = 'android/app/src/main';

function readXml(path: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  });
  return parser.parse(readMobileFile(SOURCE_DIRECTORY, path), true);
}

function listCaptures(text: string, pattern: RegExp) {
  return [...text.matchAll(pattern)].map(match => match[1]);
}

describe('the manifest', () => {
  const { manifest } = readXml('AndroidManifest.xml');
  const { activity, service } = manifest.application;

  test('requests only what a walk needs, and no background location', () => {
    const permissions = manifest['uses-permission']
      .filter(permission => permission.node !== 'remove')
      .map(permission => permission.name.replace('android.permission.', ''));

    expect(permissions.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_LOCATION',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
  });

  test('declares a private foreground service of the location type', () => {
    expect(service).toEqual({
      name: 'com.asterinet.react.bgactions.RNBackgroundActionsTask',
      exported: 'false',
      foregroundServiceType: 'location',
    });
  });

  test('opens trail: links, which have no host', () => {
    expect(activity['intent-filter']).toContainEqual({
      action: { name: 'android.intent.action.VIEW' },
      category: [
        { name: 'android.intent.category.DEFAULT' },
        { name: 'android.intent.category.BROWSABLE' },
      ],
      data: { scheme: 'trail' },
    });
  });

  test('keeps photos and progress out of cloud backups', () => {
    expect(manifest.application.allowBackup).toBe('false');
  });
});

test('every referenced drawable and mipmap exists', () => {
  const paths = readdirSync(getMobilePath(SOURCE_DIRECTORY), { recursive: true, encoding: 'utf8' });
  const resources = paths.map(path => path.replace(/^res\/([a-z]+)[^/]*\/(\w+)\.\w+$/, '$1/$2'));

  const references = paths
    .filter(path => path.endsWith('.xml'))
    .flatMap(path =>
      // AppCompat supplies the `abc_` resources.
      listCaptures(readMobileFile(SOURCE_DIRECTORY, path), /@((?:drawable|mipmap)\/(?!abc_)\w+)/g),
    );

  expect(references).toContain('mipmap/ic_launcher_monochrome');
  expect(resources).toEqual(expect.arrayContaining(references));
});

test('the colours match the theme', () => {
  expect(readXml('res/values/colors.xml').resources.color).toEqual([
    { name: 'night', '#text': colors.night },
    { name: 'gold', '#text': colors.gold },
  ]);
});

describe('the Gradle build', () => {
  const buildScript = readMobileFile('android/app/build.gradle');

  test('names only package paths that exist', () => {
    const buildPaths = listCaptures(buildScript, /"\$nodeModulesDirectory\/([^"]+)"/g).map(path =>
      join(NODE_MODULES_DIRECTORY, path.replace('%OS-BIN%', 'linux64-bin')),
    );
    const settingsPaths = listCaptures(
      readMobileFile('android/settings.gradle'),
      /includeBuild\(["'](.+?)["']\)/g,
    ).map(path => getMobilePath('android', path));

    expect([buildPaths.length, settingsPaths.length]).not.toContain(0);
    expect([...buildPaths, ...settingsPaths].filter(path => !existsSync(path))).toEqual([]);
  });

  test('names each font file after its family in the theme', () => {
    expect(listCaptures(buildScript, /rename \{ "(.+)\.ttf" \}/g)).toEqual(Object.values(fonts));
  });
});
