import { startOfHour } from 'date-fns/startOfHour';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import { useServices } from './useServices';

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** The start of this hour in epoch milliseconds; keeps "Today" right when the app resumes. */
export function useCurrentHour(): number {
  const { clock } = useServices();
  return useSyncExternalStore(subscribeToAppState, () => startOfHour(clock.getEpochMs()).getTime());
}
