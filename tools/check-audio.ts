import path from 'node:path';

import { checkClips } from './audio/check-module';
import { parseAudioOptions } from './audio/command-options';
import { summarizeReports } from './audio/summary';
import { listContentClips } from './content/clips';
import { runCommand } from './content/command-line';
import { readModuleContent } from './content/module-content';
import { CONTENT_DIRECTORY } from './content/paths';
import { formatProblem } from './content/problem';

runCommand(async () => {
  const { moduleIds, concurrency } = parseAudioOptions(process.argv.slice(2));
  let problemCount = 0;
  for (const moduleId of moduleIds) {
    const content = readModuleContent(moduleId);
    const moduleDirectory = path.join(CONTENT_DIRECTORY, moduleId);
    const clips = listContentClips(content);
    const reports = await checkClips(clips, moduleId, moduleDirectory, concurrency);
    const audioProblems = reports
      .filter((report) => report.causes.length > 0)
      .map(({ clip, filePath, causes }) => ({
        filePath,
        cause: `"${clip.text}": ${causes.join('; ')}`,
      }));
    // A rejected row has no clip to measure, so it fails this check too.
    const problems = [...content.problems, ...audioProblems];
    for (const problem of problems) console.log(formatProblem(problem));
    problemCount += problems.length;

    console.log(
      `${moduleId}: ${clips.length - audioProblems.length} of ${clips.length} clips pass`,
    );
    for (const line of summarizeReports(reports)) console.log(`  ${line}`);
  }
  if (problemCount > 0) throw new Error(`Problems found: ${problemCount}`);
});
