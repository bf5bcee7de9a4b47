import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { DatabaseConnection } from '@/services/database';
import { createSerialQueue } from '@/services/serialQueue';

import { migrateDatabase } from './migrate';
import { runSqlTransaction } from './sqlTransaction';

export type Transaction = Pick<SqliteRemoteDatabase, 'select' | 'insert' | 'delete'>;

export interface Database {
  applyMigrations(): Promise<void>;
  /** `onCommit` runs after COMMIT and before the next transaction begins. */
  runTransaction<Result>(
    work: (transaction: Transaction) => Promise<Result>,
    onCommit?: () => void,
  ): Promise<Result>;
  /** Rebuilds the file without its free pages. */
  compactFile(): Promise<void>;
}

export function createDatabase(connection: DatabaseConnection): Database {
  const orm = drizzle(async (sql, params) => ({
    rows: await connection.executeQuery(sql, params),
  }));

  // There is one connection, so whole transactions run one after another.
  const enqueueTask = createSerialQueue();

  return {
    applyMigrations: () => enqueueTask(() => migrateDatabase(connection)),
    runTransaction: (work, onCommit) =>
      enqueueTask(async () => {
        const result = await runSqlTransaction(connection, () => work(orm));
        onCommit?.();
        return result;
      }),
    compactFile: () =>
      enqueueTask(async () => {
        await connection.executeQuery('VACUUM', []);
      }),
  };
}
