import { findCatalogEntry } from '@/content/catalog';
import type { HouseholdMembers } from '@/types/household';
import type { CalendarDate } from '@/types/primitives';
import type { SupplyItem } from '@/types/supplies';

import { getExpiryNoticeEnd } from '../expiry';
import { calculateDailyNeeds, type WaterAndEnergy } from '../needs';
import { sumStock } from '../runway';
import { normalizeForSearch } from '../text';
import { groupIntoLines, sumUnexpiredQuantity, type LineFields, type SupplyLine } from './lines';
import { calculateShortfall, getTarget, getUsePerDay, isPackWaterLine } from './targets';

/** What the Supplies list shows of one line. */
export interface LineSummary extends SupplyLine {
  key: string;
  /** The unexpired quantity. */
  quantity: number;
  target: number | null;
  /** The share of `target` that is held, or null without a target. */
  targetShare: number | null;
  isBelowTarget: boolean;
  daysCovered: number | null;
  /** The earliest expiry among the batches in stock. */
  earliestExpiry: CalendarDate | null;
  /** True when a batch in stock has expired or expires within 30 days. */
  isExpiring: boolean;
  /** The normalized name, then catalog aliases. It also orders the list. */
  searchText: string;
}

/** True for water without liters and food without calories. */
export function isMissingFactor({
  category,
  litersPerUnit,
  kcalPerUnit,
}: Pick<LineFields, 'category' | 'litersPerUnit' | 'kcalPerUnit'>): boolean {
  return (
    (category === 'water' && litersPerUnit === null) ||
    (category === 'food' && kcalPerUnit === null)
  );
}

function calculateDaysCovered(
  line: LineFields,
  quantity: number,
  household: HouseholdMembers,
  dailyNeeds: WaterAndEnergy,
): number | null {
  if (line.dailyUse === null) {
    if (isMissingFactor(line)) return null;
    if (line.category === 'water')
      return (quantity * (line.litersPerUnit ?? 0)) / dailyNeeds.liters;
    if (line.category === 'food') return (quantity * (line.kcalPerUnit ?? 0)) / dailyNeeds.kcal;
  }
  const usePerDay = getUsePerDay(line, household);
  return usePerDay === null ? null : quantity / usePerDay;
}

function findEarliestExpiry(batches: readonly SupplyItem[]): CalendarDate | null {
  let earliestExpiry: CalendarDate | null = null;
  for (const { expiresOn, quantity } of batches) {
    if (expiresOn === null || quantity === 0) continue;
    if (earliestExpiry === null || expiresOn < earliestExpiry) earliestExpiry = expiresOn;
  }
  return earliestExpiry;
}

/** Rows are immutable, so after a write only the changed row is normalized again. */
const searchTextCache = new WeakMap<SupplyItem, string>();

export function getSearchText(item: SupplyItem): string {
  let searchText = searchTextCache.get(item);
  if (searchText === undefined) {
    const aliases = findCatalogEntry(item.catalogKey)?.aliases ?? [];
    searchText = normalizeForSearch([item.name, ...aliases].join('\n'));
    searchTextCache.set(item, searchText);
  }
  return searchText;
}

function compareByName(first: LineSummary, second: LineSummary): number {
  if (first.searchText === second.searchText) return first.key < second.key ? -1 : 1;
  return first.searchText < second.searchText ? -1 : 1;
}

/** One summary for each line, ordered by name. */
export function summarizeLines(
  household: HouseholdMembers,
  supplies: readonly SupplyItem[],
  today: CalendarDate,
): LineSummary[] {
  const dailyNeeds = calculateDailyNeeds(household);
  const totalLiters = sumStock(supplies, today).liters;
  const noticeEnd = getExpiryNoticeEnd(today);

  return Array.from(groupIntoLines(supplies), ([key, line]): LineSummary => {
    const { head, batches } = line;
    const quantity = sumUnexpiredQuantity(line, today);
    const held =
      isPackWaterLine(head) && head.litersPerUnit ? totalLiters / head.litersPerUnit : quantity;
    const target = getTarget(head);
    const earliestExpiry = findEarliestExpiry(batches);
    return {
      key,
      head,
      batches,
      quantity,
      target,
      targetShare: target ? held / target : null,
      isBelowTarget: target !== null && calculateShortfall(held, target) > 0,
      daysCovered: calculateDaysCovered(head, quantity, household, dailyNeeds),
      earliestExpiry,
      isExpiring: earliestExpiry !== null && earliestExpiry <= noticeEnd,
      searchText: getSearchText(head),
    };
  }).sort(compareByName);
}
