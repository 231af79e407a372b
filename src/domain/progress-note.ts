import { formatLongDate, sumActiveMinutes } from './dates';
import type { SavedSession } from './session';
import { formatSessionResult } from './session-wording';
import { STEP_IDS, STEPS, type ModuleId, type StepId } from './steps';
import { formatCount } from './text';
import type { VowelAccuracy } from './vowel-accuracy';
import { VOWEL_CONTEXT_LABELS } from './vowel-contexts';

export interface ProgressNoteInput {
  studentName: string;
  moduleId: ModuleId;
  /** Oldest first. */
  sessions: SavedSession[];
  activeStepId: StepId | null;
  /** Most accurate first. */
  vowelContexts: VowelAccuracy[];
}

function describeStep(stepId: StepId, sessions: SavedSession[]): string | null {
  const stepSessions = sessions.filter((session) => session.stepId === stepId);
  const [firstSession] = stepSessions;
  const latestSession = stepSessions.at(-1);
  if (!firstSession || !latestSession) return null;

  const { label } = STEPS[stepId];
  if (stepId === 'bombard') {
    const heardCount = stepSessions.reduce((sum, session) => sum + session.heardCount, 0);
    return `${label}: ${formatCount(heardCount, 'word')} heard.`;
  }
  if (firstSession === latestSession) return `${label}: ${formatSessionResult(firstSession)}.`;
  return `${label}: first ${formatSessionResult(firstSession)}, latest ${formatSessionResult(latestSession)}.`;
}

function describeContext(context: VowelAccuracy): string {
  const { contextVowel, exampleWord, correctCount, attemptedCount } = context;
  return `“${VOWEL_CONTEXT_LABELS[contextVowel]}” as in ${exampleWord} (${correctCount} of ${attemptedCount})`;
}

function describeContexts(contexts: VowelAccuracy[]): string | null {
  const [strongest] = contexts;
  const weakest = contexts.at(-1);
  if (!strongest || !weakest) return null;
  const isTied =
    strongest.correctCount * weakest.attemptedCount ===
    weakest.correctCount * strongest.attemptedCount;
  if (isTied) return null;
  return `In recent sessions the strongest vowel context was ${describeContext(strongest)} and the weakest was ${describeContext(weakest)}.`;
}

export function formatProgressNote(input: ProgressNoteInput): string {
  const { studentName, moduleId, sessions, activeStepId } = input;
  const byStartTime = [...sessions].sort((first, second) => first.startedAt - second.startedAt);
  const [firstSession] = byStartTime;
  const latestSession = byStartTime.at(-1);
  if (!firstSession || !latestSession)
    throw new Error('A progress note requires at least one session');

  const firstDate = formatLongDate(firstSession);
  const latestDate = formatLongDate(latestSession);
  const period =
    firstDate === latestDate ? `On ${firstDate}` : `From ${firstDate} to ${latestDate}`;
  const minutes = formatCount(sumActiveMinutes(sessions), 'minute');
  const selfScoredCount = sessions.filter((session) => session.isSelfScored).length;
  return [
    `${period}, ${studentName} practiced the ${moduleId} sound in ${formatCount(sessions.length, 'session')} (${minutes}).`,
    ...STEP_IDS.map((stepId) => describeStep(stepId, sessions)),
    describeContexts(input.vowelContexts),
    activeStepId === null
      ? 'The drill program is complete; the next step is practice in conversation.'
      : `The current level is ${STEPS[activeStepId].label}.`,
    selfScoredCount > 0 ? `Self-scored: ${formatCount(selfScoredCount, 'session')}.` : null,
  ]
    .filter((sentence) => sentence !== null)
    .join(' ');
}
