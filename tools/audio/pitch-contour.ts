import type { TimeRange } from './levels';
import { PAUSE, type PlannedPhrase, type SpeechPlan, VOWEL_PATTERN } from './speech-plan';
import type { TimedPhone } from './timings';

const ONSET_HZ = 185;
const SINGLE_WORD_PEAK_HZ = 212;
const PHRASE_PEAK_HZ = 200;
const LOW_HZ = 160;
const FALL_END_HZ = 146;
const RISE_START_HZ = 170;
const RISE_END_HZ = 240;
/** Time for the voice's own contour to glide into the replacement. */
const TRANSITION_MS = 100;
const SONORANT_PATTERN = /^[aeioulmnrwy]/;

export interface PitchPoint {
  timeMs: number;
  pitchHz: number;
}

/** `points` replace the voice's own pitch from `startMs` to `endMs`. */
export interface PitchContour extends TimeRange {
  points: PitchPoint[];
}

type ContourPhone = TimedPhone & { isAccented: boolean };

function interpolateTime({ startMs, endMs }: TimeRange, fraction: number): number {
  return startMs + (endMs - startMs) * fraction;
}

/** `voicing` runs from the accented vowel to the end of the phrase's last sonorant. */
function planFall(
  vowel: TimeRange,
  nextVowel: TimeRange | undefined,
  voicing: TimeRange,
  peakHz: number,
): PitchPoint[] {
  return [
    { timeMs: vowel.startMs, pitchHz: peakHz * 0.97 },
    { timeMs: interpolateTime(vowel, nextVowel ? 0.5 : 0.25), pitchHz: peakHz },
    {
      timeMs: nextVowel ? interpolateTime(nextVowel, 0.3) : interpolateTime(voicing, 0.7),
      pitchHz: LOW_HZ,
    },
    { timeMs: voicing.endMs, pitchHz: FALL_END_HZ },
  ];
}

function planRise(vowel: TimeRange, voicing: TimeRange): PitchPoint[] {
  return [
    { timeMs: vowel.startMs, pitchHz: RISE_START_HZ },
    { timeMs: interpolateTime(vowel, 0.3), pitchHz: RISE_START_HZ },
    { timeMs: voicing.endMs, pitchHz: RISE_END_HZ },
  ];
}

function planPhraseContour(phrase: PlannedPhrase, phones: ContourPhone[]): PitchContour[] {
  const vowelIndex = phones.findLastIndex((phone) => phone.isAccented);
  const vowel = phones[vowelIndex];
  const lastSonorant = phones.findLast((phone) => SONORANT_PATTERN.test(phone.name));
  const [firstPhone, lastPhone] = [phones[0], phones.at(-1)];
  if (!vowel || !lastSonorant || !firstPhone || !lastPhone) return [];

  const isSingleWord = phrase.words.length === 1;
  const nextVowel = phones.slice(vowelIndex + 1).find((phone) => VOWEL_PATTERN.test(phone.name));
  const voicing = { startMs: vowel.startMs, endMs: lastSonorant.endMs };
  const points =
    phrase.endTone === 'H-H%'
      ? planRise(vowel, voicing)
      : planFall(vowel, nextVowel, voicing, isSingleWord ? SINGLE_WORD_PEAK_HZ : PHRASE_PEAK_HZ);
  const startMs = (isSingleWord ? firstPhone : vowel).startMs - TRANSITION_MS;
  const onset = isSingleWord ? [{ timeMs: vowel.startMs - TRANSITION_MS, pitchHz: ONSET_HZ }] : [];
  return [{ startMs, endMs: lastPhone.endMs + TRANSITION_MS, points: [...onset, ...points] }];
}

/**
 * Plans each phrase's pitch from its last accent on. The voice's own contour is nearly level there,
 * rises at the end of many single words and never rises in a question.
 */
export function planPitchContours(plan: SpeechPlan, phones: TimedPhone[]): PitchContour[] {
  if (plan.kind === 'isolation') return [];
  const phrasePhones: ContourPhone[][] = [];
  for (const [index, phone] of phones.entries()) {
    const isAccented = plan.phones[index]?.isAccented ?? false;
    if (phone.name === PAUSE) phrasePhones.push([]);
    else phrasePhones.at(-1)?.push({ ...phone, isAccented });
  }
  return plan.phrases.flatMap((phrase, index) =>
    planPhraseContour(phrase, phrasePhones[index] ?? []),
  );
}
