import { useImperativeHandle } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, usePhotoOutput } from 'react-native-vision-camera';
import type { ViewfinderProps } from './Camera';
import { useAvailableDevice } from './useAvailableDevice';

export function NativeViewfinder({
  ref,
  facing,
  isActive,
  onReady,
  onUnavailable,
  onRotationChange,
}: ViewfinderProps): ReactElement | null {
  const device = useAvailableDevice(facing, onUnavailable);
  // The default container on iOS is HEIC.
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });

  useImperativeHandle(ref, () => ({
    async takePhoto({ isFlashOn }) {
      const flashMode = isFlashOn && device?.hasFlash ? 'on' : 'off';
      const { filePath } = await photoOutput.capturePhotoToFile({ flashMode }, {});
      return `file://${filePath}`;
    },
  }));

  if (!device) return null;
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      // The screen is locked to portrait, so only the sensors can tell that the phone has turned.
      orientationSource="device"
      // The default mirrors selfies, and with them the lettering on a display.
      mirrorMode="off"
      allowBackgroundAudioPlayback
      resizeMode="contain"
      enableNativeTapToFocusGesture
      enableNativeZoomGesture
      onStarted={onReady}
      onError={onUnavailable}
      onUIRotationChanged={onRotationChange}
    />
  );
}
