import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { AUDIENCE_PROFILES } from '@/domain/audience';
import type { Stimulus } from '@/domain/pack';
import { getStimulusIndex, type SessionSnapshot, type Trial } from '@/domain/session';
import { getVisibleTrialIndex } from '@/domain/session-reducer';
import { flashError } from '@/lib/flash';
import { startDraftWriter } from '@/services/draft-writer';
import { getPackFileUri, type InstalledPack } from '@/services/packs/pack-repository';
import { createSessionStore } from '@/store/session-store';

import { useAppNavigation } from '../useAppNavigation';
import { useAppStateChange } from '../useAppStateChange';
import { useLeaveGuard } from '../useLeaveGuard';
import { useServices } from '../useServices';
import { useStableHandler } from '../useStableHandler';

export interface DrillInput {
  snapshot: SessionSnapshot;
  pack: InstalledPack;
  stimuli: Stimulus[];
}

function warnOfDraftFailure(): void {
  flashError(
    'The phone may be full. Your scores still count, but keep the app open until you save.',
  );
}

/** The state and lifecycle that all six drills share: pausing, the draft and the summary. */
export function useDrillSession({ snapshot, pack, stimuli }: DrillInput) {
  const services = useServices();
  const navigation = useAppNavigation();
  const [store] = useState(() => createSessionStore(snapshot, services.clock));
  const state = useStore(store);
  const [isPauseSheetOpen, setIsPauseSheetOpen] = useState(false);
  const { plan } = state;

  function getStimulus(trialIndex: number): Stimulus {
    const stimulusIndex = getStimulusIndex(plan, trialIndex);
    const stimulus = stimuli[stimulusIndex];
    if (!stimulus) throw new Error(`No stimulus at index ${stimulusIndex} of step ${plan.stepId}`);
    return stimulus;
  }

  /** Returns false when the response is ignored, as for a double tap. */
  function recordResponse(score: Trial['score']): boolean {
    const stimulus = getStimulus(store.getState().trials.length);
    const isAccepted = store.dispatch({ type: 'respond', score, stimulus });
    if (isAccepted && score !== 'heard' && score !== 'skipped')
      services.system.playScoreHaptic(score);
    return isAccepted;
  }

  function pauseSession(): void {
    store.dispatch({ type: 'pause' });
    setIsPauseSheetOpen(true);
  }

  function resumeSession(): void {
    store.dispatch({ type: 'resume' });
    setIsPauseSheetOpen(false);
  }

  const pauseOnBlur = useEffectEvent(pauseSession);
  useEffect(() => navigation.addListener('blur', () => pauseOnBlur()), [navigation]);
  useEffect(() => services.system.keepScreenAwake(), [services]);
  useEffect(() => startDraftWriter(services, store, warnOfDraftFailure), [services, store]);
  useAppStateChange((isForeground) => {
    if (!isForeground) pauseSession();
  });
  useLeaveGuard({
    isGuarded: true,
    onAttempt: pauseSession,
    isFinished: state.phase === 'ended',
    onFinish: () => navigation.replace('Summary', { snapshot: store.takeSnapshot() }),
  });

  const isRunning = state.resumedAtMs !== null;
  const trialIndex = getVisibleTrialIndex(state);
  return {
    store,
    state,
    plan,
    pack,
    stimuli,
    profile: AUDIENCE_PROFILES[plan.audience],
    trialIndex,
    stimulus: getStimulus(trialIndex),
    isRunning,
    isAwaitingResponse: isRunning && state.phase === 'presenting',
    isAdvancing: isRunning && state.phase === 'advancing',
    isPauseSheetOpen: isPauseSheetOpen && state.phase !== 'ended',
    getStimulus,
    getFileUri: (path: string) => getPackFileUri(services, pack, path),
    recordResponse,
    pauseSession: useStableHandler(pauseSession),
    resumeSession,
    endSession: () => void store.dispatch({ type: 'end' }),
  };
}

export type DrillSession = ReturnType<typeof useDrillSession>;
