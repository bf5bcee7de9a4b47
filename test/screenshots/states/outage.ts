import type { Page } from 'playwright-core';

import { clickButtons } from '../clickButtons';
import type { ScreenState } from '../screenStates';

const HOUR_MS = 3_600_000;

function startOutage(page: Page): Promise<void> {
  return clickButtons(page, /^Outage Mode/);
}

function scrollToHeading(page: Page, name: string): Promise<void> {
  return page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

async function openFoodTimerTab(page: Page, name: string): Promise<void> {
  await clickButtons(page, /^Fridge:/);
  await page.getByRole('tab', { name }).click();
}

async function searchFoodGuide(page: Page, query: string): Promise<void> {
  await openFoodTimerTab(page, 'Food guide');
  await page.getByLabel('Search for a food').fill(query);
}

export const states: ScreenState[] = [
  { name: 'outage-started', scenario: 'family', prepare: startOutage },
  { name: 'outage-running', scenario: 'outage' },
  {
    name: 'outage-call-list',
    scenario: 'outage',
    prepare: (page) => scrollToHeading(page, 'Call list'),
  },
  {
    name: 'outage-supplies',
    scenario: 'outage',
    prepare: (page) => scrollToHeading(page, 'What we have'),
  },
  {
    name: 'outage-expired',
    scenario: 'outage',
    prepare: async (page) => {
      await page.evaluate((ms) => window.previewServices.clock.advanceBy(ms), 20 * HOUR_MS);
      await page.evaluate(() => window.previewServices.appState.setStatus('active'));
    },
  },
  {
    name: 'outage-empty',
    scenario: 'empty',
    prepare: async (page) => {
      await startOutage(page);
      await scrollToHeading(page, 'Our plan');
    },
  },
  {
    name: 'outage-long-names',
    scenario: 'longNames',
    prepare: async (page) => {
      await startOutage(page);
      await scrollToHeading(page, 'Our plan');
    },
  },
  {
    name: 'outage-whole-plan',
    scenario: 'longNames',
    prepare: (page) => clickButtons(page, /^Outage Mode/, 'Read the whole plan'),
  },
  {
    name: 'outage-start-failed',
    scenario: 'family',
    prepare: async (page) => {
      await page.evaluate(() =>
        window.previewServices.database.failWhen((sql) => sql.startsWith('insert')),
      );
      await startOutage(page);
    },
  },
  {
    name: 'outage-change-start',
    scenario: 'outage',
    prepare: (page) => clickButtons(page, 'Change the start time', '2 hours earlier'),
  },
  {
    name: 'outage-route',
    scenario: 'outage',
    prepare: (page) => clickButtons(page, 'To the school'),
  },
  {
    name: 'outage-medical-card',
    scenario: 'outage',
    prepare: (page) => clickButtons(page, 'Maya'),
  },
  {
    name: 'outage-flashlight',
    scenario: 'outage',
    prepare: (page) => clickButtons(page, 'Flashlight'),
  },
  {
    name: 'outage-night-light',
    scenario: 'outage',
    prepare: (page) => clickButtons(page, 'Night light'),
  },
  {
    name: 'outage-dashboard-button',
    scenario: 'outage',
    prepare: (page) => clickButtons(page, 'Leave without ending the outage'),
  },
  { name: 'outage-ended', scenario: 'outage', prepare: (page) => clickButtons(page, 'End outage') },
  { name: 'food-timer', scenario: 'outage', prepare: (page) => openFoodTimerTab(page, 'Timers') },
  {
    name: 'food-timer-guide',
    scenario: 'outage',
    prepare: (page) => openFoodTimerTab(page, 'Food guide'),
  },
  {
    name: 'food-timer-search',
    scenario: 'outage',
    prepare: (page) => searchFoodGuide(page, 'cheddar'),
  },
  {
    name: 'food-timer-no-results',
    scenario: 'outage',
    prepare: (page) => searchFoodGuide(page, 'kimchi'),
  },
  {
    name: 'food-timer-safety',
    scenario: 'outage',
    prepare: (page) => openFoodTimerTab(page, 'Safety'),
  },
];
