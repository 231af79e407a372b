import { isVowel } from '../content/phonemes';

import { getPhoneName, type PlannedPhone, type PlannedWord, type SpeechPlan } from './speech-plan';
import type { TimedPhone } from './timings';

export const FRAME_MS = 5;
const STATE_COUNT = 5;
/** HTS label times are in units of 100 ns. */
const UNITS_PER_MS = 10_000;

export interface Label extends TimedPhone {
  /** The HTS full-context model name. */
  context: string;
}

/** The voice has no secondary stress. */
function formatPhoneme(phoneme: string): string {
  const stress = phoneme.endsWith('0') ? '0' : '1';
  return getPhoneName(phoneme) + (isVowel(phoneme) ? stress : '');
}

function formatWordSpec({ name, phonemes, accentIndex }: PlannedWord): string {
  return `("${name}" (${phonemes.map(formatPhoneme).join(' ')}) ${accentIndex})`;
}

/** A call to `write-labels` of build-labels.scm. */
export function formatLabelCommand(plan: SpeechPlan, labelPath: string): string {
  const phraseSpecs = plan.phrases.map(
    ({ endTone, words }) => `("${endTone}" ${words.map(formatWordSpec).join(' ')})`,
  );
  return `(write-labels "${labelPath}" '(${phraseSpecs.join(' ')}))`;
}

export function parseLabels(text: string): Label[] {
  return text
    .trim()
    .split('\n')
    .map((line) => {
      const [, start, end, context, name] = /^\s*(\d+)\s+(\d+) (.+?-(\w+)\+.*)$/.exec(line) ?? [];
      if (!context || !name) throw new Error(`Expected an HTS label, received "${line}"`);
      return {
        name,
        context,
        startMs: Math.round(Number(start) / UNITS_PER_MS),
        endMs: Math.round(Number(end) / UNITS_PER_MS),
      };
    });
}

export function formatLabels(labels: Label[]): string {
  return labels
    .map(
      (label) => `${label.startMs * UNITS_PER_MS} ${label.endMs * UNITS_PER_MS} ${label.context}\n`,
    )
    .join('');
}

/** Applies each phone's rate and minimum to `labels`, in whole frames and starting at 0 ms. */
export function stretchLabels(labels: Label[], phones: PlannedPhone[]): Label[] {
  let endMs = 0;
  return labels.map((label, index) => {
    const phone = phones[index];
    if (phone?.name !== label.name) {
      throw new Error(`Label ${index} is "${label.name}", expected "${phone?.name}"`);
    }
    const durationMs = Math.max((label.endMs - label.startMs) / phone.rate, phone.minDurationMs);
    const startMs = endMs;
    endMs += Math.max(STATE_COUNT, Math.round(durationMs / FRAME_MS)) * FRAME_MS;
    return { ...label, startMs, endMs };
  });
}

/** The middle HMM state of phone `phoneIndex`, from the output of `hts_engine -ot`. */
export function findMiddleState(trace: string, phoneIndex: number) {
  const durationsMs = [...trace.matchAll(/Length +-> +(\d+)\(frames\)/g)].map(
    (match) => Number(match[1]) * FRAME_MS,
  );
  const sumDurations = (count: number) =>
    durationsMs.slice(0, count).reduce((sum, durationMs) => sum + durationMs, 0);
  const stateIndex = phoneIndex * STATE_COUNT + Math.floor(STATE_COUNT / 2);
  return { startMs: sumDurations(stateIndex), endMs: sumDurations(stateIndex + 1) };
}
