import { restoreBackup } from '@/services/backup/restore-backup';
import { listDrafts } from '@/services/drafts';
import { writeSessionsCsv } from '@/services/export';
import { saveSession } from '@/services/sessions';

import { inspectBytes, readReleasedFile } from '../fixtures/backup-fixture';
import { readRecords } from '../fixtures/history-fixture';
import {
  createTestServices,
  relaunchServices,
  type TestServices,
} from '../fixtures/services-fixture';

// Both files hold the output of `addTestHistory` at version 1. Every later release must read them.

async function expectVersion1History(services: TestServices): Promise<void> {
  expect(
    await services.database.getAll(
      `SELECT name, archived, level, position FROM Student JOIN LevelStatus ON studentId = id
       WHERE moduleId = 'R' AND state = 'active' ORDER BY name`,
    ),
  ).toEqual([
    { name: '=1+1', archived: 1, level: 'bombard', position: 'none' },
    { name: 'Ava T.', archived: 0, level: 'word', position: 'medial' },
    { name: 'Zoë, "Z"', archived: 0, level: 'phrase', position: 'none' },
  ]);
  expect((await readRecords(services)).responses).toHaveLength(60);
  const csv = services.files.readTextFile(await writeSessionsCsv(services, null));
  expect(csv.match(/2026-03-10/g)).toHaveLength(3);
}

async function openVersion1Database(): Promise<TestServices> {
  const services = await createTestServices();
  services.sqlEngine.closeDatabase();
  services.sqlEngine.databaseBytes = readReleasedFile('database-v1.db');
  return relaunchServices(services);
}

it('opens the version 1 database', async () => {
  await expectVersion1History(await openVersion1Database());
});

it('saves the draft of the version 1 database', async () => {
  const services = await openVersion1Database();
  const [draft] = await listDrafts(services);
  await saveSession(services, draft!);
  expect((await readRecords(services)).sessions).toHaveLength(4);
});

it('migrates the version 1 database to the schema of a fresh install', async () => {
  const sql = 'SELECT name, sql FROM sqlite_schema ORDER BY name';
  const expectedSchema = await (await createTestServices()).database.getAll(sql);
  expect(await (await openVersion1Database()).database.getAll(sql)).toEqual(expectedSchema);
});

it('restores the version 1 backup', async () => {
  const services = await createTestServices();
  await inspectBytes(services, readReleasedFile('backup-v1.db'));
  await restoreBackup(services);
  await expectVersion1History(services);
  const { settings, resumePositions } = await readRecords(services);
  expect(settings).toMatchObject({ masteryThreshold: 85, keepRecordings: true });
  expect(Object.values(resumePositions)).toEqual([{ 'R/wordInitial': 40 }, { 'R/phrase': 20 }]);
});
