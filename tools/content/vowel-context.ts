import { z } from 'zod';

import { VOWEL_CONTEXTS, type VowelContext } from '@/domain/vowel-contexts';

import { isVowel, stripStress } from './phonemes';

/** General American merges these vowels before R; any other vowel before R counts as "er". */
const VOCALIC_R_CONTEXTS: Record<string, VowelContext> = {
  AA: 'ar',
  AO: 'or',
  OW: 'or',
  AE: 'air',
  EH: 'air',
  EY: 'air',
  IH: 'ear',
  IY: 'ear',
  AY: 'ire',
};

/** The vowel nearest to `targetIndex`; of two equally near, the one with primary stress. */
function findNearestVowel(phonemes: string[], targetIndex: number): string | undefined {
  for (let distance = 1; distance < phonemes.length; distance += 1) {
    const vowels = [phonemes[targetIndex - distance], phonemes[targetIndex + distance]].filter(
      isVowel,
    );
    if (vowels.length > 0) return vowels.find((vowel) => vowel?.endsWith('1')) ?? vowels[0];
  }
  return undefined;
}

export function getVowelContext(phonemes: string[], targetIndex: number): VowelContext {
  const target = stripStress(phonemes[targetIndex]);
  const previous = phonemes[targetIndex - 1];
  if (target === 'ER') return stripStress(previous) === 'AY' ? 'ire' : 'er';
  if (target === 'R' && isVowel(previous)) return VOCALIC_R_CONTEXTS[stripStress(previous)] ?? 'er';
  return z.enum(VOWEL_CONTEXTS).parse(stripStress(findNearestVowel(phonemes, targetIndex)));
}
