import { logError } from '../error-log';
import type { FilePath } from '../platform';
import type { Services } from '../services';
import { deletePackRow, listModulePacks } from './pack-repository';

export const PACKS_DIRECTORY = 'documents/packs';
/** Not in the cache, from which the system could purge files of a download in progress. */
export const DOWNLOADS_DIRECTORY = 'documents/pack-downloads';

export function deleteUnreferencedPackDirectories({ database, files }: Services): Promise<void> {
  // Holds the database lock, under which an install moves its directory and inserts its row.
  return database.runExclusive(async (connection) => {
    const rows = await connection.getAll<{ directory: FilePath | null }>(
      'SELECT directory FROM ModulePack',
    );
    for (const name of await files.listDirectory(PACKS_DIRECTORY)) {
      const directory: FilePath = `${PACKS_DIRECTORY}/${name}`;
      if (!rows.some((row) => row.directory === directory)) await files.deletePath(directory);
    }
  });
}

export async function uninstallPacksWithoutFiles(services: Services): Promise<void> {
  for (const pack of Object.values(await listModulePacks(services))) {
    if (pack.status !== 'ready') continue;
    const entryNames = await services.files.listDirectory(pack.directory);
    if (entryNames.length > 0) continue;
    await deletePackRow(services.database, pack.id);
    await logError(services, 'storage', `Pack ${pack.id} has no files in ${pack.directory}`);
  }
}
