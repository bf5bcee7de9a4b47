import { calculateMultipackLiters, createMultipack, measureMultipack } from './multipack';

it.each([
  [24, 500, 'mL', 12],
  [24, 16.9, 'fl oz', 11.995],
])('converts %p × %p %s to %p L', (bottleCount, size, unit, expected) => {
  expect(calculateMultipackLiters(createMultipack(bottleCount, size, unit))).toBe(expected);
});

it.each([
  ['cases', { quantity: 1, unit: 'cases', litersPerUnit: 12 }],
  ['bottles', { quantity: 24, unit: 'bottles', litersPerUnit: 0.5 }],
  ['L', { quantity: 24, unit: 'bottles', litersPerUnit: 0.5 }],
])('measures 24 × 500 mL for an item in %s as %j', (unit, expected) => {
  expect(measureMultipack(createMultipack(24, 500, 'mL'), unit)).toEqual(expected);
});
