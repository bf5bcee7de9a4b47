import { screen } from '@testing-library/react-native';

import { EMPTY_SNAPSHOT } from '@/database/snapshot';

import {
  createBackupText,
  FAMILY_RECORDS,
  PASSPHRASE,
  setPickedBackup,
} from '../support/backupSupport';
import { pressControl, pressSystemBack, typeText } from '../support/renderApp';
import { pressAndWait, renderWithCrypto } from '../support/renderWithCrypto';
import { failWrites, readStoredRecords } from '../support/testServices';

async function openBackupScreen() {
  const services = await renderWithCrypto();
  await pressControl('Settings');
  await pressControl(/Backup and restore/);
  return services;
}

async function pickBackup(content) {
  const services = await openBackupScreen();
  setPickedBackup(services, content);
  await pressControl('Restore a backup');
  return services;
}

describe('export', () => {
  it('says that the file holds medical data', async () => {
    await openBackupScreen();

    expect(screen.getByText(/holds medical data/)).toBeOnTheScreen();
  });

  it('shows the date after a save', async () => {
    await openBackupScreen();

    await pressControl('Save a backup');

    expect(screen.getByText('Last backup January 11, 2027')).toBeOnTheScreen();
  });

  it('records no date when the user cancels', async () => {
    const services = await openBackupScreen();
    services.files.nextSaveResult = 'cancelled';

    await pressControl('Save a backup');

    expect(screen.getByText('No backup yet')).toBeOnTheScreen();
  });

  it.each([
    ['Yes, it is saved', 'Last backup January 11, 2027'],
    ['Not yet', 'No backup yet'],
  ])('after a share sheet, the answer "%s" shows "%s"', async (answer, expectedText) => {
    const services = await openBackupScreen();
    services.files.nextSaveResult = 'shared';

    await pressControl('Save a backup');
    await pressControl(answer);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('reports a file that could not be written', async () => {
    const services = await openBackupScreen();
    jest.spyOn(services.files, 'saveFile').mockRejectedValue(new Error('Rejected'));

    await pressControl('Save a backup');

    expect(screen.getByText(/backup could not be saved/)).toBeOnTheScreen();
  });

  it('says that the file is saved when only its date cannot be stored', async () => {
    failWrites(await openBackupScreen());

    await pressControl('Save a backup');

    expect(screen.getByText(/backup is saved, but its date/)).toBeOnTheScreen();
  });
});

describe('export with a passphrase', () => {
  async function openPassphraseSheet() {
    const services = await openBackupScreen();
    await pressControl(/Protect with a passphrase/, 'switch');
    await pressControl('Save a backup');
    return services;
  }

  async function submitPassphrases(passphrase, confirmation) {
    await typeText('Passphrase', passphrase);
    await typeText('Passphrase again', confirmation);
    await pressAndWait('Save protected backup');
  }

  it('says that the passphrase cannot be recovered', async () => {
    await openPassphraseSheet();

    expect(screen.getByText('It cannot be recovered')).toBeOnTheScreen();
  });

  it('unmasks the passphrase on request', async () => {
    await openPassphraseSheet();

    await pressControl('Show passphrase');

    expect(screen.getByLabelText('Passphrase')).toHaveProp('secureTextEntry', false);
  });

  it.each([
    ['short', 'short', 'Use at least 8 characters.'],
    [PASSPHRASE, `${PASSPHRASE} `, 'The two passphrases do not match.'],
  ])('refuses "%s" with "%s"', async (passphrase, confirmation, expectedMessage) => {
    await openPassphraseSheet();

    await submitPassphrases(passphrase, confirmation);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('saves an encrypted file', async () => {
    const services = await openPassphraseSheet();

    await submitPassphrases(PASSPHRASE, PASSPHRASE);

    expect(JSON.parse(services.files.savedFiles[0].text)).toHaveProperty('ciphertext');
  });
});

describe('restore', () => {
  it('shows what the file holds', async () => {
    await pickBackup(await createBackupText());

    expect(screen.getByText('3 contacts, 2 medical cards, 2 routes, your plan')).toBeOnTheScreen();
  });

  it('replaces the data after the confirmation', async () => {
    const services = await pickBackup(await createBackupText());

    await pressControl('Replace my data');

    expect((await readStoredRecords(services)).contacts).toEqual(FAMILY_RECORDS.contacts);
  });

  it.each([
    { isExpiryReminderEnabled: true, expectedCount: 1 },
    { isExpiryReminderEnabled: false, expectedCount: 0 },
  ])(
    'makes $expectedCount permission requests when isExpiryReminderEnabled is $isExpiryReminderEnabled',
    async ({ isExpiryReminderEnabled, expectedCount }) => {
      const preferences = { ...EMPTY_SNAPSHOT.preferences, isExpiryReminderEnabled };
      const services = await renderWithCrypto({ household: null });
      setPickedBackup(services, await createBackupText({ preferences }));
      await pressControl('Restore a backup');

      await pressControl('Restore');

      expect(services.notifications.requestCount).toBe(expectedCount);
    },
  );

  it('changes nothing on Android Back', async () => {
    const services = await pickBackup(await createBackupText());

    await pressSystemBack();

    expect(screen.getByRole('heading', { name: 'Backup and restore' })).toBeOnTheScreen();
    expect((await readStoredRecords(services)).contacts).toEqual([]);
  });

  it('opens no sheet when the picker is cancelled', async () => {
    await openBackupScreen();

    await pressControl('Restore a backup');

    expect(screen.queryByRole('button', { name: 'Close' })).toBeNull();
  });

  it('names the cause of a refusal', async () => {
    await pickBackup('Name,Quantity');

    expect(screen.getByText(/not a Tideover backup/)).toBeOnTheScreen();
  });

  it('accepts another file after a refusal', async () => {
    const services = await pickBackup('Name,Quantity');
    setPickedBackup(services, await createBackupText());

    await pressControl('Choose another file');

    expect(screen.getByText('Restore this backup?')).toBeOnTheScreen();
  });

  it('reports a file that could not be read', async () => {
    const services = await openBackupScreen();
    jest.spyOn(services.files, 'pickFile').mockRejectedValue(new Error('Rejected'));

    await pressControl('Restore a backup');

    expect(screen.getByText(/file could not be read/)).toBeOnTheScreen();
  });

  it('reports a failed write', async () => {
    failWrites(await pickBackup(await createBackupText()));

    await pressControl('Replace my data');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  });

  it.each([
    ['the wrong', 'wrong passphrase', /passphrase does not open this backup/],
    ['the right', PASSPHRASE, /Restore this backup\?/],
  ])('responds to %s passphrase', async (_name, passphrase, expectedText) => {
    await pickBackup(await createBackupText(FAMILY_RECORDS, PASSPHRASE));

    await typeText('Passphrase', passphrase);
    await pressAndWait('Open backup');

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('leads from the first onboarding screen to the Dashboard', async () => {
    const services = await renderWithCrypto({ household: null });
    setPickedBackup(services, await createBackupText());

    await pressControl('Restore a backup');
    await pressControl('Restore');

    expect(screen.getByText('Your household could last')).toBeOnTheScreen();
  });
});
