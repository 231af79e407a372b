import { useEffect } from 'react';

import { useSetting } from '../useSettings';
import type { DrillSession } from './useDrillSession';

/**
 * Shows the next card once `isReady` has held for `baseDelayMs` plus, unless the trial was skipped,
 * the auto-advance delay.
 */
export function useAutoAdvance(
  { store, state, isAdvancing, trialIndex }: DrillSession,
  baseDelayMs: number,
  isReady = true,
): void {
  const autoAdvanceMs = useSetting('autoAdvanceMs');
  const isSkipped = state.trials[trialIndex]?.score === 'skipped';
  const delayMs = baseDelayMs + (isSkipped ? 0 : autoAdvanceMs);
  useEffect(() => {
    if (!isAdvancing || !isReady) return;
    const timeoutId = setTimeout(() => store.dispatch({ type: 'advance' }), delayMs);
    return () => clearTimeout(timeoutId);
  }, [store, isAdvancing, isReady, trialIndex, delayMs]);
}
