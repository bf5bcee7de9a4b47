import type { SqlJsStatic } from 'sql.js';

import { createDatabase } from '@/database/database';
import { replaceSnapshot } from '@/database/snapshot';
import type { Snapshot } from '@/types/snapshot';

import { createSqlJsConnection } from '../fakes/sqlJsConnection';
import { buildEmptySnapshot } from './emptySnapshot';
import { buildFamilySnapshot, buildOutageSnapshot } from './familySnapshot';
import { buildLargeSnapshot } from './largeSnapshot';
import { buildLongNamesSnapshot } from './longNamesSnapshot';
import { SCENARIO_NAMES } from './scenarioNames';

const FUTURE_SCHEMA_VERSION = 9999;

async function exportSnapshot(sqlJs: SqlJsStatic, snapshot: Snapshot): Promise<Uint8Array> {
  const connection = createSqlJsConnection(new sqlJs.Database());
  const database = createDatabase(connection);
  await database.applyMigrations();
  await database.runTransaction((transaction) => replaceSnapshot(transaction, snapshot));
  return connection.exportBytes();
}

/** The SQLite file of the scenario `name`, with dates relative to `now`. */
export async function buildScenarioDatabase(
  sqlJs: SqlJsStatic,
  name: string,
  now: Date,
): Promise<Uint8Array> {
  switch (SCENARIO_NAMES.find((scenarioName) => scenarioName === name)) {
    case 'fresh':
      return new Uint8Array();
    case 'empty':
      return exportSnapshot(sqlJs, buildEmptySnapshot(now));
    case 'family':
      return exportSnapshot(sqlJs, buildFamilySnapshot(now));
    case 'outage':
      return exportSnapshot(sqlJs, buildOutageSnapshot(now));
    case 'longNames':
      return exportSnapshot(sqlJs, buildLongNamesSnapshot(now));
    case 'large':
      return exportSnapshot(sqlJs, buildLargeSnapshot(now));
    case 'corruptDatabase':
      return new Uint8Array(4096).fill(0xff);
    case 'newerDatabase':
      return new sqlJs.Database().run(`PRAGMA user_version = ${FUTURE_SCHEMA_VERSION}`).export();
    case undefined:
      throw new Error(`Unknown scenario "${name}"; expected one of ${SCENARIO_NAMES.join(', ')}`);
  }
}
