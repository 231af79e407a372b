import { createRequire } from 'node:module';

import { checkPhonemeSymbols } from './phonemes';
import { type ContentProblem, createProblem, findRepeatedRows } from './problem';
import { readTable } from './table-reader';

/** The dictionary's first entry for these is as likely wrong as right, so each needs an override. */
const HETERONYMS = new Set(
  'bass bow close dove excuse lead live lives minute read record sow tear tears use uses wind winds wound'.split(
    ' ',
  ),
);

export interface Lexicon {
  /** Undefined for a word that needs a row in pronunciations.csv. */
  getPhonemes: (word: string) => string[] | undefined;
}

export interface SpokenWord {
  text: string;
  phonemes: string[];
}

let dictionaryModule: typeof import('cmu-pronouncing-dictionary') | undefined;

/** Loading takes half a second, which a build with nothing to do should not spend. */
function loadDictionary(): Record<string, string> {
  dictionaryModule ??= createRequire(__filename)(
    'cmu-pronouncing-dictionary',
  ) as typeof import('cmu-pronouncing-dictionary');
  return dictionaryModule.dictionary;
}

export function createLexicon(overrides = new Map<string, string[]>()): Lexicon {
  const dictionary = loadDictionary();
  return {
    getPhonemes(word) {
      const key = word.toLowerCase();
      if (overrides.has(key)) return overrides.get(key);
      if (HETERONYMS.has(key) || !Object.hasOwn(dictionary, key)) return undefined;
      return dictionary[key]?.replace(/ #.*/, '').split(' ');
    },
  };
}

export function describeUnknownWord(word: string): string {
  const reason = HETERONYMS.has(word.toLowerCase())
    ? 'has more than one pronunciation'
    : 'is not in the dictionary';
  return `"${word}" ${reason}; add its phonemes to pronunciations.csv`;
}

export function readLexicon(filePath: string): { lexicon: Lexicon; problems: ContentProblem[] } {
  const { rows, problems } = readTable(filePath, ['word', 'phonemes']);
  const overrides = new Map<string, string[]>();
  for (const row of rows) {
    const phonemes = row.values.phonemes.split(' ');
    const causes = checkPhonemeSymbols(phonemes);
    problems.push(...causes.map((cause) => createProblem(row, cause)));
    if (causes.length === 0) overrides.set(row.values.word.toLowerCase(), phonemes);
  }
  problems.push(
    ...findRepeatedRows(
      rows,
      (row) => row.values.word.toLowerCase(),
      (row, firstRow) => `"${row.values.word}" is already defined on line ${firstRow.line}`,
    ),
  );
  return { lexicon: createLexicon(overrides), problems };
}

/** Splits `text` into words. `phonemes` is empty for a word that `lexicon` lacks. */
export function transcribeText(text: string, lexicon: Lexicon) {
  return [...text.matchAll(/[a-z]+(?:'[a-z]+)*/gi)].map((match) => ({
    text: match[0],
    phonemes: lexicon.getPhonemes(match[0]) ?? [],
    startIndex: match.index,
  }));
}
