import { VOLUME_UNITS, WEIGHT_UNITS } from '@/content/units';
import type { CatalogEntry } from '@/types/content';

import { inflectUnit, type Formatter } from '../formatter';
import { roundTo } from '../rounding';
import { DRINKING_WATER_KEY } from './catalogItems';

function formatPackageWeight(grams: number, { unitSystem, formatQuantity }: Formatter): string {
  const [smallUnit, largeUnit] =
    unitSystem === 'us' ? (['oz', 'lb'] as const) : (['g', 'kg'] as const);
  const unit = grams >= WEIGHT_UNITS[largeUnit] ? largeUnit : smallUnit;
  return formatQuantity(roundTo(grams / WEIGHT_UNITS[unit], 1), unit);
}

export function formatPackageVolume(liters: number, formatter: Formatter): string {
  if (formatter.unitSystem === 'metric') return formatter.formatQuantity(liters, 'L');
  return liters < VOLUME_UNITS.gal
    ? formatter.formatQuantity(roundTo(liters / VOLUME_UNITS['fl oz'], 1), 'fl oz')
    : formatter.formatVolume(liters);
}

function describeSize(
  { litersPerUnit, usda, unit }: CatalogEntry,
  formatter: Formatter,
): string | null {
  const container = inflectUnit(unit, 1);
  if (litersPerUnit !== null)
    return `${formatPackageVolume(litersPerUnit, formatter)} ${container}`;
  if (!usda) return null;
  const weight = formatPackageWeight(usda.gramsPerUnit, formatter);
  return usda.basis === 'drained' ? `${weight} ${container}, drained` : `${weight} ${container}`;
}

/** "415 g can · about 390 kcal", "1.5 L bottle" or "Usually 8 items". Empty for a single item. */
export function describeCatalogEntry(entry: CatalogEntry, formatter: Formatter): string {
  if (entry.key === DRINKING_WATER_KEY)
    return formatter.unitSystem === 'us' ? 'By the gallon' : 'By the liter';

  const size = describeSize(entry, formatter);
  if (size === null)
    return entry.packageQty > 1
      ? `Usually ${formatter.formatQuantity(entry.packageQty, entry.unit)}`
      : '';
  return entry.kcalPerUnit
    ? `${size} · about ${formatter.formatNumber(entry.kcalPerUnit)} kcal`
    : size;
}
