import { useState } from 'react';

import { AdviceCard } from '@/components/session/AdviceCard';
import { CompletionButtons } from '@/components/session/CompletionButtons';
import { SessionResult } from '@/components/session/SessionResult';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { countResponses } from '@/domain/accuracy';
import { AUDIENCE_PROFILES } from '@/domain/audience';
import { formatRelativeDate } from '@/domain/dates';
import { restoreSessionState } from '@/domain/session-reducer';
import { formatResponseCount } from '@/domain/session-wording';
import { STEPS } from '@/domain/steps';
import { useCurrentHour } from '@/hooks/useCurrentHour';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useInstalledPack } from '@/hooks/usePacks';
import { useSessionCompletion } from '@/hooks/useSessionCompletion';
import type { StackScreenProps } from '@/navigation/types';

export function DraftRecoveryScreen({ route, navigation }: StackScreenProps<'DraftRecovery'>) {
  const { snapshot } = route.params;
  const { plan } = snapshot;
  const { moduleId, audience } = plan;
  const completion = useSessionCompletion(snapshot);
  const canContinue =
    useInstalledPack(moduleId) !== undefined && restoreSessionState(snapshot).phase !== 'ended';
  const [isContinuing, setIsContinuing] = useState(false);
  const date = formatRelativeDate(plan, useCurrentHour());
  useLeaveGuard({
    isGuarded: true,
    onAttempt: () => void completion.discard(),
    isFinished: completion.isFinished || isContinuing,
    onFinish: () =>
      isContinuing ? navigation.replace('Drill', { snapshot }) : navigation.goBack(),
  });

  const header = (
    <ScreenHeader
      variant="result"
      title="Unsaved session"
      subtitle={[plan.student?.name, moduleId, STEPS[plan.stepId].label, date].join(' · ')}
      info={{ pageId: 'draftRecovery', moduleId, audience }}
    />
  );
  const footer = (
    <>
      {canContinue && (
        <Button
          label="Continue"
          icon="play"
          isDisabled={completion.isBusy}
          onPress={() => setIsContinuing(true)}
        />
      )}
      <CompletionButtons completion={completion} isMainAction={!canContinue} />
    </>
  );

  return (
    <Screen background="cream" header={header} footer={footer}>
      <ScreenScroll>
        <Notice
          variant="success"
          text={`The app closed before this session was saved. ${formatResponseCount(plan.stepId, countResponses(completion.counts))} recovered.`}
        />
        {completion.canSave && <SessionResult result={completion.counts} />}
        <AdviceCard completion={completion} hasRewards={AUDIENCE_PROFILES[audience].hasRewards} />
      </ScreenScroll>
    </Screen>
  );
}
