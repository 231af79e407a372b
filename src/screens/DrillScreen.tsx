import { BombardmentDrill } from '@/components/drill/BombardmentDrill';
import { DiscriminationDrill } from '@/components/drill/DiscriminationDrill';
import { DrillFrame } from '@/components/drill/DrillFrame';
import { ProductionDrill } from '@/components/drill/ProductionDrill';
import { PlaceholderScreen } from '@/components/ui/PlaceholderScreen';
import { AUDIENCE_PROFILES } from '@/domain/audience';
import { STEPS } from '@/domain/steps';
import { useDrillSession, type DrillInput } from '@/hooks/drill/useDrillSession';
import { useInstalledPack, useStepStimuli } from '@/hooks/usePacks';
import type { StackScreenProps } from '@/navigation/types';

const LEVEL_DRILLS = {
  bombard: BombardmentDrill,
  discrim: DiscriminationDrill,
  isolation: ProductionDrill,
  word: ProductionDrill,
  phrase: ProductionDrill,
  sentence: ProductionDrill,
};

function ActiveDrill(input: DrillInput) {
  const session = useDrillSession(input);
  const LevelDrill = LEVEL_DRILLS[STEPS[session.plan.stepId].level];
  return (
    <DrillFrame session={session}>
      <LevelDrill session={session} />
    </DrillFrame>
  );
}

export function DrillScreen({ route }: StackScreenProps<'Drill'>) {
  const { snapshot } = route.params;
  const { moduleId, stepId, audience } = snapshot.plan;
  const pack = useInstalledPack(moduleId);
  const stimuliQuery = useStepStimuli(moduleId, stepId, AUDIENCE_PROFILES[audience].ageGroup);
  if (!pack || !stimuliQuery.data) {
    const { label, level } = STEPS[stepId];
    return (
      <PlaceholderScreen
        title={label}
        info={{ pageId: level, moduleId, audience }}
        queries={[stimuliQuery]}
      />
    );
  }
  return <ActiveDrill snapshot={snapshot} pack={pack} stimuli={stimuliQuery.data} />;
}
