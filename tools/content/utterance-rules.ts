import type { ModuleId } from '@/domain/steps';

import { describeUnknownWord, type Lexicon, type SpokenWord, transcribeText } from './lexicon';
import { findTargetIndexes } from './phonemes';
import type { ParseResult } from './word-rules';

export const UTTERANCE_KINDS = ['phrase', 'sentence'] as const;
export type UtteranceKind = (typeof UTTERANCE_KINDS)[number];

export interface Utterance {
  text: string;
  words: SpokenWord[];
  targetWordIndex: number;
  /** Index in `text` of the target word's first letter. */
  targetWordOffset: number;
}

export const UTTERANCE_RULES = {
  phrase: {
    minWordCount: 2,
    maxWordCount: 4,
    maxTemplateCount: 8,
    pattern: /^[a-zA-Z][a-zA-Z', ]*[a-zA-Z]$/,
    format: 'may hold only letters, apostrophes and commas, with no final punctuation',
  },
  sentence: {
    minWordCount: 4,
    maxWordCount: 8,
    maxTemplateCount: 2,
    pattern: /^[A-Z][a-zA-Z', ]*[a-zA-Z][.?!]$/,
    format:
      'must start with a capital, end with . ? or ! and otherwise hold only letters, apostrophes and commas',
  },
};

/** Parses a `phrase` or `sentence` cell in which `targetWord` must hold the only target sound. */
export function parseUtterance(
  text: string,
  kind: UtteranceKind,
  targetWord: string,
  moduleId: ModuleId,
  lexicon: Lexicon,
): ParseResult<Utterance> {
  const { minWordCount, maxWordCount, pattern, format } = UTTERANCE_RULES[kind];
  const words = transcribeText(text, lexicon);
  const targetWords = words.filter((word) => word.text.toLowerCase() === targetWord);

  const causes: string[] = [];
  if (!pattern.test(text)) causes.push(format);
  if (words.length < minWordCount || words.length > maxWordCount) {
    causes.push(`has ${words.length} words, expected ${minWordCount} to ${maxWordCount}`);
  }
  if (targetWords.length !== 1) {
    causes.push(`contains "${targetWord}" ${targetWords.length} times, expected once`);
  }
  for (const word of words.filter((candidate) => !targetWords.includes(candidate))) {
    if (word.phonemes.length === 0) causes.push(describeUnknownWord(word.text));
    if (findTargetIndexes(word.phonemes, moduleId).length > 0) {
      causes.push(`has another ${moduleId} in "${word.text}" (${word.phonemes.join(' ')})`);
    }
  }

  const [target] = targetWords;
  if (!target || causes.length > 0) {
    return { causes: causes.map((cause) => `${kind} "${text}": ${cause}`) };
  }
  return {
    value: {
      text,
      words: words.map((word) => ({ text: word.text, phonemes: word.phonemes })),
      targetWordIndex: words.indexOf(target),
      targetWordOffset: target.startIndex,
    },
    causes: [],
  };
}

/** The utterance in lower case with "_" for its target word and without punctuation. */
export function getTemplate({ words, targetWordIndex }: Utterance): string {
  return words
    .map((word, index) => (index === targetWordIndex ? '_' : word.text.toLowerCase()))
    .join(' ');
}
