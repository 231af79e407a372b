import {
  AudioModule,
  RecordingPresets,
  type AudioRecorder,
  type RecordingOptions,
  type RecordingStatus,
} from 'expo-audio';
import { Platform } from 'react-native';

/** LOW_QUALITY is AMR-NB on Android, whose band is too narrow for /s/. */
export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
};
export const MIN_TAKE_DURATION_MS = 200;
export const FINISH_TIMEOUT_MS = 2000;

export interface TakeFile {
  uri: string;
  durationMs: number;
}

export interface Take {
  /** Stops the microphone on the first call. Every call has the same result. */
  finish(): Promise<TakeFile>;
}

export function createNativeRecorder(): AudioRecorder {
  // The constructor reads the platform's options from the top level.
  const { ios, android } = RECORDING_OPTIONS;
  // Aliased because ESLint mistakes the native module for a namespace import.
  const nativeModule = AudioModule;
  return new nativeModule.AudioRecorder({
    ...RECORDING_OPTIONS,
    ...(Platform.OS === 'ios' ? ios : android),
  });
}

async function stopRecorder(
  recorder: AudioRecorder,
  finalStatus: Promise<RecordingStatus>,
): Promise<TakeFile> {
  // `stop` resets the duration to zero.
  const durationMs = Math.round(recorder.getStatus().durationMillis);
  await recorder.stop();
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    const error = new Error(`The recorder did not finish within ${FINISH_TIMEOUT_MS} ms`);
    timer = setTimeout(() => reject(error), FINISH_TIMEOUT_MS);
  });
  // On Android a failed `stop` resolves; only the status event reports the failure.
  const { hasError, error, url } = await Promise.race([finalStatus, timeout]).finally(() =>
    clearTimeout(timer),
  );
  if (hasError || !url) throw new Error(`Recording failed: ${error ?? 'no file was written'}`);
  if (durationMs < MIN_TAKE_DURATION_MS) {
    throw new Error(`The take lasted ${durationMs} ms, expected at least ${MIN_TAKE_DURATION_MS}`);
  }
  return { uri: url, durationMs };
}

/** Releases `recorder` when the take ends, so that the system has nothing left to resume. */
export async function startTake(recorder: AudioRecorder): Promise<Take> {
  const finalStatus = new Promise<RecordingStatus>((resolve) => {
    recorder.addListener('recordingStatusUpdate', (status) => {
      if (status.isFinished) resolve(status);
    });
  });
  const releaseRecorder = () => {
    recorder.removeAllListeners('recordingStatusUpdate');
    recorder.release();
  };

  try {
    // iOS creates a new file only when it receives the options.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    recorder.record();
    if (!recorder.isRecording) throw new Error('The recorder did not start');
  } catch (error) {
    releaseRecorder();
    throw error;
  }

  let result: Promise<TakeFile> | undefined;
  return {
    finish: () => (result ??= stopRecorder(recorder, finalStatus).finally(releaseRecorder)),
  };
}
