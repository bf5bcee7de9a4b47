import { z } from 'zod';

import { MAX_NAME_LENGTH } from '@/domain/limits';
import { SUPPLY_CATEGORIES } from '@/types/supplies';

import { CATALOG, findCatalogEntry } from './catalog';
import catalogJson from './catalog.json';
import { COUNT_UNITS, LITERS_PER_US_GALLON } from './units';

const PRINTABLE_ASCII_PATTERN = /^[ -~]+$/;

const entrySchema = z.strictObject({
  key: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  name: z.string().max(MAX_NAME_LENGTH).regex(PRINTABLE_ASCII_PATTERN),
  category: z.enum(SUPPLY_CATEGORIES),
  unit: z.enum([...Object.keys(COUNT_UNITS), 'L']),
  litersPerUnit: z.number().positive().nullable(),
  kcalPerUnit: z.int().positive().nullable(),
  packageQty: z.int().positive(),
  aliases: z.array(z.string().min(1)),
  isCommon: z.boolean(),
  usda: z
    .strictObject({
      ndbNumber: z.string().regex(/^\d{5}$/),
      kcalPer100g: z.int().positive().max(900),
      gramsPerUnit: z.number().positive(),
      basis: z.string().min(1),
    })
    .optional(),
});

const waterEntries = CATALOG.filter((entry) => entry.category === 'water');
const foodEntries = CATALOG.filter((entry) => entry.category === 'food');

describe('CATALOG', () => {
  it('matches the schema', () => {
    expect(z.array(entrySchema).safeParse(catalogJson).error).toBeUndefined();
  });

  it('has at least 220 entries', () => {
    expect(CATALOG.length).toBeGreaterThanOrEqual(220);
  });

  it('covers every category', () => {
    expect(new Set(CATALOG.map((entry) => entry.category))).toEqual(new Set(SUPPLY_CATEGORIES));
  });

  it.each(['key', 'name'] as const)('has a unique %s for each entry', (field) => {
    const values = CATALOG.map((entry) => entry[field].toLowerCase());

    expect(values).toEqual([...new Set(values)]);
  });

  it('has no comma in a name', () => {
    expect(CATALOG.filter((entry) => entry.name.includes(','))).toEqual([]);
  });

  it('has litersPerUnit for every water entry', () => {
    expect(waterEntries.filter((entry) => entry.litersPerUnit === null)).toEqual([]);
  });

  it('derives kcalPerUnit of every food entry from its USDA row', () => {
    const mismatchedEntries = foodEntries.filter(
      ({ usda, kcalPerUnit }) =>
        !usda || kcalPerUnit !== Math.round((usda.kcalPer100g * usda.gramsPerUnit) / 100),
    );

    expect(mismatchedEntries).toEqual([]);
  });

  it('uses each USDA row once', () => {
    const ndbNumbers = foodEntries.map((entry) => entry.usda?.ndbNumber);

    expect(ndbNumbers).toEqual([...new Set(ndbNumbers)]);
  });

  it.each([
    ['canned-kidney-beans', 266],
    ['canned-chickpeas', 253],
    ['canned-tuna', 113],
    ['canned-sardines', 92],
    ['canned-corn', 298],
  ])('pairs the drained row of %s with its drained weight of %d g', (key, gramsPerUnit) => {
    expect(findCatalogEntry(key)?.usda).toMatchObject({ basis: 'drained', gramsPerUnit });
  });

  it('has no liters or calories outside the water and food categories', () => {
    const invalidEntries = CATALOG.filter(
      (entry) =>
        !['water', 'food'].includes(entry.category) &&
        (entry.litersPerUnit !== null || entry.kcalPerUnit !== null),
    );

    expect(invalidEntries).toEqual([]);
  });

  it.each([
    'dry-dog-food',
    'unscented-bleach',
    'water-purification-tablets',
    'water-filter',
    'empty-water-container',
    'baby-formula-powder',
  ])('excludes %s from the runway', (key) => {
    expect(findCatalogEntry(key)).toMatchObject({ litersPerUnit: null, kcalPerUnit: null });
  });

  it.each([
    ['drinking-water', { name: 'Drinking water', category: 'water', unit: 'L', litersPerUnit: 1 }],
    [
      'bottled-water',
      { name: 'Bottled water', unit: 'bottles', litersPerUnit: 1.5, packageQty: 6 },
    ],
    ['gallon-water', { unit: 'jugs', litersPerUnit: LITERS_PER_US_GALLON }],
    ['white-rice', { kcalPerUnit: 3650 }],
    ['baked-beans', { kcalPerUnit: 390 }],
    ['peanut-butter', { kcalPerUnit: 2715 }],
    ['flashlight', { name: 'Flashlight', category: 'light' }],
    ['first-aid-kit', { category: 'medical' }],
    ['aa-batteries', { category: 'light' }],
  ])('defines the required entry %s', (key, expected) => {
    expect(findCatalogEntry(key)).toMatchObject(expected);
  });

  it.each([
    ['flashlight', 'torch'],
    ['diapers', 'nappies'],
    ['canned-tomatoes', 'tinned tomatoes'],
  ])('gives %s the alias "%s"', (key, alias) => {
    expect(findCatalogEntry(key)?.aliases).toContain(alias);
  });

  it('starts with its 24 common entries', () => {
    expect(CATALOG.filter((entry) => entry.isCommon)).toEqual(CATALOG.slice(0, 24));
  });

  it('orders the common entries by category', () => {
    const categoryIndexes = CATALOG.filter((entry) => entry.isCommon).map((entry) =>
      SUPPLY_CATEGORIES.indexOf(entry.category),
    );

    expect(categoryIndexes).toEqual([...categoryIndexes].sort((a, b) => a - b));
  });
});

describe('findCatalogEntry', () => {
  it.each([null, 'unknown-key'])('returns undefined for the key %p', (key) => {
    expect(findCatalogEntry(key)).toBeUndefined();
  });
});
