import type { ComponentType, Ref } from 'react';

export interface CodeScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Runs for every frame that shows a QR code. */
  onCode(text: string): void;
  /** There is no usable camera. */
  onUnavailable(): void;
}

export type CameraFacing = 'back' | 'front';

export interface ViewfinderHandle {
  /** Resolves with the URI of a temporary JPEG, whose orientation may be in its EXIF data. */
  takePhoto(options: { isFlashOn: boolean }): Promise<string>;
}

export interface ViewfinderProps {
  ref: Ref<ViewfinderHandle>;
  facing: CameraFacing;
  isActive: boolean;
  /** `takePhoto` can be called. */
  onReady(): void;
  /** There is no usable camera for `facing`. */
  onUnavailable(): void;
  /** The clockwise rotation that keeps an icon upright as the phone turns. */
  onRotationChange(rotationDeg: number): void;
}

export interface Camera {
  requestPermission(): Promise<boolean>;
  /** Never prompts. */
  hasPermission(): boolean;
  /** Fills its parent. */
  CodeScanner: ComponentType<CodeScannerProps>;
  /** Fills its parent. Photos are portrait or landscape according to how the phone is held. */
  Viewfinder: ComponentType<ViewfinderProps>;
}
