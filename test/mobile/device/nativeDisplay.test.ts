import { NativeModules } from 'react-native';

const nativeModule = { activate: jest.fn(), deactivate: jest.fn() };
NativeModules.ReactNativeKCKeepAwake = nativeModule;

test.each([
  [true, 'activate'],
  [false, 'deactivate'],
])('setKeepAwake(%s) calls %s', (isKeptAwake, methodName) => {
  const { nativeDisplay } = jest.requireActual(
    '@glimmerlane/mobile/src/device/display/nativeDisplay',
  );

  nativeDisplay.setKeepAwake(isKeptAwake);

  expect(nativeModule[methodName]).toHaveBeenCalledTimes(1);
});
