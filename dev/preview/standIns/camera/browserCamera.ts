import type { Camera } from '@glimmerlane/mobile/src/device/camera/Camera';
import { simulator } from '../../simulator/simulator';
import { BrowserCodeScanner } from './BrowserCodeScanner';
import { BrowserViewfinder } from './BrowserViewfinder';

function hasPermission(): boolean {
  return simulator.conditions.getState().isCameraAllowed;
}

export const browserCamera: Camera = {
  hasPermission,
  requestPermission: async () => hasPermission(),
  CodeScanner: BrowserCodeScanner,
  Viewfinder: BrowserViewfinder,
};
