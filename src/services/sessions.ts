import { calculateAccuracy, countScores } from '@/domain/accuracy';
import { AUDIENCE_PROFILES } from '@/domain/audience';
import {
  createSnapshot,
  getStimulusIndex,
  isAnswered,
  type SessionPlan,
  type SessionSnapshot,
} from '@/domain/session';
import { STEPS, type StepId } from '@/domain/steps';
import { getResumeIndex, setResumeIndex } from '@/store/resume-store';

import { insertRows, type SqlExecutor } from './database/database';
import { deleteDraft } from './drafts';
import { logError } from './error-log';
import {
  getNextSequence,
  insertLevelChange,
  refreshLevelStatus,
  type HistoryKey,
} from './level-progress';
import { cleanUpRecordings } from './recordings';
import type { Services } from './services';

export type SessionTarget = Pick<SessionPlan, 'student' | 'audience' | 'moduleId' | 'stepId'>;
export type SessionRequest = SessionTarget &
  Pick<SessionPlan, 'plannedMinutes' | 'trialCap' | 'stimulusCount'>;

export function getStartIndex(
  { resumeStore }: Services,
  { student, moduleId, stepId }: SessionTarget,
  stimulusCount: number,
): number {
  if (student === null) return 0;
  return getResumeIndex(resumeStore, { studentId: student.id, moduleId, stepId }) % stimulusCount;
}

export function planSession(services: Services, request: SessionRequest): SessionSnapshot {
  return createSnapshot({
    ...request,
    id: services.createId(),
    startIndex: getStartIndex(services, request, request.stimulusCount),
    thresholdPercent: services.settingsStore.getState().masteryThreshold,
    startedAt: services.clock.getEpochMs(),
    utcOffsetMinutes: services.clock.getUtcOffsetMinutes(),
  });
}

async function insertSession(
  services: Services,
  executor: SqlExecutor,
  snapshot: SessionSnapshot,
  studentId: string,
): Promise<void> {
  const { plan } = snapshot;
  const sessionId = plan.id;
  const counts = countScores(snapshot.trials);
  const { level, position } = STEPS[plan.stepId];
  await insertRows(executor, 'Session', [
    {
      id: sessionId,
      studentId,
      sequence: await getNextSequence(executor, studentId),
      moduleId: plan.moduleId,
      level,
      position,
      startedAt: plan.startedAt,
      endedAt: snapshot.updatedAt,
      utcOffsetMinutes: plan.utcOffsetMinutes,
      plannedMinutes: plan.plannedMinutes,
      activeMs: snapshot.activeMs,
      ...counts,
      accuracy: calculateAccuracy(counts),
      thresholdPercent: plan.thresholdPercent,
      isSelfScored: AUDIENCE_PROFILES[plan.audience].isSelfScored,
    },
  ]);

  const { keepRecordings } = services.settingsStore.getState();
  const trials = snapshot.trials
    .filter(isAnswered)
    .map((trial) => (keepRecordings ? trial : { ...trial, take: null }));
  const recordingRows = trials.flatMap(({ take }) => (take ? [{ ...take, sessionId }] : []));
  const responseRows = trials.map(({ take, ...trial }, trialIndex) => ({
    ...trial,
    id: services.createId(),
    sessionId,
    trialIndex,
    recordingId: take?.id ?? null,
  }));
  await insertRows(executor, 'Recording', recordingRows);
  await insertRows(executor, 'TrialResponse', responseRows);
}

/**
 * Writes the session, its responses and the levels in one transaction, followed by a level change to
 * `stepBackStepId` if one is given. Saving the same session again changes nothing.
 */
export async function saveSession(
  services: Services,
  snapshot: SessionSnapshot,
  stepBackStepId: StepId | null = null,
): Promise<void> {
  const { plan, trials } = snapshot;
  if (plan.student === null)
    throw new Error(`Session ${plan.id} is Quick practice and has no student`);
  if (!trials.some(isAnswered)) throw new Error(`Session ${plan.id} has no responses to save`);

  const key: HistoryKey = { studentId: plan.student.id, moduleId: plan.moduleId };
  const nowMs = services.clock.getEpochMs();
  const isInserted = await services.database.runTransaction(async (connection) => {
    await deleteDraft(connection, plan.id);
    const existingRows = await connection.getAll('SELECT 1 FROM Session WHERE id = ?', [plan.id]);
    if (existingRows.length > 0) return false;
    await insertSession(services, connection, snapshot, key.studentId);
    if (stepBackStepId !== null) await insertLevelChange(connection, key, stepBackStepId, nowMs);
    await refreshLevelStatus(connection, key, nowMs);
    return true;
  });
  if (!isInserted) return;

  // The session is committed, so a failure from here on must not read as a failed Save.
  const resumeIndex = getStimulusIndex(plan, trials.length);
  await setResumeIndex(services.resumeStore, { ...key, stepId: plan.stepId }, resumeIndex).catch(
    (error: unknown) => logError(services, 'storage', error),
  );
  await cleanUpRecordings(services);
}

export async function discardSession(services: Services, sessionId: string): Promise<void> {
  await deleteDraft(services.database, sessionId);
  await cleanUpRecordings(services);
}

export async function deleteSession(
  services: Services,
  session: HistoryKey & { id: string },
): Promise<void> {
  await services.database.runTransaction(async (connection) => {
    await connection.run('DELETE FROM Session WHERE id = ?', [session.id]);
    await refreshLevelStatus(connection, session, services.clock.getEpochMs());
  });
  await cleanUpRecordings(services);
}
