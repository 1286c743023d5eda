import { createStore } from 'zustand';

/** What the simulated phone's camera points at. */
interface CameraSourceState {
  /** `none` simulates a phone without a usable camera. */
  kind: 'scene' | 'webcam' | 'image' | 'none';
  /** Used when `kind` is `image`. A data URL or an object URL. */
  imageUrl: string | null;
  /** The phone is held sideways. Applies to the drawn scene. */
  isLandscape: boolean;
}

export const cameraSource = createStore<CameraSourceState>(() => ({
  kind: 'scene',
  imageUrl: null,
  isLandscape: false,
}));

declare global {
  interface Window {
    cameraSource: typeof cameraSource;
  }
}

window.cameraSource = cameraSource;
