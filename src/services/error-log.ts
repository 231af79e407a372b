import type { Services } from './services';

export const MAX_ERROR_LOG_ENTRIES = 500;

export type ErrorCategory = 'audio' | 'picture' | 'recording' | 'download' | 'storage' | 'crash';

export interface ErrorLogEntry {
  id: number;
  createdAt: number;
  category: ErrorCategory;
  message: string;
  stimulusId: string | null;
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}

/** Never rejects: the caller is handling a failure already, often that of the database itself. */
export async function logError(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  category: ErrorCategory,
  error: unknown,
  stimulusId: string | null = null,
): Promise<void> {
  // Export file names contain student names, and native file errors quote the path.
  const message = getErrorMessage(error).replace(/exports\/.*/g, 'exports/…');
  await database
    .runTransaction(async (connection) => {
      await connection.run(
        'INSERT INTO ErrorLogEntry (createdAt, category, message, stimulusId) VALUES (?, ?, ?, ?)',
        [clock.getEpochMs(), category, message, stimulusId],
      );
      await connection.run('DELETE FROM ErrorLogEntry WHERE id <= last_insert_rowid() - ?', [
        MAX_ERROR_LOG_ENTRIES,
      ]);
    })
    .catch(() => undefined);
}

export function listErrorLogEntries({ database }: Services): Promise<ErrorLogEntry[]> {
  return database.getAll('SELECT * FROM ErrorLogEntry ORDER BY id DESC');
}

export function clearErrorLog({ database }: Services): Promise<void> {
  return database.run('DELETE FROM ErrorLogEntry');
}
