import { strFromU8, strToU8 } from 'fflate';

import type { Manifest } from '@/domain/pack';
import type { ModuleId } from '@/domain/steps';
import type { PackSource, Platform, SqlConnection } from '@/services/platform';

const STORAGE_KEY = 'driver-faults';
const POLL_INTERVAL_MS = 50;
const STALLED_FILE_PREFIX = 'media-04';

type PackFault = 'offline' | 'stalledManifest' | 'stalledMedia' | 'newerFormat' | 'newerVersion';

export interface Faults {
  /** Applies to each statement that matches the regular expression `pattern`. */
  sql?: { pattern: string; effect: 'pending' | 'invalidRows' | { errorMessage: string } };
  packs?: Partial<Record<ModuleId, PackFault>>;
  recorder?: 'emptyTake';
}

let faults = JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}') as Faults;

/** Replaces the current faults. They survive a reload, so that they can affect a launch. */
export function setFaults(newFaults: Faults): void {
  faults = newFaults;
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(faults));
}

async function waitWhile(condition: () => boolean): Promise<void> {
  while (condition()) await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
}

function getSqlEffect(sql: string) {
  return faults.sql && new RegExp(faults.sql.pattern).test(sql) ? faults.sql.effect : undefined;
}

async function applySqlFault(sql: string): Promise<void> {
  await waitWhile(() => getSqlEffect(sql) === 'pending');
  const effect = getSqlEffect(sql);
  if (typeof effect === 'object') throw new Error(effect.errorMessage);
}

function injectSqlFaults(connection: SqlConnection): SqlConnection {
  return {
    ...connection,
    run: (sql, parameters) => applySqlFault(sql).then(() => connection.run(sql, parameters)),
    async getAll<Row>(...[sql, parameters]: Parameters<SqlConnection['getAll']>) {
      await applySqlFault(sql);
      if (getSqlEffect(sql) === 'invalidRows') return [{} as Row];
      return connection.getAll<Row>(sql, parameters);
    },
  };
}

function injectPackFaults(source: PackSource): PackSource {
  return {
    async requestFile(moduleId, path, options) {
      const isManifest = path === 'manifest.json';
      await waitWhile(() => {
        options.signal.throwIfAborted();
        const fault = faults.packs?.[moduleId];
        return isManifest
          ? fault === 'stalledManifest'
          : fault === 'stalledMedia' && path.startsWith(STALLED_FILE_PREFIX);
      });
      const fault = faults.packs?.[moduleId];
      if (fault === 'offline') throw new Error('Network request failed');
      if (!isManifest || (fault !== 'newerFormat' && fault !== 'newerVersion')) {
        return source.requestFile(moduleId, path, options);
      }
      let json = '';
      const onChunk = (chunk: Uint8Array) => (json += strFromU8(chunk));
      await source.requestFile(moduleId, path, { ...options, onChunk });
      const manifest = JSON.parse(json) as Manifest;
      const fieldName = fault === 'newerFormat' ? 'formatVersion' : 'version';
      options.onChunk(
        strToU8(JSON.stringify({ ...manifest, [fieldName]: manifest[fieldName] + 1 })),
      );
    },
  };
}

export function injectFaults(platform: Platform): Platform {
  const { sqlEngine, packSource, recorder } = platform;
  return {
    ...platform,
    sqlEngine: { ...sqlEngine, openDatabase: () => sqlEngine.openDatabase().then(injectSqlFaults) },
    packSource: injectPackFaults(packSource),
    recorder: {
      ...recorder,
      async stop(destination) {
        if (faults.recorder !== 'emptyTake') return recorder.stop(destination);
        await recorder.cancel();
        throw new Error('The take is empty');
      },
    },
  };
}
