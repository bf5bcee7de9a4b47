import type { CalendarDate } from '@/types/primitives';

import type { Formatter } from '../formatter';
import { parseDate } from './parseDate';

/** Text that `parseDate` reads back as `date`: the locale's long date, or else ISO. */
export function formatDateInput(
  date: CalendarDate,
  { formatDate, languageTag }: Formatter,
): string {
  const text = formatDate(date);
  const result = parseDate(text, languageTag);
  return 'value' in result && result.value === date ? text : date;
}
