import type { ResponseScore } from '@/domain/accuracy';
import type { SavedSession } from '@/domain/session';
import { isStepAfter } from '@/domain/steps';
import { rankVowelContexts, type VowelAccuracy } from '@/domain/vowel-accuracy';
import type { VowelContext } from '@/domain/vowel-contexts';

import type { Services } from './services';
import { SESSION_COLUMNS, toSavedSession, type SessionRow } from './session-rows';

const RECENT_SESSION_COUNT = 10;

export interface SavedResponse {
  trialIndex: number;
  text: string;
  targetWord: string;
  contextVowel: VowelContext | null;
  score: ResponseScore;
  responseMs: number;
  /** Null unless a recording was kept. */
  recordingPath: string | null;
}

export interface SessionDetail extends SavedSession {
  studentName: string;
  responses: SavedResponse[];
}

export async function getSessionDetail(
  { database }: Services,
  sessionId: string,
): Promise<SessionDetail | null> {
  const [row] = await database.getAll<SessionRow & { studentName: string }>(
    `SELECT ${SESSION_COLUMNS}, name AS studentName
     FROM Session JOIN Student ON Student.id = studentId WHERE Session.id = ?`,
    [sessionId],
  );
  if (!row) return null;
  const responses = await database.getAll<SavedResponse>(
    `SELECT trialIndex, text, targetWord, contextVowel, score, responseMs, filePath AS recordingPath
     FROM TrialResponse LEFT JOIN Recording ON Recording.id = recordingId
     WHERE TrialResponse.sessionId = ? ORDER BY trialIndex`,
    [sessionId],
  );
  return { ...toSavedSession(row), responses };
}

/** The student's sessions in every module that started at or after `startMs`. */
export async function listSessionsSince(
  { database }: Services,
  studentId: string,
  startMs: number,
): Promise<SavedSession[]> {
  const rows = await database.getAll<SessionRow>(
    `SELECT ${SESSION_COLUMNS} FROM Session WHERE studentId = ? AND startedAt >= ? ORDER BY sequence`,
    [studentId, startMs],
  );
  return rows.map(toSavedSession);
}

export async function getVowelAccuracy(
  { database }: Services,
  sessionIds: string[],
): Promise<VowelAccuracy[]> {
  // With min() in the result, SQLite takes targetWord from the row that has that minimum.
  const contexts = await database.getAll<VowelAccuracy>(
    `SELECT contextVowel, targetWord AS exampleWord, min(trialIndex),
       sum(score = 'correct') AS correctCount, count(*) AS attemptedCount
     FROM TrialResponse
     WHERE sessionId IN (SELECT value FROM json_each(?))
       AND contextVowel IS NOT NULL AND score <> 'heard'
     GROUP BY contextVowel`,
    [JSON.stringify(sessionIds)],
  );
  return rankVowelContexts(contexts);
}

/** The latest sessions in which the learner said words, as opposed to listening to them. */
export function selectRecentSpokenSessionIds(sessions: SavedSession[]): string[] {
  return sessions
    .filter((session) => isStepAfter(session.stepId, 'isolation'))
    .slice(-RECENT_SESSION_COUNT)
    .map((session) => session.id);
}
