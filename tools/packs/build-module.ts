import { availableParallelism } from 'node:os';
import path from 'node:path';

import pMap from 'p-map';

import type { ModuleId } from '@/domain/steps';

import { readModuleContent } from '../content/module-content';
import { ContentError } from '../content/problem';
import { readModulePictures } from '../pictures/picture-rows';
import type { BuildDirectories } from './build-record';
import { readClipFiles } from './clip-files';
import { getImagePath } from './media-paths';
import { createPackFiles, writePackFiles } from './pack-files';
import { renderCachedPicture } from './picture-cache';
import { createStimuli } from './stimuli';

/** Builds one pack, or throws a `ContentError` with every problem and leaves the old pack as is. */
export async function buildModule(
  moduleId: ModuleId,
  { contentDirectory, outputDirectory, cacheDirectory }: BuildDirectories,
  onProgress: (completedCount: number, totalCount: number) => void,
): Promise<void> {
  const content = readModuleContent(moduleId, contentDirectory);
  const pictures = readModulePictures(content);
  const clips = readClipFiles(content);
  const problems = [...content.problems, ...pictures.problems, ...clips.problems];
  if (!content.settings || problems.length > 0) throw new ContentError(problems);

  const mediaFiles = new Map(clips.dataByAudioPath);
  let completedCount = 0;
  await pMap(
    pictures.svgByPicture,
    async ([picture, svg]) => {
      const data = await renderCachedPicture(svg, cacheDirectory).catch((error: unknown) => {
        throw new Error(`Picture "${picture}" failed to render: ${String(error)}`);
      });
      mediaFiles.set(getImagePath(picture), data);
      completedCount += 1;
      onProgress(completedCount, pictures.svgByPicture.size);
    },
    { concurrency: availableParallelism() },
  );

  const { version, picture } = content.settings;
  const stimuli = createStimuli(content, picture);
  const files = createPackFiles({ moduleId, version, stimuli, mediaFiles });
  writePackFiles(path.join(outputDirectory, moduleId), files);
}
