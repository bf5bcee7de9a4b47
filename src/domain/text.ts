const COMBINING_MARKS = /[\u0300-\u036f]/g;
/** Letters that NFD does not decompose. */
const FOLDED_LETTERS: Record<string, string> = {
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
};

/** Lowercases and strips accents, so that a search for "creme" matches "Crème". */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(COMBINING_MARKS, '')
    .toLowerCase()
    .replace(/[øæœßłđ]/g, (letter) => FOLDED_LETTERS[letter] ?? letter)
    .trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
