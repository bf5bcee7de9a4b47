import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import * as fc from 'fast-check';

import { MAX_CSV_BYTES, MAX_SUPPLY_ITEM_COUNT } from '@/domain/limits';

import { type CsvReadOptions, readSuppliesCsv } from './readSuppliesCsv';

const FIXTURE_DIRECTORY = join(__dirname, '../../../test/fixtures/csv');

function readBytes(bytes: Uint8Array, options: Partial<CsvReadOptions> = {}) {
  return readSuppliesCsv(bytes, { languageTag: 'en-US', ...options });
}

function readText(text: string, options?: Partial<CsvReadOptions>) {
  return readBytes(Buffer.from(text), options);
}

describe('layout', () => {
  it.each(['supplies.csv', 'suppliesFromSpreadsheet.csv'])('reads %s', (fileName) => {
    expect(readBytes(readFileSync(join(FIXTURE_DIRECTORY, fileName)))).toMatchObject({
      items: [
        { name: 'Bottled water', category: 'water', quantity: 24, litersPerUnit: 1.5 },
        { name: 'Crème de marrons', kcalPerUnit: 1250, expiresOn: '2028-04-05' },
        { name: 'Rice', category: 'food', quantity: 2.5, unit: 'kg', storageLocation: 'Pantry' },
        { name: 'Flashlight', unit: 'items', expiresOn: null, note: 'The 6" one' },
      ],
      problems: [],
      ignoredColumns: [],
    });
  });

  it.each([
    ['semicolons and decimal commas', 'Name;Quantity\nRice;1,5\nOats;2'],
    ['tabs', 'Name\tQuantity\nRice\t1.5\nOats\t2'],
    ['a quoted decimal comma', 'Name,Quantity\nRice,"1,5"\nOats,2'],
    ['mixed line endings', 'Name,Quantity\r\nRice,1.5\rOats,"2"\r\n'],
    ['title rows and empty rows', 'Cupboard; top, left\n\nName,Quantity\n,\nRice,1.5\n\nOats,2'],
    ['header synonyms in another order', ' QTY *,item_name\n1.5,Rice\n2,Oats'],
    ['a repeated header', 'Name,Quantity\nRice,1.5\nName,Quantity\nOats,2'],
    ['a second table in another order', 'Name,Quantity\nRice,1.5\nQty,Item\n2,Oats'],
    ['short rows and trailing delimiters', 'Name,Quantity,Note\nRice,1.5\nOats,2,,,'],
    ['a total row', 'Name,Quantity\nRice,1.5\nOats,2\nTotal,3.5'],
  ])('reads a file with %s', (_title, text) => {
    expect(readText(text)).toMatchObject({
      items: [
        { name: 'Rice', quantity: 1.5 },
        { name: 'Oats', quantity: 2 },
      ],
      problems: [],
    });
  });

  it('lists the total rows that it leaves out', () => {
    expect(readText('Name,Quantity\nRice,1\nTOTAL:,1')).toMatchObject({ totalRowNumbers: [3] });
  });

  it('keeps a supply named Total', () => {
    expect(readText('Name,Quantity,Unit\nTotal,2,boxes')).toMatchObject({
      items: [{ name: 'Total' }],
    });
  });

  it('lists the unknown columns that hold values', () => {
    expect(readText('Name,Quantity,Price,Shop,\nRice,1,2.99,,x')).toMatchObject({
      ignoredColumns: ['Price', 'Column 5'],
    });
  });

  it('reads Description as the note when there is a name column', () => {
    expect(readText('Description,Item,Qty\nLong grain,Rice,1')).toMatchObject({
      items: [{ name: 'Rice', note: 'Long grain' }],
    });
  });
});

describe('values', () => {
  it.each([
    ['6 cans', 6, 'cans'],
    ['1,5kg', 1.5, 'kg'],
    ['16 fl oz', 16, 'fl oz'],
    ['6 sachets', 6, 'sachets'],
  ])('splits the quantity %p', (cell, quantity, unit) => {
    expect(readText(`Name;Quantity\nSoup;${cell}`)).toMatchObject({ items: [{ quantity, unit }] });
  });

  it('marks an imported target as typed by the user', () => {
    expect(readText('Name,Qty,Target\nCandles,1,6')).toMatchObject({
      items: [{ targetQty: 6, hasCustomTarget: true, fromPack: false }],
    });
  });

  it.each([
    ['the category of an alias', 'Torch,1,', { category: 'light', catalogKey: 'flashlight' }],
    ['the category of a generic name', 'Rice,2,bags', { category: 'food', kcalPerUnit: null }],
    ['the factor for the same unit', 'Baked beans,6,tins', { kcalPerUnit: 390 }],
    ['no factor for another unit', 'Baked beans,6,kg', { category: 'food', kcalPerUnit: null }],
    ['food from its name', 'Food,3,boxes', { category: 'food' }],
    ['water from its name', 'Water,10,litres', { category: 'water', litersPerUnit: 1 }],
    ['"other" for an unknown name', 'Banjo,1,', { category: 'other', catalogKey: null }],
  ])('infers %s', (_title, row, item) => {
    expect(readText(`Name,Quantity,Unit\n${row}`)).toMatchObject({ items: [item] });
  });

  it.each([
    ['Size', '500 ml', null],
    ['Liters', '0.5', null],
    ['Pack', '16.9 fl oz', null],
    ['Note', '500mL each', null],
    ['Liters per bottle', '0.5', 0.5],
    ['Size', '', 1.5],
    ['Price', '0.5', 1.5],
  ])('reads a bottle with %s "%s" as %s liters', (column, cell, litersPerUnit) => {
    const text = `Name,Quantity,Unit,${column}\nBottled water,24,bottles,${cell}`;

    expect(readText(text)).toMatchObject({ items: [{ litersPerUnit }] });
  });

  it('leaves a blank cell of a factor column blank', () => {
    expect(readText('Name,Quantity,Unit,Calories\nBaked beans,6,cans,')).toMatchObject({
      items: [{ kcalPerUnit: null }],
    });
  });
});

describe('problems', () => {
  it('names the spreadsheet row and the column, and keeps the other rows', () => {
    const text = 'sep=,\nCupboard\n\nItem,Qty,Note\nRice,1,"two\nlines"\nOats,-1,';

    expect(readText(text)).toMatchObject({
      items: [{ name: 'Rice' }],
      problems: [{ rowNumber: 5, columnName: 'Qty', message: 'Enter 0 or more.' }],
    });
  });

  it('explains a date that was saved as a day count', () => {
    expect(readText('Name,Qty,Expiry\nRice,1,46477')).toMatchObject({
      problems: [{ message: expect.stringContaining('Format the column as dates') }],
    });
  });

  it.each([
    ['a multipack', 'Name,Qty\nWater,2 x 500 mL', 'Qty'],
    ['a missing quantity', 'Name,Qty\nRice,', 'Qty'],
    ['two different units', 'Name,Qty,Unit\nRice,2 kg,bags', 'Unit'],
    ['a date without a full year', 'Name,Qty,Use by\nRice,1,Feb-28', 'Use by'],
    ['an unknown category', 'Name,Qty,Type\nBanjo,1,Music', 'Type'],
    ['calories without a category', 'Name,Qty,kcal\nLeftovers,1,400', 'Category'],
    ['an extra cell', 'Name,Qty\nRice, white,1', null],
    ['an unquoted decimal comma', 'Name,Qty,Unit,Note\nRice,1,5,kg,', null],
  ])('reports %s', (_title, text, columnName) => {
    expect(readText(text)).toMatchObject({ items: [], problems: [{ rowNumber: 2, columnName }] });
  });
});

describe('ambiguous values', () => {
  const ambiguousDates = 'Name,Qty,Expiry\nRice,1,03/04/2027\nOats,1,2027-03-31';
  const ambiguousNumbers = 'Name;Qty\nRice;1,500\nOats;2';

  it('asks for the date order', () => {
    expect(readText(ambiguousDates)).toEqual({
      kind: 'question',
      option: 'dateOrder',
      example: '03/04/2027',
      rowNumber: 2,
      choices: [
        { convention: 'DMY', value: '2027-04-03' },
        { convention: 'MDY', value: '2027-03-04' },
      ],
    });
  });

  it('applies the chosen date order', () => {
    expect(readText(ambiguousDates, { dateOrder: 'DMY' })).toMatchObject({
      items: [{ expiresOn: '2027-04-03' }, { expiresOn: '2027-03-31' }],
    });
  });

  it('infers the date order from another row', () => {
    expect(readText(`${ambiguousDates}\nTea,1,13/04/2027`)).toMatchObject({
      items: [{ expiresOn: '2027-04-03' }, {}, {}],
    });
  });

  it('asks when other rows use both date orders', () => {
    expect(readText(`${ambiguousDates}\nTea,1,13/04/2027\nJam,1,04/13/2027`)).toMatchObject({
      option: 'dateOrder',
    });
  });

  it('asks for the decimal separator', () => {
    expect(readText(ambiguousNumbers, { languageTag: 'de-DE' })).toMatchObject({
      option: 'decimalSeparator',
      example: '1,500',
      choices: [
        { convention: '.', value: 1500 },
        { convention: ',', value: 1.5 },
      ],
    });
  });

  it('applies the chosen decimal separator', () => {
    expect(readText(ambiguousNumbers, { decimalSeparator: '.' })).toMatchObject({
      items: [{ quantity: 1500 }, {}],
    });
  });

  it('infers the decimal separator from another row', () => {
    expect(readText(`${ambiguousNumbers}\nTea;0,25`)).toMatchObject({
      items: [{ quantity: 1.5 }, {}, {}],
    });
  });
});

describe('refusals', () => {
  it.each([
    ['Latin-1', Buffer.from('Name,Qty\nCrème,1', 'latin1'), 'notUtf8'],
    ['UTF-16', Buffer.from('\ufeffName,Qty\nRice,1', 'utf16le'), 'notUtf8'],
    ['UTF-16 without a BOM', Buffer.from('Name,Qty\nRice,1', 'utf16le'), 'notUtf8'],
    ['an empty file', Buffer.alloc(0), 'noHeader'],
    ['a file without a header', Buffer.from('Rice,1\nOats,2'), 'noHeader'],
    ['a file above MAX_CSV_BYTES', Buffer.alloc(MAX_CSV_BYTES + 1), 'tooLarge'],
  ])('refuses %s', (_title, bytes, reason) => {
    expect(readBytes(bytes)).toMatchObject({ kind: 'refused', reason });
  });

  it('names the row of an unclosed quote', () => {
    expect(readText('Name,Qty\nRice,1\n"Oats,2\nTea,3')).toMatchObject({
      reason: 'unclosedQuote',
      message: expect.stringContaining('row 3'),
    });
  });

  it.each([
    [MAX_SUPPLY_ITEM_COUNT, 'preview'],
    [MAX_SUPPLY_ITEM_COUNT + 1, 'refused'],
  ])('reads %p rows as %s', (rowCount, kind) => {
    expect(readText(`Name,Qty\n${'Rice,1\n'.repeat(rowCount)}`).kind).toBe(kind);
  });
});

it('never throws on arbitrary rows', () => {
  const rows = fc.oneof(
    fc.uint8Array(),
    fc.stringMatching(/^([,"\n;. /-]|\d{1,4}|kg|total|food){0,40}$/).map(Buffer.from),
  );

  fc.assert(
    fc.property(rows, (bytes) => {
      readBytes(Buffer.concat([Buffer.from('Name,Qty,Expiry,Type\n'), bytes]));
    }),
    { numRuns: 1000 },
  );
});
