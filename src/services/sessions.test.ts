import AsyncStorage from '@react-native-async-storage/async-storage';

import { PHRASE_STIMULUS } from '@/domain/__fixtures__/session-fixture';
import { getLocalDateTime } from '@/domain/dates';
import { createSessionStore } from '@/store/session-store';

import { addStudent, createEndedSession, readRecords } from '../../test/fixtures/history-fixture';
import { createTestServices, type TestServices } from '../../test/fixtures/services-fixture';
import { listDrafts, writeDraft } from './drafts';
import { listErrorLogEntries } from './error-log';
import { loadModuleHistory } from './level-progress';
import { getSessionDetail } from './session-history';
import {
  deleteSession,
  discardSession,
  planSession,
  saveSession,
  type SessionRequest,
} from './sessions';

let services: TestServices;
let studentId: string;

beforeEach(async () => {
  services = await createTestServices();
  studentId = await addStudent(services, 'Ava T.');
});

function planNextSession(overrides: Partial<SessionRequest> = {}) {
  return planSession(services, {
    student: { id: studentId, name: 'Ava T.' },
    audience: 'child',
    moduleId: 'R',
    stepId: 'wordInitial',
    plannedMinutes: 5,
    trialCap: null,
    stimulusCount: 120,
    ...overrides,
  });
}

function loadHistory() {
  return loadModuleHistory(services.database, { studentId, moduleId: 'R' });
}

function updateSettings(changes: { keepRecordings?: boolean; masteryThreshold?: number }) {
  return services.settingsStore.updateState((settings) => ({ ...settings, ...changes }));
}

async function saveNextSession(options?: Parameters<typeof createEndedSession>[2]) {
  const snapshot = await createEndedSession(services, studentId, options);
  await saveSession(services, snapshot);
  return snapshot;
}

describe('Save', () => {
  it('stores the counts and deletes the draft', async () => {
    const snapshot = await createEndedSession(services, studentId);
    await writeDraft(services, snapshot);
    await saveSession(services, snapshot);
    expect((await readRecords(services)).sessions).toMatchObject([
      { correctCount: 17, incorrectCount: 3, accuracy: 85, activeMs: 40_000, isSelfScored: 0 },
    ]);
    expect(await listDrafts(services)).toEqual([]);
  });

  it('stores one heard word with a null accuracy', async () => {
    const snapshot = await createEndedSession(services, studentId, { stepId: 'bombard' });
    const trials = snapshot.trials
      .slice(-1)
      .map((trial) => ({ ...trial, score: 'heard' as const }));
    await saveSession(services, { ...snapshot, trials });
    expect((await readRecords(services)).sessions).toMatchObject([
      { heardCount: 1, accuracy: null },
    ]);
  });

  it('marks the session of an adult alone as self-scored', async () => {
    const snapshot = await createEndedSession(services, studentId);
    await saveSession(services, { ...snapshot, plan: { ...snapshot.plan, audience: 'self' } });
    expect((await loadHistory()).sessions).toMatchObject([{ isSelfScored: true }]);
  });

  it('stores one session for a double tap', async () => {
    const snapshot = await createEndedSession(services, studentId);
    await Promise.all([saveSession(services, snapshot), saveSession(services, snapshot)]);
    expect((await readRecords(services)).responses).toHaveLength(20);
    expect((await loadHistory()).progress.qualifyingCounts.wordInitial).toBe(1);
  });

  it('changes nothing when repeated after a later session', async () => {
    const firstSnapshot = await saveNextSession();
    await saveNextSession();
    const expectedRecords = await readRecords(services);
    await saveSession(services, firstSnapshot);
    expect(await readRecords(services)).toEqual(expectedRecords);
  });

  it('keeps the draft and stores nothing on failure, and succeeds on retry', async () => {
    const snapshot = await createEndedSession(services, studentId);
    await writeDraft(services, snapshot);
    const expectedRecords = await readRecords(services);
    services.sqlEngine.onStatement = (sql) => {
      if (sql.includes('INSERT INTO LevelStatus')) throw new Error('disk is full');
    };
    await expect(saveSession(services, snapshot)).rejects.toThrow('disk is full');
    expect(await readRecords(services)).toEqual(expectedRecords);
    expect(await listDrafts(services)).toEqual([snapshot]);

    services.sqlEngine.onStatement = () => undefined;
    await saveSession(services, snapshot);
    expect((await loadHistory()).sessions).toHaveLength(1);
  });

  it('succeeds and logs the error when only the resume position fails', async () => {
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('disk is full'));
    await saveNextSession();
    expect(await listErrorLogEntries(services)).toMatchObject([{ message: 'disk is full' }]);
  });

  it('rejects Quick practice', async () => {
    const snapshot = await createEndedSession(services, studentId);
    const plan = { ...snapshot.plan, student: null };
    await expect(saveSession(services, { ...snapshot, plan })).rejects.toThrow('Quick practice');
  });

  it('rejects a session without responses', async () => {
    await expect(saveSession(services, planNextSession())).rejects.toThrow('no responses');
  });

  it('applies a step back once, after the session', async () => {
    const snapshot = await createEndedSession(services, studentId, { correctCount: 4 });
    await Promise.all([1, 2].map(() => saveSession(services, snapshot, 'isolation')));
    expect((await loadHistory()).events).toMatchObject([
      { type: 'session' },
      { type: 'levelChange', stepId: 'isolation' },
    ]);
  });

  it('applies a changed threshold to later sessions only', async () => {
    const snapshot = await createEndedSession(services, studentId);
    await updateSettings({ masteryThreshold: 90 });
    await saveSession(services, snapshot);
    await saveNextSession({ correctCount: 18 });
    expect(await loadHistory()).toMatchObject({
      sessions: [{ thresholdPercent: 80 }, { thresholdPercent: 90 }],
      progress: { activeStepId: 'wordMedial' },
    });
  });
});

describe('the resume position', () => {
  it('moves only for that student, module and step', async () => {
    await saveNextSession();
    const otherStudent = { id: await addStudent(services, 'Ben'), name: 'Ben' };
    const requests = [
      {},
      { student: otherStudent },
      { moduleId: 'S' },
      { stepId: 'phrase' },
    ] as const;
    const indexes = requests.map((request) => planNextSession(request).plan.startIndex);
    expect(indexes).toEqual([20, 0, 0, 0]);
  });

  it('passes skipped stimuli and wraps after the last', async () => {
    const snapshot = await createEndedSession(services, studentId);
    const skippedTrials = snapshot.trials.map((trial) => ({ ...trial, score: 'skipped' as const }));
    await saveSession(services, {
      ...snapshot,
      plan: { ...snapshot.plan, startIndex: 100 },
      trials: [...skippedTrials, ...snapshot.trials],
    });
    expect(planNextSession().plan.startIndex).toBe(20);
  });

  it('stays after a draft and Discard', async () => {
    const snapshot = await createEndedSession(services, studentId);
    await writeDraft(services, snapshot);
    await discardSession(services, snapshot.plan.id);
    expect(planNextSession().plan.startIndex).toBe(0);
  });
});

describe('recordings', () => {
  it('are deleted at Save by default', async () => {
    await saveNextSession();
    expect(services.files.listAllPaths()).toEqual([]);
  });

  it('are kept when keepRecordings is on at Save', async () => {
    const snapshot = await createEndedSession(services, studentId);
    await updateSettings({ keepRecordings: true });
    await saveSession(services, snapshot);
    const detail = await getSessionDetail(services, snapshot.plan.id);
    expect(services.files.listAllPaths()).toEqual([
      `documents/${detail?.responses[0]?.recordingPath}`,
    ]);
  });

  it('are deleted by Discard even when keepRecordings is on', async () => {
    await updateSettings({ keepRecordings: true });
    const snapshot = await createEndedSession(services, studentId);
    await writeDraft(services, snapshot);
    await discardSession(services, snapshot.plan.id);
    expect(services.files.listAllPaths()).toEqual([]);
  });

  it('are deleted with their session', async () => {
    await updateSettings({ keepRecordings: true });
    const { plan } = await saveNextSession();
    await deleteSession(services, { id: plan.id, studentId, moduleId: 'R' });
    expect(services.files.listAllPaths()).toEqual([]);
  });
});

it.each([
  ['backward', -3_600_000],
  ['forward', 86_400_000],
])('keeps the date and durations when the clock moves %s in mid-session', async (_, shiftMs) => {
  const { clock } = services;
  clock.setEpochMs(Date.parse('2026-03-10T20:30-07:00'));
  clock.setUtcOffsetMinutes(-420);
  const store = createSessionStore(planNextSession(), clock);
  clock.advanceBy(1000);
  clock.setEpochMs(clock.getEpochMs() + shiftMs);
  clock.setUtcOffsetMinutes(540);
  clock.advanceBy(1000);
  store.dispatch({ type: 'respond', score: 'correct', stimulus: PHRASE_STIMULUS });
  store.dispatch({ type: 'advance' });
  expect(store.getState().phase).toBe('presenting');

  await saveSession(services, store.takeSnapshot());
  const { sessions, responses } = await readRecords(services);
  expect(sessions).toMatchObject([{ activeMs: 2000 }]);
  expect(responses).toMatchObject([{ responseMs: 2000 }]);
  expect((await loadHistory()).sessions.map(getLocalDateTime)).toEqual([
    { isoDate: '2026-03-10', time: '20:30' },
  ]);
  expect(await services.database.getAll('SELECT 1 FROM Session WHERE endedAt < startedAt')).toEqual(
    [],
  );
});
