import {
  buildFoodItem,
  buildHousehold,
  buildSupplyItem,
  buildWaterItem,
  TODAY,
} from '../../../test/support/builders';
import { createFormatter } from '../formatter';
import { groupByCategory, listStorageLocations, searchLines } from './lineSearch';
import { summarizeLines } from './lineSummaries';
import { describeLine } from './supplyText';

function summarizeSupplies(supplies) {
  return summarizeLines(buildHousehold(), supplies, TODAY);
}

function searchNames(supplies, criteria) {
  const sections = searchLines(groupByCategory(summarizeSupplies(supplies)), {
    query: '',
    filter: 'all',
    storageLocation: null,
    ...criteria,
  });
  return sections.flatMap(({ data }) => data.map(({ head }) => head.name));
}

describe('summarizeLines', () => {
  it.each([
    [{ name: 'BEANS', unit: 'Cans' }, 1],
    [{ expiresOn: '2028-01-01', storageLocation: 'Garage', note: 'Dented' }, 1],
    [{ unit: 'jars' }, 2],
    [{ kcalPerUnit: 401 }, 2],
    [{ litersPerUnit: 1 }, 2],
    [{ category: 'water' }, 2],
  ])('groups an item that differs by %j into %p lines', (difference, expected) => {
    expect(summarizeSupplies([buildFoodItem(), buildFoodItem(difference)])).toHaveLength(expected);
  });

  it('adds up unexpired batches against one target', () => {
    const batches = [null, '2028-01-01', '2027-01-01'].map((expiresOn) =>
      buildFoodItem({ quantity: 2, targetQty: 8, expiresOn }),
    );

    expect(summarizeSupplies(batches)[0]).toMatchObject({
      quantity: 4,
      targetShare: 0.5,
      isBelowTarget: true,
    });
  });

  it('counts all unexpired water toward the pack water line', () => {
    const packLine = buildWaterItem({
      name: 'Drinking water',
      quantity: 0,
      targetQty: 168,
      fromPack: true,
      catalogKey: 'drinking-water',
    });

    expect(summarizeSupplies([packLine, buildWaterItem({ quantity: 84 })])[0].targetShare).toBe(
      0.5,
    );
  });

  it.each([
    ['water', buildWaterItem({ quantity: 22 }), '22 L · 2.0 days'],
    ['food', buildFoodItem({ quantity: 27 }), '27 cans · 2.0 days'],
    [
      'food without calories',
      buildFoodItem({ quantity: 2, kcalPerUnit: null }),
      '2 cans · tap to add calories',
    ],
    [
      'expired food',
      buildFoodItem({ quantity: 2, expiresOn: '2027-01-01' }),
      '2 cans · not counted',
    ],
    [
      'a daily-use line',
      buildSupplyItem({ quantity: 10, unit: 'tablets', dailyUse: 2 }),
      '10 of 28 tablets · 5.0 days',
    ],
    [
      'a per-person pack line',
      buildSupplyItem({
        quantity: 30,
        unit: 'bags',
        catalogKey: 'emergency-toilet-bags',
        fromPack: true,
        targetQty: 210,
      }),
      '30 of 210 bags · 2.0 days',
    ],
    ['equipment', buildSupplyItem({ quantity: 1, targetQty: 2 }), '1 of 2 items'],
  ])('describes %s', (_case, item, expected) => {
    expect(describeLine(summarizeSupplies([item])[0], createFormatter('en-US', 'metric'))).toBe(
      expected,
    );
  });
});

describe('searchLines', () => {
  const supplies = [
    buildFoodItem({ name: 'Crème de marrons', expiresOn: '2027-02-01', storageLocation: 'Pantry' }),
    buildFoodItem({ name: 'Beans', expiresOn: '2026-12-01', storageLocation: 'pantry' }),
    buildSupplyItem({
      name: 'Flashlight',
      catalogKey: 'flashlight',
      targetQty: 2,
      storageLocation: 'Hall',
    }),
  ];

  it.each([
    [{ query: 'CREME' }, ['Crème de marrons']],
    [{ query: ' marrons  crè' }, ['Crème de marrons']],
    [{ query: 'torch' }, ['Flashlight']],
    [{ filter: 'expiring' }, ['Beans', 'Crème de marrons']],
    [{ filter: 'belowTarget' }, ['Flashlight']],
    [{ storageLocation: 'Pantry' }, ['Beans', 'Crème de marrons']],
    [{ query: 'beans', filter: 'belowTarget' }, []],
  ])('with %j finds %j', (criteria, expected) => {
    expect(searchNames(supplies, criteria)).toEqual(expected);
  });

  it('lists each storage location once, ignoring case', () => {
    expect(listStorageLocations(supplies)).toEqual(['Hall', 'Pantry']);
  });
});
