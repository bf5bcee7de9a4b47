const NON_LATIN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;
const INVISIBLE_MARKS = /[\u061c\u200b\u200e\u200f]/g;

/** Converts Arabic, Persian and full-width digits to 0-9, removes invisible marks and trims. */
export function normalizeDigits(text: string): string {
  // The zero of each of these digit ranges is at a multiple of 16.
  return text
    .replace(NON_LATIN_DIGITS, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(INVISIBLE_MARKS, '')
    .trim();
}
