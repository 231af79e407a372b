import path from 'node:path';

import { parseAudioOptions } from './audio/command-options';
import { removeOrphanedClips, renderChangedClips } from './audio/render-module';
import { listContentClips } from './content/clips';
import { runCommand } from './content/command-line';
import { readModuleContent } from './content/module-content';
import { CONTENT_DIRECTORY } from './content/paths';
import { ContentError } from './content/problem';

runCommand(async () => {
  const { moduleIds, concurrency } = parseAudioOptions(process.argv.slice(2));
  const problems = [];
  for (const moduleId of moduleIds) {
    const content = readModuleContent(moduleId);
    const clips = listContentClips(content);
    const audioDirectory = path.join(CONTENT_DIRECTORY, moduleId, 'audio');
    const renderedCount = await renderChangedClips(clips, audioDirectory, concurrency);
    // The clips of a rejected row would look orphaned, so a typo must not trigger removal.
    const removedCount =
      content.problems.length === 0 ? await removeOrphanedClips(clips, audioDirectory) : 0;
    console.log(
      `${moduleId}: ${clips.length} clips, ${renderedCount} rendered, ${removedCount} removed`,
    );
    problems.push(...content.problems);
  }
  if (problems.length > 0) throw new ContentError(problems);
});
