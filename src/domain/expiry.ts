import type { CalendarDate } from '@/types/primitives';
import type { SupplyItem } from '@/types/supplies';

import { addCalendarDays, countDaysBetween } from './calendar';

export const EXPIRY_NOTICE_DAYS = 30;

/** An item is valid through its expiry date. */
export function isExpired(
  { expiresOn }: Pick<SupplyItem, 'expiresOn'>,
  today: CalendarDate,
): boolean {
  // Compare YYYY-MM-DD strings: new Date(expiresOn) parses as UTC.
  return expiresOn !== null && expiresOn < today;
}

/** The last expiry date that counts as "expiring". */
export function getExpiryNoticeEnd(today: CalendarDate): CalendarDate {
  return addCalendarDays(today, EXPIRY_NOTICE_DAYS);
}

export interface ExpiryCounts {
  expiredCount: number;
  expiringCount: number;
}

/** Counts the batches in stock that have expired, and those that expire in 0 to 30 days. */
export function countExpiries(supplies: readonly SupplyItem[], today: CalendarDate): ExpiryCounts {
  const noticeEnd = getExpiryNoticeEnd(today);
  const counts = { expiredCount: 0, expiringCount: 0 };
  for (const item of supplies) {
    if (item.expiresOn === null || item.expiresOn > noticeEnd || item.quantity === 0) continue;
    if (isExpired(item, today)) counts.expiredCount += 1;
    else counts.expiringCount += 1;
  }
  return counts;
}

/** "Expired", "Expires today", "Expires tomorrow" or "Expires in 12 days" */
export function describeExpiry(expiresOn: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, expiresOn);
  if (dayCount < 0) return 'Expired';
  if (dayCount === 0) return 'Expires today';
  return dayCount === 1 ? 'Expires tomorrow' : `Expires in ${dayCount} days`;
}
