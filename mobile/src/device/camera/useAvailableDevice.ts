import { useEffect } from 'react';
import { useCameraDevice } from 'react-native-vision-camera';
import type { CameraDevice } from 'react-native-vision-camera';
import type { CameraFacing } from './Camera';

const DISCOVERY_TIMEOUT_MS = 4_000;

/** `useCameraDevice` returns undefined both while it loads and when there is no such camera. */
export function useAvailableDevice(
  facing: CameraFacing,
  onUnavailable: () => void,
): CameraDevice | undefined {
  const device = useCameraDevice(facing);
  useEffect(() => {
    if (device) return undefined;
    const timer = setTimeout(onUnavailable, DISCOVERY_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [device, onUnavailable]);
  return device;
}
