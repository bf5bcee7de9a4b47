import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import { excludeDirectoryFromBackup } from '../../../modules/backup-exclusion';
import { createDatabaseConnection } from './database';

jest.mock('expo-sqlite', () => ({
  defaultDatabaseDirectory: '/Documents/SQLite',
  openDatabaseAsync: jest.fn(),
  deleteDatabaseAsync: jest.fn(),
}));
jest.mock('../../../modules/backup-exclusion');

const result = { getAllAsync: jest.fn() };
const statement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };
const database = { execAsync: jest.fn(), prepareAsync: jest.fn(), closeAsync: jest.fn() };

function executeSelect(connection = createDatabaseConnection()) {
  return connection.executeQuery('SELECT id, name FROM contacts WHERE id = ?', [1]);
}

beforeEach(() => {
  jest.resetAllMocks();
  result.getAllAsync.mockResolvedValue([[1, 'Ana']]);
  statement.executeForRawResultAsync.mockResolvedValue(result);
  statement.finalizeAsync.mockResolvedValue(undefined);
  database.prepareAsync.mockResolvedValue(statement);
  database.closeAsync.mockResolvedValue(undefined);
  jest.mocked(openDatabaseAsync).mockResolvedValue(database);
  jest.mocked(excludeDirectoryFromBackup).mockResolvedValue();
});

describe('opening', () => {
  it('waits for the first query', () => {
    createDatabaseConnection();

    expect(openDatabaseAsync).not.toHaveBeenCalled();
  });

  it('opens one connection for concurrent queries', async () => {
    const connection = createDatabaseConnection();

    await Promise.all([executeSelect(connection), executeSelect(connection)]);

    expect(jest.mocked(openDatabaseAsync).mock.calls).toEqual([['tideover.db']]);
  });

  it('turns on foreign_keys and secure_delete', async () => {
    await executeSelect();

    expect(database.execAsync.mock.calls).toEqual([
      ['PRAGMA foreign_keys = ON; PRAGMA secure_delete = ON;'],
    ]);
  });

  it('excludes the database directory from OS backup on iOS only', async () => {
    await executeSelect();

    expect(jest.mocked(excludeDirectoryFromBackup).mock.calls).toEqual(
      Platform.select({ ios: [['/Documents/SQLite']], android: [] }),
    );
  });

  it('returns rows when the backup exclusion fails', async () => {
    jest.mocked(excludeDirectoryFromBackup).mockRejectedValue(new Error('Disk is full'));

    await expect(executeSelect()).resolves.toEqual([[1, 'Ana']]);
  });

  it('retries a failed open at the next query', async () => {
    jest.mocked(openDatabaseAsync).mockRejectedValueOnce(new Error('SQLITE_CANTOPEN'));
    const connection = createDatabaseConnection();
    await expect(executeSelect(connection)).rejects.toThrow('SQLITE_CANTOPEN');

    await expect(executeSelect(connection)).resolves.toEqual([[1, 'Ana']]);
  });

  it('closes, but does not delete, a database whose pragmas fail', async () => {
    database.execAsync.mockRejectedValue(new Error('SQLITE_NOTADB'));

    await expect(executeSelect()).rejects.toThrow('SQLITE_NOTADB');

    expect(database.closeAsync).toHaveBeenCalledTimes(1);
    expect(deleteDatabaseAsync).not.toHaveBeenCalled();
  });
});

describe('executing', () => {
  it('binds a single blob as an element of the parameter array', async () => {
    const blob = Uint8Array.of(1, 2);

    await createDatabaseConnection().executeQuery('SELECT ?', [blob]);

    expect(statement.executeForRawResultAsync).toHaveBeenCalledWith([blob]);
  });

  it('finalizes a statement that succeeds', async () => {
    await executeSelect();

    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  });

  it('finalizes a statement that fails', async () => {
    statement.executeForRawResultAsync.mockRejectedValue(new Error('SQLITE_FULL'));

    await expect(executeSelect()).rejects.toThrow();

    expect(statement.finalizeAsync).toHaveBeenCalledTimes(1);
  });

  it.each([
    ['the first step', statement.executeForRawResultAsync],
    ['a later step', result.getAllAsync],
  ])('reports the error of %s when finalizing fails too', async (_name, step) => {
    step.mockRejectedValue(new Error('SQLITE_FULL'));
    statement.finalizeAsync.mockRejectedValue(new Error('Finalize failed'));

    await expect(executeSelect()).rejects.toThrow('SQLITE_FULL');
  });

  it('reports a finalize error after successful steps', async () => {
    statement.finalizeAsync.mockRejectedValue(new Error('Finalize failed'));

    await expect(executeSelect()).rejects.toThrow('Finalize failed');
  });
});
