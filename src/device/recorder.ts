import type { AudioRecorder } from 'expo-audio';
import { AppState } from 'react-native';

import type { FilePath, FileStore, RecorderAdapter } from '@/services/platform';

import type { AudioSession } from './audio-session';
import { createMicrophonePermission } from './microphone-permission';
import { startTake, type Take, type TakeFile } from './take';

/** Where expo-audio writes takes on iOS and on Android. It never deletes them. */
const TEMPORARY_DIRECTORIES: FilePath[] = ['cache/ExpoAudio', 'cache/Audio'];

interface RecorderDependencies {
  audioSession: AudioSession;
  files: FileStore;
  createNativeRecorder: () => AudioRecorder;
  moveFile: (sourceUri: string, destination: FilePath) => Promise<void>;
}

export function createRecorder(dependencies: RecorderDependencies): RecorderAdapter {
  const { audioSession, files, createNativeRecorder, moveFile } = dependencies;
  let currentTake: Take | null = null;

  async function deleteTemporaryFiles(): Promise<void> {
    for (const directory of TEMPORARY_DIRECTORIES) await files.deletePath(directory);
  }

  /** Recording mode selects the narrow Bluetooth hands-free band, so it ends with the take. */
  function leaveRecordingMode(): Promise<void> {
    // A failure must not lose the take; the next clip sets the mode again.
    return audioSession.setMode('playback').catch(() => undefined);
  }

  function finishTake(take: Take): Promise<TakeFile> {
    return take.finish().finally(leaveRecordingMode);
  }

  async function discardTake(): Promise<void> {
    const take = currentTake;
    if (!take) return;
    currentTake = null;
    await finishTake(take).catch(() => undefined);
    await deleteTemporaryFiles();
  }

  async function start(): Promise<void> {
    await discardTake();
    try {
      // Before the recorder is prepared, which otherwise routes iOS audio to the earpiece.
      await audioSession.setMode('recording');
      currentTake = await startTake(createNativeRecorder());
    } catch (error) {
      await leaveRecordingMode();
      throw error;
    }
  }

  async function stop(destination: FilePath): Promise<{ durationMs: number }> {
    const take = currentTake;
    if (!take) throw new Error('No take is in progress');
    currentTake = null;
    try {
      const { uri, durationMs } = await finishTake(take);
      await moveFile(uri, destination);
      return { durationMs };
    } catch (error) {
      await deleteTemporaryFiles();
      throw error;
    }
  }

  // The system would reopen the microphone on return. A later `stop` still gets the take's result.
  AppState.addEventListener('change', (state) => {
    if (state === 'active') return;
    void audioSession.runExclusive(async () => {
      if (currentTake) await finishTake(currentTake).catch(() => undefined);
    });
  });

  return {
    ...createMicrophonePermission(),
    start: () => audioSession.runExclusive(start),
    stop: (destination) => audioSession.runExclusive(() => stop(destination)),
    cancel: () => audioSession.runExclusive(discardTake),
    deleteTemporaryFiles: () => audioSession.runExclusive(deleteTemporaryFiles),
  };
}
