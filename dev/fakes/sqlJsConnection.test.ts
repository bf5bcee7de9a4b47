import initSqlJs from 'sql.js';

import { createSqlJsConnection } from './sqlJsConnection';

async function openConnection() {
  const { Database } = await initSqlJs();
  return createSqlJsConnection(new Database());
}

describe('createSqlJsConnection', () => {
  it.each(['foreign_keys', 'secure_delete'])('keeps %s on after an export', async (pragma) => {
    const connection = await openConnection();
    await connection.executeQuery('CREATE TABLE notes (body)', []);

    connection.exportBytes();

    expect(await connection.executeQuery(`PRAGMA ${pragma}`, [])).toEqual([[1]]);
  });

  it('refuses to export inside a transaction', async () => {
    const connection = await openConnection();
    await connection.executeQuery('BEGIN', []);

    expect(() => connection.exportBytes()).toThrow('inside a transaction');
  });

  it('rejects only the statements that match the failure predicate', async () => {
    const connection = await openConnection();

    connection.failWhen((sql) => sql.startsWith('CREATE'));

    await expect(connection.executeQuery('CREATE TABLE notes (body)', [])).rejects.toThrow('full');
    await expect(connection.executeQuery('SELECT ?', [7])).resolves.toEqual([[7]]);
  });
});
