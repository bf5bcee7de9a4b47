import { VOLUME_UNITS } from '@/content/units';
import type { UnitSystem } from '@/types/preferences';

import { roundTo } from '../rounding';

/** The size of one container as the editor shows it: in fluid ounces with US units, else liters. */
export function convertLitersToSize(liters: number, unitSystem: UnitSystem): number {
  return unitSystem === 'us' ? roundTo(liters / VOLUME_UNITS['fl oz'], 2) : liters;
}

/** A size that is one of `knownLiters` as shown gives that exact value, so its line stays whole. */
export function convertSizeToLiters(
  size: number,
  unitSystem: UnitSystem,
  knownLiters: readonly number[],
): number {
  if (unitSystem === 'metric') return size;
  const exactLiters = knownLiters.find(
    (liters) => convertLitersToSize(liters, unitSystem) === size,
  );
  return exactLiters ?? roundTo(size * VOLUME_UNITS['fl oz'], 3);
}

export function getSizeLabel(unitSystem: UnitSystem): string {
  return unitSystem === 'us' ? 'Fl oz in each' : 'Liters in each';
}
