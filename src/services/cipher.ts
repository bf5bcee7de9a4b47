import { normalizePassphrase } from '@/domain/passphrase';

import type { Bytes, CryptoService } from './security';

export const KEY_BYTE_COUNT = 32;
const IV_BYTE_COUNT = 12;

export interface EncryptedBytes {
  iv: Bytes;
  /** The AES-256-GCM output followed by its 16-byte authentication tag. */
  ciphertext: Bytes;
}

export function importCipherKey({ subtle }: CryptoService, keyBytes: Bytes): Promise<CryptoKey> {
  return subtle.importKey('raw', keyBytes, { name: 'AES-GCM' }, false, ['encrypt', 'decrypt']);
}

/** PBKDF2-SHA-256 of the normalized `passphrase`. */
export async function deriveCipherKey(
  crypto: CryptoService,
  passphrase: string,
  salt: Bytes,
  iterations: number,
): Promise<CryptoKey> {
  const passphraseBytes = new TextEncoder().encode(normalizePassphrase(passphrase));
  const baseKey = await crypto.subtle.importKey('raw', passphraseBytes, { name: 'PBKDF2' }, false, [
    'deriveBits',
  ]);
  const keyBits = await crypto.subtle.deriveBits(
    { name: 'PBKDF2', hash: 'SHA-256', salt, iterations },
    baseKey,
    KEY_BYTE_COUNT * 8,
  );
  return importCipherKey(crypto, new Uint8Array(keyBits));
}

/** Encrypts the UTF-8 encoding of `text` with a fresh random IV. */
export async function encryptText(
  crypto: CryptoService,
  key: CryptoKey,
  text: string,
): Promise<EncryptedBytes> {
  const iv = crypto.getRandomBytes(IV_BYTE_COUNT);
  const plaintext = new TextEncoder().encode(text);
  const ciphertext = await crypto.subtle.encrypt({ name: 'AES-GCM', iv }, key, plaintext);
  return { iv, ciphertext: new Uint8Array(ciphertext) };
}

/** Resolves to null when the tag does not match: `key` is wrong or the bytes were altered. */
export async function decryptBytes(
  { subtle }: CryptoService,
  key: CryptoKey,
  { iv, ciphertext }: EncryptedBytes,
): Promise<Bytes | null> {
  try {
    return new Uint8Array(await subtle.decrypt({ name: 'AES-GCM', iv }, key, ciphertext));
  } catch {
    return null;
  }
}
