import type { Locator, Page } from 'playwright-core';

import { waitUntilIdle } from './support/pageActions';
import { setUpPreview } from './support/setUpPreview';

const { openPreview } = setUpPreview();

/** From the top of the common entries to the last one, over all six categories. */
const ITEM_NAMES = [
  'Bottled water',
  'White rice',
  'Baked beans',
  'Peanut butter',
  'Canned tuna',
  'Crackers',
  'First aid kit',
  'Flashlight',
  'Toilet paper',
  'Manual can opener',
];
const SWIPE_DISTANCE = 450;
const MAX_STEP_COUNT = 15;

/** True when a tap at the center of `target` reaches it without scrolling. */
function isReachable(target: Locator): Promise<boolean> {
  return target.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(x + width / 2, y + height / 2));
  });
}

/** Swipes until the button is reachable and taps it. Returns the number of swipes and taps. */
async function tapButton(page: Page, name: string): Promise<number> {
  const button = page.getByRole('button', { name, exact: true });
  let swipeCount = 0;
  while (!(await isReachable(button)) && swipeCount < MAX_STEP_COUNT) {
    await page.mouse.move(195, 420);
    await page.mouse.wheel(0, SWIPE_DISTANCE);
    await waitUntilIdle(page);
    swipeCount += 1;
  }
  await button.click();
  return swipeCount + 1;
}

it('logs ten common items in at most 15 taps and swipes, without typing', async () => {
  const { page } = await openPreview({ scenario: 'empty' });
  const buttonNames = ['Quick add', ...ITEM_NAMES.map((name) => `Add ${name}`), 'Save 10 supplies'];

  let stepCount = 0;
  for (const name of buttonNames) stepCount += await tapButton(page, name);
  await page.getByText('Added 10 supplies').waitFor();

  expect(stepCount).toBeLessThanOrEqual(MAX_STEP_COUNT);
});
