import type { Page } from 'playwright-core';

import { clickButtons, type ButtonName } from '../clickButtons';
import type { ScreenState } from '../screenStates';

async function openPower(page: Page, ...buttonNames: ButtonName[]): Promise<void> {
  await page.getByRole('tab', { name: 'Power' }).click();
  await clickButtons(page, ...buttonNames);
}

export const states: ScreenState[] = [
  { name: 'power', scenario: 'family', prepare: (page) => openPower(page) },
  { name: 'power-empty', scenario: 'empty', prepare: (page) => openPower(page) },
  { name: 'power-long-names', scenario: 'longNames', prepare: (page) => openPower(page) },
  {
    name: 'power-goal-met',
    scenario: 'family',
    prepare: async (page) => {
      await openPower(page);
      await page.getByRole('switch', { name: 'Fridge is essential' }).click();
    },
  },
  {
    name: 'power-largest-load',
    scenario: 'family',
    prepare: async (page) => {
      await openPower(page);
      await page.getByText(/^An estimate/).evaluate((caption) => caption.scrollIntoView());
    },
  },
  { name: 'power-charge', scenario: 'family', prepare: (page) => openPower(page, /^0% charged/) },
  {
    name: 'power-source-preset',
    scenario: 'family',
    prepare: (page) => openPower(page, 'Add a battery', 'Small power station'),
  },
  {
    name: 'power-source-mah-question',
    scenario: 'family',
    prepare: async (page) => {
      await openPower(page, /^Power bank/);
      await page.getByRole('textbox', { name: 'Capacity' }).fill('20000');
    },
  },
  {
    name: 'power-source-errors',
    scenario: 'family',
    prepare: async (page) => {
      await openPower(page, 'Add a battery');
      await page.getByRole('radio', { name: 'Ah', exact: true }).click();
      await page.getByRole('textbox', { name: 'Charge' }).fill('120');
      await clickButtons(page, 'Save');
    },
  },
  { name: 'power-load-new', scenario: 'family', prepare: (page) => openPower(page, 'Add a load') },
  {
    name: 'power-load-medical',
    scenario: 'family',
    prepare: (page) => openPower(page, 'Add a load', /^\d+ more$/, /^CPAP$/),
  },
  {
    name: 'power-load-delete',
    scenario: 'family',
    prepare: (page) => openPower(page, /^Laptop/, 'Delete load'),
  },
];
