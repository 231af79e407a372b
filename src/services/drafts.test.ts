import type { SessionSnapshot } from '@/domain/session';

import { addStudent, createEndedSession, readRecords } from '../../test/fixtures/history-fixture';
import { createTestServices, type TestServices } from '../../test/fixtures/services-fixture';
import { listDrafts, writeDraft } from './drafts';
import { listErrorLogEntries } from './error-log';
import { saveSession } from './sessions';

let services: TestServices;
let snapshot: SessionSnapshot;

beforeEach(async () => {
  services = await createTestServices();
  snapshot = await createEndedSession(services, await addStudent(services, 'Ava T.'));
});

it('keeps only the latest draft of a session, and no Session row', async () => {
  await writeDraft(services, { ...snapshot, trials: snapshot.trials.slice(0, 5) });
  await writeDraft(services, snapshot);
  expect(await listDrafts(services)).toEqual([snapshot]);
  expect((await readRecords(services)).sessions).toEqual([]);
});

it('writes no draft for Quick practice', async () => {
  await writeDraft(services, { ...snapshot, plan: { ...snapshot.plan, student: null } });
  expect(await listDrafts(services)).toEqual([]);
});

it('ignores a write that arrives after Save', async () => {
  await saveSession(services, snapshot);
  await writeDraft(services, snapshot);
  expect(await listDrafts(services)).toEqual([]);
});

it('logs a damaged draft without its content and lists the others', async () => {
  await services.database.run("INSERT INTO Draft SELECT 'damaged', id, 'Ava T.' FROM Student");
  await writeDraft(services, snapshot);
  expect(await listDrafts(services)).toEqual([snapshot]);
  expect(await listErrorLogEntries(services)).toMatchObject([
    { message: 'Draft.stateJson is not a valid session snapshot' },
  ]);
});
