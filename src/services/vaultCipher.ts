import type { DecryptedNote, NoteContent } from '@/domain/vaultNotes';
import type { VaultNote } from '@/types/vault';
import { parseNoteContent } from '@/validations/vault';

import { decryptBytes, encryptText } from './cipher';
import type { CryptoService } from './security';

export async function encryptNote(
  crypto: CryptoService,
  key: CryptoKey,
  { title, body }: NoteContent,
): Promise<Pick<VaultNote, 'cipherBody' | 'iv'>> {
  const { iv, ciphertext } = await encryptText(crypto, key, JSON.stringify({ title, body }));
  return { cipherBody: ciphertext, iv };
}

/** Never rejects, so that a damaged note fails alone. */
export async function decryptNote(
  crypto: CryptoService,
  key: CryptoKey,
  { id, cipherBody, iv, updatedAt }: VaultNote,
): Promise<DecryptedNote> {
  const plaintext = await decryptBytes(crypto, key, {
    iv: new Uint8Array(iv),
    ciphertext: new Uint8Array(cipherBody),
  });
  return { id, updatedAt, content: plaintext && parseNoteContent(plaintext) };
}
