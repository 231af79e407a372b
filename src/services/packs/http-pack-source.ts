import type { PackSource } from '../platform';

export function createHttpPackSource(baseUrl: string): PackSource {
  const packsUrl = `${baseUrl.replace(/\/+$/, '')}/packs`;
  return {
    async requestFile(moduleId, path, { signal, onChunk }) {
      const url = `${packsUrl}/${moduleId}/${path}`;
      const response = await fetch(url, { signal });
      const reader = response.body?.getReader();
      try {
        if (response.status !== 200 || !reader) {
          throw new Error(`GET ${url} returned status ${response.status}, expected 200`);
        }
        for (let part = await reader.read(); !part.done; part = await reader.read()) {
          onChunk(part.value);
        }
      } catch (error) {
        // Stops the transfer. It rejects when the stream has failed already.
        reader?.cancel().catch(() => undefined);
        throw error;
      }
    },
  };
}
