import { MAX_NUMBER } from '../limits';

import { type DecimalSeparator, getDecimalSeparator } from './localeConventions';
import { normalizeDigits } from './normalizeDigits';
import type { ParseResult } from './parseResult';

export const NEGATIVE_NUMBER_MESSAGE = 'Enter 0 or more.';
export const LARGE_NUMBER_MESSAGE = 'Enter a number up to 1 million.';

/** Each captures the whole part, with or without grouping, and the fraction. */
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  // The last alternative of the whole part is Indian grouping: 1,00,000.
  '.': /^(\d*|[1-9]\d{0,2}(?:[,\s'’]\d{3})+|[1-9]\d?,\d{2},\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:[.\s'’]\d{3})+)(?:,(\d*))?$/,
};
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

export interface DecimalReading {
  convention: DecimalSeparator;
  value: number;
}

/** The value of `text` under each decimal separator that fits it: "1,500" has two, "1,5" one. */
export function listDecimalReadings(text: string): DecimalReading[] {
  const normalized = normalizeDigits(text).replace(ARABIC_DECIMAL_SEPARATOR, '.');
  const readings: DecimalReading[] = [];
  for (const convention of ['.', ','] as const) {
    const [, whole = '', fraction = ''] = NUMBER_PATTERNS[convention].exec(normalized) ?? [];
    if (whole !== '' || fraction !== '') {
      readings.push({ convention, value: Number(`${whole.replace(/\D/g, '')}.${fraction}`) });
    }
  }
  return readings;
}

function describeInvalidNumber(text: string, separator: DecimalSeparator): string {
  if (text.trim() === '') return 'Enter a number.';
  if (/^[-−–]\s?[.,]?\d/.test(text.trim())) return NEGATIVE_NUMBER_MESSAGE;
  return `Enter just a number, such as 12 or 1${separator}5.`;
}

function describeAmbiguousNumber(values: number[], separator: DecimalSeparator): string {
  const fractional = String(Math.min(...values)).replace('.', separator);
  return `Did you mean ${Math.max(...values)} or ${fractional}? Type it one of those ways.`;
}

function checkRange(value: number): ParseResult<number> {
  return value > MAX_NUMBER ? { error: LARGE_NUMBER_MESSAGE } : { value };
}

/**
 * Parses a number from 0 to MAX_NUMBER, written with either decimal separator.
 *
 * "1,500" is 1.5 where the comma is the locale's decimal separator, and an error elsewhere.
 * `decimalSeparator` resolves such text when its convention is known, as in an imported file.
 */
export function parseDecimal(
  text: string,
  languageTag: string,
  decimalSeparator?: DecimalSeparator,
): ParseResult<number> {
  const localeSeparator = getDecimalSeparator(languageTag);
  const readings = listDecimalReadings(text);
  const [first, second] = readings;
  if (!first) return { error: describeInvalidNumber(text, localeSeparator) };
  if (!second || second.value === first.value) return checkRange(first.value);

  if (!decimalSeparator && !text.includes(localeSeparator)) {
    return { error: describeAmbiguousNumber([first.value, second.value], localeSeparator) };
  }
  const convention = decimalSeparator ?? localeSeparator;
  return checkRange(first.convention === convention ? first.value : second.value);
}
