import { waitUntilIdle } from './support/pageActions';
import { setUpPreview } from './support/setUpPreview';

const LONG_PRESS_MS = 1000;

const { openPreview } = setUpPreview();

it('moves an item with a long press and a drag', async () => {
  const { page, problems } = await openPreview({ scenario: 'family' });
  await page.getByRole('tab', { name: 'Go-bags' }).click();
  await page.getByRole('button', { name: /^72-hour bag/ }).click();
  await waitUntilIdle(page);
  const rows = page.getByRole('checkbox');
  const [first, second, third, ...rest] = await rows.allTextContents();
  const target = await rows.nth(2).boundingBox();

  await rows.first().hover();
  await page.mouse.down();
  await page.waitForTimeout(LONG_PRESS_MS);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height, { steps: 20 });
  await page.mouse.up();
  await waitUntilIdle(page);

  expect(await rows.allTextContents()).toEqual([second, third, first, ...rest]);
  expect(problems).toEqual([]);
});
