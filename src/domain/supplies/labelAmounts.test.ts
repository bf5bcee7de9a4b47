import { calculateKcalByServings, calculateKcalByWeight } from './labelAmounts';

it.each([
  [94, 415, 'g', 390.1],
  [365, 1, 'kg', 3650],
  [598, 16, 'oz', 2712.48],
])('converts %p kcal per 100 g and %p %s to %p kcal', (kcalPer100g, weight, unit, expected) => {
  expect(calculateKcalByWeight(kcalPer100g, weight, unit)).toBe(expected);
});

it('multiplies calories per serving by servings', () => {
  expect(calculateKcalByServings(110, 3.5)).toBe(385);
});
