import type { ModuleId, StepId } from '@/domain/steps';

export const EXAMPLE_WORDS: Record<ModuleId, string> = {
  R: 'rabbit, carrot, star',
  S: 'sun, pencil, bus',
  L: 'lion, balloon, bell',
};

/** The plain line under each clinical name. */
export const STEP_DESCRIPTIONS: Record<StepId, string> = {
  bombard: 'Listen to the sound in words',
  discrim: 'Hear the difference',
  isolation: 'Say the sound by itself',
  wordInitial: 'At the start of a word',
  wordMedial: 'In the middle of a word',
  wordFinal: 'At the end of a word',
  phrase: 'In a few words together',
  sentence: 'In a whole sentence',
};
