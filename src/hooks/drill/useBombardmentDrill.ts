import { useState } from 'react';

import { useAutoAdvance } from './useAutoAdvance';
import { useCardPresentation, useDrillAudio } from './useDrillAudio';
import type { DrillSession } from './useDrillSession';

const WORD_GAP_MS = 1000;

export function useBombardmentDrill(session: DrillSession) {
  const audio = useDrillAudio(session);
  const [rate, setRate] = useState(1);

  useCardPresentation(session, audio, async () => {
    const result = await audio.playClips([{ ...audio.getModelClip(), rate }]);
    if (result === 'finished') session.recordResponse('heard');
    if (result === 'failed') session.recordResponse('skipped');
  });
  useAutoAdvance(session, WORD_GAP_MS);

  return {
    audio,
    rate,
    setRate,
    togglePlayback: () =>
      void session.store.dispatch({ type: session.isRunning ? 'pause' : 'resume' }),
  };
}
