import { Directory } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';

import { fileStore } from './file-store';
import { sqlEngine } from './sql-engine';

jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));

it('sends every statement to the one connection that it opened', async () => {
  const database = {
    execAsync: jest.fn(),
    runAsync: jest.fn(),
    getAllAsync: jest.fn(async () => [{ id: 1 }]),
    closeAsync: jest.fn(),
  };
  openDatabaseAsync.mockResolvedValue(database);
  const connection = await sqlEngine.openDatabase();
  await connection.execute('BEGIN');
  await connection.run('DELETE ?', ['a']);
  expect(await connection.getAll('SELECT')).toEqual([{ id: 1 }]);
  await connection.close();

  expect(openDatabaseAsync.mock.calls).toEqual([['fivefinch.db', { useNewConnection: true }]]);
  expect(database.execAsync).toHaveBeenCalledWith('BEGIN');
  expect(database.runAsync).toHaveBeenCalledWith('DELETE ?', ['a']);
  expect(database.getAllAsync).toHaveBeenCalledWith('SELECT', []);
  expect(database.closeAsync).toHaveBeenCalled();
});

it('moves the database together with its journal', async () => {
  await fileStore.writeFile('documents/SQLite/fivefinch.db', 'database');
  await fileStore.writeFile('documents/SQLite/fivefinch.db-journal', 'journal');
  await sqlEngine.moveDatabase('documents/damaged/old.db');
  expect(await fileStore.listDirectory('documents/SQLite')).toEqual([]);
  expect(await fileStore.listDirectory('documents/damaged')).toEqual(['old.db', 'old.db-journal']);
});

it('gives ATTACH a decoded path whose directory exists', async () => {
  const filename = await sqlEngine.withAttachableFile('cache/exports/a b.db', async (name) => name);
  expect(filename).toBe('/mock/cache/exports/a b.db');
  expect(new Directory(fileStore.getUri('cache/exports')).exists).toBe(true);
});
