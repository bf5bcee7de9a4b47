import { WEIGHT_UNITS } from '@/content/units';

import { roundTo } from '../rounding';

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
