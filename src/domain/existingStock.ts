import type { SupplyFields } from '@/types/supplies';

import { getLineKey } from './supplies/lines';

/** An empty line, as from a starter pack, cannot be doubled. */
function filterStock(supplies: readonly SupplyFields[]): SupplyFields[] {
  return supplies.filter(({ quantity }) => quantity > 0);
}

function getStockKey(item: SupplyFields): string {
  return JSON.stringify([getLineKey(item), item.quantity, item.expiresOn]);
}

/** The `items` whose line is in stock. */
export function findExistingItems(
  items: readonly SupplyFields[],
  supplies: readonly SupplyFields[],
): Set<SupplyFields> {
  const lineKeys = new Set(filterStock(supplies).map(getLineKey));
  return new Set(items.filter((item) => lineKeys.has(getLineKey(item))));
}

/** True when one of `items` repeats a stored batch, as when an export is imported again. */
export function hasRepeatedBatch(
  items: readonly SupplyFields[],
  supplies: readonly SupplyFields[],
): boolean {
  const stockKeys = new Set(filterStock(supplies).map(getStockKey));
  return items.some((item) => stockKeys.has(getStockKey(item)));
}
