import type { HouseholdMembers } from '@/types/household';
import type { CalendarDate } from '@/types/primitives';
import type { SupplyItem } from '@/types/supplies';

import { isRunwayCategory } from '../runway';
import { groupIntoLines, sumUnexpiredQuantity } from './lines';
import { getTarget, getUsePerDay } from './targets';

/** A line that is judged by its own target instead of the household's liters or calories. */
export interface TrackedLine {
  head: SupplyItem;
  /** The unexpired quantity. */
  quantity: number;
  target: number | null;
  usePerDay: number | null;
}

function isTracked(item: SupplyItem): boolean {
  if (item.dailyUse !== null) return true;
  return (item.targetQty !== null || item.fromPack) && !isRunwayCategory(item.category);
}

/** Lines with a daily use, and lines other than water and food with a target, in id order. */
export function listTrackedLines(
  household: HouseholdMembers,
  supplies: readonly SupplyItem[],
  today: CalendarDate,
): TrackedLine[] {
  return Array.from(groupIntoLines(supplies.filter(isTracked)).values(), (line) => ({
    head: line.head,
    quantity: sumUnexpiredQuantity(line, today),
    target: getTarget(line.head),
    usePerDay: getUsePerDay(line.head, household),
  }));
}
