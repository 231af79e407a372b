import { PROMPT_IDS, type PromptId } from '@/domain/pack';

import { describeUnknownWord, type Lexicon, type SpokenWord, transcribeText } from './lexicon';
import { createProblem, findRepeatedRows, type SourceLocation } from './problem';
import { readTable, type Table } from './table-reader';

/** Stands for the module's isolated sound in a prompt's text. */
export const SOUND_PLACEHOLDER = '{sound}';

export interface PromptRow extends SourceLocation {
  id: PromptId;
  text: string;
  /** Excludes `SOUND_PLACEHOLDER`. */
  words: SpokenWord[];
}

export function readPromptTable(filePath: string, lexicon: Lexicon): Table<PromptRow> {
  const table = readTable(filePath, ['id', 'text']);
  const problems = [...table.problems];
  const rows: PromptRow[] = [];
  for (const { line, values } of table.rows) {
    const id = PROMPT_IDS.find((candidate) => candidate === values.id);
    const words = transcribeText(values.text.replaceAll(SOUND_PLACEHOLDER, ' '), lexicon).map(
      ({ text, phonemes }) => ({ text, phonemes }),
    );
    const causes = words
      .filter((word) => word.phonemes.length === 0)
      .map((word) => describeUnknownWord(word.text));
    if (!id) causes.push(`id "${values.id}" must be one of ${PROMPT_IDS.join(', ')}`);
    problems.push(...causes.map((cause) => ({ filePath, line, cause })));
    if (id && causes.length === 0) rows.push({ filePath, line, id, text: values.text, words });
  }

  problems.push(
    ...findRepeatedRows(
      rows,
      (row) => row.id,
      (row, firstRow) => `id "${row.id}" is already defined on line ${firstRow.line}`,
    ),
  );
  if (table.problems.length === 0) {
    const missingIds = PROMPT_IDS.filter((id) => !table.rows.some((row) => row.values.id === id));
    problems.push(...missingIds.map((id) => createProblem({ filePath }, `id "${id}" is missing`)));
  }
  return { rows, problems };
}
