import { createFakePlatform } from '../../../test/fakes/fake-platform';
import type { SqlConnection } from '../platform';
import { createDatabase, getScalar, insertRows, type Database } from './database';
import { migrateDatabase } from './open-database';

let connection: SqlConnection;

beforeEach(async () => {
  connection = await createFakePlatform().sqlEngine.openDatabase();
});

describe('Database', () => {
  let database: Database;

  beforeEach(async () => {
    await connection.execute('CREATE TABLE Item (name TEXT, "order" INTEGER)');
    database = createDatabase(connection);
  });

  it('rolls a failed transaction back without the statements that were issued meanwhile', async () => {
    const transaction = database.runTransaction(async (executor) => {
      await insertRows(executor, 'Item', [{ name: 'inside' }]);
      throw new Error('Task failed');
    });
    const insert = insertRows(database, 'Item', [{ name: 'outside' }]);
    await expect(transaction).rejects.toThrow('Task failed');
    await insert;
    expect(await database.getAll('SELECT name FROM Item')).toEqual([{ name: 'outside' }]);
  });

  it('reports SQLITE_FULL and stays usable', async () => {
    await connection.execute('PRAGMA max_page_count = 4');
    const insertName = (name: string) =>
      database.runTransaction((executor) => insertRows(executor, 'Item', [{ name }]));
    await expect(insertName('x'.repeat(100_000))).rejects.toThrow('database or disk is full');
    await insertName('short');
    expect(await getScalar(database, 'SELECT count(*) FROM Item')).toBe(1);
  });

  it('inserts quotes, emoji and null unchanged', async () => {
    const rows = [
      { name: `O'Neil "🐦"`, order: 1 },
      { name: '{"a":1}', order: null },
    ];
    await insertRows(database, 'Item', rows);
    expect(await database.getAll('SELECT * FROM Item')).toEqual(rows);
  });
});

describe('migrateDatabase', () => {
  const migrations = ['CREATE TABLE Item (name TEXT)', `INSERT INTO Item VALUES ('second')`];

  it('applies each migration once', async () => {
    await migrateDatabase(connection, migrations.slice(0, 1));
    await migrateDatabase(connection, migrations);
    await migrateDatabase(connection, migrations);
    expect(await connection.getAll('SELECT name FROM Item')).toEqual([{ name: 'second' }]);
  });

  it('rolls a failed migration back and keeps the earlier ones', async () => {
    const failingMigration = 'DELETE FROM Item; DELETE FROM MissingTable';
    await expect(migrateDatabase(connection, [...migrations, failingMigration])).rejects.toThrow();
    expect(await getScalar(connection, 'PRAGMA user_version')).toBe(2);
    expect(await getScalar(connection, 'SELECT count(*) FROM Item')).toBe(1);
  });
});
