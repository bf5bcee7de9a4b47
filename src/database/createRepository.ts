import { getTableColumns, inArray, sql } from 'drizzle-orm';
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core';

import type { Draft, Identified } from '@/types/primitives';

import type { Transaction } from './database';

/** Keeps a statement under SQLite's limit of 32,766 bound parameters. */
const ROWS_PER_STATEMENT = 250;

export interface Repository<Row extends Identified> {
  /** Returns every row, ordered by id. */
  listRows(transaction: Transaction): Promise<Row[]>;
  /** Inserts or updates by id, and returns the rows as stored, ordered by id. */
  saveRows(transaction: Transaction, drafts: readonly Draft<Row>[]): Promise<Row[]>;
  deleteRows(transaction: Transaction, ids: readonly number[]): Promise<void>;
  deleteAllRows(transaction: Transaction): Promise<void>;
}

function splitIntoChunks<Item>(items: readonly Item[]): Item[][] {
  const chunks: Item[][] = [];
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    chunks.push(items.slice(start, start + ROWS_PER_STATEMENT));
  }
  return chunks;
}

export function createRepository<Row extends Identified>(
  table: SQLiteTable & { id: SQLiteColumn; $inferSelect: Row },
): Repository<Row> {
  const untypedTable: SQLiteTable = table;
  const insertedValues = Object.fromEntries(
    Object.entries(getTableColumns(untypedTable))
      .filter(([key]) => key !== 'id')
      .map(([key, column]) => [key, sql`excluded.${sql.identifier(column.name)}`]),
  );

  return {
    async listRows(transaction) {
      return (await transaction.select().from(untypedTable).orderBy(table.id)) as Row[];
    },

    async saveRows(transaction, drafts) {
      const savedRows: Row[] = [];
      for (const chunk of splitIntoChunks(drafts)) {
        const rows = await transaction
          .insert(untypedTable)
          .values(chunk)
          .onConflictDoUpdate({ target: table.id, set: insertedValues })
          .returning();
        savedRows.push(...(rows as Row[]));
      }
      return savedRows.sort((first, second) => first.id - second.id);
    },

    async deleteRows(transaction, ids) {
      for (const chunk of splitIntoChunks(ids)) {
        await transaction.delete(untypedTable).where(inArray(table.id, chunk));
      }
    },

    async deleteAllRows(transaction) {
      await transaction.delete(untypedTable);
    },
  };
}
