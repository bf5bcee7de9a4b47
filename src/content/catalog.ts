import type { CatalogEntry } from '@/types/content';

import catalogJson from './catalog.json';

/** Entries with `isCommon` come first, in display order. `catalog.test.ts` validates the cast. */
export const CATALOG = catalogJson as readonly CatalogEntry[];

const ENTRIES_BY_KEY = new Map(CATALOG.map((entry) => [entry.key, entry]));

export function findCatalogEntry(key: string | null): CatalogEntry | undefined {
  return key === null ? undefined : ENTRIES_BY_KEY.get(key);
}
