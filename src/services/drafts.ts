import { sessionSnapshotSchema, type SessionSnapshot } from '@/domain/session';

import { logError } from './error-log';
import type { Services } from './services';

/** Quick practice has no student and writes no draft. */
export async function writeDraft({ database }: Services, snapshot: SessionSnapshot): Promise<void> {
  const { id, student } = snapshot.plan;
  if (student === null) return;
  await database.run(
    'INSERT OR REPLACE INTO Draft (sessionId, studentId, stateJson) VALUES (?, ?, ?)',
    [id, student.id, JSON.stringify(snapshot)],
  );
}

/** Oldest first. A draft that fails validation is logged and left out. */
export async function listDrafts(services: Services): Promise<SessionSnapshot[]> {
  const rows = await services.database.getAll<{ stateJson: string }>(
    'SELECT stateJson FROM Draft ORDER BY rowid',
  );
  return rows.flatMap(({ stateJson }) => {
    try {
      return [sessionSnapshotSchema.parse(JSON.parse(stateJson))];
    } catch {
      // The parser's message can quote the draft, which contains the student's name.
      void logError(services, 'storage', 'Draft.stateJson is not a valid session snapshot');
      return [];
    }
  });
}
