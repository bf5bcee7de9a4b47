/** The interface is in English, so digits are Latin and the calendar is Gregorian in any locale. */
export function createDateFormat(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  return new Intl.DateTimeFormat(languageTag, {
    numberingSystem: 'latn',
    calendar: 'gregory',
    ...options,
  });
}

/** For `new Date(calendarDate)`, which parses as UTC. The date then holds in every time zone. */
export function createUtcDateFormat(
  languageTag: string,
  options: Intl.DateTimeFormatOptions,
): Intl.DateTimeFormat {
  return createDateFormat(languageTag, { timeZone: 'UTC', ...options });
}
