import { act } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

/**
 * Call before rendering, and undo with `jest.restoreAllMocks`. Returns a function that presses
 * Android's Back: the newest listener runs first, until one returns true.
 */
export function mockSystemBack() {
  const listeners = new Set<() => boolean | null | undefined>();
  jest.replaceProperty(Platform, 'OS', 'android');
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return () => act(async () => void [...listeners].reverse().some(listener => listener()));
}
