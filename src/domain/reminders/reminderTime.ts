import { setHours } from 'date-fns/setHours';

import type { CalendarDate } from '@/types/primitives';

import { toLocalMidnight } from '../calendar';

const REMINDER_HOUR = 10;

/** 10:00 local time on `date`. */
export function getFireTime(date: CalendarDate): Date {
  return setHours(toLocalMidnight(date), REMINDER_HOUR);
}
