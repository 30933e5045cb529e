import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenEntryName, TokenStore } from '../tokenStore';

/** Android rejects an empty username. */
const USERNAME = 'ebba';

function getServiceName(name: TokenEntryName): string {
  return `app.ebba.${name}`;
}

export const nativeTokenStore: TokenStore = {
  async readToken(name) {
    const credentials = await getGenericPassword({ service: getServiceName(name) });
    return credentials ? credentials.password : null;
  },

  async writeToken(name, value) {
    const result = await setGenericPassword(USERNAME, value, {
      service: getServiceName(name),
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the entry "${name}"`);
    }
  },

  async deleteToken(name) {
    await resetGenericPassword({ service: getServiceName(name) });
  },
};
