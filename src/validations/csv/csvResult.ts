import type { DateReading } from '@/domain/input/parseDate';
import type { DecimalReading } from '@/domain/input/parseDecimal';
import type { SupplyFields } from '@/types/supplies';

export interface CsvRefusal {
  kind: 'refused';
  reason: 'tooLarge' | 'notUtf8' | 'noHeader' | 'unclosedQuote' | 'tooManyRows';
  /** User-facing text that names the cause and the fix. */
  message: string;
}

export interface AmbiguousCell<Reading> {
  /** The cell as written, such as "03/04/2027". */
  example: string;
  rowNumber: number;
  /** What `example` means under each convention. */
  choices: Reading[];
}

/** To answer, read the file again with the chosen `convention` as the option named by `option`. */
export type CsvQuestion =
  | ({ kind: 'question'; option: 'dateOrder' } & AmbiguousCell<DateReading>)
  | ({ kind: 'question'; option: 'decimalSeparator' } & AmbiguousCell<DecimalReading>);

export interface CsvProblem {
  /** As a spreadsheet numbers it: from 1, counting title rows and empty rows. */
  rowNumber: number;
  /** The header as written in the file. Null when the problem concerns the whole row. */
  columnName: string | null;
  message: string;
}

export interface CsvPreview {
  kind: 'preview';
  /** One for each row without a problem. */
  items: SupplyFields[];
  problems: CsvProblem[];
  /** The columns that hold values but match no supply field. */
  ignoredColumns: string[];
  /** The rows that were left out because they are labeled as totals. */
  totalRowNumbers: number[];
}

export type CsvReadResult = CsvRefusal | CsvQuestion | CsvPreview;
