import {
  BACKUP_ENCRYPTION,
  BACKUP_HEADER,
  createRefusal,
  readBackupFile,
  type BackupReadResult,
  type EncryptedBackup,
} from '@/validations/backupFile';
import { BACKUP_PROBLEMS } from '@/validations/backupProblems';

import { decodeBase64, encodeBase64 } from './base64';
import { decryptBytes, deriveCipherKey, encryptText } from './cipher';
import type { CryptoService } from './security';

const SALT_BYTE_COUNT = 16;

/** Resolves to the text of an encrypted backup file whose plaintext is `plainFileText`. */
export async function encryptBackup(
  crypto: CryptoService,
  plainFileText: string,
  passphrase: string,
): Promise<string> {
  const salt = crypto.getRandomBytes(SALT_BYTE_COUNT);
  const key = await deriveCipherKey(crypto, passphrase, salt, BACKUP_ENCRYPTION.iterations);
  const { iv, ciphertext } = await encryptText(crypto, key, plainFileText);
  const file: EncryptedBackup = {
    encryption: { ...BACKUP_ENCRYPTION, salt: encodeBase64(salt), iv: encodeBase64(iv) },
    ciphertext: encodeBase64(ciphertext),
  };
  return JSON.stringify({ ...BACKUP_HEADER, ...file }, null, 2);
}

/** Resolves to null for a wrong passphrase, which AES-GCM cannot tell from altered ciphertext. */
export async function decryptBackup(
  crypto: CryptoService,
  file: EncryptedBackup,
  passphrase: string,
): Promise<BackupReadResult | null> {
  const salt = decodeBase64(file.encryption.salt);
  const iv = decodeBase64(file.encryption.iv);
  const ciphertext = decodeBase64(file.ciphertext);
  if (!salt || !iv || !ciphertext) return createRefusal(BACKUP_PROBLEMS.damaged);

  const key = await deriveCipherKey(crypto, passphrase, salt, file.encryption.iterations);
  const plaintext = await decryptBytes(crypto, key, { iv, ciphertext });
  if (!plaintext) return null;
  const result = readBackupFile(plaintext);
  return result.kind === 'encrypted' ? createRefusal(BACKUP_PROBLEMS.damaged) : result;
}
