import { getErrorMessage } from '../error-log';

// The drivers expose no SQLite result code, but each includes SQLite's message in its own.

/** SQLITE_NOTADB, or a header that this app never writes. */
export function isNotADatabaseError(error: unknown): boolean {
  return /file is not a database|unsupported file format|same text encoding/.test(
    getErrorMessage(error),
  );
}

/** SQLITE_CORRUPT or SQLITE_NOTADB. */
export function isCorruptionError(error: unknown): boolean {
  return isNotADatabaseError(error) || /malformed/.test(getErrorMessage(error));
}

/** A table or a value does not match the schema that the statement expects. */
export function isSchemaMismatchError(error: unknown): boolean {
  return /no such (table|column)|constraint failed|cannot store/.test(getErrorMessage(error));
}
