import { setUpPreview } from './support/setUpPreview';

const PIXELS_PER_MM = 96 / 25.4;
const A4_PRINTABLE_WIDTH_MM = 182;

const { openPreview } = setUpPreview();

/** Prints `scenario` with medical cards, then loads the printed document in the page. */
async function openPrintedDocument(scenario) {
  const { page } = await openPreview({ scenario });
  await page.getByRole('tab', { name: 'Info' }).click();
  await page.getByRole('button', { name: 'Paper copy' }).click();
  await page.getByRole('switch', { name: 'Medical cards' }).click();
  await page.getByRole('button', { name: 'Print or save as PDF' }).click();
  const markup = await page.evaluate(() => window.previewServices.printing.printedDocuments[0]);

  await page.goto('about:blank');
  await page.setViewportSize({
    width: Math.ceil(A4_PRINTABLE_WIDTH_MM * PIXELS_PER_MM),
    height: 1000,
  });
  await page.setContent(markup);
  return page;
}

it('draws every wallet card at 85.6 × 54 mm', async () => {
  const page = await openPrintedDocument('family');

  const cards = await page.locator('.card').all();
  const boxes = await Promise.all(cards.map((card) => card.boundingBox()));

  const sizes = boxes.map(({ width, height }) =>
    [width, height].map((pixels) => (pixels / PIXELS_PER_MM).toFixed(1)).join(' × '),
  );
  expect(new Set(sizes)).toEqual(new Set(['85.6 × 54.0']));
});

it('keeps long names within the printable width of A4', async () => {
  const page = await openPrintedDocument('longNames');

  const overflowWidth = await page.evaluate(
    () => document.documentElement.scrollWidth - document.documentElement.clientWidth,
  );

  expect(overflowWidth).toBe(0);
});
