import type { Score } from '@/domain/accuracy';
import { AUDIENCE_PROFILES, type Audience } from '@/domain/audience';
import type { Stimulus } from '@/domain/pack';
import { getStimulusIndex, type Trial } from '@/domain/session';
import { STEP_IDS, type ModuleId, type StepId } from '@/domain/steps';
import { getWordAt } from '@/domain/text';
import { VOWEL_CONTEXTS } from '@/domain/vowel-contexts';
import { listStepStimuli } from '@/services/packs/pack-repository';
import type { Services } from '@/services/services';
import { planSession, saveSession } from '@/services/sessions';
import { createStudent } from '@/services/students';

export interface SampleStudent {
  name: string;
  audience: Audience;
  moduleId: ModuleId;
  notes: string;
  daysSinceLastSession: number;
  /** The percentage correct of each session, oldest first. Bombardment ignores the value. */
  history: Partial<Record<StepId, number[]>>;
}

const DAY_MS = 86_400_000;
const DAYS_BETWEEN_SESSIONS = 3;
const SESSION_MS = 300_000;
const EARLY_STEPS = { bombard: [0], discrim: [70, 85, 90], isolation: [55, 80, 85] };

export const SAMPLE_CASELOAD: SampleStudent[] = [
  {
    name: 'Ava T.',
    audience: 'child',
    moduleId: 'R',
    notes: 'Bunched R works best. Tuesdays and Fridays.',
    daysSinceLastSession: 3,
    history: { ...EARLY_STEPS, wordInitial: [42, 54, 60, 58, 70, 76, 84] },
  },
  {
    name: 'Mateo R.',
    audience: 'child',
    moduleId: 'S',
    notes: 'Frontal lisp. A mirror helps.',
    daysSinceLastSession: 6,
    history: { ...EARLY_STEPS, wordInitial: [62, 74, 82, 88], wordMedial: [56, 64, 72] },
  },
  {
    name: 'Zoë K.',
    audience: 'child',
    moduleId: 'L',
    notes: '',
    daysSinceLastSession: 1,
    history: {
      ...EARLY_STEPS,
      wordInitial: [78, 86, 92],
      wordMedial: [72, 84, 88],
      wordFinal: [66, 82, 86],
      phrase: [68, 76],
    },
  },
  {
    name: 'Jonah B.',
    audience: 'child',
    moduleId: 'R',
    notes: 'Tires after three minutes.',
    daysSinceLastSession: 9,
    history: { bombard: [0], discrim: [65, 80, 85], isolation: [45, 40] },
  },
  {
    name: 'Priya N.',
    audience: 'child',
    moduleId: 'S',
    notes: '',
    daysSinceLastSession: 0,
    history: {},
  },
  {
    name: 'Daniel O.',
    audience: 'adult',
    moduleId: 'R',
    notes: 'Wants a clear R for presentations.',
    daysSinceLastSession: 4,
    history: { wordInitial: [76, 84, 90], wordMedial: [70, 82, 86], wordFinal: [58, 66, 74] },
  },
];

export const SAMPLE_SELF_PROFILE: SampleStudent = {
  name: 'Mei',
  audience: 'self',
  moduleId: 'R',
  notes: '',
  daysSinceLastSession: 1,
  history: { ...EARLY_STEPS, wordInitial: [64, 72, 82, 86], wordMedial: [60, 68, 78] },
};

/** Spreads the errors over the session, with more of them in some vowel contexts than in others. */
function assignScores(stimuli: Stimulus[], percentCorrect: number, stepId: StepId): Score[] {
  const errorCount = Math.round((stimuli.length * (100 - percentCorrect)) / 100);
  const difficulties = stimuli.map(({ contextVowel }, index) => {
    const contextIndex = contextVowel ? VOWEL_CONTEXTS.indexOf(contextVowel) : 0;
    return ((index * 37) % 100) + (contextIndex % 4) * 10;
  });
  const errorIndexes = [...stimuli.keys()]
    .sort((first, second) => (difficulties[second] ?? 0) - (difficulties[first] ?? 0))
    .slice(0, errorCount);
  return stimuli.map((_stimulus, index) => {
    if (!errorIndexes.includes(index)) return 'correct';
    return stepId !== 'discrim' && index % 3 === 0 ? 'approx' : 'incorrect';
  });
}

function getTrialCount(stepId: StepId): number {
  if (stepId === 'bombard') return 40;
  return stepId === 'discrim' || stepId === 'isolation' ? 20 : 50;
}

async function addSession(
  services: Services,
  sample: SampleStudent & { id: string },
  stepId: StepId,
  percentCorrect: number,
): Promise<void> {
  const { audience, moduleId } = sample;
  const { ageGroup } = AUDIENCE_PROFILES[audience];
  const stepStimuli = await listStepStimuli(services, moduleId, stepId, ageGroup);
  const snapshot = planSession(services, {
    student: { id: sample.id, name: sample.name },
    audience,
    moduleId,
    stepId,
    plannedMinutes: 5,
    trialCap: null,
    stimulusCount: stepStimuli.length,
  });
  const stimuli = Array.from(
    { length: getTrialCount(stepId) },
    (_value, index) => stepStimuli[getStimulusIndex(snapshot.plan, index)],
  ).filter((stimulus) => stimulus !== undefined);
  const scores = stepId === 'bombard' ? [] : assignScores(stimuli, percentCorrect, stepId);
  const trials = stimuli.map((stimulus, index): Trial => ({
    stimulusId: stimulus.id,
    text: stimulus.text,
    targetWord: getWordAt(stimulus.text, stimulus.targetStartIndex),
    contextVowel: stimulus.contextVowel,
    score: scores[index] ?? 'heard',
    responseMs: Math.round(SESSION_MS / stimuli.length),
    take: null,
  }));
  const updatedAt = snapshot.plan.startedAt + SESSION_MS;
  await saveSession(services, { ...snapshot, trials, activeMs: SESSION_MS, updatedAt });
}

/** Saves `sample` and its history through the app's services. Its pack must be installed. */
export async function addSampleStudent(services: Services, sample: SampleStudent): Promise<void> {
  const { name, audience, moduleId, notes } = sample;
  const sessions = STEP_IDS.flatMap((stepId) =>
    (sample.history[stepId] ?? []).map((percentCorrect) => ({ stepId, percentCorrect })),
  );
  const dayCount = sample.daysSinceLastSession + sessions.length * DAYS_BETWEEN_SESSIONS;
  let epochMs = services.clock.getEpochMs() - dayCount * DAY_MS;
  const pastServices = { ...services, clock: { ...services.clock, getEpochMs: () => epochMs } };

  const id = await createStudent(pastServices, { name, audience, activeModuleId: moduleId, notes });
  for (const { stepId, percentCorrect } of sessions) {
    epochMs += DAYS_BETWEEN_SESSIONS * DAY_MS;
    await addSession(pastServices, { ...sample, id }, stepId, percentCorrect);
  }
}
