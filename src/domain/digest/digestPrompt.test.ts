import { findNextPromptDate } from './digestPrompt';

const MONDAY = '2027-01-11';

it.each([
  ['is today on the weekday', 1, '2027-01-04', MONDAY],
  ['is next week once shown', 1, MONDAY, '2027-01-18'],
  ['is in the past when missed', 0, '2027-01-03', '2027-01-10'],
  ['is the next weekday after a late prompt', 0, MONDAY, '2027-01-17'],
  ['is never in the past without an earlier prompt', 0, null, '2027-01-17'],
  ['ignores a prompt recorded under a wrong clock', 0, '2037-01-11', '2027-01-17'],
])('the next prompt date %s', (_description, weekday, lastPromptedOn, expected) => {
  expect(findNextPromptDate({ weekday, lastPromptedOn }, MONDAY)).toBe(expected);
});
