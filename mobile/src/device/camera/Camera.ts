import type { ComponentType } from 'react';

export interface CodeScannerProps {
  isActive: boolean;
  isTorchOn: boolean;
  /** Runs for every frame that shows a QR code. */
  onCode(text: string): void;
  /** There is no usable camera. */
  onUnavailable(): void;
}

export interface Camera {
  requestPermission(): Promise<boolean>;
  /** Fills its parent. */
  CodeScanner: ComponentType<CodeScannerProps>;
}
