import type { Manifest } from '@/domain/pack';
import type { PackSource } from '@/services/platform';

import type { PreviewOptions } from './options';

const SLOW_CHUNK_BYTES = 32_768;
const SLOW_CHUNK_DELAY_MS = 100;

type FileRequest = Parameters<PackSource['requestFile']>;

async function readWholeFile(source: PackSource, [moduleId, path, { signal }]: FileRequest) {
  const chunks: BlobPart[] = [];
  await source.requestFile(moduleId, path, {
    signal,
    onChunk: (chunk) => chunks.push(chunk.slice()),
  });
  return new Uint8Array(await new Blob(chunks).arrayBuffer());
}

function createSlowSource(source: PackSource): PackSource {
  return {
    async requestFile(...request) {
      const [, , { signal, onChunk }] = request;
      const bytes = await readWholeFile(source, request);
      for (let offset = 0; offset < bytes.length; offset += SLOW_CHUNK_BYTES) {
        await new Promise((resolve) => setTimeout(resolve, SLOW_CHUNK_DELAY_MS));
        signal.throwIfAborted();
        onChunk(bytes.subarray(offset, offset + SLOW_CHUNK_BYTES));
      }
    },
  };
}

function createStalledSource(): PackSource {
  return {
    requestFile: (_moduleId, _path, { signal }) =>
      new Promise((_resolve, reject) => {
        signal.throwIfAborted();
        signal.addEventListener('abort', () => reject(signal.reason));
      }),
  };
}

function createRefusingSource(): PackSource {
  return {
    requestFile: (moduleId, path) =>
      Promise.reject(new Error(`GET /packs/${moduleId}/${path} returned status 503, expected 200`)),
  };
}

function createMiscountedSource(source: PackSource): PackSource {
  return {
    async requestFile(...request) {
      const [, path, { onChunk }] = request;
      if (path !== 'manifest.json') return source.requestFile(...request);
      const json = new TextDecoder().decode(await readWholeFile(source, request));
      const manifest = JSON.parse(json) as Manifest;
      manifest.counts.wordInitial -= 1;
      onChunk(new TextEncoder().encode(JSON.stringify(manifest)));
    },
  };
}

/** Each wraps the real HTTP source. */
export const PACK_SOURCE_FACTORIES: Record<
  PreviewOptions['packSource'],
  (source: PackSource) => PackSource
> = {
  good: (source) => source,
  slow: createSlowSource,
  stalled: createStalledSource,
  refusing: createRefusingSource,
  miscounted: createMiscountedSource,
};
