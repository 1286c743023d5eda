import { NativeRemoteImage } from '@glimmerlane/mobile/src/device/imaging/NativeRemoteImage';
import { randomUUID } from 'node:crypto';
import { useEffect, useImperativeHandle } from 'react';
import { View } from 'react-native';

/** Puts a file outside the store, as the camera does, and returns its URI. */
export function createTemporaryImage(disk, content = Buffer.from('camera image')) {
  const uri = `file:///tmp/${randomUUID()}.jpg`;
  disk.temporaryFiles.set(uri, content);
  return uri;
}

/** Adds `controls.captures`: the facing and flash setting of each photo taken. */
export function createFakeCamera(controls) {
  controls.captures = [];

  function Viewfinder({ ref, ...props }) {
    const { facing, isActive, onReady } = props;
    useEffect(() => {
      if (isActive) onReady();
    }, [facing, isActive, onReady]);
    useImperativeHandle(ref, () => ({
      async takePhoto({ isFlashOn }) {
        controls.captures.push({ facing, isFlashOn });
        return createTemporaryImage(controls.disk);
      },
    }));
    return <View testID="viewfinder" {...props} />;
  }

  return {
    hasPermission: () => controls.isCameraAllowed,
    requestPermission: async () => controls.isCameraAllowed,
    CodeScanner: props => <View testID="code-scanner" {...props} />,
    Viewfinder,
  };
}

/** Copies bytes unchanged, and reports every image as a 3:4 portrait. */
export function createFakeImageProcessor({ disk }) {
  return {
    async resizeImage(sourceUri, longEdgePx) {
      const content = disk.temporaryFiles.get(sourceUri);
      if (!content) throw new Error(`ENOENT: ${sourceUri} does not exist`);
      const uri = createTemporaryImage(disk, content);
      return { uri, width: longEdgePx * 0.75, height: longEdgePx, byteCount: content.length };
    },
    captureView: async () => createTemporaryImage(disk, Buffer.from('captured view')),
    removeTemporaryImage: async uri => void disk.temporaryFiles.delete(uri),
    RemoteImage: NativeRemoteImage,
  };
}
