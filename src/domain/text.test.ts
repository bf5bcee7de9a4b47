import { normalizeForSearch } from './text';

it.each([
  ['Crème', 'creme'],
  ['SMØR', 'smor'],
  ['Knækbrød', 'knaekbrod'],
  ['Grieß', 'griess'],
  ['Masło', 'maslo'],
])('normalizes %s to %s', (text, expected) => {
  expect(normalizeForSearch(text)).toBe(expected);
});
