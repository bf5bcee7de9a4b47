import * as fc from 'fast-check';

import { addCalendarDays } from '@/domain/calendar';
import { SUPPLY_CATEGORIES, type SupplyInput } from '@/types/supplies';

import { buildFoodItem, buildWaterItem } from '../../../test/support/builders';

import { exportSuppliesCsv } from './exportSuppliesCsv';
import { readSuppliesCsv } from './readSuppliesCsv';

const languageTags = fc.constantFrom('en-US', 'en-GB', 'de-DE', 'sv-SE', 'fr-FR', 'ja-JP');
const texts = fc
  .oneof(
    fc.string({ unit: 'grapheme', maxLength: 10 }),
    fc.stringMatching(/^['=+@",;|\t\n a1-]{1,8}$/),
    fc.constantFrom('Total', 'Name', 'Stock', 'Baked beans', 'n/a', 'sep=;'),
  )
  .filter((text) => text.trim() !== '' && !text.includes('\r'));
// As the supply form stores them: trimmed and without no-break spaces.
const shortTexts = texts.map((text) => text.trim().replace(/[\u00a0\u202f]/g, ' '));
const amounts = fc.oneof(
  fc.integer({ min: 1, max: 999_999 }).map((count) => count / 1000),
  fc.double({ min: 1e-9, max: 1_000_000, noNaN: true }),
);

function clearUncountedFactors(item: SupplyInput): SupplyInput {
  const isCounted = item.category === 'water' || item.category === 'food';
  return isCounted ? item : { ...item, litersPerUnit: null, kcalPerUnit: null };
}

const supplyInputs = fc
  .record({
    name: shortTexts,
    category: fc.constantFrom(...SUPPLY_CATEGORIES),
    quantity: fc.oneof(fc.constant(0), amounts),
    unit: fc.constantFrom('items', 'cans', 'kg', 'Sachets', '500', '=A1'),
    litersPerUnit: fc.option(amounts),
    kcalPerUnit: fc.option(amounts),
    expiresOn: fc.option(fc.nat(9000).map((dayCount) => addCalendarDays('2020-01-01', dayCount))),
    targetQty: fc.option(amounts),
    dailyUse: fc.option(amounts),
    storageLocation: fc.option(shortTexts),
    note: fc.option(texts),
  })
  .map(clearUncountedFactors);

function getFirstRow(csv: string): string | undefined {
  return csv.split('\r\n')[1];
}

it('starts with a byte-order mark and the header', () => {
  expect(exportSuppliesCsv([], 'en-US')).toBe(
    '\ufeffName,Category,Quantity,Unit,Liters per unit,Calories per unit,Expiry date,Target,Daily use,Location,Note\r\n',
  );
});

it.each([
  ['en-US', 'Water,Water,1.5,L,1,,2027-03-31,,,,'],
  ['de-DE', 'Water;Water;1,5;L;1;;2027-03-31;;;;'],
])('uses the delimiter and decimal separator of %s', (languageTag, expected) => {
  const items = [buildWaterItem({ quantity: 1.5, expiresOn: '2027-03-31' })];

  expect(getFirstRow(exportSuppliesCsv(items, languageTag))).toBe(expected);
});

it.each(['=1+1', '+1', '-1', '@SUM(A1)', ' =1', '\t1'])('neutralizes the formula %p', (note) => {
  expect(exportSuppliesCsv([buildFoodItem({ note })], 'en-US')).toContain(`,'${note}`);
});

it('round-trips every user-visible field between any two locales', () => {
  fc.assert(
    fc.property(fc.array(supplyInputs), languageTags, languageTags, (items, from, to) => {
      const bytes = Buffer.from(exportSuppliesCsv(items, from));

      expect(readSuppliesCsv(bytes, { languageTag: to })).toMatchObject({ items, problems: [] });
    }),
    { numRuns: 500 },
  );
});
