import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_SETTINGS } from '@/domain/settings';
import { getScalar } from '@/services/database/database';
import { listErrorLogEntries } from '@/services/error-log';
import {
  getPackFileUri,
  listModulePacks,
  listStepStimuli,
  type InstalledPack,
} from '@/services/packs/pack-repository';
import { getRecordingUri } from '@/services/recordings';
import { RESUME_STORAGE_KEY } from '@/store/resume-store';
import { SETTINGS_STORAGE_KEY } from '@/store/settings-store';

import { editSqliteFile } from '../fixtures/backup-fixture';
import { addTestHistory, readRecords } from '../fixtures/history-fixture';
import {
  createTestServices,
  installTestPack,
  relaunchServices,
  type TestServices,
} from '../fixtures/services-fixture';

const PAGE_BYTES = 4096;

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
  await addTestHistory(services);
});

describe('a corrupt database', () => {
  const corruptions: [string, (bytes: Uint8Array, studentPageOffset: number) => unknown][] = [
    ['an overwritten header', (bytes) => bytes.fill(7, 0, 100)],
    ['an overwritten schema', (bytes) => bytes.fill(7, 100, PAGE_BYTES)],
    ['a truncated file', (bytes) => bytes.slice(0, bytes.length / 2)],
    ['an overwritten Student page', (bytes, offset) => bytes.fill(7, offset, offset + PAGE_BYTES)],
    ['a missing table', (bytes) => editSqliteFile(bytes, 'DROP TABLE Session')],
    ['a foreign application_id', (bytes) => editSqliteFile(bytes, 'PRAGMA application_id = 5')],
  ];

  it.each(corruptions)('with %s is reported, closed and left unchanged', async (_, corrupt) => {
    const { database, sqlEngine, files } = services;
    const sql = `SELECT rootpage FROM sqlite_schema WHERE name = 'Student'`;
    const studentPageOffset = ((await getScalar<number>(database, sql)) - 1) * PAGE_BYTES;
    sqlEngine.closeDatabase();
    const bytes = (await corrupt(sqlEngine.databaseBytes!, studentPageOffset)) as Uint8Array;
    sqlEngine.databaseBytes = bytes;

    await expect(relaunchServices(services)).rejects.toMatchObject({ reason: 'corrupt' });
    // moveDatabase rejects while a connection is open.
    await sqlEngine.moveDatabase('cache/moved.db');
    expect(Buffer.compare(files.readFile('cache/moved.db'), bytes)).toBe(0);
    expect(files.listAllPaths('documents/recordings/')).toHaveLength(4);
  });
});

describe('a corrupt stored value', () => {
  it('resets only the settings field that is invalid', async () => {
    await AsyncStorage.setItem(SETTINGS_STORAGE_KEY, '{"masteryThreshold":5,"promptVolume":0.5}');
    const { settingsStore } = await relaunchServices(services);
    expect(settingsStore.getState()).toEqual({ ...DEFAULT_SETTINGS, promptVolume: 0.5 });
  });

  it('resets the resume positions and keeps the records', async () => {
    const expectedRecords = { ...(await readRecords(services)), resumePositions: {} };
    await AsyncStorage.setItem(RESUME_STORAGE_KEY, '{"a":');
    expect(await readRecords(await relaunchServices(services))).toEqual(expectedRecords);
  });
});

describe('missing pack files', () => {
  beforeEach(async () => {
    await installTestPack(services, 'R');
    await installTestPack(services, 'S');
    const pack = (await listModulePacks(services)).R as InstalledPack;
    await services.files.deletePath(pack.directory);
    services = await relaunchServices(services);
  });

  it('make that module not installed, and are logged', async () => {
    expect(await listModulePacks(services)).toMatchObject({
      R: { status: 'notInstalled' },
      S: { status: 'ready' },
    });
    expect(await listStepStimuli(services, 'R', 'phrase', 'child')).toEqual([]);
    expect(await listErrorLogEntries(services)).toMatchObject([
      { message: expect.stringContaining('Pack R has no files') },
    ]);
  });

  it('can be downloaded again', async () => {
    await installTestPack(services, 'R');
    expect((await listModulePacks(services)).R.status).toBe('ready');
  });
});

it('finds pack files and recordings after the documents directory changes', async () => {
  await installTestPack(services);
  services.files.rootUri = 'file:///new-container/';
  services = await relaunchServices(services);
  const pack = (await listModulePacks(services)).R as InstalledPack;
  const filePath = await getScalar<string>(services.database, 'SELECT filePath FROM Recording');
  const uris = [
    getPackFileUri(services, pack, pack.prompts.wordIntro),
    getRecordingUri(services, filePath),
  ];
  expect(uris.filter((uri) => !services.files.hasFileAtUri(uri))).toEqual([]);
});
