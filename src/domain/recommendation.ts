import { countAttempts, formatAccuracy } from './accuracy';
import {
  deriveLevelProgress,
  hasPendingCount,
  isQualifyingSession,
  listClearedSteps,
  MIN_QUALIFYING_TRIALS,
  STEP_BACK_PERCENT,
  type AdvancementEvent,
  type LevelProgress,
  type Recommendation,
  type SessionEvent,
} from './advancement';
import { getLearnerReference, type Learner } from './session-wording';
import { getNextStepId, getPreviousStepId, STEPS, type StepId } from './steps';
import { formatCount, formatList } from './text';

export const CONVERSATION_ADVICE = 'Next, practice the sound in everyday conversation.';

export interface SessionAdvice {
  recommendation: Recommendation;
  title: string;
  reason: string;
  /** True when saving the session cancels an earlier qualifying session. */
  restartsCount: boolean;
  /** The step that the step-back button makes active; null when there is no such button. */
  stepBackStepId: StepId | null;
  /** The levels once the session is saved. */
  progress: LevelProgress;
}

/** What mastering `stepId` leads to, as a verb phrase with a singular subject. */
function describeMasteryEffect(progress: LevelProgress, stepId: StepId, learner: Learner): string {
  if (progress.states[stepId] === 'skipped') return `masters ${STEPS[stepId].label}`;
  const nextStepId = getNextStepId(stepId);
  if (nextStepId === null) return 'completes the program';
  const reference = getLearnerReference(learner);
  return `${reference === null ? 'leads' : `moves ${reference}`} to ${STEPS[nextStepId].label}`;
}

/** One sentence on what it takes to master `stepId` from here. */
export function describeNextGoal(
  progress: LevelProgress,
  stepId: StepId,
  thresholdPercent: number,
  learner: Learner,
): string {
  const effect = describeMasteryEffect(progress, stepId, learner);
  if (stepId === 'bombard')
    return `Hearing ${MIN_QUALIFYING_TRIALS} words in one session ${effect}.`;
  return hasPendingCount(progress, stepId)
    ? `One more session at ${thresholdPercent}% ${effect}.`
    : `Reaching ${thresholdPercent}% twice in a row ${effect}.`;
}

function describeScore(session: SessionEvent): string {
  return session.stepId === 'bombard'
    ? `${formatCount(session.heardCount, 'word')} heard`
    : `${session.correctCount} of ${countAttempts(session)}`;
}

function describeLastTwoSessions(history: AdvancementEvent[], session: SessionEvent): string {
  const previousSession = history
    .filter((event) => event.type === 'session')
    .filter((event) => event.stepId === session.stepId)
    .at(-1);
  return [previousSession, session]
    .filter((event) => event !== undefined)
    .map(formatAccuracy)
    .join(', then ');
}

function describeMastery(
  history: AdvancementEvent[],
  session: SessionEvent,
  outcome: 'move on' | 'master this level',
): string {
  if (session.stepId === 'bombard') {
    return `${describeScore(session)}, and it takes ${MIN_QUALIFYING_TRIALS} to ${outcome}.`;
  }
  return `That’s two sessions in a row at the goal: ${describeLastTwoSessions(history, session)}.`;
}

function describeStay(progress: LevelProgress, session: SessionEvent, learner: Learner): string {
  const { stepId, thresholdPercent } = session;
  const score = `${describeScore(session)} today`;
  if (progress.states[stepId] === 'mastered') {
    return `${score}. ${STEPS[stepId].label} is already mastered, so this is extra practice.`;
  }
  if (stepId !== 'bombard' && countAttempts(session) < MIN_QUALIFYING_TRIALS) {
    return `${score}. A session needs ${MIN_QUALIFYING_TRIALS} scored tries to count toward moving up.`;
  }
  return `${score}. ${describeNextGoal(progress, stepId, thresholdPercent, learner)}`;
}

/** The summary's preview: what saving `session` after `history` does, and why. */
export function adviseOnSession(
  history: AdvancementEvent[],
  session: SessionEvent,
  learner: Learner,
): SessionAdvice {
  const { stepId } = session;
  const previousProgress = deriveLevelProgress(history);
  const progress = deriveLevelProgress([...history, session]);
  const { activeStepId, recommendation } = progress;
  const advice = {
    recommendation,
    progress,
    restartsCount: hasPendingCount(previousProgress, stepId) && !isQualifyingSession(session),
    stepBackStepId: null,
  };

  if (recommendation === 'advance') {
    const reason = describeMastery(history, session, 'move on');
    return activeStepId === null
      ? { ...advice, title: 'Program complete', reason: `${reason} ${CONVERSATION_ADVICE}` }
      : { ...advice, title: `Advance to ${STEPS[activeStepId].label}`, reason };
  }
  if (recommendation === 'stepBack') {
    const previousStepId = getPreviousStepId(stepId);
    const isActiveStep = stepId === activeStepId;
    return {
      ...advice,
      title:
        isActiveStep && previousStepId
          ? `Step back to ${STEPS[previousStepId].label}`
          : 'Step back to an easier level',
      reason: `Two ${STEPS[stepId].label} sessions in a row were below ${STEP_BACK_PERCENT}%: ${describeLastTwoSessions(history, session)}.`,
      stepBackStepId: isActiveStep ? previousStepId : null,
    };
  }
  if (previousProgress.states[stepId] === 'skipped' && progress.states[stepId] === 'mastered') {
    return {
      ...advice,
      title: `${STEPS[stepId].label} mastered`,
      reason: describeMastery(history, session, 'master this level'),
    };
  }
  // Work toward mastery of a later step continues there, although the active step is earlier.
  const focusStepId =
    progress.states[stepId] === 'locked' && hasPendingCount(progress, stepId)
      ? stepId
      : activeStepId;
  return {
    ...advice,
    title: focusStepId === null ? 'Keep it up' : `Stay at ${STEPS[focusStepId].label}`,
    reason: describeStay(progress, session, learner),
  };
}

/** Names what a level change to `stepId` clears, or returns null when it clears nothing. */
export function describeLevelChange(progress: LevelProgress, stepId: StepId): string | null {
  const { masteredStepIds, countedStepIds } = listClearedSteps(progress, stepId);
  const formatSteps = (stepIds: StepId[]) => formatList(stepIds.map((id) => STEPS[id].label));
  const losses = [];
  if (masteredStepIds.length > 0) losses.push(`mastery of ${formatSteps(masteredStepIds)}`);
  if (countedStepIds.length > 0) {
    losses.push(`the session counted toward ${formatSteps(countedStepIds)}`);
  }
  return losses.length === 0 ? null : `This clears ${losses.join(', and ')}. Saved sessions stay.`;
}
