import type { DatabaseConnection } from '@/services/database';

/** Runs `work` between BEGIN and COMMIT, and rolls back when any of the three fails. */
export async function runSqlTransaction<Result>(
  connection: DatabaseConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  try {
    await connection.executeQuery('BEGIN', []);
    const result = await work();
    await connection.executeQuery('COMMIT', []);
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk. ROLLBACK then fails and must not mask `error`.
    await connection.executeQuery('ROLLBACK', []).catch(() => undefined);
    throw error;
  }
}
