import { relaunchApp, waitUntilIdle } from './support/pageActions';
import { setUpPreview } from './support/setUpPreview';

const { openPreview } = setUpPreview();

it('shows 4.0 water days for 44 × 1 L after onboarding, also after a reload', async () => {
  const { page, problems } = await openPreview({ scenario: 'fresh', locale: 'en-GB' });
  await page.getByRole('checkbox', { name: 'I understand' }).click();
  for (const name of [
    'Get started',
    'More adults',
    'More children',
    'Next',
    'Next',
    'Use this pack',
    'Add water',
  ]) {
    await page.getByRole('button', { name, exact: true }).click();
  }
  await page.getByRole('textbox', { name: 'Quantity' }).fill('44');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('img', { name: 'Water: 4.0 days' }).waitFor();

  await relaunchApp(page);

  expect(await page.getByRole('img', { name: /^Water/ }).getAttribute('aria-label')).toBe(
    'Water: 4.0 days',
  );
  expect(problems).toEqual([]);
});

it('focuses the quantity when the water shortcut opens', async () => {
  const { page } = await openPreview({ scenario: 'empty' });

  await page.getByRole('button', { name: 'Add water' }).click();

  expect(await page.locator('input:focus').getAttribute('aria-label')).toBe('Quantity');
});

it('keeps under 100 of 5,000 supplies mounted while scrolling', async () => {
  const { page } = await openPreview({ scenario: 'large', width: 430, height: 932 });
  await page.getByRole('tab', { name: 'Supplies' }).click();
  await page.mouse.move(200, 500);

  const rowCounts = [];
  for (let scrollCount = 0; scrollCount < 8; scrollCount += 1) {
    await page.mouse.wheel(0, 1500);
    await waitUntilIdle(page);
    rowCounts.push(await page.locator('[aria-label^="Add more"]').count());
  }

  expect(Math.max(...rowCounts)).toBeLessThan(100);
});
