import { VOLUME_UNITS, WEIGHT_UNITS } from '@/content/units';

import { roundTo } from '../rounding';
import { getGramsPerWeightUnit, getLitersPerVolumeUnit, isMeasureUnit } from '../units';

/** One unit of weight or volume, in the unit that nutrition labels use. */
export interface LabelMeasure {
  labelUnit: 'g' | 'mL';
  size: number;
}

export function getCaloriesLabel(unit: string): string {
  return isMeasureUnit(unit) ? `Kcal per ${unit}` : 'Calories each';
}

/** Null when `unit` is neither a weight nor a volume. */
export function findLabelMeasure(unit: string): LabelMeasure | null {
  const grams = getGramsPerWeightUnit(unit);
  if (grams !== null) return { labelUnit: 'g', size: grams };
  const liters = getLitersPerVolumeUnit(unit);
  return liters === null ? null : { labelUnit: 'mL', size: liters / VOLUME_UNITS.mL };
}

/** The calories in one `measure`, given `kcal` in `portionSize` of its `labelUnit`. */
export function calculateKcalPerMeasure(
  kcal: number,
  portionSize: number,
  measure: LabelMeasure,
): number {
  return roundTo((kcal / portionSize) * measure.size, 2);
}

export function calculateKcalByWeight(
  kcalPer100g: number,
  weight: number,
  unit: keyof typeof WEIGHT_UNITS,
): number {
  return roundTo((kcalPer100g * weight * WEIGHT_UNITS[unit]) / 100, 2);
}

export function calculateKcalByServings(kcalPerServing: number, servingCount: number): number {
  return roundTo(kcalPerServing * servingCount, 2);
}
