import { View } from 'react-native';

import { VowelAccuracyCard } from '@/components/progress/VowelAccuracyCard';
import { useQuickStart } from '@/components/session/QuickStartProvider';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { HeroCard } from '@/components/ui/Hero';
import { PressableSurface } from '@/components/ui/PressableSurface';
import { Typography } from '@/components/ui/Typography';
import { CONVERSATION_ADVICE, describeNextGoal } from '@/domain/recommendation';
import { formatActiveStep } from '@/domain/session-wording';
import type { ModuleId } from '@/domain/steps';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useModuleHistory, useRecordMutation, useVowelAccuracy } from '@/hooks/useRecords';
import { useSetting } from '@/hooks/useSettings';
import { useTheme } from '@/hooks/useTheme';
import type { CaseloadEntry } from '@/services/caseload';
import { selectRecentSpokenSessionIds } from '@/services/session-history';
import { setStudentModule } from '@/services/students';

import { QuickPracticeButton } from './QuickPracticeButton';
import { SoundChip } from './SoundChip';
import { WeekCard } from './WeekCard';

export function OwnPracticeCard({ entry }: { entry: CaseloadEntry }) {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const thresholdPercent = useSetting('masteryThreshold');
  const { id: studentId, activeModuleId, activeStepId } = entry;
  const progress = useModuleHistory(studentId, activeModuleId).data?.progress;
  const moduleChange = useRecordMutation((services, moduleId: ModuleId) =>
    setStudentModule(services, studentId, moduleId),
  );
  const goal =
    activeStepId === null
      ? CONVERSATION_ADVICE
      : progress &&
        describeNextGoal(progress, activeStepId, thresholdPercent, {
          name: entry.name,
          audience: 'self',
        });

  return (
    <HeroCard>
      <View style={tw`gap-2.5`}>
        <SoundChip
          moduleId={activeModuleId}
          label={`The ${activeModuleId} sound`}
          onSelect={moduleChange.mutate}
        />
        <PressableSurface
          aria-label={`My levels: ${formatActiveStep(activeStepId)}`}
          onPress={() => navigation.navigate('StudentDetail', { studentId })}
        >
          <Typography variant="tabTitle" tone="on-primary">
            {formatActiveStep(activeStepId)}
          </Typography>
          <Typography variant="small" tone="hero-subtle">
            {goal ?? ' '}
          </Typography>
        </PressableSurface>
      </View>
      <Button
        label="Continue my practice"
        icon="play"
        variant="highlight"
        onPress={useQuickStart(entry)}
      />
    </HeroCard>
  );
}

/** The rest of Home for an adult who has no students. */
export function OwnPracticeDetails({ entry }: { entry: CaseloadEntry }) {
  const { tw } = useTheme();
  const navigation = useAppNavigation();
  const moduleId = entry.activeModuleId;
  const sessions = useModuleHistory(entry.id, moduleId).data?.sessions ?? [];
  const { data: vowelContexts = [] } = useVowelAccuracy(selectRecentSpokenSessionIds(sessions));
  return (
    <>
      <ButtonRow>
        <QuickPracticeButton moduleId={moduleId} audience="adult" />
        <Button
          label="My levels"
          icon="trail-sign-outline"
          variant="outline"
          size="small"
          onPress={() => navigation.navigate('StudentDetail', { studentId: entry.id })}
          style={tw`grow`}
        />
      </ButtonRow>
      <WeekCard studentId={entry.id} />
      <VowelAccuracyCard
        title={`Your ${moduleId}, by vowel`}
        contexts={vowelContexts}
        emptyText="Once you practice words, this shows which vowels are easiest for you."
      />
    </>
  );
}
