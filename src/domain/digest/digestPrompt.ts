import type { DigestSettings } from '@/types/digest';
import type { CalendarDate } from '@/types/primitives';

import { addCalendarDays } from '../calendar';
import { DAYS_PER_WEEK, findNextWeekday } from './weekdays';

/** The date of the first prompt that has not been shown. It is before `today` when one was missed. */
export function findNextPromptDate(
  { weekday, lastPromptedOn }: Pick<DigestSettings, 'weekday' | 'lastPromptedOn'>,
  today: CalendarDate,
): CalendarDate {
  // A lastPromptedOn more than a week ahead comes from a wrong clock and would block every prompt.
  if (lastPromptedOn === null || lastPromptedOn > addCalendarDays(today, DAYS_PER_WEEK)) {
    return findNextWeekday(today, weekday);
  }
  return findNextWeekday(addCalendarDays(lastPromptedOn, 1), weekday);
}

/** The `lastPromptedOn` of a new schedule, under which no date before `today` counts as missed. */
export function getPromptBaseline(
  lastPromptedOn: CalendarDate | null,
  today: CalendarDate,
): CalendarDate {
  return lastPromptedOn === today ? today : addCalendarDays(today, -1);
}
