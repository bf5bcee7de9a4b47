import { format } from 'date-fns/format';

import type { CalendarDate } from '@/types/primitives';

import { toLocalMidnight } from '../calendar';

import { buildCalendarDate, expandYear, MAX_YEAR, MIN_YEAR, splitDateParts } from './dateParts';
import { type DateOrder, getDateOrder } from './localeConventions';
import type { ParseResult } from './parseResult';

const UNREADABLE_MESSAGE = 'Enter a date such as 31 Mar 2027, or a month such as 03/2027.';
const NONEXISTENT_MESSAGE = 'That date is not in the calendar. Check the day and the month.';
const MISSING_YEAR_MESSAGE = 'Add the year in full, such as 31 Mar 2027.';
const YEAR_RANGE_MESSAGE = `Check the year. It needs to be from ${MIN_YEAR} to ${MAX_YEAR}.`;
/** Used to check a day and month that were written without a year. */
const LEAP_YEAR = 2000;

export interface DateReading {
  convention: DateOrder;
  value: CalendarDate;
}

function isFullYear(digits: string): boolean {
  return digits.length === 4;
}

function isYearOutOfRange(digits: string): boolean {
  return isFullYear(digits) && (Number(digits) < MIN_YEAR || Number(digits) > MAX_YEAR);
}

function formatInEnglish(date: CalendarDate, pattern: string): string {
  return format(toLocalMidnight(date), pattern);
}

function toParseResult(date: CalendarDate | null): ParseResult<CalendarDate> {
  return date ? { value: date } : { error: NONEXISTENT_MESSAGE };
}

function listNumericReadings(numbers: string[], languageTag: string): DateReading[] {
  const [first = '', second = '', third = ''] = numbers;
  const dates: Record<DateOrder, CalendarDate | null> = {
    DMY: buildCalendarDate(expandYear(third), Number(second), Number(first)),
    MDY: buildCalendarDate(expandYear(third), Number(first), Number(second)),
    // "27-03-31" starts with the year only in locales that write dates in that order.
    YMD:
      isFullYear(first) || getDateOrder(languageTag) === 'YMD'
        ? buildCalendarDate(expandYear(first), Number(second), Number(third))
        : null,
  };
  return (['DMY', 'MDY', 'YMD'] as const).flatMap((convention) => {
    const value = dates[convention];
    return value ? [{ convention, value }] : [];
  });
}

/** The date under each order that fits `text`. Empty unless `text` consists of three numbers. */
export function listDateReadings(text: string, languageTag: string): DateReading[] {
  const parts = splitDateParts(text, languageTag);
  if (!parts || parts.namedMonth !== null || parts.numbers.length !== 3) return [];
  return listNumericReadings(parts.numbers, languageTag);
}

function parseNumericDate(
  numbers: string[],
  languageTag: string,
  dateOrder?: DateOrder,
): ParseResult<CalendarDate> {
  const readings = listNumericReadings(numbers, languageTag);
  const localeOrder = getDateOrder(languageTag);
  // Year-first locales also write "31.03.27" day first, so their order does not resolve it.
  const preferredOrder = dateOrder ?? (localeOrder === 'YMD' ? null : localeOrder);
  const preferred = readings.find((reading) => reading.convention === preferredOrder);
  if (preferred) return { value: preferred.value };

  // "31/02/27" fits only as 2031-02-27, but is as likely to be a mistyped day-first date.
  const isOnlyShortYearFirst =
    !isFullYear(numbers[0] ?? '') && readings.length === 1 && readings[0]?.convention === 'YMD';
  if (isOnlyShortYearFirst) return { error: MISSING_YEAR_MESSAGE };

  const dates = [...new Set(readings.map((reading) => reading.value))];
  if (dates.length <= 1) return toParseResult(dates[0] ?? null);
  const choices = dates.map((date) => formatInEnglish(date, 'd MMMM yyyy')).join(' or ');
  return { error: `Did you mean ${choices}? Type it one of those ways.` };
}

/** Parses a month with one number, which is a year unless it could also be a day. */
function parseMonthAndNumber(month: number, digits: string): ParseResult<CalendarDate> {
  const monthEnd = buildCalendarDate(expandYear(digits), month);
  const dayInMonth = buildCalendarDate(LEAP_YEAR, month, Number(digits));
  if (!monthEnd) return { error: isFullYear(digits) ? NONEXISTENT_MESSAGE : MISSING_YEAR_MESSAGE };
  if (!dayInMonth) return { value: monthEnd };

  const asMonth = formatInEnglish(monthEnd, 'MMMM yyyy');
  const asDay = formatInEnglish(dayInMonth, 'd MMMM');
  const example = formatInEnglish(monthEnd, 'MM/yyyy');
  return { error: `Did you mean ${asMonth} or ${asDay}? Type the full year, such as ${example}.` };
}

/**
 * Parses a full date, or a month and year as the last day of that month.
 *
 * "03/04/2027" follows `dateOrder`, or the locale's order when it is omitted. A date that is valid
 * in only one order, such as "31/03/2027", is accepted in any locale.
 */
export function parseDate(
  text: string,
  languageTag: string,
  dateOrder?: DateOrder,
): ParseResult<CalendarDate> {
  const parts = splitDateParts(text, languageTag);
  if (!parts || parts.numbers.some((digits) => digits.length > 2 && !isFullYear(digits))) {
    return { error: UNREADABLE_MESSAGE };
  }
  const { numbers, namedMonth } = parts;
  if (numbers.some(isYearOutOfRange)) return { error: YEAR_RANGE_MESSAGE };
  if (namedMonth === null && numbers.length === 3) {
    return parseNumericDate(numbers, languageTag, dateOrder);
  }

  const [first = '', second = ''] = numbers;
  if (namedMonth !== null && numbers.length === 1) return parseMonthAndNumber(namedMonth, first);
  if (numbers.length !== 2) return { error: UNREADABLE_MESSAGE };

  const [year, dayOrMonth] = isFullYear(first) ? [first, second] : [second, first];
  if (namedMonth === null) return parseMonthAndNumber(Number(dayOrMonth), year);
  return toParseResult(buildCalendarDate(expandYear(year), namedMonth, Number(dayOrMonth)));
}
