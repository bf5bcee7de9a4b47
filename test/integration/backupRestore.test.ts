import { pickBackupFile } from '@/redux/thunks/backupThunks';
import { decryptBackup } from '@/services/backupCipher';
import { readBackupFile } from '@/validations/backupFile';

import { buildLargeSupplies } from '../../dev/scenarios/largeSupplies';
import {
  createBackupText,
  FAMILY_RECORDS,
  launchSeededStore,
  PASSPHRASE,
  restoreFile,
} from '../support/backupSupport';
import { buildContact, buildOutage, TIMESTAMP, TODAY } from '../support/builders';
import { buildQueuedDigest } from '../support/digestBuilders';
import { readStoredRecords } from '../support/testServices';
import { readVaultContents, SAFE_NOTE, seedVault } from '../support/vaultSupport';

async function restoreRecords(exportedRecords, existingRecords = {}) {
  const app = await launchSeededStore(existingRecords);
  await restoreFile(app, await createBackupText(exportedRecords));
  return readStoredRecords(app.services);
}

describe('a valid backup', () => {
  it('replaces the existing rows', async () => {
    const records = await restoreRecords(FAMILY_RECORDS, { contacts: [buildContact({ id: 99 })] });

    expect(records.contacts).toEqual(FAMILY_RECORDS.contacts);
  });

  it('leaves the vault alone', async () => {
    const app = await launchSeededStore();
    await seedVault(app.services, [SAFE_NOTE]);

    await restoreFile(app, await createBackupText());

    expect(await readVaultContents(app.services)).toEqual([SAFE_NOTE]);
  });

  it('restores the digest as off', async () => {
    const digestSettings = { ...FAMILY_RECORDS.digestSettings, email: 'sam@example.com' };

    const records = await restoreRecords({ digestSettings: { ...digestSettings, enabled: true } });

    expect(records.digestSettings).toEqual({ ...digestSettings, enabled: false });
  });

  it('drops the queued digest of both phones', async () => {
    const queuedRecords = { queuedDigest: buildQueuedDigest() };

    expect((await restoreRecords(queuedRecords, queuedRecords)).queuedDigest).toBeNull();
  });

  it('restores only the outages that have ended', async () => {
    const endedOutage = buildOutage({ endedAt: TIMESTAMP });

    const records = await restoreRecords({ outages: [endedOutage, buildOutage()] });

    expect(records.outages).toEqual([endedOutage]);
  });

  it("keeps this phone's reminder log", async () => {
    const delivered = [{ kind: 'nudge', date: TODAY, expiries: [] }];
    const reminderLog = { id: 1, delivered, scheduled: [] };

    expect((await restoreRecords({}, { reminderLog })).reminderLog).toEqual(reminderLog);
  });

  it.each([
    ['a byte-order mark', (text) => `\ufeff${text}`],
    ['CRLF', (text) => JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')],
  ])('reads the same with %s', async (_name, convertText) => {
    const app = await launchSeededStore();
    const text = await createBackupText();

    expect(await restoreFile(app, convertText(text))).toEqual(await restoreFile(app, text));
  });

  it('can hold 50,000 supply items', async () => {
    const file = JSON.parse(await createBackupText());
    file.tables.supplyItems = buildLargeSupplies(50_000, TODAY);

    const result = readBackupFile(new TextEncoder().encode(JSON.stringify(file)));

    expect(result.kind).toBe('valid');
  });

  it('leaves the old data whole when any one statement fails', async () => {
    const text = await createBackupText();
    const existingRecords = { contacts: [buildContact({ id: 99 })] };
    const referenceApp = await launchSeededStore(existingRecords);
    const expectedRecords = referenceApp.store.getState().records;
    const statements = referenceApp.services.database.startStatementLog();
    await restoreFile(referenceApp, text);
    const app = await launchSeededStore(existingRecords);

    for (const failingIndex of statements.keys()) {
      let statementIndex = 0;
      app.services.database.failWhen(() => statementIndex++ === failingIndex);

      await expect(restoreFile(app, text)).rejects.toThrow();

      expect(app.store.getState().records).toEqual(expectedRecords);
      expect(await readStoredRecords(app.services)).toEqual(expectedRecords);
    }
  });
});

describe('a refusal names its cause', () => {
  it.each([
    ['an empty file', () => '', /incomplete or damaged/],
    ['a truncated file', (text) => text.slice(0, -1), /incomplete or damaged/],
    ['a CSV file', () => 'Name,Quantity\nRice,2', /not a Tideover backup/],
    ["another app's JSON", () => '{"format":"other","items":[]}', /not a Tideover backup/],
    ['a binary file', () => new Uint8Array([0x89, 0x50, 0xff]), /not a Tideover backup/],
    ['a newer file', () => '{"format":"tideover-backup","schemaVersion":2}', /newer Tideover/],
  ])('for %s', async (_name, createContent, expectedMessage) => {
    const content = createContent(await createBackupText());

    const result = await restoreFile(await launchSeededStore(), content);

    expect(result.message).toMatch(expectedMessage);
  });

  it.each([
    ['a duplicate id', ({ contacts }) => contacts.push(contacts[0]), /contacts/],
    ['an unknown bagId', ({ bagItems }) => (bagItems[0].bagId = 99), /go-bag items/],
    ['a negative quantity', ({ supplyItems }) => (supplyItems[0].quantity = -1), /supplies/],
    ['no adult', ({ household }) => (household.adults = 0), /household/],
    ['a missing table', (tables) => delete tables.goBags, /go-bags/],
    ['too many items', (tables) => (tables.supplyItems = Array(50_001).fill(0)), /50,000/],
  ])('for %s', async (_name, mutateTables, expectedMessage) => {
    const file = JSON.parse(await createBackupText());
    mutateTables(file.tables);

    const result = await restoreFile(await launchSeededStore(), JSON.stringify(file));

    expect(result.message).toMatch(expectedMessage);
  });

  it('for a file above 100 MB, without reading it', async () => {
    const { services, store } = await launchSeededStore();
    const readBytes = jest.fn();
    services.files.nextPickedFile = { name: 'video.mp4', byteCount: 100_000_001, readBytes };

    const result = await store.dispatch(pickBackupFile());

    expect(result.message).toMatch(/larger than 100 MB/);
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('for another iteration count', async () => {
    const text = (await createBackupText({}, PASSPHRASE)).replace('600000', '2000000000');

    const result = await restoreFile(await launchSeededStore(), text);

    expect(result.message).toMatch(/damaged/);
  });
});

it.each([
  ['another Unicode normalization form', 'crème brûlée'.normalize('NFD'), 'crème brûlée'],
  ['smart punctuation', 'Sam’s “big” dog—Rex', `Sam's "big" dog--Rex`],
])('accepts a passphrase that was saved with %s', async (_variant, saved, typed) => {
  const app = await launchSeededStore();
  const { file } = await restoreFile(app, await createBackupText({}, saved));

  const result = await decryptBackup(app.services.crypto, file, typed);

  expect(result.kind).toBe('valid');
});
