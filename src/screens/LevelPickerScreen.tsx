import { useState } from 'react';

import { ModuleCard } from '@/components/modules/ModuleCard';
import { LevelTimeline } from '@/components/session/LevelTimeline';
import { SessionSetupSheet } from '@/components/session/SessionSetupSheet';
import { Notice } from '@/components/ui/Notice';
import { QueryPlaceholder } from '@/components/ui/QueryPlaceholder';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { CONVERSATION_ADVICE } from '@/domain/recommendation';
import { isStepAfter, STEPS, type StepId } from '@/domain/steps';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useInstalledPack } from '@/hooks/usePacks';
import { useModuleHistory } from '@/hooks/useRecords';
import type { StackScreenProps } from '@/navigation/types';

export function LevelPickerScreen({ route, navigation }: StackScreenProps<'LevelPicker'>) {
  const { student, audience, moduleId } = route.params;
  const requestConfirmation = useConfirmation();
  const isInstalled = useInstalledPack(moduleId) !== undefined;
  const historyQuery = useModuleHistory(student?.id, moduleId);
  const progress = historyQuery.data?.progress;
  const [stepId, setStepId] = useState<StepId | null>(null);

  async function selectStep(selectedStepId: StepId): Promise<void> {
    const activeStepId = progress?.activeStepId;
    if (activeStepId && isStepAfter(selectedStepId, activeStepId)) {
      const isConfirmed = await requestConfirmation({
        title: `Go ahead to ${STEPS[selectedStepId].label}?`,
        message: `${STEPS[activeStepId].label} is the recommended level. Mastering a later one skips the levels before it.`,
        confirmLabel: 'Go ahead',
      });
      if (!isConfirmed) return;
    }
    setStepId(selectedStepId);
  }

  function renderLevels() {
    if (student && !progress) return <QueryPlaceholder queries={[historyQuery]} />;
    if (isInstalled)
      return <LevelTimeline progress={progress} onSelect={(id) => void selectStep(id)} />;
    return (
      <Section title="Download to start">
        <ModuleCard moduleId={moduleId} />
      </Section>
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Choose a level"
          subtitle={`${student?.name ?? 'Quick practice'} · ${moduleId} sound`}
          info={{ pageId: 'levelPicker', moduleId, audience }}
        />
      }
    >
      <ScreenScroll>
        {progress?.activeStepId === null && (
          <Notice variant="success" text={`Program complete. ${CONVERSATION_ADVICE}`} />
        )}
        {renderLevels()}
      </ScreenScroll>
      {stepId !== null && (
        <SessionSetupSheet
          target={{ student, audience, moduleId, stepId }}
          onClose={() => setStepId(null)}
          onStart={(snapshot) => {
            setStepId(null);
            navigation.replace('Drill', { snapshot });
          }}
        />
      )}
    </Screen>
  );
}
