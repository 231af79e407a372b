import { PLACEMENTS } from '@/constants/placement';
import { countAttempts, countScores } from '@/domain/accuracy';
import { getStimulusIndex } from '@/domain/session';
import { VOWEL_CONTEXT_LABELS } from '@/domain/vowel-contexts';
import { useDrillLayout } from '@/hooks/drill/useDrillLayout';
import type { DrillSession } from '@/hooks/drill/useDrillSession';
import { useProductionDrill } from '@/hooks/drill/useProductionDrill';

import { AudioControls } from './AudioControls';
import { CompareControl } from './CompareControl';
import { IsolationCard } from './IsolationCard';
import { MicrophoneTip } from './MicrophoneTip';
import { RewardRow } from './RewardRow';
import { ScoreButtonGroup } from './ScoreButtonGroup';
import { StimulusCard } from './StimulusCard';
import { TrialFooter } from './TrialFooter';

export function ProductionDrill({ session }: { session: DrillSession }) {
  const drill = useProductionDrill(session);
  const { plan, profile, state, stimulus, trialIndex } = session;
  const { audio, recorder } = drill;
  const counts = countScores(state.trials);
  const isIsolation = plan.stepId === 'isolation';
  // On a short screen the mouth diagram needs the height of the reward row.
  const hasRewardSpace = !useDrillLayout().isCompact || !isIsolation;
  const cardProps = {
    session,
    audio,
    warningLabel: recorder.hasFailed ? 'That didn’t record. Try again.' : undefined,
  };

  return (
    <>
      {isIsolation ? (
        <IsolationCard
          {...cardProps}
          topicLabel="Just the sound"
          counterLabel={`Try ${trialIndex + 1}`}
        />
      ) : (
        <StimulusCard
          {...cardProps}
          topicLabel={
            stimulus.contextVowel && `“${VOWEL_CONTEXT_LABELS[stimulus.contextVowel]}” words`
          }
          counterLabel={`${getStimulusIndex(plan, trialIndex) + 1} of ${plan.stimulusCount}`}
          placementCue={PLACEMENTS[plan.moduleId].cue}
        />
      )}
      {profile.hasRewards && hasRewardSpace && <RewardRow attemptedCount={countAttempts(counts)} />}
      {recorder.isDenied ? (
        <MicrophoneTip />
      ) : (
        profile.mainControl === 'compare' && <CompareControl drill={drill} />
      )}
      <AudioControls drill={drill} />
      <ScoreButtonGroup
        recordedScore={state.trials[trialIndex]?.score}
        onScore={drill.scoreTrial}
      />
      <TrialFooter drill={drill} counts={counts} showsAccuracy={!profile.hasRewards} />
    </>
  );
}
