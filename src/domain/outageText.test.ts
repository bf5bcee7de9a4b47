import { createFormatter } from './formatter';
import { describeCountdown, formatCountdown, formatInstant } from './outageText';

const formatter = createFormatter('en-GB', 'metric');

it.each([
  [172_800, '48:00:00'],
  [3661, '1:01:01'],
  [59, '0:00:59'],
])('formats %d seconds as %s', (seconds, expectedText) => {
  expect(formatCountdown(seconds)).toBe(expectedText);
});

it.each([
  [14_400, '4 hours left'],
  [3661, '1 hour 1 minute left'],
  [900, '15 minutes left'],
  [59, 'Under a minute left'],
  [0, 'Check food safety guidance'],
])('describes %d seconds as "%s"', (seconds, expectedText) => {
  expect(describeCountdown(seconds, formatter)).toBe(expectedText);
});

it.each([
  ['2027-01-11T18:40', '18:40'],
  ['2027-01-10T18:40', '18:40 yesterday'],
  ['2027-01-12T18:40', '18:40 tomorrow'],
  ['2027-01-08T18:40', '18:40 on 8 January'],
])('formats %s as "%s" on 2027-01-11', (instant, expectedText) => {
  expect(formatInstant(new Date(instant), '2027-01-11', formatter)).toBe(expectedText);
});
