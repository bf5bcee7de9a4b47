import * as SecureStore from 'expo-secure-store';

import type { KeyStorage } from '@/services/security';

import { decodeBase64, encodeBase64 } from '../base64';

const ITEM_NAME = 'vaultKey';

// No requireAuthentication: it rejects PIN-only phones, and adding a fingerprint destroys the key.
const ITEM_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
};

export const keyStorage: KeyStorage = {
  async readKey() {
    const base64Key = await SecureStore.getItemAsync(ITEM_NAME, ITEM_OPTIONS);
    if (base64Key === null) return null;
    const key = decodeBase64(base64Key);
    if (!key) throw new Error(`The secure store item "${ITEM_NAME}" is not Base64`);
    return key;
  },
  writeKey: (key) => SecureStore.setItemAsync(ITEM_NAME, encodeBase64(key), ITEM_OPTIONS),
  deleteKey: () => SecureStore.deleteItemAsync(ITEM_NAME, ITEM_OPTIONS),
};
