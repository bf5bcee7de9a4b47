import * as fc from 'fast-check';

import { CATALOG } from '@/content/catalog';

import {
  buildFoodItem,
  buildHousehold,
  buildSupplyItem,
  buildWaterItem,
  TODAY,
} from '../../../test/support/builders';
import { addCalendarDays } from '../calendar';
import { MAX_NUMBER } from '../limits';
import { calculateRunway, sumStock } from '../runway';
import { createCatalogFields, getCatalogEntry } from '../supplies/catalogItems';
import { planAdditions, planReplacement } from '../supplies/supplyChanges';
import { listTrackedLines } from '../supplies/trackedLines';
import { buildShoppingList, splitIntoBatches } from './shoppingList';

function buildCatalogItem(key, overrides = {}) {
  return buildSupplyItem({
    ...createCatalogFields(getCatalogEntry(key), 0, 'metric'),
    ...overrides,
  });
}

function buildList(supplies, overrides = {}) {
  return buildShoppingList({
    household: buildHousehold(),
    supplies,
    today: TODAY,
    goalDays: 7,
    unitSystem: 'metric',
    ...overrides,
  });
}

function listPurchased(list, category) {
  return list.purchases
    .map(({ fields }) => fields)
    .filter((fields) => fields.category === category);
}

describe('water', () => {
  it.each([
    ['metric', { name: 'Bottled water', quantity: 54 }],
    ['us', { name: 'Gallon of water', quantity: 21 }],
  ])('suggests the usual %s package to a household without water', (unitSystem, expected) => {
    expect(listPurchased(buildList([], { unitSystem }), 'water')).toMatchObject([expected]);
  });

  it('suggests the line that holds the most water', () => {
    const supplies = [
      buildWaterItem({ quantity: 7 }),
      buildWaterItem({ name: 'Spring water', unit: 'jugs', litersPerUnit: 5, quantity: 4 }),
    ];

    expect(listPurchased(buildList(supplies), 'water')).toMatchObject([
      { name: 'Spring water', quantity: 10 },
    ]);
  });

  it('does not suggest a second barrel', () => {
    const barrel = buildWaterItem({ name: 'Barrel', unit: 'items', litersPerUnit: 70 });

    expect(listPurchased(buildList([barrel]), 'water')).toMatchObject([
      { name: 'Bottled water', quantity: 6 },
    ]);
  });

  it('lists none when decimal quantities add up to exactly the goal', () => {
    const household = buildHousehold({
      adults: 1,
      children: 0,
      pets: [{ type: 'cat', weightKg: 4 }],
    });
    const supplies = [buildWaterItem({ quantity: 84, litersPerUnit: 0.7 })];

    expect(listPurchased(buildList(supplies, { household, goalDays: 14 }), 'water')).toEqual([]);
  });

  it('counts an expired batch once, as a replacement', () => {
    const list = buildList([buildWaterItem({ quantity: 77, expiresOn: '2027-01-01' })]);

    expect(listPurchased(list, 'water')).toEqual([]);
  });
});

describe('food', () => {
  it('gives no food more than a quarter of the calories for a week', () => {
    const kcals = listPurchased(buildList([]), 'food').map(
      (food) => food.quantity * food.kcalPerUnit,
    );

    expect(Math.max(...kcals)).toBeLessThanOrEqual((5400 * 7) / 4);
  });

  it('leaves out a food that the household has plenty of', () => {
    const list = buildList([buildCatalogItem('white-rice', { quantity: 6 })]);

    expect(listPurchased(list, 'food').map(({ name }) => name)).not.toContain('White rice');
  });

  it('covers a gap of one calorie with the smallest package', () => {
    const list = buildList([buildFoodItem({ kcalPerUnit: 5400 * 7 - 1 })]);

    expect(listPurchased(list, 'food')).toMatchObject([{ name: 'Canned peaches', quantity: 1 }]);
  });
});

describe('other lines', () => {
  it.each([
    [3, []],
    [7, [{ quantity: 6 }]],
    [14, [{ quantity: 20 }]],
  ])('scales a daily-use line to %i days', (goalDays, expected) => {
    const tablets = buildSupplyItem({ category: 'medical', quantity: 8, dailyUse: 2 });

    expect(listPurchased(buildList([tablets], { goalDays }), 'medical')).toMatchObject(expected);
  });

  it('rounds equipment below its target up to whole packages', () => {
    const batteries = buildCatalogItem('aa-batteries', { quantity: 2, targetQty: 12 });

    expect(listPurchased(buildList([batteries]), 'light')).toMatchObject([{ quantity: 16 }]);
  });

  it('splits a purchase above MAX_NUMBER into valid batches', () => {
    const { purchases } = buildList([buildSupplyItem({ quantity: 0, dailyUse: 200_000 })]);

    expect(
      splitIntoBatches(purchases.find(({ reason }) => reason === 'dailyUse')).map(
        ({ quantity }) => quantity,
      ),
    ).toEqual([MAX_NUMBER, 400_000]);
  });
});

it('lists the stock that has expired or expires within 30 days, earliest first', () => {
  const supplies = [
    buildFoodItem({ name: 'In 31 days', expiresOn: '2027-02-11' }),
    buildFoodItem({ name: 'In 30 days', expiresOn: '2027-02-10' }),
    buildFoodItem({ name: 'Expired', expiresOn: '2027-01-10' }),
    buildFoodItem({ name: 'Empty', expiresOn: '2027-01-10', quantity: 0 }),
  ];

  expect(buildList(supplies).replacements.map(({ name }) => name)).toEqual([
    'Expired',
    'In 30 days',
  ]);
});

describe('properties', () => {
  const tenths = (max) => fc.integer({ min: 1, max: max * 10 }).map((value) => value / 10);
  const line = fc.record({
    entry: fc.constantFrom(...CATALOG.filter((entry) => entry.isCommon)),
    hasCatalogKey: fc.boolean(),
    targetQty: fc.option(tenths(30), { freq: 2 }),
    dailyUse: fc.option(tenths(2), { freq: 2 }),
    batches: fc.array(
      fc.record({
        quantity: fc.oneof(fc.constant(0), tenths(12)),
        expiresOn: fc.option(
          fc.integer({ min: -40, max: 90 }).map((dayCount) => addCalendarDays(TODAY, dayCount)),
        ),
      }),
      { minLength: 1, maxLength: 3 },
    ),
  });
  const shoppingInputs = fc.record({
    household: fc.record({
      adults: fc.integer({ min: 1, max: 6 }),
      children: fc.nat(4),
      pets: fc.array(fc.record({ type: fc.constant('dog'), weightKg: fc.option(tenths(40)) }), {
        maxLength: 2,
      }),
    }),
    supplies: fc
      .uniqueArray(line, { selector: ({ entry }) => entry.key, maxLength: 10 })
      .map((lines) =>
        lines.flatMap(({ entry, hasCatalogKey, batches, ...lineFields }) =>
          batches.map((batch) =>
            buildCatalogItem(entry.key, {
              ...lineFields,
              ...batch,
              catalogKey: hasCatalogKey ? entry.key : null,
            }),
          ),
        ),
      ),
    today: fc.constant(TODAY),
    goalDays: fc.constantFrom(3, 7, 14),
    unitSystem: fc.constantFrom('metric', 'us'),
  });

  function listRows(inputs) {
    const { purchases, replacements } = buildShoppingList(inputs);
    return [...purchases, ...replacements];
  }

  /** The inputs after "Got it" on `row`. */
  function completeRow(inputs, row) {
    const { savedBatches } = row.lineKey
      ? planAdditions(inputs.supplies, splitIntoBatches(row))
      : planReplacement([inputs.supplies.find(({ id }) => id === row.id)], '2028-01-11');
    const savedItems = savedBatches.map((batch) => buildSupplyItem(batch));
    const itemsById = new Map([...inputs.supplies, ...savedItems].map((item) => [item.id, item]));
    return { ...inputs, supplies: [...itemsById.values()] };
  }

  function summarizeRow(row) {
    return row.lineKey ? `${row.lineKey} ${row.fields.quantity}` : `${row.id} ${row.quantity}`;
  }

  const completedInputs = shoppingInputs.chain((inputs) => {
    const rows = listRows(inputs);
    return fc
      .shuffledSubarray(rows, { minLength: rows.length })
      .map((shuffledRows) => shuffledRows.reduce(completeRow, inputs));
  });

  it('reaches the goal for water and food when the rows are completed in any order', () => {
    fc.assert(
      fc.property(completedInputs, ({ household, supplies, goalDays }) => {
        expect(calculateRunway(household, supplies, TODAY).overallDays).toBeGreaterThanOrEqual(
          goalDays,
        );
      }),
    );
  });

  it('meets every daily use and target when the rows are completed in any order', () => {
    fc.assert(
      fc.property(completedInputs, ({ household, supplies, goalDays }) => {
        for (const { quantity, target, usePerDay } of listTrackedLines(
          household,
          supplies,
          TODAY,
        )) {
          expect(quantity + 1e-9).toBeGreaterThanOrEqual(usePerDay ? usePerDay * goalDays : target);
        }
      }),
    );
  });

  it('is empty when the rows are completed in any order', () => {
    fc.assert(fc.property(completedInputs, (inputs) => void expect(listRows(inputs)).toEqual([])));
  });

  it('leaves every other row as it is when one is completed', () => {
    fc.assert(
      fc.property(shoppingInputs, (inputs) => {
        const rows = listRows(inputs);
        for (const row of rows) {
          const expected = rows.filter((other) => other !== row).map(summarizeRow);

          expect(listRows(completeRow(inputs, row)).map(summarizeRow)).toEqual(expected);
        }
      }),
      { numRuns: 300 },
    );
  });

  it('exceeds the calorie goal of an empty cupboard by less than one small can', () => {
    fc.assert(
      fc.property(
        fc.integer({ min: 1, max: 20 }),
        fc.constantFrom(3, 7, 14),
        (adults, goalDays) => {
          const list = buildList([], {
            household: buildHousehold({ adults, children: 0 }),
            goalDays,
          });

          expect(
            sumStock(listPurchased(list, 'food'), TODAY).kcal - adults * 2000 * goalDays,
          ).toBeLessThan(200);
        },
      ),
    );
  });
});

it('lists a daily-use line right after water', () => {
  const supplies = [
    buildSupplyItem({ quantity: 0, targetQty: 2 }),
    buildSupplyItem({ name: 'Formula', category: 'other', dailyUse: 6 }),
  ];

  const { purchases } = buildShoppingList({
    household: buildHousehold(),
    supplies,
    today: TODAY,
    goalDays: 3,
    unitSystem: 'metric',
  });

  expect(purchases.slice(0, 2).map(({ reason }) => reason)).toEqual(['water', 'dailyUse']);
});
