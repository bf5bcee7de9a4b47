import type { Page } from 'playwright-core';

import { waitUntilIdle } from './pageActions';

export const DIGEST_EMAIL = 'sam@example.com';

async function openSettingsRow(page: Page, name: RegExp): Promise<void> {
  await page.getByRole('button', { name: 'Settings', exact: true }).click();
  await page.getByRole('button', { name }).click();
}

export function openReminderSettings(page: Page): Promise<void> {
  return openSettingsRow(page, /^Reminders/);
}

export function openDigestSettings(page: Page): Promise<void> {
  return openSettingsRow(page, /^Weekly digest/);
}

export async function openDigestSetup(page: Page): Promise<void> {
  await openDigestSettings(page);
  await page.getByRole('switch', { name: 'Weekly digest' }).click();
  // Focusing a field while the sheet slides in makes the browser scroll the sheet's container.
  await waitUntilIdle(page);
}

/** Starts on the Dashboard and ends on the digest settings. */
export async function enableDigest(
  page: Page,
  { email = DIGEST_EMAIL, weekdayName = 'Sunday' } = {},
): Promise<void> {
  await openDigestSetup(page);
  await page.getByLabel('Email address').fill(email);
  await page.getByRole('radio', { name: weekdayName }).click();
  await page.getByRole('button', { name: 'Turn on' }).click();
}

export async function sendTestDigest(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Send a test' }).click();
  await page.getByRole('button', { name: 'Send', exact: true }).click();
}
