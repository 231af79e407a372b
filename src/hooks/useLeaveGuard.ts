import { usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';

interface LeaveGuardOptions {
  isGuarded: boolean;
  /** Called in place of the back gesture or back button while the screen is guarded. */
  onAttempt: () => void;
  /** Lifts the guard and then calls `onFinish`, which navigates away. */
  isFinished: boolean;
  onFinish: () => void;
}

export function useLeaveGuard({
  isGuarded,
  onAttempt,
  isFinished,
  onFinish,
}: LeaveGuardOptions): void {
  usePreventRemove(isGuarded && !isFinished, onAttempt);
  const leaveScreen = useEffectEvent(onFinish);
  useEffect(() => {
    if (isFinished) leaveScreen();
  }, [isFinished]);
}
