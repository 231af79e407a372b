import type { PackSource } from '@/services/platform';

/** `stalled` withholds the last chunk of each file until the request is aborted. */
export type PackSourceMode = 'good' | 'offline' | 'refusing' | 'stalled';

export class FakePackSource implements PackSource {
  mode: PackSourceMode = 'good';
  chunkSizeBytes = 16_384;
  /** The wait before each chunk. Zero uses no timer. */
  chunkDelayMs = 0;
  readonly requestedPaths: string[] = [];

  /** `files` is keyed by paths such as `R/manifest.json`. */
  constructor(public files = new Map<string, Uint8Array>()) {}

  requestFile: PackSource['requestFile'] = async (moduleId, path, { signal, onChunk }) => {
    const filePath = `${moduleId}/${path}`;
    this.requestedPaths.push(filePath);
    if (this.mode === 'offline') throw new TypeError('Network request failed');
    if (this.mode === 'refusing') throw new Error(`GET /packs/${filePath} returned status 503`);
    const bytes = this.files.get(filePath);
    if (!bytes) throw new Error(`GET /packs/${filePath} returned status 404`);

    for (let offset = 0; offset < bytes.length; offset += this.chunkSizeBytes) {
      const isStalled = this.mode === 'stalled' && offset + this.chunkSizeBytes >= bytes.length;
      await waitUnlessAborted(isStalled ? Infinity : this.chunkDelayMs, signal);
      onChunk(bytes.slice(offset, offset + this.chunkSizeBytes));
    }
  };
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectAsAborted = () =>
      reject(Object.assign(new Error('The request was aborted'), { name: 'AbortError' }));
    if (signal.aborted) return rejectAsAborted();
    if (delayMs === 0) return resolve();
    signal.addEventListener('abort', rejectAsAborted, { once: true });
    if (delayMs !== Infinity) setTimeout(resolve, delayMs);
  });
}
