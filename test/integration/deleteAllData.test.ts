import { EMPTY_SNAPSHOT } from '@/database/snapshot';
import { deleteAllData } from '@/redux/thunks/deletionThunks';

import { FAMILY_RECORDS, launchSeededStore } from '../support/backupSupport';
import { buildMedicalCard } from '../support/builders';
import { buildQueuedDigest } from '../support/digestBuilders';
import { failWrites, readStoredRecords } from '../support/testServices';
import {
  readDatabaseText,
  readVaultContents,
  readVaultRows,
  SAFE_NOTE,
  seedVault,
} from '../support/vaultSupport';

async function launchFilledApp() {
  const app = await launchSeededStore({ ...FAMILY_RECORDS, queuedDigest: buildQueuedDigest() });
  await seedVault(app.services, [SAFE_NOTE]);
  return app;
}

it('empties the database and the store, including the queued digest', async () => {
  const { services, store } = await launchFilledApp();

  await store.dispatch(deleteAllData());

  expect(await readStoredRecords(services)).toEqual(EMPTY_SNAPSHOT);
  expect(store.getState().records).toEqual(EMPTY_SNAPSHOT);
});

it('deletes the vault notes and key without authentication', async () => {
  const { services, store } = await launchFilledApp();

  await store.dispatch(deleteAllData());

  expect(await readVaultRows(services)).toEqual([]);
  expect(services.keyStorage.key).toBeNull();
  expect(services.authentication.promptCount).toBe(0);
});

it('deletes the notes of an invalidated vault', async () => {
  const { services, store } = await launchFilledApp();
  services.keyStorage.key = null;

  await store.dispatch(deleteAllData());

  expect(await readVaultRows(services)).toEqual([]);
});

it('cancels notifications', async () => {
  const { services, store } = await launchFilledApp();
  await services.notifications.replaceSchedule([{ id: 'nudge', kind: 'nudge' }]);

  await store.dispatch(deleteAllData());

  expect(services.notifications.scheduled).toEqual([]);
});

it('removes cached exports', async () => {
  const { services, store } = await launchFilledApp();

  await store.dispatch(deleteAllData());

  expect(services.files.cacheDeletionCount).toBe(1);
});

it('leaves no user text in the database bytes', async () => {
  const { services, store } = await launchFilledApp();
  const userTexts = ['Grandma', '555 0142', 'Penicillin', 'Mill Road', 'Car kit', 'sam@example'];
  const listStoredTexts = () =>
    userTexts.filter((text) => readDatabaseText(services).includes(text));
  expect(listStoredTexts()).toEqual(userTexts);

  await store.dispatch(deleteAllData());

  expect(listStoredTexts()).toEqual([]);
});

it('leaves no free pages in the file', async () => {
  const medicalCards = [buildMedicalCard({ conditions: 'x'.repeat(20_000) })];
  const { services, store } = await launchSeededStore({ medicalCards });

  await store.dispatch(deleteAllData());

  expect(await services.database.executeQuery('PRAGMA freelist_count', [])).toEqual([[0]]);
});

it('keeps the vault readable when the tables cannot be emptied', async () => {
  const { services, store } = await launchFilledApp();
  failWrites(services);

  await expect(store.dispatch(deleteAllData())).rejects.toThrow();

  expect(await readVaultContents(services)).toEqual([SAFE_NOTE]);
});

it('runs the other cleanup steps when one fails', async () => {
  const { services, store } = await launchFilledApp();
  jest.spyOn(services.keyStorage, 'deleteKey').mockRejectedValue(new Error('Rejected'));

  const { isCleanupComplete } = await store.dispatch(deleteAllData());

  expect(isCleanupComplete).toBe(false);
  expect(services.files.cacheDeletionCount).toBe(1);
});
