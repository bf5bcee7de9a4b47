const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Lowercases and strips accents, so that a search for "creme" matches "Crème". */
export function normalizeForSearch(text: string): string {
  return text.normalize('NFD').replace(COMBINING_MARKS, '').toLowerCase().trim();
}

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
