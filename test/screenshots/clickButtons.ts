import type { Page } from 'playwright-core';

export type ButtonName = string | RegExp;

/** Clicks each button in order. Of several matches it takes the last, as sheets render last. */
export async function clickButtons(page: Page, ...names: ButtonName[]): Promise<void> {
  for (const name of names) await page.getByRole('button', { name }).last().click();
}
