import type { CatalogEntry } from '@/types/content';
import type { SupplyFields } from '@/types/supplies';

import { getCatalogEntry } from '../supplies/catalogItems';

/** The intended share of calories of each suggested food. Those that need no cooking come first. */
const FOOD_MIX = [
  { key: 'baked-beans', share: 0.14 },
  { key: 'crackers', share: 0.18 },
  { key: 'peanut-butter', share: 0.2 },
  { key: 'canned-tuna', share: 0.03 },
  { key: 'canned-peaches', share: 0.03 },
  { key: 'rolled-oats', share: 0.14 },
  { key: 'pasta', share: 0.14 },
  { key: 'white-rice', share: 0.14 },
].map(({ key, share }) => {
  const entry = getCatalogEntry(key);
  return { entry, share, packageKcal: (entry.kcalPerUnit ?? 0) * entry.packageQty };
});

const MIN_PACKAGE_KCAL = Math.min(...FOOD_MIX.map(({ packageKcal }) => packageKcal));
const KEYS_BY_NAME = new Map(FOOD_MIX.map(({ entry }) => [entry.name.toLowerCase(), entry.key]));

function sumKcalByCatalogKey(supplies: readonly SupplyFields[]): Map<string, number> {
  const kcalByKey = new Map<string, number>();
  for (const { name, catalogKey, quantity, kcalPerUnit } of supplies) {
    if (!kcalPerUnit) continue;
    // The name comes first, because it determines the line that a purchase joins.
    const key = KEYS_BY_NAME.get(name.toLowerCase()) ?? catalogKey;
    if (key !== null) kcalByKey.set(key, (kcalByKey.get(key) ?? 0) + quantity * kcalPerUnit);
  }
  return kcalByKey;
}

/**
 * Whole packages that cover `missingKcal`. Each package goes to the food that is furthest below
 * its share. The surplus stays under the smallest package, so every package is necessary and
 * buying one food never changes the quantities of the others.
 */
export function chooseFoodPackages(
  supplies: readonly SupplyFields[],
  missingKcal: number,
): { entry: CatalogEntry; quantity: number }[] {
  const heldKcal = sumKcalByCatalogKey(supplies);
  const foods = FOOD_MIX.map((food) => ({
    ...food,
    kcal: heldKcal.get(food.entry.key) ?? 0,
    quantity: 0,
  }));

  let remainingKcal = missingKcal;
  while (remainingKcal > 0) {
    const food = foods
      .filter(({ packageKcal }) => packageKcal - remainingKcal < MIN_PACKAGE_KCAL)
      .reduce((least, other) =>
        other.kcal / other.share < least.kcal / least.share ? other : least,
      );
    food.quantity += food.entry.packageQty;
    food.kcal += food.packageKcal;
    remainingKcal -= food.packageKcal;
  }
  return foods.filter(({ quantity }) => quantity > 0);
}
