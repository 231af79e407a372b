import { AppState, type AppStateStatus } from 'react-native';

/** Calls the listeners that were added to React Native's mocked AppState. */
export function changeAppState(state: AppStateStatus): void {
  AppState.currentState = state;
  for (const [eventName, listener] of jest.mocked(AppState.addEventListener).mock.calls) {
    if (eventName === 'change') listener(state);
  }
}
