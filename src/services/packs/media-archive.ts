import { unzipSync, type UnzipFileInfo } from 'fflate';

import { packPathSchema } from '@/domain/pack';
import { PackValidationError } from '@/domain/pack-validation';

import { getErrorMessage } from '../error-log';

/** Per pack. A pack of the expected counts uses about 1,600 files. */
export const MAX_MEDIA_FILE_COUNT = 10_000;

const STORED_METHOD = 0;

/**
 * Returns the files of a zip archive by path, and adds their paths to `mediaPaths`, which holds
 * those of the pack's earlier archives. The output is never larger than `bytes`.
 */
export function readMediaArchive(
  archivePath: string,
  bytes: Uint8Array,
  mediaPaths: Set<string>,
): [path: string, content: Uint8Array][] {
  let totalBytes = 0;

  // fflate calls this before it allocates memory for the entry.
  const acceptEntry = ({ name, size, compression }: UnzipFileInfo): boolean => {
    const isDirectory = name.endsWith('/');
    const label = `entry ${JSON.stringify(name.slice(0, 200))}`;
    if (!packPathSchema.safeParse(isDirectory ? name.slice(0, -1) : name).success) {
      throw new Error(`${label} is not a relative path inside the pack directory`);
    }
    if (isDirectory) return false;
    // Inflating is slow in Hermes, and a deflate bomb would evade the size limits.
    if (compression !== STORED_METHOD) throw new Error(`${label} is compressed, expected stored`);
    if (size === 0) throw new Error(`${label} is empty`);
    if (mediaPaths.has(name)) throw new Error(`${label} is a duplicate`);
    if (mediaPaths.size >= MAX_MEDIA_FILE_COUNT) {
      throw new Error(`the pack has more than ${MAX_MEDIA_FILE_COUNT} media files`);
    }
    totalBytes += size;
    if (totalBytes > bytes.length) throw new Error('its entries overlap');
    mediaPaths.add(name);
    return true;
  };

  try {
    return Object.entries(unzipSync(bytes, { filter: acceptEntry }));
  } catch (error) {
    throw new PackValidationError(`Invalid archive ${archivePath}: ${getErrorMessage(error)}`);
  }
}
