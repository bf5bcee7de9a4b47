import { unparse } from 'papaparse';

import { CATEGORY_LABELS } from '@/content/categories';
import { type DecimalSeparator, getDecimalSeparator } from '@/domain/input/localeConventions';
import type { SupplyInput } from '@/types/supplies';

import { COLUMN_LABELS, CSV_FIELDS, type CsvField } from './columns';
import { escapeFormula } from './formulaEscaping';

/** Without it, Excel decodes the file in the system's legacy code page. */
const BYTE_ORDER_MARK = '\ufeff';
/** `String` uses exponent notation below this value, and the import refuses exponents. */
const MIN_PLAIN_NUMBER = 1e-6;
const SMALL_NUMBER_DECIMAL_COUNT = 30;
/** "1.125" could be read as 1125. */
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}\.\d{3}$/;

function formatNumber(value: number, separator: DecimalSeparator): string {
  const isSmall = value > 0 && value < MIN_PLAIN_NUMBER;
  const text = isSmall ? value.toFixed(SMALL_NUMBER_DECIMAL_COUNT) : String(value);
  return (AMBIGUOUS_NUMBER.test(text) ? `${text}0` : text).replace('.', separator);
}

function formatCell(item: SupplyInput, field: CsvField, separator: DecimalSeparator): string {
  const value = field === 'category' ? CATEGORY_LABELS[item.category] : item[field];
  return typeof value === 'number' ? formatNumber(value, separator) : escapeFormula(value ?? '');
}

/** The text of a CSV file with one row per batch, to be written as UTF-8. */
export function exportSuppliesCsv(items: readonly SupplyInput[], languageTag: string): string {
  const separator = getDecimalSeparator(languageTag);
  const header = CSV_FIELDS.map((field) => COLUMN_LABELS[field]);
  const rows = items.map((item) => CSV_FIELDS.map((field) => formatCell(item, field, separator)));
  // Spreadsheets expect semicolons in locales that have a decimal comma.
  const delimiter = separator === ',' ? ';' : ',';
  return `${BYTE_ORDER_MARK}${unparse([header, ...rows], { delimiter })}\r\n`;
}
