import { createDecipheriv } from 'node:crypto';

import { createDatabase } from '@/database/database';
import { vaultNoteRepository } from '@/database/repositories';
import { loadVaultKey, saveVaultNote } from '@/redux/thunks/vaultThunks';

import { launchStore } from './testServices';

const TAG_BYTE_COUNT = 16;

export const SAFE_NOTE = { title: 'Safe combination', body: 'Left 12, right 34' };
export const INSURANCE_NOTE = { title: 'Home insurance', body: 'Policy HX-5521' };

/** Creates the vault key and saves `notes` with it. */
export async function seedVault(services, notes) {
  const store = await launchStore(services);
  const key = await store.dispatch(loadVaultKey());
  for (const note of notes) await store.dispatch(saveVaultNote(key, note));
}

export function readVaultRows(services) {
  return createDatabase(services.database).runTransaction(vaultNoteRepository.listRows);
}

/** Decrypts with Node's cipher API, independently of the app's own cipher code. */
export function decryptWithNode(key, iv, ciphertext) {
  const decipher = createDecipheriv('aes-256-gcm', key, iv);
  decipher.setAuthTag(ciphertext.subarray(-TAG_BYTE_COUNT));
  const body = ciphertext.subarray(0, -TAG_BYTE_COUNT);
  return Buffer.concat([decipher.update(body), decipher.final()]).toString();
}

export async function readVaultContents(services) {
  const rows = await readVaultRows(services);
  return rows.map(({ iv, cipherBody }) =>
    JSON.parse(decryptWithNode(services.keyStorage.key, iv, cipherBody)),
  );
}

export async function corruptVaultNote(services, id) {
  await services.database.executeQuery('UPDATE vault_notes SET iv = zeroblob(12) WHERE id = ?', [
    id,
  ]);
}

export function readDatabaseText(services) {
  return Buffer.from(services.database.exportBytes()).toString();
}
