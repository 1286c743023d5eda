import type { ViewfinderProps } from '@glimmerlane/mobile/src/device/camera/Camera';
import { useImperativeHandle, useRef } from 'react';
import type { ReactElement } from 'react';
import { CameraFeed } from './CameraFeed';
import type { CameraFeedHandle } from './CameraFeed';
import { cameraSource } from './cameraSource';
import { encodeJpeg, fetchBlob } from './canvas';

const CAPTURE_QUALITY = 0.95;

export function BrowserViewfinder({
  ref,
  facing,
  isActive,
  onReady,
  onUnavailable,
}: ViewfinderProps): ReactElement | null {
  const feedRef = useRef<CameraFeedHandle>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { kind, imageUrl } = cameraSource.getState();
      // A chosen file is passed on unchanged, so that its EXIF data reaches the resizer.
      if (kind === 'image' && imageUrl !== null) {
        return URL.createObjectURL(await fetchBlob(imageUrl));
      }
      const frame = feedRef.current?.drawFrame();
      if (!frame) throw new Error('takePhoto was called before the first frame');
      return URL.createObjectURL(encodeJpeg(frame.canvas, CAPTURE_QUALITY));
    },
  }));

  if (!isActive) return null;
  return (
    <CameraFeed
      key={facing}
      ref={feedRef}
      objectFit="contain"
      onReady={onReady}
      onUnavailable={onUnavailable}
    />
  );
}
