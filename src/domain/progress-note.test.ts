import { createCounts, createSavedSession } from './__fixtures__/session-fixture';
import { formatProgressNote, type ProgressNoteInput } from './progress-note';

function formatNote(overrides: Partial<ProgressNoteInput>): string {
  return formatProgressNote({
    studentName: 'Ava T.',
    moduleId: 'R',
    sessions: [createSavedSession()],
    activeStepId: 'wordInitial',
    vowelContexts: [],
    ...overrides,
  });
}

const AR_CONTEXT = {
  contextVowel: 'ar',
  exampleWord: 'car',
  correctCount: 9,
  attemptedCount: 10,
} as const;

it('gives the dates, sessions, minutes, and first and latest result of each level', () => {
  const sessions = [
    createSavedSession({ ...createCounts(0, 0), stepId: 'bombard', heardCount: 40 }),
    createSavedSession(createCounts(10, 20)),
    createSavedSession(createCounts(20, 20)),
    createSavedSession({ ...createCounts(39, 49), startedAt: Date.UTC(2026, 3, 2, 15) }),
  ];
  expect(formatNote({ sessions })).toBe(
    'From March 10, 2026 to April 2, 2026, Ava T. practiced the R sound in 4 sessions (20 minutes). ' +
      'Bombardment: 40 words heard. Word Initial: first 50% (10 of 20), latest 79.5% (39 of 49). ' +
      'The current level is Word Initial.',
  );
});

it('gives one date and one result for a single session', () => {
  expect(formatNote({})).toMatch(/^On March 10, 2026, .* 1 session .* Initial: 85% \(17 of 20\)\./);
});

it('names the strongest and the weakest vowel context', () => {
  const weakest = {
    ...AR_CONTEXT,
    contextVowel: 'IY',
    exampleWord: 'read',
    correctCount: 2,
  } as const;
  expect(formatNote({ vowelContexts: [AR_CONTEXT, weakest] })).toContain(
    'strongest vowel context was “ar” as in car (9 of 10) and the weakest was “ee” as in read (2 of 10).',
  );
});

it('names no weakest context when all are equally accurate', () => {
  const equalContext = { ...AR_CONTEXT, correctCount: 18, attemptedCount: 20 };
  expect(formatNote({ vowelContexts: [AR_CONTEXT, equalContext] })).not.toContain('weakest');
});

it('discloses self-scored sessions', () => {
  const sessions = [createSavedSession(), createSavedSession({ isSelfScored: true })];
  expect(formatNote({ sessions })).toContain('Self-scored: 1 session.');
});

it('does not word a complete program as a goal met', () => {
  const note = formatNote({ activeStepId: null });
  expect(note).toContain('conversation');
  expect(note).not.toMatch(/goal|IEP/i);
});
