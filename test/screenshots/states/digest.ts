import type { Page } from 'playwright-core';

import {
  enableDigest,
  openDigestSettings,
  openDigestSetup,
  openReminderSettings,
  sendTestDigest,
} from '../../e2e/support/digestActions';
import { waitUntilIdle } from '../../e2e/support/pageActions';
import type { ScreenState } from '../screenStates';

const TOAST_DURATION_MS = 3000;
const LONG_EMAIL = 'alexandria.montgomery-featherstonehaugh.household@postoffice.example.com';

async function enableReminders(page: Page): Promise<void> {
  await openReminderSettings(page);
  await page.getByRole('switch', { name: 'Expiry reminders' }).click();
  await page.getByRole('switch', { name: 'Weekly nudge' }).click();
}

async function waitForToastToHide(page: Page, message: string): Promise<void> {
  await page.getByText(message).waitFor();
  await page.waitForTimeout(TOAST_DURATION_MS);
}

export const states: ScreenState[] = [
  { name: 'reminders-off', scenario: 'family', prepare: openReminderSettings },
  {
    name: 'reminders-on',
    scenario: 'family',
    prepare: async (page) => {
      await enableReminders(page);
      await page.getByText('Nothing scheduled').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'reminders-denied',
    scenario: 'family',
    prepare: async (page) => {
      await page.evaluate(() => (window.previewServices.notifications.requestResult = 'denied'));
      await enableReminders(page);
    },
  },
  {
    name: 'reminders-with-digest',
    scenario: 'family',
    prepare: async (page) => {
      await enableDigest(page);
      await page.getByRole('button', { name: 'Back', exact: true }).click();
      await page.getByRole('button', { name: /^Reminders/ }).click();
    },
  },
  {
    name: 'reminders-offer',
    scenario: 'empty',
    prepare: async (page) => {
      await page.getByRole('tab', { name: 'Supplies' }).click();
      await page.getByRole('button', { name: 'Add a supply' }).click();
      await waitUntilIdle(page);
      await page.getByRole('textbox', { name: 'Name' }).fill('Soup');
      await page.getByRole('textbox', { name: 'Quantity' }).fill('6');
      await page.getByRole('textbox', { name: 'Expiry date' }).fill('2028-02');
      await page.getByRole('button', { name: 'Save', exact: true }).click();
      await page.getByText('Want reminders?').waitFor();
      await page.waitForTimeout(TOAST_DURATION_MS);
    },
  },
  { name: 'digest-off', scenario: 'family', prepare: openDigestSettings },
  { name: 'digest-not-set-up', scenario: 'family', relay: 'none', prepare: openDigestSettings },
  {
    name: 'digest-setup-error',
    scenario: 'family',
    prepare: async (page) => {
      await openDigestSetup(page);
      await page.getByLabel('Email address').fill('sam@example');
      await page.getByRole('button', { name: 'Turn on' }).click();
    },
  },
  {
    name: 'digest-sent',
    scenario: 'family',
    prepare: async (page) => {
      await enableDigest(page);
      await sendTestDigest(page);
      await waitForToastToHide(page, 'Digest sent');
    },
  },
  {
    name: 'digest-refused',
    scenario: 'family',
    prepare: async (page) => {
      await page.evaluate(() => (window.previewServices.digestSender.mode = 'refuse'));
      await enableDigest(page, { email: LONG_EMAIL });
      await sendTestDigest(page);
      await waitForToastToHide(page, 'Digest queued');
    },
  },
  {
    name: 'digest-test-offline',
    scenario: 'family',
    prepare: async (page) => {
      await enableDigest(page, { email: LONG_EMAIL });
      await waitForToastToHide(page, 'Weekly digest is on');
      await page.evaluate(() => window.previewServices.network.setConnected(false));
      await page.getByRole('button', { name: 'Send a test' }).click();
    },
  },
  {
    name: 'digest-prompt',
    scenario: 'family',
    prepare: async (page) => {
      await enableDigest(page, { weekdayName: 'Monday' });
      await waitForToastToHide(page, 'Weekly digest is on');
    },
  },
];
