import type { KeyValueStore } from '@glimmerlane/mobile/src/device/keyValue/KeyValueStore';
import type { TokenStore } from '@glimmerlane/mobile/src/device/token/TokenStore';
import { assertStorageAvailable } from '../simulator/simulator';

const TOKEN_KEY = 'keychain.token';

export const browserKeyValueStore: KeyValueStore = {
  getAllKeys: async () => Object.keys(localStorage),
  getItem: async key => localStorage.getItem(key),
  async setItem(key, value) {
    assertStorageAvailable();
    localStorage.setItem(key, value);
  },
  removeItem: async key => localStorage.removeItem(key),
};

export const browserTokenStore: TokenStore = {
  loadToken: async () => localStorage.getItem(TOKEN_KEY),
  saveToken: async token => localStorage.setItem(TOKEN_KEY, token),
  clearToken: async () => localStorage.removeItem(TOKEN_KEY),
};
