import { createCatalogFields, getCatalogEntry } from '../supplies/catalogItems';
import { listSelectedBatches } from './quickAdd';

function buildStoredItem(key, overrides) {
  return { ...createCatalogFields(getCatalogEntry(key), 1, 'metric'), ...overrides };
}

it('uses the calories that the household corrected', () => {
  const supplies = [buildStoredItem('peanut-butter', { kcalPerUnit: 2500 })];

  expect(listSelectedBatches(new Map([['peanut-butter', 1]]), supplies, 'metric')).toMatchObject([
    { kcalPerUnit: 2500 },
  ]);
});

it('ignores the calories of a line in another unit', () => {
  const supplies = [buildStoredItem('white-rice', { unit: 'g', kcalPerUnit: 3.65 })];

  expect(listSelectedBatches(new Map([['white-rice', 1]]), supplies, 'metric')).toMatchObject([
    { kcalPerUnit: 3650 },
  ]);
});
