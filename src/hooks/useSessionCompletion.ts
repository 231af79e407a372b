import { skipToken, useQuery } from '@tanstack/react-query';

import { countResponses } from '@/domain/accuracy';
import { adviseOnSession, describeLevelChange, type SessionAdvice } from '@/domain/recommendation';
import { toSessionEvent, type SessionSnapshot } from '@/domain/session';
import { formatResponseCount } from '@/domain/session-wording';
import { STEPS, type StepId } from '@/domain/steps';
import { flashSuccess } from '@/lib/flash';
import { loadModuleHistory } from '@/services/level-progress';
import { discardSession, saveSession } from '@/services/sessions';

import { useConfirmation } from './useConfirmation';
import { useRecordMutation } from './useRecords';
import { useServices } from './useServices';

/** Save and Discard for a session that has ended or was recovered. */
export function useSessionCompletion(snapshot: SessionSnapshot) {
  const { database } = useServices();
  const requestConfirmation = useConfirmation();
  const { id, student, moduleId, audience } = snapshot.plan;
  const event = toSessionEvent(snapshot);
  const responseCount = countResponses(event);
  const canSave = student !== null && responseCount > 0;

  // Outside `recordKeys`: a refetch after Save would count this session twice.
  const adviceQuery = useQuery({
    queryKey: ['sessionAdvice', id, event],
    queryFn: canSave
      ? async () => {
          const { events } = await loadModuleHistory(database, { studentId: student.id, moduleId });
          return adviseOnSession(events, event, { name: student.name, audience });
        }
      : skipToken,
  });
  const saving = useRecordMutation(async (services, stepBackStepId: StepId | null) => {
    await saveSession(services, snapshot, stepBackStepId);
    flashSuccess('Session saved');
  }, null);
  const discarding = useRecordMutation((services) => discardSession(services, id));

  async function saveAndStepBack({ progress }: SessionAdvice, stepId: StepId): Promise<void> {
    const message = describeLevelChange(progress, stepId);
    const title = `Step back to ${STEPS[stepId].label}?`;
    if (
      message === null ||
      (await requestConfirmation({ title, message, confirmLabel: 'Step back' }))
    ) {
      saving.mutate(stepId);
    }
  }

  async function discard(): Promise<void> {
    const confirmation = {
      title: 'Discard this session?',
      message: `${formatResponseCount(event.stepId, responseCount)} will not be saved.`,
      confirmLabel: 'Discard session',
      cancelLabel: 'Keep it',
      isDestructive: true,
    };
    if (saving.isPending) return;
    if (!canSave || (await requestConfirmation(confirmation))) discarding.mutate();
  }

  return {
    counts: event,
    canSave,
    advice: adviceQuery.data,
    isBusy: saving.isPending || discarding.isPending,
    hasSaveFailed: saving.isError,
    isFinished: saving.isSuccess || discarding.isSuccess,
    /** After a failure this repeats the same request, with its step back if it had one. */
    save: () => saving.mutate(saving.variables ?? null),
    saveAndStepBack,
    discard,
  };
}

export type SessionCompletion = ReturnType<typeof useSessionCompletion>;
