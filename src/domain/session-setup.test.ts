import { SUGGESTED_TRIAL_CAPS } from './session';
import { describeShortCap, parseTrialCap } from './session-setup';

it.each([
  ['1', 1],
  [' 025 ', 25],
  ['999', 999],
])('parses the trial cap %j', (text, expectedCap) => {
  expect(parseTrialCap(text)).toBe(expectedCap);
});

it.each(['', '0', '-5', '2.5', '1e2', '1000', 'ten'])('rejects the trial cap %j', (text) => {
  expect(parseTrialCap(text)).toBeUndefined();
});

it('suggests a cap of 40 for Bombardment and 20 for Isolation', () => {
  expect(SUGGESTED_TRIAL_CAPS).toEqual({ bombard: 40, isolation: 20 });
});

it.each([20, null])('gives no warning for the cap %s', (trialCap) => {
  expect(describeShortCap('phrase', trialCap, true)).toBeNull();
});

it('warns that a cap under 20 cannot qualify', () => {
  expect(describeShortCap('phrase', 19, false)).toMatch(/20 .* can’t count toward moving up\.$/);
});

it('adds that Save restarts a pending count', () => {
  expect(describeShortCap('phrase', 19, true)).toContain('restarts the count');
});
