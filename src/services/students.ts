import { AUDIENCE_PROFILES } from '@/domain/audience';
import { MODULE_IDS, type ModuleId } from '@/domain/steps';
import {
  studentInputSchema,
  toSearchName,
  type Student,
  type StudentInput,
} from '@/domain/student';
import { deleteResumePositions } from '@/store/resume-store';

import { insertRows } from './database/database';
import { logError } from './error-log';
import { refreshLevelStatus } from './level-progress';
import { cleanUpRecordings } from './recordings';
import type { Services } from './services';

export interface StudentDetail extends Student {
  sessionCount: number;
  attemptedCount: number;
  recordingCount: number;
}

type StudentDetailRow = Omit<StudentDetail, 'isSelf' | 'archived'> & {
  isSelf: number;
  archived: number;
};

function toStudentColumns(input: StudentInput) {
  const { name, audience, activeModuleId, notes } = studentInputSchema.parse(input);
  return {
    name,
    searchName: toSearchName(name),
    isSelf: Number(audience === 'self'),
    ageGroup: AUDIENCE_PROFILES[audience].ageGroup,
    activeModuleId,
    notes,
  };
}

/** Returns the new student's id. */
export async function createStudent(services: Services, input: StudentInput): Promise<string> {
  const id = services.createId();
  const createdAt = services.clock.getEpochMs();
  const row = { id, ...toStudentColumns(input), createdAt, archived: 0 };
  await services.database.runTransaction(async (connection) => {
    await insertRows(connection, 'Student', [row]);
    for (const moduleId of MODULE_IDS) {
      await refreshLevelStatus(connection, { studentId: id, moduleId }, createdAt);
    }
  });
  return id;
}

export async function updateStudent(
  { database }: Services,
  studentId: string,
  input: StudentInput,
): Promise<void> {
  const columns = toStudentColumns(input);
  const assignments = Object.keys(columns).map((columnName) => `${columnName} = ?`);
  await database.run(`UPDATE Student SET ${assignments.join(', ')} WHERE id = ?`, [
    ...Object.values(columns),
    studentId,
  ]);
}

export function setStudentModule(
  { database }: Services,
  studentId: string,
  moduleId: ModuleId,
): Promise<void> {
  return database.run('UPDATE Student SET activeModuleId = ? WHERE id = ?', [moduleId, studentId]);
}

export function setStudentArchived(
  { database }: Services,
  studentId: string,
  archived: boolean,
): Promise<void> {
  return database.run('UPDATE Student SET archived = ? WHERE id = ?', [
    Number(archived),
    studentId,
  ]);
}

export async function getStudent(
  { database }: Services,
  studentId: string,
): Promise<StudentDetail | null> {
  const [row] = await database.getAll<StudentDetailRow>(
    `SELECT Student.*,
       count(Session.id) AS sessionCount,
       total(correctCount + incorrectCount + approxCount) AS attemptedCount,
       total((SELECT count(*) FROM Recording WHERE sessionId = Session.id)) AS recordingCount
     FROM Student LEFT JOIN Session ON Session.studentId = Student.id
     WHERE Student.id = ? GROUP BY Student.id`,
    [studentId],
  );
  return row ? { ...row, isSelf: row.isSelf === 1, archived: row.archived === 1 } : null;
}

/** Foreign keys cascade to the sessions, responses, levels, recording rows and draft. */
export async function deleteStudent(services: Services, studentId: string): Promise<void> {
  await services.database.run('DELETE FROM Student WHERE id = ?', [studentId]);
  await cleanUpRecordings(services);
  await deleteResumePositions(services.resumeStore, studentId).catch((error: unknown) =>
    logError(services, 'storage', error),
  );
}
