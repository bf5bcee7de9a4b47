import { listDateReadings } from '@/domain/input/parseDate';
import { listDecimalReadings } from '@/domain/input/parseDecimal';

import type { InputConventions } from '../supply';

import { getRowText } from './cells';
import type { AmbiguousCell, CsvQuestion } from './csvResult';
import type { CsvRow } from './readTable';

const NUMBER_FIELDS = [
  'quantity',
  'litersPerUnit',
  'kcalPerUnit',
  'targetQty',
  'dailyUse',
] as const;
/** An ISO date reads the same in every file, so it says nothing about the other dates. */
const STARTS_WITH_YEAR = /^\d{4}/;

interface Reading {
  convention: string;
  value: string | number;
}

interface Inference<Choice extends Reading> {
  convention?: Choice['convention'];
  unresolvedCell?: AmbiguousCell<Choice>;
}

/** Resolves the ambiguous cells when exactly one convention fits every readable cell. */
function inferConvention<Choice extends Reading>(
  cells: Omit<AmbiguousCell<Choice>, 'choices'>[],
  listReadings: (text: string) => Choice[],
): Inference<Choice> {
  let ambiguousCell: AmbiguousCell<Choice> | undefined;
  let candidates: Choice['convention'][] | undefined;
  for (const cell of cells) {
    const choices = listReadings(cell.example);
    if (choices.length === 0) continue;
    const conventions = choices.map((choice) => choice.convention);
    candidates = (candidates ?? conventions).filter((candidate) => conventions.includes(candidate));
    if (choices.some((choice) => choice.value !== choices[0]?.value)) {
      ambiguousCell ??= { ...cell, choices };
    }
  }
  return candidates?.length === 1
    ? { convention: candidates[0] }
    : { unresolvedCell: ambiguousCell };
}

/** Completes `answers` from the file's own cells. The phone's locale is no evidence about a file. */
export function inferConventions(
  rows: CsvRow[],
  languageTag: string,
  answers: InputConventions,
): CsvQuestion | ({ kind: 'conventions' } & InputConventions) {
  const dateCells = [];
  const numberCells = [];
  for (const row of rows) {
    const { rowNumber } = row;
    const text = getRowText(row);
    if (text.expiresOn !== '' && !STARTS_WITH_YEAR.test(text.expiresOn)) {
      dateCells.push({ rowNumber, example: text.expiresOn });
    }
    for (const field of NUMBER_FIELDS) {
      if (text[field] !== '') numberCells.push({ rowNumber, example: text[field] });
    }
  }

  const dates = inferConvention(dateCells, (text) => listDateReadings(text, languageTag));
  if (!answers.dateOrder && dates.unresolvedCell) {
    return { kind: 'question', option: 'dateOrder', ...dates.unresolvedCell };
  }
  const numbers = inferConvention(numberCells, listDecimalReadings);
  if (!answers.decimalSeparator && numbers.unresolvedCell) {
    return { kind: 'question', option: 'decimalSeparator', ...numbers.unresolvedCell };
  }
  return {
    kind: 'conventions',
    dateOrder: answers.dateOrder ?? dates.convention,
    decimalSeparator: answers.decimalSeparator ?? numbers.convention,
  };
}
