import { useEffect, useEffectEvent, useRef, useState } from 'react';

import type { Stimulus } from '@/domain/pack';
import { STEPS } from '@/domain/steps';
import type { Clip, SequenceResult } from '@/services/clip-player';

import { useClipPlayer } from '../useClipPlayer';
import { useSetting } from '../useSettings';
import type { DrillSession } from './useDrillSession';

/** A sustained S is harsh at the level of speech; this puts the clip about 8 dB below it. */
const ISOLATED_S_GAIN = 0.53;

export interface CuedClip extends Clip {
  /** Shown on the card while the clip and the silence before it last. */
  cueText?: string;
  onFailure?: () => void;
}

export function useDrillAudio(session: DrillSession) {
  const { isRunning, isAwaitingResponse, trialIndex } = session;
  const player = useClipPlayer();
  const volume = useSetting('promptVolume');
  const [cue, setCue] = useState<{ text: string } | null>(null);
  const [failedStimulusId, setFailedStimulusId] = useState<string | null>(null);

  // A score, an undo and a pause each stop whatever is playing.
  useEffect(() => player.stop, [player, isRunning, isAwaitingResponse, trialIndex]);

  async function playClips(clips: CuedClip[]): Promise<SequenceResult> {
    const progress: { cue: typeof cue; clip?: CuedClip } = { cue: null };
    const startClip = (clip: CuedClip) => {
      progress.clip = clip;
      if (clip.cueText === undefined) return;
      progress.cue = { text: clip.cueText };
      setCue(progress.cue);
    };
    const result = await player.playClips(
      clips.map((clip) => ({ ...clip, onStart: () => startClip(clip) })),
    );
    // A newer sequence may have set its own cue already.
    if (progress.cue) setCue((currentCue) => (currentCue === progress.cue ? null : currentCue));
    const stimulusId = progress.clip?.stimulusId;
    if (stimulusId !== undefined && result === 'failed') setFailedStimulusId(stimulusId);
    if (stimulusId !== undefined && result === 'finished') setFailedStimulusId(null);
    if (result === 'failed') progress.clip?.onFailure?.();
    if (result === 'interrupted') session.pauseSession();
    return result;
  }

  function getModelClip(stimulus: Stimulus = session.stimulus): Clip {
    const gain = stimulus.level === 'isolation' && stimulus.moduleId === 'S' ? ISOLATED_S_GAIN : 1;
    return {
      uri: session.getFileUri(stimulus.audioPath),
      volume: volume * gain,
      stimulusId: stimulus.id,
    };
  }

  return {
    cueText: cue?.text ?? null,
    hasModelFailed: failedStimulusId === session.stimulus.id,
    playClips,
    getModelClip,
    stop: player.stop,
  };
}

export type DrillAudio = ReturnType<typeof useDrillAudio>;

/**
 * Calls `presentCard` for each new card and after each resume. With voice prompts on, the spoken
 * instruction comes before the first card.
 */
export function useCardPresentation(
  session: DrillSession,
  audio: DrillAudio,
  presentCard: () => Promise<unknown>,
): void {
  const voicePrompts = useSetting('voicePrompts');
  const volume = useSetting('promptVolume');
  const isInstructionDueRef = useRef(voicePrompts && session.trialIndex === 0);
  const presentCurrentCard = useEffectEvent(presentCard);

  const startCard = useEffectEvent(async () => {
    if (isInstructionDueRef.current) {
      isInstructionDueRef.current = false;
      const path = session.pack.prompts[`${STEPS[session.plan.stepId].level}Intro`];
      const result = await audio.playClips([{ uri: session.getFileUri(path), volume }]);
      if (result === 'stopped' || result === 'interrupted') return;
    }
    await presentCurrentCard();
  });

  useEffect(() => {
    if (session.isAwaitingResponse) void startCard();
  }, [session.isAwaitingResponse, session.trialIndex]);
}
