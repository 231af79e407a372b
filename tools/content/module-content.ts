import path from 'node:path';

import type { ModuleId } from '@/domain/steps';

import { type DiscriminationRow, readDiscriminationTable } from './discrimination-table';
import { readLexicon } from './lexicon';
import { type ModuleSettings, readModuleSettings } from './module-settings';
import { CONTENT_DIRECTORY } from './paths';
import type { ContentProblem } from './problem';
import { type PromptRow, readPromptTable } from './prompt-table';
import { WORD_POSITIONS, type WordPosition } from './word-rules';
import { checkRepetition, readWordTable, type WordRow } from './word-table';

/** The valid rows of a module's tables. The module is complete when `problems` is empty. */
export interface ModuleContent {
  moduleId: ModuleId;
  contentDirectory: string;
  settings?: ModuleSettings;
  wordRows: WordRow[];
  discriminationRows: DiscriminationRow[];
  promptRows: PromptRow[];
  problems: ContentProblem[];
}

export function getWordTablePath(
  moduleId: ModuleId,
  position: WordPosition,
  contentDirectory = CONTENT_DIRECTORY,
): string {
  return path.join(contentDirectory, moduleId, `${position}.csv`);
}

export function getSettingsPath(moduleId: ModuleId, contentDirectory = CONTENT_DIRECTORY): string {
  return path.join(contentDirectory, moduleId, 'module.json');
}

export function readModuleContent(
  moduleId: ModuleId,
  contentDirectory = CONTENT_DIRECTORY,
): ModuleContent {
  const moduleDirectory = path.join(contentDirectory, moduleId);
  const { settings, problems: settingsProblems } = readModuleSettings(
    getSettingsPath(moduleId, contentDirectory),
  );
  const { lexicon, problems: lexiconProblems } = readLexicon(
    path.join(moduleDirectory, 'pronunciations.csv'),
  );
  const wordTables = WORD_POSITIONS.map((position) =>
    readWordTable(
      getWordTablePath(moduleId, position, contentDirectory),
      position,
      moduleId,
      lexicon,
    ),
  );
  const wordRows = wordTables.flatMap((table) => table.rows);
  const discriminationTable = readDiscriminationTable(
    path.join(moduleDirectory, 'discrimination.csv'),
    moduleId,
    wordRows,
  );
  const promptTable = readPromptTable(path.join(contentDirectory, 'prompts.csv'), lexicon);

  return {
    moduleId,
    contentDirectory,
    settings,
    wordRows,
    discriminationRows: discriminationTable.rows,
    promptRows: promptTable.rows,
    problems: [
      ...settingsProblems,
      ...lexiconProblems,
      ...wordTables.flatMap((table) => table.problems),
      ...checkRepetition(wordRows),
      ...discriminationTable.problems,
      ...promptTable.problems,
    ],
  };
}
