import { useState } from 'react';

import type { Score } from '@/domain/accuracy';
import { getRecordingUri } from '@/services/recordings';

import { reportUnplayableRecording } from '../useRecordingPlayback';
import { useServices } from '../useServices';
import { useSetting } from '../useSettings';
import { useStableHandler } from '../useStableHandler';
import { useAutoAdvance } from './useAutoAdvance';
import { useCardPresentation, useDrillAudio, type CuedClip } from './useDrillAudio';
import type { DrillSession } from './useDrillSession';
import { useTakeRecorder } from './useTakeRecorder';

const CHORUS_PAUSE_MS = 900;
const COMPARE_PAUSE_MS = 400;

/** Isolation, Word, Phrase and Sentence: the levels at which the learner speaks. */
export function useProductionDrill(session: DrillSession) {
  const services = useServices();
  const { store, state } = session;
  const voicePrompts = useSetting('voicePrompts');
  const autoAdvanceMs = useSetting('autoAdvanceMs');
  const audio = useDrillAudio(session);
  const recorder = useTakeRecorder(session, audio);
  const [isChorusOn, setIsChorusOn] = useState(false);

  function playModel(withChorus: boolean) {
    const model = audio.getModelClip();
    const repetition = { ...model, delayMs: CHORUS_PAUSE_MS, cueText: 'Say it together' };
    return audio.playClips(withChorus ? [model, repetition] : [model]);
  }

  function getTakeClips(): CuedClip[] {
    if (state.currentTake === null) return [];
    const uri = getRecordingUri(services, state.currentTake.filePath);
    return [{ uri, volume: 1, onFailure: reportUnplayableRecording }];
  }

  function compareTake(): void {
    void audio.playClips([
      { ...audio.getModelClip(), cueText: 'The model' },
      ...getTakeClips().map((clip) => ({ ...clip, delayMs: COMPARE_PAUSE_MS, cueText: 'You' })),
    ]);
  }

  function completeTrial(score: Score | 'skipped'): void {
    if (!session.recordResponse(score)) return;
    // Advancing inside the tap's own event shows the next card in a single render.
    const isImmediate = autoAdvanceMs === 0 || score === 'skipped';
    if (isImmediate && !recorder.isRecording) store.dispatch({ type: 'advance' });
  }

  function toggleChorus(): void {
    setIsChorusOn(!isChorusOn);
    if (isChorusOn) audio.stop();
    else void playModel(true);
  }

  useCardPresentation(
    session,
    audio,
    async () => (voicePrompts || isChorusOn) && playModel(isChorusOn),
  );
  useAutoAdvance(session, 0, !recorder.isRecording);

  return {
    audio,
    recorder,
    take: state.currentTake,
    isChorusOn,
    canUndo: state.trials.length > 0 && !recorder.isRecording,
    // Stable handlers let a score tap render the card and skip the memoized controls.
    scoreTrial: useStableHandler(completeTrial),
    skipTrial: useStableHandler(() => completeTrial('skipped')),
    undoTrial: useStableHandler(() => store.dispatch({ type: 'undo' })),
    playModel: useStableHandler(() => void playModel(isChorusOn)),
    playTake: useStableHandler(() => void audio.playClips(getTakeClips())),
    toggleChorus: useStableHandler(toggleChorus),
    compareTake,
  };
}

export type ProductionDrillState = ReturnType<typeof useProductionDrill>;
