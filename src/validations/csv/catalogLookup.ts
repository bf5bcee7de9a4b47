import { CATALOG } from '@/content/catalog';
import { normalizeForSearch } from '@/domain/text';
import type { CatalogEntry } from '@/types/content';
import type { SupplyCategory, SupplyInput } from '@/types/supplies';

function indexCatalog(getTerms: (entry: CatalogEntry) => string[]): Map<string, CatalogEntry[]> {
  const index = new Map<string, CatalogEntry[]>();
  for (const entry of CATALOG) {
    for (const term of new Set(getTerms(entry).map(normalizeForSearch))) {
      index.set(term, [...(index.get(term) ?? []), entry]);
    }
  }
  return index;
}

const ENTRIES_BY_NAME = indexCatalog((entry) => [entry.name]);
const ENTRIES_BY_ALIAS = indexCatalog((entry) => entry.aliases);
/** "Rice" finds "White rice" and "Brown rice". */
const ENTRIES_BY_LAST_WORD = indexCatalog((entry) => entry.name.split(' ').slice(-1));

function normalizeTerm(name: string): string {
  return normalizeForSearch(name).replace(/\s+/g, ' ');
}

function listMatchingEntries(name: string): CatalogEntry[] {
  const term = normalizeTerm(name);
  return ENTRIES_BY_NAME.get(term) ?? ENTRIES_BY_ALIAS.get(term) ?? [];
}

function findSharedCategory([first, ...others]: CatalogEntry[]): SupplyCategory | null {
  return first && others.every((entry) => entry.category === first.category)
    ? first.category
    : null;
}

/** Null when `name` matches no entry, or entries of several categories. */
export function matchCatalogCategory(name: string): SupplyCategory | null {
  const entries = listMatchingEntries(name);
  if (entries.length > 0) return findSharedCategory(entries);
  // "Other" holds unrelated entries, so "Dog food" says nothing about a supply named "Food".
  const category = findSharedCategory(ENTRIES_BY_LAST_WORD.get(normalizeTerm(name)) ?? []);
  return category === 'other' ? null : category;
}

/** Null unless exactly one entry has the name, category and unit of `input`. */
export function matchCatalogEntry({ name, category, unit }: SupplyInput): CatalogEntry | null {
  const [first, ...others] = listMatchingEntries(name).filter(
    (entry) => entry.category === category && entry.unit === unit,
  );
  return first && others.length === 0 ? first : null;
}
