import { findKnownUnit } from '@/domain/units';

import { isBlank } from '../fields';

import type { CsvField } from './columns';
import { unescapeFormula } from './formulaEscaping';
import type { CsvRow } from './readTable';

/** What people write in a number or date column instead of leaving it empty. */
const PLACEHOLDER = /^([-–—]+|n\/?a|none|null|never|no expiry)$/i;
const TOTAL_LABEL = /^((grand |sub-?)?totals?|sum):?$/i;
const HAS_LETTER = /[a-z]/i;
const DIGITS_ONLY = /^\d+$/;
const SIZE_HEADER = /size|volume|weight|capacity|lit(er|re)|calorie|kcal|\b(ml|l|g|kg|oz|lbs?)\b/i;
const SIZE_TEXT = /\d\s*(ml|cl|l|lit(er|re)s?|gal(lons?)?|(fl\.? ?)?oz|g|grams?|kg|lbs?|k?cal)\b/i;

/** The text of each field, in the form that the supply form schema takes. */
export interface RowText extends Record<CsvField, string> {
  /** The "cans" of a quantity written as "6 cans". Empty for a plain number. */
  quantityUnit: string;
}

function getCell({ cells, header }: CsvRow, field: CsvField): string {
  return unescapeFormula(cells[header.columnIndexes.get(field) ?? -1] ?? '');
}

function getValueCell(row: CsvRow, field: CsvField): string {
  const text = getCell(row, field).trim();
  return PLACEHOLDER.test(text) ? '' : text;
}

/** Splits "6 cans", "1,5kg" or "6 sachets". Text such as "2 x 500 mL" or "12abc" stays whole. */
function splitQuantity(text: string): Pick<RowText, 'quantity' | 'quantityUnit'> {
  const unitIndex = text.search(/[a-z]/i);
  const quantity = text.slice(0, unitIndex);
  const unit = text.slice(unitIndex);
  const isSeparateWord = /\s$/.test(quantity) && /^[a-z]{3,}$/i.test(unit);
  return unitIndex > 0 && (isSeparateWord || findKnownUnit(unit) !== null)
    ? { quantity: quantity.trim(), quantityUnit: unit }
    : { quantity: text, quantityUnit: '' };
}

export function getRowText(row: CsvRow): RowText {
  const { quantity, quantityUnit } = splitQuantity(getValueCell(row, 'quantity'));
  return {
    name: getCell(row, 'name'),
    category: getCell(row, 'category'),
    quantity,
    quantityUnit,
    unit: getCell(row, 'unit').trim() || quantityUnit,
    litersPerUnit: getValueCell(row, 'litersPerUnit').replace(/l$/i, ''),
    kcalPerUnit: getValueCell(row, 'kcalPerUnit').replace(/kcal$/i, ''),
    expiresOn: getValueCell(row, 'expiresOn'),
    targetQty: getValueCell(row, 'targetQty'),
    dailyUse: getValueCell(row, 'dailyUse'),
    storageLocation: getCell(row, 'storageLocation'),
    note: getCell(row, 'note'),
  };
}

/** A supply can be named "Total", so a row with its own category or unit is not a total. */
export function isTotalRow(row: CsvRow): boolean {
  const label = row.cells.find((cell) => HAS_LETTER.test(cell)) ?? '';
  return (
    TOTAL_LABEL.test(label.trim()) &&
    (['name', 'category', 'unit'] as const)
      .map((field) => getCell(row, field))
      .every((cell) => isBlank(cell) || cell === label)
  );
}

/** True when an unquoted delimiter has probably moved the row's values into other columns. */
export function hasShiftedCells({ cells, header }: CsvRow): boolean {
  const extraCells = cells.slice(header.cells.length);
  if (extraCells.length === 0) return false;
  // "Rice,1,5,kg," overflows by an empty cell only, but its quantity was split in two.
  const quantityIndex = header.columnIndexes.get('quantity') ?? 0;
  const isQuantitySplit = cells
    .slice(quantityIndex, quantityIndex + 2)
    .every((cell) => DIGITS_ONLY.test(cell));
  return isQuantitySplit || !extraCells.every(isBlank);
}

/** True when the note or an ignored column gives the size of a unit, such as "500 mL". */
export function hasOwnSize(row: CsvRow): boolean {
  const { cells, header } = row;
  const hasSizeCell = cells.some(
    (cell, index) =>
      !header.usedIndexes.has(index) &&
      !isBlank(cell) &&
      (SIZE_TEXT.test(cell) || SIZE_HEADER.test(header.cells[index] ?? '')),
  );
  return hasSizeCell || SIZE_TEXT.test(getCell(row, 'note'));
}

export function listIgnoredColumns(rows: CsvRow[]): string[] {
  const columnNames = new Set<string>();
  for (const { cells, header } of rows) {
    cells.slice(0, header.cells.length).forEach((cell, index) => {
      if (!header.usedIndexes.has(index) && !isBlank(cell)) {
        columnNames.add(header.cells[index]?.trim() || `Column ${index + 1}`);
      }
    });
  }
  return [...columnNames];
}
