import type { Camera } from '@glimmerlane/mobile/src/device/camera/Camera';
import { simulator } from '../../simulator/simulator';

export const browserCamera: Camera = {
  requestPermission: async () => simulator.conditions.getState().isCameraAllowed,
  CodeScanner: () => null,
};
