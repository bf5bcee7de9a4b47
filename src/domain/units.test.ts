import { getGramsPerWeightUnit, getLitersPerVolumeUnit, normalizeUnit } from './units';

it.each([
  ['litres', 'L'],
  ['l', 'L'],
  [' Gallons ', 'gal'],
  ['fl. oz.', 'fl oz'],
  ['can', 'cans'],
  ['Tins', 'cans'],
  [' Sachets ', 'Sachets'],
  ['constructor', 'constructor'],
])('normalizes %p to %p', (typed, expected) => {
  expect(normalizeUnit(typed)).toBe(expected);
});

it.each([
  ['gallons', 3.785411784],
  ['mL', 0.001],
  ['bottles', null],
])('gives the liters in one %p', (unit, expected) => {
  expect(getLitersPerVolumeUnit(unit)).toBe(expected);
});

it.each([
  ['kilos', 1000],
  ['L', null],
])('gives the grams in one %p', (unit, expected) => {
  expect(getGramsPerWeightUnit(unit)).toBe(expected);
});
