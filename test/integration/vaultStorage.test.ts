import {
  checkDeviceLock,
  listVaultNotes,
  loadVaultKey,
  saveVaultNote,
} from '@/redux/thunks/vaultThunks';

import { launchSeededStore } from '../support/backupSupport';
import {
  corruptVaultNote,
  INSURANCE_NOTE,
  readDatabaseText,
  readVaultContents,
  readVaultRows,
  SAFE_NOTE,
  seedVault,
} from '../support/vaultSupport';

async function launchWithNotes(notes) {
  const { services, store } = await launchSeededStore();
  await seedVault(services, notes);
  return { services, store };
}

describe('a stored note', () => {
  it("decrypts with Node's AES-256-GCM", async () => {
    const { services } = await launchWithNotes([{ title: 'Clé 🔑', body: 'one\ntwo' }]);

    expect(await readVaultContents(services)).toEqual([{ title: 'Clé 🔑', body: 'one\ntwo' }]);
  });

  it.each(['title', 'body'])('leaves no %s in the database bytes', async (field) => {
    const { services } = await launchWithNotes([SAFE_NOTE]);

    expect(readDatabaseText(services)).not.toContain(SAFE_NOTE[field]);
  });

  it('gets a fresh 12-byte IV on every save', async () => {
    const { services, store } = await launchWithNotes([SAFE_NOTE]);
    const [firstRow] = await readVaultRows(services);
    const key = await store.dispatch(loadVaultKey());

    await store.dispatch(saveVaultNote(key, SAFE_NOTE, firstRow.id));

    const [secondRow] = await readVaultRows(services);
    expect(secondRow.iv).toHaveLength(12);
    expect(secondRow.iv).not.toEqual(firstRow.iv);
  });

  it('fails alone when it is damaged', async () => {
    const { services, store } = await launchWithNotes([SAFE_NOTE, INSURANCE_NOTE]);
    await corruptVaultNote(services, 1);

    const notes = await store.dispatch(listVaultNotes(await store.dispatch(loadVaultKey())));

    expect(notes.map((note) => note.content)).toEqual([INSURANCE_NOTE, null]);
  });

  it('never enters the Redux store', async () => {
    const { store } = await launchSeededStore();
    const stateBefore = store.getState();
    const key = await store.dispatch(loadVaultKey());

    await store.dispatch(saveVaultNote(key, SAFE_NOTE));
    await store.dispatch(listVaultNotes(key));

    expect(store.getState()).toBe(stateBefore);
  });
});

describe('the key', () => {
  it('is never created while notes exist', async () => {
    const { services, store } = await launchWithNotes([SAFE_NOTE]);
    services.keyStorage.key = null;

    expect(await store.dispatch(loadVaultKey())).toBeNull();
    expect(services.keyStorage.key).toBeNull();
  });

  it('replaces a key left by an earlier installation', async () => {
    const { services, store } = await launchSeededStore();
    services.keyStorage.key = new Uint8Array(32);

    await store.dispatch(loadVaultKey());

    expect(services.keyStorage.key).not.toEqual(new Uint8Array(32));
  });

  it('is deleted when the phone has no device lock', async () => {
    const { services, store } = await launchWithNotes([SAFE_NOTE]);
    services.authentication.setDeviceLock(false);

    await store.dispatch(checkDeviceLock());

    expect(services.keyStorage.key).toBeNull();
  });

  it('is kept when the device lock check throws', async () => {
    const { services, store } = await launchWithNotes([SAFE_NOTE]);
    jest.spyOn(services.authentication, 'hasDeviceLock').mockRejectedValue(new Error('Rejected'));

    await expect(store.dispatch(checkDeviceLock())).rejects.toThrow();

    expect(await readVaultContents(services)).toEqual([SAFE_NOTE]);
  });
});
