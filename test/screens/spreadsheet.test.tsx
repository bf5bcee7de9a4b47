import { screen } from '@testing-library/react-native';

import { MAX_CSV_BYTES } from '@/domain/limits';
import { exportSuppliesCsv } from '@/validations/csv/exportSuppliesCsv';

import { buildPickedFile } from '../../dev/fakes/documents';
import { buildFoodItem, buildWaterItem } from '../support/builders';
import { advanceTimers, pressControl, pressSystemBack, renderApp } from '../support/renderApp';
import { failWrites, readStoredRecords } from '../support/testServices';

const TWO_ROWS = 'Name,Quantity\nFlashlight,2\nRope,1';

async function openSpreadsheets(supplyItems = []) {
  const services = await renderApp({ supplyItems });
  await pressControl('Settings');
  await pressControl(/Spreadsheets/);
  return services;
}

async function chooseFile(file, supplyItems = []) {
  const services = await openSpreadsheets(supplyItems);
  services.files.nextPickedFile = file;
  await pressControl('Choose a CSV file');
  return services;
}

function chooseCsv(content, supplyItems = []) {
  return chooseFile(buildPickedFile('list.csv', content), supplyItems);
}

async function answerQuestion(name) {
  await pressControl(name, 'radio');
  await pressControl('Continue');
}

async function readSupplies(services) {
  return (await readStoredRecords(services)).supplyItems;
}

describe('import', () => {
  it('writes nothing during the preview', async () => {
    const services = await chooseCsv(TWO_ROWS);

    expect(await readSupplies(services)).toEqual([]);
  });

  it('adds the previewed rows', async () => {
    const services = await chooseCsv(TWO_ROWS);

    await pressControl('Import 2 rows');

    expect(await readSupplies(services)).toMatchObject([
      { name: 'Flashlight', quantity: 2 },
      { name: 'Rope', quantity: 1 },
    ]);
  });

  it('marks water that has no liters as not counted', async () => {
    await chooseCsv('Name,Quantity,Unit,Size\nBottled water,24,bottles,500 mL');

    expect(screen.getByText('Not counted yet')).toBeOnTheScreen();
  });

  it('undoes an import', async () => {
    const services = await chooseCsv(TWO_ROWS);
    await pressControl('Import 2 rows');

    await pressControl('Undo');

    expect(await readSupplies(services)).toEqual([]);
  });

  it('keeps the preview when the write fails', async () => {
    const services = await chooseCsv(TWO_ROWS);
    failWrites(services);

    await pressControl('Import 2 rows');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(screen.getByText('Will be added')).toBeOnTheScreen();
  });

  it('refuses an oversized file without reading it', async () => {
    const readBytes = jest.fn();

    await chooseFile({ name: 'big.csv', byteCount: MAX_CSV_BYTES + 1, readBytes });

    expect(screen.getByText(/larger than 25 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  it('is busy while the file is read', async () => {
    await chooseFile({ name: 'slow.csv', byteCount: 1, readBytes: () => new Promise(() => {}) });

    expect(screen.getByRole('button', { name: 'Reading the file' })).toBeBusy();
  });

  it('reports a file that cannot be read', async () => {
    await chooseFile({
      name: 'gone.csv',
      byteCount: 1,
      readBytes: () => Promise.reject(new Error('ENOENT')),
    });

    expect(screen.getByText(/could not be opened/)).toBeOnTheScreen();
  });

  it('removes the cached copy', async () => {
    const services = await openSpreadsheets();
    const deleteCachedFiles = jest.spyOn(services.files, 'deleteCachedFiles');
    services.files.nextPickedFile = buildPickedFile('list.csv', TWO_ROWS);

    await pressControl('Choose a CSV file');

    expect(deleteCachedFiles).toHaveBeenCalled();
  });

  it('asks each question once', async () => {
    const services = await chooseCsv(
      'Name;Qty;Expires\nRope;1,500;03/04/2028\nTarp;2,500;05/06/2028',
    );

    await answerQuestion(/April 3, 2028/);
    await answerQuestion(/Decimals follow a comma/);
    await pressControl('Import 2 rows');

    expect(await readSupplies(services)).toMatchObject([
      { quantity: 1.5, expiresOn: '2028-04-03' },
      { quantity: 2.5, expiresOn: '2028-06-05' },
    ]);
  });

  it.each([
    ['a file that is not UTF-8', new Uint8Array([0x4e, 0xe9, 0x2c]), /pick “CSV UTF-8”/],
    ['a file without rows', 'Name,Quantity', 'This file has no supplies in it'],
    ['a problem by row and column', 'Name,Qty\nRope,1\nTarp,lots', 'Row 3, column “Qty”'],
    ['an ignored column', 'Name,Qty,Price\nRope,1,4', 'Price'],
    ['a total row', 'Name,Qty\nRope,1\nTotal,1', 'Row 3'],
  ])('names %s', async (_description, content, expectedText) => {
    await chooseCsv(content);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('says that the rows of an export already exist', async () => {
    const supplies = [buildWaterItem(), buildFoodItem()];

    await chooseCsv(exportSuppliesCsv(supplies, 'en-US'), supplies);

    expect(screen.getByText('2 rows are already in your supplies')).toBeOnTheScreen();
  });

  it('does not double the stock when an export is imported again', async () => {
    const water = buildWaterItem({ quantity: 5 });
    const services = await chooseCsv(exportSuppliesCsv([water, buildFoodItem()], 'en-US'), [water]);

    await pressControl('Import 1 row');

    expect(await readSupplies(services)).toMatchObject([{ quantity: 5 }, { name: 'Beans' }]);
  });

  it('adds another quantity to an existing line', async () => {
    const services = await chooseCsv(
      exportSuppliesCsv([buildWaterItem({ quantity: 3 })], 'en-US'),
      [buildWaterItem({ quantity: 5 })],
    );

    await pressControl('Import 1 row');

    expect(await readSupplies(services)).toMatchObject([{ quantity: 8 }]);
  });

  it('skips existing lines on request', async () => {
    const csv = exportSuppliesCsv([buildWaterItem({ quantity: 3 }), buildFoodItem()], 'en-US');
    const services = await chooseCsv(csv, [buildWaterItem({ quantity: 5 })]);

    await pressControl('Skip what I already have', 'switch');
    await pressControl('Import 1 row');

    expect(await readSupplies(services)).toMatchObject([{ quantity: 5 }, { name: 'Beans' }]);
  });

  it('leaves only the preview on Android Back', async () => {
    await chooseCsv(TWO_ROWS);

    await pressSystemBack();

    expect(screen.getByRole('button', { name: 'Choose a CSV file' })).toBeOnTheScreen();
  });
});

describe('export', () => {
  it('saves the supplies under a dated name', async () => {
    const services = await openSpreadsheets([buildWaterItem()]);

    await pressControl('Export as CSV');

    expect(services.files.savedFiles).toMatchObject([
      {
        name: 'tideover-supplies-2027-01-11.csv',
        text: expect.stringContaining('Water,Water,1,L'),
      },
    ]);
  });

  it.each([
    ['saved', 1],
    ['shared', 0],
    ['cancelled', 0],
  ])('when the result is %s, shows "Saved" %i times', async (result, expectedCount) => {
    const services = await openSpreadsheets([buildWaterItem()]);
    services.files.nextSaveResult = result;

    await pressControl('Export as CSV');
    await advanceTimers();

    expect(screen.queryAllByText('Saved')).toHaveLength(expectedCount);
  });

  it('reports a failed save', async () => {
    const services = await openSpreadsheets([buildWaterItem()]);
    jest.spyOn(services.files, 'saveFile').mockRejectedValue(new Error('EACCES'));

    await pressControl('Export as CSV');

    expect(screen.getByText(/could not be saved/)).toBeOnTheScreen();
  });

  it('reports a cached copy that cannot be removed', async () => {
    const services = await openSpreadsheets([buildWaterItem()]);
    jest.spyOn(services.files, 'deleteCachedFiles').mockRejectedValue(new Error('EBUSY'));

    await pressControl('Export as CSV');

    expect(screen.getByText(/temporary copy/)).toBeOnTheScreen();
  });

  it('offers a blank sheet when there are no supplies', async () => {
    const services = await openSpreadsheets();

    await pressControl('Save a blank sheet');

    expect(services.files.savedFiles[0].text).toMatch(/^\ufeffName,[^\n]*\n$/);
  });
});
