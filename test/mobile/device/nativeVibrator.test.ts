import { resetPlatform } from '../support/resetPlatform';

test.each([
  ['android', 'arrival', [0, 400]],
  ['android', 'warning', [0, 400, 200, 400, 200, 400]],
  ['ios', 'arrival', [0]],
  ['ios', 'warning', [0, 600, 600]],
] as const)('on %s, %s vibrates with the pattern %j', (platform, kind, expectedPattern) => {
  const { Vibration } = resetPlatform(platform);
  const { nativeVibrator } = jest.requireActual(
    '@glimmerlane/mobile/src/device/vibration/nativeVibrator',
  );

  nativeVibrator.vibrate(kind);

  expect(Vibration.vibrate).toHaveBeenCalledWith(expectedPattern);
});
