import type * as ReactNative from 'react-native';

export const PLATFORMS = ['android', 'ios'] as const;
export type PlatformName = (typeof PLATFORMS)[number];

/**
 * Reloads react-native as `platform`, with `nativeModules` in place of the native code. Modules
 * loaded afterwards with `jest.requireActual` run each library's real JavaScript over those fakes.
 */
export function resetPlatform(platform: PlatformName, nativeModules: object = {}) {
  jest.resetModules();
  const reactNative = jest.requireActual<typeof ReactNative>('react-native');
  reactNative.Platform.OS = platform;
  Object.assign(reactNative.NativeModules, nativeModules);
  return reactNative;
}

/** The methods that `NativeEventEmitter` requires of a native module. */
export const EMITTER_METHODS = { addListener() {}, removeListeners() {} };
