import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** A call, the lock screen and the app switcher all count as leaving the foreground. */
export function useAppStateChange(listener: (isForeground: boolean) => void): void {
  const notifyListener = useEffectEvent(listener);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (status) =>
      notifyListener(status === 'active'),
    );
    return () => subscription.remove();
  }, []);
}
