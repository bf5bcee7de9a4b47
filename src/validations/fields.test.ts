import {
  amountSchema,
  calendarDateSchema,
  createExpiryField,
  createNumberField,
  createOptionalNumberField,
  freeTextSchema,
  nameSchema,
  positiveAmountSchema,
  shortTextSchema,
  timestampSchema,
} from './fields';

it.each([
  ['trims a name', nameSchema, ' Rice ', 'Rice'],
  ['counts a name in code points', nameSchema, '🥫'.repeat(80), '🥫'.repeat(80)],
  ['allows empty short text', shortTextSchema, ' ', ''],
  ['does not trim free text', freeTextSchema, ' a\n', ' a\n'],
  ['accepts a UTC timestamp', timestampSchema, '2027-01-11T10:00:00Z', '2027-01-11T10:00:00Z'],
  ['parses a number field', createNumberField('de-DE', amountSchema), '1,5', 1.5],
  ['gives null for a blank number', createOptionalNumberField('en', amountSchema), ' ', null],
  ['parses an expiry field', createExpiryField('en'), '02/2028', '2028-02-29'],
  ['gives null for a blank expiry', createExpiryField('en'), '', null],
])('%s', (_title, schema, input, expected) => {
  expect(schema.parse(input)).toBe(expected);
});

it.each([
  ['a blank name', nameSchema, ' ', 'Enter a name.'],
  ['a long name', nameSchema, 'a'.repeat(81), 'Shorten this to 80 characters or fewer.'],
  ['long text', freeTextSchema, 'a'.repeat(20_001), 'Shorten this to 20,000 characters or fewer.'],
  ['a negative amount', amountSchema, -1, 'Enter 0 or more.'],
  ['a large amount', amountSchema, 1_000_001, 'Enter a number up to 1 million.'],
  ['a nonexistent date', calendarDateSchema, '2027-02-29', 'Enter a date such as 2027-03-31.'],
  ['a blank required number', createNumberField('en', amountSchema), '', 'Enter a number.'],
  [
    'a number that valueSchema rejects',
    createOptionalNumberField('en', positiveAmountSchema),
    '0',
    'Enter a number above 0.',
  ],
])('refuses %s with one message', (_title, schema, input, message) => {
  expect(schema.safeParse(input).error?.issues).toMatchObject([{ message }]);
});
