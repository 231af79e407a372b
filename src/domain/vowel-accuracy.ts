import type { Trial } from './session';
import type { VowelContext } from './vowel-contexts';

export const MIN_CONTEXT_TRIALS = 5;

export interface VowelAccuracy {
  contextVowel: VowelContext;
  exampleWord: string;
  correctCount: number;
  attemptedCount: number;
}

/** Keeps the contexts with at least `MIN_CONTEXT_TRIALS` trials, most accurate first. */
export function rankVowelContexts(contexts: VowelAccuracy[]): VowelAccuracy[] {
  return contexts
    .filter((context) => context.attemptedCount >= MIN_CONTEXT_TRIALS)
    .sort(
      (first, second) =>
        second.correctCount * first.attemptedCount - first.correctCount * second.attemptedCount ||
        second.attemptedCount - first.attemptedCount,
    );
}

export function summarizeVowelContexts(
  trials: Pick<Trial, 'contextVowel' | 'targetWord' | 'score'>[],
): VowelAccuracy[] {
  const contexts = new Map<VowelContext, VowelAccuracy>();
  for (const { contextVowel, targetWord, score } of trials) {
    if (contextVowel === null || score === 'heard' || score === 'skipped') continue;
    const context = contexts.get(contextVowel) ?? {
      contextVowel,
      exampleWord: targetWord,
      correctCount: 0,
      attemptedCount: 0,
    };
    context.attemptedCount += 1;
    if (score === 'correct') context.correctCount += 1;
    contexts.set(contextVowel, context);
  }
  return rankVowelContexts([...contexts.values()]);
}
