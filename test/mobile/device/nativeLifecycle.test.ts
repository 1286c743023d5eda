import { nativeLifecycle } from '@glimmerlane/mobile/src/device/lifecycle/nativeLifecycle';
import { AppState, Linking } from 'react-native';

test.each([
  ['active', [[true]]],
  ['background', [[false]]],
  ['inactive', []],
] as const)('the app state %s is reported as %j', (state, expectedCalls) => {
  const listener = jest.fn();
  nativeLifecycle.subscribeToForeground(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall[1](state);

  expect(listener.mock.calls).toEqual(expectedCalls);
});

test('an opened link is reported by its URL', () => {
  const listener = jest.fn();
  nativeLifecycle.subscribeToUrls(listener);

  jest.mocked(Linking.addEventListener).mock.lastCall[1]({ url: 'trail:STAR2PND' });

  expect(listener).toHaveBeenCalledWith('trail:STAR2PND');
});

test('a launch without a link has a null initial URL', async () => {
  expect(await nativeLifecycle.getInitialUrl()).toBeNull();
});
