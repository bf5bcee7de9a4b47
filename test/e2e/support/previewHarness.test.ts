import type { Page } from 'playwright-core';

import { relaunchApp, waitUntilIdle } from './pageActions';
import { setUpPreview } from './setUpPreview';

const { openPreview } = setUpPreview();

function executeQuery(page: Page, sql: string) {
  return page.evaluate((text) => window.previewServices.database.executeQuery(text, []), sql);
}

describe('preview', () => {
  it.each(['fresh', 'empty', 'family', 'outage', 'longNames', 'large'])(
    'launches the %s scenario without a console problem',
    async (scenario) => {
      const { problems } = await openPreview({ scenario });

      expect(problems).toEqual([]);
    },
  );

  it('keeps committed changes across a reload instead of seeding again', async () => {
    const { page } = await openPreview({ scenario: 'family' });
    await waitUntilIdle(page);
    await executeQuery(page, 'BEGIN');
    await executeQuery(page, 'DELETE FROM contacts WHERE id = 1');
    await executeQuery(page, 'COMMIT');

    await relaunchApp(page);

    expect(await executeQuery(page, 'SELECT count(*) FROM contacts')).toEqual([[2]]);
  });

  it('keeps the vault key across a reload', async () => {
    const { page } = await openPreview({ scenario: 'empty' });
    await page.evaluate(() => window.previewServices.keyStorage.writeKey(Uint8Array.of(1, 2, 3)));

    await relaunchApp(page);

    const key = await page.evaluate(() => window.previewServices.keyStorage.readKey().then(String));
    expect(key).toBe('1,2,3');
  });

  it('downloads a saved file', async () => {
    const { page } = await openPreview({ scenario: 'empty' });
    const download = page.waitForEvent('download');

    await page.evaluate(() =>
      window.previewServices.files.saveFile({ name: 'a.csv', mimeType: 'text/csv', text: 'name' }),
    );

    expect((await download).suggestedFilename()).toBe('a.csv');
  });

  it('picks a file with the file chooser', async () => {
    const { page } = await openPreview({ scenario: 'empty' });
    page.on('filechooser', (chooser) =>
      chooser.setFiles({ name: 'a.csv', mimeType: 'text/csv', buffer: Buffer.from('name') }),
    );

    const byteCount = await page.evaluate(() =>
      window.previewServices.files.pickFile().then((file) => file.byteCount),
    );

    expect(byteCount).toBe(4);
  });

  it('records a printed document', async () => {
    const { page } = await openPreview({ scenario: 'empty' });

    await page.evaluate(() => window.previewServices.printing.printHtml('<p>Plan</p>'));

    const documents = await page.evaluate(() => window.previewServices.printing.printedDocuments);
    expect(documents).toEqual(['<p>Plan</p>']);
  });

  it('controls the app from the panel in a wide window', async () => {
    const { page } = await openPreview({ scenario: 'empty', width: 1280, height: 900 });

    await page.getByRole('button', { name: '+1 day' }).click();

    const now = await page
      .frames()[1]
      .evaluate(() => window.previewServices.clock.getNow().toISOString());
    expect(now).toBe('2027-01-12T15:00:00.000Z');
  });
});
