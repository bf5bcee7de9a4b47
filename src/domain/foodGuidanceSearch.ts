import type { FoodGuidance } from '@/types/content';

import { normalizeForSearch } from './text';

function splitWords(text: string): string[] {
  return normalizeForSearch(text)
    .split(/[\s,-]+/)
    .filter((word) => word !== '');
}

/** Drops a plural "s", so that "yogurts" matches "Yogurt". */
function toSearchPrefix(word: string): string {
  return word.length > 3 ? word.replace(/s$/, '') : word;
}

/**
 * The rows in which every word of `query` starts a word of the name or an alias. `detail` is not
 * searched, because it also names foods that have the opposite advice.
 */
export function searchFoodGuidance(rows: readonly FoodGuidance[], query: string): FoodGuidance[] {
  const prefixes = splitWords(query).map(toSearchPrefix);

  return rows.filter(({ name, aliases }) => {
    const words = [name, ...aliases].flatMap(splitWords);
    return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
  });
}
