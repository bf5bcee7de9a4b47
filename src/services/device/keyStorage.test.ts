import { setItemAsync } from 'expo-secure-store';

import { keyStorage } from './keyStorage';

const mockItems = new Map<string, string>();

jest.mock('expo-secure-store', () => ({
  WHEN_PASSCODE_SET_THIS_DEVICE_ONLY: 'whenPasscodeSet',
  getItemAsync: async (name: string) => mockItems.get(name) ?? null,
  setItemAsync: jest.fn(async (name: string, value: string) => mockItems.set(name, value)),
  deleteItemAsync: async (name: string) => mockItems.delete(name),
}));

const KEY = Uint8Array.of(0, 1, 127, 128, 255);

beforeEach(() => mockItems.clear());

it('reads the bytes that were written', async () => {
  await keyStorage.writeKey(KEY);

  await expect(keyStorage.readKey()).resolves.toEqual(KEY);
});

it('reads null after the key is deleted', async () => {
  await keyStorage.writeKey(KEY);

  await keyStorage.deleteKey();

  await expect(keyStorage.readKey()).resolves.toBeNull();
});

it('ties the key to the passcode without requireAuthentication', async () => {
  await keyStorage.writeKey(KEY);

  expect(setItemAsync).toHaveBeenLastCalledWith('vaultKey', 'AAF/gP8=', {
    keychainAccessible: 'whenPasscodeSet',
  });
});
