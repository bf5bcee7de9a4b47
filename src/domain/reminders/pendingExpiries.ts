import type { CalendarDate } from '@/types/primitives';
import type { ItemExpiry, Reminder } from '@/types/reminders';
import type { SupplyItem } from '@/types/supplies';

import { addCalendarDays } from '../calendar';
import { EXPIRY_NOTICE_DAYS } from '../expiry';

/** A reminder also covers the items whose own reminder would fall in the 6 days after it. */
const COVERAGE_DAYS = EXPIRY_NOTICE_DAYS + 6;

/** True for stock that has an expiry date and has not passed it. */
export function hasUpcomingExpiry(
  item: SupplyItem,
  today: CalendarDate,
): item is SupplyItem & { expiresOn: CalendarDate } {
  return item.quantity > 0 && item.expiresOn !== null && item.expiresOn >= today;
}

function compareByDate(first: ItemExpiry, second: ItemExpiry): number {
  if (first.expiresOn === second.expiresOn) return first.itemId - second.itemId;
  return first.expiresOn < second.expiresOn ? -1 : 1;
}

/** The upcoming expiries that no reminder in `delivered` announced, earliest first. */
export function listPendingExpiries(
  supplies: readonly SupplyItem[],
  delivered: readonly Reminder[],
  today: CalendarDate,
): ItemExpiry[] {
  const announcedDates = new Map(
    delivered.flatMap(({ expiries }) => expiries).map((entry) => [entry.itemId, entry.expiresOn]),
  );

  return supplies
    .filter((item) => hasUpcomingExpiry(item, today))
    .filter((item) => announcedDates.get(item.id) !== item.expiresOn)
    .map(({ id, expiresOn }) => ({ itemId: id, expiresOn }))
    .sort(compareByDate);
}

/** Splits sorted `expiries` into those that a reminder on `date` covers, and the rest. */
export function splitByCoverage(
  expiries: ItemExpiry[],
  date: CalendarDate,
): { covered: ItemExpiry[]; remaining: ItemExpiry[] } {
  const coverageEnd = addCalendarDays(date, COVERAGE_DAYS);
  const uncoveredIndex = expiries.findIndex(({ expiresOn }) => expiresOn > coverageEnd);
  const coveredCount = uncoveredIndex === -1 ? expiries.length : uncoveredIndex;
  return { covered: expiries.slice(0, coveredCount), remaining: expiries.slice(coveredCount) };
}
