import type { SupplyFields, SupplyItem } from '@/types/supplies';

import type { Formatter } from '../formatter';
import { normalizeForSearch } from '../text';
import { createCatalogFields, searchCatalog } from './catalogItems';
import { describeCatalogEntry } from './catalogText';
import { createBatchFields, getLineKey } from './lines';
import { getSearchText } from './lineSummaries';
import { getPackageQty } from './suggestedSupply';

const MIN_QUERY_LENGTH = 2;
const MAX_SUGGESTION_COUNT = 3;
/** Bounds the work of one keystroke in a large household. */
const MAX_OWN_CANDIDATE_COUNT = 50;

export interface NameSuggestion {
  key: string;
  /** One usual package. */
  fields: SupplyFields;
  description: string;
  isExactMatch: boolean;
}

/** Lines and catalog entries for a typed name: exact matches first, then the household's own. */
export function listNameSuggestions(
  query: string,
  supplies: readonly SupplyItem[],
  formatter: Formatter,
): NameSuggestion[] {
  const normalizedQuery = normalizeForSearch(query);
  if (normalizedQuery.length < MIN_QUERY_LENGTH) return [];

  const candidates = [
    ...supplies
      .filter((item) => getSearchText(item).startsWith(normalizedQuery))
      .slice(0, MAX_OWN_CANDIDATE_COUNT)
      .map((item) => ({
        fields: createBatchFields(item, getPackageQty(item)),
        description: `Already in your supplies, in ${item.unit}`,
      })),
    ...searchCatalog(query).map((entry) => ({
      fields: createCatalogFields(entry, entry.packageQty, formatter.unitSystem),
      description: describeCatalogEntry(entry, formatter),
    })),
  ];

  const suggestions = new Map<string, NameSuggestion>();
  for (const candidate of candidates) {
    const key = getLineKey(candidate.fields);
    const isExactMatch = normalizeForSearch(candidate.fields.name) === normalizedQuery;
    if (!suggestions.has(key)) suggestions.set(key, { ...candidate, key, isExactMatch });
  }
  return [...suggestions.values()]
    .sort((first, second) => Number(second.isExactMatch) - Number(first.isExactMatch))
    .slice(0, MAX_SUGGESTION_COUNT);
}
