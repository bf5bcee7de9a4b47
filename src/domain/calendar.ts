import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate, Timestamp } from '@/types/primitives';

/** The date of `instant` in the phone's time zone. */
export function toCalendarDate(instant: Date | Timestamp): CalendarDate {
  return formatISO(new Date(instant), { representation: 'date' });
}

/** Local midnight of `date`. `new Date(date)` would parse it as UTC. */
export function toLocalMidnight(date: CalendarDate): Date {
  return parseISO(date);
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return toCalendarDate(addDays(toLocalMidnight(date), dayCount));
}

export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return toCalendarDate(addMonths(toLocalMidnight(date), monthCount));
}

/** Negative when `to` is before `from`. */
export function countDaysBetween(from: CalendarDate, to: CalendarDate): number {
  return differenceInCalendarDays(toLocalMidnight(to), toLocalMidnight(from));
}
