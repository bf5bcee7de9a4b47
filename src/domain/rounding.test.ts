import { ceilTo, floorTo, roundTo } from './rounding';

it.each([
  [(12 * 0.7) / 4, 1, 2.1],
  [153.5 / 11, 1, 13.9],
  [(29 / 50) * 100, 0, 58],
  [0, 1, 0],
])('floors %p at %p decimals to %p', (value, decimalCount, expected) => {
  expect(floorTo(value, decimalCount)).toBe(expected);
});

it.each([
  [(0.1 + 0.2) * 10, 3],
  [3.001, 4],
  [0, 0],
])('ceils %p to %p', (value, expected) => {
  expect(ceilTo(value)).toBe(expected);
});

it.each([
  [27.499999999999996, 0, 28],
  [27.49, 0, 27],
  [1.005, 2, 1.01],
])('rounds %p at %p decimals to %p', (value, decimalCount, expected) => {
  expect(roundTo(value, decimalCount)).toBe(expected);
});
