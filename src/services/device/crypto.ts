import { getRandomValues, randomUUID } from 'expo-crypto';
import { subtle } from 'react-native-quick-crypto';

import type { CryptoService } from '@/services/security';

export const crypto: CryptoService = {
  // The library implements Web Crypto but declares its own key and algorithm types.
  subtle: subtle as unknown as CryptoService['subtle'],
  // expo-crypto's getRandomBytes can fall back to Math.random in development.
  getRandomBytes: (byteCount) => getRandomValues(new Uint8Array(byteCount)),
  createUuid: randomUUID,
};
