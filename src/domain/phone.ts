import { normalizeDigits } from './input/normalizeDigits';

/** Keeps the digits, `*`, `#` and a leading plus of `phone`. */
export function extractDialString(phone: string): string {
  return normalizeDigits(phone.normalize('NFKC'))
    .replace(/[^\d+*#]/g, '')
    .replace(/(?!^)\+/g, '');
}

export function isDialable(phone: string): boolean {
  return /\d/.test(extractDialString(phone));
}

export function buildTelUrl(phone: string): string {
  // An unencoded `#` would start the URL's fragment. RFC 3966 allows `+` and `*` as they are.
  return `tel:${extractDialString(phone).replace(/#/g, '%23')}`;
}
