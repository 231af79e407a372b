import { strToU8 } from 'fflate';

import {
  createBackupBytes,
  editSqliteFile,
  inspectBytes,
} from '../../../test/fixtures/backup-fixture';
import {
  addStudent,
  addTestHistory,
  readDeviceState,
  readRecords,
} from '../../../test/fixtures/history-fixture';
import {
  createTestServices,
  installTestPack,
  relaunchServices,
  type TestServices,
} from '../../../test/fixtures/services-fixture';
import { getScalar } from '../database/database';
import { listModulePacks } from '../packs/pack-repository';
import { deleteStudent } from '../students';
import { BackupError, type BackupFailure } from './backup-error';
import { MAX_BACKUP_BYTES } from './backup-format';
import { BATCH_ROW_COUNT, cancelRestore, inspectBackup, restoreBackup } from './restore-backup';

let backupBytes: Uint8Array;
let backupRecords: Awaited<ReturnType<typeof readRecords>>;
let backupTime: number;
let services: TestServices;

beforeAll(async () => {
  const source = await createTestServices();
  await addTestHistory(source);
  backupBytes = await createBackupBytes(source);
  backupRecords = await readRecords(source);
  backupTime = source.clock.getEpochMs();
});

beforeEach(async () => {
  services = await createTestServices();
  await deleteStudent(services, (await addTestHistory(services)).zoeId);
  await services.settingsStore.updateState((settings) => ({ ...settings, masteryThreshold: 60 }));
});

async function expectRefusal(bytes: Uint8Array, reason: BackupFailure): Promise<void> {
  const expectedState = await readDeviceState(services);
  const inspection = inspectBytes(services, bytes);
  await expect(inspection).rejects.toBeInstanceOf(BackupError);
  await expect(inspection).rejects.toMatchObject({ reason });
  expect(await readDeviceState(services)).toEqual(expectedState);
}

describe('inspectBackup', () => {
  it('counts what the backup holds and what it replaces', async () => {
    expect(await inspectBytes(services, backupBytes)).toEqual({
      createdAt: backupTime,
      incoming: { studentCount: 3, sessionCount: 3 },
      replaced: { studentCount: 2, sessionCount: 2, recordingCount: 2 },
    });
  });

  it('changes nothing when the restore is cancelled', async () => {
    const expectedState = await readDeviceState(services);
    await inspectBytes(services, backupBytes);
    await cancelRestore(services);
    expect(await readDeviceState(services)).toEqual(expectedState);
  });

  it('refuses a file over 2 GB without copying it', async () => {
    const picked = { sizeBytes: MAX_BACKUP_BYTES + 1, copyTo: jest.fn() };
    await expect(inspectBackup(services, picked)).rejects.toMatchObject({ reason: 'tooLarge' });
    expect(picked.copyTo).not.toHaveBeenCalled();
  });

  it.each(['', 'student,date\r\nAva,2026-03-10\r\n'])('refuses the text file %j', (text) =>
    expectRefusal(strToU8(text), 'notABackup'),
  );

  it.each(['UTF-8', 'UTF-16'])('refuses the %s database of another app', async (encoding) => {
    const sql = `PRAGMA encoding = '${encoding}'; CREATE TABLE Student (id)`;
    await expectRefusal(await editSqliteFile(null, sql), 'notABackup');
  });

  it('refuses the backup of a newer version', async () => {
    const sql = 'PRAGMA user_version = 2; DROP TABLE Session';
    await expectRefusal(await editSqliteFile(backupBytes, sql), 'newerVersion');
  });

  it.each([200, 8192, -4096, -1])('refuses a backup truncated at offset %d', (offset) =>
    expectRefusal(backupBytes.slice(0, offset), 'damaged'),
  );

  it.each([
    'DROP TABLE LevelChange',
    'ALTER TABLE Session DROP COLUMN activeMs',
    'ALTER TABLE Session RENAME TO Other; CREATE VIEW Session AS SELECT * FROM Other',
    'DELETE FROM Metadata',
    `UPDATE Student SET id = CAST(x'61ff' AS TEXT) WHERE archived`,
    'DELETE FROM TrialResponse WHERE rowid = 5',
    `UPDATE Metadata SET settingsJson = '{'`,
    `UPDATE Metadata SET resumePositionsJson = '{"a":{"R/phrase":-1}}'`,
    'UPDATE Metadata SET createdAt = NULL',
    `DELETE FROM Student WHERE name = 'Ava T.'`,
    'INSERT INTO Student SELECT * FROM Student',
    `UPDATE Student SET isSelf = 1, ageGroup = 'adult'`,
    `UPDATE Session SET level = 'paragraph'`,
    `UPDATE Session SET correctCount = 'many'`,
    'UPDATE Session SET startedAt = 9000000000000000',
    'UPDATE Session SET utcOffsetMinutes = 100000',
    `UPDATE TrialResponse SET score = 'good' WHERE trialIndex = 19`,
    `UPDATE TrialResponse SET contextVowel = 'XX'`,
  ])('refuses a backup edited by %s', async (sql) => {
    await expectRefusal(await editSqliteFile(backupBytes, sql), 'damaged');
  });

  it.each(['database or disk is full', 'database disk image is malformed'])(
    'does not blame the file when the main database reports "%s"',
    async (message) => {
      services.sqlEngine.onStatement = (sql) => {
        if (sql.startsWith('DELETE FROM main.')) throw new Error(message);
      };
      await expect(inspectBytes(services, backupBytes)).rejects.not.toBeInstanceOf(BackupError);
    },
  );
});

describe('restoreBackup', () => {
  async function restoreBytes(bytes: Uint8Array): Promise<void> {
    await inspectBytes(services, bytes);
    await restoreBackup(services);
  }

  it('replaces the records, levels, settings and resume positions', async () => {
    await restoreBytes(backupBytes);
    expect(await readRecords(services)).toEqual(backupRecords);
    expect(await readRecords(await relaunchServices(services))).toEqual(backupRecords);
  });

  it('deletes the recordings, the drafts and its copy of the file', async () => {
    await restoreBytes(backupBytes);
    expect(await readDeviceState(services)).toMatchObject({
      recordings: [],
      drafts: [],
      filePaths: [],
    });
  });

  it('leaves installed packs alone', async () => {
    await installTestPack(services, 'S');
    const expectedPacks = await listModulePacks(services);
    await restoreBytes(backupBytes);
    expect(await listModulePacks(await relaunchServices(services))).toEqual(expectedPacks);
  });

  it('keeps a setting that is changed after the restore', async () => {
    await restoreBytes(backupBytes);
    await services.settingsStore.updateState((settings) => ({ ...settings, autoAdvanceMs: 500 }));
    expect((await relaunchServices(services)).settingsStore.getState().autoAdvanceMs).toBe(500);
  });

  it('restores every row of a table that takes several batches', async () => {
    const sql = `WITH RECURSIVE Sequence (number) AS (
        SELECT 1 UNION ALL SELECT number + 1 FROM Sequence WHERE number < ${BATCH_ROW_COUNT})
      INSERT INTO TrialResponse
      SELECT (SELECT min(id) FROM Session), 100 + number, number, 'R-1', 'rug', 'rug', NULL, 'heard', 0
      FROM Sequence`;
    await restoreBytes(await editSqliteFile(backupBytes, sql));
    expect(await getScalar(services.database, 'SELECT count(*) FROM TrialResponse')).toBe(
      backupRecords.responses.length + BATCH_ROW_COUNT,
    );
  });

  it('restores a backup without students', async () => {
    await restoreBytes(await createBackupBytes(await createTestServices()));
    expect((await readRecords(services)).students).toEqual([]);
  });

  it('changes nothing when no file has passed inspection', async () => {
    await inspectBytes(services, backupBytes);
    await expect(inspectBytes(services, strToU8('text'))).rejects.toThrow();
    await addStudent(services, 'Ben');
    const expectedRecords = await readRecords(services);
    await expect(restoreBackup(services)).rejects.toThrow();
    expect(await readRecords(services)).toEqual(expectedRecords);
  });
});
