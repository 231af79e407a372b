import { createCounts, createSavedSession } from './__fixtures__/session-fixture';
import { formatSessionsCsv } from './csv';
import type { SavedSession } from './session';

function formatRow(overrides: Partial<SavedSession>, studentName = 'Ava T.'): string | undefined {
  return formatSessionsCsv([{ ...createSavedSession(overrides), studentName }]).split('\r\n')[1];
}

it('starts with a byte order mark and the column names, also without sessions', () => {
  expect(formatSessionsCsv([]).trimEnd()).toBe(
    '\uFEFFStudent,Date,Time,Sound,Level,Position,Correct,Incorrect,Approximations,Attempted,Accuracy,Words heard,Minutes,Threshold,Scored by',
  );
});

it('writes the counts beside the accuracy, which is rounded down', () => {
  const counts = { correctCount: 39, incorrectCount: 7, approxCount: 3 };
  expect(formatRow({ ...counts, stepId: 'wordMedial', activeMs: 270_000 })).toBe(
    'Ava T.,2026-03-10,15:00,R,Word,medial,39,7,3,49,79.5%,,4.5,80%,Facilitator',
  );
});

it('writes the words heard and no accuracy for Bombardment', () => {
  expect(formatRow({ ...createCounts(0, 0), stepId: 'bombard', heardCount: 40 })).toBe(
    'Ava T.,2026-03-10,15:00,R,Bombardment,,,,,,,40,5,,',
  );
});

it('writes a count of zero as 0', () => {
  expect(formatRow(createCounts(0, 20))).toContain(',0,20,0,20,0%,');
});

it.each([
  ['phrase', 'Self'],
  ['discrim', 'App'],
] as const)('marks a %s session of an adult alone as scored by %s', (stepId, expectedScorer) => {
  expect(formatRow({ stepId, isSelfScored: true })?.split(',').at(-1)).toBe(expectedScorer);
});

it.each([
  ['Zoë, "Z"', '"Zoë, ""Z"""'],
  ['=1+1', `"'=1+1"`],
  ['+Max', `"'+Max"`],
  ['-Max', `"'-Max"`],
  ['@max', `"'@max"`],
  ['王小明 🦊', '王小明 🦊'],
])('writes the name %s as the text %s', (name, expectedCell) => {
  expect(formatRow({}, name)?.split(',2026-03-10,')[0]).toBe(expectedCell);
});

it.each([-660, -420, 0, 345, 840])('keeps 20:30 on its date at UTC offset %i', (offsetMinutes) => {
  const startedAt = Date.UTC(2026, 11, 31, 20, 30 - offsetMinutes);
  expect(formatRow({ startedAt, utcOffsetMinutes: offsetMinutes })).toContain(',2026-12-31,20:30,');
});
