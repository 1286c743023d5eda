import * as Keychain from 'react-native-keychain';
import type { TokenStore } from './TokenStore';

const SERVICE = 'app.glimmerlane.session';
const USERNAME = 'token';

export const nativeTokenStore: TokenStore = {
  async loadToken() {
    const credentials = await Keychain.getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },
  async saveToken(token) {
    await Keychain.setGenericPassword(USERNAME, token, {
      service: SERVICE,
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async clearToken() {
    await Keychain.resetGenericPassword({ service: SERVICE });
  },
};
