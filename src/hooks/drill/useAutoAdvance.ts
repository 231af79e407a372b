import { useEffect } from 'react';

import { useSetting } from '../useSettings';
import type { DrillSession } from './useDrillSession';

/** Shows the next card once `isReady` has held for `baseDelayMs` plus the auto-advance delay. */
export function useAutoAdvance(
  { store, isAdvancing, trialIndex }: DrillSession,
  baseDelayMs: number,
  isReady = true,
): void {
  const delayMs = baseDelayMs + useSetting('autoAdvanceMs');
  useEffect(() => {
    if (!isAdvancing || !isReady) return;
    const timeoutId = setTimeout(() => store.dispatch({ type: 'advance' }), delayMs);
    return () => clearTimeout(timeoutId);
  }, [store, isAdvancing, isReady, trialIndex, delayMs]);
}
