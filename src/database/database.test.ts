import { buildContact, buildSupplyItem } from '../../test/support/builders';
import { createSeededServices } from '../../test/support/testServices';
import { createDatabase } from './database';
import { repositories } from './repositories';

async function openDatabase() {
  const { database: connection } = await createSeededServices();
  return { connection, database: createDatabase(connection) };
}

function saveContacts(database, contacts) {
  return database.runTransaction((transaction) =>
    repositories.contacts.saveRows(transaction, contacts),
  );
}

it('keeps a transaction when an overlapping one fails', async () => {
  const { database } = await openDatabase();
  const contact = buildContact();

  await Promise.allSettled([
    saveContacts(database, [contact]),
    saveContacts(database, [buildContact({ name: null })]),
  ]);

  expect(await database.runTransaction(repositories.contacts.listRows)).toEqual([contact]);
});

it('recovers after both COMMIT and ROLLBACK fail', async () => {
  const { connection, database } = await openDatabase();
  connection.failWhen((sql) => sql === 'COMMIT' || sql === 'ROLLBACK');
  await expect(saveContacts(database, [buildContact()])).rejects.toThrow();
  connection.clearFailure();

  // The next BEGIN fails on the open transaction and rolls it back.
  await expect(saveContacts(database, [])).rejects.toThrow();

  expect(await database.runTransaction(repositories.contacts.listRows)).toEqual([]);
});

it('stores SQL syntax in a name as text', async () => {
  const { database } = await openDatabase();
  const contact = buildContact({ name: "'); DROP TABLE contacts; --" });

  expect(await saveContacts(database, [contact])).toEqual([contact]);
});

it('saves more rows than one statement can bind', async () => {
  const { database } = await openDatabase();
  const items = Array.from({ length: 2500 }, () => buildSupplyItem());

  const savedRows = await database.runTransaction((transaction) =>
    repositories.supplyItems.saveRows(transaction, items),
  );

  expect(savedRows).toHaveLength(2500);
});
