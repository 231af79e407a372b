import type { FilePath, SqlConnection } from '../platform';
import type { Services } from '../services';

/** "FFBK" in ASCII, stored as the file's `application_id`. */
export const BACKUP_APPLICATION_ID = 0x4646424b;
/** Stored as `user_version`. It changes with `BACKUP_COLUMNS`, not with each migration. */
export const BACKUP_FORMAT_VERSION = 1;
export const MAX_BACKUP_BYTES = 2_000_000_000;

/** Holds the copy of the picked file between its inspection and its restore. */
export const RESTORE_DIRECTORY = 'cache/restore';

/** The columns that a backup holds, parent tables first. LevelStatus is derived on restore. */
export const BACKUP_COLUMNS = {
  Student: 'id, name, searchName, isSelf, ageGroup, activeModuleId, notes, createdAt, archived',
  LevelChange: 'studentId, sequence, moduleId, level, position, createdAt',
  Session: `id, studentId, sequence, moduleId, level, position, startedAt, endedAt,
    utcOffsetMinutes, plannedMinutes, activeMs, correctCount, incorrectCount, approxCount,
    heardCount, accuracy, thresholdPercent, isSelfScored`,
  TrialResponse:
    'sessionId, trialIndex, id, stimulusId, text, targetWord, contextVowel, score, responseMs',
};

/** Calls `task` with the file at `path` attached as `backup`, and no other statement running. */
export function withAttachedBackup<Result>(
  { database, sqlEngine }: Services,
  path: FilePath,
  task: (connection: SqlConnection) => Promise<Result>,
): Promise<Result> {
  return database.runExclusive((connection) =>
    sqlEngine.withAttachableFile(path, async (filename) => {
      await connection.run('ATTACH ? AS backup', [filename]);
      try {
        return await task(connection);
      } finally {
        await connection.execute('DETACH backup');
      }
    }),
  );
}
