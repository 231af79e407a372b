import { format } from 'date-fns/format';

import { formatSessionsCsv } from '@/domain/csv';
import { formatProgressNote } from '@/domain/progress-note';
import type { ModuleId } from '@/domain/steps';
import { toSearchName, type Student } from '@/domain/student';

import { loadModuleHistory } from './level-progress';
import type { FilePath } from './platform';
import type { Services } from './services';
import { getVowelAccuracy, selectRecentSpokenSessionIds } from './session-history';
import { SESSION_COLUMNS, toSavedSession, type SessionRow } from './session-rows';

/** Emptied at the next launch, because the receiving app may read a shared file later. */
export const EXPORTS_DIRECTORY = 'cache/exports';
export const CSV_MIME_TYPE = 'text/csv';

export type ExportedStudent = Pick<Student, 'id' | 'name'>;

function getCsvFileName(student: ExportedStudent | null, nowMs: number): string {
  const nameParts = student ? (toSearchName(student.name).match(/[a-z0-9]+/g) ?? []) : ['all'];
  return `${['fivefinch', ...nameParts, 'sessions', format(nowMs, 'yyyy-MM-dd')].join('-')}.csv`;
}

/** Writes one row per session of `student`, or of every student when it is null. */
export async function writeSessionsCsv(
  { database, files, clock }: Services,
  student: ExportedStudent | null,
): Promise<FilePath> {
  const rows = await database.getAll<SessionRow & { studentName: string }>(
    `SELECT ${SESSION_COLUMNS}, name AS studentName
     FROM Student JOIN Session ON studentId = Student.id
     ${student ? 'WHERE Student.id = ?' : ''}
     ORDER BY searchName, Student.id, sequence`,
    student ? [student.id] : [],
  );
  const path: FilePath = `${EXPORTS_DIRECTORY}/${getCsvFileName(student, clock.getEpochMs())}`;
  await files.writeFile(path, formatSessionsCsv(rows.map(toSavedSession)));
  return path;
}

export async function composeProgressNote(
  services: Services,
  student: ExportedStudent,
  moduleId: ModuleId,
): Promise<string> {
  const { sessions, progress } = await loadModuleHistory(services.database, {
    studentId: student.id,
    moduleId,
  });
  return formatProgressNote({
    studentName: student.name,
    moduleId,
    sessions,
    activeStepId: progress.activeStepId,
    vowelContexts: await getVowelAccuracy(services, selectRecentSpokenSessionIds(sessions)),
  });
}
