import type { CalendarDate } from '@/types/primitives';
import {
  SUPPLY_CATEGORIES,
  type LineFilter,
  type SupplyCategory,
  type SupplyItem,
} from '@/types/supplies';

import { isExpired } from '../expiry';
import { normalizeForSearch } from '../text';
import type { LineSummary } from './lineSummaries';

export interface LineSection {
  category: SupplyCategory;
  data: LineSummary[];
}

export interface LineCriteria {
  query: string;
  filter: LineFilter;
  storageLocation: string | null;
}

/** One section for each category, including the empty ones. */
export function groupByCategory(summaries: readonly LineSummary[]): LineSection[] {
  return SUPPLY_CATEGORIES.map((category) => ({
    category,
    data: summaries.filter(({ head }) => head.category === category),
  }));
}

function applyFilter(lines: LineSummary[], filter: LineFilter): LineSummary[] {
  if (filter === 'all') return lines;
  return lines.filter((line) => (filter === 'expiring' ? line.isExpiring : line.isBelowTarget));
}

function isStoredIn(batch: SupplyItem, storageLocation: string | null): boolean {
  return (
    storageLocation === null ||
    batch.storageLocation?.toLowerCase() === storageLocation.toLowerCase()
  );
}

function applyLocation(lines: LineSummary[], storageLocation: string | null): LineSummary[] {
  if (storageLocation === null) return lines;
  return lines.filter(({ batches }) => batches.some((batch) => isStoredIn(batch, storageLocation)));
}

/** The ids of the expired stock among `batches`, only in `storageLocation` unless that is null. */
export function listExpiredIds(
  batches: readonly SupplyItem[],
  storageLocation: string | null,
  today: CalendarDate,
): number[] {
  return batches
    .filter(
      (batch) =>
        batch.quantity > 0 && isExpired(batch, today) && isStoredIn(batch, storageLocation),
    )
    .map(({ id }) => id);
}

/** The sections that have a line matching all of `criteria`. Each word of the query must match. */
export function searchLines(
  sections: readonly LineSection[],
  { query, filter, storageLocation }: LineCriteria,
): LineSection[] {
  const words = normalizeForSearch(query).split(/\s+/).filter(Boolean);

  return sections
    .map(({ category, data }) => {
      let lines = data;
      for (const word of words) lines = lines.filter((line) => line.searchText.includes(word));
      return { category, data: applyLocation(applyFilter(lines, filter), storageLocation) };
    })
    .filter(({ data }) => data.length > 0);
}

/** The distinct storage locations, ignoring case, in alphabetical order. */
export function listStorageLocations(supplies: readonly SupplyItem[]): string[] {
  const locations = new Map<string, string>();
  for (const location of new Set(supplies.map((item) => item.storageLocation))) {
    if (location !== null && !locations.has(location.toLowerCase()))
      locations.set(location.toLowerCase(), location);
  }
  return [...locations]
    .sort(([first], [second]) => (first < second ? -1 : 1))
    .map(([, location]) => location);
}
