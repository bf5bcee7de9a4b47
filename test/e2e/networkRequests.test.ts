import type { Page } from 'playwright-core';

import { startLocalMailStack, type LocalMailStack } from '../../dev/server/localMailStack';
import type { ScenarioName } from '../../dev/scenarios/scenarioNames';
import { enableDigest, openReminderSettings } from './support/digestActions';
import { relaunchApp, waitUntilIdle } from './support/pageActions';
import { setUpPreview } from './support/setUpPreview';

interface Journey {
  name: string;
  scenario?: ScenarioName;
  run(page: Page): Promise<void>;
}

async function clickButtons(page: Page, ...names: (string | RegExp)[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name, exact: true }).last().click();
}

function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

function fillField(page: Page, name: string, text: string): Promise<void> {
  return page.getByRole('textbox', { name }).last().fill(text);
}

async function saveEditor(page: Page): Promise<void> {
  await clickButtons(page, 'Save');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

const JOURNEYS: Journey[] = [
  {
    name: 'onboarding',
    scenario: 'fresh',
    async run(page) {
      await page.getByRole('checkbox', { name: 'I understand' }).click();
      await clickButtons(page, 'Get started', 'More adults', 'Next', 'Next', 'Use this pack');
      await page.getByText('Your household could last').waitFor();
    },
  },
  {
    name: 'adding a supply',
    async run(page) {
      await openTab(page, 'Supplies');
      await clickButtons(page, 'Add a supply');
      await fillField(page, 'Name', 'Soup');
      await fillField(page, 'Quantity', '6');
      await saveEditor(page);
    },
  },
  {
    name: 'shopping',
    async run(page) {
      await openTab(page, 'Supplies');
      await clickButtons(page, 'Shopping list', /^Got it: Bottled water/);
    },
  },
  {
    name: 'creating a go-bag',
    async run(page) {
      await openTab(page, 'Go-bags');
      await clickButtons(page, 'New bag', /^Blank bag/);
      await fillField(page, 'Name', 'Work bag');
      await clickButtons(page, 'Create bag');
    },
  },
  {
    name: 'adding a battery',
    async run(page) {
      await openTab(page, 'Power');
      await clickButtons(page, 'Add a battery', /^Small power station/);
      await saveEditor(page);
    },
  },
  {
    name: 'calling a contact and opening the paper copy',
    async run(page) {
      await openTab(page, 'Info');
      await clickButtons(page, 'Call Grandma', 'Paper copy');
    },
  },
  {
    name: 'saving a vault note',
    async run(page) {
      await openTab(page, 'Info');
      await clickButtons(page, /Vault/, 'Unlock vault', 'Add your first note');
      await fillField(page, 'Title', 'Spare key');
      await saveEditor(page);
    },
  },
  {
    name: 'an outage with a relaunch',
    async run(page) {
      await clickButtons(page, /^Outage Mode/, 'I opened the fridge');
      await waitUntilIdle(page);
      await relaunchApp(page);
      await clickButtons(page, 'End outage');
    },
  },
  {
    name: 'turning on reminders',
    async run(page) {
      await openReminderSettings(page);
      await page.getByRole('switch', { name: 'Expiry reminders' }).click();
      await page.getByText('Nothing scheduled').waitFor({ state: 'hidden' });
    },
  },
  {
    name: 'skipping the digest prompt',
    async run(page) {
      await enableDigest(page, { weekdayName: 'Monday' });
      await clickButtons(page, 'Skip');
    },
  },
  {
    name: 'saving a backup and deleting all data',
    async run(page) {
      await clickButtons(page, 'Settings', /^Backup and restore/, 'Save a backup', 'Back');
      await clickButtons(page, /^Delete all data/, 'Delete everything');
      await page.getByRole('button', { name: 'Get started' }).waitFor();
    },
  },
];

const { openPreview } = setUpPreview();
let mailStack: LocalMailStack;

// With the real sender configured, an unapproved digest would show up as a request too.
beforeAll(async () => {
  mailStack = await startLocalMailStack();
});
afterAll(() => mailStack.stop());

it.each(JOURNEYS)('makes no network request during $name', async ({ scenario = 'family', run }) => {
  const { page, externalRequests } = await openPreview({ scenario, relay: mailStack.relayUrl });

  await run(page);
  await waitUntilIdle(page);

  expect(externalRequests).toEqual([]);
});
