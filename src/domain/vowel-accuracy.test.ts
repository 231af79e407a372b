import type { Trial } from './session';
import { summarizeVowelContexts } from './vowel-accuracy';
import { VOWEL_CONTEXT_LABELS } from './vowel-contexts';

function createTrials(contextVowel: Trial['contextVowel'], score: Trial['score'], count: number) {
  return Array.from({ length: count }, () => ({ contextVowel, score, targetWord: 'car' }));
}

it('lists contexts of at least five trials, most accurate first', () => {
  const trials = [
    ...createTrials('ar', 'correct', 6),
    ...createTrials('ar', 'approx', 4),
    ...createTrials('or', 'correct', 4),
    ...createTrials('ear', 'correct', 5),
  ];
  expect(summarizeVowelContexts(trials)).toMatchObject([
    { contextVowel: 'ear', correctCount: 5, attemptedCount: 5 },
    { contextVowel: 'ar', correctCount: 6, attemptedCount: 10 },
  ]);
});

it('leaves out unscored trials and trials without a context', () => {
  const trials = [
    ...createTrials('ar', 'heard', 5),
    ...createTrials('or', 'skipped', 5),
    ...createTrials(null, 'correct', 5),
  ];
  expect(summarizeVowelContexts(trials)).toEqual([]);
});

it.each(['ar', 'er', 'or', 'air', 'ear', 'ire'] as const)('uses the clinical label %s', (label) => {
  expect(VOWEL_CONTEXT_LABELS[label]).toBe(label);
});
