import { PLATFORMS, resetPlatform } from '../support/resetPlatform';

describe.each(PLATFORMS)('on %s', platform => {
  function loadTokenStore() {
    const entries = new Map();
    resetPlatform(platform, {
      RNKeychainManager: {
        getConstants: () => ({}),
        getGenericPasswordForOptions: async ({ service }) => entries.get(service) ?? false,
        resetGenericPasswordForOptions: async ({ service }) => entries.delete(service),
        setGenericPasswordForOptions: async (options, username, password) =>
          entries.set(options.service, { options, username, password }),
      },
    });
    const { nativeTokenStore } = jest.requireActual(
      '@glimmerlane/mobile/src/device/token/nativeTokenStore',
    );
    return { entries, tokenStore: nativeTokenStore };
  }

  test('a saved token is loaded', async () => {
    const { tokenStore } = loadTokenStore();

    await tokenStore.saveToken('a.b.c');

    expect(await tokenStore.loadToken()).toBe('a.b.c');
  });

  test('a cleared token loads as null', async () => {
    const { tokenStore } = loadTokenStore();
    await tokenStore.saveToken('a.b.c');

    await tokenStore.clearToken();

    expect(await tokenStore.loadToken()).toBeNull();
  });

  test('the token stays on this device and needs no biometric prompt', async () => {
    const { entries, tokenStore } = loadTokenStore();

    await tokenStore.saveToken('a.b.c');

    expect([...entries.values()][0].options).toMatchObject({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    });
  });
});
