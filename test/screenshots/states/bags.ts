import type { Page } from 'playwright-core';

import { clickButtons, type ButtonName } from '../clickButtons';
import type { ScreenState } from '../screenStates';

const FIRST_BAG = /^72-hour bag/;

async function openGoBags(page: Page, ...buttonNames: ButtonName[]): Promise<void> {
  await page.getByRole('tab', { name: 'Go-bags' }).click();
  await clickButtons(page, ...buttonNames);
}

export const states: ScreenState[] = [
  { name: 'bags', scenario: 'family', prepare: (page) => openGoBags(page) },
  { name: 'bags-empty', scenario: 'empty', prepare: (page) => openGoBags(page) },
  { name: 'bags-long-names', scenario: 'longNames', prepare: (page) => openGoBags(page) },
  { name: 'bags-new', scenario: 'family', prepare: (page) => openGoBags(page, 'New bag') },
  { name: 'bag-detail', scenario: 'family', prepare: (page) => openGoBags(page, FIRST_BAG) },
  {
    name: 'bag-detail-long-names',
    scenario: 'longNames',
    prepare: (page) => openGoBags(page, FIRST_BAG),
  },
  {
    name: 'bag-detail-empty',
    scenario: 'empty',
    prepare: async (page) => {
      await openGoBags(page, 'New bag', 'Blank bag');
      await page.getByRole('textbox', { name: 'Name' }).fill('Work bag');
      await clickButtons(page, 'Create bag');
    },
  },
  {
    name: 'bag-menu',
    scenario: 'family',
    prepare: (page) => openGoBags(page, FIRST_BAG, 'Bag options'),
  },
  {
    name: 'bag-rename',
    scenario: 'family',
    prepare: (page) => openGoBags(page, FIRST_BAG, 'Bag options', 'Rename'),
  },
  {
    name: 'bag-delete',
    scenario: 'family',
    prepare: (page) => openGoBags(page, FIRST_BAG, 'Bag options', 'Delete bag'),
  },
  {
    name: 'bag-item-menu',
    scenario: 'family',
    prepare: (page) => openGoBags(page, FIRST_BAG, 'Options for Flashlight'),
  },
  {
    name: 'bag-item-error',
    scenario: 'family',
    prepare: (page) => openGoBags(page, FIRST_BAG, 'Add item', 'Save'),
  },
];
