import type { ModuleId } from '@/domain/steps';
import type { VowelContext } from '@/domain/vowel-contexts';

import { describeUnknownWord, type Lexicon } from './lexicon';
import { findTargetIndexes, isVowel, stripStress } from './phonemes';
import { getVowelContext } from './vowel-context';

export const WORD_POSITIONS = ['initial', 'medial', 'final'] as const;
export type WordPosition = (typeof WORD_POSITIONS)[number];

export interface TargetWord {
  /** Lower case, without brackets. */
  text: string;
  phonemes: string[];
  targetPhonemeIndex: number;
  /** The bracketed letters of `text`, end exclusive. */
  targetStartIndex: number;
  targetEndIndex: number;
  syllableCount: number;
  vowelContext: VowelContext;
}

/** Either `value` or at least one cause. */
export interface ParseResult<Value> {
  value?: Value;
  causes: string[];
}

const TARGET_SPELLINGS: Record<ModuleId, RegExp> = {
  R: /^(w|[aeiouy]*)rr?[he]?$/,
  S: /^(p?ss?|sc|st|sw|cc?|xc?|zz?)e?$/,
  L: /^[aeiou]?ll?e?$/,
};
const VOICELESS_BEFORE_PLURAL = ['P', 'T', 'K', 'F', 'TH'];
/** Largest difference between the relative offsets of the brackets and of the target phoneme. */
const MAX_BRACKET_OFFSET = 0.3;

function checkPosition(word: TargetWord, position: WordPosition, moduleId: ModuleId): string[] {
  const { text, phonemes, targetPhonemeIndex: index } = word;
  const isLast = index === phonemes.length - 1;
  if (position === 'initial') {
    if (index !== 0 || !isVowel(phonemes[1])) return [`must start with ${moduleId} before a vowel`];
    return moduleId === 'R' && !text.startsWith('r') ? ['must start with the letter r'] : [];
  }
  if (position === 'medial') {
    if (index === 0 || isLast) return [`must have ${moduleId} neither first nor last`];
    const isInBlend = !phonemes.slice(0, index + 1).some(isVowel);
    return isInBlend ? [`has ${moduleId} in a word-initial blend`] : [];
  }
  if (!isLast) return [`must end with ${moduleId}`];
  const isPlural =
    moduleId === 'S' &&
    text.endsWith('s') &&
    VOICELESS_BEFORE_PLURAL.includes(stripStress(phonemes[index - 1]));
  return isPlural ? ['ends with a plural or verb ending'] : [];
}

function checkBrackets(word: TargetWord, position: WordPosition, moduleId: ModuleId): string[] {
  const { text, phonemes, targetPhonemeIndex, targetStartIndex, targetEndIndex } = word;
  const prefix = text.slice(0, targetStartIndex);
  const letters = text.slice(targetStartIndex, targetEndIndex);
  const suffix = text.slice(targetEndIndex);

  const isHardC = letters === 'c' && !/^[eiy]/.test(suffix);
  if (!TARGET_SPELLINGS[moduleId].test(letters) || isHardC) {
    return [`has brackets around "${letters}", which does not spell ${moduleId}`];
  }
  const splitLetter = /([rsl])\|\1/.exec(`${prefix}|${letters}|${suffix}`)?.[1];
  if (splitLetter) return [`must have both letters of "${splitLetter.repeat(2)}" in the brackets`];

  const letterOffset = (targetStartIndex + targetEndIndex) / 2 / text.length;
  const phonemeOffset = (targetPhonemeIndex + 0.5) / phonemes.length;
  const isAligned = {
    initial: prefix === '',
    medial: Math.abs(letterOffset - phonemeOffset) <= MAX_BRACKET_OFFSET,
    final: /^e?$/.test(suffix),
  }[position];
  if (!isAligned) return [`has brackets that are not at its ${position} ${moduleId}`];

  const isVocalicR = moduleId === 'R' && !isVowel(phonemes[targetPhonemeIndex + 1]);
  return isVocalicR && !/[aeiouy]/.test(letters)
    ? ['must have the vowel letters before R in the brackets too']
    : [];
}

/** The dictionary gives "ire" two vowels, AY ER, but it is one syllable, as in "vampire". */
function countWordSyllables(text: string, phonemes: string[]): number {
  const hasIre = text.includes('ire') && /AY\d ER0/.test(phonemes.join(' '));
  return phonemes.filter(isVowel).length - (hasIre ? 1 : 0);
}

export function removeBrackets(cell: string): string {
  return cell.replace(/[[\]]/g, '');
}

/** Parses a `word` cell such as "pa[rr]ot" and checks it against the rules of `position`. */
export function parseTargetWord(
  cell: string,
  position: WordPosition,
  moduleId: ModuleId,
  lexicon: Lexicon,
): ParseResult<TargetWord> {
  if (!/^[a-z]*\[[a-z]+\][a-z]*$/.test(cell)) {
    return { causes: [`word "${cell}" must be lower-case letters with one pair of brackets`] };
  }
  const text = removeBrackets(cell);
  const phonemes = lexicon.getPhonemes(text);
  if (!phonemes) return { causes: [describeUnknownWord(text)] };

  const subject = `word "${cell}" (${phonemes.join(' ')})`;
  const syllableCount = countWordSyllables(text, phonemes);
  if (syllableCount < 1 || syllableCount > 2) {
    return { causes: [`${subject} has ${syllableCount} syllables, expected 1 or 2`] };
  }
  const targetIndexes = findTargetIndexes(phonemes, moduleId);
  const [targetPhonemeIndex] = targetIndexes;
  if (targetPhonemeIndex === undefined || targetIndexes.length > 1) {
    return { causes: [`${subject} has ${targetIndexes.length} ${moduleId} sounds, expected 1`] };
  }

  const word: TargetWord = {
    text,
    phonemes,
    targetPhonemeIndex,
    targetStartIndex: cell.indexOf('['),
    targetEndIndex: cell.indexOf(']') - 1,
    syllableCount,
    vowelContext: getVowelContext(phonemes, targetPhonemeIndex),
  };
  const [cause] = [
    ...checkPosition(word, position, moduleId),
    ...checkBrackets(word, position, moduleId),
  ];
  return cause ? { causes: [`${subject} ${cause}`] } : { value: word, causes: [] };
}
