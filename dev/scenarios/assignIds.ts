/** Numbers `rows` from 1, in order. */
export function assignIds<Row>(rows: Row[]): (Row & { id: number })[] {
  return rows.map((row, index) => ({ ...row, id: index + 1 }));
}
