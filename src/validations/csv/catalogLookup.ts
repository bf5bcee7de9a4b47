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

function listMatchingEntries(name: string): CatalogEntry[] {
  const term = normalizeForSearch(name).replace(/\s+/g, ' ');
  return ENTRIES_BY_NAME.get(term) ?? ENTRIES_BY_ALIAS.get(term) ?? [];
}

/** Null when `name` matches no entry, or entries of several categories. */
export function matchCatalogCategory(name: string): SupplyCategory | null {
  const [first, ...others] = listMatchingEntries(name);
  return first && others.every((entry) => entry.category === first.category)
    ? first.category
    : null;
}

/** Null unless exactly one entry has the name, category and unit of `input`. */
export function matchCatalogEntry({ name, category, unit }: SupplyInput): CatalogEntry | null {
  const [first, ...others] = listMatchingEntries(name).filter(
    (entry) => entry.category === category && entry.unit === unit,
  );
  return first && others.length === 0 ? first : null;
}
