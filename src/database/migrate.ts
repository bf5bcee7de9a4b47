import type { DatabaseConnection } from '@/services/database';

import generatedMigrations from './migrations/migrations';
import { runSqlTransaction } from './sqlTransaction';

/** The SQL of each migration. `PRAGMA user_version` is the number of migrations applied. */
const MIGRATIONS: string[] = Object.values(generatedMigrations.migrations);

export class NewerDatabaseError extends Error {
  constructor(version: number, maxVersion: number) {
    super(`Unsupported user_version ${version}; expected <= ${maxVersion}`);
    this.name = 'NewerDatabaseError';
  }
}

export async function migrateDatabase(
  connection: DatabaseConnection,
  migrations = MIGRATIONS,
): Promise<void> {
  const [versionRow] = await connection.executeQuery('PRAGMA user_version', []);
  const version = Number(versionRow?.[0]);
  if (version > migrations.length) throw new NewerDatabaseError(version, migrations.length);
  if (version === migrations.length) return;

  const statements = migrations
    .slice(version)
    .flatMap((sql) => sql.split('--> statement-breakpoint'));

  // With foreign keys on, rebuilding a parent table would delete its child rows.
  await connection.executeQuery('PRAGMA foreign_keys = OFF', []);
  try {
    await runSqlTransaction(connection, async () => {
      for (const statement of statements) await connection.executeQuery(statement, []);
      const violations = await connection.executeQuery('PRAGMA foreign_key_check', []);
      if (violations.length > 0) {
        throw new Error(
          `Migration from user_version ${version} violates ${violations.length} foreign keys`,
        );
      }
      await connection.executeQuery(`PRAGMA user_version = ${migrations.length}`, []);
    });
  } finally {
    await connection.executeQuery('PRAGMA foreign_keys = ON', []);
  }
}
