import { defaultDatabaseDirectory, openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { DatabaseConnection, SqlValue } from '@/services/database';

import { excludeDirectoryFromBackup } from '../../../modules/backup-exclusion';

const DATABASE_NAME = 'tideover.db';

// Both are off by default. The journal mode stays at its default: a WAL file keeps deleted text.
const CONNECTION_PRAGMAS = 'PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;';

async function openDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  try {
    await database.execAsync(CONNECTION_PRAGMAS);
  } catch (error) {
    // expo-sqlite caches open connections by path, so a retry would receive this one again.
    await database.closeAsync().catch(() => undefined);
    throw error;
  }
  if (Platform.OS === 'ios') {
    // Runs at every launch. A failure, such as a full disk, must not make the data unreadable.
    await excludeDirectoryFromBackup(defaultDatabaseDirectory).catch(() => undefined);
  }
  return database;
}

async function executeStatement(
  database: SQLiteDatabase,
  sql: string,
  params: SqlValue[],
): Promise<SqlValue[][]> {
  const statement = await database.prepareAsync(sql);
  let rows: SqlValue[][];
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(params);
    // Steps to the last row, which completes a write that has a RETURNING clause.
    rows = await result.getAllAsync();
  } catch (error) {
    // After a failed step, finalizeAsync frees the statement and rejects too. Keep the first error.
    await statement.finalizeAsync().catch(() => undefined);
    throw error;
  }
  await statement.finalizeAsync();
  return rows;
}

export function createDatabaseConnection(): DatabaseConnection {
  let databasePromise: Promise<SQLiteDatabase> | null = null;

  function getDatabase(): Promise<SQLiteDatabase> {
    databasePromise ??= openDatabase().catch((error: unknown) => {
      databasePromise = null;
      throw error;
    });
    return databasePromise;
  }

  return {
    executeQuery: async (sql, params) => executeStatement(await getDatabase(), sql, params),
  };
}
