import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { isClipCurrent, readTimings } from '../audio/timings';
import { listContentClips } from '../content/clips';
import type { ModuleContent } from '../content/module-content';
import type { ContentProblem } from '../content/problem';
import { listFiles } from './files';
import { getAudioPath } from './media-paths';

/** Loads each clip's human recording if it has one, and otherwise its current rendered file. */
export function readClipFiles(content: ModuleContent) {
  const moduleDirectory = path.join(content.contentDirectory, content.moduleId);
  const audioDirectory = path.join(moduleDirectory, 'audio');
  const recordingDirectory = path.join(moduleDirectory, 'recordings');
  const timings = readTimings(audioDirectory);
  const unusedRecordings = new Set(listFiles(recordingDirectory));
  const remedy = `run npm run render:audio -- ${content.moduleId}`;

  const dataByAudioPath = new Map<string, Uint8Array>();
  const problems: ContentProblem[] = [];
  for (const clip of listContentClips(content)) {
    const isRecorded = unusedRecordings.delete(clip.relativePath);
    const filePath = path.join(isRecorded ? recordingDirectory : audioDirectory, clip.relativePath);
    if (!existsSync(filePath)) {
      problems.push({ filePath, cause: `clip is missing; ${remedy}` });
    } else if (!isRecorded && !isClipCurrent(clip, timings)) {
      problems.push({ filePath, cause: `clip is stale for "${clip.text}"; ${remedy}` });
    } else {
      const data = readFileSync(filePath);
      if (data.length === 0) problems.push({ filePath, cause: 'clip is an empty file' });
      dataByAudioPath.set(getAudioPath(clip.relativePath), data);
    }
  }
  for (const relativePath of unusedRecordings) {
    problems.push({
      filePath: path.join(recordingDirectory, relativePath),
      cause: 'recording matches no clip; name it like the MP3 file under audio/ that it replaces',
    });
  }
  return { dataByAudioPath, problems };
}
