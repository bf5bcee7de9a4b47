import type { HouseholdMembers } from '@/types/household';
import type { CalendarDate } from '@/types/primitives';
import type { SupplyCategory, SupplyItem } from '@/types/supplies';

import { calculateDailyNeeds, type WaterAndEnergy } from './needs';
import { floorTo } from './rounding';

/** Each value is floored to 0.1 day. */
export interface Runway {
  waterDays: number;
  foodDays: number;
  overallDays: number;
}

export type CountedItem = Pick<
  SupplyItem,
  'quantity' | 'litersPerUnit' | 'kcalPerUnit' | 'expiresOn'
>;

/** Only items of these categories store liters and calories. */
export function isRunwayCategory(category: SupplyCategory): category is 'water' | 'food' {
  return category === 'water' || category === 'food';
}

/** The liters and calories in unexpired items. */
export function sumStock(supplies: readonly CountedItem[], today: CalendarDate): WaterAndEnergy {
  let liters = 0;
  let kcal = 0;
  for (const { litersPerUnit, kcalPerUnit, expiresOn, quantity } of supplies) {
    // isExpired is inlined here: on an interpreter the call costs as much as the rest of the loop.
    if (expiresOn !== null && expiresOn < today) continue;
    if (litersPerUnit) liters += quantity * litersPerUnit;
    if (kcalPerUnit) kcal += quantity * kcalPerUnit;
  }
  return { liters, kcal };
}

export function convertStockToRunway(stock: WaterAndEnergy, dailyNeeds: WaterAndEnergy): Runway {
  const waterDays = floorTo(stock.liters / dailyNeeds.liters, 1);
  const foodDays = floorTo(stock.kcal / dailyNeeds.kcal, 1);
  return { waterDays, foodDays, overallDays: Math.min(waterDays, foodDays) };
}

export function calculateRunway(
  household: HouseholdMembers,
  supplies: readonly CountedItem[],
  today: CalendarDate,
): Runway {
  return convertStockToRunway(sumStock(supplies, today), calculateDailyNeeds(household));
}
