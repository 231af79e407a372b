import type { ModuleId } from '@/domain/steps';

import type { Clip } from '../content/clips';
import { isVowel, stripStress } from '../content/phonemes';

import type { Measurements } from './measure';
import type { PlannedPhrase } from './speech-plan';

/** Inclusive minimum and maximum per measurement. */
type Limits = Partial<Record<keyof Measurements, [number, number]>>;

const LEVEL_LIMITS: Limits = {
  activeRmsDb: [-23, -18],
  peakDb: [-Infinity, -1],
  leadMs: [40, 300],
};

const DURATION_LIMITS_MS: Record<Clip['kind'], [number, number]> = {
  word: [400, 1500],
  error: [400, 1500],
  isolation: [400, 1500],
  phrase: [700, 3300],
  sentence: [1200, 5300],
  prompt: [1200, 3500],
};

const PITCH_LIMITS: Record<PlannedPhrase['endTone'], Limits> = {
  'L-L%': { pitchFallSemitones: [2, 12] },
  'H-H%': { pitchRiseSemitones: [2, 12] },
};

const TARGET_LIMITS: Record<ModuleId, Limits> = {
  R: { f3MinimumHz: [0, 2200] },
  S: { centroidHz: [6500, 9000], highEnergyPercent: [15, 100], phoneLevelDb: [-18, Infinity] },
  L: { f3Hz: [3200, Infinity], f2Hz: [0, 1700] },
};

const NON_RHOTIC_LIMITS: Limits = { f3MinimumHz: [2400, Infinity] };

/** The substitutions that a discrimination table may use. */
const ERROR_LIMITS: Record<ModuleId, Record<string, Limits>> = {
  R: {
    W: NON_RHOTIC_LIMITS,
    vowel: NON_RHOTIC_LIMITS,
    L: { ...NON_RHOTIC_LIMITS, ...TARGET_LIMITS.L },
  },
  S: {
    TH: { centroidHz: [8000, Infinity], phoneLevelDb: [-34, -22] },
    T: { closureDb: [-Infinity, -30] },
    SH: { centroidHz: [0, 6500] },
  },
  L: {
    W: { f3Hz: [0, 3200], f2Hz: [0, 1200] },
    Y: { f2Hz: [2000, Infinity] },
    vowel: { f3Hz: [0, 3200] },
    R: TARGET_LIMITS.R,
  },
};

function classifySubstitute(phoneme: string): string {
  if (stripStress(phoneme) === 'ER') return 'R';
  return isVowel(phoneme) ? 'vowel' : phoneme;
}

function findViolations(measurements: Measurements, limits: Limits): string[] {
  return Object.entries(limits).flatMap(([name, [minimum, maximum]]) => {
    const value = measurements[name as keyof Measurements] ?? NaN;
    if (value >= minimum && value <= maximum) return [];
    return `${name} is ${value.toFixed(1)}, expected ${minimum} to ${maximum}`;
  });
}

/** Returns one cause per violated limit. */
export function checkLevelAndDuration(kind: Clip['kind'], measurements: Measurements): string[] {
  return findViolations(measurements, { ...LEVEL_LIMITS, durationMs: DURATION_LIMITS_MS[kind] });
}

export function checkTargetSound(moduleId: ModuleId, measurements: Measurements): string[] {
  return findViolations(measurements, TARGET_LIMITS[moduleId]);
}

export function checkFinalPitch(
  endTone: PlannedPhrase['endTone'],
  measurements: Measurements,
): string[] {
  return findViolations(measurements, PITCH_LIMITS[endTone]);
}

/** `substitute` is the ARPAbet phoneme that replaces the module's target. */
export function checkErrorSound(
  moduleId: ModuleId,
  substitute: string,
  measurements: Measurements,
): string[] {
  const limits = ERROR_LIMITS[moduleId][classifySubstitute(substitute)];
  if (!limits) {
    const substitutes = Object.keys(ERROR_LIMITS[moduleId]).join(', ');
    return [`substitute is ${substitute}, expected one of ${substitutes}`];
  }
  const causes = findViolations(measurements, limits);
  if (checkTargetSound(moduleId, measurements).length === 0) {
    causes.push(`${substitute} is within the limits of a correct ${moduleId}`);
  }
  return causes;
}
