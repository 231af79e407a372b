import AsyncStorage from '@react-native-async-storage/async-storage';

import { DEFAULT_SETTINGS } from '@/domain/settings';
import { RESUME_STORAGE_KEY, setResumeIndex } from '@/store/resume-store';
import { SETTINGS_STORAGE_KEY } from '@/store/settings-store';

import { editSqliteFile } from '../../test/fixtures/backup-fixture';
import { addTestHistory, readDeviceState } from '../../test/fixtures/history-fixture';
import {
  createTestServices,
  installTestPack,
  relaunchServices,
  type TestServices,
} from '../../test/fixtures/services-fixture';
import { getScalar } from './database/database';
import { MIGRATIONS } from './database/migrations';
import { DATABASE_APPLICATION_ID } from './database/open-database';
import { listErrorLogEntries } from './error-log';
import { DatabaseOpenError, setDamagedDatabaseAside } from './startup';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function closeDatabase(): Uint8Array {
  services.sqlEngine.closeDatabase();
  return services.sqlEngine.databaseBytes!;
}

describe('openServices', () => {
  it.each([
    ['foreign_keys', 1],
    ['secure_delete', 1],
    ['application_id', DATABASE_APPLICATION_ID],
    ['user_version', MIGRATIONS.length],
  ])('sets %s to %d', async (pragma, expectedValue) => {
    const { database } = await relaunchServices(services);
    expect(await getScalar(database, `PRAGMA ${pragma}`)).toBe(expectedValue);
  });

  it('logs nothing on a first launch', async () => {
    expect(await listErrorLogEntries(services)).toEqual([]);
  });

  it('keeps the records, packs, kept recordings and takes of drafts', async () => {
    await installTestPack(services);
    await addTestHistory(services);
    const expectedState = await readDeviceState(services);
    expect(await readDeviceState(await relaunchServices(services))).toEqual(expectedState);
  });

  it.each([
    'documents/pack-downloads/R-v1-a/images/rabbit.webp',
    'documents/packs/R-v1-a/images/rabbit.webp',
    'documents/recordings/orphan.m4a',
    'cache/exports/sessions.csv',
    'cache/restore/backup.db',
  ] as const)('deletes the leftover file %s', async (path) => {
    await services.files.writeFile(path, 'content');
    await relaunchServices(services);
    expect(services.files.listAllPaths()).toEqual([]);
  });

  it("deletes the recorder's temporary files", () => {
    expect(services.recorder.temporaryFileDeletionCount).toBe(1);
  });

  it('deletes the resume positions of a student who no longer exists', async () => {
    const key = { studentId: 'deleted', moduleId: 'R', stepId: 'phrase' } as const;
    await setResumeIndex(services.resumeStore, key, 7);
    await relaunchServices(services);
    expect(await AsyncStorage.getItem(RESUME_STORAGE_KEY)).toBe('{}');
  });

  it('logs a failed cleanup task and runs the remaining ones', async () => {
    await services.files.writeFile('documents/recordings/orphan.m4a', 'take');
    jest.spyOn(services.recorder, 'deleteTemporaryFiles').mockRejectedValue(new Error('EACCES'));
    const relaunched = await relaunchServices(services);
    expect(await listErrorLogEntries(relaunched)).toMatchObject([{ message: 'EACCES' }]);
    expect(services.files.listAllPaths()).toEqual([]);
  });

  it.each(['{"voicePrompts":', '[]', 'null'])(
    'uses the default settings and logs the stored value %s',
    async (storedJson) => {
      await AsyncStorage.setItem(SETTINGS_STORAGE_KEY, storedJson);
      const relaunched = await relaunchServices(services);
      expect(relaunched.settingsStore.getState()).toEqual(DEFAULT_SETTINGS);
      expect(await listErrorLogEntries(relaunched)).toMatchObject([
        { message: expect.stringContaining('Invalid stored value for settings') },
      ]);
    },
  );

  it('refuses the database of a newer version without changing it', async () => {
    const sql = `PRAGMA user_version = ${MIGRATIONS.length + 1}`;
    const bytes = await editSqliteFile(closeDatabase(), sql);
    services.sqlEngine.databaseBytes = bytes;
    await expect(relaunchServices(services)).rejects.toMatchObject({ reason: 'newerVersion' });
    expect(Buffer.compare(closeDatabase(), bytes)).toBe(0);
  });

  it('reports a database that cannot be opened as unavailable', async () => {
    jest
      .spyOn(services.sqlEngine, 'openDatabase')
      .mockRejectedValue(new Error('unable to open database file'));
    const launch = relaunchServices(services);
    await expect(launch).rejects.toBeInstanceOf(DatabaseOpenError);
    await expect(launch).rejects.toMatchObject({ reason: 'unavailable' });
  });

  it('reports unreadable settings storage as unavailable, and succeeds on a retry', async () => {
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Failed to read storage'));
    await expect(relaunchServices(services)).rejects.toMatchObject({ reason: 'unavailable' });
    await expect(relaunchServices(services)).resolves.toBeDefined();
  });
});

describe('setDamagedDatabaseAside', () => {
  async function corruptDatabase(): Promise<Uint8Array> {
    const bytes = closeDatabase().fill(7, 0, 100);
    await expect(relaunchServices(services)).rejects.toMatchObject({ reason: 'corrupt' });
    return bytes;
  }

  it('lets the app start empty', async () => {
    await addTestHistory(services);
    await corruptDatabase();
    await setDamagedDatabaseAside(services);
    const { students, resumePositions } = await readDeviceState(await relaunchServices(services));
    expect({ students, resumePositions }).toEqual({ students: [], resumePositions: {} });
  });

  it('keeps the damaged file and its recordings after the next launch', async () => {
    await addTestHistory(services);
    const bytes = await corruptDatabase();
    await setDamagedDatabaseAside(services);
    await relaunchServices(services);
    const [databasePath, ...recordingPaths] = services.files.listAllPaths('documents/damaged/');
    expect(Buffer.compare(services.files.readFile(databasePath!), bytes)).toBe(0);
    expect(recordingPaths).toHaveLength(4);
  });

  it('keeps an earlier damaged file', async () => {
    for (let count = 0; count < 2; count += 1) {
      await corruptDatabase();
      await setDamagedDatabaseAside(services);
      services = await relaunchServices(services);
    }
    expect(services.files.listAllPaths('documents/damaged/')).toHaveLength(2);
  });
});
