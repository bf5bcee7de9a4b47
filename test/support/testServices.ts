import initSqlJs from 'sql.js';

import { createDatabase } from '@/database/database';
import { EMPTY_SNAPSHOT, readSnapshot, replaceSnapshot } from '@/database/snapshot';
import { createStore } from '@/redux/store';
import { loadRecords } from '@/redux/thunks/startupThunks';

import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createSqlJsConnection } from '../../dev/fakes/sqlJsConnection';
import { buildHousehold } from './builders';

export async function openConnection(fileBytes?) {
  const sqlJs = await initSqlJs();
  return createSqlJsConnection(new sqlJs.Database(fileBytes));
}

/** Fakes on a migrated database that holds `records` and, by default, 2 adults and 1 child. */
export async function createSeededServices(records = {}, overrides = {}) {
  const connection = await openConnection();
  const database = createDatabase(connection);
  const snapshot = { ...EMPTY_SNAPSHOT, household: buildHousehold(), ...records };
  await database.applyMigrations();
  await database.runTransaction((transaction) => replaceSnapshot(transaction, snapshot));
  return createFakeServices({ database: connection, ...overrides });
}

/** A store that has loaded the database of `services`, as after a launch. */
export async function launchStore(services) {
  const store = createStore(services);
  await store.dispatch(loadRecords());
  return store;
}

export function readStoredRecords(services) {
  return createDatabase(services.database).runTransaction(readSnapshot);
}

export function buildPreferences(overrides = {}) {
  return { ...EMPTY_SNAPSHOT.preferences, ...overrides };
}

/** Makes every INSERT and DELETE fail as on a full disk, until `services.database.clearFailure()`. */
export function failWrites(services) {
  services.database.failWhen((sql) => /^(insert|delete)/i.test(sql));
}
