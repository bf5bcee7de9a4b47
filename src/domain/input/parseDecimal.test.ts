import * as fc from 'fast-check';

import { createFormatter } from '../formatter';

import { parseDecimal } from './parseDecimal';

const LANGUAGE_TAGS = ['en-US', 'en-IN', 'de-DE', 'de-CH', 'sv-SE', 'fr-FR', 'ja-JP', 'ar-EG'];

describe.each(LANGUAGE_TAGS)('in %s', (languageTag) => {
  it.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    [' 1,5 ', 1.5],
    [',5', 0.5],
    ['5.', 5],
    ['0,750', 0.75],
    ['1,234.5', 1234.5],
    ['1.234,5', 1234.5],
    ['1 234,5', 1234.5],
    ['1\u202f234,5', 1234.5],
    ['1’234.5', 1234.5],
    ['1,00,000', 100_000],
    ['1,000,000', 1_000_000],
    ['١٢٫٥', 12.5],
  ])('parses %p as %p', (text, value) => {
    expect(parseDecimal(text, languageTag)).toEqual({ value });
  });

  it('reads back the output of formatInput', () => {
    const { formatInput } = createFormatter(languageTag, 'metric');
    const thousandths = fc.oneof(fc.nat(1_000_000), fc.nat(1_000_000_000));

    fc.assert(
      fc.property(thousandths, (count) => {
        const value = count / 1000;
        expect(parseDecimal(formatInput(value), languageTag)).toEqual({ value });
      }),
    );
  });
});

it.each([
  ['1,500', 'en-US', 'Did you mean 1500 or 1.5? Type it one of those ways.'],
  ['2.000', 'de-DE', 'Did you mean 2000 or 2? Type it one of those ways.'],
  ['1.125', 'sv-SE', 'Did you mean 1125 or 1,125? Type it one of those ways.'],
])('asks what %p means in %s', (text, languageTag, error) => {
  expect(parseDecimal(text, languageTag)).toEqual({ error });
});

it.each([
  ['1,125', 'de-DE', 1.125],
  ['1.500', 'en-US', 1.5],
])('parses %p with the decimal separator of %s', (text, languageTag, value) => {
  expect(parseDecimal(text, languageTag)).toEqual({ value });
});

it.each([
  ['.', 1500],
  [',', 1.5],
] as const)('resolves "1,500" with decimalSeparator %p', (decimalSeparator, value) => {
  expect(parseDecimal('1,500', 'de-DE', decimalSeparator)).toEqual({ value });
});

it.each([
  ['', 'Enter a number.'],
  ['-1', 'Enter 0 or more.'],
  ['1000000.1', 'Enter a number up to 1 million.'],
  ...['1e3', '12abc', '.', '1,2,3', '1 5', '0x10', 'Infinity', '2²'].map((text) => [
    text,
    'Enter just a number, such as 12 or 1.5.',
  ]),
])('refuses %p', (text, error) => {
  expect(parseDecimal(text, 'en-US')).toEqual({ error });
});

it('returns a number in range or a message for any text', () => {
  const texts = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[\d., '-]{0,12}$/));

  fc.assert(
    fc.property(texts, fc.constantFrom(...LANGUAGE_TAGS), (text, languageTag) => {
      const result = parseDecimal(text, languageTag);
      return 'error' in result ? result.error !== '' : result.value >= 0 && result.value <= 1e6;
    }),
    { numRuns: 2000 },
  );
});
