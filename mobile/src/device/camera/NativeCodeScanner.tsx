import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Camera } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';
import type { TargetBarcodeFormat } from 'react-native-vision-camera-barcode-scanner';
import type { CodeScannerProps } from './Camera';
import { useAvailableDevice } from './useAvailableDevice';

// A new array would rebuild the output on every render.
const BARCODE_FORMATS: TargetBarcodeFormat[] = ['qr-code'];

export function NativeCodeScanner({
  isActive,
  isTorchOn,
  onCode,
  onUnavailable,
}: CodeScannerProps): ReactElement | null {
  const device = useAvailableDevice('back', onUnavailable);
  const [isRunning, setIsRunning] = useState(false);
  const scannerOutput = useBarcodeScannerOutput({
    barcodeFormats: BARCODE_FORMATS,
    onBarcodeScanned(barcodes) {
      for (const { rawValue } of barcodes) if (rawValue) onCode(rawValue);
    },
    // The error concerns one frame, and the next frame is scanned regardless.
    onError: () => {},
  });
  if (!device) return null;

  // Setting the torch of a stopped session fails, which `onError` would report as no camera.
  const canSetTorch = device.hasTorch && isActive && isRunning;
  const torchMode = isTorchOn ? 'on' : 'off';
  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={device}
      outputs={[scannerOutput]}
      isActive={isActive}
      torchMode={canSetTorch ? torchMode : undefined}
      onStarted={() => setIsRunning(true)}
      onStopped={() => setIsRunning(false)}
      onError={onUnavailable}
    />
  );
}
