import { containsText, createBackupBytes } from '../../../test/fixtures/backup-fixture';
import { addTestHistory } from '../../../test/fixtures/history-fixture';
import {
  createTestServices,
  installTestPack,
  type TestServices,
} from '../../../test/fixtures/services-fixture';
import { logError } from '../error-log';
import { deleteStudent } from '../students';
import { BACKUP_COLUMNS } from './backup-format';
import { createBackup } from './create-backup';

let services: TestServices;
let history: Awaited<ReturnType<typeof addTestHistory>>;

beforeEach(async () => {
  services = await createTestServices();
  history = await addTestHistory(services);
});

it('names the file by the local date', async () => {
  services.clock.setEpochMs(new Date(2026, 2, 10, 23, 30).getTime());
  expect(await createBackup(services)).toBe('cache/exports/fivefinch-backup-2026-03-10.db');
});

it('holds no recording, draft, pack or log entry', async () => {
  await installTestPack(services);
  await logError(services, 'audio', 'Playback failed');
  const bytes = await createBackupBytes(services);
  const excludedTexts = ['.m4a', history.draft.plan.id, '.webp', 'Playback failed'];
  expect(excludedTexts.filter((text) => containsText(bytes, text))).toEqual([]);
});

it('holds no remains of a student deleted since an earlier backup of the same day', async () => {
  expect(containsText(services.files.readFile(await createBackup(services)), 'Ava')).toBe(true);
  await deleteStudent(services, history.avaId);
  const bytes = await createBackupBytes(services);
  expect(['Ava', history.avaId].filter((text) => containsText(bytes, text))).toEqual([]);
});

it('leaves no file when writing fails', async () => {
  services.sqlEngine.onStatement = (sql) => {
    if (sql.includes('backup.TrialResponse')) throw new Error('database or disk is full');
  };
  await expect(createBackup(services)).rejects.toThrow('disk is full');
  expect(services.files.listAllPaths('cache/')).toEqual([]);
});

// Fails when a migration adds a column that the backup format lacks.
it.each(Object.entries(BACKUP_COLUMNS))('copies every column of %s', async (tableName, columns) => {
  const rows = await services.database.getAll<{ name: string }>(`PRAGMA table_info(${tableName})`);
  const expectedNames = rows.map((row) => row.name).filter((name) => name !== 'recordingId');
  expect(columns.split(/,\s+/)).toEqual(expectedNames);
});
