import type { Plan } from '@/types/info';
import type { CalendarDate } from '@/types/primitives';

import { toCalendarDate } from './calendar';
import type { Formatter } from './formatter';

/** "Updated January 3", with the year when it is not the year of `today`. */
export function describePlanAge(
  plan: Plan | null,
  today: CalendarDate,
  { formatDate, formatMonthDay }: Formatter,
): string {
  if (!plan?.body.trim()) return 'Not written yet';

  const updatedOn = toCalendarDate(plan.updatedAt);
  if (updatedOn === today) return 'Updated today';
  const isSameYear = updatedOn.slice(0, 4) === today.slice(0, 4);
  return `Updated ${isSameYear ? formatMonthDay(updatedOn) : formatDate(updatedOn)}`;
}
