import {
  addStudent,
  addTestHistory,
  createEndedSession,
} from '../../test/fixtures/history-fixture';
import { createTestServices, type TestServices } from '../../test/fixtures/services-fixture';
import { getTodayTotals, listCaseload } from './caseload';
import { saveSession } from './sessions';
import { setStudentModule } from './students';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

function setClock(localTime: string, utcOffsetMinutes: number): void {
  services.clock.setEpochMs(Date.parse(`${localTime}Z`) - utcOffsetMinutes * 60_000);
  services.clock.setUtcOffsetMinutes(utcOffsetMinutes);
}

it('sorts names regardless of case and accents', async () => {
  for (const name of ['Zoe', 'Émile', 'ava', 'Finn']) await addStudent(services, name);
  const entries = await listCaseload(services);
  expect(entries.map((entry) => entry.name)).toEqual(['ava', 'Émile', 'Finn', 'Zoe']);
});

it('lists the level and last session of each student', async () => {
  await addTestHistory(services);
  expect(await listCaseload(services)).toMatchObject([
    { name: '=1+1', archived: true, activeStepId: 'bombard', lastSession: null },
    { name: 'Ava T.', activeStepId: 'wordMedial', lastSession: { correctCount: 17 } },
    { isSelf: true, activeStepId: 'phrase', lastSession: { correctCount: 9 } },
  ]);
});

it('lists the level of the student’s own sound, and none after Sentence', async () => {
  const studentId = await addStudent(services, 'Ava T.');
  for (const stepId of ['sentence', 'sentence'] as const) {
    await saveSession(services, await createEndedSession(services, studentId, { stepId }));
  }
  expect(await listCaseload(services)).toMatchObject([{ activeStepId: null }]);
  await setStudentModule(services, studentId, 'S');
  expect(await listCaseload(services)).toMatchObject([{ activeStepId: 'bombard' }]);
});

it.each([
  ['2026-03-10T23:59', -420, 1],
  ['2026-03-11T00:00', -420, 0],
  ['2026-03-10T19:30', -420, 1],
  ['2026-03-11T14:00', 540, 0],
  ['2026-03-10T18:00', -600, 1],
])('at %s and UTC offset %i counts a 20:30 session %i times', async (time, offset, count) => {
  const studentId = await addStudent(services, 'Ava T.');
  setClock('2026-03-10T20:30', -420);
  await saveSession(services, await createEndedSession(services, studentId));
  setClock(time, offset);
  expect(await getTodayTotals(services)).toEqual({
    sessionCount: count,
    attemptedCount: count * 20,
  });
});
