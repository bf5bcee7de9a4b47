import * as fc from 'fast-check';

import { exportBackup } from '@/redux/thunks/backupThunks';
import { deleteAllData } from '@/redux/thunks/deletionThunks';
import { updatePreferences } from '@/redux/thunks/preferenceThunks';
import { readBackupFile } from '@/validations/backupFile';
import { backupTablesSchema } from '@/validations/backupTables';

import { createBackupText, launchSeededStore, restoreFile } from '../support/backupSupport';
import { snapshotArbitrary } from '../support/snapshotArbitrary';
import { readStoredRecords } from '../support/testServices';

it('keeps any state through export, deletion and restore', async () => {
  await fc.assert(
    fc.asyncProperty(snapshotArbitrary, async (records) => {
      const app = await launchSeededStore(records);
      const { exportedAt } = await app.store.dispatch(exportBackup(null));
      await app.store.dispatch(updatePreferences({ lastBackupAt: exportedAt }));
      const expectedRecords = await readStoredRecords(app.services);

      await app.store.dispatch(deleteAllData());
      await restoreFile(app, app.services.files.savedFiles[0].text);

      expect(await readStoredRecords(app.services)).toEqual(expectedRecords);
    }),
  );
});

it('either restores a mutated file validly or changes nothing', async () => {
  const bytes = new TextEncoder().encode(await createBackupText());
  const app = await launchSeededStore();
  const byteValue = fc.oneof(fc.nat(255), fc.integer({ min: 0x30, max: 0x39 }));

  await fc.assert(
    fc.asyncProperty(fc.nat(bytes.length - 1), byteValue, async (index, value) => {
      const recordsBefore = await readStoredRecords(app.services);

      const result = await restoreFile(app, bytes.with(index, value));

      const records = await readStoredRecords(app.services);
      if (result.kind === 'valid') expect(backupTablesSchema.safeParse(records).success).toBe(true);
      else expect(records).toEqual(recordsBefore);
    }),
    { numRuns: 300 },
  );
});

it('reports a file that is truncated at any byte as incomplete', async () => {
  const bytes = new TextEncoder().encode(await createBackupText());

  fc.assert(
    fc.property(fc.nat(bytes.length - 1), (length) => {
      expect(readBackupFile(bytes.subarray(0, length)).message).toMatch(/incomplete/);
    }),
  );
});

it('refuses arbitrary bytes without throwing', () => {
  fc.assert(
    fc.property(fc.uint8Array(), (bytes) => {
      expect(readBackupFile(bytes).kind).toBe('refused');
    }),
  );
});

it('never throws on an arbitrary value in place of a table', async () => {
  const file = JSON.parse(await createBackupText());
  const tableName = fc.constantFrom(...Object.keys(file.tables));

  fc.assert(
    fc.property(tableName, fc.jsonValue(), (name, value) => {
      const text = JSON.stringify({ ...file, tables: { ...file.tables, [name]: value } });

      expect(() => readBackupFile(new TextEncoder().encode(text))).not.toThrow();
    }),
    { numRuns: 300 },
  );
});
