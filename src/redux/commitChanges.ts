import type { UnknownAction } from '@reduxjs/toolkit';

import type { Repository } from '@/database/createRepository';
import type { Transaction } from '@/database/database';
import { repositories } from '@/database/repositories';
import { readSnapshot, replaceSnapshot } from '@/database/snapshot';
import { toCalendarDate } from '@/domain/calendar';
import type { CalendarDate, Draft, Identified, Timestamp } from '@/types/primitives';
import {
  SINGLETON_ID,
  type ListRows,
  type ListTableName,
  type RowOf,
  type SingletonTableName,
  type Snapshot,
  type TableName,
} from '@/types/snapshot';

import { rowsDeleted, rowsSaved, singletonSaved, snapshotLoaded } from './slices/recordsSlice';
import type { AsyncThunk } from './store';

/** The writes of one transaction. Each reaches the store only after the commit. */
export interface UnitOfWork {
  /** The committed records at the start of the transaction. */
  records: Snapshot;
  now: Timestamp;
  today: CalendarDate;
  /** For the vault table, which the store does not hold. */
  transaction: Transaction;
  saveRow<Name extends ListTableName>(
    table: Name,
    draft: Draft<ListRows[Name]>,
  ): Promise<ListRows[Name]>;
  saveRows<Name extends ListTableName>(
    table: Name,
    drafts: readonly Draft<ListRows[Name]>[],
  ): Promise<ListRows[Name][]>;
  deleteRows(table: ListTableName, ids: readonly number[]): Promise<void>;
  saveSingleton<Name extends SingletonTableName>(
    table: Name,
    row: Omit<RowOf<Name>, 'id'>,
  ): Promise<void>;
  deleteSingleton(table: 'queuedDigest'): Promise<void>;
  replaceSnapshot(snapshot: Snapshot): Promise<void>;
}

function getRepository<Row extends Identified>(table: TableName): Repository<Row> {
  return repositories[table] as Repository<Identified> as Repository<Row>;
}

function createUnitOfWork(
  transaction: Transaction,
  records: Snapshot,
  now: Date,
  stageAction: (action: UnknownAction) => void,
): UnitOfWork {
  const saveRows: UnitOfWork['saveRows'] = async (table, drafts) => {
    const rows = await getRepository<ListRows[typeof table]>(table).saveRows(transaction, drafts);
    if (rows.length > 0) stageAction(rowsSaved({ table, rows }));
    return rows;
  };

  return {
    records,
    now: now.toISOString(),
    today: toCalendarDate(now),
    transaction,
    saveRows,

    async saveRow(table, draft) {
      const [row] = await saveRows(table, [draft]);
      if (!row) throw new Error(`Saving to ${table} returned no row`);
      return row;
    },

    async deleteRows(table, ids) {
      await getRepository(table).deleteRows(transaction, ids);
      if (ids.length > 0) stageAction(rowsDeleted({ table, ids }));
    },

    async saveSingleton(table, fields) {
      const [row = null] = await getRepository(table).saveRows(transaction, [
        { ...fields, id: SINGLETON_ID },
      ]);
      stageAction(singletonSaved({ table, row }));
    },

    async deleteSingleton(table) {
      await getRepository(table).deleteAllRows(transaction);
      stageAction(singletonSaved({ table, row: null }));
    },

    async replaceSnapshot(snapshot) {
      await replaceSnapshot(transaction, snapshot);
      stageAction(snapshotLoaded(await readSnapshot(transaction)));
    },
  };
}

/**
 * Runs `work` in one transaction and then applies its writes to the store. When anything fails,
 * the promise rejects and neither the database nor the store changes.
 */
export function commitChanges<Result>(
  work: (unit: UnitOfWork) => Promise<Result>,
): AsyncThunk<Result> {
  return (dispatch, getState, { database, services }) => {
    const stagedActions: UnknownAction[] = [];
    return database.runTransaction(
      (transaction) =>
        work(
          createUnitOfWork(transaction, getState().records, services.clock.getNow(), (action) =>
            stagedActions.push(action),
          ),
        ),
      () => stagedActions.forEach((action) => dispatch(action)),
    );
  };
}
