import type { Platform } from '../platform';
import { RECORDINGS_DIRECTORY } from '../recordings';

export const DAMAGED_DATABASES_DIRECTORY = 'documents/damaged';

/** Keeps the closed database and its recordings for recovery; the next launch starts empty. */
export async function setDamagedDatabaseAside(platform: Platform): Promise<void> {
  const { files, sqlEngine, clock } = platform;
  const directory =
    `${DAMAGED_DATABASES_DIRECTORY}/${clock.getEpochMs()}-${platform.createId()}` as const;
  // Recordings move first: a launch with an empty database would delete them as orphans.
  const recordingNames = await files.listDirectory(RECORDINGS_DIRECTORY);
  if (recordingNames.length > 0) {
    await files.moveDirectory(RECORDINGS_DIRECTORY, `${directory}/recordings`);
  }
  await sqlEngine.moveDatabase(`${directory}/fivefinch.db`);
}
