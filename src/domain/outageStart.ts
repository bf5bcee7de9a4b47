import { isAfter } from 'date-fns/isAfter';
import { set } from 'date-fns/set';
import { subDays } from 'date-fns/subDays';

/** The local date of `day` at the local hour and minute of `time`. */
export function combineDayAndTime(day: Date, time: Date): Date {
  return set(day, {
    hours: time.getHours(),
    minutes: time.getMinutes(),
    seconds: 0,
    milliseconds: 0,
  });
}

/** `time` on `day`, or on the previous day when that would be after `now`. */
export function resolveStartTime(day: Date, time: Date, now: Date): Date {
  const start = combineDayAndTime(day, time);
  return isAfter(start, now) ? combineDayAndTime(subDays(day, 1), time) : start;
}

/** True when a time of day alone identifies `start`. */
export function isWithinLastDay(start: Date, now: Date): boolean {
  return isAfter(start, subDays(now, 1));
}
