import { parse } from 'papaparse';

import { MAX_CSV_BYTES, MAX_SUPPLY_ITEM_COUNT } from '@/domain/limits';

import { isBlank } from '../fields';

import { type CsvHeader, parseHeader } from './columns';
import type { CsvRefusal } from './csvResult';

const DELIMITERS = [',', ';', '\t', '|'];
/** Excel's delimiter hint. Excel hides this line, so it has no row number. */
const SEPARATOR_LINE = /^"?sep=.[^\n]*\n/i;
const HEADER_SEARCH_LENGTH = 20_000;

const REFUSAL_MESSAGES = {
  tooLarge: `This file is larger than ${MAX_CSV_BYTES / 1_000_000} MB. Split it into smaller files and import each one.`,
  notUtf8:
    'This file is not saved as CSV UTF-8. In your spreadsheet, choose Save As or Export, pick “CSV UTF-8”, then import the new file.',
  noHeader:
    'No column headings were found. Add a row above your supplies with at least “Name” and “Quantity”, each in its own column.',
  tooManyRows: `This file has more than ${MAX_SUPPLY_ITEM_COUNT.toLocaleString('en-US')} rows, which is the most supplies Tideover can hold. Remove some rows and try again.`,
};

export interface CsvRow {
  rowNumber: number;
  cells: string[];
  /** The nearest header above the row. A file can hold several tables. */
  header: CsvHeader;
}

interface CsvTable {
  kind: 'table';
  rows: CsvRow[];
}

function createRefusal(reason: keyof typeof REFUSAL_MESSAGES): CsvRefusal {
  return { kind: 'refused', reason, message: REFUSAL_MESSAGES[reason] };
}

function createQuoteRefusal(rowNumber: number): CsvRefusal {
  return {
    kind: 'refused',
    reason: 'unclosedQuote',
    message: `A cell in row ${rowNumber} starts with a quotation mark (") but does not end with one. Remove the mark or close it, then try again.`,
  };
}

function decodeUtf8(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** The delimiter that yields a header. Title rows and decimal commas mislead papaparse's guess. */
function findDelimiter(text: string): string | undefined {
  const sample = text.slice(0, HEADER_SEARCH_LENGTH);
  return DELIMITERS.find((delimiter) =>
    parse<string[]>(sample, { delimiter, newline: '\n' }).data.some(parseHeader),
  );
}

function splitRows(text: string, delimiter: string): CsvTable | CsvRefusal {
  const rows: CsvRow[] = [];
  let header: CsvHeader | null = null;
  let refusal: CsvRefusal | null = null;
  let rowNumber = 0;

  parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text first, which would delay a refusal.
    fastMode: false,
    step: ({ data: cells, errors }, parser) => {
      rowNumber += 1;
      if (!cells.every(isBlank)) {
        const nextHeader = parseHeader(cells);
        if (nextHeader) header = nextHeader;
        else if (header) rows.push({ rowNumber, cells, header });
      }
      if (errors.length > 0) refusal = createQuoteRefusal(rowNumber);
      if (rows.length > MAX_SUPPLY_ITEM_COUNT) refusal = createRefusal('tooManyRows');
      if (refusal) parser.abort();
    },
  });
  return refusal ?? { kind: 'table', rows };
}

/** The refusal for a file of `byteCount` bytes, which is known before the file is read. */
export function checkFileSize(byteCount: number): CsvRefusal | null {
  return byteCount > MAX_CSV_BYTES ? createRefusal('tooLarge') : null;
}

/** The non-empty rows below the header. */
export function readTable(bytes: Uint8Array): CsvTable | CsvRefusal {
  const sizeRefusal = checkFileSize(bytes.length);
  if (sizeRefusal) return sizeRefusal;
  const decoded = decodeUtf8(bytes);
  if (decoded === null) return createRefusal('notUtf8');

  const text = decoded.replace(/\r\n?/g, '\n').replace(SEPARATOR_LINE, '');
  const delimiter = findDelimiter(text);
  if (delimiter) return splitRows(text, delimiter);
  // UTF-16 without a byte-order mark is valid UTF-8 with a NUL beside each ASCII character.
  return createRefusal(text.includes('\0') ? 'notUtf8' : 'noHeader');
}
