import { z } from 'zod';

import type { DateOrder, DecimalSeparator } from '@/domain/input/localeConventions';
import { parseDate } from '@/domain/input/parseDate';
import {
  LARGE_NUMBER_MESSAGE,
  NEGATIVE_NUMBER_MESSAGE,
  parseDecimal,
} from '@/domain/input/parseDecimal';
import type { ParseResult } from '@/domain/input/parseResult';
import { MAX_NAME_LENGTH, MAX_NUMBER, MAX_TEXT_LENGTH } from '@/domain/limits';
import { countCodePoints } from '@/domain/text';
import type { CalendarDate } from '@/types/primitives';

function isWithinLength(text: string, maxCodePoints: number): boolean {
  // A code point takes one or two UTF-16 units, so only lengths in between need counting.
  if (text.length <= maxCodePoints) return true;
  return text.length <= 2 * maxCodePoints && countCodePoints(text) <= maxCodePoints;
}

export const shortTextSchema = z
  .string()
  .trim()
  .refine(
    (text) => isWithinLength(text, MAX_NAME_LENGTH),
    `Shorten this to ${MAX_NAME_LENGTH} characters or fewer.`,
  );

export const nameSchema = shortTextSchema.min(1, 'Enter a name.');

export const freeTextSchema = z
  .string()
  .refine(
    (text) => isWithinLength(text, MAX_TEXT_LENGTH),
    `Shorten this to ${MAX_TEXT_LENGTH.toLocaleString('en-US')} characters or fewer.`,
  );

const boundedNumberSchema = z.number('Enter a number.').max(MAX_NUMBER, LARGE_NUMBER_MESSAGE);

export const amountSchema = boundedNumberSchema.min(0, NEGATIVE_NUMBER_MESSAGE);

export const positiveAmountSchema = boundedNumberSchema.positive('Enter a number above 0.');

export const calendarDateSchema = z.iso.date('Enter a date such as 2027-03-31.');

export const timestampSchema = z.iso.datetime('This date and time could not be read.');

export function isBlank(text: string): boolean {
  return text.trim() === '';
}

function createParsedField<Value>(
  parse: (text: string) => ParseResult<Value>,
): z.ZodType<Value, string> {
  return z.string().transform((text, context) => {
    const result = parse(text);
    if ('value' in result) return result.value;
    context.addIssue({ code: 'custom', message: result.error });
    return z.NEVER;
  });
}

/** A text field that holds a number. `decimalSeparator` is as in `parseDecimal`. */
export function createNumberField(
  languageTag: string,
  valueSchema: z.ZodType<number, number>,
  decimalSeparator?: DecimalSeparator,
): z.ZodType<number, string> {
  return createParsedField((text) => parseDecimal(text, languageTag, decimalSeparator)).pipe(
    valueSchema,
  );
}

/** As `createNumberField`, but blank text gives null. */
export function createOptionalNumberField(
  languageTag: string,
  valueSchema: z.ZodType<number, number>,
  decimalSeparator?: DecimalSeparator,
): z.ZodType<number | null, string> {
  return createParsedField<number | null>((text) =>
    isBlank(text) ? { value: null } : parseDecimal(text, languageTag, decimalSeparator),
  ).pipe(valueSchema.nullable());
}

/** A text field that holds a date. Blank text gives null. `dateOrder` is as in `parseDate`. */
export function createExpiryField(
  languageTag: string,
  dateOrder?: DateOrder,
): z.ZodType<CalendarDate | null, string> {
  return createParsedField<CalendarDate | null>((text) =>
    isBlank(text) ? { value: null } : parseDate(text, languageTag, dateOrder),
  );
}
