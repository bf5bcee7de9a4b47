import { normalizeForSearch } from '@/domain/text';
import type { SupplyInput } from '@/types/supplies';

export type CsvField = keyof SupplyInput;

/** The exported headers, in column order. */
export const COLUMN_LABELS: Readonly<Record<CsvField, string>> = {
  name: 'Name',
  category: 'Category',
  quantity: 'Quantity',
  unit: 'Unit',
  litersPerUnit: 'Liters per unit',
  kcalPerUnit: 'Calories per unit',
  expiresOn: 'Expiry date',
  targetQty: 'Target',
  dailyUse: 'Daily use',
  storageLocation: 'Location',
  note: 'Note',
};

export const CSV_FIELDS = Object.keys(COLUMN_LABELS) as CsvField[];

/** In order of preference: "Description" is the name only when no earlier synonym is present. */
const HEADER_SYNONYMS: Record<CsvField, string> = {
  name: 'item name, product name, supply name, product, item, supply, items, supplies, description',
  category: 'categories, type, group, kind',
  quantity: 'qty, quantity on hand, qty on hand, on hand, in stock, stock, count, amount, how many',
  unit: 'units, unit of measure, uom, measure, packaging',
  litersPerUnit:
    'litres per unit, liters each, litres each, liters/unit, litres/unit, l/unit, ' +
    'liters per item, litres per item, liters per bottle, litres per bottle',
  kcalPerUnit:
    'kcal per unit, calories each, kcal each, calories/unit, kcal/unit, ' +
    'calories per item, kcal per item, calories, kcal',
  expiresOn:
    'expiry, expires, expires on, expiration, expiration date, exp, exp date, use by, ' +
    'use by date, best before, best before date, best by, best by date, bbd, bbe, ' +
    'best before end, date of expiry, expiry/best before, best before/expiry',
  targetQty: 'target qty, target quantity, goal',
  dailyUse: 'daily usage, use per day, used per day, per day',
  storageLocation: 'storage location, storage, stored in, where, place, shelf',
  note: 'notes, comment, comments, remarks, details, description',
};

/** A remark in a header that does not change its meaning: "(optional)" or "(DD/MM/YYYY)". */
const HEADER_HINT = /\((optional|required|[dmy]{1,4}([./-][dmy]{1,4}){1,2})\)/;

const NUMBER_CELL = /^\s*\d[\d.,\s]*$/;

/** Ignores case, accents, spaces and punctuation, so "Best-before:" equals "bestBefore". */
export function normalizeLabel(label: string): string {
  return normalizeForSearch(label)
    .replace(HEADER_HINT, '')
    .replace(/[\s_.,:*/&()'"?-]/g, '');
}

function listAcceptedHeaders(field: CsvField): string[] {
  return [COLUMN_LABELS[field], ...HEADER_SYNONYMS[field].split(', ')].map(normalizeLabel);
}

const ACCEPTED_HEADERS = CSV_FIELDS.map((field) => ({ field, labels: listAcceptedHeaders(field) }));
const QUANTITY_HEADERS = new Set(listAcceptedHeaders('quantity'));

export interface CsvHeader {
  cells: string[];
  columnIndexes: ReadonlyMap<CsvField, number>;
  usedIndexes: ReadonlySet<number>;
}

/** Null unless `cells` has both a name header and a quantity header. */
export function parseHeader(cells: string[]): CsvHeader | null {
  // A row with a number is data, even a supply named "Stock" with the unit "items".
  if (cells.some((cell) => NUMBER_CELL.test(cell))) return null;
  const normalizedCells = cells.map(normalizeLabel);
  if (!normalizedCells.some((cell) => QUANTITY_HEADERS.has(cell))) return null;

  const columnIndexes = new Map<CsvField, number>();
  const usedIndexes = new Set<number>();
  for (const { field, labels } of ACCEPTED_HEADERS) {
    const columnIndex = labels
      .map((label) => normalizedCells.indexOf(label))
      .find((index) => index !== -1 && !usedIndexes.has(index));
    if (columnIndex !== undefined) {
      columnIndexes.set(field, columnIndex);
      usedIndexes.add(columnIndex);
    }
  }
  return columnIndexes.has('name') ? { cells, columnIndexes, usedIndexes } : null;
}

/** The header of `field` as written in the file, or its exported label when it has no column. */
export function getColumnName(header: CsvHeader, field: CsvField): string {
  return header.cells[header.columnIndexes.get(field) ?? -1]?.trim() ?? COLUMN_LABELS[field];
}
