import { zipSync } from 'fflate';

export const MAX_ARCHIVE_BYTES = 4_000_000;

/** Local header and central directory record, each of which also holds the entry name. */
const ENTRY_HEADER_BYTES = 30 + 46;
const END_RECORD_BYTES = 22;

/** Splits `mediaFiles`, keyed by entry name, into uncompressed zip files with reproducible bytes. */
export function createArchives(mediaFiles: Map<string, Uint8Array>): Uint8Array[] {
  const groups: { entries: Record<string, Uint8Array>; sizeBytes: number }[] = [];
  const sortedFiles = [...mediaFiles].sort(([first], [second]) => (first < second ? -1 : 1));
  for (const [name, data] of sortedFiles) {
    const entryBytes = ENTRY_HEADER_BYTES + 2 * name.length + data.length;
    if (END_RECORD_BYTES + entryBytes > MAX_ARCHIVE_BYTES) {
      throw new Error(`${name} has ${data.length} bytes; an archive holds ${MAX_ARCHIVE_BYTES}`);
    }
    let group = groups.at(-1);
    if (!group || group.sizeBytes + entryBytes > MAX_ARCHIVE_BYTES) {
      group = { entries: {}, sizeBytes: END_RECORD_BYTES };
      groups.push(group);
    }
    group.entries[name] = data;
    group.sizeBytes += entryBytes;
  }
  // A zip stores local time, so a date built from local fields is the same in every time zone.
  const mtime = new Date(2000, 0, 1, 12);
  return groups.map(({ entries }) => zipSync(entries, { level: 0, mtime }));
}
