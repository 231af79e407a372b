import type { Clip } from '../content/clips';
import { createLexicon, transcribeText } from '../content/lexicon';
import { SOUND_PLACEHOLDER } from '../content/prompt-table';

/** A clip with the dictionary's phonemes, whose target is its first phoneme unless overridden. */
export function createClip(kind: Clip['kind'], text: string, overrides: Partial<Clip> = {}): Clip {
  return {
    relativePath: `${kind}/${text.replace(/\W/g, '')}.mp3`,
    kind,
    text,
    ageGroup: null,
    position: null,
    words: transcribeText(text.replace(SOUND_PLACEHOLDER, ''), createLexicon()),
    targetWordIndex: kind === 'prompt' ? null : 0,
    targetPhonemeIndex: kind === 'prompt' ? null : 0,
    ...overrides,
  };
}

/** A one-word clip with explicit `phonemes`, such as "W AE1 B AH0 T" for "rabbit". */
export function createSpokenClip(kind: Clip['kind'], text: string, phonemes: string): Clip {
  return createClip(kind, text, { words: [{ text, phonemes: phonemes.split(' ') }] });
}
