import type { Reminder } from '@/types/reminders';

import { countDaysBetween } from '../calendar';
import { DAYS_PER_WEEK } from '../digest/weekdays';
import { getExpiryNoticeEnd } from '../expiry';
import type { Formatter } from '../formatter';

const NUDGE_MESSAGES = [
  'Adding one thing to your next shopping trip is enough.',
  'Take a minute to see what is next on your list.',
  'Used anything lately? A quick update keeps your days accurate.',
  'One more thing in a go-bag is a good step for this week.',
  'A good day to top up a power bank or try a flashlight.',
  'Take a quick look at your contacts and your household plan.',
];
const DIGEST_MESSAGE = 'Read your summary and choose whether to send it.';
/** Any date before every reminder. The week number from it selects the nudge message. */
const ROTATION_START_DATE = '1970-01-01';

export interface ReminderText {
  title: string;
  body: string;
}

function getNudgeMessage({ date }: Reminder): string {
  const weekNumber = Math.floor(countDaysBetween(ROTATION_START_DATE, date) / DAYS_PER_WEEK);
  return NUDGE_MESSAGES.at(weekNumber % NUDGE_MESSAGES.length) ?? '';
}

/** "2 items expire by March 30", or an empty string without expiries. */
function describeExpiries({ date, expiries }: Reminder, formatter: Formatter): string {
  const lastDate = expiries.at(-1)?.expiresOn;
  if (!lastDate) return '';

  const presentVerb = expiries.length === 1 ? 'expires' : 'expire';
  const verb = lastDate < date ? 'expired' : presentVerb;
  const preposition = expiries[0]?.expiresOn === lastDate ? 'on' : 'by';
  const subject = formatter.formatCount(expiries.length, 'item');
  return `${subject} ${verb} ${preposition} ${formatter.formatMonthDay(lastDate)}`;
}

/** Counts the items that the Expiring filter lists on that day separately from the later ones. */
function getExpiryMessage(reminder: Reminder, formatter: Formatter): string {
  const noticeEnd = getExpiryNoticeEnd(reminder.date);
  const expiries = reminder.expiries.filter(({ expiresOn }) => expiresOn <= noticeEnd);
  const laterCount = reminder.expiries.length - expiries.length;
  const summary = describeExpiries({ ...reminder, expiries }, formatter);
  if (laterCount === 0) return `${summary}.`;
  return `${summary}, and ${formatter.formatNumber(laterCount)} more soon after.`;
}

function getDigestMessage(reminder: Reminder, formatter: Formatter): string {
  if (reminder.expiries.length === 0) return DIGEST_MESSAGE;
  return `${DIGEST_MESSAGE} Also, ${describeExpiries(reminder, formatter)}.`;
}

/** A `Reminder` holds only ids and dates, so the result cannot contain user-typed text. */
export function describeReminder(reminder: Reminder, formatter: Formatter): ReminderText {
  switch (reminder.kind) {
    case 'nudge':
      return { title: 'A small step this week', body: getNudgeMessage(reminder) };
    case 'expiry':
      return { title: 'Supplies to use or replace', body: getExpiryMessage(reminder, formatter) };
    case 'digest':
      return { title: 'Your weekly digest is ready', body: getDigestMessage(reminder, formatter) };
  }
}
