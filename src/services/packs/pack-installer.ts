import type { Manifest, Stimulus } from '@/domain/pack';
import { assertMediaPresent, parseStimuli } from '@/domain/pack-validation';
import type { ModuleId } from '@/domain/steps';

import { runCleanupTasks } from '../database/cleanup';
import { getErrorMessage, logError } from '../error-log';
import type { FilePath } from '../platform';
import type { Services } from '../services';
import { readMediaArchive } from './media-archive';
import {
  downloadListedFile,
  downloadManifest,
  parseJsonFile,
  withAbortController,
} from './pack-download';
import {
  deleteUnreferencedPackDirectories,
  DOWNLOADS_DIRECTORY,
  PACKS_DIRECTORY,
} from './pack-directories';
import { getDownloadFailureCause } from './pack-errors';
import {
  clearLockedStatus,
  deletePackRow,
  replacePackRows,
  storeFailureStatus,
} from './pack-repository';

export interface InstallOptions {
  /** Aborting it rejects the install and leaves the stored status as it was. */
  signal: AbortSignal;
  /** Called with the downloaded fraction, from 0 to 1, at most once per whole percent. */
  onProgress: (fraction: number) => void;
}

function logDownloadError(services: Services, moduleId: ModuleId, error: unknown): Promise<void> {
  return logError(services, 'download', `Pack ${moduleId}: ${getErrorMessage(error)}`);
}

/** Logs a failure but stores no status for it: only `installPack` does. */
export async function fetchManifest(
  services: Services,
  moduleId: ModuleId,
  signal?: AbortSignal,
): Promise<Manifest> {
  try {
    const manifest = await downloadManifest(services, moduleId, signal);
    // The app has been updated since it met a newer format.
    await clearLockedStatus(services.database, moduleId);
    return manifest;
  } catch (error) {
    if (!signal?.aborted) await logDownloadError(services, moduleId, error);
    throw error;
  }
}

function createProgressReporter(totalBytes: number, onProgress: InstallOptions['onProgress']) {
  let receivedBytes = 0;
  let reportedPercent = 0;
  return (byteCount: number) => {
    receivedBytes += byteCount;
    const percent = Math.floor((receivedBytes * 100) / totalBytes);
    if (percent === reportedPercent) return;
    reportedPercent = percent;
    onProgress(percent / 100);
  };
}

async function writeMediaFiles(
  { files }: Services,
  directory: FilePath,
  entries: [path: string, content: Uint8Array][],
): Promise<void> {
  // Every write settles before a failure is reported, so that none follows the cleanup.
  const results = await Promise.allSettled(
    entries.map(([path, content]) => files.writeFile(`${directory}/${path}`, content)),
  );
  for (const result of results) {
    if (result.status === 'rejected') throw result.reason;
  }
}

/** Downloads and validates the files of `manifest`, and writes the media to `directory`. */
function downloadPackContent(
  services: Services,
  manifest: Manifest,
  directory: FilePath,
  options: InstallOptions,
): Promise<Stimulus[]> {
  return withAbortController(options.signal, async ({ signal }) => {
    const onBytesReceived = createProgressReporter(manifest.sizeBytes, options.onProgress);
    const isStimuliFile = (file: { path: string }) => file.path.endsWith('.json');
    // The stimuli come first, so that a miscounted pack is refused before its media arrive.
    const listedFiles = [
      ...manifest.files.filter(isStimuliFile),
      ...manifest.files.filter((file) => !isStimuliFile(file)),
    ];
    const startDownload = (file: Manifest['files'][number]) =>
      downloadListedFile(services, manifest.moduleId, file, { signal, onBytesReceived });

    let stimuli: Stimulus[] = [];
    const mediaPaths = new Set<string>();
    let nextDownload: Promise<Uint8Array> | undefined;
    for (const [index, file] of listedFiles.entries()) {
      const bytes = await (nextDownload ?? startDownload(file));
      // The next file downloads while this one is processed. The next iteration reports its failure.
      const nextFile = listedFiles[index + 1];
      nextDownload = nextFile && startDownload(nextFile);
      nextDownload?.catch(() => undefined);

      if (isStimuliFile(file)) {
        stimuli = parseStimuli(parseJsonFile(file.path, bytes), manifest);
      } else {
        await writeMediaFiles(services, directory, readMediaArchive(file.path, bytes, mediaPaths));
      }
    }
    assertMediaPresent(manifest, stimuli, mediaPaths);
    return stimuli;
  });
}

async function downloadAndSwitchPack(
  services: Services,
  moduleId: ModuleId,
  options: InstallOptions,
): Promise<void> {
  const { files, database, clock } = services;
  const manifest = await downloadManifest(services, moduleId, options.signal);
  // The id keeps a reinstall of the same version out of the directory in use.
  const directoryName = `${moduleId}-v${manifest.version}-${services.createId()}`;
  const temporaryDirectory: FilePath = `${DOWNLOADS_DIRECTORY}/${directoryName}`;
  const directory: FilePath = `${PACKS_DIRECTORY}/${directoryName}`;
  try {
    const stimuli = await downloadPackContent(services, manifest, temporaryDirectory, options);
    await database.runTransaction(async (connection) => {
      if (options.signal.aborted) throw new Error(`The install of pack ${moduleId} was aborted`);
      await files.moveDirectory(temporaryDirectory, directory);
      const downloadedAt = clock.getEpochMs();
      await replacePackRows(connection, { manifest, stimuli, directory, downloadedAt });
    });
  } finally {
    await runCleanupTasks(services, [
      () => files.deletePath(temporaryDirectory),
      deleteUnreferencedPackDirectories,
    ]);
  }
}

/** Installs the server's current version. An installed pack stays in use until that succeeds. */
export async function installPack(
  services: Services,
  moduleId: ModuleId,
  options: InstallOptions,
): Promise<void> {
  try {
    await downloadAndSwitchPack(services, moduleId, options);
  } catch (error) {
    if (!options.signal.aborted) {
      const status = getDownloadFailureCause(error) === 'appTooOld' ? 'locked' : 'failed';
      await logDownloadError(services, moduleId, error);
      await runCleanupTasks(services, [
        ({ database }) => storeFailureStatus(database, moduleId, status),
      ]);
    }
    throw error;
  }
}

/** Deletes the module's stimuli and media. Students and their history stay. */
export async function removePack(services: Services, moduleId: ModuleId): Promise<void> {
  await deletePackRow(services.database, moduleId);
  await runCleanupTasks(services, [deleteUnreferencedPackDirectories]);
}
