import type { Bytes, KeyStorage } from '@/services/security';

// Cache Storage holds binary values of any size behind a promise API.
const CACHE_NAME = 'tideover-preview';

type StoragePath = '/database' | '/vault-key';

export async function readStoredBytes(path: StoragePath): Promise<Bytes | null> {
  const cache = await caches.open(CACHE_NAME);
  const response = await cache.match(path);
  return response ? new Uint8Array(await response.arrayBuffer()) : null;
}

export async function writeStoredBytes(path: StoragePath, bytes: Uint8Array): Promise<void> {
  const response = new Response(new Uint8Array(bytes));
  const cache = await caches.open(CACHE_NAME);
  await cache.put(path, response);
}

export const browserKeyStorage: KeyStorage = {
  readKey: () => readStoredBytes('/vault-key'),
  writeKey: (key) => writeStoredBytes('/vault-key', key),
  async deleteKey() {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete('/vault-key');
  },
};
