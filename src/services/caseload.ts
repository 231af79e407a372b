import { startOfDay } from 'date-fns/startOfDay';

import type { ScoreCounts } from '@/domain/accuracy';
import type { SessionStart } from '@/domain/dates';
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

export async function getTodayTotals({ database, clock }: Services): Promise<DailyTotals> {
  const [totals] = await database.getAll<DailyTotals>(
    `SELECT count(*) AS sessionCount,
       total(correctCount + incorrectCount + approxCount) AS attemptedCount
     FROM Session WHERE startedAt BETWEEN ? AND ?`,
    [startOfDay(clock.getEpochMs()).getTime(), clock.getEpochMs()],
  );
  return totals ?? { sessionCount: 0, attemptedCount: 0 };
}
