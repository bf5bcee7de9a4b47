import { normalizeUnit } from '@/domain/units';
import type { SupplyCategory, SupplyFields, SupplyInput } from '@/types/supplies';

import { isBlank } from '../fields';
import type { createSupplyFormSchema } from '../supply';

import { matchCatalogCategory, matchCatalogEntry } from './catalogLookup';
import { findCategory } from './categorySynonyms';
import { getRowText, hasOwnSize, hasShiftedCells, type RowText } from './cells';
import { type CsvField, getColumnName } from './columns';
import type { CsvProblem } from './csvResult';
import type { CsvRow } from './readTable';

const CATEGORY_MESSAGE = 'Enter one of Water, Food, Medical, Light, Hygiene or Other.';
const UNIT_CONFLICT_MESSAGE = 'The quantity names a different unit. Keep only one of the two.';
const SERIAL_DATE_MESSAGE =
  'This date was saved as a plain number. Format the column as dates, then save the file again.';
const SHIFTED_CELLS_MESSAGE =
  'This row has more cells than there are headings. If a value has a comma in it, put it in quotation marks.';
/** A spreadsheet's day count. It is not converted, because it can count from 1900 or 1904. */
const SERIAL_DATE = /^\d{5}([.,]\d+)?$/;

/** Null when the user has to choose: the label is unknown, or "other" would discard a factor. */
function resolveCategory(text: RowText): SupplyCategory | null {
  const category =
    findCategory(text.category) ?? matchCatalogCategory(text.name) ?? findCategory(text.name);
  if (category) return category;
  return [text.category, text.litersPerUnit, text.kcalPerUnit].every(isBlank) ? 'other' : null;
}

function hasUnitConflict({ unit, quantityUnit }: RowText): boolean {
  if (quantityUnit === '') return false;
  return normalizeUnit(quantityUnit).toLowerCase() !== normalizeUnit(unit).toLowerCase();
}

/**
 * The catalog's factors apply to its own unit size only. A blank cell in a factor column stays
 * blank, so that an export round-trips unchanged.
 */
function completeFields(input: SupplyInput, row: CsvRow): SupplyFields {
  const entry = matchCatalogEntry(input);
  const canUseCatalog = entry !== null && !hasOwnSize(row);
  const getFactor = (field: 'litersPerUnit' | 'kcalPerUnit'): number | null =>
    input[field] ?? (canUseCatalog && !row.header.columnIndexes.has(field) ? entry[field] : null);
  return {
    ...input,
    litersPerUnit: getFactor('litersPerUnit'),
    kcalPerUnit: getFactor('kcalPerUnit'),
    catalogKey: entry?.key ?? null,
    hasCustomTarget: input.targetQty !== null,
    fromPack: false,
  };
}

export function readSupplyRow(
  row: CsvRow,
  schema: ReturnType<typeof createSupplyFormSchema>,
): { item: SupplyFields } | { problems: CsvProblem[] } {
  const { rowNumber, header } = row;
  if (hasShiftedCells(row)) {
    return { problems: [{ rowNumber, columnName: null, message: SHIFTED_CELLS_MESSAGE }] };
  }

  const text = getRowText(row);
  const category = resolveCategory(text);
  const result = schema.safeParse({ ...text, category: category ?? 'other' });
  const problems: CsvProblem[] = [];
  const addProblem = (field: CsvField, message: string): void => {
    problems.push({ rowNumber, columnName: getColumnName(header, field), message });
  };
  if (category === null) addProblem('category', CATEGORY_MESSAGE);
  if (hasUnitConflict(text)) addProblem('unit', UNIT_CONFLICT_MESSAGE);
  for (const issue of result.error?.issues ?? []) {
    const field = issue.path[0] as CsvField;
    const isSerialDate = field === 'expiresOn' && SERIAL_DATE.test(text.expiresOn);
    addProblem(field, isSerialDate ? SERIAL_DATE_MESSAGE : issue.message);
  }

  return result.success && problems.length === 0
    ? { item: completeFields(result.data, row) }
    : { problems };
}
