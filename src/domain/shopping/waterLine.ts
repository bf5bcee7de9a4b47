import type { UnitSystem } from '@/types/preferences';
import type { SupplyFields } from '@/types/supplies';

import { createCatalogFields, getCatalogEntry } from '../supplies/catalogItems';
import { getLineKey, type LineFields } from '../supplies/lines';

const DEFAULT_WATER_KEYS: Record<UnitSystem, string> = {
  metric: 'bottled-water',
  us: 'gallon-water',
};

/** Excludes units that a shop does not sell, such as one milliliter or a rain barrel. */
const MIN_RETAIL_LITERS = 0.1;
const MAX_RETAIL_LITERS = 25;

function getRetailWaterLiters(item: SupplyFields): number {
  const liters = item.litersPerUnit ?? 0;
  const isPlainWater = item.category === 'water' && !item.kcalPerUnit;
  const isRetailSize = liters >= MIN_RETAIL_LITERS && liters <= MAX_RETAIL_LITERS;
  return isPlainWater && isRetailSize ? item.quantity * liters : 0;
}

/** The line that holds most of the household's water; without one, bottles or gallon jugs. */
export function chooseWaterLine(
  supplies: readonly SupplyFields[],
  unitSystem: UnitSystem,
): LineFields {
  const litersByLineKey = new Map<string, number>();
  let largestLine = createCatalogFields(
    getCatalogEntry(DEFAULT_WATER_KEYS[unitSystem]),
    0,
    unitSystem,
  );
  let largestLiters = 0;

  for (const item of supplies) {
    const batchLiters = getRetailWaterLiters(item);
    if (batchLiters === 0) continue;

    const lineKey = getLineKey(item);
    const lineLiters = (litersByLineKey.get(lineKey) ?? 0) + batchLiters;
    litersByLineKey.set(lineKey, lineLiters);
    if (lineLiters > largestLiters) {
      largestLine = item;
      largestLiters = lineLiters;
    }
  }
  return largestLine;
}
