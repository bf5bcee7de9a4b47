import { COUNT_UNITS, LITERS_PER_US_GALLON } from '@/content/units';
import type { UnitSystem } from '@/types/preferences';
import type { CalendarDate } from '@/types/primitives';

import { createDateFormat, createUtcDateFormat } from './dateFormat';
import { floorTo } from './rounding';

/** Formats values for display in one locale and unit system. */
export interface Formatter {
  languageTag: string;
  unitSystem: UnitSystem;
  /** "5,400" or "1.25": grouped, with at most two decimals. */
  formatNumber(value: number): string;
  /** "1234.5": ungrouped, for prefilling a text field. Null gives an empty string. */
  formatInput(value: number | null): string;
  /** "4.0": floored to 0.1. */
  formatTenths(value: number): string;
  /** "4.0 days" */
  formatDays(days: number): string;
  /** "17.0 h" */
  formatHours(hours: number): string;
  /** "58%", floored, from a share between 0 and 1. */
  formatPercent(share: number): string;
  /** "1 item" or "2 items" */
  formatCount(count: number, singular: string, plural?: string): string;
  /** "1 can", "24 cans" or "18 L" */
  formatQuantity(quantity: number, unit: string): string;
  /** "12 L" or "3.2 gal" */
  formatVolume(liters: number): string;
  /** "March 31, 2027" */
  formatDate(date: CalendarDate): string;
  /** "March 31" */
  formatMonthDay(date: CalendarDate): string;
  /** "Mar" */
  formatShortMonth(date: CalendarDate): string;
  /** "6:40 PM" */
  formatTime(instant: Date): string;
}

const SINGULAR_UNITS = new Map(Object.entries(COUNT_UNITS));
const PLURAL_UNITS = new Map(Object.entries(COUNT_UNITS).map(([plural, one]) => [one, plural]));

/** The form of a known unit that agrees with `quantity`. Other units stay as typed. */
export function inflectUnit(unit: string, quantity: number): string {
  return (quantity === 1 ? SINGULAR_UNITS : PLURAL_UNITS).get(unit.toLowerCase()) ?? unit;
}

export function createFormatter(languageTag: string, unitSystem: UnitSystem): Formatter {
  const createNumberFormat = (options: Intl.NumberFormatOptions): Intl.NumberFormat =>
    new Intl.NumberFormat(languageTag, { numberingSystem: 'latn', ...options });

  const numberFormat = createNumberFormat({ maximumFractionDigits: 2 });
  const volumeFormat = createNumberFormat({ maximumFractionDigits: 1 });
  const inputFormat = createNumberFormat({ maximumFractionDigits: 9, useGrouping: false });
  const tenthsFormat = createNumberFormat({ minimumFractionDigits: 1, maximumFractionDigits: 1 });
  const dateFormat = createUtcDateFormat(languageTag, {
    year: 'numeric',
    month: 'long',
    day: 'numeric',
  });
  const monthDayFormat = createUtcDateFormat(languageTag, { month: 'long', day: 'numeric' });
  const shortMonthFormat = createUtcDateFormat(languageTag, { month: 'short' });
  const formatTenths = (value: number): string => tenthsFormat.format(floorTo(value, 1));

  return {
    languageTag,
    unitSystem,
    formatTenths,
    formatNumber: (value) => numberFormat.format(value),
    formatInput: (value) => (value === null ? '' : inputFormat.format(value)),
    formatDays: (days) => `${formatTenths(days)} days`,
    formatHours: (hours) => `${formatTenths(hours)} h`,
    formatPercent: (share) => `${floorTo(share * 100)}%`,
    formatCount: (count, singular, plural = `${singular}s`) =>
      `${numberFormat.format(count)} ${count === 1 ? singular : plural}`,
    formatQuantity: (quantity, unit) =>
      `${numberFormat.format(quantity)} ${inflectUnit(unit, quantity)}`,
    formatVolume: (liters) =>
      unitSystem === 'us'
        ? `${volumeFormat.format(liters / LITERS_PER_US_GALLON)} gal`
        : `${volumeFormat.format(liters)} L`,
    formatDate: (date) => dateFormat.format(new Date(date)),
    formatMonthDay: (date) => monthDayFormat.format(new Date(date)),
    formatShortMonth: (date) => shortMonthFormat.format(new Date(date)),
    // Created per call, because a format keeps the time zone that was current at its creation.
    formatTime: (instant) =>
      createDateFormat(languageTag, { hour: 'numeric', minute: '2-digit' }).format(instant),
  };
}
