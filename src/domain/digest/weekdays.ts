import type { CalendarDate } from '@/types/primitives';

import { addCalendarDays, toLocalMidnight } from '../calendar';
import type { Formatter } from '../formatter';

export const DAYS_PER_WEEK = 7;

/** Indexed by weekday, where 0 is Sunday. */
export const WEEKDAY_NAMES = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

function getWeekday(date: CalendarDate): number {
  return toLocalMidnight(date).getDay();
}

/** The first date on or after `date` that falls on `weekday`. */
export function findNextWeekday(date: CalendarDate, weekday: number): CalendarDate {
  return addCalendarDays(date, (weekday - getWeekday(date) + DAYS_PER_WEEK) % DAYS_PER_WEEK);
}

/** "Sunday, February 28" */
export function formatWeekdayDate(date: CalendarDate, formatter: Formatter): string {
  return `${WEEKDAY_NAMES[getWeekday(date)]}, ${formatter.formatMonthDay(date)}`;
}
