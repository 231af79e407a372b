import { isAnswered, sessionSnapshotSchema, type SessionSnapshot } from '@/domain/session';

import type { SqlExecutor } from './database/database';
import { logError } from './error-log';
import type { Services } from './services';

export function deleteDraft(executor: SqlExecutor, sessionId: string): Promise<void> {
  return executor.run('DELETE FROM Draft WHERE sessionId = ?', [sessionId]);
}

/** Quick practice, a session without responses and a saved session have no draft. */
export async function writeDraft({ database }: Services, snapshot: SessionSnapshot): Promise<void> {
  const { id, student } = snapshot.plan;
  if (student === null) return;
  if (!snapshot.trials.some(isAnswered)) return deleteDraft(database, id);
  await database.run(
    `INSERT OR REPLACE INTO Draft (sessionId, studentId, stateJson)
     SELECT ?, ?, ? WHERE NOT EXISTS (SELECT 1 FROM Session WHERE id = ?)`,
    [id, student.id, JSON.stringify(snapshot), id],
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
