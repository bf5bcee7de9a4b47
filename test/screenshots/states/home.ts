import type { ScreenState } from '../screenStates';

function click(page, name, role = 'button') {
  return page.getByRole(role, { name }).first().click();
}

async function openHouseholdStep(page) {
  await click(page, 'I understand', 'checkbox');
  await click(page, 'Get started');
  await click(page, 'More adults');
  await click(page, 'More children');
  await click(page, 'Add dog');
}

async function openRegionStep(page) {
  await openHouseholdStep(page);
  await click(page, 'Next');
}

async function openPackStep(page) {
  await openRegionStep(page);
  await click(page, 'US hurricane area', 'radio');
  await click(page, 'Next');
}

async function openSetting(page, name) {
  await click(page, 'Settings');
  await click(page, name);
}

export const states: ScreenState[] = [
  { name: 'onboarding-welcome', scenario: 'fresh' },
  {
    name: 'onboarding-disclaimer',
    scenario: 'fresh',
    prepare: (page) => click(page, 'Get started'),
  },
  { name: 'onboarding-household', scenario: 'fresh', prepare: openHouseholdStep },
  { name: 'onboarding-region', scenario: 'fresh', prepare: openRegionStep },
  { name: 'onboarding-pack', scenario: 'fresh', prepare: openPackStep },
  { name: 'dashboard', scenario: 'family' },
  { name: 'dashboard-empty', scenario: 'empty' },
  { name: 'dashboard-long-names', scenario: 'longNames' },
  { name: 'settings', scenario: 'family', prepare: (page) => click(page, 'Settings') },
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
      await click(page, 'US wildfire area', 'radio');
    },
  },
];
