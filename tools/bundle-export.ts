import { mkdir, readFile, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { CACHE_DIRECTORY, DIST_DIRECTORY } from './content/paths';
import { runExpo, UNREACHABLE_PACK_URL } from './expo-cli';

export const MAX_BYTECODE_BYTES = 5_600_000;

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = path.join(DIST_DIRECTORY, 'bundles');
/** Metro caches inlined variables there, and a store build must not reuse this pack URL. */
const TEMPORARY_DIRECTORY = path.join(CACHE_DIRECTORY, 'bundles');
const DEVELOPMENT_MODULE_PATTERN = /^(dev|test|tools|server)\/|^src\/.*\.test\.tsx?$/;

type PlatformName = (typeof PLATFORMS)[number];

export interface ExportedBundle {
  platform: PlatformName;
  bytecodeBytes: number;
  /** Relative to the project root. */
  modulePaths: string[];
}

interface ExportMetadata {
  fileMetadata: Record<PlatformName, { bundle: string }>;
}

async function readJson<Value>(filePath: string): Promise<Value> {
  return JSON.parse(await readFile(filePath, 'utf8')) as Value;
}

/** Exports the release Hermes bundles to dist/bundles/. */
export async function exportBundles(): Promise<ExportedBundle[]> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(TEMPORARY_DIRECTORY, { recursive: true });
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await runExpo(
    ['export', ...platformArguments, '--output-dir', OUTPUT_DIRECTORY, '--source-maps'],
    {
      EXPO_PUBLIC_PACK_URL: UNREACHABLE_PACK_URL,
      TMPDIR: TEMPORARY_DIRECTORY,
      TEMP: TEMPORARY_DIRECTORY,
    },
  );
  const metadata = await readJson<ExportMetadata>(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
  return Promise.all(
    PLATFORMS.map(async (platform) => {
      const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.fileMetadata[platform].bundle);
      const { sources } = await readJson<{ sources: string[] }>(`${bundlePath}.map`);
      const modulePaths = sources.map((source) => source.replaceAll('\\', '/').replace(/^\//, ''));
      return { platform, bytecodeBytes: (await stat(bundlePath)).size, modulePaths };
    }),
  );
}

export function assertReleaseModules({ platform, modulePaths }: ExportedBundle): void {
  // Without this, a change in the source map's path format would disable the check below.
  if (!modulePaths.includes('src/App.tsx')) {
    throw new Error(`The source map of the ${platform} bundle does not list src/App.tsx`);
  }
  const developmentPaths = modulePaths.filter((name) => DEVELOPMENT_MODULE_PATTERN.test(name));
  if (developmentPaths.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development modules: ${developmentPaths.join(', ')}`,
    );
  }
}
