import type { SupplyCategory, SupplyItem } from '@/types/supplies';

import type { WaterAndEnergy } from '../needs';
import { roundTo } from '../rounding';
import type { TrackedLine } from './trackedLines';

export interface LimitingSupply {
  category: SupplyCategory;
  /** The first batch of the line; null when water or food as a whole runs out first. */
  item: SupplyItem | null;
  days: number;
}

function isFewerDays(days: number, otherDays: number): boolean {
  return days < otherDays && roundTo(otherDays - days, 9) > 0;
}

/** What runs out first. A tie goes to water, then food, then the lowest id. */
export function findLimitingSupply(
  stock: WaterAndEnergy,
  dailyNeeds: WaterAndEnergy,
  trackedLines: readonly TrackedLine[],
): LimitingSupply {
  const waterDays = stock.liters / dailyNeeds.liters;
  const foodDays = stock.kcal / dailyNeeds.kcal;
  let limitingSupply: LimitingSupply = isFewerDays(foodDays, waterDays)
    ? { category: 'food', item: null, days: foodDays }
    : { category: 'water', item: null, days: waterDays };

  for (const { head, quantity, usePerDay } of trackedLines) {
    const isUnstartedPackLine = quantity === 0 && head.dailyUse === null;
    if (usePerDay === null || isUnstartedPackLine) continue;

    const days = quantity / usePerDay;
    if (isFewerDays(days, limitingSupply.days))
      limitingSupply = { category: head.category, item: head, days };
  }
  return limitingSupply;
}
