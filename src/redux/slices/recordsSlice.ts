import { createSlice, original, type PayloadAction } from '@reduxjs/toolkit';

import { EMPTY_SNAPSHOT } from '@/database/snapshot';
import type { Identified } from '@/types/primitives';
import type { ListTableName, SingletonTableName, Snapshot } from '@/types/snapshot';

function mergeRows(rows: Identified[], savedRows: Identified[]): Identified[] {
  const unmergedRows = new Map(savedRows.map((row) => [row.id, row]));
  const mergedRows = rows.map((row) => {
    const savedRow = unmergedRows.get(row.id);
    if (!savedRow) return row;
    unmergedRows.delete(row.id);
    return savedRow;
  });
  if (unmergedRows.size === 0) return mergedRows;
  return [...mergedRows, ...unmergedRows.values()].sort((first, second) => first.id - second.id);
}

/**
 * The committed content of the database. Only `commitChanges` and `loadRecords` dispatch these
 * actions. The reducers read `original(state)` to avoid one Immer proxy per row.
 */
export const recordsSlice = createSlice({
  name: 'records',
  initialState: EMPTY_SNAPSHOT,
  reducers: {
    snapshotLoaded: (_state, action: PayloadAction<Snapshot>) => action.payload,

    rowsSaved(state, action: PayloadAction<{ table: ListTableName; rows: Identified[] }>) {
      const { table, rows } = action.payload;
      const records = original(state) as Snapshot;
      return { ...records, [table]: mergeRows(records[table], rows) };
    },

    rowsDeleted(state, action: PayloadAction<{ table: ListTableName; ids: readonly number[] }>) {
      const { table, ids } = action.payload;
      const records = original(state) as Snapshot;
      const deletedIds = new Set(ids);
      return { ...records, [table]: records[table].filter((row) => !deletedIds.has(row.id)) };
    },

    singletonSaved(
      state,
      action: PayloadAction<{ table: SingletonTableName; row: Identified | null }>,
    ) {
      return { ...(original(state) as Snapshot), [action.payload.table]: action.payload.row };
    },
  },
});

export const { snapshotLoaded, rowsSaved, rowsDeleted, singletonSaved } = recordsSlice.actions;
