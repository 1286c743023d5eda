import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { NODE_MODULES_DIRECTORY } from './projectFiles';

const GEOLOCATION_SOURCE = '@react-native-community/geolocation/ios/RNCGeolocation.mm';

function readInstalledFile(path: string) {
  return readFileSync(join(NODE_MODULES_DIRECTORY, path), 'utf8');
}

test('iOS location continues in the background and never pauses', () => {
  expect(readInstalledFile(GEOLOCATION_SOURCE)).toMatch(
    /\[self enableBackgroundLocationUpdates\];\s+_locationManager.pausesLocationUpdatesAutomatically = NO;/,
  );
});

test('an iOS location grant starts no updates by itself', () => {
  expect(readInstalledFile(GEOLOCATION_SOURCE)).toContain(
    'if (_observingLocation || _pendingRequests.count > 0)',
  );
});

test('the iOS audio session uses no option that the Playback category rejects', () => {
  expect(readInstalledFile('react-native-sound/ios/RNSound.mm')).not.toContain('AllowBluetooth');
});

test.each(['react-native-image-resizer.podspec', 'ios/ImageResizer.mm'])(
  'the resizer needs neither RCT-Folly nor AssetsLibrary in %s',
  path => {
    const source = readInstalledFile(`@bam.tech/react-native-image-resizer/${path}`);

    expect(source).not.toMatch(/RCT-Folly|AssetsLibrary/);
  },
);

test('Android does not restart the foreground service', () => {
  const source = readInstalledFile(
    'react-native-background-actions/android/src/main/java/com/asterinet/react/bgactions/RNBackgroundActionsTask.java',
  );

  expect(source).not.toContain('return super.onStartCommand');
});
