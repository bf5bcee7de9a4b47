import type { Database } from 'sql.js';

import type { DatabaseConnection, SqlValue } from '@/services/database';

interface LoggedStatement {
  sql: string;
  params: SqlValue[];
}

type StatementPredicate = (sql: string, params: SqlValue[]) => boolean;

export interface SqlJsConnection extends DatabaseConnection {
  /** The database file. Throws inside a transaction, which sql.js would roll back. */
  exportBytes(): Uint8Array;
  isInTransaction(): boolean;
  /** Starts a new log and returns the array that later statements are appended to. */
  startStatementLog(): LoggedStatement[];
  /** Rejects every statement that matches `predicate`, until `clearFailure`. */
  failWhen(predicate: StatementPredicate, error?: Error): void;
  clearFailure(): void;
}

/** A `DatabaseConnection` on real SQLite, with the pragmas that the phone's connection sets. */
export function createSqlJsConnection(database: Database): SqlJsConnection {
  let isConfigured = false;
  let statementLog: LoggedStatement[] | null = null;
  let failure: { predicate: StatementPredicate; error: Error } | null = null;

  function runStatement(sql: string, params: SqlValue[]): SqlValue[][] {
    const statement = database.prepare(sql);
    try {
      statement.bind(params);
      const rows: SqlValue[][] = [];
      while (statement.step()) rows.push(statement.get());
      return rows;
    } finally {
      statement.free();
    }
  }

  // sql.js does not expose sqlite3_get_autocommit, but BEGIN fails only inside a transaction.
  function isInTransaction(): boolean {
    try {
      database.run('BEGIN');
    } catch {
      return true;
    }
    database.run('ROLLBACK');
    return false;
  }

  return {
    async executeQuery(sql, params) {
      statementLog?.push({ sql, params });
      if (failure?.predicate(sql, params)) throw failure.error;
      if (!isConfigured) {
        database.run('PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON');
        isConfigured = true;
      }
      return runStatement(sql, params);
    },
    exportBytes() {
      if (isInTransaction()) throw new Error('exportBytes was called inside a transaction');
      // export() reopens the database, which resets its pragmas.
      isConfigured = false;
      return database.export();
    },
    isInTransaction,
    startStatementLog() {
      statementLog = [];
      return statementLog;
    },
    failWhen(predicate, error = new Error('database or disk is full')) {
      failure = { predicate, error };
    },
    clearFailure() {
      failure = null;
    },
  };
}
