import { strFromU8 } from 'fflate';

import { MAX_MANIFEST_BYTES, type Manifest } from '@/domain/pack';
import { PackValidationError, parseManifest } from '@/domain/pack-validation';
import type { ModuleId } from '@/domain/steps';

import { getErrorMessage } from '../error-log';
import type { Services } from '../services';
import { PackNetworkError } from './pack-errors';

/** The longest wait for the next byte of a request. The total duration is unlimited. */
export const IDLE_TIMEOUT_MS = 30_000;

interface DownloadOptions {
  signal?: AbortSignal;
  onBytesReceived?: (byteCount: number) => void;
}

/** Calls `task` with a controller that `signal` also aborts. */
export async function withAbortController<Result>(
  signal: AbortSignal | undefined,
  task: (controller: AbortController) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  const abort = () => controller.abort();
  if (signal?.aborted) abort();
  signal?.addEventListener('abort', abort);
  try {
    return await task(controller);
  } catch (error) {
    abort();
    throw error;
  } finally {
    signal?.removeEventListener('abort', abort);
  }
}

/** Rejects at the first chunk that exceeds `maxBytes`. */
function downloadBytes(
  { packSource }: Services,
  moduleId: ModuleId,
  path: string,
  { maxBytes, signal, onBytesReceived }: DownloadOptions & { maxBytes: number },
): Promise<Uint8Array<ArrayBuffer>> {
  return withAbortController(signal, async (controller) => {
    const buffer = new Uint8Array(maxBytes);
    let byteCount = 0;
    let hasTimedOut = false;
    const startTimer = () =>
      setTimeout(() => {
        hasTimedOut = true;
        controller.abort();
      }, IDLE_TIMEOUT_MS);
    let timer = startTimer();

    const onChunk = (chunk: Uint8Array) => {
      if (byteCount + chunk.length > maxBytes) {
        throw new PackValidationError(`${path} is longer than ${maxBytes} bytes`);
      }
      buffer.set(chunk, byteCount);
      byteCount += chunk.length;
      clearTimeout(timer);
      timer = startTimer();
      onBytesReceived?.(chunk.length);
    };

    try {
      await packSource.requestFile(moduleId, path, { signal: controller.signal, onChunk });
      return buffer.subarray(0, byteCount);
    } catch (error) {
      if (error instanceof PackValidationError) throw error;
      const detail = hasTimedOut ? `no data for ${IDLE_TIMEOUT_MS} ms` : getErrorMessage(error);
      throw new PackNetworkError(`Request for ${path} failed: ${detail}`, { cause: error });
    } finally {
      clearTimeout(timer);
    }
  });
}

export function parseJsonFile(path: string, bytes: Uint8Array): unknown {
  try {
    return JSON.parse(strFromU8(bytes));
  } catch (error) {
    throw new PackValidationError(`${path} is not valid JSON: ${getErrorMessage(error)}`);
  }
}

export async function downloadManifest(
  services: Services,
  moduleId: ModuleId,
  signal?: AbortSignal,
): Promise<Manifest> {
  const path = 'manifest.json';
  const options = { maxBytes: MAX_MANIFEST_BYTES, signal };
  const bytes = await downloadBytes(services, moduleId, path, options);
  return parseManifest(parseJsonFile(path, bytes), moduleId);
}

/** Resolves only with content that has the size and the checksum that `file` declares. */
export async function downloadListedFile(
  services: Services,
  moduleId: ModuleId,
  file: Manifest['files'][number],
  options: DownloadOptions,
): Promise<Uint8Array> {
  const { path, sizeBytes, sha256 } = file;
  const bytes = await downloadBytes(services, moduleId, path, { ...options, maxBytes: sizeBytes });
  if (bytes.length !== sizeBytes) {
    throw new PackValidationError(`${path} has ${bytes.length} bytes, expected ${sizeBytes}`);
  }
  const actualSha256 = await services.computeSha256(bytes);
  if (actualSha256 !== sha256) {
    throw new PackValidationError(
      `Checksum mismatch for ${path}: expected ${sha256}, received ${actualSha256}`,
    );
  }
  return bytes;
}
