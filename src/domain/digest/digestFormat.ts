import { z } from 'zod';

import { CATALOG } from '@/content/catalog';
import { CATEGORY_LABELS } from '@/content/categories';
import type { SupplyItem } from '@/types/supplies';

import { MAX_NUMBER, MAX_SUPPLY_ITEM_COUNT } from '../limits';
import { floorTo } from '../rounding';

export const DIGEST_SUBJECT = 'Your weekly Tideover summary';
export const NOTHING_LABEL = 'Nothing';
const OTHER_SUPPLIES_LABEL = 'Other supplies';

/** The limit of RFC 5321. */
const MAX_RECIPIENT_LENGTH = 254;
const MAX_READINESS_SCORE = 100;
/** Above any runway that the input limits allow, and below 1e21, where `toFixed` uses an exponent. */
const MAX_RUNWAY_DAYS = MAX_SUPPLY_ITEM_COUNT * MAX_NUMBER * MAX_NUMBER;

const INVALID_RECIPIENT_MESSAGE = 'Enter an email address like name@example.com.';

/** The one rule for the app's form and the relay. It does not trim. */
export const digestRecipientSchema = z
  .email(INVALID_RECIPIENT_MESSAGE)
  .max(MAX_RECIPIENT_LENGTH, INVALID_RECIPIENT_MESSAGE);

export interface DigestSummary {
  runwayDays: number;
  readinessScore: number;
  /** From `getDigestLabel`. */
  limitingSupplyLabel: string;
  /** From `getDigestLabel`. */
  suggestedSupplyLabel: string;
  expiringCount: number;
}

const NON_MEDICAL_CATALOG_NAMES = new Map(
  CATALOG.filter((entry) => entry.category !== 'medical').map((entry) => [entry.key, entry.name]),
);

/** The only text that can follow "Runs out first" and "Next to add". */
export const DIGEST_LABELS: ReadonlySet<string> = new Set([
  ...NON_MEDICAL_CATALOG_NAMES.values(),
  ...Object.values(CATEGORY_LABELS).filter((label) => label !== CATEGORY_LABELS.medical),
  OTHER_SUPPLIES_LABEL,
  NOTHING_LABEL,
]);

const BODY_PATTERN = new RegExp(
  [
    '^Runway: (0|[1-9]\\d*)\\.\\d days',
    'Readiness score: (0|[1-9]\\d*) of 100',
    'Runs out first: (.+)',
    'Next to add: (.+)',
    'Expiring within 30 days: (0|[1-9]\\d*)$',
  ].join('\n'),
);

/** Names a supply without reading any user-typed text. `null` means that there is no such supply. */
export function getDigestLabel(supply: Pick<SupplyItem, 'category' | 'catalogKey'> | null): string {
  if (supply === null) return NOTHING_LABEL;
  if (supply.category === 'medical') return OTHER_SUPPLIES_LABEL;

  const catalogName = NON_MEDICAL_CATALOG_NAMES.get(supply.catalogKey ?? '');
  if (catalogName !== undefined) return catalogName;
  // The category "other" shares the medical label; otherwise that label would mean "medical".
  return supply.category === 'other' ? OTHER_SUPPLIES_LABEL : CATEGORY_LABELS[supply.category];
}

function formatNumber(value: number, maxValue: number, decimalCount = 0): string {
  const flooredValue = value > 0 ? floorTo(value, decimalCount) : 0;
  return Math.min(flooredValue, maxValue).toFixed(decimalCount);
}

function formatLabel(label: string): string {
  return DIGEST_LABELS.has(label) ? label : OTHER_SUPPLIES_LABEL;
}

/**
 * The same text in every locale. Numbers are clamped and unknown labels replaced, so the result
 * always satisfies `isValidDigestBody`.
 */
export function formatDigestBody(summary: DigestSummary): string {
  return [
    `Runway: ${formatNumber(summary.runwayDays, MAX_RUNWAY_DAYS, 1)} days`,
    `Readiness score: ${formatNumber(summary.readinessScore, MAX_READINESS_SCORE)} of 100`,
    `Runs out first: ${formatLabel(summary.limitingSupplyLabel)}`,
    `Next to add: ${formatLabel(summary.suggestedSupplyLabel)}`,
    `Expiring within 30 days: ${formatNumber(summary.expiringCount, MAX_SUPPLY_ITEM_COUNT)}`,
  ].join('\n');
}

export function isValidDigestBody(body: unknown): boolean {
  const match = typeof body === 'string' ? BODY_PATTERN.exec(body) : null;
  if (match === null) return false;

  const [, wholeDays, score, limitingLabel = '', suggestedLabel = '', expiringCount] = match;
  return (
    Number(wholeDays) <= MAX_RUNWAY_DAYS &&
    Number(score) <= MAX_READINESS_SCORE &&
    DIGEST_LABELS.has(limitingLabel) &&
    DIGEST_LABELS.has(suggestedLabel) &&
    Number(expiringCount) <= MAX_SUPPLY_ITEM_COUNT
  );
}
