import ImageResizer from '@bam.tech/react-native-image-resizer';
import { unlink } from '@dr.pogodin/react-native-fs';
import { captureRef } from 'react-native-view-shot';
import type { ImageProcessor } from './ImageProcessor';
import { NativeRemoteImage } from './NativeRemoteImage';

const FILE_SCHEME = 'file://';

// The resizer applies the EXIF orientation itself, and kept metadata would include GPS tags.
const EXTRA_ROTATION_DEG = 0;
const SHOULD_KEEP_METADATA = false;

export const nativeImageProcessor: ImageProcessor = {
  async resizeImage(sourceUri, longEdgePx, quality) {
    const { uri, width, height, size } = await ImageResizer.createResizedImage(
      sourceUri,
      longEdgePx,
      longEdgePx,
      'JPEG',
      quality,
      EXTRA_ROTATION_DEG,
      null,
      SHOULD_KEEP_METADATA,
      { mode: 'contain', onlyScaleDown: true },
    );
    return { uri, width, height, byteCount: size };
  },
  async captureView(view) {
    // No `width` or `height`: both platforms would stretch the capture to them.
    // On iOS the default method returns a blank image for a view larger than the screen.
    const location = await captureRef(view, {
      format: 'jpg',
      quality: 1,
      useRenderInContext: true,
    });
    return location.startsWith(FILE_SCHEME) ? location : FILE_SCHEME + location;
  },
  // After a failure the system clears the file with the rest of its temporary directory.
  removeTemporaryImage: uri => unlink(uri).catch(() => {}),
  RemoteImage: NativeRemoteImage,
};
