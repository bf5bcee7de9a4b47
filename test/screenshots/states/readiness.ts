import type { Page } from 'playwright-core';

import type { ScreenState } from '../screenStates';

function openReadiness(page: Page): Promise<void> {
  return page.getByRole('button', { name: /^Readiness \d+ out of 100/ }).click();
}

export const states: ScreenState[] = [
  { name: 'readiness', scenario: 'family', prepare: openReadiness },
  { name: 'readiness-empty', scenario: 'empty', prepare: openReadiness },
];
