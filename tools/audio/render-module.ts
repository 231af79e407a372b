import { existsSync } from 'node:fs';
import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';

import type { Clip } from '../content/clips';

import { mapBatches } from './batches';
import { renderBatch } from './render-batch';
import { isClipCurrent, readTimings, writeTimings } from './timings';

/** Renders the missing and stale `clips`, and returns their count. */
export async function renderChangedClips(
  clips: Clip[],
  audioDirectory: string,
  concurrency: number,
): Promise<number> {
  await mkdir(audioDirectory, { recursive: true });
  const timings = readTimings(audioDirectory);
  const changedClips = clips.filter(
    (clip) =>
      !isClipCurrent(clip, timings) || !existsSync(path.join(audioDirectory, clip.relativePath)),
  );
  // Saving after each batch lets an interrupted run resume.
  const renderAndSave = async (batch: Clip[]) => {
    for (const [relativePath, timing] of await renderBatch(batch, audioDirectory)) {
      timings.set(relativePath, timing);
    }
    writeTimings(audioDirectory, timings);
  };
  // Prompts go last because they include the isolated sound.
  const prompts = changedClips.filter((clip) => clip.kind === 'prompt');
  const stimuli = changedClips.filter((clip) => clip.kind !== 'prompt');
  await mapBatches(stimuli, renderAndSave, { title: 'Rendering', concurrency });
  await mapBatches(prompts, renderAndSave, { title: 'Rendering prompts', concurrency });
  return changedClips.length;
}

/** Deletes the files and timings that belong to none of `clips`, and returns the file count. */
export async function removeOrphanedClips(clips: Clip[], audioDirectory: string): Promise<number> {
  const relativePaths = new Set(clips.map((clip) => clip.relativePath));
  const orphanedPaths = (await readdir(audioDirectory, { recursive: true }))
    .map((filePath) => filePath.replaceAll(path.sep, '/'))
    .filter((filePath) => filePath.endsWith('.mp3') && !relativePaths.has(filePath));
  await Promise.all(orphanedPaths.map((filePath) => rm(path.join(audioDirectory, filePath))));
  const timings = [...readTimings(audioDirectory)];
  writeTimings(audioDirectory, new Map(timings.filter(([key]) => relativePaths.has(key))));
  return orphanedPaths.length;
}
