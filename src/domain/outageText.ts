import type { Appliance } from '@/types/content';
import type { Outage } from '@/types/outage';
import type { CalendarDate } from '@/types/primitives';

import { countDaysBetween, toCalendarDate } from './calendar';
import type { Formatter } from './formatter';

export const EXPIRED_TIMER_TEXT = 'Check food safety guidance';

export const APPLIANCE_NAMES: Record<Appliance, string> = { fridge: 'Fridge', freezer: 'Freezer' };

const RELATIVE_DAY_NAMES = new Map([
  [-1, 'yesterday'],
  [1, 'tomorrow'],
]);

function splitDuration(totalSeconds: number): { hours: number; minutes: number; seconds: number } {
  return {
    hours: Math.floor(totalSeconds / 3600),
    minutes: Math.floor(totalSeconds / 60) % 60,
    seconds: totalSeconds % 60,
  };
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

/** "Fridge", "Freezer, full" or "Freezer, half full" */
export function getTimerName(outage: Outage, appliance: Appliance): string {
  if (appliance === 'fridge') return APPLIANCE_NAMES.fridge;
  return `${APPLIANCE_NAMES.freezer}, ${outage.isFreezerFull ? 'full' : 'half full'}`;
}

/** "47:02:12" */
export function formatCountdown(remainingSeconds: number): string {
  const { hours, minutes, seconds } = splitDuration(remainingSeconds);
  return `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
}

/** "2 hours 30 minutes left". A screen reader would read "2:30:00" as a time of day. */
export function describeCountdown(remainingSeconds: number, { formatCount }: Formatter): string {
  if (remainingSeconds === 0) return EXPIRED_TIMER_TEXT;
  if (remainingSeconds < 60) return 'Under a minute left';

  const { hours, minutes } = splitDuration(remainingSeconds);
  if (hours === 0) return `${formatCount(minutes, 'minute')} left`;
  if (minutes === 0) return `${formatCount(hours, 'hour')} left`;
  return `${formatCount(hours, 'hour')} ${formatCount(minutes, 'minute')} left`;
}

/** "6:40 PM" today, otherwise "6:40 PM yesterday", "6:40 PM tomorrow" or "6:40 PM on March 31". */
export function formatInstant(instant: Date, today: CalendarDate, formatter: Formatter): string {
  const date = toCalendarDate(instant);
  const time = formatter.formatTime(instant);
  if (date === today) return time;

  const dayName = RELATIVE_DAY_NAMES.get(countDaysBetween(today, date));
  return `${time} ${dayName ?? `on ${formatter.formatMonthDay(date)}`}`;
}
