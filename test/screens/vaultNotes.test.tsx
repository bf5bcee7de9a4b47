import { screen } from '@testing-library/react-native';

import { pressControl, pressSystemBack, typeText } from '../support/renderApp';
import {
  backgroundAppFor,
  pressAndWait,
  renderLockedVault,
  renderUnlockedVault,
  runAndWait,
} from '../support/renderWithCrypto';
import { failWrites } from '../support/testServices';
import {
  corruptVaultNote,
  INSURANCE_NOTE,
  readVaultContents,
  SAFE_NOTE,
} from '../support/vaultSupport';

const EDITED_BODY = 'Left 56, right 78';

async function typeNewNote({ title, body }) {
  const services = await renderUnlockedVault();
  await pressControl('Add your first note');
  await typeText('Title', title);
  await typeText('Note', body);
  return services;
}

async function editSafeNote(body = EDITED_BODY) {
  const services = await renderUnlockedVault([SAFE_NOTE]);
  await pressControl(/Safe combination/);
  await typeText('Note', body);
  return services;
}

it('explains before the first note that notes are not in backups', async () => {
  await renderUnlockedVault();

  expect(screen.getByText(/not in backups.*screen lock is removed/)).toBeOnTheScreen();
});

it('lists a new note after saving', async () => {
  await typeNewNote(SAFE_NOTE);

  await pressAndWait('Save');

  expect(screen.getByRole('button', { name: /Safe combination/ })).toBeOnTheScreen();
});

it('adds a note beside an existing one', async () => {
  const services = await renderUnlockedVault([SAFE_NOTE]);
  await pressControl('Add note');
  await typeText('Title', 'Gate');

  await pressAndWait('Save');

  expect(await readVaultContents(services)).toEqual([SAFE_NOTE, { title: 'Gate', body: '' }]);
});

it('requires a title', async () => {
  await typeNewNote({ title: ' ', body: 'Text' });

  await pressAndWait('Save');

  expect(screen.getByText('Enter a title.')).toBeOnTheScreen();
});

it('stores an edit', async () => {
  const services = await editSafeNote();

  await pressAndWait('Save');

  expect(await readVaultContents(services)).toEqual([{ ...SAFE_NOTE, body: EDITED_BODY }]);
});

it('keeps the input when a save fails', async () => {
  failWrites(await editSafeNote());

  await pressAndWait('Save');

  expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue(EDITED_BODY)).toBeOnTheScreen();
});

it('deletes a note after a confirmation', async () => {
  const services = await editSafeNote();

  await pressControl('Delete note');
  await pressAndWait('Delete');

  expect(await readVaultContents(services)).toEqual([]);
});

it('closes the delete confirmation when the vault locks', async () => {
  const services = await renderUnlockedVault([SAFE_NOTE]);
  await pressControl(/Safe combination/);
  await pressControl('Delete note');

  await backgroundAppFor(services, 61_000);

  expect(screen.queryByText('Delete this note?')).toBeNull();
});

it('asks before Android Back discards an edit', async () => {
  await editSafeNote();

  await pressSystemBack();

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

describe('a damaged note', () => {
  async function unlockWithDamagedNote() {
    const services = await renderLockedVault([SAFE_NOTE, INSURANCE_NOTE]);
    await corruptVaultNote(services, 1);
    await pressAndWait('Unlock vault');
    return services;
  }

  it('is listed beside the readable notes', async () => {
    await unlockWithDamagedNote();

    expect(screen.getByText('Damaged note')).toBeOnTheScreen();
    expect(screen.getByText(INSURANCE_NOTE.title)).toBeOnTheScreen();
  });

  it('can be deleted alone', async () => {
    const services = await unlockWithDamagedNote();

    await pressControl('Delete damaged note');
    await pressAndWait('Delete');

    expect(await readVaultContents(services)).toEqual([INSURANCE_NOTE]);
  });
});

describe('an open draft', () => {
  it('is stored encrypted as soon as the app enters the background', async () => {
    const services = await typeNewNote(SAFE_NOTE);

    await runAndWait(() => services.appState.setStatus('background'));

    expect(await readVaultContents(services)).toEqual([SAFE_NOTE]);
  });

  it('is stored when a notification opens another screen', async () => {
    const services = await typeNewNote(SAFE_NOTE);

    await runAndWait(() => services.notifications.pressNotification('expiry'));
    await runAndWait(() => undefined);

    expect(await readVaultContents(services)).toEqual([SAFE_NOTE]);
  });

  it('is unmounted by the lock', async () => {
    const services = await editSafeNote();

    await backgroundAppFor(services, 61_000);

    expect(screen.queryByDisplayValue(EDITED_BODY, { includeHiddenElements: true })).toBeNull();
  });

  it('is listed after the next unlock, even without a title', async () => {
    const services = await typeNewNote({ title: '', body: 'Half a thought' });

    await backgroundAppFor(services, 61_000);
    await pressAndWait('Unlock vault');

    expect(screen.getByText('Untitled note')).toBeOnTheScreen();
  });

  it('is not stored while blank', async () => {
    const services = await typeNewNote({ title: '', body: ' ' });

    await backgroundAppFor(services, 61_000);

    expect(await readVaultContents(services)).toEqual([]);
  });

  it('is stored once when a save follows an autosave', async () => {
    const services = await typeNewNote(SAFE_NOTE);
    await backgroundAppFor(services, 5000);
    await typeText('Note', EDITED_BODY);

    await pressAndWait('Save');

    expect(await readVaultContents(services)).toEqual([{ ...SAFE_NOTE, body: EDITED_BODY }]);
  });

  it('is stored once when the vault locks during its save', async () => {
    const services = await typeNewNote(SAFE_NOTE);
    const { encrypt } = services.crypto.subtle;
    let resumeEncryption;
    const pause = new Promise((resolve) => (resumeEncryption = resolve));
    services.crypto.subtle.encrypt = (...args) => pause.then(() => encrypt(...args));
    await pressAndWait('Save');
    await backgroundAppFor(services, 61_000);

    await runAndWait(resumeEncryption);
    await runAndWait(() => undefined);

    expect(await readVaultContents(services)).toEqual([SAFE_NOTE]);
  });

  it.each([
    ['an edit', () => editSafeNote(), [SAFE_NOTE]],
    ['a new note', () => typeNewNote(SAFE_NOTE), []],
  ])('of %s can be discarded after an autosave', async (_name, openDraft, expectedNotes) => {
    const services = await openDraft();
    await backgroundAppFor(services, 5000);

    await pressControl('Close');
    await pressAndWait('Discard');

    expect(await readVaultContents(services)).toEqual(expectedNotes);
  });

  it('closes even when an autosave cannot be undone', async () => {
    const services = await editSafeNote();
    await backgroundAppFor(services, 5000);
    failWrites(services);

    await pressControl('Close');
    await pressAndWait('Discard');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.queryByText('Edit note')).toBeNull();
  });

  it('reopens after the next unlock when it could not be stored', async () => {
    const services = await editSafeNote();
    failWrites(services);

    await backgroundAppFor(services, 61_000);
    await pressAndWait('Unlock vault');

    expect(screen.getByDisplayValue(EDITED_BODY)).toBeOnTheScreen();
  });
});
