import type { ScoreCounts } from '@/domain/accuracy';
import { getLocalDateTime, MS_PER_DAY, type SessionStart } from '@/domain/dates';
import { getStepId, type Level, type Position, type StepId } from '@/domain/steps';
import type { Student } from '@/domain/student';

import type { Services } from './services';

export interface CaseloadEntry extends Omit<Student, 'notes' | 'createdAt'> {
  searchName: string;
  /** In the student's active module; null when that program is complete. */
  activeStepId: StepId | null;
  lastSession: (SessionStart & ScoreCounts & { thresholdPercent: number }) | null;
}

interface CaseloadRow extends Omit<
  CaseloadEntry,
  'isSelf' | 'archived' | 'activeStepId' | 'lastSession'
> {
  isSelf: number;
  archived: number;
  level: Level | null;
  position: Position;
  lastSessionJson: string | null;
}

/** Every student, archived ones included, in name order. */
export async function listCaseload({ database }: Services): Promise<CaseloadEntry[]> {
  const rows = await database.getAll<CaseloadRow>(
    `SELECT id, name, searchName, isSelf, ageGroup, activeModuleId, archived, level, position,
       (SELECT json_object(
          'startedAt', startedAt, 'utcOffsetMinutes', utcOffsetMinutes,
          'correctCount', correctCount, 'incorrectCount', incorrectCount,
          'approxCount', approxCount, 'heardCount', heardCount,
          'thresholdPercent', thresholdPercent)
        FROM Session WHERE studentId = Student.id ORDER BY sequence DESC LIMIT 1) AS lastSessionJson
     FROM Student
     LEFT JOIN LevelStatus ON studentId = id AND moduleId = activeModuleId AND state = 'active'
     ORDER BY searchName`,
  );
  return rows.map(({ level, position, lastSessionJson, ...row }) => ({
    ...row,
    isSelf: row.isSelf === 1,
    archived: row.archived === 1,
    activeStepId: level === null ? null : getStepId({ level, position }),
    lastSession:
      lastSessionJson === null
        ? null
        : (JSON.parse(lastSessionJson) as CaseloadEntry['lastSession']),
  }));
}

export interface DailyTotals {
  sessionCount: number;
  attemptedCount: number;
}

/** Counts each session on its own local date, as the lists and exports show it. */
export async function getTodayTotals({ database, clock }: Services): Promise<DailyTotals> {
  const nowMs = clock.getEpochMs();
  const { isoDate } = getLocalDateTime({
    startedAt: nowMs,
    utcOffsetMinutes: clock.getUtcOffsetMinutes(),
  });
  // The bound on startedAt only lets SQLite use its index; it covers every pair of UTC offsets.
  const [totals] = await database.getAll<DailyTotals>(
    `SELECT count(*) AS sessionCount,
       total(correctCount + incorrectCount + approxCount) AS attemptedCount
     FROM Session
     WHERE startedAt > ? AND date(startedAt / 1000 + utcOffsetMinutes * 60, 'unixepoch') = ?`,
    [nowMs - 3 * MS_PER_DAY, isoDate],
  );
  return totals ?? { sessionCount: 0, attemptedCount: 0 };
}
