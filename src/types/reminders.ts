import type { CalendarDate } from './primitives';

export const REMINDER_KINDS = ['nudge', 'expiry', 'digest'] as const;
export type ReminderKind = (typeof REMINDER_KINDS)[number];

export interface ItemExpiry {
  itemId: number;
  expiresOn: CalendarDate;
}

export interface Reminder {
  kind: ReminderKind;
  /** The notification fires at 10:00 local time on this date. */
  date: CalendarDate;
  /** The expiries that this reminder announces, earliest first. */
  expiries: ItemExpiry[];
}

/** What has been handed to the OS, so that spacing holds across rescheduling and relaunches. */
export interface ReminderLog {
  id: number;
  delivered: Reminder[];
  scheduled: Reminder[];
}
