import { planPitchContours } from './pitch-contour';
import { planSpeech } from './speech-plan';
import { createClip, createSpokenClip } from './test-clips';
import { sequencePhones } from './timings';

/** Gives every phone 100 ms, so phone N starts at N * 100 ms. */
function planContours(clip) {
  const plan = planSpeech(clip);
  const phones = sequencePhones(plan.phones.map(({ name }) => ({ name, durationMs: 100 })));
  return planPitchContours(plan, phones);
}

function findPeak({ points }) {
  return points.reduce((peak, point) => (point.pitchHz > peak.pitchHz ? point : peak));
}

test.each([
  ['rabbit', 2],
  ['raccoon', 4],
])('"%s" peaks on its stressed vowel', (text, phoneIndex) => {
  const [contour] = planContours(createClip('word', text));
  expect(Math.floor(findPeak(contour).timeMs / 100)).toBe(phoneIndex);
});

test('completes the fall before a final voiceless consonant', () => {
  const [{ points }] = planContours(createClip('word', 'rocks'));
  expect(points.at(-1)).toEqual({ timeMs: 300, pitchHz: 146 });
});

test('keeps the pitch of the voice before the last accent', () => {
  const [contour] = planContours(createClip('phrase', 'red hat'));
  expect(contour.startMs).toBe(400);
});

test('peaks at the end of a yes-no question', () => {
  const [contour] = planContours(createClip('sentence', 'Is it a rabbit?'));
  expect(findPeak(contour)).toBe(contour.points.at(-1));
});

test('plans one contour per phrase', () => {
  expect(planContours(createClip('sentence', 'Look, a rabbit!'))).toHaveLength(2);
});

test('leaves the isolated sound level', () => {
  expect(planContours(createSpokenClip('isolation', 'rrr', 'R'))).toEqual([]);
});
