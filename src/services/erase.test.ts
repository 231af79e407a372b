import { containsText } from '../../test/fixtures/backup-fixture';
import { addTestHistory, readDeviceState } from '../../test/fixtures/history-fixture';
import {
  createTestServices,
  installTestPack,
  relaunchServices,
  type TestServices,
} from '../../test/fixtures/services-fixture';
import { createBackup } from './backup/create-backup';
import { getScalar } from './database/database';
import { eraseAllData } from './erase';
import { logError } from './error-log';

let services: TestServices;
let freshState: Awaited<ReturnType<typeof readDeviceState>>;

beforeEach(async () => {
  services = await createTestServices();
  freshState = await readDeviceState(services);
  await installTestPack(services);
  await addTestHistory(services);
  await createBackup(services);
  await logError(services, 'audio', 'Playback failed');
  await services.files.writeFile('documents/damaged/1/fivefinch.db', 'Ava T.');
  await services.files.writeFile('cache/restore/backup.db', 'Ava T.');
  await eraseAllData(services);
});

it('leaves the state of a fresh install, before and after a relaunch', async () => {
  expect(await readDeviceState(services)).toEqual(freshState);
  expect(await readDeviceState(await relaunchServices(services))).toEqual(freshState);
});

it('empties every table', async () => {
  const tables = await services.database.getAll<{ name: string }>(
    `SELECT name FROM sqlite_schema WHERE type = 'table'`,
  );
  for (const { name } of tables) {
    const rowCount = await getScalar(services.database, `SELECT count(*) FROM ${name}`);
    expect({ name, rowCount }).toEqual({ name, rowCount: 0 });
  }
});

it('leaves no name, note or free page in the database file', async () => {
  expect(await getScalar(services.database, 'PRAGMA freelist_count')).toBe(0);
  services.sqlEngine.closeDatabase();
  expect(containsText(services.sqlEngine.databaseBytes!, 'Ava')).toBe(false);
  expect(containsText(services.sqlEngine.databaseBytes!, 'bunched')).toBe(false);
});

it("deletes the recorder's temporary files, in addition to launch", () => {
  expect(services.recorder.temporaryFileDeletionCount).toBe(2);
});
