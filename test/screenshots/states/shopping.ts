import type { Page } from 'playwright-core';

import { waitUntilIdle } from '../../e2e/support/pageActions';
import type { ScreenState } from '../screenStates';

function clickButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).first().click();
}

async function openFromSupplies(page: Page, buttonName: string): Promise<void> {
  await page.getByRole('tab', { name: 'Supplies' }).click();
  await clickButton(page, buttonName);
}

const openQuickAdd = (page: Page) => openFromSupplies(page, 'Quick add');
const openShoppingList = (page: Page) => openFromSupplies(page, 'Shopping list');

export const states: ScreenState[] = [
  { name: 'quick-add', scenario: 'empty', prepare: openQuickAdd },
  {
    name: 'quick-add-selection',
    scenario: 'family',
    prepare: async (page) => {
      await openQuickAdd(page);
      for (const name of ['White rice', 'Bottled water', 'Bottled water'])
        await clickButton(page, `Add ${name}`);
    },
  },
  {
    name: 'quick-add-quantity',
    scenario: 'family',
    prepare: async (page) => {
      await openQuickAdd(page);
      await clickButton(page, /^Bottled water.*selected$/);
      await waitUntilIdle(page);
      await page.getByLabel('Quantity', { exact: true }).fill('20');
    },
  },
  {
    name: 'quick-add-no-results',
    scenario: 'family',
    prepare: async (page) => {
      await openQuickAdd(page);
      await page.getByLabel('Search the catalog').fill('kayak');
    },
  },
  { name: 'shopping-list', scenario: 'family', prepare: openShoppingList },
  { name: 'shopping-list-no-stock', scenario: 'empty', prepare: openShoppingList },
  { name: 'shopping-list-long-names', scenario: 'longNames', prepare: openShoppingList },
  { name: 'shopping-list-many', scenario: 'large', prepare: openShoppingList },
  {
    name: 'shopping-list-replace',
    scenario: 'family',
    prepare: async (page) => {
      await openShoppingList(page);
      await clickButton(page, /^Got it: Crackers/);
    },
  },
  {
    name: 'shopping-list-complete',
    scenario: 'empty',
    prepare: async (page) => {
      await openShoppingList(page);
      await page.getByRole('radio', { name: '3 days', checked: false }).click();
      await page.getByRole('radio', { name: '3 days', checked: true }).waitFor();
      const buttons = page.getByRole('button', { name: /^Got it/ });
      while ((await buttons.count()) > 0) {
        await buttons.first().click();
        // The list ignores a second tap within 500 ms.
        await page.waitForTimeout(550);
      }
    },
  },
  {
    name: 'milestone',
    scenario: 'family',
    prepare: async (page) => {
      await openShoppingList(page);
      await clickButton(page, /^Got it: Bottled water/);
      await clickButton(page, 'Back');
      await page.getByRole('tab', { name: 'Home' }).click();
      await page.getByRole('button', { name: 'Dismiss' }).scrollIntoViewIfNeeded();
    },
  },
];
