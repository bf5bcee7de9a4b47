import path from 'node:path';

import type { Page } from 'playwright-core';

import type { ScreenState } from '../screenStates';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../fixtures');

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

async function pressSettingsRow(page: Page, name: RegExp): Promise<void> {
  await pressButton(page, 'Settings');
  await pressButton(page, name);
}

const openBackupScreen = (page: Page) => pressSettingsRow(page, /Backup and restore/);

async function pickFixture(page: Page, fixturePath: string): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Restore a backup');
  await (await fileChooser).setFiles(path.join(FIXTURE_DIRECTORY, fixturePath));
}

const PREPARE_STEPS: Record<string, ScreenState['prepare']> = {
  backup: openBackupScreen,
  async 'backup-saved'(page) {
    await openBackupScreen(page);
    await pressButton(page, 'Save a backup');
  },
  async 'backup-new-passphrase'(page) {
    await openBackupScreen(page);
    await page.getByRole('switch', { name: 'Protect with a passphrase' }).click();
    await pressButton(page, 'Save a backup');
    await page.getByLabel('Passphrase', { exact: true }).fill('correct horse battery staple');
    await pressButton(page, 'Save protected backup');
  },
  async 'backup-restore-preview'(page) {
    await openBackupScreen(page);
    await pickFixture(page, 'v1/backup.json');
  },
  async 'backup-restore-refused'(page) {
    await openBackupScreen(page);
    await pickFixture(page, 'csv/supplies.csv');
  },
  async 'backup-wrong-passphrase'(page) {
    await openBackupScreen(page);
    await pickFixture(page, 'v1/backupWithPassphrase.json');
    await page.getByLabel('Passphrase', { exact: true }).fill('wrong passphrase');
    await pressButton(page, 'Open backup');
    await page.getByText('does not open this backup').waitFor();
  },
  'your-data': (page) => pressSettingsRow(page, /Your data/),
  'delete-all-data': (page) => pressSettingsRow(page, /Delete all data/),
};

export const states: ScreenState[] = [
  ...Object.entries(PREPARE_STEPS).map(([name, prepare]) => ({
    name,
    scenario: 'family',
    prepare,
  })),
  {
    name: 'backup-restore-onboarding',
    scenario: 'fresh',
    prepare: (page) => pickFixture(page, 'v1/backup.json'),
  },
];
