import type { Page } from 'playwright-core';

import type { ScreenState } from '../screenStates';

const PREVIEW_CSV = [
  'Item,Qty,Best before,Price',
  'Bottled water,12 bottles,Mar 2029,4.80',
  'Canned tuna,8 cans,31/05/2029,9.60',
  'Candles,a few,,2.00',
  'Headlamp,2,,18.00',
  'Total,22,,34.40',
].join('\n');

async function openSpreadsheets(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Settings' }).click();
  await page.getByRole('button', { name: 'Spreadsheets' }).click();
}

function createImportState(name: string, buffer: Buffer): ScreenState {
  return {
    name,
    scenario: 'family',
    prepare: async (page) => {
      await openSpreadsheets(page);
      const [fileChooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        page.getByRole('button', { name: 'Choose a CSV file' }).click(),
      ]);
      await fileChooser.setFiles({ name: 'cupboard.csv', mimeType: 'text/csv', buffer });
    },
  };
}

export const states: ScreenState[] = [
  { name: 'spreadsheet', scenario: 'family', prepare: openSpreadsheets },
  { name: 'spreadsheet-no-supplies', scenario: 'empty', prepare: openSpreadsheets },
  createImportState('spreadsheet-preview', Buffer.from(PREVIEW_CSV)),
  createImportState('spreadsheet-no-rows', Buffer.from('Name,Quantity')),
  createImportState('spreadsheet-question', Buffer.from('Name,Qty,Expires\nPasta,2,03/04/2028')),
  createImportState('spreadsheet-refused', Buffer.from('Name,Qty\nCrème,2', 'latin1')),
];
