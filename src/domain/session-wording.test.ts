import { createBombardmentEvent, createCounts } from './__fixtures__/session-fixture';
import { formatScoreFraction, formatSessionHeadline, formatSessionResult } from './session-wording';

it.each([
  ['child', 'Ava T.', 'Ava said 50 words'],
  ['child', null, '50 words practiced'],
  ['adult', 'Ava T.', '50 words practiced'],
  ['self', 'Ava T.', 'You said 50 words'],
] as const)('words the headline for audience %s and name %s', (audience, name, expectedText) => {
  expect(formatSessionHeadline({ name, audience }, 'wordFinal', createCounts(12, 50))).toBe(
    expectedText,
  );
});

it.each([
  ['bombard', createBombardmentEvent(40), 'Ava heard 40 words'],
  ['sentence', createCounts(0, 1), 'Ava said 1 sentence'],
  ['phrase', createCounts(0, 0), 'Session ended'],
] as const)('words the headline for step %s', (stepId, counts, expectedText) => {
  expect(formatSessionHeadline({ name: 'Ava', audience: 'child' }, stepId, counts)).toBe(
    expectedText,
  );
});

it('shows the counts beside the accuracy', () => {
  expect(formatSessionResult(createCounts(39, 49))).toBe('79.5% (39 of 49)');
});

it('shows the words heard for Bombardment', () => {
  expect(formatSessionResult(createBombardmentEvent(40))).toBe('40 words heard');
  expect(formatScoreFraction(createBombardmentEvent(40))).toBe('40 heard');
});
