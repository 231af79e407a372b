import path from 'node:path';

import { Presets, SingleBar } from 'cli-progress';

import { MODULE_IDS, type ModuleId } from '@/domain/steps';

import { CACHE_DIRECTORY, CONTENT_DIRECTORY, PACK_DIRECTORY } from '../content/paths';
import { buildModule } from './build-module';
import { type BuildDirectories, hashPackInputs, isPackCurrent, recordBuild } from './build-record';

export interface BuildOptions extends Partial<BuildDirectories> {
  moduleIds?: readonly ModuleId[];
  /** Receives the progress bar; standard error by default. */
  progressStream?: NodeJS.WritableStream;
}

export interface BuildResult {
  moduleId: ModuleId;
  directory: string;
  wasRebuilt: boolean;
}

async function buildWithProgressBar(
  moduleId: ModuleId,
  directories: BuildDirectories,
  stream: NodeJS.WritableStream,
): Promise<void> {
  const progressBar = new SingleBar(
    {
      format: `Building pack ${moduleId} {bar} {value}/{total} pictures`,
      stream,
      noTTYOutput: true,
      notTTYSchedule: 5000,
    },
    Presets.shades_classic,
  );
  try {
    await buildModule(moduleId, directories, (completedCount, totalCount) => {
      if (completedCount === 1) progressBar.start(totalCount, completedCount);
      else progressBar.update(completedCount);
    });
  } finally {
    progressBar.stop();
  }
}

/** Builds each pack whose sources or output changed. By default: content/ to dist/packs/. */
export async function buildPacks({
  moduleIds = MODULE_IDS,
  contentDirectory = CONTENT_DIRECTORY,
  outputDirectory = PACK_DIRECTORY,
  cacheDirectory = CACHE_DIRECTORY,
  progressStream = process.stderr,
}: BuildOptions = {}): Promise<BuildResult[]> {
  const directories = { contentDirectory, outputDirectory, cacheDirectory };
  const results: BuildResult[] = [];
  for (const moduleId of moduleIds) {
    const inputHash = hashPackInputs(moduleId, contentDirectory);
    const wasRebuilt = !isPackCurrent(moduleId, inputHash, directories);
    if (wasRebuilt) {
      await buildWithProgressBar(moduleId, directories, progressStream);
      recordBuild(moduleId, inputHash, directories);
    }
    results.push({ moduleId, directory: path.join(outputDirectory, moduleId), wasRebuilt });
  }
  return results;
}
