import { openConnection } from '../../test/support/testServices';
import { migrateDatabase, NewerDatabaseError } from './migrate';

const CREATE_TABLES = [
  'CREATE TABLE parent (id INTEGER PRIMARY KEY)',
  'CREATE TABLE child (parentId INTEGER REFERENCES parent(id) ON DELETE CASCADE)',
  'INSERT INTO parent VALUES (1)',
  'INSERT INTO child VALUES (1)',
].join('--> statement-breakpoint');

const REBUILD_PARENT = [
  'CREATE TABLE rebuilt (id INTEGER PRIMARY KEY, name TEXT)',
  'INSERT INTO rebuilt SELECT id, NULL FROM parent',
  'DROP TABLE parent',
  'ALTER TABLE rebuilt RENAME TO parent',
].join('--> statement-breakpoint');

async function openVersionOne() {
  const connection = await openConnection();
  await migrateDatabase(connection, [CREATE_TABLES]);
  return connection;
}

it('keeps child rows when a migration rebuilds their parent table', async () => {
  const connection = await openVersionOne();

  await migrateDatabase(connection, [CREATE_TABLES, REBUILD_PARENT]);

  expect(await connection.executeQuery('SELECT * FROM child', [])).toEqual([[1]]);
});

it('turns foreign keys on again', async () => {
  const connection = await openVersionOne();

  expect(await connection.executeQuery('PRAGMA foreign_keys', [])).toEqual([[1]]);
});

it('rolls back a migration that violates a foreign key', async () => {
  const connection = await openVersionOne();

  await expect(migrateDatabase(connection, [CREATE_TABLES, 'DELETE FROM parent'])).rejects.toThrow(
    'foreign keys',
  );

  expect(await connection.executeQuery('SELECT * FROM parent', [])).toEqual([[1]]);
});

it('refuses a database that is newer than the app', async () => {
  const connection = await openVersionOne();

  await expect(migrateDatabase(connection, [])).rejects.toThrow(NewerDatabaseError);
});
