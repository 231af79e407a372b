import { useEffect, useEffectEvent, useState } from 'react';

import { useAutoAdvance } from './useAutoAdvance';
import { useCardPresentation, useDrillAudio } from './useDrillAudio';
import type { DrillSession } from './useDrillSession';

const FEEDBACK_MS = 900;
const CONTRAST_PAUSE_MS = 500;

export function useDiscriminationDrill(session: DrillSession) {
  const { stimulus, stimuli, state, trialIndex, isAdvancing } = session;
  const audio = useDrillAudio(session);
  const [heardTrialIndex, setHeardTrialIndex] = useState<number | null>(null);
  const [contrastedTrialIndex, setContrastedTrialIndex] = useState<number | null>(null);
  const outcome = state.trials[trialIndex]?.score ?? null;
  const isContrastDue = outcome === 'incorrect' && contrastedTrialIndex !== trialIndex;

  async function playTrialClip(): Promise<void> {
    const result = await audio.playClips([audio.getModelClip()]);
    if (result === 'finished') setHeardTrialIndex(trialIndex);
    // With the text alone, an answer would be a guess.
    if (result === 'failed') session.recordResponse('skipped');
  }

  /** Ends on the correct version, which is the one to remember. */
  const playBothVersions = useEffectEvent(() => {
    const clips = stimuli
      .filter((version) => version.pairId === stimulus.pairId)
      .sort((first, second) => Number(second.isErrorVariant) - Number(first.isErrorVariant))
      .map((version) => ({
        ...audio.getModelClip(version),
        delayMs: CONTRAST_PAUSE_MS,
        cueText: version.isErrorVariant ? 'With the mistake' : 'The right way',
      }));
    return audio.playClips(clips);
  });

  useEffect(() => {
    if (!isAdvancing || !isContrastDue) return;
    void playBothVersions().then((result) => {
      if (result === 'finished' || result === 'failed') setContrastedTrialIndex(trialIndex);
    });
  }, [isAdvancing, isContrastDue, trialIndex]);
  useCardPresentation(session, audio, playTrialClip);
  useAutoAdvance(session, FEEDBACK_MS, !isContrastDue);

  return {
    audio,
    outcome,
    canAnswer: session.isAwaitingResponse && heardTrialIndex === trialIndex,
    replayClip: () => void playTrialClip(),
    submitAnswer: (isJudgedCorrect: boolean) =>
      void session.recordResponse(
        isJudgedCorrect === stimulus.isErrorVariant ? 'incorrect' : 'correct',
      ),
  };
}
