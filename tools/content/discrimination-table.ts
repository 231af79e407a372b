import { EXPECTED_COUNTS } from '@/domain/pack';
import { AGE_GROUPS, type AgeGroup, type ModuleId } from '@/domain/steps';

import { checkPhonemeSymbols, findTargetIndexes, isVowel } from './phonemes';
import { createProblem, findRepeatedRows, type SourceLocation } from './problem';
import { readTable, type Table } from './table-reader';
import type { WordRow } from './word-table';

const PAIRS_PER_AGE_GROUP = EXPECTED_COUNTS.discrim / AGE_GROUPS.length / 2;

export interface DiscriminationRow extends SourceLocation {
  ageGroup: AgeGroup;
  wordRow: WordRow;
  errorPhonemes: string[];
}

function checkErrorPhonemes(errorPhonemes: string[], moduleId: ModuleId): string[] {
  const causes = checkPhonemeSymbols(errorPhonemes);
  const subject = `errorPhonemes "${errorPhonemes.join(' ')}"`;
  if (findTargetIndexes(errorPhonemes, moduleId).length > 0) {
    causes.push(`${subject} still contains ${moduleId}`);
  }
  if (!errorPhonemes.some(isVowel)) causes.push(`${subject} has no vowel`);
  return causes;
}

export function readDiscriminationTable(
  filePath: string,
  moduleId: ModuleId,
  wordRows: WordRow[],
): Table<DiscriminationRow> {
  const table = readTable(filePath, ['ageGroup', 'word', 'errorPhonemes']);
  const problems = [...table.problems];
  const rows: DiscriminationRow[] = [];
  for (const { line, values } of table.rows) {
    const ageGroup = AGE_GROUPS.find((candidate) => candidate === values.ageGroup);
    const wordRow = wordRows.find((row) => row.word.text === values.word);
    const errorPhonemes = values.errorPhonemes.split(' ');
    const causes = checkErrorPhonemes(errorPhonemes, moduleId);
    if (!ageGroup) causes.push(`ageGroup "${values.ageGroup}" must be ${AGE_GROUPS.join(' or ')}`);
    if (!wordRow) causes.push(`word "${values.word}" has no valid row in the word tables`);
    if (moduleId === 'L' && wordRow?.position === 'medial') {
      causes.push(`word "${values.word}" has a medial L, whose errors the voice renders unreliably`);
    }
    problems.push(...causes.map((cause) => ({ filePath, line, cause })));
    if (ageGroup && wordRow && causes.length === 0) {
      rows.push({ filePath, line, ageGroup, wordRow, errorPhonemes });
    }
  }

  problems.push(
    ...findRepeatedRows(
      rows,
      (row) => `${row.ageGroup} ${row.wordRow.word.text}`,
      (row, firstRow) =>
        `word "${row.wordRow.word.text}" is already listed for ${row.ageGroup} on line ${firstRow.line}`,
    ),
  );
  for (const ageGroup of AGE_GROUPS) {
    const rowCount = table.rows.filter((row) => row.values.ageGroup === ageGroup).length;
    if (table.problems.length === 0 && rowCount !== PAIRS_PER_AGE_GROUP) {
      const cause = `has ${rowCount} rows for ${ageGroup}, expected ${PAIRS_PER_AGE_GROUP}`;
      problems.push(createProblem({ filePath }, cause));
    }
  }
  return { rows, problems };
}
