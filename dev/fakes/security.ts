import type {
  AuthenticationResult,
  AuthenticationService,
  Bytes,
  CryptoService,
  KeyStorage,
  ScreenPrivacyService,
} from '@/services/security';

export interface FakeAuthentication extends AuthenticationService {
  promptCount: number;
  setDeviceLock(hasDeviceLock: boolean): void;
  /** Applies to one prompt; later prompts succeed. `pending` holds it until `resolvePrompt`. */
  setNextResult(result: AuthenticationResult | 'pending'): void;
  getNextResult(): AuthenticationResult | 'pending';
  resolvePrompt(result: AuthenticationResult): void;
}

export function createFakeAuthentication(): FakeAuthentication {
  let isDeviceLockSet = true;
  let nextResult: AuthenticationResult | 'pending' = 'success';
  let resolvePendingPrompt: ((result: AuthenticationResult) => void) | null = null;

  const authentication: FakeAuthentication = {
    promptCount: 0,
    hasDeviceLock: async () => isDeviceLockSet,
    async authenticate() {
      if (!isDeviceLockSet) return 'noDeviceLock';
      authentication.promptCount += 1;
      const result = nextResult;
      nextResult = 'success';
      if (result !== 'pending') return result;
      return new Promise((resolve) => {
        resolvePendingPrompt = resolve;
      });
    },
    setDeviceLock(hasDeviceLock) {
      isDeviceLockSet = hasDeviceLock;
    },
    setNextResult(result) {
      nextResult = result;
    },
    getNextResult: () => nextResult,
    resolvePrompt(result) {
      if (!resolvePendingPrompt) {
        throw new Error(`resolvePrompt('${result}') was called with no pending prompt`);
      }
      resolvePendingPrompt(result);
      resolvePendingPrompt = null;
    },
  };
  return authentication;
}

export interface FakeKeyStorage extends KeyStorage {
  key: Bytes | null;
}

/** Stores and returns copies, so a caller that zeroes its key does not change the stored one. */
export function createFakeKeyStorage(): FakeKeyStorage {
  const keyStorage: FakeKeyStorage = {
    key: null,
    readKey: async () => keyStorage.key?.slice() ?? null,
    async writeKey(key) {
      keyStorage.key = key.slice();
    },
    async deleteKey() {
      keyStorage.key = null;
    },
  };
  return keyStorage;
}

/** Real cryptography: the Web Crypto API of Node or the browser. */
export function createWebCrypto(): CryptoService {
  const { crypto } = globalThis;
  return {
    subtle: crypto.subtle,
    getRandomBytes: (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
    createUuid: () => crypto.randomUUID(),
  };
}

export interface FakeScreenPrivacy extends ScreenPrivacyService {
  isProtected: boolean;
}

export function createFakeScreenPrivacy(): FakeScreenPrivacy {
  const screenPrivacy: FakeScreenPrivacy = {
    isProtected: false,
    async enableProtection() {
      screenPrivacy.isProtected = true;
    },
    async disableProtection() {
      screenPrivacy.isProtected = false;
    },
  };
  return screenPrivacy;
}
