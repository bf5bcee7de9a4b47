import * as fc from 'fast-check';

import { buildTelUrl, hasUndialedLetters, isDialable } from './phone';

it.each([
  ['555 0142', 'tel:5550142'],
  ['+1 (202) 555-0142', 'tel:+12025550142'],
  ['(+44) 20 7946 0000', 'tel:+442079460000'],
  ['+49 (0)30 1234567', 'tel:+49301234567'],
  ['(0)30 1234567', 'tel:0301234567'],
  ['555+0142', 'tel:5550142'],
  ['*67 555 0142 #12', 'tel:*675550142%2312'],
  ['＋８１ ３', 'tel:+813'],
  ['٥٥٥', 'tel:555'],
])('builds the URL of "%s" as %s', (phone, expectedUrl) => {
  expect(buildTelUrl(phone)).toBe(expectedUrl);
});

it('puts only dial characters in the URL, for any text', () => {
  fc.assert(
    fc.property(fc.oneof(fc.string(), fc.string({ unit: 'binary' })), (phone) => {
      expect(buildTelUrl(phone)).toMatch(/^tel:\+?(\d|\*|%23)*$/);
    }),
  );
});

it.each(['', 'ask Mom', '+*#'])('treats "%s" as not dialable', (phone) => {
  expect(isDialable(phone)).toBe(false);
});

it.each([
  ['555 0142 ext 7', true],
  ['+1 (202) 555-0142', false],
])('reports undialed letters in "%s" as %s', (phone, expected) => {
  expect(hasUndialedLetters(phone)).toBe(expected);
});
