interface Sortable {
  id: number;
  sort: number;
}

export type MoveDirection = 'up' | 'down';

export function orderBySort<Row extends Sortable>(rows: readonly Row[]): Row[] {
  return [...rows].sort((first, second) => first.sort - second.sort || first.id - second.id);
}

export function getNextSort(rows: readonly Sortable[]): number {
  return rows.reduce((nextSort, row) => Math.max(nextSort, row.sort + 1), 0);
}

/** Moves the row with `id` by one position and returns the rows whose `sort` changes. */
export function moveRow<Row extends Sortable>(
  rows: readonly Row[],
  id: number,
  direction: MoveDirection,
): Row[] {
  const orderedRows = orderBySort(rows);
  const fromIndex = orderedRows.findIndex((row) => row.id === id);
  const toIndex = fromIndex + (direction === 'up' ? -1 : 1);
  if (fromIndex < 0 || toIndex < 0 || toIndex >= orderedRows.length) return [];

  orderedRows.splice(toIndex, 0, ...orderedRows.splice(fromIndex, 1));
  return orderedRows.flatMap((row, sort) => (row.sort === sort ? [] : [{ ...row, sort }]));
}
