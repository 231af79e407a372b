import type { SessionSnapshot } from '@/domain/session';

import { addStudent, createEndedSession } from '../../test/fixtures/history-fixture';
import { createTestServices, type TestServices } from '../../test/fixtures/services-fixture';
import { writeDraft } from './drafts';
import { listErrorLogEntries } from './error-log';
import { cleanUpRecordings, deleteOrphanRecordings, finishTake } from './recordings';
import { saveSession } from './sessions';

let services: TestServices;
let snapshot: SessionSnapshot;

beforeEach(async () => {
  services = await createTestServices();
  snapshot = await createEndedSession(services, await addStudent(services, 'Ava T.'));
});

async function recordTake() {
  await services.recorder.start();
  return finishTake(services);
}

it('keeps the scored and pending takes of a draft and deletes a replaced take', async () => {
  await recordTake();
  await writeDraft(services, { ...snapshot, currentTake: await recordTake() });
  await deleteOrphanRecordings(services);
  const [scoredPath, , pendingPath] = services.recorder.takePaths;
  expect(services.files.listAllPaths()).toEqual([scoredPath, pendingPath].sort());
});

it('keeps a take whose session is saved during the cleanup', async () => {
  await services.settingsStore.updateState((settings) => ({ ...settings, keepRecordings: true }));
  await writeDraft(services, snapshot);
  let savePromise: Promise<void> | undefined;
  services.sqlEngine.onStatement = () => {
    services.sqlEngine.onStatement = () => undefined;
    savePromise = saveSession(services, snapshot);
  };
  await deleteOrphanRecordings(services);
  await savePromise;
  expect(services.files.listAllPaths()).toEqual(services.recorder.takePaths);
});

it('logs a failed cleanup instead of rejecting', async () => {
  jest.spyOn(services.files, 'deletePath').mockRejectedValue(new Error('File is locked'));
  await cleanUpRecordings(services);
  expect(await listErrorLogEntries(services)).toMatchObject([{ message: 'File is locked' }]);
});
