import * as fc from 'fast-check';

import { addCalendarDays } from '../calendar';
import { createFormatter } from '../formatter';

import { parseDate } from './parseDate';

const LANGUAGE_TAGS = (
  'en-US en-GB en-CA de de-AT sv fi nb da is fr fr-CA es ca eu pt-BR it nl pl cs hr hu lt lv et ' +
  'ro ru uk bg el tr he ar-EG fa hi th vi id ja zh ko'
).split(' ');

describe.each(['en-US', 'en-GB', 'de-DE', 'sv-SE'])('in %s', (languageTag) => {
  it.each(['02/2028', '2.2028', '2028-02', 'Feb 2028', '2028 february'])(
    'parses %p as the last day of the month',
    (text) => {
      expect(parseDate(text, languageTag)).toEqual({ value: '2028-02-29' });
    },
  );

  it.each([
    '2027-03-31',
    '2027/03/31',
    '20270331',
    '31 Mar 2027',
    '31-MAR-27',
    '31MAR2027',
    'March 31, 2027',
    '31st of March 2027',
    '31/03/2027',
    '3/31/2027',
    '2027-03-31T00:00:00.000Z',
    '3/31/2027 12:00:00 AM',
  ])('parses %p as a full date', (text) => {
    expect(parseDate(text, languageTag)).toEqual({ value: '2027-03-31' });
  });

  it.each(['2/28', 'Feb 28'])('asks whether %p is a month or a day', (text) => {
    expect(parseDate(text, languageTag)).toEqual({
      error: 'Did you mean February 2028 or 28 February? Type the full year, such as 02/2028.',
    });
  });
});

it.each([
  ['03/04/2027', 'en-US', '2027-03-04'],
  ['03/04/2027', 'en-GB', '2027-04-03'],
  ['31.03.27', 'de-DE', '2027-03-31'],
  ['31.03.27', 'en-US', '2027-03-31'],
  ['31.03.99', 'de-DE', '1999-03-31'],
  ['12/35', 'en-US', '2035-12-31'],
  ['Sept 2027', 'en-US', '2027-09-30'],
  ['Okt. 2027', 'de-DE', '2027-10-31'],
  ['fevrier 2027', 'fr-FR', '2027-02-28'],
  ['maaliskuu 2027', 'fi-FI', '2027-03-31'],
])('parses %p in %s as %s', (text, languageTag, value) => {
  expect(parseDate(text, languageTag)).toEqual({ value });
});

it('prefers dateOrder to the order of the locale', () => {
  expect(parseDate('03/04/2027', 'en-US', 'DMY')).toEqual({ value: '2027-04-03' });
});

it.each([
  ['03/04/2027', '3 April 2027 or 4 March 2027'],
  ['31.03.27', '31 March 2027 or 27 March 2031'],
])('asks what %p means in a year-first locale', (text, choices) => {
  expect(parseDate(text, 'sv-SE')).toEqual({ error: expect.stringContaining(choices) });
});

it.each([
  ['31 February 2027', 'not in the calendar'],
  ['2027-02-29', 'not in the calendar'],
  ['13/2027', 'not in the calendar'],
  ['31/3', 'Add the year'],
  ['31/03/3027', 'Check the year'],
  ['2027', 'Enter a date'],
  ['46477', 'Enter a date'],
  ['soon', 'Enter a date'],
  ['Mar Apr 2027', 'Enter a date'],
])('refuses %p', (text, message) => {
  expect(parseDate(text, 'en-GB')).toEqual({ error: expect.stringContaining(message) });
});

it.each(LANGUAGE_TAGS)('reads back the output of formatDate in %s', (languageTag) => {
  const { formatDate } = createFormatter(languageTag, 'metric');

  fc.assert(
    fc.property(fc.nat(20_000), (dayCount) => {
      const value = addCalendarDays('2000-01-01', dayCount);
      expect(parseDate(formatDate(value), languageTag)).toEqual({ value });
    }),
  );
});

it('returns an existing date or a message for any text', () => {
  const texts = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.stringMatching(/^((\d{1,4}|20\d\d|feb)[./ -]){1,4}$/),
  );

  fc.assert(
    fc.property(texts, fc.constantFrom(...LANGUAGE_TAGS), (text, languageTag) => {
      const result = parseDate(text, languageTag);
      if ('error' in result) return result.error !== '';
      return new Date(result.value).toISOString().startsWith(result.value);
    }),
    { numRuns: 2000 },
  );
});

it('does not read 31/02/27 as a date in 2031 in a year-first locale', () => {
  expect(parseDate('31/02/27', 'en-CA')).toHaveProperty('error');
});
