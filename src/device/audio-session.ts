import { Mutex } from 'async-mutex';
import { setAudioModeAsync } from 'expo-audio';

/** The app-wide audio mode, which the player and the recorder share. */
export interface AudioSession {
  /** Runs recorder operations in order. Playback waits for them, since they change the route. */
  runExclusive<Result>(task: () => Promise<Result>): Promise<Result>;
  setMode(mode: 'playback' | 'recording'): Promise<void>;
  /** Null when a clip can start at once, so that the score tap's path awaits nothing. */
  prepareForPlayback(): Promise<void> | null;
}

export function createAudioSession(): AudioSession {
  const mutex = new Mutex();
  let hasMode = false;

  async function setMode(mode: 'playback' | 'recording'): Promise<void> {
    hasMode = false;
    // Every field on every call: an omitted one resets, and iOS then obeys the silent switch.
    await setAudioModeAsync({
      allowsRecording: mode === 'recording',
      playsInSilentMode: true,
      // The only mode in which Android requests audio focus and pauses for a call.
      interruptionMode: 'doNotMix',
      shouldRouteThroughEarpiece: false,
      shouldPlayInBackground: false,
      allowsBackgroundRecording: false,
    });
    hasMode = true;
  }

  return {
    setMode,
    runExclusive: (task) => mutex.runExclusive(task),
    prepareForPlayback() {
      if (hasMode && !mutex.isLocked()) return null;
      return mutex.runExclusive(async () => {
        if (!hasMode) await setMode('playback');
      });
    },
  };
}
