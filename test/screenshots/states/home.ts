import { clickButtons } from '../clickButtons';
import type { ScreenState } from '../screenStates';

async function openHouseholdStep(page) {
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  await clickButtons(page, 'Get started');
  await clickButtons(page, 'More adults');
  await clickButtons(page, 'More children');
  await clickButtons(page, 'Add dog');
}

async function openRegionStep(page) {
  await openHouseholdStep(page);
  await clickButtons(page, 'Next');
}

async function openPackStep(page) {
  await openRegionStep(page);
  await page.getByRole('radio', { name: 'US hurricane area' }).click();
  await clickButtons(page, 'Next');
}

async function openSetting(page, name) {
  await clickButtons(page, 'Settings');
  await clickButtons(page, name);
}

export const states: ScreenState[] = [
  { name: 'onboarding-welcome', scenario: 'fresh' },
  {
    name: 'onboarding-disclaimer',
    scenario: 'fresh',
    prepare: (page) => clickButtons(page, 'Get started'),
  },
  { name: 'onboarding-household', scenario: 'fresh', prepare: openHouseholdStep },
  { name: 'onboarding-region', scenario: 'fresh', prepare: openRegionStep },
  { name: 'onboarding-pack', scenario: 'fresh', prepare: openPackStep },
  { name: 'dashboard', scenario: 'family' },
  { name: 'dashboard-empty', scenario: 'empty' },
  { name: 'dashboard-long-names', scenario: 'longNames' },
  { name: 'settings', scenario: 'family', prepare: (page) => clickButtons(page, 'Settings') },
  { name: 'settings-units', scenario: 'family', prepare: (page) => openSetting(page, 'Units') },
  {
    name: 'settings-disclaimer',
    scenario: 'family',
    prepare: (page) => openSetting(page, 'Disclaimer'),
  },
  {
    name: 'settings-household',
    scenario: 'family',
    prepare: (page) => openSetting(page, /^Household/),
  },
  { name: 'settings-region', scenario: 'family', prepare: (page) => openSetting(page, 'Region') },
  {
    name: 'settings-pack-offer',
    scenario: 'family',
    async prepare(page) {
      await openSetting(page, 'Region');
      await page.getByRole('radio', { name: 'US wildfire area' }).click();
    },
  },
];
