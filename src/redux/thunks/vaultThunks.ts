import { vaultNoteRepository } from '@/database/repositories';
import { sortNotesByRecency, type DecryptedNote, type NoteContent } from '@/domain/vaultNotes';
import { importCipherKey, KEY_BYTE_COUNT } from '@/services/cipher';
import { decryptNote, encryptNote } from '@/services/vaultCipher';

import { commitChanges } from '../commitChanges';
import type { AsyncThunk } from '../store';

/** Resolves to whether the phone has a device lock. Without one, deletes the vault key. */
export function checkDeviceLock(): AsyncThunk<boolean> {
  return async (_dispatch, _getState, { services }) => {
    const hasDeviceLock = await services.authentication.hasDeviceLock();
    // A failed deletion is repeated by the next check.
    if (!hasDeviceLock) await services.keyStorage.deleteKey().catch(() => undefined);
    return hasDeviceLock;
  };
}

/**
 * Call only after a successful authentication. A vault without notes gets a new key. Resolves to
 * null when notes exist but their key does not.
 */
export function loadVaultKey(): AsyncThunk<CryptoKey | null> {
  return async (_dispatch, _getState, { database, services: { crypto, keyStorage } }) => {
    const storedNotes = await database.runTransaction(vaultNoteRepository.listRows);
    if (storedNotes.length > 0) {
      const keyBytes = await keyStorage.readKey();
      return keyBytes?.length === KEY_BYTE_COUNT ? importCipherKey(crypto, keyBytes) : null;
    }

    // An iOS keychain item survives an uninstall, so a leftover key can exist.
    await keyStorage.deleteKey();
    const keyBytes = crypto.getRandomBytes(KEY_BYTE_COUNT);
    await keyStorage.writeKey(keyBytes);
    return importCipherKey(crypto, keyBytes);
  };
}

export function listVaultNotes(key: CryptoKey): AsyncThunk<DecryptedNote[]> {
  return async (_dispatch, _getState, { database, services }) => {
    const storedNotes = await database.runTransaction(vaultNoteRepository.listRows);
    return sortNotesByRecency(
      await Promise.all(storedNotes.map((note) => decryptNote(services.crypto, key, note))),
    );
  };
}

/** Inserts a note when `id` is absent. Resolves to the note's id. */
export function saveVaultNote(
  key: CryptoKey,
  content: NoteContent,
  id?: number,
): AsyncThunk<number> {
  return (dispatch, _getState, { services }) =>
    dispatch(
      commitChanges(async (unitOfWork) => {
        const encryptedFields = await encryptNote(services.crypto, key, content);
        const [note] = await vaultNoteRepository.saveRows(unitOfWork.transaction, [
          { id, ...encryptedFields, updatedAt: unitOfWork.now },
        ]);
        if (!note) throw new Error('Saving to vaultNotes returned no row');
        return note.id;
      }),
    );
}

export function deleteVaultNote(id: number): AsyncThunk {
  return commitChanges((unitOfWork) =>
    vaultNoteRepository.deleteRows(unitOfWork.transaction, [id]),
  );
}

/** The next `loadVaultKey` finds no notes and replaces any stored key. */
export function deleteAllVaultNotes(): AsyncThunk {
  return commitChanges((unitOfWork) => vaultNoteRepository.deleteAllRows(unitOfWork.transaction));
}
