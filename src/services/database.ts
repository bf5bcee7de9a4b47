export type SqlValue = string | number | Uint8Array | null;

/** One SQLite connection, opened on first use. A failed open is attempted again by the next call. */
export interface DatabaseConnection {
  /** Runs one statement and returns its rows as arrays of column values. */
  executeQuery(sql: string, params: SqlValue[]): Promise<SqlValue[][]>;
}
