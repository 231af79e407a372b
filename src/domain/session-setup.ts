import { MIN_QUALIFYING_TRIALS } from './advancement';
import { MAX_TRIAL_CAP } from './session';
import type { StepId } from './steps';

/** Returns undefined unless `text` is a whole number from 1 to `MAX_TRIAL_CAP`. */
export function parseTrialCap(text: string): number | undefined {
  const trialCap = /^\d+$/.test(text.trim()) ? Number(text) : 0;
  return trialCap >= 1 && trialCap <= MAX_TRIAL_CAP ? trialCap : undefined;
}

function formatMinimum(stepId: StepId): string {
  return `${MIN_QUALIFYING_TRIALS} ${stepId === 'bombard' ? 'words heard' : 'scored tries'}`;
}

export function describeQualification(stepId: StepId): string {
  return `A session counts toward moving up once it has ${formatMinimum(stepId)}.`;
}

/** The warning for a cap that is too low for the session to qualify; otherwise null. */
export function describeShortCap(
  stepId: StepId,
  trialCap: number | null,
  hasPendingCount: boolean,
): string | null {
  if (trialCap === null || trialCap >= MIN_QUALIFYING_TRIALS) return null;
  const warning = `With fewer than ${formatMinimum(stepId)}, this session can’t count toward moving up.`;
  return hasPendingCount
    ? `${warning} Saving it restarts the count of sessions in a row.`
    : warning;
}
