import { AudioModule, type AudioRecorder, type RecordingOptions } from 'expo-audio';

import type { AudioSession } from '@/device/audio-session';
import { createRecorder } from '@/device/recorder';
import { RECORDING_OPTIONS } from '@/device/take';
import type { RecorderAdapter } from '@/services/platform';

import { fileStore, writeBlob } from './file-store';

/** The browser build names its recorder class differently from the declared one. */
const webAudioModule = AudioModule as unknown as {
  AudioRecorderWeb: new (options: RecordingOptions) => AudioRecorder;
};

export function createWebRecorder(audioSession: AudioSession): RecorderAdapter {
  return {
    ...createRecorder({
      audioSession,
      files: fileStore,
      createNativeRecorder: () => new webAudioModule.AudioRecorderWeb(RECORDING_OPTIONS),
      async moveFile(blobUrl, destination) {
        await writeBlob(destination, await (await fetch(blobUrl)).blob());
        URL.revokeObjectURL(blobUrl);
      },
    }),
    // In a browser expo-audio prompts when it is only asked for the status.
    async getPermission() {
      const { state } = await navigator.permissions.query({ name: 'microphone' });
      return state === 'prompt' ? 'undetermined' : state;
    },
  };
}
