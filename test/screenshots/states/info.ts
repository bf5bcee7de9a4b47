import type { Page } from 'playwright-core';

import { clickButtons, type ButtonName } from '../clickButtons';
import type { ScreenState } from '../screenStates';

/** Opens a tab of the Info Hub, then presses the buttons named `buttonNames` in order. */
function openInfo(tabName: string, ...buttonNames: ButtonName[]) {
  return async (page: Page) => {
    await page.getByRole('tab', { name: 'Info' }).click();
    await page.getByRole('tab', { name: tabName }).click();
    await clickButtons(page, ...buttonNames);
  };
}

const openPlan = openInfo('Contacts', /^Household plan/);

export const states: ScreenState[] = [
  { name: 'info-contacts', scenario: 'family', prepare: openInfo('Contacts') },
  { name: 'info-contacts-empty', scenario: 'empty', prepare: openInfo('Contacts') },
  { name: 'info-contacts-long', scenario: 'longNames', prepare: openInfo('Contacts') },
  { name: 'info-contacts-reorder', scenario: 'family', prepare: openInfo('Contacts', 'Reorder') },
  { name: 'info-contact-editor', scenario: 'family', prepare: openInfo('Contacts', /^Grandma/) },
  {
    name: 'info-contact-editor-errors',
    scenario: 'empty',
    prepare: openInfo('Contacts', 'Add contact', 'Save'),
  },
  {
    name: 'info-contact-delete',
    scenario: 'family',
    prepare: openInfo('Contacts', /^Grandma/, 'Delete contact'),
  },
  {
    name: 'info-contact-call-failed',
    scenario: 'family',
    prepare: async (page) => {
      await page.evaluate(() => {
        window.previewServices.phone.isAvailable = false;
      });
      await openInfo('Contacts', 'Call Grandma')(page);
    },
  },
  { name: 'info-medical', scenario: 'family', prepare: openInfo('Medical cards') },
  { name: 'info-medical-empty', scenario: 'empty', prepare: openInfo('Medical cards') },
  { name: 'info-medical-long', scenario: 'longNames', prepare: openInfo('Medical cards') },
  { name: 'info-medical-card', scenario: 'family', prepare: openInfo('Medical cards', /^Maya/) },
  {
    name: 'info-medical-card-long',
    scenario: 'longNames',
    prepare: openInfo('Medical cards', /^Maya/),
  },
  {
    name: 'info-medical-editor',
    scenario: 'empty',
    prepare: openInfo('Medical cards', 'Add medical card'),
  },
  { name: 'info-routes', scenario: 'family', prepare: openInfo('Routes') },
  { name: 'info-routes-empty', scenario: 'empty', prepare: openInfo('Routes') },
  { name: 'info-routes-long', scenario: 'longNames', prepare: openInfo('Routes') },
  { name: 'info-route-editor', scenario: 'family', prepare: openInfo('Routes', /^Edit To the/) },
  { name: 'info-plan', scenario: 'family', prepare: openPlan },
  { name: 'info-plan-empty', scenario: 'empty', prepare: openPlan },
  {
    name: 'info-plan-prompt',
    scenario: 'empty',
    prepare: async (page) => {
      await openPlan(page);
      await clickButtons(page, 'Where we meet');
      await page.keyboard.type('By the oak at the end of the street.');
    },
  },
  {
    name: 'info-plan-too-long',
    scenario: 'family',
    prepare: async (page) => {
      await openPlan(page);
      await page.getByLabel('Your plan').fill('Check on the neighbor. '.repeat(900));
    },
  },
  { name: 'info-paper-copy', scenario: 'family', prepare: openInfo('Contacts', 'Paper copy') },
  { name: 'info-paper-copy-empty', scenario: 'empty', prepare: openInfo('Contacts', 'Paper copy') },
];
