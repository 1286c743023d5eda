import { basename } from 'node:path';
import { fonts } from '@glimmerlane/mobile/src/theme/theme';
import { openSync as openFont } from 'fontkit';
import plist from 'plist';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import xcode from 'xcode';
import { getMobilePath, readMobileFile } from './projectFiles';

const ICON_DIRECTORY = 'ios/Glimmerlane/Images.xcassets/AppIcon.appiconset';

const info = plist.parse(readMobileFile('ios/Glimmerlane/Info.plist'));
const podfile = readMobileFile('ios/Podfile');
const project = xcode
  .project(getMobilePath('ios/Glimmerlane.xcodeproj/project.pbxproj'))
  .parseSync();

/** The files that the app's target copies into its bundle. */
function listResourcePaths(): string[] {
  const { files } = project.pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid);
  return files.map(({ value: buildFileId }) => {
    const { fileRef } = project.pbxBuildFileSection()[buildFileId];
    return getMobilePath(
      'ios',
      project.pbxFileReferenceSection()[fileRef].path.replaceAll('"', ''),
    );
  });
}

describe('Info.plist', () => {
  test('keeps sound and location running in the background', () => {
    expect(info.UIBackgroundModes).toEqual(['audio', 'location']);
  });

  test.each([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
  ])('has a sentence for %s', key => {
    expect(info[key]).toMatch(/^[A-Z].{20,}\.$/);
  });

  test('cannot ask for location outside a walk', () => {
    expect(Object.keys(info).filter(key => key.startsWith('NSLocationAlways'))).toEqual([]);
  });

  test('registers the trail: scheme', () => {
    expect(info.CFBundleURLTypes).toMatchObject([{ CFBundleURLSchemes: ['trail'] }]);
  });

  test('forces the dark appearance', () => {
    expect(info.UIUserInterfaceStyle).toBe('Dark');
  });
});

describe('the bundled fonts', () => {
  const fontPaths = listResourcePaths().filter(path => path.endsWith('.ttf'));

  test('have the PostScript names that the theme uses', () => {
    expect(fontPaths.map(path => openFont(path).postscriptName)).toEqual(Object.values(fonts));
  });

  test('are registered, with the icon font that its pod copies', () => {
    expect(info.UIAppFonts).toEqual([
      ...fontPaths.map(path => basename(path)),
      'MaterialDesignIcons.ttf',
    ]);
  });
});

describe('the privacy manifest', () => {
  const manifestPath = 'ios/Glimmerlane/PrivacyInfo.xcprivacy';
  const manifest = plist.parse(readMobileFile(manifestPath));

  test('is bundled', () => {
    expect(listResourcePaths()).toContain(getMobilePath(manifestPath));
  });

  test('declares no tracking', () => {
    expect(manifest.NSPrivacyTracking).toBe(false);
  });

  test('declares accounts, photos and trails, and no location', () => {
    const dataTypes = manifest.NSPrivacyCollectedDataTypes.map(entry =>
      entry.NSPrivacyCollectedDataType.replace('NSPrivacyCollectedDataType', ''),
    );

    expect(dataTypes).toEqual([
      'EmailAddress',
      'Name',
      'UserID',
      'PhotosorVideos',
      'OtherUserContent',
    ]);
  });
});

test('the project and the Podfile target the version that the scanner requires', () => {
  expect(project.getBuildProperty('IPHONEOS_DEPLOYMENT_TARGET', 'Release')).toBe('15.5');
  expect(podfile).toContain("platform :ios, '15.5'");
});

test('the Podfile runs the MapLibre hook', () => {
  expect(podfile).toMatch(/^\s+\$MLRN\.post_install\(installer\)$/m);
});

test.each(JSON.parse(readMobileFile(ICON_DIRECTORY, 'Contents.json')).images)(
  'the icon $filename is opaque and has its declared size',
  async ({ filename, size, scale }) => {
    const sizePx = parseInt(size) * parseInt(scale);

    const metadata = await sharp(getMobilePath(ICON_DIRECTORY, filename)).metadata();

    expect(metadata).toMatchObject({ width: sizePx, height: sizePx, hasAlpha: false });
  },
);
