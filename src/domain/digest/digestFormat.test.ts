import * as fc from 'fast-check';

import { CATALOG } from '@/content/catalog';

import { MAX_NUMBER, MAX_SUPPLY_ITEM_COUNT } from '../limits';
import {
  DIGEST_LABELS,
  digestRecipientSchema,
  formatDigestBody,
  getDigestLabel,
  isValidDigestBody,
  type DigestSummary,
} from './digestFormat';

const SUMMARY: DigestSummary = {
  runwayDays: 4.5,
  readinessScore: 50,
  limitingSupplyLabel: 'Water',
  suggestedSupplyLabel: 'Flashlight',
  expiringCount: 2,
};
const BODY = [
  'Runway: 4.5 days',
  'Readiness score: 50 of 100',
  'Runs out first: Water',
  'Next to add: Flashlight',
  'Expiring within 30 days: 2',
].join('\n');

const MEDICAL_ENTRIES = CATALOG.filter(({ category }) => category === 'medical');
const NON_MEDICAL_ENTRIES = CATALOG.filter(({ category }) => category !== 'medical');

describe('formatDigestBody', () => {
  it('writes the five lines', () => {
    expect(formatDigestBody(SUMMARY)).toBe(BODY);
  });

  it.each([
    [0, '0.0'],
    [14, '14.0'],
    [13.95, '13.9'],
    [2.0999999999999996, '2.1'],
    [12345.6, '12345.6'],
  ])('writes a runway of %d as %s', (runwayDays, expectedText) => {
    expect(formatDigestBody({ ...SUMMARY, runwayDays })).toContain(`Runway: ${expectedText} days`);
  });

  it('writes the largest possible runway without an exponent', () => {
    const runwayDays = (MAX_SUPPLY_ITEM_COUNT * MAX_NUMBER * MAX_NUMBER) / 4;

    expect(formatDigestBody({ ...SUMMARY, runwayDays })).toMatch(/^Runway: 125\d{14}\.0 days/);
  });

  it('replaces an unknown label', () => {
    const body = formatDigestBody({ ...SUMMARY, limitingSupplyLabel: "Ana's insulin" });

    expect(body).toContain('Runs out first: Other supplies\n');
  });

  it('returns a valid body for any summary', () => {
    const label = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom(...DIGEST_LABELS));
    const summary = fc.record({
      runwayDays: fc.double(),
      readinessScore: fc.double(),
      limitingSupplyLabel: label,
      suggestedSupplyLabel: label,
      expiringCount: fc.double(),
    });

    fc.assert(fc.property(summary.map(formatDigestBody), isValidDigestBody), { numRuns: 1_000 });
  });
});

describe('isValidDigestBody', () => {
  it('accepts every known label', () => {
    const bodies = [...DIGEST_LABELS].map((label) => BODY.replace('Water', label));

    expect(bodies.filter((body) => !isValidDigestBody(body))).toEqual([]);
  });

  it.each([
    ['leading text', `Hello\n${BODY}`],
    ['a trailing newline', `${BODY}\n`],
    ['CRLF line endings', BODY.replaceAll('\n', '\r\n')],
    ['a decimal comma', BODY.replace('4.5', '4,5')],
    ['a leading zero', BODY.replace('4.5', '04.5')],
    ['an impossible runway', BODY.replace('4.5', `${'9'.repeat(18)}.0`)],
    ['a score above 100', BODY.replace('50', '101')],
    ['an unknown first label', BODY.replace('Water', 'Hello')],
    ['an unknown second label', BODY.replace('Flashlight', 'Hello')],
    ['the medical category', BODY.replace('Water', 'Medical')],
    ['a medical catalog name', BODY.replace('Water', MEDICAL_ENTRIES[0].name)],
    ['an impossible count', BODY.replace(': 2', ': 50001')],
  ])('refuses %s', (_name, body) => {
    expect(isValidDigestBody(body)).toBe(false);
  });

  it('returns false for arbitrary input and never throws', () => {
    const input = fc.oneof(fc.anything(), fc.string({ unit: 'binary' }));

    fc.assert(fc.property(input, (body) => !isValidDigestBody(body)));
  });
});

describe('getDigestLabel', () => {
  it('returns Nothing without a supply', () => {
    expect(getDigestLabel(null)).toBe('Nothing');
  });

  it('returns the name of a non-medical catalog entry', () => {
    const { key, category, name } = NON_MEDICAL_ENTRIES[0];

    expect(getDigestLabel({ category, catalogKey: key })).toBe(name);
  });

  it.each([
    ['food', null, 'Food'],
    ['light', 'unknownKey', 'Light'],
    ['other', null, 'Other supplies'],
    ['medical', null, 'Other supplies'],
    ['medical', MEDICAL_ENTRIES[0].key, 'Other supplies'],
    ['medical', NON_MEDICAL_ENTRIES[0].key, 'Other supplies'],
    ['hygiene', MEDICAL_ENTRIES[0].key, 'Hygiene'],
  ] as const)('labels category %s with catalogKey %s as %s', (category, catalogKey, expected) => {
    expect(getDigestLabel({ category, catalogKey })).toBe(expected);
  });
});

describe('digestRecipientSchema', () => {
  it.each([
    ['sam@example.test', true],
    ["o'brien+home@mail.example.test", true],
    ['sam@example', false],
    ['Sam <sam@example.test>', false],
    ['a@example.test,b@example.test', false],
    ['sam@example.test\n', false],
    [`${'a'.repeat(242)}@example.test`, false],
  ])('validates %j as %s', (address, isValid) => {
    expect(digestRecipientSchema.safeParse(address).success).toBe(isValid);
  });
});
