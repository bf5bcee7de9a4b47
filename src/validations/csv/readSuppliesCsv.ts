import { createSupplyFormSchema, type InputConventions } from '../supply';

import { hasShiftedCells, isTotalRow, listIgnoredColumns } from './cells';
import type { CsvReadResult } from './csvResult';
import { inferConventions } from './inferConventions';
import { readSupplyRow } from './readSupplyRow';
import { readTable } from './readTable';

export interface CsvReadOptions extends InputConventions {
  languageTag: string;
}

/** Reads a CSV file into a refusal, a question for the user, or a preview of what it would add. */
export function readSuppliesCsv(
  bytes: Uint8Array,
  { languageTag, ...answers }: CsvReadOptions,
): CsvReadResult {
  const table = readTable(bytes);
  if (table.kind === 'refused') return table;

  const supplyRows = table.rows.filter((row) => !isTotalRow(row));
  const alignedRows = supplyRows.filter((row) => !hasShiftedCells(row));
  const conventions = inferConventions(alignedRows, languageTag, answers);
  if (conventions.kind === 'question') return conventions;

  const schema = createSupplyFormSchema(languageTag, conventions);
  const results = supplyRows.map((row) => readSupplyRow(row, schema));
  return {
    kind: 'preview',
    items: results.flatMap((result) => ('item' in result ? [result.item] : [])),
    problems: results.flatMap((result) => ('problems' in result ? result.problems : [])),
    ignoredColumns: listIgnoredColumns(alignedRows),
    totalRowNumbers: table.rows.filter(isTotalRow).map((row) => row.rowNumber),
  };
}
