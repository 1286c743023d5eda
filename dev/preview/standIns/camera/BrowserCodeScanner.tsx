import type { CodeScannerProps } from '@glimmerlane/mobile/src/device/camera/Camera';
import jsQR from 'jsqr';
import { useEffect, useRef } from 'react';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { CameraFeed } from './CameraFeed';
import type { CameraFeedHandle } from './CameraFeed';
import { cameraSource } from './cameraSource';

const SCAN_INTERVAL_MS = 250;

export function BrowserCodeScanner({
  isActive,
  onCode,
  onUnavailable,
}: CodeScannerProps): ReactElement {
  const feedRef = useRef<CameraFeedHandle>(null);
  const canShowCode = useStore(cameraSource, state => state.kind !== 'scene');

  useEffect(() => {
    if (!isActive || !canShowCode) return undefined;
    const timer = setInterval(() => {
      const frame = feedRef.current?.drawFrame();
      if (!frame) return;
      const { width, height } = frame.canvas;
      const code = jsQR(frame.getImageData(0, 0, width, height).data, width, height);
      if (code?.data) onCode(code.data);
    }, SCAN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive, canShowCode, onCode]);

  return <CameraFeed ref={feedRef} objectFit="cover" onUnavailable={onUnavailable} />;
}
