import type { SqlJsStatic } from 'sql.js';
import initSqlJs from 'sql.js/dist/sql-wasm-browser.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';

import { createSqlJsConnection, type SqlJsConnection } from '../fakes/sqlJsConnection';
import { readStoredBytes, writeStoredBytes } from './browserStorage';

const DURABLE_STATEMENT = /^\s*(commit|vacuum)\b/i;

export function loadSqlJs(): Promise<SqlJsStatic> {
  return initSqlJs({ locateFile: () => wasmUrl });
}

/** Opens the stored database. A COMMIT resolves only after the database is stored again. */
export async function openBrowserDatabase(sqlJs: SqlJsStatic): Promise<SqlJsConnection> {
  const connection = createSqlJsConnection(new sqlJs.Database(await readStoredBytes('/database')));
  return {
    ...connection,
    async executeQuery(sql, params) {
      const rows = await connection.executeQuery(sql, params);
      if (DURABLE_STATEMENT.test(sql)) {
        await writeStoredBytes('/database', connection.exportBytes());
      }
      return rows;
    },
  };
}
