import { describeSuggestion } from '@/domain/supplies/supplyText';

import { buildFoodItem, buildSupplyItem, buildWaterItem } from '../../../test/support/builders';
import { buildState } from '../../../test/support/buildState';
import { buildPreferences } from '../../../test/support/testServices';
import { selectFormatter } from './recordSelectors';
import { selectLimitingSupply, selectRunway, selectSuggestedSupply } from './supplySelectors';

/** Water and food for 2 adults and 1 child, followed by `otherItems`. */
function buildStockState(waterDays, foodDays, otherItems = [], records = {}) {
  const supplyItems = [
    buildWaterItem({ quantity: waterDays * 11 }),
    buildFoodItem({ quantity: foodDays, kcalPerUnit: 5400 }),
    ...otherItems,
  ];
  return buildState({ supplyItems, ...records });
}

function buildTablets(overrides = {}) {
  return buildSupplyItem({
    name: 'Tablets',
    category: 'medical',
    unit: 'tablets',
    quantity: 5,
    dailyUse: 1,
    ...overrides,
  });
}

function describeNextToAdd(state) {
  return describeSuggestion(selectSuggestedSupply(state), selectFormatter(state));
}

describe('selectRunway', () => {
  it('is not lowered by a daily-use line', () => {
    expect(selectRunway(buildStockState(10, 12, [buildTablets()])).overallDays).toBe(10);
  });
});

describe('selectLimitingSupply', () => {
  it.each([
    [10, 12, 'water'],
    [12, 10, 'food'],
    [10, 10, 'water'],
  ])('with %p days of water and %p of food is %s', (waterDays, foodDays, expected) => {
    expect(selectLimitingSupply(buildStockState(waterDays, foodDays))).toMatchObject({
      category: expected,
      item: null,
    });
  });

  it('is a daily-use line with fewer days than water and food', () => {
    const state = buildStockState(10, 12, [buildTablets()]);

    expect(selectLimitingSupply(state)).toMatchObject({ item: { name: 'Tablets' }, days: 5 });
  });

  it('ignores the typed target of a daily-use line', () => {
    const state = buildStockState(10, 12, [
      buildTablets({ quantity: 11, targetQty: 1000, hasCustomTarget: true }),
    ]);

    expect(selectLimitingSupply(state).category).toBe('water');
  });

  it('adds up the unexpired batches of a line, ignoring case', () => {
    const batches = [
      buildTablets(),
      buildTablets({ name: 'TABLETS', quantity: 2 }),
      buildTablets({ expiresOn: '2027-01-10' }),
    ];

    expect(selectLimitingSupply(buildStockState(10, 12, batches)).days).toBe(7);
  });

  it('is never equipment', () => {
    const state = buildStockState(10, 12, [buildSupplyItem({ quantity: 1, targetQty: 20 })]);

    expect(selectLimitingSupply(state).category).toBe('water');
  });

  it.each([
    [0, 'water'],
    [15, 'hygiene'],
  ])('with %p in a per-person pack line is %s', (quantity, expected) => {
    const toiletBags = buildSupplyItem({
      category: 'hygiene',
      unit: 'bags',
      catalogKey: 'emergency-toilet-bags',
      fromPack: true,
      targetQty: 210,
      quantity,
    });

    expect(selectLimitingSupply(buildStockState(10, 12, [toiletBags])).category).toBe(expected);
  });
});

describe('selectSuggestedSupply', () => {
  it('is the largest relative shortfall: 1 of 2 flashlights before 140 L and 67,600 kcal', () => {
    const supplyItems = [
      buildWaterItem({ quantity: 140 }),
      buildFoodItem({ quantity: 169 }),
      buildSupplyItem({ quantity: 1, targetQty: 2 }),
    ];

    expect(describeNextToAdd(buildState({ supplyItems }))).toEqual({
      title: 'Flashlight',
      detail: '1 item to reach your target',
    });
  });

  it('is the lower of water and food under 3 days of runway', () => {
    const state = buildStockState(10, 2.9, [buildSupplyItem({ quantity: 0, targetQty: 2 })]);

    expect(selectSuggestedSupply(state).fields.category).toBe('food');
  });

  it('breaks a tie by category order', () => {
    const lines = [buildSupplyItem({ quantity: 0, targetQty: 1 }), buildTablets({ quantity: 0 })];

    expect(selectSuggestedSupply(buildStockState(5, 5, lines)).fields.name).toBe('Tablets');
  });

  it('breaks a tie within a category by id', () => {
    const lines = ['Torch', 'Lantern'].map((name) =>
      buildSupplyItem({ name, quantity: 0, targetQty: 1 }),
    );

    expect(selectSuggestedSupply(buildStockState(5, 5, lines)).fields.name).toBe('Torch');
  });

  it('does not treat one food line with a target as a candidate', () => {
    const state = buildStockState(14, 14, [
      buildFoodItem({ name: 'Tuna', quantity: 0, targetQty: 21 }),
    ]);

    expect(selectSuggestedSupply(state)).toBeNull();
  });

  it.each([
    ['metric', '11 L of water'],
    ['us', '3 gal of water'],
  ])('suggests one day of water in whole %s units', (unitSystem, expected) => {
    const state = buildStockState(4, 9, [], { preferences: buildPreferences({ unitSystem }) });

    expect(describeNextToAdd(state).title).toBe(expected);
  });

  it('suggests one day of food in whole packages', () => {
    expect(describeNextToAdd(buildStockState(9, 4)).title).toBe('2 jars of peanut butter');
  });

  it('suggests a week of a daily-use line, toward 14 days', () => {
    expect(describeNextToAdd(buildStockState(14, 14, [buildTablets()])).detail).toBe(
      '7 tablets now, toward 14 tablets',
    );
  });

  it('does not promise a whole day for the last liter', () => {
    expect(describeNextToAdd(buildStockState(153.5 / 11, 14))).toEqual({
      title: '1 L of water',
      detail: 'Completes your 14 days',
    });
  });

  it('is null when 0.1 × 1,540 L meets the water target exactly', () => {
    const state = buildStockState(0, 14, [buildWaterItem({ quantity: 1540, litersPerUnit: 0.1 })]);

    expect(selectSuggestedSupply(state)).toBeNull();
  });
});
