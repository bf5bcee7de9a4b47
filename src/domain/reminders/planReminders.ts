import type { DigestSettings } from '@/types/digest';
import type { CalendarDate } from '@/types/primitives';
import type { ItemExpiry, Reminder, ReminderLog } from '@/types/reminders';
import type { SupplyItem } from '@/types/supplies';

import { addCalendarDays, countDaysBetween, toCalendarDate } from '../calendar';
import { findNextPromptDate } from '../digest/digestPrompt';
import { findNextWeekday } from '../digest/weekdays';
import { EXPIRY_NOTICE_DAYS } from '../expiry';
import { listPendingExpiries, splitByCoverage } from './pendingExpiries';
import { getFireTime } from './reminderTime';

const SPACING_DAYS = 7;
/** Below the limits on pending notifications: 50 on Android and 64 on iOS. */
const MAX_REMINDER_COUNT = 40;
/** Nudges have their own limit, so that they do not displace distant expiry reminders. */
const MAX_NUDGE_COUNT = 12;

export type ReminderPlan = Omit<ReminderLog, 'id'>;

export interface ReminderInputs {
  now: Date;
  previousPlan: ReminderPlan;
  supplies: readonly SupplyItem[];
  isPermitted: boolean;
  isWeeklyNudgeEnabled: boolean;
  isExpiryReminderEnabled: boolean;
  /** Null while the digest is off. */
  digest: Pick<DigestSettings, 'weekday' | 'lastPromptedOn'> | null;
}

function getLaterDate(first: CalendarDate, second: CalendarDate): CalendarDate {
  return first > second ? first : second;
}

/** The fired reminders that affect a plan: the last one, and those with an upcoming expiry. */
function listDelivered({ delivered, scheduled }: ReminderPlan, now: Date): Reminder[] {
  const today = toCalendarDate(now);
  // A delivery more than a week ahead comes from a wrong clock and would block every reminder.
  const fired = [
    ...delivered.filter(({ date }) => countDaysBetween(today, date) <= SPACING_DAYS),
    ...scheduled.filter(({ date }) => getFireTime(date) <= now),
  ];
  return fired.filter(
    ({ expiries }, index) =>
      index === fired.length - 1 || expiries.some(({ expiresOn }) => expiresOn >= today),
  );
}

function findFirstAllowedDate(lastDelivered: Reminder | undefined, now: Date): CalendarDate {
  const today = toCalendarDate(now);
  const firstFutureDate = getFireTime(today) > now ? today : addCalendarDays(today, 1);
  if (!lastDelivered) return firstFutureDate;
  return getLaterDate(firstFutureDate, addCalendarDays(lastDelivered.date, SPACING_DAYS));
}

/** At most a week ahead, and not after the previous plan's next reminder, so a replan keeps it. */
function findPreferredNudgeDate({ scheduled }: ReminderPlan, now: Date): CalendarDate {
  const nextWeek = addCalendarDays(toCalendarDate(now), SPACING_DAYS);
  const upcoming = scheduled.find(({ date }) => getFireTime(date) > now);
  return upcoming && upcoming.date < nextWeek ? upcoming.date : nextWeek;
}

function planDigestPrompts(expiries: ItemExpiry[], firstDate: CalendarDate): Reminder[] {
  const prompts: Reminder[] = [];
  let pending = expiries;
  while (prompts.length < MAX_REMINDER_COUNT) {
    const date = addCalendarDays(firstDate, prompts.length * SPACING_DAYS);
    const { covered, remaining } = splitByCoverage(pending, date);
    prompts.push({ kind: 'digest', date, expiries: covered });
    pending = remaining;
  }
  return prompts;
}

/** The coverage of each reminder puts the next one at least `SPACING_DAYS` later. */
function planExpiryReminders(expiries: ItemExpiry[], firstAllowedDate: CalendarDate): Reminder[] {
  const reminders: Reminder[] = [];
  let pending = expiries;
  while (pending[0] && reminders.length < MAX_REMINDER_COUNT) {
    const noticeDate = addCalendarDays(pending[0].expiresOn, -EXPIRY_NOTICE_DAYS);
    const date = getLaterDate(noticeDate, firstAllowedDate);
    const { covered, remaining } = splitByCoverage(pending, date);
    reminders.push({ kind: 'expiry', date, expiries: covered });
    pending = remaining;
  }
  return reminders;
}

/** Adds weekly nudges from `firstDate`. An expiry reminder replaces a nudge that is too close. */
function insertNudges(expiryReminders: Reminder[], firstDate: CalendarDate): Reminder[] {
  const reminders: Reminder[] = [];
  const remaining = [...expiryReminders];
  let date = firstDate;
  let nudgeCount = 0;
  while (nudgeCount < MAX_NUDGE_COUNT) {
    const [next] = remaining;
    if (next && countDaysBetween(date, next.date) < SPACING_DAYS) {
      reminders.push(next);
      remaining.shift();
      date = addCalendarDays(next.date, SPACING_DAYS);
    } else {
      reminders.push({ kind: 'nudge', date, expiries: [] });
      nudgeCount += 1;
      date = addCalendarDays(date, SPACING_DAYS);
    }
  }
  return [...reminders, ...remaining].slice(0, MAX_REMINDER_COUNT);
}

function planSchedule(inputs: ReminderInputs, delivered: Reminder[]): Reminder[] {
  const { now, previousPlan, supplies, digest } = inputs;
  const today = toCalendarDate(now);
  const firstAllowedDate = findFirstAllowedDate(delivered.at(-1), now);

  if (digest) {
    const startDate = getLaterDate(firstAllowedDate, findNextPromptDate(digest, today));
    return planDigestPrompts(
      listPendingExpiries(supplies, delivered, today),
      findNextWeekday(startDate, digest.weekday),
    );
  }

  const expiryReminders = inputs.isExpiryReminderEnabled
    ? planExpiryReminders(listPendingExpiries(supplies, delivered, today), firstAllowedDate)
    : [];
  if (!inputs.isWeeklyNudgeEnabled) return expiryReminders;

  const preferredDate = findPreferredNudgeDate(previousPlan, now);
  return insertNudges(expiryReminders, getLaterDate(firstAllowedDate, preferredDate));
}

/**
 * Plans every notification. A scheduled reminder counts as delivered once its time has passed, so
 * nothing is scheduled without permission: its expiries would count as announced.
 */
export function planReminders(inputs: ReminderInputs): ReminderPlan {
  const delivered = listDelivered(inputs.previousPlan, inputs.now);
  return { delivered, scheduled: inputs.isPermitted ? planSchedule(inputs, delivered) : [] };
}
