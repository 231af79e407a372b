import { VowelAccuracyCard } from '@/components/progress/VowelAccuracyCard';
import { AdviceCard } from '@/components/session/AdviceCard';
import { CompletionButtons } from '@/components/session/CompletionButtons';
import { SessionResult } from '@/components/session/SessionResult';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Typography } from '@/components/ui/Typography';
import { countResponses } from '@/domain/accuracy';
import { AUDIENCE_PROFILES } from '@/domain/audience';
import { formatDuration } from '@/domain/dates';
import { formatSessionHeadline } from '@/domain/session-wording';
import { STEPS } from '@/domain/steps';
import { summarizeVowelContexts } from '@/domain/vowel-accuracy';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSessionCompletion } from '@/hooks/useSessionCompletion';
import type { StackScreenProps } from '@/navigation/types';

export function SummaryScreen({ route, navigation }: StackScreenProps<'Summary'>) {
  const { snapshot } = route.params;
  const { student, audience, moduleId, stepId } = snapshot.plan;
  const completion = useSessionCompletion(snapshot);
  const { counts } = completion;
  const discard = () => void completion.discard();
  useLeaveGuard({
    isGuarded: true,
    onAttempt: discard,
    isFinished: completion.isFinished,
    onFinish: () => navigation.goBack(),
  });

  const header = (
    <ScreenHeader
      variant="result"
      title={formatSessionHeadline({ name: student?.name ?? null, audience }, stepId, counts)}
      subtitle={`${moduleId} · ${STEPS[stepId].label} · ${formatDuration(snapshot.activeMs)}`}
      info={{ pageId: 'summary', moduleId, audience }}
    />
  );
  const footer = student ? (
    <CompletionButtons completion={completion} />
  ) : (
    <Button label="Done" isBusy={completion.isBusy} onPress={discard} />
  );

  return (
    <Screen background="cream" header={header} footer={footer}>
      <ScreenScroll>
        {countResponses(counts) === 0 ? (
          <EmptyState
            illustration="hourglass-outline"
            title={stepId === 'bombard' ? 'No words were heard' : 'Nothing was scored'}
            message="There is nothing to save from this session."
          />
        ) : (
          <>
            <SessionResult result={counts} />
            <AdviceCard
              completion={completion}
              hasRewards={AUDIENCE_PROFILES[audience].hasRewards}
            />
            <VowelAccuracyCard contexts={summarizeVowelContexts(snapshot.trials)} />
            {!student && (
              <Typography variant="small" tone="secondary" isCentered>
                Quick practice is not saved.
              </Typography>
            )}
          </>
        )}
      </ScreenScroll>
    </Screen>
  );
}
