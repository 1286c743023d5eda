import { VisionCamera } from 'react-native-vision-camera';
import type { Camera } from './Camera';
import { NativeCodeScanner } from './NativeCodeScanner';
import { NativeViewfinder } from './NativeViewfinder';

function hasPermission(): boolean {
  return VisionCamera.cameraPermissionStatus === 'authorized';
}

export const nativeCamera: Camera = {
  hasPermission,
  requestPermission: async () => hasPermission() || VisionCamera.requestCameraPermission(),
  CodeScanner: NativeCodeScanner,
  Viewfinder: NativeViewfinder,
};
