import type { SqlExecutor } from './database/database';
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

/** A run of letters in any script: everything except spaces, quotes, digits and ASCII symbols. */
const WORD_PATTERN = /[^\s!-@[-`{-~“”‘’]+/g;

/** Any error can quote a name, for example a crash that prints a screen's parameters. */
async function redactStudentNames(executor: SqlExecutor, message: string): Promise<string> {
  const students = await executor.getAll<{ name: string }>('SELECT name FROM Student');
  const nameWords = new Set(
    students
      .flatMap(({ name }) => name.match(WORD_PATTERN) ?? [])
      // An initial identifies nobody, and R, S and L are module ids.
      .filter((word) => !/^[a-z]$/i.test(word)),
  );
  // Export file names contain lower-case student names, and native file errors quote the path.
  return message
    .replace(/exports\/.*/g, 'exports/…')
    .replace(WORD_PATTERN, (word) => (nameWords.has(word) ? '…' : word));
}

/** Never rejects: the caller is handling a failure already, often that of the database itself. */
export async function logError(
  { database, clock }: Pick<Services, 'database' | 'clock'>,
  category: ErrorCategory,
  error: unknown,
  stimulusId: string | null = null,
): Promise<void> {
  await database
    .runTransaction(async (connection) => {
      const message = await redactStudentNames(connection, getErrorMessage(error));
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
