import { readFileSync } from 'node:fs';
import path from 'node:path';

import { restoreBackup } from '@/redux/thunks/backupThunks';
import { listVaultNotes, loadVaultKey } from '@/redux/thunks/vaultThunks';
import { decryptBackup } from '@/services/backupCipher';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { launchSeededStore, restoreFile } from '../support/backupSupport';
import { launchStore, openConnection, readStoredRecords } from '../support/testServices';

// Users hold files like these. Never regenerate them: every later version must open them as is.
const readFixture = (name) => readFileSync(path.join(__dirname, '../fixtures/v1', name));

const FIXTURE_PASSPHRASE = 'correct horse battery staple';
const { tables } = JSON.parse(readFixture('backup.json').toString());
const RESTORED_TABLES = {
  ...tables,
  digestSettings: { ...tables.digestSettings, enabled: false },
  queuedDigest: null,
  reminderLog: { delivered: [], scheduled: [] },
};

async function launchFixtureDatabase() {
  const database = await openConnection(readFixture('tideover.db'));
  const services = createFakeServices({ database });
  services.keyStorage.key = Buffer.from(readFixture('vaultTestKey.hex').toString().trim(), 'hex');
  return launchStore(services);
}

it('opens every table of the version-1 database', async () => {
  const store = await launchFixtureDatabase();

  expect(store.getState().records).toMatchObject(tables);
});

it('decrypts the vault note of the version-1 database', async () => {
  const store = await launchFixtureDatabase();

  const [note] = await store.dispatch(listVaultNotes(await store.dispatch(loadVaultKey())));

  expect(note.content).toMatchObject({ title: 'Safe combination', body: 'Left 12, right 34' });
});

it('restores the plain version-1 backup', async () => {
  const app = await launchSeededStore({ household: null });

  await restoreFile(app, readFixture('backup.json'));

  expect(await readStoredRecords(app.services)).toMatchObject(RESTORED_TABLES);
});

it('restores the version-1 backup with a passphrase', async () => {
  const app = await launchSeededStore({ household: null });
  const { file } = await restoreFile(app, readFixture('backupWithPassphrase.json'));

  const { backup } = await decryptBackup(app.services.crypto, file, FIXTURE_PASSPHRASE);
  await app.store.dispatch(restoreBackup(backup));

  expect(await readStoredRecords(app.services)).toMatchObject(RESTORED_TABLES);
});
