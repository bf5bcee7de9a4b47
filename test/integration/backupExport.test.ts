import { pbkdf2Sync } from 'node:crypto';

import * as schema from '@/database/schema';
import { exportBackup } from '@/redux/thunks/backupThunks';
import { backupTablesSchema } from '@/validations/backupTables';

import {
  createBackupText,
  FAMILY_RECORDS,
  launchSeededStore,
  PASSPHRASE,
} from '../support/backupSupport';
import { buildMedicalCard, buildSupplyItem } from '../support/builders';
import { decryptWithNode, SAFE_NOTE, seedVault } from '../support/vaultSupport';

const EXCLUDED_TABLES = ['vaultNotes'];

it('has a backup decision for every table of the schema', () => {
  const decidedTables = [...Object.keys(backupTablesSchema.shape), ...EXCLUDED_TABLES];

  expect(decidedTables.sort()).toEqual(Object.keys(schema).sort());
});

it('writes every table except the vault', async () => {
  const { services, store } = await launchSeededStore(FAMILY_RECORDS);
  await seedVault(services, [SAFE_NOTE]);

  const { exportedAt } = await store.dispatch(exportBackup(null));

  expect(JSON.parse(services.files.savedFiles[0].text)).toEqual({
    format: 'tideover-backup',
    schemaVersion: 1,
    exportedAt,
    tables: {
      ...FAMILY_RECORDS,
      preferences: { ...FAMILY_RECORDS.preferences, lastBackupAt: exportedAt },
    },
  });
});

it('names the file after the local date', async () => {
  const { services, store } = await launchSeededStore();

  await store.dispatch(exportBackup(null));

  expect(services.files.savedFiles[0].name).toBe('tideover-backup-2027-01-11.json');
});

it('writes no file with a value that restore would refuse', async () => {
  const { services, store } = await launchSeededStore({
    supplyItems: [buildSupplyItem({ quantity: -1 })],
  });

  await expect(store.dispatch(exportBackup(null))).rejects.toThrow(/supplies/);
  expect(services.files.savedFiles).toEqual([]);
});

it('writes no file above 100 MB', async () => {
  // Each control character takes 6 bytes in JSON, so 280 cards take 100.8 MB.
  const text = '\u0001'.repeat(20_000);
  const medicalCards = Array.from({ length: 280 }, () =>
    buildMedicalCard({ allergies: text, medications: text, conditions: text }),
  );
  const { services, store } = await launchSeededStore({ medicalCards });

  await expect(store.dispatch(exportBackup(null))).rejects.toThrow(/larger than 100 MB/);
  expect(services.files.savedFiles).toHaveLength(0);
});

describe('with a passphrase', () => {
  it("decrypts to the plain file with Node's PBKDF2 and AES-256-GCM", async () => {
    const { encryption, ciphertext } = JSON.parse(
      await createBackupText(FAMILY_RECORDS, PASSPHRASE),
    );
    const [salt, iv, bytes] = [encryption.salt, encryption.iv, ciphertext].map((text) =>
      Buffer.from(text, 'base64'),
    );

    const plainText = decryptWithNode(
      pbkdf2Sync(PASSPHRASE, salt, 600_000, 32, 'sha256'),
      iv,
      bytes,
    );

    expect(plainText).toBe(await createBackupText(FAMILY_RECORDS));
  });

  it('has no other readable content than its parameters', async () => {
    const file = JSON.parse(await createBackupText(FAMILY_RECORDS, PASSPHRASE));

    expect(Object.keys(file)).toEqual(['format', 'schemaVersion', 'encryption', 'ciphertext']);
  });

  it('uses a fresh salt for each file', async () => {
    const firstFile = JSON.parse(await createBackupText({}, PASSPHRASE));
    const secondFile = JSON.parse(await createBackupText({}, PASSPHRASE));

    expect(firstFile.encryption.salt).not.toBe(secondFile.encryption.salt);
  });
});
