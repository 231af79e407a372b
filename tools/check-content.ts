import { parseTableSelection, runCommand } from './content/command-line';
import { getWordTablePath, readModuleContent } from './content/module-content';
import { formatProblem } from './content/problem';
import { groupByVowelContext } from './content/vowel-blocks';
import { WORD_POSITIONS } from './content/word-rules';
import type { WordRow } from './content/word-table';
import { readModulePictures } from './pictures/picture-rows';

function formatContextCounts(rows: WordRow[]): string {
  return [...groupByVowelContext(rows)]
    .sort(([, first], [, second]) => second.length - first.length)
    .map(([context, group]) => `${context} ${group.length}`)
    .join(', ');
}

runCommand(async () => {
  const { moduleIds, positions } = parseTableSelection(process.argv.slice(2));
  let problemCount = 0;
  for (const moduleId of moduleIds) {
    const content = readModuleContent(moduleId);
    const tablePaths = positions.map((position) => getWordTablePath(moduleId, position));
    const problems = [...content.problems, ...readModulePictures(content).problems].filter(
      ({ filePath }) =>
        positions.length === WORD_POSITIONS.length ||
        tablePaths.includes(filePath) ||
        filePath.endsWith('pronunciations.csv'),
    );
    for (const problem of problems) console.log(formatProblem(problem));
    problemCount += problems.length;

    for (const position of positions) {
      const rows = content.wordRows.filter((row) => row.position === position);
      console.log(`${moduleId} ${position}: ${rows.length} words (${formatContextCounts(rows)})`);
    }
  }
  if (problemCount > 0) throw new Error(`Problems found: ${problemCount}`);
  console.log('No problems found');
});
