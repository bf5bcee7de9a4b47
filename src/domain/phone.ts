import type { Contact } from '@/types/info';

import { normalizeDigits } from './input/normalizeDigits';

/** The (0) in "+49 (0)30 …" is dialed only without the country code. */
const BRACKETED_TRUNK_PREFIX = /^(\s*(?:\+|00)\d{1,3})\s*\(0\)/;

/** Keeps the digits, `*`, `#` and a leading plus of `phone`. */
export function extractDialString(phone: string): string {
  return normalizeDigits(phone.normalize('NFKC'))
    .replace(BRACKETED_TRUNK_PREFIX, '$1')
    .replace(/[^\d+*#]/g, '')
    .replace(/(?!^)\+/g, '');
}

export function isDialable(phone: string): boolean {
  return /\d/.test(extractDialString(phone));
}

/** True for a number such as "555 0142 ext 7", whose dial string differs from what it suggests. */
export function hasUndialedLetters(phone: string): boolean {
  return isDialable(phone) && /[a-z]/i.test(phone);
}

export function buildTelUrl(phone: string): string {
  // An unencoded `#` would start the URL's fragment. RFC 3966 allows `+` and `*` as they are.
  return `tel:${extractDialString(phone).replace(/#/g, '%23')}`;
}

/** Uses no-break spaces, so that the number stays on one line. */
export function formatPhone(phone: string): string {
  return phone.replace(/ /g, '\u00A0');
}

/** "Neighbor · 555 0117" */
export function describeContact({ relation, phone }: Contact): string {
  return [relation, formatPhone(phone)].filter(Boolean).join(' · ');
}
