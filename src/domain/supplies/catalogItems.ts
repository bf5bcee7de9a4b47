import { CATALOG, findCatalogEntry } from '@/content/catalog';
import { LITERS_PER_US_GALLON } from '@/content/units';
import type { CatalogEntry } from '@/types/content';
import type { UnitSystem } from '@/types/preferences';
import type { SupplyFields } from '@/types/supplies';

import { normalizeForSearch } from '../text';
import { createBatchFields } from './lines';

/** The catalog entry for water that is measured by volume. */
export const DRINKING_WATER_KEY = 'drinking-water';

export function getCatalogEntry(key: string): CatalogEntry {
  const entry = findCatalogEntry(key);
  if (!entry) throw new Error(`Unknown catalog key "${key}"`);
  return entry;
}

/** The fields of a new batch of `entry`. With US units, drinking water is measured in gallons. */
export function createCatalogFields(
  entry: CatalogEntry,
  quantity: number,
  unitSystem: UnitSystem,
): SupplyFields {
  const isInGallons = entry.key === DRINKING_WATER_KEY && unitSystem === 'us';
  return createBatchFields(
    {
      name: entry.name,
      category: entry.category,
      unit: isInGallons ? 'gal' : entry.unit,
      litersPerUnit: isInGallons ? LITERS_PER_US_GALLON : entry.litersPerUnit,
      kcalPerUnit: entry.kcalPerUnit,
      catalogKey: entry.key,
      targetQty: null,
      hasCustomTarget: false,
      fromPack: false,
      dailyUse: null,
    },
    quantity,
  );
}

const SEARCH_INDEX = CATALOG.map((entry) => ({
  entry,
  name: normalizeForSearch(entry.name),
  // The leading space makes the first word match as a word start too.
  text: ` ${normalizeForSearch([entry.name, ...entry.aliases].join(' '))}`,
}));

/**
 * Entries in which each word of `query` starts a word of the name or of an alias. Entries whose
 * name contains `query` come first.
 */
export function searchCatalog(query: string): CatalogEntry[] {
  const normalizedQuery = normalizeForSearch(query);
  const wordStarts = normalizedQuery.split(/\s+/).map((word) => ` ${word}`);
  const nameMatches: CatalogEntry[] = [];
  const otherMatches: CatalogEntry[] = [];
  for (const { entry, name, text } of SEARCH_INDEX) {
    if (name.includes(normalizedQuery)) nameMatches.push(entry);
    else if (wordStarts.every((wordStart) => text.includes(wordStart))) otherMatches.push(entry);
  }
  return [...nameMatches, ...otherMatches];
}

export function findCatalogEntryByName(name: string): CatalogEntry | undefined {
  const normalizedName = normalizeForSearch(name);
  return SEARCH_INDEX.find((indexed) => indexed.name === normalizedName)?.entry;
}
