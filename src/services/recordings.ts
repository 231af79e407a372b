import { listTakes, type Take } from '@/domain/session';

import { listDrafts } from './drafts';
import { logError } from './error-log';
import type { Services } from './services';

export const RECORDINGS_DIRECTORY = 'documents/recordings';

/** Stops the recorder. The file is deleted later unless a draft or a Recording row refers to it. */
export async function finishTake({ recorder, clock, createId }: Services): Promise<Take> {
  const id = createId();
  const filePath = `recordings/${id}.m4a`;
  const { durationMs } = await recorder.stop(`documents/${filePath}`);
  return { id, filePath, durationMs: Math.round(durationMs), createdAt: clock.getEpochMs() };
}

export function getRecordingUri({ files }: Services, filePath: string): string {
  return files.getUri(`documents/${filePath}`);
}

/** Deletes every recording file that no Recording row or draft refers to. */
export async function deleteOrphanRecordings(services: Services): Promise<void> {
  const fileNames = await services.files.listDirectory(RECORDINGS_DIRECTORY);
  if (fileNames.length === 0) return;
  // Drafts first: a Save between the two reads moves its takes from a draft to Recording rows.
  const draftTakes = (await listDrafts(services)).flatMap(listTakes);
  const rows = await services.database.getAll<{ filePath: string }>(
    'SELECT filePath FROM Recording',
  );
  const referencedPaths = new Set([...rows, ...draftTakes].map(({ filePath }) => filePath));
  for (const fileName of fileNames) {
    if (!referencedPaths.has(`recordings/${fileName}`)) {
      await services.files.deletePath(`${RECORDINGS_DIRECTORY}/${fileName}`);
    }
  }
}

/** For use after a commit: a failure is only logged, because the next launch repeats the cleanup. */
export function cleanUpRecordings(services: Services): Promise<void> {
  return deleteOrphanRecordings(services).catch((error: unknown) =>
    logError(services, 'storage', error),
  );
}
