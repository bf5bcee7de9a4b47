import { findCatalogEntry } from '@/content/catalog';
import type { SupplyFields } from '@/types/supplies';

/** The fields of a supply item that was added from the catalog entry `catalogKey`. */
export function buildCatalogItem(catalogKey: string, fields: Partial<SupplyFields>): SupplyFields {
  const entry = findCatalogEntry(catalogKey);
  if (!entry) throw new Error(`Unknown catalogKey "${catalogKey}"`);

  return {
    name: entry.name,
    category: entry.category,
    quantity: 0,
    unit: entry.unit,
    litersPerUnit: entry.litersPerUnit,
    kcalPerUnit: entry.kcalPerUnit,
    expiresOn: null,
    targetQty: null,
    hasCustomTarget: false,
    fromPack: false,
    catalogKey,
    dailyUse: null,
    storageLocation: null,
    note: null,
    ...fields,
  };
}
