import type { ModuleId } from '@/domain/steps';

const VOWEL_PATTERN = /^(AA|AE|AH|AO|AW|AY|EH|ER|EY|IH|IY|OW|OY|UH|UW)[012]$/;
const CONSONANT_PATTERN = /^([BDFGKLMNPRSTVWYZ]|CH|DH|HH|JH|NG|SH|TH|ZH)$/;

const TARGET_PHONEMES: Record<ModuleId, string[]> = { R: ['R', 'ER'], S: ['S'], L: ['L'] };

export function isVowel(phoneme: string | undefined): boolean {
  return VOWEL_PATTERN.test(phoneme ?? '');
}

export function stripStress(phoneme: string | undefined): string {
  return phoneme?.replace(/\d/, '') ?? '';
}

export function findTargetIndexes(phonemes: string[], moduleId: ModuleId): number[] {
  return phonemes.flatMap((phoneme, index) =>
    TARGET_PHONEMES[moduleId].includes(stripStress(phoneme)) ? [index] : [],
  );
}

/** Returns one cause per symbol that is not CMUdict ARPAbet. */
export function checkPhonemeSymbols(phonemes: string[]): string[] {
  return phonemes
    .filter((phoneme) => !isVowel(phoneme) && !CONSONANT_PATTERN.test(phoneme))
    .map((phoneme) => `"${phoneme}" is not an ARPAbet consonant or a vowel with a stress digit`);
}
