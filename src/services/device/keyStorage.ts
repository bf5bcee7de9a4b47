import * as SecureStore from 'expo-secure-store';

import type { KeyStorage } from '@/services/security';

const ITEM_NAME = 'vaultKey';

// No requireAuthentication: it rejects PIN-only phones, and adding a fingerprint destroys the key.
const ITEM_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
};

export const keyStorage: KeyStorage = {
  async readKey() {
    const base64Key = await SecureStore.getItemAsync(ITEM_NAME, ITEM_OPTIONS);
    if (base64Key === null) return null;
    return Uint8Array.from(atob(base64Key), (character) => character.charCodeAt(0));
  },
  writeKey: (key) =>
    SecureStore.setItemAsync(ITEM_NAME, btoa(String.fromCharCode(...key)), ITEM_OPTIONS),
  deleteKey: () => SecureStore.deleteItemAsync(ITEM_NAME, ITEM_OPTIONS),
};
