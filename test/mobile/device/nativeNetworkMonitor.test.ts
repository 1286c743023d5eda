import { EMITTER_METHODS, PLATFORMS, resetPlatform } from '../support/resetPlatform';

afterEach(() => jest.restoreAllMocks());

describe.each(PLATFORMS)('on %s', platform => {
  function getFirstReport(isConnected: boolean | null) {
    const getCurrentState = async () => ({ type: 'cellular', isConnected });
    resetPlatform(platform, {
      RNCNetInfo: { ...EMITTER_METHODS, getCurrentState, configure() {} },
    });
    const { createNativeNetworkMonitor } = jest.requireActual(
      '@glimmerlane/mobile/src/device/network/nativeNetworkMonitor',
    );
    return new Promise(resolve => createNativeNetworkMonitor().subscribe(resolve));
  }

  beforeEach(() => {
    jest.spyOn(globalThis, 'fetch').mockRejectedValue(new Error('Unexpected request'));
  });

  test.each([
    [true, true],
    [false, false],
    [null, true],
  ])('isConnected %s is reported as isOnline %s', async (isConnected, expected) => {
    expect(await getFirstReport(isConnected)).toBe(expected);
  });

  test('no third-party host is polled', async () => {
    await getFirstReport(true);

    expect(fetch).not.toHaveBeenCalled();
  });
});
