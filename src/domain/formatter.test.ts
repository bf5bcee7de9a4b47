import { createFormatter } from './formatter';

const formatter = createFormatter('en-US', 'metric');

it('floors days instead of rounding them', () => {
  expect(formatter.formatDays(153.5 / 11)).toBe('13.9 days');
});

it('shows 29 of 50 as 58%', () => {
  expect(formatter.formatPercent(29 / 50)).toBe('58%');
});

it.each([
  [1, 'cans', '1 can'],
  [2, 'can', '2 cans'],
  [1, 'L', '1 L'],
  [2, 'constructor', '2 constructor'],
])('formats %p of %p as %p', (quantity, unit, expected) => {
  expect(formatter.formatQuantity(quantity, unit)).toBe(expected);
});

it('shows volumes in gallons with US units', () => {
  expect(createFormatter('en-US', 'us').formatVolume(12)).toBe('3.2 gal');
});

it('uses the decimal separator of the locale', () => {
  expect(createFormatter('de-DE', 'metric').formatDays(4.5)).toBe('4,5 days');
});

it('formats a calendar date without shifting it', () => {
  expect(formatter.formatDate('2027-03-31')).toBe('March 31, 2027');
});
