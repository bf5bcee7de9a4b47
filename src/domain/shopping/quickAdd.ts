import { CATALOG } from '@/content/catalog';
import type { CatalogEntry } from '@/types/content';
import type { UnitSystem } from '@/types/preferences';
import type { SupplyCategory, SupplyFields } from '@/types/supplies';

import { MAX_NUMBER } from '../limits';
import { createCatalogFields, getCatalogEntry, searchCatalog } from '../supplies/catalogItems';
import { getLineKey } from '../supplies/lines';
import { addQuantities } from '../supplies/supplyChanges';

/** The quantity to add for each catalog key. Every value is above 0. */
export type CatalogSelection = ReadonlyMap<string, number>;

export type CatalogFilter = 'common' | 'selected' | SupplyCategory;

export function setSelectedQuantity(
  selection: CatalogSelection,
  entry: CatalogEntry,
  quantity: number,
): CatalogSelection {
  const nextSelection = new Map(selection);
  if (quantity > 0) nextSelection.set(entry.key, Math.min(quantity, MAX_NUMBER));
  else nextSelection.delete(entry.key);
  return nextSelection;
}

/** Adds `packageCount` usual packages of `entry`; a negative count removes them. */
export function addSelectedPackages(
  selection: CatalogSelection,
  entry: CatalogEntry,
  packageCount: number,
): CatalogSelection {
  const quantity = addQuantities(selection.get(entry.key) ?? 0, packageCount * entry.packageQty);
  return setSelectedQuantity(selection, entry, quantity);
}

/** A batch takes the calories of the household's own line for its entry, so that it joins it. */
export function listSelectedBatches(
  selection: CatalogSelection,
  supplies: readonly SupplyFields[],
  unitSystem: UnitSystem,
): SupplyFields[] {
  const storedItems = supplies.filter(
    ({ catalogKey }) => catalogKey !== null && selection.has(catalogKey),
  );

  return Array.from(selection, ([key, quantity]) => {
    const fields = createCatalogFields(getCatalogEntry(key), quantity, unitSystem);
    const storedItem = storedItems.find(
      (item) => getLineKey({ ...item, kcalPerUnit: fields.kcalPerUnit }) === getLineKey(fields),
    );
    return { ...fields, kcalPerUnit: storedItem?.kcalPerUnit ?? fields.kcalPerUnit };
  });
}

/** A `query` searches the whole catalog, whatever `filter` is. */
export function filterCatalog(
  filter: CatalogFilter,
  query: string,
  selection: CatalogSelection,
): CatalogEntry[] {
  if (query.trim() !== '') return searchCatalog(query);
  if (filter === 'common') return CATALOG.filter((entry) => entry.isCommon);
  if (filter === 'selected') return CATALOG.filter((entry) => selection.has(entry.key));
  return CATALOG.filter((entry) => entry.category === filter);
}
