import { createStore, type StoreApi } from 'zustand';

import type { SessionSnapshot } from '@/domain/session';
import {
  reduceSession,
  restoreSessionState,
  toSnapshot,
  type SessionAction,
  type SessionState,
} from '@/domain/session-reducer';
import type { Clock } from '@/services/platform';

/** Reduces synchronously, so a tap handler knows at once whether its tap was accepted. */
export interface SessionStore extends Omit<StoreApi<SessionState>, 'setState'> {
  /** Returns false when the reducer ignored `action`. */
  dispatch(action: SessionAction): boolean;
  takeSnapshot(): SessionSnapshot;
}

export function createSessionStore(snapshot: SessionSnapshot, clock: Clock): SessionStore {
  const { setState, ...store } = createStore(() =>
    reduceSession(restoreSessionState(snapshot), { type: 'resume' }, clock.getMonotonicMs()),
  );
  return {
    ...store,
    dispatch(action) {
      const previousState = store.getState();
      setState(reduceSession(previousState, action, clock.getMonotonicMs()), true);
      return store.getState() !== previousState;
    },
    takeSnapshot: () => toSnapshot(store.getState(), clock.getMonotonicMs(), clock.getEpochMs()),
  };
}
