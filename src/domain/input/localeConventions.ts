import { createUtcDateFormat } from '../dateFormat';
import { normalizeForSearch } from '../text';

export type DecimalSeparator = '.' | ',';
export type DateOrder = 'DMY' | 'MDY' | 'YMD';

export interface DateVocabulary {
  /** Month numbers from 1 to 12, by normalized month name or abbreviation. */
  monthsByWord: ReadonlyMap<string, number>;
  /** Words of a written date that carry no value, such as "de" in "31 de marzo de 2027". */
  fillerWords: ReadonlySet<string>;
}

const WORD = /[^\d\s.,/'’()\-–]+/g;
const MONTH_FORMATS: Intl.DateTimeFormatOptions[] = [
  { year: 'numeric', month: 'long', day: 'numeric' },
  { year: 'numeric', month: 'short', day: 'numeric' },
  { month: 'long' },
  { month: 'short' },
];

/** Creating an Intl formatter is slow on Hermes, so each convention is derived once per locale. */
function cacheByLocale<Value>(
  derive: (languageTag: string) => Value,
): (languageTag: string) => Value {
  const cache = new Map<string, Value>();
  return (languageTag) => {
    const value = cache.get(languageTag) ?? derive(languageTag);
    cache.set(languageTag, value);
    return value;
  };
}

export function extractDateWords(text: string): string[] {
  return normalizeForSearch(text).match(WORD) ?? [];
}

export const getDecimalSeparator = cacheByLocale<DecimalSeparator>((languageTag) => {
  const sample = new Intl.NumberFormat(languageTag, { numberingSystem: 'latn' }).format(1.5);
  return sample.includes(',') ? ',' : '.';
});

export const getDateOrder = cacheByLocale<DateOrder>((languageTag) => {
  const format = createUtcDateFormat(languageTag, {
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
  });
  const sample = format.format(new Date('2033-11-22'));
  if (sample.indexOf('33') < sample.indexOf('11')) return 'YMD';
  return sample.indexOf('11') < sample.indexOf('22') ? 'MDY' : 'DMY';
});

export const getDateVocabulary = cacheByLocale<DateVocabulary>((languageTag) => {
  const formats = MONTH_FORMATS.map((options) => createUtcDateFormat(languageTag, options));
  const occurrences = new Map<string, number[]>();
  for (let month = 1; month <= 12; month += 1) {
    const date = new Date(Date.UTC(2033, month - 1, 22));
    const words = new Set(formats.flatMap((format) => extractDateWords(format.format(date))));
    words.forEach((word) => occurrences.set(word, [...(occurrences.get(word) ?? []), month]));
  }

  const monthsByWord = new Map<string, number>();
  const fillerWords = new Set<string>();
  occurrences.forEach((months, word) => {
    // A word shared by exactly two months is an ambiguous abbreviation and stays unknown.
    if (months.length === 1) months.forEach((month) => monthsByWord.set(word, month));
    if (months.length > 2) fillerWords.add(word);
  });
  return { monthsByWord, fillerWords };
});
