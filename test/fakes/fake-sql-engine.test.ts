import { createFakePlatform } from './fake-platform';

async function openWithOneRow() {
  const platform = createFakePlatform();
  const connection = await platform.sqlEngine.openDatabase();
  await connection.execute("CREATE TABLE Item (name TEXT); INSERT INTO Item VALUES ('Zoë')");
  return { ...platform, connection };
}

it('opens with foreign keys off', async () => {
  const { connection } = await openWithOneRow();
  expect(await connection.getAll('PRAGMA foreign_keys')).toEqual([{ foreign_keys: 0 }]);
});

it('keeps only committed rows across a relaunch', async () => {
  const { connection, sqlEngine } = await openWithOneRow();
  await connection.execute("BEGIN; INSERT INTO Item VALUES ('uncommitted')");
  const nextConnection = await sqlEngine.openDatabase();
  expect(await nextConnection.getAll('SELECT name FROM Item')).toEqual([{ name: 'Zoë' }]);
});

it('writes and reads an attached file through the file store', async () => {
  const { connection, sqlEngine, files } = await openWithOneRow();
  await sqlEngine.withAttachableFile('cache/first.db', (filename) =>
    connection.run('VACUUM INTO ?', [filename]),
  );
  await files.writeFile('cache/second.db', files.readFile('cache/first.db'));
  const rows = await sqlEngine.withAttachableFile('cache/second.db', async (filename) => {
    await connection.run('ATTACH ? AS copy', [filename]);
    const copiedRows = await connection.getAll('SELECT name FROM copy.Item');
    await connection.execute('DETACH copy');
    return copiedRows;
  });
  expect(rows).toEqual([{ name: 'Zoë' }]);
});

it('opens an empty database after moveDatabase', async () => {
  const { connection, sqlEngine, files } = await openWithOneRow();
  await connection.close();
  await sqlEngine.moveDatabase('documents/moved.db');
  const nextConnection = await sqlEngine.openDatabase();
  expect(await nextConnection.getAll('SELECT name FROM sqlite_master')).toEqual([]);
  expect(files.listAllPaths()).toEqual(['documents/moved.db']);
});

it('moves a corrupt database unchanged', async () => {
  const { sqlEngine, files } = createFakePlatform();
  const corruptBytes = new Uint8Array(4096).fill(7);
  sqlEngine.databaseBytes = corruptBytes;
  const connection = await sqlEngine.openDatabase();
  await expect(connection.getAll('SELECT * FROM sqlite_master')).rejects.toThrow('not a database');
  await connection.close();
  await sqlEngine.moveDatabase('documents/corrupt.db');
  expect(files.readFile('documents/corrupt.db')).toEqual(corruptBytes);
});
