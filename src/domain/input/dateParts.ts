import type { CalendarDate } from '@/types/primitives';

import { extractDateWords, getDateVocabulary } from './localeConventions';
import { normalizeDigits } from './normalizeDigits';

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2199;

/** Two-digit years from this value up are in the 1900s. */
const CENTURY_PIVOT = 70;
const ENGLISH_FILLER_WORDS = new Set(['st', 'nd', 'rd', 'th', 'of']);
/** The time that spreadsheets append to a date: " 00:00:00", " 12:00 AM" or "T00:00:00.000Z". */
const TIME_SUFFIX = /[t\s]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?\s?(z|[ap]m|[+-]\d{2}:?\d{2})?$/i;
const COMPACT_ISO_DATE = /^(\d{4})(\d{2})(\d{2})$/;

export interface DateParts {
  /** Digit runs in written order. They stay strings because their length identifies the year. */
  numbers: string[];
  /** The month from 1 to 12 when it was written as a word. */
  namedMonth: number | null;
}

function findMonth(word: string, languageTag: string): number | undefined {
  // en-US abbreviates September as "Sep", and most other English locales as "Sept".
  const englishWord = word === 'sept' ? 'sep' : word;
  return (
    getDateVocabulary(languageTag).monthsByWord.get(word) ??
    getDateVocabulary('en-US').monthsByWord.get(englishWord)
  );
}

/** Null when `text` has an unknown word or more than one month name. */
export function splitDateParts(text: string, languageTag: string): DateParts | null {
  const dateText = normalizeDigits(text)
    .replace(TIME_SUFFIX, '')
    .replace(COMPACT_ISO_DATE, '$1-$2-$3');
  const [monthWord, ...extraWords] = extractDateWords(dateText).filter(
    (word) =>
      !ENGLISH_FILLER_WORDS.has(word) && !getDateVocabulary(languageTag).fillerWords.has(word),
  );
  const namedMonth = monthWord === undefined ? null : findMonth(monthWord, languageTag);
  if (namedMonth === undefined || extraWords.length > 0) return null;
  return { numbers: dateText.match(/\d+/g) ?? [], namedMonth };
}

export function expandYear(digits: string): number {
  const year = Number(digits);
  if (digits.length !== 2) return year;
  return year + (year >= CENTURY_PIVOT ? 1900 : 2000);
}

/** Null when there is no such date. An omitted `day` means the last day of the month. */
export function buildCalendarDate(year: number, month: number, day?: number): CalendarDate | null {
  if (year < MIN_YEAR || year > MAX_YEAR || month < 1 || month > 12) return null;
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  if (day !== undefined && (day < 1 || day > lastDay)) return null;
  return [year, month, day ?? lastDay].map((part) => String(part).padStart(2, '0')).join('-');
}
