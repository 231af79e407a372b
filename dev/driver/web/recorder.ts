import type { RecorderAdapter } from '@/services/platform';

let startedTakeCount = 0;

export const recorderControls = {
  /** The Stop button shows before the microphone is open, so it does not mark a take's start. */
  getStartedTakeCount: () => startedTakeCount,
};

export function observeRecorder(recorder: RecorderAdapter): RecorderAdapter {
  return {
    ...recorder,
    async start() {
      await recorder.start();
      startedTakeCount += 1;
    },
  };
}
