import { nativeCamera } from '@glimmerlane/mobile/src/device/camera/nativeCamera';
import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import { Camera, useCameraDevice, usePhotoOutput, VisionCamera } from 'react-native-vision-camera';
import { useBarcodeScannerOutput } from 'react-native-vision-camera-barcode-scanner';

jest.mock('react-native-vision-camera', () => ({
  Camera: jest.fn(() => null),
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
  VisionCamera: { requestCameraPermission: jest.fn(async () => false) },
}));
jest.mock('react-native-vision-camera-barcode-scanner', () => ({
  useBarcodeScannerOutput: jest.fn(),
}));

const { CodeScanner, Viewfinder } = nativeCamera;
const capturePhotoToFile = jest.fn(async () => ({ filePath: '/tmp/photo.jpg' }));
const getCameraProps = () => Camera.mock.lastCall[0];

beforeEach(() => {
  jest.clearAllMocks();
  useCameraDevice.mockReturnValue({ hasFlash: true, hasTorch: true });
  usePhotoOutput.mockReturnValue({ capturePhotoToFile });
});
afterEach(() => jest.useRealTimers());

function renderViewfinder(props = {}) {
  const ref = createRef();
  render(<Viewfinder ref={ref} facing="back" isActive {...props} />);
  return ref.current;
}

test.each([
  ['authorized', true, 0],
  ['not-determined', false, 1],
])(
  'with status %s, requestPermission resolves %s after %i prompts',
  async (status, isGranted, promptCount) => {
    VisionCamera.cameraPermissionStatus = status;

    expect(await nativeCamera.requestPermission()).toBe(isGranted);
    expect(VisionCamera.requestCameraPermission).toHaveBeenCalledTimes(promptCount);
  },
);

test('takePhoto resolves with the file URI of a JPEG', async () => {
  expect(await renderViewfinder().takePhoto({ isFlashOn: false })).toBe('file:///tmp/photo.jpg');
  expect(usePhotoOutput).toHaveBeenCalledWith({ containerFormat: 'jpeg' });
});

test.each([
  [true, 'on'],
  [false, 'off'],
])('with hasFlash %s, a requested flash is %s', async (hasFlash, flashMode) => {
  useCameraDevice.mockReturnValue({ hasFlash });

  await renderViewfinder().takePhoto({ isFlashOn: true });

  expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode }, {});
});

test('the front camera is not mirrored', () => {
  renderViewfinder({ facing: 'front' });

  expect(useCameraDevice).toHaveBeenCalledWith('front');
  expect(getCameraProps().mirrorMode).toBe('off');
});

test('a missing camera is reported only after time for its discovery', () => {
  jest.useFakeTimers();
  useCameraDevice.mockReturnValue(undefined);
  const onUnavailable = jest.fn();
  renderViewfinder({ onUnavailable });
  expect(onUnavailable).not.toHaveBeenCalled();

  jest.runOnlyPendingTimers();

  expect(onUnavailable).toHaveBeenCalledTimes(1);
});

test('the scanner reports only codes that have text', () => {
  const onCode = jest.fn();
  render(<CodeScanner isActive onCode={onCode} />);

  useBarcodeScannerOutput.mock.lastCall[0].onBarcodeScanned([{}, { rawValue: 'trail:H011Y234' }]);

  expect(onCode.mock.calls).toEqual([['trail:H011Y234']]);
});

test.each([
  [true, 'on'],
  [false, undefined],
])('with hasTorch %s, torchMode is %s once the session runs', (hasTorch, torchMode) => {
  useCameraDevice.mockReturnValue({ hasTorch });
  render(<CodeScanner isActive isTorchOn />);
  expect(getCameraProps().torchMode).toBeUndefined();

  act(() => getCameraProps().onStarted());

  expect(getCameraProps().torchMode).toBe(torchMode);
});
