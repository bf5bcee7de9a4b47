export type AuthenticationResult =
  'success' | 'cancelled' | 'lockedOut' | 'noDeviceLock' | 'failed';

export interface AuthenticationService {
  /** True when a PIN, pattern, passcode or biometric lock is set up. */
  hasDeviceLock(): Promise<boolean>;
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
}

export type Bytes = Uint8Array<ArrayBuffer>;

export interface KeyStorage {
  /** Resolves to null when no vault key is stored. */
  readKey(): Promise<Bytes | null>;
  writeKey(key: Bytes): Promise<void>;
  deleteKey(): Promise<void>;
}

export interface CryptoService {
  subtle: Pick<SubtleCrypto, 'importKey' | 'deriveBits' | 'encrypt' | 'decrypt'>;
  getRandomBytes(byteCount: number): Bytes;
  createUuid(): string;
}

/** Hides the app's content from screenshots and the app switcher. */
export interface ScreenPrivacyService {
  enableProtection(): Promise<void>;
  disableProtection(): Promise<void>;
}
