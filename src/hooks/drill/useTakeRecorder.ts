import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { MAX_TAKE_MS } from '@/domain/session';
import { logError } from '@/services/error-log';
import { finishTake } from '@/services/recordings';

import { useAppStateChange } from '../useAppStateChange';
import { useServices } from '../useServices';
import { useStableHandler } from '../useStableHandler';
import type { DrillAudio } from './useDrillAudio';
import type { DrillSession } from './useDrillSession';

const PERMISSION_KEY = ['microphonePermission'];

interface ActiveTake {
  trialIndex: number;
  startPromise: Promise<void>;
  isStopping: boolean;
}

export function useTakeRecorder(session: DrillSession, audio: DrillAudio) {
  const services = useServices();
  const { recorder } = services;
  const { store, trialIndex, isAwaitingResponse } = session;
  const queryClient = useQueryClient();
  const activeTakeRef = useRef<ActiveTake | null>(null);
  const [isRecording, setIsRecording] = useState(false);
  const [failedTrialIndex, setFailedTrialIndex] = useState<number | null>(null);

  const { data: permission, refetch: refetchPermission } = useQuery({
    queryKey: PERMISSION_KEY,
    queryFn: () => recorder.getPermission(),
    staleTime: 0,
  });
  useAppStateChange((isForeground) => {
    if (isForeground) void refetchPermission();
  });

  function reportFailure(error: unknown, takeTrialIndex = trialIndex): void {
    void logError(services, 'recording', error);
    setFailedTrialIndex(takeTrialIndex);
  }

  async function stopRecording(): Promise<void> {
    const activeTake = activeTakeRef.current;
    if (!activeTake || activeTake.isStopping) return;
    activeTake.isStopping = true;
    try {
      await activeTake.startPromise;
      store.dispatch({
        type: 'attachTake',
        take: await finishTake(services),
        trialIndex: activeTake.trialIndex,
      });
    } catch (error) {
      reportFailure(error, activeTake.trialIndex);
    }
    activeTakeRef.current = null;
    setIsRecording(false);
  }

  async function startRecording(): Promise<void> {
    if (permission !== 'granted') {
      const answer = await recorder.requestPermission();
      queryClient.setQueryData(PERMISSION_KEY, answer);
      if (answer !== 'granted') return;
    }
    // The system's permission dialog pauses the session.
    const { phase, resumedAtMs, trials } = store.getState();
    if (activeTakeRef.current || phase !== 'presenting' || resumedAtMs === null) return;

    audio.stop();
    setFailedTrialIndex(null);
    setIsRecording(true);
    const startPromise = recorder.start();
    activeTakeRef.current = { trialIndex: trials.length, startPromise, isStopping: false };
    await startPromise.catch(stopRecording);
  }

  const finishRecording = useEffectEvent(() => void stopRecording());
  useEffect(() => {
    if (!isRecording) return;
    // A score or a pause ends the take at once; otherwise the length limit ends it.
    if (!isAwaitingResponse) return finishRecording();
    const timeoutId = setTimeout(() => finishRecording(), MAX_TAKE_MS);
    return () => clearTimeout(timeoutId);
  }, [isRecording, isAwaitingResponse]);
  useEffect(() => () => void recorder.cancel(), [recorder]);

  return {
    isRecording,
    isDenied: permission === 'denied',
    hasFailed: failedTrialIndex === trialIndex,
    toggleRecording: useStableHandler(
      () => void (isRecording ? stopRecording() : startRecording().catch(reportFailure)),
    ),
  };
}
