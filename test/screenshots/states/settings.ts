import type { ScreenState } from '../screenStates';

export const states: ScreenState[] = [
  {
    name: 'settings',
    scenario: 'family',
    prepare: (page) => page.getByRole('button', { name: 'Settings' }).click(),
  },
  {
    name: 'settings-units',
    scenario: 'family',
    prepare: async (page) => {
      await page.getByRole('button', { name: 'Settings' }).click();
      await page.getByRole('button', { name: 'Units' }).click();
    },
  },
  { name: 'dashboard', scenario: 'family' },
];
