import type { Page } from 'playwright-core';

import type { ScreenState } from '../screenStates';

const NOTES = [
  ['Spare key', 'With Ana next door.'],
  ['Safe combination', 'Left 12, right 34, left 56'],
  ['Home insurance', 'Policy HX-5521\nClaims line 555 0190\nRenews in June'],
];
const LONG_TITLE =
  'Instructions for the emergency shutoff valves in the basement and the large barn';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function openVault(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'Info' }).click();
  await pressButton(page, /Vault/);
}

async function unlockVault(page: Page, result = 'success'): Promise<void> {
  await openVault(page);
  await page.evaluate((next) => window.previewServices.authentication.setNextResult(next), result);
  await pressButton(page, 'Unlock vault');
}

async function addNotes(page: Page, notes = NOTES): Promise<void> {
  await unlockVault(page);
  for (const [title, body] of notes) {
    await pressButton(page, /^Add (your first )?note$/);
    await page.getByRole('textbox', { name: 'Title' }).fill(title);
    await page.getByRole('textbox', { name: 'Note' }).fill(body);
    await pressButton(page, 'Save');
  }
  await page.getByText('Saved', { exact: true }).waitFor();
  await page.getByText('Saved', { exact: true }).waitFor({ state: 'hidden' });
}

const PREPARE_STEPS: Record<string, ScreenState['prepare']> = {
  locked: openVault,
  authenticating: (page) => unlockVault(page, 'pending'),
  cancelled: (page) => unlockVault(page, 'cancelled'),
  'locked-out': (page) => unlockVault(page, 'lockedOut'),
  failed: (page) => unlockVault(page, 'failed'),
  empty: unlockVault,
  filled: addNotes,
  'long-title': (page) => addNotes(page, [[LONG_TITLE, '']]),
  async 'no-device-lock'(page) {
    await page.evaluate(() => window.previewServices.authentication.setDeviceLock(false));
    await openVault(page);
  },
  async 'key-invalidated'(page) {
    await addNotes(page, NOTES.slice(-1));
    await pressButton(page, 'Lock now');
    await page.evaluate(() => window.previewServices.keyStorage.deleteKey());
    await pressButton(page, 'Unlock vault');
  },
  async 'damaged-note'(page) {
    await addNotes(page, NOTES.slice(-2));
    await pressButton(page, 'Lock now');
    await page.evaluate(() =>
      window.previewServices.database.executeQuery(
        'UPDATE vault_notes SET iv = zeroblob(12) WHERE id = 1',
        [],
      ),
    );
    await pressButton(page, 'Unlock vault');
  },
  async editor(page) {
    await addNotes(page, NOTES.slice(-1));
    await pressButton(page, /Home insurance/);
  },
  async 'editor-error'(page) {
    await unlockVault(page);
    await pressButton(page, 'Add your first note');
    await pressButton(page, 'Save');
  },
};

export const states: ScreenState[] = Object.entries(PREPARE_STEPS).map(([name, prepare]) => ({
  name: `vault-${name}`,
  scenario: 'family',
  prepare,
}));
