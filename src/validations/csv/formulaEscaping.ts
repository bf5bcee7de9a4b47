/**
 * Text that a spreadsheet could evaluate. Leading apostrophes match too, so that text which
 * already looks escaped gains one more apostrophe and `unescapeFormula` is an exact inverse.
 */
const FORMULA_START = /^'*(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

export function escapeFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_START.test(text) ? text.slice(1) : text;
}
