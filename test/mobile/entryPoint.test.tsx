import { App } from '@glimmerlane/mobile/src/App';
import { selectIsRestored } from '@glimmerlane/mobile/src/state/device/deviceSlice';
import { render } from '@testing-library/react-native';
import { AppRegistry, NativeModules } from 'react-native';
import { createFakeNativeFileSystem } from './support/fakeNativeFileSystem';
import { EMITTER_METHODS } from './support/resetPlatform';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The screens, and the adapters that wrap native views, take no part in start-up.
jest.mock('@glimmerlane/mobile/src/App', () => ({ App: jest.fn() }));
jest.mock('@glimmerlane/mobile/src/device/camera/nativeCamera', () => ({}));
jest.mock('@glimmerlane/mobile/src/device/imaging/nativeImageProcessor', () => ({}));
jest.mock('@glimmerlane/mobile/src/device/map/NativeMapView', () => ({}));

test('the entry point renders the app with a runtime that starts on the real adapters', async () => {
  Object.assign(globalThis, { API_URL: 'unused://api', MAPBOX_TOKEN: null });
  Object.assign(NativeModules, {
    ReactNativeFs: createFakeNativeFileSystem(),
    ReactNativeKCKeepAwake: {},
    RNBackgroundActions: EMITTER_METHODS,
    RNCGeolocation: { ...EMITTER_METHODS, setConfiguration() {} },
    RNCNetInfo: {
      ...EMITTER_METHODS,
      configure() {},
      getCurrentState: async () => ({ type: 'none', isConnected: false }),
    },
    RNKeychainManager: {
      getConstants: () => ({}),
      getGenericPasswordForOptions: async () => false,
    },
    RNShare: { getConstants: () => ({}) },
    RNSound: { ...EMITTER_METHODS, getDirectories: () => ({}) },
  });
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('@glimmerlane/mobile/index');
  const [appName, getRoot] = registerComponent.mock.lastCall;
  const Root = getRoot();
  render(<Root />);
  const [{ runtime }] = jest.mocked(App).mock.lastCall;
  await runtime.restoration;

  expect(appName).toBe('Glimmerlane');
  expect(selectIsRestored(runtime.store.getState())).toBe(true);
});
