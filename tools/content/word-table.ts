import { EXPECTED_COUNTS } from '@/domain/pack';
import { getStepId, type ModuleId } from '@/domain/steps';

import type { Lexicon } from './lexicon';
import { stripStress } from './phonemes';
import { createProblem, findRepeatedRows, formatLocation, type SourceLocation } from './problem';
import { readTable, type Table } from './table-reader';
import {
  getTemplate,
  parseUtterance,
  type Utterance,
  UTTERANCE_KINDS,
  UTTERANCE_RULES,
} from './utterance-rules';
import { groupByVowelContext, orderInVowelBlocks } from './vowel-blocks';
import { parseTargetWord, removeBrackets, type TargetWord, type WordPosition } from './word-rules';

export const WORD_COLUMNS = ['word', 'picture', 'phrase', 'sentence'] as const;
const OPENING_WORD_COUNT = 40;
const MIN_OPENING_CONTEXT_COUNT = 4;

export interface WordRow extends SourceLocation {
  position: WordPosition;
  word: TargetWord;
  picture: string;
  phrase: Utterance;
  sentence: Utterance;
}

function checkContextBalance(rows: WordRow[], expectedRowCount: number): string[] {
  const maxCount = expectedRowCount / 2;
  const causes = [...groupByVowelContext(rows)]
    .filter(([, group]) => group.length > maxCount)
    .map(
      ([context, group]) =>
        `vowel context "${context}" has ${group.length} words, expected at most ${maxCount}`,
    );
  const openingRows = orderInVowelBlocks(rows).slice(0, OPENING_WORD_COUNT);
  const contextCount = groupByVowelContext(openingRows).size;
  if (rows.length === expectedRowCount && contextCount < MIN_OPENING_CONTEXT_COUNT) {
    causes.push(
      `the first ${OPENING_WORD_COUNT} words in drill order have ${contextCount} vowel contexts, expected at least ${MIN_OPENING_CONTEXT_COUNT}`,
    );
  }
  return causes;
}

/** Returns the valid rows of one position's table and a problem for every broken rule. */
export function readWordTable(
  filePath: string,
  position: WordPosition,
  moduleId: ModuleId,
  lexicon: Lexicon,
): Table<WordRow> {
  const table = readTable(filePath, WORD_COLUMNS);
  const problems = [...table.problems];
  const rows: WordRow[] = [];
  for (const { line, values } of table.rows) {
    const text = removeBrackets(values.word).toLowerCase();
    const word = parseTargetWord(values.word, position, moduleId, lexicon);
    const phrase = parseUtterance(values.phrase, 'phrase', text, moduleId, lexicon);
    const sentence = parseUtterance(values.sentence, 'sentence', text, moduleId, lexicon);
    const causes = [...word.causes, ...phrase.causes, ...sentence.causes];
    problems.push(...causes.map((cause) => ({ filePath, line, cause })));
    if (word.value && phrase.value && sentence.value) {
      rows.push({
        filePath,
        line,
        position,
        word: word.value,
        picture: values.picture,
        phrase: phrase.value,
        sentence: sentence.value,
      });
    }
  }

  const expectedRowCount = EXPECTED_COUNTS[getStepId({ level: 'word', position })];
  const tableCauses = checkContextBalance(rows, expectedRowCount);
  if (table.problems.length === 0 && table.rows.length !== expectedRowCount) {
    tableCauses.push(`has ${table.rows.length} rows, expected ${expectedRowCount}`);
  }
  problems.push(...tableCauses.map((cause) => createProblem({ filePath }, cause)));
  return { rows, problems };
}

/** The rules that span a module's three tables: no repeated word, homophone or template. */
export function checkRepetition(rows: WordRow[]) {
  const templateProblems = UTTERANCE_KINDS.flatMap((kind) => {
    const { maxTemplateCount } = UTTERANCE_RULES[kind];
    return findRepeatedRows(
      rows,
      (row) => getTemplate(row[kind]),
      (row) =>
        `${kind} template "${getTemplate(row[kind])}" occurs more than ${maxTemplateCount} times in the module`,
      maxTemplateCount,
    );
  });
  const wordProblems = findRepeatedRows(
    rows,
    (row) => row.word.phonemes.map(stripStress).join(' '),
    (row, firstRow) =>
      `word "${row.word.text}" repeats or is a homophone of "${firstRow.word.text}" at ${formatLocation(firstRow)}`,
  );
  return [...wordProblems, ...templateProblems];
}
